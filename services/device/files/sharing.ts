import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import type { Sharing } from '@/services/interfaces';

import { CACHE_DIRECTORIES, deleteIfExists, getChildUri, PDF_MIME_TYPE } from './directories';
import { fileStore } from './fileStore';

function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: PDF_MIME_TYPE });
}

/**
 * The Android file provider of react-native-share covers the cache only. The copies stay until the
 * next call or start, because the target app may read them after the sheet has closed.
 */
async function copyToCache(uris: string[]): Promise<string[]> {
  deleteIfExists(CACHE_DIRECTORIES.shared);
  return Promise.all(
    uris.map(async (uri) => {
      const copyUri = getChildUri(CACHE_DIRECTORIES.shared, new File(uri).name);
      await fileStore.copy(uri, copyUri);
      return copyUri;
    }),
  );
}

export const sharing: Sharing = {
  async sharePdfs(uris) {
    const [firstUri] = uris;
    if (firstUri === undefined) return;
    if (uris.length === 1) return sharePdf(firstUri);

    await Share.open({ urls: await copyToCache(uris), type: PDF_MIME_TYPE, failOnCancel: false });
  },

  openPdf: sharePdf,

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
