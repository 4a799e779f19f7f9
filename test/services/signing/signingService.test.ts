import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCardOptions } from '@/test/fakes/FakeCard';
import { createEcKey } from '@/test/fakes/testKeys';
import { A4_SIZE, createEncryptedPdf, createPdf } from '@/test/fixtures/pdfs';

import {
  createCancellingOptions,
  createSignRequest,
  createTapOptions,
  createTestServices,
} from '../createTestServices';
import { getOutcomes, isSignatureValid, pickFiles, readOutputs, signNewFiles } from './batches';

describe('inspection', () => {
  it('adds the summary to the picked file', async () => {
    const { files, signing } = await createTestServices();
    const file = files.addPickedFile('a.pdf', createPdf({ pageCount: 3 }));
    expect(await signing.inspectFile(file)).toEqual({ ...file, pageCount: 3, signatureCount: 0 });
  });

  it('refuses a protected file, and closes it', async () => {
    const { files, signing } = await createTestServices();
    const file = files.addPickedFile('a.pdf', createEncryptedPdf());
    await expect(signing.inspectFile(file)).rejects.toMatchObject({ code: 'protected' });
    expect(files.getOpenHandleCount()).toBe(0);
  });

  it('reports a missing file as readFailed', async () => {
    const { signing } = await createTestServices();
    const inspection = signing.inspectFile({ uri: 'memory://missing', fileName: 'a.pdf' });
    await expect(inspection).rejects.toMatchObject({ code: 'readFailed' });
  });

  it('reads the layout of a page', async () => {
    const { files, signing } = await createTestServices();
    const file = await signing.inspectFile(files.addPickedFile('a.pdf', createPdf()));
    expect(await signing.readPageLayout(file, 2)).toEqual({ ...A4_SIZE, signatureBoxes: [] });
  });
});

describe('a signed file', () => {
  it.each<[string, Partial<FakeCardOptions>]>([
    ['an old card', { generation: 'old' }],
    ['a new card', { generation: 'new' }],
    ['an ECDSA key', { signingKey: createEcKey('brainpoolP256r1') }],
    ['a card without a chain', { hasChain: false }],
  ])('has a valid signature from %s', async (_, cardOptions) => {
    const services = await createTestServices(cardOptions);
    const result = await signNewFiles(services, 2);
    expect(readOutputs(services, result).map(isSignatureValid)).toEqual([true, true]);
  });

  it('starts with the original, which is unchanged', async () => {
    const services = await createTestServices();
    const original = createPdf({ pageCount: 1 });
    const result = await signNewFiles(services, 1);
    expect(readOutputs(services, result)[0]?.subarray(0, original.length)).toEqual(original);
    expect(result.jobs.map(({ file }) => services.files.readFile(file.uri))).toEqual([original]);
  });

  it('is recorded in the history', async () => {
    const services = await createTestServices();
    const [output] = readOutputs(services, await signNewFiles(services, 1));
    const { certificate } = await services.card.readStatus(createTapOptions());
    const document = {
      fileName: '1.pdf',
      outputFileName: '1-signed.pdf',
      outputSize: output?.length,
      signedAt: services.clock.getCurrentDate().toISOString(),
      signerName: 'Test Potpisnik',
      certSerial: certificate?.serialNumber,
      isQualified: true,
      pageCount: 1,
      placement: DEFAULT_PLACEMENT,
    };
    expect(await services.history.listEntries()).toMatchObject([{ status: 'available', document }]);
  });

  it('is not recorded as qualified without the QC statements', async () => {
    const { jobs } = await signNewFiles(await createTestServices({ isQualified: false }), 1);
    expect(jobs).toMatchObject([{ document: { isQualified: false } }]);
  });
});

describe('a batch', () => {
  it('signs twenty files with one connection and one VERIFY', async () => {
    const services = await createTestServices();
    const connect = jest.spyOn(services.fakeCard, 'connect');
    const result = await signNewFiles(services, MAX_BATCH_FILE_COUNT);
    expect(getOutcomes(result)).toEqual(Array(MAX_BATCH_FILE_COUNT).fill('signed'));
    expect(connect).toHaveBeenCalledTimes(1);
    expect(services.fakeCard.log.secrets).toHaveLength(1);
  });

  it('reports each step and each file', async () => {
    const options = createTapOptions();
    await signNewFiles(await createTestServices(), 2, options);
    expect(options.steps).toEqual([
      'connecting',
      'secureChannel',
      'verifyingPin',
      'signing 1/2',
      'signing 2/2',
      'saving',
    ]);
  });

  it('touches no file and no store while the card is held', async () => {
    const services = await createTestServices();
    const { fakeCard, files, faults } = services;
    const openReader = jest.spyOn(files, 'openReader');
    const getAccessCount = () => openReader.mock.calls.length + faults.getMutationCount();
    const accessCounts: number[] = [];
    for (const method of ['connect', 'close'] as const) {
      const original = fakeCard[method].bind(fakeCard);
      jest.spyOn(fakeCard, method).mockImplementation(() => {
        accessCounts.push(getAccessCount());
        return original();
      });
    }
    await signNewFiles(services, 3);
    expect(accessCounts).toEqual([accessCounts[0], accessCounts[0]]);
  });

  it('starts one tap for a double press', async () => {
    const services = await createTestServices();
    const batch = services.signing.prepareBatch(await pickFiles(services, 1), DEFAULT_PLACEMENT);
    const request = createSignRequest({ pin: utf8ToBytes('000000') });
    await Promise.all([1, 2].map(() => batch.sign(request, createTapOptions())));
    expect(services.fakeCard.getState().pinTriesLeft).toBe(2);
  });

  it('fails only the file that cannot be prepared', async () => {
    const services = await createTestServices();
    const files = await pickFiles(services, 3);
    await services.files.delete(files[1]?.uri ?? '');
    const batch = services.signing.prepareBatch(files, DEFAULT_PLACEMENT);
    const result = await batch.sign(createSignRequest(), createTapOptions());
    expect(getOutcomes(result)).toEqual(['signed', 'readFailed', 'signed']);
    expect(result.cardError).toBeUndefined();
  });

  it('fails only the file whose update cannot be built', async () => {
    const formatSigningTime = jest.fn(() => 'now');
    formatSigningTime.mockImplementationOnce(() => {
      throw new RangeError('Injected');
    });
    const request = createSignRequest({ boxText: { heading: 'Signed', formatSigningTime } });
    const result = await signNewFiles(await createTestServices(), 2, undefined, request);
    expect(getOutcomes(result)).toEqual(['unexpected', 'signed']);
  });
});

describe('a card error', () => {
  it.each<[string, Partial<FakeCardOptions>]>([
    ['wrongPin', { pin: '999999' }],
    ['lastPinTry', { pinTriesLeft: 1 }],
    ['certificateExpired', { certificateState: 'expired' }],
    ['invalidSignature', { signatureFault: 'wrongSignature' }],
  ])('%s fails every job and leaves no file', async (code, cardOptions) => {
    const services = await createTestServices(cardOptions);
    const result = await signNewFiles(services, 2);
    expect(result.cardError?.code).toBe(code);
    expect(getOutcomes(result)).toEqual([code, code]);
    expect(services.files.listUris()).toEqual(result.jobs.map(({ file }) => file.uri));
  });

  it('lastPinTry does not occur once the user has confirmed', async () => {
    const services = await createTestServices({ pinTriesLeft: 1 });
    const request = createSignRequest({ isLastTryConfirmed: true });
    expect(getOutcomes(await signNewFiles(services, 1, undefined, request))).toEqual(['signed']);
  });

  it('cardRemoved keeps the finished files', async () => {
    const services = await createTestServices();
    services.fakeCard.scheduleRemoval({ afterSignatureCount: 1 });
    const result = await signNewFiles(services, 3);
    expect(getOutcomes(result)).toEqual(['signed', 'cardRemoved', 'cardRemoved']);
    expect(readOutputs(services, result).map(isSignatureValid)).toEqual([true]);
    expect(services.files.listFileNames('temporary')).toEqual([]);
  });

  it('is described by the diagnostics report, without the PIN', async () => {
    const services = await createTestServices({ signatureFault: 'wrongSignature' });
    await signNewFiles(services, 1);
    const report = services.card.getDiagnosticsReport();
    expect(report).toContain('Result: invalidSignature');
    expect(report).not.toContain(TEST_CREDENTIALS.pin);
  });
});

describe('a cancel', () => {
  it('just before VERIFY sends no PIN', async () => {
    const services = await createTestServices();
    const result = await signNewFiles(services, 1, createCancellingOptions('verifyingPin'));
    expect(getOutcomes(result)).toEqual(['cancelled']);
    expect(services.fakeCard.log.secrets).toEqual([]);
  });

  it('saves the signatures that the card has returned', async () => {
    const options = createCancellingOptions('signing 2/3');
    const result = await signNewFiles(await createTestServices(), 3, options);
    expect(getOutcomes(result)).toEqual(['signed', 'cancelled', 'cancelled']);
  });

  it('while saving has no effect', async () => {
    const options = createCancellingOptions('saving');
    const result = await signNewFiles(await createTestServices(), 2, options);
    expect([...getOutcomes(result), result.cardError]).toEqual(['signed', 'signed', undefined]);
  });
});
