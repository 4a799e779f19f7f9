import { createCardAccessService } from '@/services/storage/cardAccessService';
import { createHistoryService } from '@/services/storage/historyService';
import { createMaintenanceService } from '@/services/storage/maintenanceService';
import { createSettingsService } from '@/services/storage/settingsService';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

import { writeFile, writeTemporaryFile } from './documents';
import fixture from './fixtures/version1.json';

async function loadFixture() {
  const storage = createFakeStorage();
  for (const [key, record] of Object.entries(fixture.keyValueStore)) {
    await storage.keyValueStore.setItem(key, JSON.stringify(record));
  }
  return storage;
}

describe('schema version 1', () => {
  test('settings open', async () => {
    const settings = createSettingsService({ ...(await loadFixture()), getLanguageTags: () => [] });
    expect(await settings.getSettings()).toEqual({
      appLock: true,
      language: 'cnr',
      lockTimeoutSec: 30,
    });
  });

  test('history and journal records open', async () => {
    const storage = await loadFixture();
    writeFile(storage, storage.files.getUri('documents', 'Punomoćje-signed.pdf'));
    writeTemporaryFile(storage);
    await createMaintenanceService(storage).recoverStorage();

    const records = fixture.keyValueStore;
    expect(await createHistoryService(storage).listEntries()).toMatchObject([
      { status: 'available', document: records['journal/Izjava-signed.pdf'].data.document },
      { status: 'available', document: records['history/Punomoćje-signed.pdf'].data },
    ]);
  });

  test.each(fixture.cardAccess)('card access of kind $data.kind opens', async (record) => {
    const storage = await loadFixture();
    await storage.secureStore.setItem('cardAccess', JSON.stringify(record));
    await createMaintenanceService(storage).recoverStorage();
    expect(await createCardAccessService(storage).getAccess()).toEqual(record.data);
  });
});
