import { base64urlnopad, utf8 } from '@scure/base';

import { toAppError } from '@/core/errors';

import {
  HISTORY_KEY_PREFIX,
  historyRecordSchema,
  listRecordNames,
  readRecords,
  type HistoryStorage,
} from './historyRecords';
import { createOutputFileName } from './outputFileName';
import { runWrite } from './records';
import { saveDocument } from './saveJournal';
import type { HistoryEntry, HistoryService, SignedDocument } from './types';

/** An id is the output file name in a form that is safe in a route parameter. */
function encodeId(outputFileName: string): string {
  return base64urlnopad.encode(utf8.decode(outputFileName));
}

function decodeId(id: string): string {
  return utf8.encode(base64urlnopad.decode(id));
}

function sortNewestFirst(documents: SignedDocument[]): SignedDocument[] {
  return documents
    .map((document) => ({ document, timeMs: Date.parse(document.signedAt) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ document }) => document);
}

/** Returns a function that runs tasks one after the other. */
function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

export function createHistoryService(storage: HistoryStorage): HistoryService {
  const { files, keyValueStore } = storage;
  // Two saves must not choose one name, and a listing must not see half a save.
  const enqueueTask = createTaskQueue();

  function getFileUri(outputFileName: string): string {
    return files.getUri('documents', outputFileName);
  }

  async function listEntries(): Promise<HistoryEntry[]> {
    const records = await readRecords(keyValueStore, HISTORY_KEY_PREFIX, historyRecordSchema);
    const fileNames = new Set(files.listFileNames('documents'));
    const unreadableNames = new Set(fileNames);
    const documents: SignedDocument[] = [];
    for (const { outputFileName, record } of records) {
      if (record.status === 'valid') {
        documents.push({ ...record.data, id: encodeId(outputFileName), outputFileName });
        unreadableNames.delete(outputFileName);
      } else {
        unreadableNames.add(outputFileName);
      }
    }

    return [
      ...sortNewestFirst(documents).map((document): HistoryEntry => {
        const status = fileNames.has(document.outputFileName) ? 'available' : 'fileMissing';
        return { id: document.id, status, document };
      }),
      ...[...unreadableNames].map((name): HistoryEntry => {
        const outputFileName = fileNames.has(name) ? name : undefined;
        return { id: encodeId(name), status: 'unreadable', outputFileName };
      }),
    ];
  }

  const addDocument: HistoryService['addDocument'] = async (temporaryUri, document) => {
    const recordNames = await listRecordNames(keyValueStore, HISTORY_KEY_PREFIX);
    const usedNames = new Set(recordNames.map((name) => name.toLowerCase()));
    const outputFileName = createOutputFileName(
      document.fileName,
      (name) => usedNames.has(name.toLowerCase()) || files.exists(getFileUri(name)),
    );
    await saveDocument(storage, { outputFileName, temporaryUri, document });
    return { ...document, id: encodeId(outputFileName), outputFileName };
  };

  /** The file goes first: an interruption leaves an entry that the user can delete again. */
  async function deleteEntry(id: string): Promise<void> {
    const outputFileName = decodeId(id);
    await files.delete(getFileUri(outputFileName));
    await keyValueStore.removeItem(HISTORY_KEY_PREFIX + outputFileName);
  }

  return {
    listEntries: () =>
      enqueueTask(listEntries).catch((error: unknown) => {
        throw toAppError(error, 'readFailed');
      }),
    addDocument: (temporaryUri, document) =>
      runWrite(() => enqueueTask(() => addDocument(temporaryUri, document))),
    deleteEntry: (id) => runWrite(() => enqueueTask(() => deleteEntry(id))),
    getFileUri,
  };
}
