import type { z } from 'zod';

import {
  HISTORY_KEY_PREFIX,
  JOURNAL_KEY_PREFIX,
  journalRecordSchema,
  readRecords,
  type HistoryStorage,
} from './historyRecords';
import { serializeRecord } from './records';

type PendingSave = z.infer<typeof journalRecordSchema> & { outputFileName: string };

/**
 * Saves in four steps: journal record, rename, history record, removal of the journal record. After
 * a crash, the journal record lets the next start finish the save. After an error, it is undone.
 */
export async function saveDocument(
  { files, keyValueStore }: HistoryStorage,
  { outputFileName, temporaryUri, document }: PendingSave,
): Promise<void> {
  const journalKey = JOURNAL_KEY_PREFIX + outputFileName;
  const outputUri = files.getUri('documents', outputFileName);
  // A journal record that stays behind has no effect, and the next start removes it.
  const removeJournalRecord = () => keyValueStore.removeItem(journalKey).catch(() => undefined);

  let currentUri = temporaryUri;
  try {
    await keyValueStore.setItem(journalKey, serializeRecord({ temporaryUri, document }));
    await files.move(temporaryUri, outputUri);
    currentUri = outputUri;
    await keyValueStore.setItem(HISTORY_KEY_PREFIX + outputFileName, serializeRecord(document));
  } catch (error) {
    await files.delete(currentUri);
    await removeJournalRecord();
    throw error;
  }
  await removeJournalRecord();
}

export async function listPendingSaves({ keyValueStore }: HistoryStorage): Promise<PendingSave[]> {
  const journal = await readRecords(keyValueStore, JOURNAL_KEY_PREFIX, journalRecordSchema);
  return journal.flatMap(({ outputFileName, record }) =>
    record.status === 'valid' ? [{ ...record.data, outputFileName }] : [],
  );
}

/** Does the rename of an interrupted save, unless it is done. */
export async function recoverFile({ files }: HistoryStorage, save: PendingSave): Promise<void> {
  const outputUri = files.getUri('documents', save.outputFileName);
  if (!files.exists(outputUri) && files.exists(save.temporaryUri)) {
    await files.move(save.temporaryUri, outputUri);
  }
}

/** Writes the history record of an interrupted save, if its file exists and has none. */
export async function recoverRecord(
  { files, keyValueStore }: HistoryStorage,
  { outputFileName, document }: PendingSave,
): Promise<void> {
  const historyKey = HISTORY_KEY_PREFIX + outputFileName;
  const hasFile = files.exists(files.getUri('documents', outputFileName));
  if (hasFile && (await keyValueStore.getItem(historyKey)) === null) {
    await keyValueStore.setItem(historyKey, serializeRecord(document));
  }
  await keyValueStore.removeItem(JOURNAL_KEY_PREFIX + outputFileName);
}
