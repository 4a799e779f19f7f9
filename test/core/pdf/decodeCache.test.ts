import { decodeCached } from '@/core/pdf/reader/decodeCache';
import { createBudget, spendBudget } from '@/core/pdf/reader/limits';

const MIB = 1024 * 1024;

/** Decodes `inputByte` to 1 MiB, and returns what that took. Each test has its own `inputByte`. */
function measureDecoding(inputByte: number, settingsKey = 'settings') {
  const budget = createBudget();
  const decode = jest.fn(() => {
    spendBudget(budget, 'decodedByteCount', MIB);
    return new Uint8Array(MIB);
  });
  decodeCached(Uint8Array.of(inputByte), settingsKey, budget, decode);
  return { decodeCount: decode.mock.calls.length, budget };
}

describe('decodeCached', () => {
  it('decodes equal input once', () => {
    measureDecoding(1);

    expect(measureDecoding(1).decodeCount).toBe(0);
  });

  it('decodes equal input again for other settings', () => {
    measureDecoding(2);

    expect(measureDecoding(2, 'other settings').decodeCount).toBe(1);
  });

  it('spends the same budget for cached output', () => {
    const { budget } = measureDecoding(3);

    expect(measureDecoding(3).budget).toEqual(budget);
  });

  it('keeps at most 4 MiB', () => {
    for (const inputByte of [4, 5, 6, 7, 8]) measureDecoding(inputByte);

    expect(measureDecoding(4).decodeCount).toBe(1);
  });
});
