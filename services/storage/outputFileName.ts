import { utf8 } from '@scure/base';

/** The limit of APFS, ext4 and F2FS. */
const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_STEM = 'document';

/** Control characters, unpaired surrogates, and the bidi controls that can disguise a name. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** Path separators, and what a recipient's Windows or FAT file system refuses. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

function createStem(fileName: string): string {
  const stem = fileName
    .replace(INVISIBLE_CHARACTERS, ' ')
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/\.pdf\s*$/i, '')
    .replace(/^[.\s]+/, '')
    .trim();
  return stem || FALLBACK_STEM;
}

/** Measures the decomposed form, in which iOS hands names to the file system. */
function countBytes(text: string): number {
  return utf8.decode(text.normalize('NFD')).length;
}

function truncateToBytes(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount);
  while (countBytes(characters.join('')) > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns the first of "<name>-signed.pdf", "<name>-signed-2.pdf", ... that is not in use. */
export function createOutputFileName(
  fileName: string,
  isInUse: (candidate: string) => boolean,
): string {
  let stem = createStem(fileName);
  for (let counter = 1; ; counter++) {
    const suffix = counter === 1 ? '-signed.pdf' : `-signed-${counter}.pdf`;
    stem = truncateToBytes(stem, MAX_FILE_NAME_BYTES - suffix.length);
    if (!isInUse(stem + suffix)) return stem + suffix;
  }
}
