import { createMrzScanner } from '@/core/mrz/mrzScanner';
import { parseMrz } from '@/core/mrz/parseMrz';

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

  test('does not forget a frame that disagreed', () => {
    expect(scanFrames([OTHER_FRAME, FRAME, FRAME, FRAME]).findIndex(Boolean)).toBe(3);
  });

  test.each([
    ['T12345678', 'T12345G78'],
    ['T12345678', 'TL2345678'],
    ['T12345678', 'T1234567S'],
    ['T12005678', 'T12OO5678'],
    ['T1234567', 'T1234567K'],
  ])('returns %s although the first three frames read %s', (documentNumber, misreading) => {
    const frame = createZone({ documentNumber }).join('\n');
    const misreadFrame = frame.replace(documentNumber.padEnd(9, '<'), misreading);
    expect(parseMrz(misreadFrame, CURRENT_DATE).ok).toBe(true);

    const frames = [...Array(3).fill(misreadFrame), ...Array(5).fill(frame)];
    expect(scanFrames(frames).find(Boolean)).toMatchObject({ documentNumber });
  });

  test('accepts the fourth frame of a number with an unverifiable letter', () => {
    const frame = createZone({ documentNumber: 'G12345678' }).join('\n');
    expect(scanFrames(Array(4).fill(frame)).findIndex(Boolean)).toBe(3);
  });
});
