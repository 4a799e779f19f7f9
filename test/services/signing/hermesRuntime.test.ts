/** Signs with the globals of a phone: those of Hermes, React Native and Expo's polyfills. */
import { getRandomValues } from 'node:crypto';

import type { CardGeneration } from '@/core/card/types';
import { createPdf } from '@/test/fixtures/pdfs';

import { isSignatureValid } from './batches';

const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['Buffer', 'crypto', 'WebAssembly', 'SharedArrayBuffer', 'Atomics']],
  [
    globalThis,
    ['FinalizationRegistry', 'MessageChannel', 'CompressionStream', 'DecompressionStream'],
  ],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [AbortSignal.prototype, ['throwIfAborted', 'reason']],
];

/** Expo's polyfill decodes no other encoding. */
class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

/** Runs `task` without MISSING_PROPERTIES. Each module that it requires is evaluated anew. */
async function runWithPhoneGlobals<Result>(task: () => Promise<Result>): Promise<Result> {
  const originals = [...MISSING_PROPERTIES, [globalThis, ['TextDecoder']] as const].map(
    ([owner, names]) => ({ owner, names, descriptors: Object.getOwnPropertyDescriptors(owner) }),
  );
  for (const { owner, names } of originals) {
    for (const name of names) expect(Reflect.deleteProperty(owner, name)).toBe(true);
  }
  globalThis.TextDecoder = Utf8OnlyTextDecoder;
  jest.resetModules();
  try {
    return await task();
  } finally {
    for (const { owner, names, descriptors } of originals) {
      for (const name of names) {
        const descriptor: PropertyDescriptor | undefined = Reflect.get(descriptors, name);
        if (descriptor) Object.defineProperty(owner, name, descriptor);
      }
    }
  }
}

function getRandomBytes(length: number): Uint8Array {
  return getRandomValues(new Uint8Array(length));
}

async function signDocument(pdf: Uint8Array, generation: CardGeneration, keyType: 'rsa' | 'ec') {
  const { createEcKey, RSA_SIGNING_KEY } =
    jest.requireActual<typeof import('@/test/fakes/testKeys')>('@/test/fakes/testKeys');
  const { createTestServices, createSignRequest, createTapOptions } =
    jest.requireActual<typeof import('../createTestServices')>('../createTestServices');
  const { DEFAULT_PLACEMENT } =
    jest.requireActual<typeof import('@/core/pdf/placement')>('@/core/pdf/placement');
  const { createI18n } = jest.requireActual<typeof import('@/locales/i18n')>('@/locales/i18n');
  const { createSignatureBoxText } = jest.requireActual<
    typeof import('@/locales/signatureBoxText')
  >('@/locales/signatureBoxText');

  const { files, signing, history } = await createTestServices({
    generation,
    signingKey: keyType === 'rsa' ? RSA_SIGNING_KEY : createEcKey('P-256'),
    getRandomBytes,
  });
  const file = await signing.inspectFile(files.addPickedFile('Ugovor čćž.pdf', pdf));
  const request = createSignRequest({ boxText: createSignatureBoxText(createI18n('cnr')) });
  const batch = signing.prepareBatch([file], DEFAULT_PLACEMENT);
  const { jobs } = await batch.sign(request, createTapOptions());
  return jobs.map((job) => {
    if (job.status === 'failed') throw job.error;
    return files.readFile(history.getFileUri(job.document.outputFileName));
  });
}

describe('with the globals of a phone', () => {
  it('the globals of Node are gone', async () => {
    const types = await runWithPhoneGlobals(async () => [
      typeof Buffer,
      typeof crypto,
      typeof WebAssembly,
      typeof Intl.PluralRules,
    ]);
    expect(types).toEqual(Array(4).fill('undefined'));
  });

  it.each([
    ['new', 'rsa', 'stream'],
    ['old', 'ec', 'table'],
  ] as const)(
    'the %s card with an %s key signs a file with an xref %s',
    async (generation, keyType, xref) => {
      const pdf = createPdf({ xref });
      const outputs = await runWithPhoneGlobals(() => signDocument(pdf, generation, keyType));
      expect(outputs.map(isSignatureValid)).toEqual([true]);
    },
  );
});
