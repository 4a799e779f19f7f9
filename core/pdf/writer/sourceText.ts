// Existing objects are edited as text. pdf-lib's serialiser would round long numbers and corrupt
// names with lower-case escapes, and a validator counts that as a change to a signed document.
import type { PDFRef } from 'pdf-lib/cjs/core';

import type { LazyArray, LazyDictionary } from '../reader/values';

export type SourceEntries = LazyDictionary['entries'];

/** Formats a dictionary with `changes` applied. A change to `undefined` removes the entry. */
export function formatSourceDictionary(
  sourceEntries: SourceEntries,
  changes: Record<string, string | undefined>,
): string {
  const entries = new Map(sourceEntries);
  for (const [key, value] of Object.entries(changes)) {
    if (value === undefined) entries.delete(key);
    else entries.set(key, { key: `/${key}`, value });
  }
  const lines = Array.from(entries.values(), ({ key, value }) => `${key} ${value}\n`);
  return `<<\n${lines.join('')}>>`;
}

/**
 * Formats a direct copy of `array` with `item` appended. An indirect array is never changed,
 * because other pages or the form may share it.
 */
export function formatExtendedArray(array: LazyArray | undefined, item: PDFRef): string {
  return array ? `${array.source.slice(0, -1)} ${item}]` : `[${item}]`;
}
