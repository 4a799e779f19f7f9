import { Directory, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';

import { ignoreRejection } from '../promises';
import type { ExternalFile } from './importFiles';
import type { IncomingSource } from './incomingFiles';

/** Returns no file for any other kind of link. */
function parseFileUrl(url: string | null): ExternalFile[] {
  if (!url?.startsWith('file:')) return [];
  return [{ uri: url, fileName: Paths.basename(url).normalize('NFC') }];
}

/** Deletes the copies that an earlier process received and never imported. */
async function deleteStaleCopies(queuedFiles: ExternalFile[]): Promise<void> {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (!inbox.exists) return;
  const queuedNames = queuedFiles.map((file) => file.fileName);
  for (const copy of inbox.list()) {
    if (!queuedNames.includes(copy.name.normalize('NFC'))) copy.delete();
  }
}

/** iOS's "Open with": the system copies the file into the app's Inbox and opens its URL. */
export function createInboxSource(): IncomingSource {
  const queue = parseFileUrl(getLinkingURL());
  let isInboxCleaned = false;

  return {
    async takeFiles() {
      // Only the first call cleans up: during a later one, an import may still be running.
      if (!isInboxCleaned) {
        isInboxCleaned = true;
        await ignoreRejection(deleteStaleCopies(queue));
      }
      return queue.splice(0);
    },

    addListener(listener) {
      addEventListener('url', ({ url }) => {
        queue.push(...parseFileUrl(url));
        listener();
      });
    },
  };
}
