import type { HistoryEntry } from './storage/types';

/** Undefined only for an unreadable record whose file is gone too. */
export function getOutputFileName(entry: HistoryEntry): string | undefined {
  return entry.status === 'unreadable' ? entry.outputFileName : entry.document.outputFileName;
}

export function getDisplayName(entry: HistoryEntry): string | undefined {
  return entry.status === 'unreadable' ? entry.outputFileName : entry.document.fileName;
}

/** People type "punomocje" for "Punomoćje", and "d" or "dj" for "đ", which has no decomposition. */
function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ|dj/g, 'd');
}

/** Returns the entries whose name contains every word of `query`. */
export function searchHistory(entries: HistoryEntry[], query: string): HistoryEntry[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const name = normalizeForSearch(getDisplayName(entry) ?? '');
    return words.every((word) => name.includes(word));
  });
}
