import type { IncomingFiles, PickedFile } from '@/services/interfaces';

import { type ExternalFile, importFiles } from './importFiles';

/** Queues what other apps hand over from the start of the process. */
export interface IncomingSource {
  /** Empties the queue. */
  takeFiles(): Promise<ExternalFile[]>;
  /** `listener` runs whenever new files are queued. */
  addListener(listener: () => void): void;
}

/** Copies nothing before the first `subscribe`, so the start-up cleanup cannot delete a copy. */
export function createIncomingFiles(source: IncomingSource): IncomingFiles {
  const listeners = new Set<(files: PickedFile[]) => void>();
  const undeliveredFiles: PickedFile[] = [];

  async function deliverFiles(): Promise<void> {
    if (listeners.size === 0) return;
    const importedFiles = await importFiles(await source.takeFiles());
    undeliveredFiles.push(...importedFiles);

    // If the listener left during the copy, the files wait for the next one.
    if (listeners.size === 0 || undeliveredFiles.length === 0) return;
    const files = undeliveredFiles.splice(0);
    listeners.forEach((listener) => listener(files));
  }

  source.addListener(() => void deliverFiles());

  return {
    subscribe(listener) {
      listeners.add(listener);
      void deliverFiles();
      return () => void listeners.delete(listener);
    },
  };
}
