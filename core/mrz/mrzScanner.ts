import { parseMrz } from './parseMrz';
import type { MrzAccessKey } from './types';

/**
 * What OCR can return for other characters without changing a check digit: G for 6, L for 1, S for
 * 8, U for 0, OO for 00 under the weights 7 and 3, and K for a final filler.
 */
const UNVERIFIABLE_NUMBER_PATTERN = /[GLSU]|OO|K$/;

/** By how many frames a key must outnumber every other. */
const MIN_FRAME_MARGIN = 2;
const MIN_UNVERIFIABLE_FRAME_MARGIN = 4;

/**
 * Returns a function that takes the text of each camera frame, and returns the access key once
 * enough frames agree on it. A misreading that every frame repeats still passes, so the holder
 * confirms the result.
 */
export function createMrzScanner(
  currentDate: Date,
): (frameText: string) => MrzAccessKey | undefined {
  const frameCountByKey = new Map<string, number>();

  return (frameText) => {
    const result = parseMrz(frameText, currentDate);
    if (!result.ok) return undefined;
    const { accessKey } = result;
    const keyJson = JSON.stringify(accessKey);
    const frameCount = (frameCountByKey.get(keyJson) ?? 0) + 1;
    frameCountByKey.set(keyJson, frameCount);

    const otherCounts = [...frameCountByKey].map(([key, count]) => (key === keyJson ? 0 : count));
    const minMargin = UNVERIFIABLE_NUMBER_PATTERN.test(accessKey.documentNumber)
      ? MIN_UNVERIFIABLE_FRAME_MARGIN
      : MIN_FRAME_MARGIN;
    return frameCount - Math.max(...otherCounts) >= minMargin ? accessKey : undefined;
  };
}
