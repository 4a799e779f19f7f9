import type { Page } from '@playwright/test';

import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import { HISTORY_KEY_PREFIX } from '@/services/storage/historyRecords';
import { serializeRecord } from '@/services/storage/records';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';

interface SeededDocument {
  name: string;
  isFileMissing?: boolean;
  isRecordDamaged?: boolean;
}

const DAY_MS = 86_400_000;

function createRecord(name: string, ageInDays: number) {
  return serializeRecord({
    fileName: `${name}.pdf`,
    outputSize: 212_000,
    signedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
    signerName: 'Test Potpisnik',
    certSerial: '3F0A71C2',
    isQualified: true,
    pageCount: 2,
    placement: DEFAULT_PLACEMENT,
  });
}

/** Writes `documents` into the databases of a running preview, and restarts it. */
export async function seedHistory(page: Page, documents: SeededDocument[]): Promise<void> {
  const { getUri } = createMemoryFileStore();
  const items = documents.map(({ name, isFileMissing, isRecordDamaged }, index) => ({
    key: `${HISTORY_KEY_PREFIX}${name}-signed.pdf`,
    record: isRecordDamaged ? '{' : createRecord(name, index),
    uri: isFileMissing ? undefined : getUri('documents', `${name}-signed.pdf`),
  }));

  await page.evaluate(async (seededItems) => {
    async function write(databaseName: string, putItems: (store: IDBObjectStore) => void) {
      const request = indexedDB.open(databaseName);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('items', 'readwrite');
      putItems(transaction.objectStore('items'));
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    }
    await write('tapija-key-value', (store) =>
      seededItems.forEach(({ key, record }) => store.put(record, key)),
    );
    await write('tapija-documents', (store) =>
      seededItems.forEach(({ uri }) => uri && store.put(new Uint8Array(1), uri)),
    );
  }, items);
  await page.reload();
}
