import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import { createScanPdf } from '@/test/fixtures/pdfs';

import { createSignRequest, createTapOptions, createTestServices } from '../createTestServices';
import { getOutcomes, isSignatureValid, readOutputs } from './batches';

/** Five chunks. */
const SCAN = createScanPdf({ size: 1_200_000, pageCount: 1 });

/** Starts to prepare two scans, on a clock that advances `chunkTimeMs` for each hashed chunk. */
async function startPreparation(chunkTimeMs: number) {
  const services = await createTestServices();
  const { cryptography, clock, files, signing } = services;
  const chunkSizes: number[] = [];
  const { createSha256 } = cryptography;
  cryptography.createSha256 = () => {
    const hash = createSha256();
    const update = (bytes: Uint8Array) => {
      chunkSizes.push(bytes.length);
      clock.advanceTime(chunkTimeMs);
      hash.update(bytes);
    };
    return { ...hash, update };
  };
  const pickedFiles = ['a.pdf', 'b.pdf'].map((fileName) => files.addPickedFile(fileName, SCAN));
  const inspectedFiles = await Promise.all(pickedFiles.map(signing.inspectFile));
  const batch = signing.prepareBatch(inspectedFiles, DEFAULT_PLACEMENT);
  return { ...services, batch, chunkSizes };
}

function waitForTimers(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('the preparation', () => {
  it('yields to the event loop when a time slice is used up', async () => {
    const { batch, chunkSizes } = await startPreparation(10);
    await waitForTimers();
    expect(chunkSizes).toHaveLength(2);
    await batch.discard();
  });

  it('does not yield within a time slice', async () => {
    const { batch, chunkSizes } = await startPreparation(1);
    await waitForTimers();
    expect(chunkSizes).toHaveLength(10);
    await batch.discard();
  });

  it('hashes every chunk before the connection opens', async () => {
    const services = await startPreparation(10);
    let hashedSize = 0;
    const options = createTapOptions((step) => {
      if (step === 'connecting') hashedSize = services.chunkSizes.reduce((sum, size) => sum + size);
    });
    const result = await services.batch.sign(createSignRequest(), options);
    expect(hashedSize).toBe(2 * SCAN.length);
    expect(readOutputs(services, result).map(isSignatureValid)).toEqual([true, true]);
  });

  it('ends at a cancel, without a tap or a copy', async () => {
    const { batch, files } = await startPreparation(10);
    const options = createTapOptions();
    setTimeout(options.cancel);
    const result = await batch.sign(createSignRequest(), options);
    expect([...getOutcomes(result), result.cardError?.code]).toEqual(Array(3).fill('cancelled'));
    expect([options.steps, files.listFileNames('temporary')]).toEqual([[], []]);
  });
});

describe('discard', () => {
  it('stops a running preparation, and deletes and closes its copy', async () => {
    const { batch, chunkSizes, files } = await startPreparation(10);
    await waitForTimers();
    await batch.discard();
    expect(chunkSizes).toHaveLength(2);
    expect([files.listFileNames('temporary'), files.getOpenHandleCount()]).toEqual([[], 0]);
  });

  it('deletes the copies of a finished preparation', async () => {
    const { batch, files } = await startPreparation(0);
    await waitForTimers();
    expect(files.listFileNames('temporary')).toHaveLength(2);
    await batch.discard();
    expect(files.listFileNames('temporary')).toEqual([]);
  });

  it('makes a later sign fail without a tap', async () => {
    const { batch, fakeCard } = await startPreparation(0);
    await waitForTimers();
    await batch.discard();
    const result = await batch.sign(createSignRequest(), createTapOptions());
    expect([getOutcomes(result), fakeCard.log.apdus]).toEqual([['cancelled', 'cancelled'], []]);
  });

  it('loses no signature of a running tap', async () => {
    const { batch } = await startPreparation(0);
    const options = createTapOptions((step) => {
      if (step === 'signing 2/2') void batch.discard();
    });
    expect(getOutcomes(await batch.sign(createSignRequest(), options))).toEqual([
      'signed',
      'signed',
    ]);
  });
});
