import { createTapOptions, createTestServices } from '../createTestServices';
import { getOutcomes, readOutputs, signNewFiles } from './batches';

async function countMutations(fileCount: number): Promise<number> {
  const services = await createTestServices();
  const initialCount = services.faults.getMutationCount();
  await signNewFiles(services, fileCount);
  return services.faults.getMutationCount() - initialCount;
}

describe('a write failure', () => {
  it('at any write fails at most that job, and leaves no partial file', async () => {
    const mutationCount = await countMutations(2);
    const seenOutcomes = new Set<string>();

    for (let offset = 0; offset < mutationCount; offset++) {
      const services = await createTestServices();
      const { faults, files, history } = services;
      faults.failMutation(offset);
      const result = await signNewFiles(services, 2);
      seenOutcomes.add(getOutcomes(result).join());

      const documents = result.jobs.flatMap((job) =>
        job.status === 'signed' ? [job.document] : [],
      );
      const outputSizes = readOutputs(services, result).map(({ length }) => length);
      expect(outputSizes).toEqual(documents.map(({ outputSize }) => outputSize));
      expect(files.listFileNames('documents')).toHaveLength(documents.length);
      expect(await history.listEntries()).toHaveLength(documents.length);
      expect([files.listFileNames('temporary'), files.getOpenHandleCount()]).toEqual([[], 0]);
    }
    expect(seenOutcomes).toEqual(
      new Set(['signed,signed', 'writeFailed,signed', 'signed,writeFailed']),
    );
  });

  it('in every copy means no tap', async () => {
    const services = await createTestServices();
    const options = createTapOptions();
    services.faults.setStorageFull(true);
    const result = await signNewFiles(services, 2, options);
    expect(getOutcomes(result)).toEqual(['writeFailed', 'writeFailed']);
    expect([result.cardError, options.steps]).toEqual([undefined, []]);
  });

  it('is reported if the system purged the copy during the tap', async () => {
    const services = await createTestServices();
    const options = createTapOptions((step) => {
      if (step === 'verifyingPin') void services.files.clearTemporaryFiles();
    });
    expect(getOutcomes(await signNewFiles(services, 1, options))).toEqual(['writeFailed']);
    expect(services.files.listFileNames('documents')).toEqual([]);
  });
});
