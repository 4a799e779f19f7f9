import {
  type Budget,
  createDamagedError,
  LimitError,
  MAX_NESTING_DEPTH,
  MAX_SCALAR_SIZE,
  spendBudget,
} from './limits';

// Character classes of ISO 32000-1 §7.2.2.
const SPACE = String.raw`[\0\t\n\f\r ]`;
const REGULAR = String.raw`[^\0\t\n\f\r ()<>[\]/%]`;

const SPACES = new RegExp(`${SPACE}*`, 'y');
const COMMENT = new RegExp(String.raw`%[^\r\n]*${SPACE}*`, 'y');
const INTEGER = /\d+/y;
const NAME = new RegExp(`/${REGULAR}*`, 'y');
/** A reference, a name, a number or a keyword. */
const SCALAR = String.raw`\d+${SPACE}+\d+${SPACE}*R|/${REGULAR}*|${REGULAR}+`;
const SCALARS = new RegExp(SCALAR, 'g');
const SCALAR_ARRAY = String.raw`\[[^[\]()<>%]*\]`;
const SCALAR_ARRAY_START = new RegExp(`^${SCALAR_ARRAY}`);
/** A value whose end is found without counting brackets. */
const FLAT_VALUE = new RegExp(String.raw`${SCALAR}|${SCALAR_ARRAY}|\([^()\\]*\)`, 'y');
const FLAT_ENTRY = new RegExp(
  `${SPACE}*(${NAME.source})(?!${REGULAR})${SPACE}*(${FLAT_VALUE.source})`,
  'y',
);
/** A bracket, or a hexadecimal string or comment, in which brackets have no meaning. */
const DELIMITER = /<<|>>|[[\](]|<[^>]*>?|%[^\r\n]*/g;
const STRING_DELIMITER = /[()]|\\[^]/g;

/** A dictionary entry as it is written in the file. */
export interface SourceEntry {
  key: string;
  value: string;
}

/** Returns the name without its slash and with its #xx escapes decoded (ISO 32000-1 §7.3.5). */
function decodeKey(key: string): string {
  if (!key.includes('#') || key.length > MAX_SCALAR_SIZE) return key.slice(1);
  return key
    .slice(1)
    .replace(/#([\da-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

/** Splits the source text of an array into that of its items. */
export function splitArray(source: string, budget: Budget): string[] {
  if (SCALAR_ARRAY_START.test(source)) {
    // The /Kids of a flat page tree has one item for each page, so it gets a single match call.
    const items = source.match(SCALARS) ?? [];
    spendBudget(budget, 'tokenCount', items.length);
    return items;
  }
  const scanner = new Scanner(source.slice(1), budget);
  const items: string[] = [];
  while (!scanner.acceptKeyword(']')) items.push(scanner.readSource());
  return items;
}

/**
 * Finds where values start and end in Latin-1 text, without parsing them. After an error, `offset`
 * is at the end of the text if more text could have completed the value.
 */
export class Scanner {
  readonly budget: Budget;
  offset = 0;
  private readonly text: string;

  constructor(text: string, budget: Budget) {
    this.text = text;
    this.budget = budget;
  }

  isAtKeyword(keyword: string): boolean {
    this.skipSpacesAndComments();
    return this.text.startsWith(keyword, this.offset);
  }

  /** Consumes `keyword` if it is the next token. */
  acceptKeyword(keyword: string): boolean {
    const isAtKeyword = this.isAtKeyword(keyword);
    if (isAtKeyword) this.offset += keyword.length;
    return isAtKeyword;
  }

  /** Consumes the match of a sticky `pattern` at the offset. */
  acceptPattern(pattern: RegExp): boolean {
    pattern.lastIndex = this.offset;
    const isMatch = pattern.test(this.text);
    if (isMatch) this.offset = pattern.lastIndex;
    return isMatch;
  }

  readInteger(): number {
    this.skipSpacesAndComments();
    return Number(this.readToken(INTEGER));
  }

  /** Returns the source text of the next value. */
  readSource(): string {
    spendBudget(this.budget, 'tokenCount', 1);
    this.skipSpacesAndComments();
    const start = this.offset;
    if (!this.acceptPattern(FLAT_VALUE)) this.skipBracketedValue();
    return this.text.slice(start, this.offset);
  }

  /** Reads the entries of a dictionary whose "<<" has been consumed. */
  readEntries(): Map<string, SourceEntry> {
    const entries = new Map<string, SourceEntry>();
    for (let entry = this.readEntry(); entry; entry = this.readEntry()) {
      entries.set(decodeKey(entry.key), entry);
    }
    return entries;
  }

  /** Returns `undefined` after it has consumed the end of the dictionary. */
  private readEntry(): SourceEntry | undefined {
    // Most entries take one match call, which counts in a form with thousands of fields.
    FLAT_ENTRY.lastIndex = this.offset;
    const match = FLAT_ENTRY.exec(this.text);
    if (match) {
      spendBudget(this.budget, 'tokenCount', 1);
      this.offset = FLAT_ENTRY.lastIndex;
      return { key: match[1]!, value: match[2]! };
    }
    if (this.acceptKeyword('>>')) return undefined;
    const key = this.readToken(NAME);
    // Some producers omit the value of the last key.
    return { key, value: this.isAtKeyword('>>') ? 'null' : this.readSource() };
  }

  private skipSpacesAndComments(): void {
    this.acceptPattern(SPACES);
    while (this.text[this.offset] === '%') {
      spendBudget(this.budget, 'tokenCount', 1);
      this.acceptPattern(COMMENT);
    }
  }

  private readToken(pattern: RegExp): string {
    const start = this.offset;
    if (!this.acceptPattern(pattern)) throw this.createSyntaxError();
    return this.text.slice(start, this.offset);
  }

  /** Consumes the text up to the end of the next match of a global `pattern`. */
  private findDelimiter(pattern: RegExp): string {
    spendBudget(this.budget, 'tokenCount', 1);
    pattern.lastIndex = this.offset;
    const match = pattern.exec(this.text);
    this.offset = match ? pattern.lastIndex : this.text.length;
    if (!match) throw this.createSyntaxError();
    return match[0];
  }

  private skipBracketedValue(): void {
    if (!'[<('.includes(this.text[this.offset] ?? ' ')) throw this.createSyntaxError();
    const closingBrackets: string[] = [];
    do {
      const delimiter = this.findDelimiter(DELIMITER);
      if (delimiter === '(') {
        this.skipStringContents();
      } else if (delimiter === '[' || delimiter === '<<') {
        if (closingBrackets.push(delimiter === '[' ? ']' : '>>') > MAX_NESTING_DEPTH) {
          throw new LimitError(`Object nesting exceeds the depth limit of ${MAX_NESTING_DEPTH}`);
        }
      } else if (delimiter === ']' || delimiter === '>>') {
        if (closingBrackets.pop() !== delimiter) throw this.createSyntaxError();
      }
    } while (closingBrackets.length > 0);
  }

  private skipStringContents(): void {
    for (let depth = 1; depth > 0;) {
      const delimiter = this.findDelimiter(STRING_DELIMITER);
      if (delimiter === '(') depth++;
      else if (delimiter === ')') depth--;
    }
  }

  private createSyntaxError(): Error {
    return createDamagedError(`Invalid syntax at offset ${this.offset} of an object`);
  }
}
