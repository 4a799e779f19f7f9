import type { Size } from '../types';
import { measureText } from './font';

export const LINE_HEIGHT = 1.2;
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;
/** Above this size a word that is too long shrinks the text; from it down, the word is split. */
const WORD_SPLIT_FONT_SIZE = 6;
/** A word with the space or hyphen after which a line may end. */
const WORD = /[^ -]*[ -]|[^ -]+/g;

export interface TextBlock {
  fontSize: number;
  lines: string[];
}

function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const isFitting = (line: string) => measureText(line.trimEnd()) * fontSize <= maxWidth;
  const tokens = (text.match(WORD) ?? []).flatMap((word) =>
    fontSize <= WORD_SPLIT_FONT_SIZE && !isFitting(word) ? [...word] : [word],
  );
  const lines: string[] = [];
  for (const token of tokens) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && isFitting(lastLine + token)) lines[lines.length - 1] += token;
    else lines.push(token);
  }
  return lines.map((line) => line.trim());
}

/**
 * Wraps drawable `text` at the largest font size at which it fits `area`. Text that does not fit at
 * the smallest size ends with an ellipsis.
 */
export function fitText(text: string, area: Size, maxFontSize: number): TextBlock {
  for (let fontSize = maxFontSize; ; fontSize -= FONT_SIZE_STEP) {
    const maxLineCount = Math.floor(area.height / (fontSize * LINE_HEIGHT));
    const lines = wrapText(text, fontSize, area.width);
    const isFitting =
      lines.length <= maxLineCount &&
      lines.every((line) => measureText(line) * fontSize <= area.width);
    if (isFitting) return { fontSize, lines };

    if (fontSize <= MIN_FONT_SIZE) {
      const visibleText = lines.slice(0, maxLineCount).join('\n');
      return { fontSize, lines: visibleText.replace(/.{0,4}$/, '…').split('\n') };
    }
  }
}
