import { getDisplayName, searchHistory } from '@/services/historyEntries';
import type { HistoryEntry } from '@/services/storage/types';

const ENTRIES = ['Punomoćje.pdf', 'Ugovor o građenju.pdf', 'Уговор.pdf'].map(
  (name): HistoryEntry => ({ id: name, status: 'unreadable', outputFileName: name }),
);

it.each([
  [' PUNOMOCJE ', 'Punomoćje.pdf'],
  ['gradjenju ugovor', 'Ugovor o građenju.pdf'],
  ['gradenju', 'Ugovor o građenju.pdf'],
  ['уговор', 'Уговор.pdf'],
])('finds "%s" in %s alone', (query, expected) => {
  expect(searchHistory(ENTRIES, query).map(getDisplayName)).toEqual([expected]);
});
