// Dictionaries and arrays keep the source text of their values, and parse one when it is accessed.
// Signing needs few of them, and copies the rest unchanged even if they are malformed.
import {
  PDFContext,
  PDFHexString,
  PDFObject,
  PDFObjectParser,
  PDFRef,
  PDFString,
} from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import { type Budget, createDamagedError, MAX_SCALAR_SIZE, spendBudget } from './limits';
import { Scanner, type SourceEntry, splitArray } from './Scanner';

/** pdf-lib needs a context. It stays empty: PdfReader resolves the references. */
export const EMPTY_CONTEXT = PDFContext.create();

const REFERENCE = /^(\d+)\s+(\d+)\s*R$/;
/** PDF has no exponent notation. Viewers disagree on it, and pdf-lib would drop the exponent. */
const NUMBER_WITH_EXPONENT = /^[-+.\d]+e[-+\d]/i;

export class LazyDictionary extends PDFObject {
  readonly entries: ReadonlyMap<string, SourceEntry>;
  private readonly budget: Budget;
  private readonly values = new Map<string, PDFObject>();

  constructor(entries: Map<string, SourceEntry>, budget: Budget) {
    super();
    this.entries = entries;
    this.budget = budget;
  }

  has(key: string): boolean {
    return this.entries.has(key);
  }

  /** Returns the same instance for each call with one `key`. */
  get(key: string): PDFObject | undefined {
    const entry = this.entries.get(key);
    if (entry && !this.values.has(key)) this.values.set(key, parseSource(entry.value, this.budget));
    return this.values.get(key);
  }
}

export class LazyArray extends PDFObject {
  readonly source: string;
  private readonly budget: Budget;
  private itemSources: string[] | undefined;
  private readonly values = new Map<number, PDFObject>();

  constructor(source: string, budget: Budget) {
    super();
    this.source = source;
    this.budget = budget;
  }

  getItemSources(): readonly string[] {
    return (this.itemSources ??= splitArray(this.source, this.budget));
  }

  size(): number {
    return this.getItemSources().length;
  }

  /** Returns the same instance for each call with one `index`. */
  get(index: number): PDFObject | undefined {
    const source = this.getItemSources()[index];
    if (source && !this.values.has(index)) this.values.set(index, parseSource(source, this.budget));
    return this.values.get(index);
  }
}

function parseSource(source: string, budget: Budget): PDFObject {
  spendBudget(budget, 'valueCount', 1);
  spendBudget(budget, 'scannedByteCount', source.length);
  if (source.startsWith('<<')) return readValue(new Scanner(source, budget));
  if (source.startsWith('[')) return new LazyArray(source, budget);
  if (source.startsWith('(')) return PDFString.of(source.slice(1, -1));
  if (source.startsWith('<')) return PDFHexString.of(source.slice(1, -1).replace(/\s+/g, ''));

  if (source.length > MAX_SCALAR_SIZE || NUMBER_WITH_EXPONENT.test(source)) {
    throw createDamagedError(`Invalid name or number "${source.slice(0, MAX_SCALAR_SIZE)}"`);
  }
  // The most frequent value, for which pdf-lib's parser takes several times as long.
  const reference = REFERENCE.exec(source);
  if (reference) return PDFRef.of(Number(reference[1]), Number(reference[2]));
  return PDFObjectParser.forBytes(encodeLatin1(source), EMPTY_CONTEXT).parseObject();
}

export function readValue(scanner: Scanner): PDFObject {
  return scanner.acceptKeyword('<<')
    ? new LazyDictionary(scanner.readEntries(), scanner.budget)
    : parseSource(scanner.readSource(), scanner.budget);
}
