import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { TapijaSystem } from '@/modules/tapija-system';
import type { PickedFile } from '@/services/interfaces';

import { ignoreRejection } from '../promises';
import { CACHE_DIRECTORIES, getChildUri, prepareDestination } from './directories';
import { fileStore } from './fileStore';

/** A file that the picker or another app offers: a content URI on Android, a file URL on iOS. */
export interface ExternalFile {
  uri: string;
  fileName: string;
}

/** /var is a link to /private/var. iOS hands over the long form, and `Paths` has the short one. */
function removePrivatePrefix(uri: string): string {
  return uri.replace(/^file:\/\/\/private\//, 'file:///');
}

/** iOS copies an offered file into the app's container: Documents/Inbox or tmp/<app id>-Inbox. */
function isInboxCopy({ uri }: File): boolean {
  const containerUri = removePrivatePrefix(Paths.document.parentDirectory.uri);
  return removePrivatePrefix(uri).startsWith(containerUri) && /Inbox\/[^/]+$/.test(uri);
}

function transferFile(sourceUri: string, destination: File): Promise<void> {
  // expo-file-system copies a pipe as 0 bytes, and rewrites a URI with "//", which voids its grant.
  if (sourceUri.startsWith('content:')) return TapijaSystem.copyContent(sourceUri, destination.uri);

  const source = new File(sourceUri);
  return isInboxCopy(source) ? source.move(destination) : source.copy(destination);
}

async function importFile({ uri, fileName }: ExternalFile): Promise<PickedFile> {
  // The other app chooses `fileName`, so it never becomes part of a path.
  const importedUri = getChildUri(CACHE_DIRECTORIES.imported, `${randomUUID()}.pdf`);
  try {
    await transferFile(uri, prepareDestination(importedUri));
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
