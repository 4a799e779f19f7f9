import { createCmsEncoder } from '@/core/cms/signedData';
import { AppError, toAppError } from '@/core/errors';
import type { Placement } from '@/core/pdf/types';
import type { TapOptions } from '@/services/card/types';
import type { PlatformServices } from '@/services/interfaces';
import type { HistoryService } from '@/services/storage/types';

import type { RunWithSigner } from './cardSigner';
import { deleteTemporaryFile } from './fileAccess';
import { createPendingSignature, saveSignature, type PendingSignature } from './pendingSignature';
import { prepareFile, type PreparedFile } from './prepareFile';
import type { BatchResult, InspectedFile, PreparedBatch, SignJob, SignRequest } from './types';
import { createYielder } from './yielding';

export type BatchDependencies = Pick<PlatformServices, 'files' | 'cryptography' | 'clock'> & {
  history: HistoryService;
  runWithSigner: RunWithSigner;
};

/** One file on its way through the stages. Each stage sets its own field, or `error`. */
interface BatchItem {
  file: InspectedFile;
  prepared?: PreparedFile;
  signed?: { pending: PendingSignature; signature: Uint8Array };
  error?: AppError;
}

function createCancelledError(): AppError {
  return new AppError('cancelled', 'The batch was cancelled or discarded');
}

/** One file at a time, so that memory does not grow with the batch. Never rejects. */
async function prepareItems(
  dependencies: BatchDependencies,
  items: BatchItem[],
  placement: Placement,
  isStopped: () => boolean,
): Promise<void> {
  const yieldIfDue = createYielder(dependencies.clock);
  async function onStep(): Promise<void> {
    await yieldIfDue();
    if (isStopped()) throw createCancelledError();
  }

  for (const item of items) {
    try {
      item.prepared = await prepareFile(dependencies, item.file, placement, onStep);
    } catch (error) {
      item.error = toAppError(error);
    }
  }
}

/** Collects signatures in one tap, and rejects with the card error that ends it early. */
async function signItems(
  { runWithSigner, clock }: BatchDependencies,
  items: BatchItem[],
  request: SignRequest,
  options: TapOptions,
): Promise<void> {
  const queue = items.flatMap((item) => (item.prepared ? [{ item, prepared: item.prepared }] : []));
  if (queue.length === 0) return;

  await runWithSigner(request, options, async ({ certificate, chain, sign }, reportProgress) => {
    const cms = createCmsEncoder(certificate, chain);
    const context = { certificate, cms, boxText: request.boxText };

    for (const [index, { item, prepared }] of queue.entries()) {
      reportProgress({ step: 'signing', fileNumber: index + 1, fileCount: queue.length });
      let pending: PendingSignature;
      try {
        pending = createPendingSignature(prepared, context, clock.getCurrentDate());
      } catch (error) {
        item.error = toAppError(error);
        continue;
      }
      item.signed = { pending, signature: await sign(pending.signedAttributes) };
    }
  });
}

async function saveItem(
  dependencies: BatchDependencies,
  { file, signed, error }: BatchItem,
  cardError: AppError | undefined,
): Promise<SignJob> {
  if (!signed) return { file, status: 'failed', error: toAppError(error ?? cardError) };
  try {
    const document = await saveSignature(dependencies, signed.pending, signed.signature);
    return { file, status: 'signed', document };
  } catch (saveError) {
    return { file, status: 'failed', error: toAppError(saveError) };
  }
}

export function createBatch(
  dependencies: BatchDependencies,
  files: InspectedFile[],
  placement: Placement,
): PreparedBatch {
  const items = files.map((file): BatchItem => ({ file }));
  let isDiscarded = false;
  let signal: AbortSignal | undefined;
  let signing: Promise<BatchResult> | undefined;

  const isStopped = () => isDiscarded || signal?.aborted === true;
  const preparation = prepareItems(dependencies, items, placement, isStopped);

  async function deleteCopies(selectedItems: BatchItem[]): Promise<void> {
    for (const { prepared } of selectedItems) {
      if (prepared) await deleteTemporaryFile(dependencies.files, prepared.temporaryUri);
    }
  }

  async function runSigning(request: SignRequest, options: TapOptions): Promise<BatchResult> {
    signal = options.signal;
    await preparation;
    const cardError = isStopped()
      ? createCancelledError()
      : await signItems(dependencies, items, request, options).then(() => undefined, toAppError);

    // The card is released by now. A cancel no longer stops anything: every signature is saved.
    if (items.some(({ signed }) => signed)) options.onProgress({ step: 'saving' });
    // Copies without a signature go first, because the space that they free may be needed.
    await deleteCopies(items.filter(({ signed }) => !signed));
    const jobs: SignJob[] = [];
    for (const item of items) {
      const job = await saveItem(dependencies, item, cardError);
      if (item.signed && job.status === 'failed') await deleteCopies([item]);
      jobs.push(job);
    }
    return { jobs, cardError };
  }

  return {
    sign: (request, options) => (signing ??= runSigning(request, options)),
    async discard() {
      // Once `sign` runs, the copies are its own: one of them may be about to get its signature.
      if (signing) return void (await signing);
      isDiscarded = true;
      await preparation;
      await deleteCopies(items);
    },
  };
}
