import type { PlatformServices } from '@/services/interfaces';

import { createCardAccessStore } from './cardAccessService';
import { runWrite, serializeRecord } from './records';
import { listPendingSaves, recoverFile, recoverRecord } from './saveJournal';
import type { MaintenanceService } from './types';

/** Present from the first launch on. An uninstall removes it, but not the iOS keychain's items. */
const INSTALLATION_KEY = 'installation';

export function createMaintenanceService(
  storage: Pick<PlatformServices, 'files' | 'keyValueStore' | 'secureStore'>,
): MaintenanceService {
  const { files, keyValueStore, secureStore } = storage;
  const cardAccessStore = createCardAccessStore(secureStore);

  async function removeKeychainLeftovers(): Promise<void> {
    if ((await keyValueStore.getItem(INSTALLATION_KEY)) !== null) return;
    await cardAccessStore.deleteRecord();
    await keyValueStore.setItem(INSTALLATION_KEY, serializeRecord(true));
  }

  /** Signed files leave the temporary directory first; clearing it then frees space for records. */
  async function recoverFromCrash(): Promise<void> {
    const pendingSaves = await listPendingSaves(storage);
    for (const save of pendingSaves) await recoverFile(storage, save);
    await files.clearTemporaryFiles();
    for (const save of pendingSaves) await recoverRecord(storage, save);
  }

  /** The settings go last, so an interruption leaves the remaining data behind the app lock. */
  async function deleteAllData(): Promise<void> {
    await cardAccessStore.deleteRecord();
    await files.clearTemporaryFiles();
    for (const fileName of files.listFileNames('documents')) {
      await files.delete(files.getUri('documents', fileName));
    }
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key !== INSTALLATION_KEY);
    if (keys.length > 0) await keyValueStore.removeItems(keys);
  }

  return {
    /** Never rejects: the app must start on a full storage, and the next start tries again. */
    async recoverStorage() {
      await Promise.allSettled([removeKeychainLeftovers(), recoverFromCrash()]);
    },
    deleteAllData: () => runWrite(deleteAllData),
  };
}
