import { createMrzScanner } from '@/core/mrz/mrzScanner';

import { ACCESS_KEY, createZone, CURRENT_DATE } from './zones';

const FRAME = createZone().join('\n');
const OTHER_FRAME = createZone({ documentNumber: 'B76543210' }).join('\n');

const scanFrames = (frames: string[]) => frames.map(createMrzScanner(CURRENT_DATE));

describe('createMrzScanner', () => {
  test('accepts the second frame with the same values', () => {
    expect(scanFrames([FRAME, FRAME.toLowerCase()])).toEqual([undefined, ACCESS_KEY]);
  });

  test('ignores an unreadable frame between two that agree', () => {
    expect(scanFrames([FRAME, 'CRNA GORA', FRAME])).toEqual([undefined, undefined, ACCESS_KEY]);
  });

  test('does not accept frames that disagree', () => {
    expect(scanFrames([FRAME, OTHER_FRAME])).toEqual([undefined, undefined]);
  });
});
