// Existing objects are edited as text. pdf-lib's serialiser would round long numbers and corrupt
// names with lower-case escapes, and a validator counts that as a change to a signed document.
import { PDFName } from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import { createBudget } from '../reader/limits';
import { ObjectParser, type SourceEntry } from '../reader/ObjectParser';

export type SourceDictionary = ReadonlyMap<PDFName, SourceEntry>;

function createParser(source: string): ObjectParser {
  return new ObjectParser(encodeLatin1(source), createBudget());
}

export function parseSourceDictionary(source: string): SourceDictionary {
  return createParser(source).parseSourceEntries();
}

export function parseSourceArray(source: string): string[] {
  return createParser(source).parseSourceItems();
}

export function getSourceValue(dictionary: SourceDictionary, key: string): string | undefined {
  return dictionary.get(PDFName.of(key))?.value;
}

/** Formats `dictionary` with `changes` applied. A change to `undefined` removes the entry. */
export function formatSourceDictionary(
  dictionary: SourceDictionary,
  changes: Record<string, string | undefined>,
): string {
  const entries = new Map(dictionary);
  for (const [key, value] of Object.entries(changes)) {
    if (value === undefined) entries.delete(PDFName.of(key));
    else entries.set(PDFName.of(key), { key: `/${key}`, value });
  }
  const lines = Array.from(entries.values(), ({ key, value }) => `${key} ${value}\n`);
  return `<<\n${lines.join('')}>>`;
}

export function appendSourceItem(arraySource: string, item: string): string {
  return `${arraySource.slice(0, arraySource.lastIndexOf(']'))} ${item}]`;
}
