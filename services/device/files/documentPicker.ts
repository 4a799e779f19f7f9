import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/services/interfaces';

import { PDF_MIME_TYPE } from './directories';
import { importFiles } from './importFiles';

export const documentPicker: DocumentPicker = {
  async pickPdfs({ multiple }) {
    const { assets } = await getDocumentAsync({
      type: PDF_MIME_TYPE,
      multiple,
      // The library's copy runs on the main thread, fails all files if one fails, and on iOS
      // leaves a second copy behind.
      copyToCacheDirectory: false,
    });
    return importFiles((assets ?? []).map(({ uri, name }) => ({ uri, fileName: name })));
  },
};
