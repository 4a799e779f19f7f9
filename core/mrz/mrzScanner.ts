import { parseMrz } from './parseMrz';
import type { MrzAccessKey } from './types';

/**
 * Returns a function that takes the text of each camera frame, and returns the access key once two
 * frames agree on it. Check digits miss some misreadings, such as G for 6 in the document number.
 */
export function createMrzScanner(
  currentDate: Date,
): (frameText: string) => MrzAccessKey | undefined {
  let previousKeyJson: string | undefined;

  return (frameText) => {
    const result = parseMrz(frameText, currentDate);
    if (!result.ok) return undefined;
    const keyJson = JSON.stringify(result.accessKey);
    const isConfirmed = keyJson === previousKeyJson;
    previousKeyJson = keyJson;
    return isConfirmed ? result.accessKey : undefined;
  };
}
