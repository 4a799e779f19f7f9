import { AppError, toAppError } from '@/core/errors';

describe('toAppError', () => {
  it('returns an AppError unchanged', () => {
    const error = new AppError('wrongPin', 'VERIFY answered 63C2', { triesLeft: 2 });

    expect(toAppError(error, 'writeFailed')).toBe(error);
  });

  it('wraps any other error with the fallback code', () => {
    const cause = new Error('ENOSPC');

    expect(toAppError(cause, 'writeFailed')).toMatchObject({ code: 'writeFailed', cause });
  });
});
