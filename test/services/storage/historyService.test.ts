import { createHistoryService } from '@/services/storage/historyService';
import { serializeRecord } from '@/services/storage/records';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

import {
  addDocument,
  createDocumentFields,
  SIGNED_BYTES,
  writeFile,
  writeTemporaryFile,
} from './documents';

function createContext() {
  const storage = createFakeStorage();
  return { storage, history: createHistoryService(storage) };
}

describe('addDocument', () => {
  test('moves the file into the documents directory', async () => {
    const { storage, history } = createContext();
    await addDocument(storage);
    const outputUri = history.getFileUri('Ugovor-signed.pdf');
    expect(storage.files.listUris()).toEqual([outputUri]);
    expect(storage.files.readFile(outputUri)).toEqual(SIGNED_BYTES);
  });

  test('treats names that differ in case as the same', async () => {
    const { storage } = createContext();
    await addDocument(storage, { fileName: 'Račun.pdf' });
    const document = await addDocument(storage, { fileName: 'RAČUN.pdf' });
    expect(document.outputFileName).toBe('RAČUN-signed-2.pdf');
  });

  test('does not overwrite a file that has no record', async () => {
    const { storage, history } = createContext();
    writeFile(storage, history.getFileUri('Ugovor-signed.pdf'));
    expect((await addDocument(storage)).outputFileName).toBe('Ugovor-signed-2.pdf');
  });

  test('does not overwrite an unreadable record', async () => {
    const { storage } = createContext();
    await storage.keyValueStore.setItem('history/Ugovor-signed.pdf', '{');
    await addDocument(storage);
    expect(await storage.keyValueStore.getItem('history/Ugovor-signed.pdf')).toBe('{');
  });

  test('gives concurrent saves different names', async () => {
    const { storage, history } = createContext();
    await Promise.all(
      ['1', '2'].map((name) =>
        history.addDocument(writeTemporaryFile(storage, name), createDocumentFields()),
      ),
    );
    expect(storage.files.listFileNames('documents')).toHaveLength(2);
  });

  test.each([0, 1, 2])('leaves no file and no record if mutation %i fails', async (offset) => {
    const { storage, history } = createContext();
    const temporaryUri = writeTemporaryFile(storage);
    storage.faults.failMutation(offset);
    await expect(history.addDocument(temporaryUri, createDocumentFields())).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(storage.files.listUris()).toEqual([]);
    expect(await storage.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('succeeds if only the removal of the journal record fails', async () => {
    const { storage, history } = createContext();
    const temporaryUri = writeTemporaryFile(storage);
    storage.faults.failMutation(3);
    await history.addDocument(temporaryUri, createDocumentFields());
    expect(await history.listEntries()).toMatchObject([{ status: 'available' }]);
  });

  test('reads no record and lists no directory', async () => {
    const { storage } = createContext();
    await addDocument(storage);
    const spies = [
      jest.spyOn(storage.keyValueStore, 'getItem'),
      jest.spyOn(storage.keyValueStore, 'getItems'),
      jest.spyOn(storage.files, 'listFileNames'),
    ];
    await addDocument(storage);
    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });
});

describe('listEntries', () => {
  test('returns the newest document first', async () => {
    const { storage, history } = createContext();
    const older = await addDocument(storage, { signedAt: '2026-05-01T10:00:00.000Z' });
    const newer = await addDocument(storage, { signedAt: '2027-01-01T10:00:00.000Z' });
    expect(await history.listEntries()).toEqual(
      [newer, older].map((document) => ({ id: document.id, status: 'available', document })),
    );
  });

  test('returns ids that need no escaping in a route', async () => {
    const { storage } = createContext();
    expect((await addDocument(storage, { fileName: '100% ć?/😀' })).id).toMatch(/^[\w-]+$/);
  });

  test('marks a record whose file is gone', async () => {
    const { storage, history } = createContext();
    const document = await addDocument(storage);
    await storage.files.delete(history.getFileUri(document.outputFileName));
    expect(await history.listEntries()).toMatchObject([{ status: 'fileMissing', document }]);
  });

  test.each([
    ['invalid JSON', '{"version":1,'],
    ['an invalid field', serializeRecord(createDocumentFields({ signedAt: 'yesterday' }))],
    ['a newer version', JSON.stringify({ version: 2, data: createDocumentFields() })],
  ])('lists a record with %s last, as unreadable and with its file', async (_name, text) => {
    const { storage, history } = createContext();
    await addDocument(storage, { fileName: 'a' });
    await addDocument(storage, { fileName: 'b' });
    await storage.keyValueStore.setItem('history/a-signed.pdf', text);
    expect(await history.listEntries()).toMatchObject([
      { status: 'available', document: { fileName: 'b' } },
      { status: 'unreadable', outputFileName: 'a-signed.pdf' },
    ]);
  });

  test('lists a file that has no record', async () => {
    const { storage, history } = createContext();
    writeFile(storage, history.getFileUri('a-signed.pdf'));
    expect(await history.listEntries()).toMatchObject([
      { status: 'unreadable', outputFileName: 'a-signed.pdf' },
    ]);
  });

  test('reads 2,000 records in one call to the store', async () => {
    const { storage, history } = createContext();
    const text = serializeRecord(createDocumentFields());
    for (let index = 0; index < 2000; index++) {
      await storage.keyValueStore.setItem(`history/${index}-signed.pdf`, text);
    }
    const getItems = jest.spyOn(storage.keyValueStore, 'getItems');
    expect(await history.listEntries()).toHaveLength(2000);
    expect(getItems).toHaveBeenCalledTimes(1);
  });

  test('rejects with readFailed if the store fails', async () => {
    const { storage, history } = createContext();
    jest.spyOn(storage.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('EIO'));
    await expect(history.listEntries()).rejects.toMatchObject({ code: 'readFailed' });
  });
});

describe('deleteEntry', () => {
  test('deletes one record and its file, also on a full storage', async () => {
    const { storage, history } = createContext();
    const deleted = await addDocument(storage, { fileName: 'ć 😀' });
    const kept = await addDocument(storage);
    storage.faults.setStorageFull(true);
    await history.deleteEntry(deleted.id);
    expect(await history.listEntries()).toMatchObject([{ id: kept.id, status: 'available' }]);
  });

  test('deletes an unreadable entry', async () => {
    const { storage, history } = createContext();
    const { id, outputFileName } = await addDocument(storage);
    await storage.keyValueStore.setItem(`history/${outputFileName}`, '');
    await history.deleteEntry(id);
    expect(await history.listEntries()).toEqual([]);
  });
});
