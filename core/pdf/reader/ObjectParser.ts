import {
  CharCodes,
  PDFContext,
  PDFDict,
  PDFHexString,
  type PDFName,
  PDFNull,
  type PDFObject,
  PDFObjectParser,
} from 'pdf-lib/cjs/core';
import ByteStream from 'pdf-lib/cjs/core/parser/ByteStream';

import { decodeLatin1 } from '../bytes';
import {
  type Budget,
  createDamagedError,
  MAX_NESTING_DEPTH,
  MAX_PARSE_STEP_COUNT,
  spendBudget,
} from './limits';
import { ReferenceArray } from './ReferenceArray';

/** pdf-lib's containers need a context. It stays empty: PdfReader resolves the references. */
export const EMPTY_CONTEXT = PDFContext.create();

const MIN_REFERENCE_ARRAY_SIZE = 512;
const REFERENCE_ARRAY_START = /^\[\s*\d+\s+\d+\s+R/;
const REFERENCE_ARRAY_START_SIZE = 32;

/** A dictionary entry as it is written in the file. */
export interface SourceEntry {
  key: string;
  value: string;
}

/** pdf-lib builds a token one character at a time, and calls `done` before each. */
class LimitedByteStream extends ByteStream {
  private readonly size: number;
  private stepCount = 0;

  constructor(data: Uint8Array) {
    super(data);
    this.size = data.length;
  }

  override done(): boolean {
    if (++this.stepCount > MAX_PARSE_STEP_COUNT) {
      throw createDamagedError(`An object exceeds ${MAX_PARSE_STEP_COUNT} parse steps`);
    }
    return this.offset() >= this.size;
  }
}

/** pdf-lib's parser with limits, source positions and fast paths. It never reads stream data. */
export class ObjectParser extends PDFObjectParser {
  private readonly data: Uint8Array;
  private readonly budget: Budget;
  private depth = 0;

  constructor(data: Uint8Array, budget: Budget) {
    super(new LimitedByteStream(data), EMPTY_CONTEXT);
    this.data = data;
    this.budget = budget;
  }

  get offset(): number {
    return this.bytes.offset();
  }

  override parseObject(): PDFObject {
    spendBudget(this.budget, 'valueCount', 1);
    if (++this.depth > MAX_NESTING_DEPTH) {
      throw createDamagedError(`Object nesting exceeds the depth limit of ${MAX_NESTING_DEPTH}`);
    }
    const value = this.parseReferenceArray() ?? super.parseObject();
    this.depth--;
    return value;
  }

  /** Consumes `keyword` if it is the next token. */
  acceptKeyword(keyword: string): boolean {
    this.skipWhitespaceAndComments();
    for (let index = 0; index < keyword.length; index++) {
      if (this.bytes.peekAhead(index) !== keyword.charCodeAt(index)) return false;
    }
    this.bytes.moveTo(this.offset + keyword.length);
    return true;
  }

  parseInteger(): number {
    this.skipWhitespaceAndComments();
    return this.parseRawInt();
  }

  /** Parses a dictionary and returns the source text of its entries. */
  parseSourceEntries(): Map<PDFName, SourceEntry> {
    const entries = new Map<PDFName, SourceEntry>();
    this.expectKeyword('<<');
    while (!this.acceptKeyword('>>')) {
      const keyOffset = this.offset;
      const name = this.parseName();
      const key = this.getSourceFrom(keyOffset);
      entries.set(name, { key, value: this.isAtDictionaryEnd() ? 'null' : this.parseSource() });
    }
    return entries;
  }

  /** Parses an array and returns the source text of its items. */
  parseSourceItems(): string[] {
    const items: string[] = [];
    this.expectKeyword('[');
    while (!this.acceptKeyword(']')) items.push(this.parseSource());
    return items;
  }

  protected override parseDictOrStream(): PDFDict {
    const dictionary = PDFDict.withContext(this.context);
    this.expectKeyword('<<');
    while (!this.acceptKeyword('>>')) {
      // Some producers omit the value of the last key.
      dictionary.set(this.parseName(), this.isAtDictionaryEnd() ? PDFNull : this.parseObject());
    }
    return dictionary;
  }

  /** The /Contents of an earlier signature has tens of thousands of digits. */
  protected override parseHexString(): PDFHexString {
    const start = this.offset + 1;
    const end = this.data.indexOf(CharCodes.GreaterThan, start);
    this.bytes.moveTo(end < 0 ? this.data.length : end);
    this.expectKeyword('>');
    return PDFHexString.of(decodeLatin1(this.data.subarray(start, end)).replace(/\s+/g, ''));
  }

  private parseReferenceArray(): ReferenceArray | undefined {
    this.skipWhitespaceAndComments();
    if (this.bytes.peek() !== CharCodes.LeftSquareBracket) return undefined;
    const start = this.offset;
    const head = decodeLatin1(this.data.subarray(start, start + REFERENCE_ARRAY_START_SIZE));
    if (!REFERENCE_ARRAY_START.test(head)) return undefined;

    const end = this.data.indexOf(CharCodes.RightSquareBracket, start);
    if (end < 0) {
      // The array continues after the data, so parsing its first items would be wasted.
      this.bytes.moveTo(this.data.length);
      throw createDamagedError(`The array at offset ${start} has no closing bracket`);
    }
    if (end - start < MIN_REFERENCE_ARRAY_SIZE) return undefined;

    spendBudget(this.budget, 'scannedByteCount', end - start);
    const text = decodeLatin1(this.data.subarray(start + 1, end));
    if (/[^\d\sR]/.test(text) || !text.trimEnd().endsWith('R')) return undefined;
    const array = new ReferenceArray(text);
    spendBudget(this.budget, 'valueCount', array.size());
    this.bytes.moveTo(end + 1);
    return array;
  }

  private isAtDictionaryEnd(): boolean {
    this.skipWhitespaceAndComments();
    return this.bytes.peek() === CharCodes.GreaterThan;
  }

  private expectKeyword(keyword: string): void {
    if (!this.acceptKeyword(keyword)) {
      throw createDamagedError(`Expected "${keyword}" at offset ${this.offset} of an object`);
    }
  }

  private parseSource(): string {
    const start = this.offset;
    this.parseObject();
    return this.getSourceFrom(start);
  }

  private getSourceFrom(start: number): string {
    return decodeLatin1(this.data.subarray(start, this.offset));
  }
}
