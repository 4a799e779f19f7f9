const LINE_LENGTH = 30;

/** The first two lines of a TD1 zone (ICAO 9303-5 §4.2.2), 30 characters each. */
export type Zone = [upperLine: string, middleLine: string];

/** What OCR returns for a digit. Applied only to fields that hold nothing but digits. */
const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const DIGIT = `[0-9${Object.keys(DIGIT_BY_LETTER).join('')}]`;
/** A letter or filler, or a digit that OCR returns for a letter. */
const LETTER = '[A-Z<012568]';

/** Document code, issuing state, document number with check digit, optional data. */
const UPPER_LINE_PATTERN = new RegExp(
  `^([IAC1L]${LETTER}{4})([A-Z0-9][A-Z0-9<]{8})(${DIGIT}|[<K])(.*)$`,
);
/** Birth date and check digit, sex, expiry date and check digit, nationality, the remainder. */
const MIDDLE_LINE_PATTERN = new RegExp(
  `^(${DIGIT}{7})([MFX<K])(${DIGIT}{7})(${LETTER}{3})(.*?)(${DIGIT})$`,
);

/** The shortest and longest line accepted: a run of fillers is easily miscounted. */
const MIN_LINE_LENGTH = 15;
const MAX_LINE_LENGTH = 36;
const UPPER_OPTIONAL_LENGTH = 15;
const MIDDLE_OPTIONAL_LENGTH = 11;
const DOCUMENT_NUMBER_LENGTH = 9;

/** Splits at every white space, since OCR and pasting both insert and remove line breaks. */
function splitFragments(text: string): string[] {
  return text
    .toUpperCase()
    .replace(/[«‹〈＜≤]/g, '<')
    .replace(/\|/g, 'I')
    .split(/\s+/)
    .map((fragment) => fragment.replace(/[^A-Z0-9<]/g, ''))
    .filter(Boolean);
}

function correctDigits(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/**
 * Restores the padding of an optional field. K stands for a filler only in the run that ends the
 * field. K counts 20 and a filler 0, so a check digit is the same with either.
 */
function padOptionalField(field: string, length: number): string | undefined {
  const data = field.replace(/[<K]+$/, '');
  return data.length <= length ? data.padEnd(length, '<') : undefined;
}

function readUpperLine(text: string): string | undefined {
  const [, header, number = '', checkDigit = '', optional = ''] =
    UPPER_LINE_PATTERN.exec(text) ?? [];
  const optionalField = padOptionalField(optional, UPPER_OPTIONAL_LENGTH);
  if (!header || !optionalField) return undefined;

  if (checkDigit === '<' || checkDigit === 'K') {
    // A long number continues in the optional data, and its check digit ends that run.
    if (number.includes('<') || !/^[^<]{2,}</.test(optionalField)) return undefined;
    return `${header}${number}<${optionalField.replace(/[^<](?=<)/, correctDigits)}`;
  }
  // A number has no filler inside it, so a K that follows one is a filler too.
  const paddedNumber = number.replace(/<[<K]*$/, '').padEnd(DOCUMENT_NUMBER_LENGTH, '<');
  if (/<[^<]/.test(paddedNumber)) return undefined;
  return header + paddedNumber + correctDigits(checkDigit) + optionalField;
}

function readMiddleLine(text: string): string | undefined {
  const [, birth, sex, expiry = '', nationality, optional = '', checkDigit = ''] =
    MIDDLE_LINE_PATTERN.exec(text) ?? [];
  const optionalField = padOptionalField(optional, MIDDLE_OPTIONAL_LENGTH);
  if (!birth || !optionalField) return undefined;
  const dates = correctDigits(birth) + sex + correctDigits(expiry);
  return dates + nationality + optionalField + correctDigits(checkDigit);
}

/** Returns each line that consecutive fragments from `startIndex` can form. */
function joinFragments(fragments: string[], startIndex: number) {
  const lines: { text: string; endIndex: number }[] = [];
  let text = '';
  for (let index = startIndex; index < fragments.length; index++) {
    text += fragments[index];
    if (text.length > MAX_LINE_LENGTH) break;
    if (text.length >= MIN_LINE_LENGTH) lines.push({ text, endIndex: index + 1 });
  }
  return lines;
}

/** Cuts a fragment that holds several lines with no separator, as a one-line field pastes them. */
function splitJoinedLines(fragment: string): string[] {
  if (fragment.length < 2 * LINE_LENGTH) return [fragment];
  return fragment.match(new RegExp(`.{1,${LINE_LENGTH}}`, 'g')) ?? [];
}

/**
 * Returns the reading of `text` that is closest to the full line lengths. Check digits play no part
 * in the choice: trying readings until one passes would let a wrong one through. The name line has
 * no check digit and is no part of the access key, so it may be absent or misread.
 */
export function findZone(text: string): Zone | undefined {
  const fragments = splitFragments(text).flatMap(splitJoinedLines);
  const readings: { zone: Zone; lengthError: number }[] = [];
  for (let index = 0; index < fragments.length; index++) {
    for (const upper of joinFragments(fragments, index)) {
      const upperLine = readUpperLine(upper.text);
      if (!upperLine) continue;
      for (const middle of joinFragments(fragments, upper.endIndex)) {
        const middleLine = readMiddleLine(middle.text);
        const lengthError =
          Math.abs(upper.text.length - LINE_LENGTH) + Math.abs(middle.text.length - LINE_LENGTH);
        if (middleLine) readings.push({ zone: [upperLine, middleLine], lengthError });
      }
    }
  }
  return readings.sort((first, second) => first.lengthError - second.lengthError)[0]?.zone;
}
