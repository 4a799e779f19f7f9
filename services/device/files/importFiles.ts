import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { PickedFile } from '@/services/interfaces';

import { ignoreRejection } from '../promises';
import { CACHE_DIRECTORIES, getChildUri, prepareDestination } from './directories';
import { fileStore } from './fileStore';

/** A file that the picker or another app offers: a content URI on Android, a file URL on iOS. */
export interface ExternalFile {
  uri: string;
  fileName: string;
}

/** iOS copies an offered file into the app's container: Documents/Inbox or tmp/<app id>-Inbox. */
function isInboxCopy({ uri }: File): boolean {
  return uri.startsWith(Paths.document.parentDirectory.uri) && /Inbox\/[^/]+$/.test(uri);
}

async function importFile({ uri, fileName }: ExternalFile): Promise<PickedFile> {
  // The other app chooses `fileName`, so it never becomes part of a path.
  const importedUri = getChildUri(CACHE_DIRECTORIES.imported, `${randomUUID()}.pdf`);
  try {
    const source = new File(uri);
    const destination = prepareDestination(importedUri);
    await (isInboxCopy(source) ? source.move(destination) : source.copy(destination));
  } catch {
    // Reading the missing file reports the failure for this file alone.
    await ignoreRejection(fileStore.delete(importedUri));
  }
  return { uri: importedUri, fileName: fileName.normalize('NFC') };
}

/** Never rejects: a file that cannot be copied gets a `uri` that does not exist. */
export function importFiles(files: ExternalFile[]): Promise<PickedFile[]> {
  return Promise.all(files.map(importFile));
}
