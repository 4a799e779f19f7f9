import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createCardAccessService } from '@/services/storage/cardAccessService';
import { createHistoryService } from '@/services/storage/historyService';
import { createMaintenanceService } from '@/services/storage/maintenanceService';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

import { addDocument, createDocumentFields, SIGNED_BYTES, writeTemporaryFile } from './documents';

const CAN_KEY = { kind: 'can', can: TEST_CREDENTIALS.can } as const;

function createContext() {
  const storage = createFakeStorage();
  return {
    storage,
    history: createHistoryService(storage),
    cardAccess: createCardAccessService(storage),
    maintenance: createMaintenanceService(storage),
  };
}

async function crashDuringSave(mutationOffset: number) {
  const context = createContext();
  const { storage, history, maintenance } = context;
  await maintenance.recoverStorage();
  const temporaryUri = writeTemporaryFile(storage);
  storage.faults.crashAtMutation(mutationOffset);
  await Promise.allSettled([history.addDocument(temporaryUri, createDocumentFields())]);
  storage.faults.clearFaults();
  return context;
}

describe('recoverStorage', () => {
  test('deletes temporary files and picked copies', async () => {
    const { storage, maintenance } = createContext();
    writeTemporaryFile(storage);
    storage.files.addPickedFile('a.pdf', SIGNED_BYTES);
    await maintenance.recoverStorage();
    expect(storage.files.listUris()).toEqual([]);
  });

  test('leaves nothing of a save that crashed before its first write', async () => {
    const { storage, history, maintenance } = await crashDuringSave(0);
    await maintenance.recoverStorage();
    expect(await history.listEntries()).toEqual([]);
    expect(storage.files.listUris()).toEqual([]);
  });

  describe.each([1, 2, 3])('after a crash at mutation %i of a save', (saveOffset) => {
    test.each([0, 1, 2, Infinity])('and one at %d of recovery, finishes it', async (offset) => {
      const { storage, history, maintenance } = await crashDuringSave(saveOffset);
      storage.faults.crashAtMutation(offset);
      await maintenance.recoverStorage();
      storage.faults.clearFaults();
      await maintenance.recoverStorage();

      expect(await history.listEntries()).toMatchObject([
        { status: 'available', document: createDocumentFields() },
      ]);
      expect(storage.files.listUris()).toEqual([history.getFileUri('Ugovor-signed.pdf')]);
      expect(await storage.keyValueStore.getAllKeys()).toEqual([
        'installation',
        'history/Ugovor-signed.pdf',
      ]);
    });
  });

  test('keeps the signed file and resolves on a full storage', async () => {
    const { storage, maintenance } = await crashDuringSave(1);
    storage.faults.setStorageFull(true);
    await maintenance.recoverStorage();
    expect(storage.files.listFileNames('documents')).toEqual(['Ugovor-signed.pdf']);
  });

  test('removes access data that the keychain kept from an earlier install', async () => {
    const { cardAccess, maintenance } = createContext();
    await cardAccess.saveAccess(CAN_KEY);
    await maintenance.recoverStorage();
    expect(await cardAccess.getAccess()).toBeNull();
  });

  test('keeps access data if the installation record cannot be read', async () => {
    const { storage, cardAccess, maintenance } = createContext();
    await maintenance.recoverStorage();
    await cardAccess.saveAccess(CAN_KEY);
    jest.spyOn(storage.keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'));
    await maintenance.recoverStorage();
    expect(await cardAccess.getAccess()).toMatchObject(CAN_KEY);
  });

  test('keeps the file of an interrupted save while the journal cannot be read', async () => {
    const { storage, history, maintenance } = await crashDuringSave(1);
    jest.spyOn(storage.keyValueStore, 'getItems').mockRejectedValueOnce(new Error('EIO'));
    await maintenance.recoverStorage();
    await maintenance.recoverStorage();
    expect(await history.listEntries()).toMatchObject([{ status: 'available' }]);
  });

  test('keeps access data at later launches', async () => {
    const { cardAccess, maintenance } = createContext();
    await maintenance.recoverStorage();
    await cardAccess.saveAccess(CAN_KEY);
    await maintenance.recoverStorage();
    expect(await cardAccess.getAccess()).toMatchObject(CAN_KEY);
  });
});

describe('deleteAllData', () => {
  test('leaves only the installation record', async () => {
    const { storage, cardAccess, maintenance } = createContext();
    await maintenance.recoverStorage();
    await addDocument(storage);
    await cardAccess.saveAccess(CAN_KEY);
    await storage.keyValueStore.setItem('settings/appLock', 'unreadable');
    writeTemporaryFile(storage);

    await maintenance.deleteAllData();

    expect(storage.files.listUris()).toEqual([]);
    expect(await storage.keyValueStore.getAllKeys()).toEqual(['installation']);
    expect(await cardAccess.getAccess()).toBeNull();
  });

  test('rejects with writeFailed and keeps the settings if a file stays', async () => {
    const { storage, maintenance } = createContext();
    await addDocument(storage);
    await storage.keyValueStore.setItem('settings/appLock', 'text');
    jest.spyOn(storage.files, 'delete').mockRejectedValue(new Error('EIO'));
    await expect(maintenance.deleteAllData()).rejects.toMatchObject({ code: 'writeFailed' });
    expect(await storage.keyValueStore.getItem('settings/appLock')).toBe('text');
  });
});
