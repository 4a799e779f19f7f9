import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import type { CardConnector } from '@/services/card/cardConnector';

import { createBatch, type BatchDependencies } from './batch';
import { createCardSignerRunner } from './cardSigner';
import { readFile } from './fileAccess';
import type { SigningService } from './types';
import { yieldToEventLoop } from './yielding';

type Dependencies = Omit<BatchDependencies, 'runWithSigner'> & { connector: CardConnector };

export function createSigningService({ connector, ...services }: Dependencies): SigningService {
  const { files, clock } = services;
  const dependencies = { ...services, runWithSigner: createCardSignerRunner(connector, clock) };

  return {
    async inspectFile(file) {
      // Inspection is synchronous, so the screen first gets a turn to draw its loading state.
      await yieldToEventLoop();
      return { ...file, ...(await readFile(files, file.uri, inspectPdf)) };
    },
    readPageLayout: (file, pageNumber) =>
      readFile(files, file.uri, (source) => readPageLayout(source, pageNumber)),
    prepareBatch: (batchFiles, placement) => createBatch(dependencies, batchFiles, placement),
  };
}
