import type { PickedFile, PlatformServices } from '@/services/interfaces';
import { getMemoryFileName, type MemoryFileStore } from '@/test/fakes/memoryFileStore';

import { showDialog, waitForTimeout } from '../simulator/phone';

/** Chromium drops downloads that start in a burst of more than ten. */
const DOWNLOAD_INTERVAL_MS = 150;
const OBJECT_URL_LIFETIME_MS = 60_000;

const incomingFileListeners = new Set<(files: File[]) => void>();

/** Hands `files` to the app, as "Open with Tapija" in another app does. */
export function sendIncomingFiles(files: File[]): void {
  incomingFileListeners.forEach((listener) => listener(files));
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** The services through which files enter and leave the app. Sharing and opening both download. */
export function createFileExchange(
  store: MemoryFileStore,
): Pick<PlatformServices, 'documentPicker' | 'incomingFiles' | 'sharing'> {
  function importFiles(files: File[]): Promise<PickedFile[]> {
    return Promise.all(
      files.map(async (file) =>
        store.addPickedFile(file.name, new Uint8Array(await file.arrayBuffer())),
      ),
    );
  }

  async function downloadPdfs(uris: string[]): Promise<void> {
    for (const uri of uris) {
      const content = store.readFile(uri).slice();
      downloadFile(new File([content], getMemoryFileName(uri), { type: 'application/pdf' }));
      await waitForTimeout(DOWNLOAD_INTERVAL_MS);
    }
  }

  return {
    documentPicker: {
      pickPdfs: ({ multiple }) =>
        showDialog<File[]>((resolve) => ({ kind: 'picker', multiple, resolve })).then(importFiles),
    },
    incomingFiles: {
      subscribe(listener) {
        const handleFiles = (files: File[]) => void importFiles(files).then(listener);
        incomingFileListeners.add(handleFiles);
        return () => void incomingFileListeners.delete(handleFiles);
      },
    },
    sharing: {
      sharePdfs: downloadPdfs,
      openPdf: (uri) => downloadPdfs([uri]),
      shareText: async (text) =>
        downloadFile(new File([text], 'shared-text.txt', { type: 'text/plain' })),
    },
  };
}
