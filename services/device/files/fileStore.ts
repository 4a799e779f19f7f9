import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { TapijaSystem } from '@/modules/tapija-system';
import type { FileStore } from '@/services/interfaces';

import {
  CACHE_DIRECTORIES,
  deleteIfExists,
  DOCUMENTS_DIRECTORY,
  getChildUri,
  prepareDestination,
} from './directories';

const DIRECTORIES = { documents: DOCUMENTS_DIRECTORY, temporary: CACHE_DIRECTORIES.temporary };

export const fileStore: FileStore = {
  getUri: (directory, fileName) => getChildUri(DIRECTORIES[directory], fileName),

  listFileNames(directory) {
    // One native call, where list() builds a native object for each file.
    const fileNames = DIRECTORIES[directory].info().files ?? [];
    // iOS stores "č" decomposed, and finds the file under either form.
    return Platform.OS === 'ios' ? fileNames.map((name) => name.normalize('NFC')) : fileNames;
  },

  exists: (uri) => new File(uri).exists,

  openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  openWriter(uri) {
    const file = prepareDestination(uri);
    // iOS opens existing files only.
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },

  async copy(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri));
    // iOS keeps the permissions of a read-only original, and signing appends to the copy.
    if (Platform.OS === 'ios') TapijaSystem.makeWritable(destinationUri);
  },

  async move(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri));
  },

  async delete(uri) {
    deleteIfExists(new File(uri));
  },

  async clearTemporaryFiles() {
    Object.values(CACHE_DIRECTORIES).forEach(deleteIfExists);
  },
};
