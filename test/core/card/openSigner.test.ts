import { verify, X509Certificate } from 'node:crypto';

import { utf8ToBytes } from '@noble/hashes/utils.js';

import { Instruction, Status } from '@/core/card/apdu';
import { openSigner } from '@/core/card/operations/openSigner';
import type { Certificate } from '@/core/cms/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { SIGNING_KEY_REFERENCE } from '@/test/fakes/card/pkcs15Files';
import type { FakeCard } from '@/test/fakes/FakeCard';
import { getIntermediateCertificate, getRootCertificate } from '@/test/fakes/testCa';
import { createEcKey, INTERMEDIATE_KEY, RSA_SIGNING_KEY } from '@/test/fakes/testKeys';

import {
  createCard,
  createSignerOptions,
  isVerifyWithSecret,
  listSecretCommands,
  MESSAGE,
  tapCard,
  tapToSign,
  type CardOptions,
} from './cardHarness';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

/** Checks with OpenSSL, which shares no code with the app or the fake. */
function isValidSignature({ der }: Certificate, signature: Uint8Array, message = MESSAGE): boolean {
  return verify('sha256', message, new X509Certificate(der).publicKey, signature);
}

describe('signing', () => {
  test.each<[string, CardOptions]>([
    ['the default card', {}],
    ['an old card', { generation: 'old' }],
    ['the last round on the card', { signatureMethod: 'lastRoundOnCard' }],
    ['INTERNAL AUTHENTICATE', { signatureMethod: 'internalAuthenticate' }],
    ['raw RSA', { signatureMethod: 'rawRsa' }],
    ['raw RSA with 3072 bits', { signatureMethod: 'rawRsa', signingKey: INTERMEDIATE_KEY }],
    ['ECDSA on P-256', { signingKey: createEcKey('P-256') }],
    ['ECDSA on P-521', { signingKey: createEcKey('P-521') }],
    ['ECDSA on brainpoolP384r1', { signingKey: createEcKey('brainpoolP384r1') }],
    ['a card that hashes again', { signatureMethod: 'lastRoundOnCard', signatureFault: 'rehash' }],
    ['swapped certificate files', { areCertificateFilesSwapped: true }],
    ['a key in a second application', { signingApplication: 'eccEid' }],
    ['declared user consent', { userConsent: 'declared' }],
    ['undeclared user consent', { userConsent: 'undeclared' }],
    [
      'undeclared user consent and a rehashed first result',
      { userConsent: 'undeclared', signatureMethod: 'rawRsa', signatureFault: 'rehash' },
    ],
    ['an authId that matches no PIN', { aodf: 'unmatchedAuthId' }],
    ['a counter that only GET DATA reports', { counterCommands: ['getData'] }],
    ['a read limit of 192 bytes', { maxReadLength: 192 }],
    ['6Cxx at the end of a file', { shortReadStatus: '6Cxx' }],
    ['a certificate without QC statements', { isQualified: false }],
    [
      'errors that end the channel',
      { hasUnprotectedErrors: true, signatureMethod: 'rawRsa', maxReadLength: 192 },
    ],
    [
      'a 6982 that ends the channel',
      { hasUnprotectedErrors: true, userConsent: 'undeclared', signingApplication: 'eccEid' },
    ],
  ])('gives valid signatures with the signing key and costs no try with %s', async (_, options) => {
    const card = createCard(options);
    const { certificate, signatures } = await tapToSign(card, 2);

    expect(certificate.hasNonRepudiation).toBe(true);
    expect(signatures.map((value) => isValidSignature(certificate, value))).toEqual([true, true]);
    expect(new Set(card.log.signatures)).toEqual(new Set([SIGNING_KEY_REFERENCE]));
    expect(card.log.secrets.filter(({ isAccepted }) => !isAccepted)).toEqual([]);
  });

  test.each([0, 63, 64, 128])('finishes the hash of %i bytes on the card', async (length) => {
    const message = MESSAGE.slice(0, length);
    await tapCard(createCard({ signatureMethod: 'lastRoundOnCard' }), async (session) => {
      const { certificate, sign } = await openSigner(session, createSignerOptions());
      expect(isValidSignature(certificate, await sign(message), message)).toBe(true);
    });
  });

  test.each([RSA_SIGNING_KEY, createEcKey('P-256')])(
    'rejects an $type signature that does not verify',
    async (signingKey) => {
      const card = createCard({ signingKey, signatureFault: 'wrongSignature' });
      await expect(tapToSign(card)).rejects.toMatchObject({ code: 'invalidSignature' });
    },
  );

  test('reports a card that refuses every method, after one VERIFY', async () => {
    const card = createCard({
      overrideStatus: ({ ins }) =>
        ins === Instruction.performSecurityOperation
          ? Status.securityStatusNotSatisfied
          : undefined,
    });
    await expect(tapToSign(card)).rejects.toMatchObject({ code: 'unsupportedCard' });
    expect(card.log.secrets).toHaveLength(1);
  });
});

describe('the chain', () => {
  test.each<CardOptions>([{}, { signingApplication: 'eccEid' }])(
    'lists the issuers nearest first on %j',
    async (options) => {
      const { chain } = await tapToSign(createCard(options));
      const expectedChain = [getIntermediateCertificate(), getRootCertificate()];
      expect(chain.map(({ der }) => der)).toEqual(expectedChain);
    },
  );

  test('is empty if the card holds none', async () => {
    expect((await tapToSign(createCard({ hasChain: false }))).chain).toEqual([]);
  });

  test('leaves out an issuer that the card refuses to return', async () => {
    const card = createCard({
      overrideStatus: ({ ins, data }) =>
        ins === Instruction.select && data?.[1] === 0x21
          ? Status.securityStatusNotSatisfied
          : undefined,
    });
    const { chain } = await tapToSign(card);
    expect(chain.map(({ der }) => der)).toEqual([getIntermediateCertificate()]);
  });
});

describe('before the PIN is sent', () => {
  test.each<[string, CardOptions]>([
    ['notActivated', { certificateState: 'notActivated' }],
    ['certificateExpired', { certificateState: 'expired' }],
    ['certificateNotYetValid', { certificateState: 'notYetValid' }],
    ['noSigningCertificate', { certificateState: 'missing' }],
    ['unsupportedCard', { aodf: 'ambiguousPins' }],
    ['unsupportedCard', { aodf: 'paddedPin' }],
    ['unsupportedCard', { counterCommands: [] }],
  ])('stops with %s on %j', async (code, options) => {
    const card = createCard(options);
    const onVerifyStart = jest.fn();
    const signing = tapToSign(card, 1, { ...createSignerOptions(), onVerifyStart });

    await expect(signing).rejects.toMatchObject({ code });
    expect(listSecretCommands(card)).toEqual([]);
    expect(onVerifyStart).not.toHaveBeenCalled();
  });

  test.each<CardOptions>([
    { credentials: { ...TEST_CREDENTIALS, holder: { givenNames: 'Druga' } } },
    { certificateState: 'missing' },
  ])('treats a card without expectedCertificate as removed (%#)', async (options) => {
    const { certificate: expectedCertificate } = await tapToSign(createCard());
    const card = createCard(options);
    const signing = tapToSign(card, 1, { ...createSignerOptions(), expectedCertificate });

    await expect(signing).rejects.toMatchObject({ code: 'cardRemoved' });
    expect(listSecretCommands(card)).toEqual([]);
  });

  test('continues on the card that has expectedCertificate', async () => {
    const card = createCard();
    const { certificate: expectedCertificate } = await tapToSign(card);
    await tapToSign(card, 1, { ...createSignerOptions(), expectedCertificate });
    expect(card.log.signatures).toHaveLength(2);
  });

  test('does not read the chain again with expectedCertificate', async () => {
    const { certificate: expectedCertificate } = await tapToSign(createCard());
    const card = createCard();
    await tapToSign(card, 1, { ...createSignerOptions(), expectedCertificate });
    expect(card.log.reads.filter((read) => /\/002[12]@/.test(read))).toEqual([]);
  });
});

describe('a batch', () => {
  test('sends the PIN once', async () => {
    const card = createCard();
    await tapToSign(card, 3);
    expect(card.log.secrets).toHaveLength(1);
  });

  test.each(['declared', 'undeclared'] as const)(
    'sends the PIN once for each signature with %s user consent',
    async (userConsent) => {
      const card = createCard({ userConsent });
      await tapToSign(card, 3);
      expect(card.log.secrets).toHaveLength(3);
    },
  );

  test('repeats the accepted PIN although the caller has wiped its buffer', async () => {
    const card = createCard({ userConsent: 'declared' });
    const pin = utf8ToBytes(TEST_CREDENTIALS.pin);
    await tapCard(card, async (session) => {
      const opening = openSigner(session, { ...createSignerOptions(), pin });
      pin.fill(0);
      const { sign } = await opening;
      await sign(MESSAGE);
      await sign(MESSAGE);
    });
    expect(card.log.secrets.map(({ isAccepted }) => isAccepted)).toEqual([true, true]);
  });

  test('never sends the PIN again once a repeated VERIFY is refused', async () => {
    const card = createCard({ userConsent: 'declared' });
    await tapCard(card, async (session) => {
      const { sign } = await openSigner(session, createSignerOptions());
      await sign(MESSAGE);
      card.setState({ pin: '000111' });
      await expect(sign(MESSAGE)).rejects.toMatchObject({ code: 'wrongPin' });
      await expect(sign(MESSAGE)).rejects.toMatchObject({ code: 'wrongPin' });
    });
    expect(card.log.commands.filter(isVerifyWithSecret)).toHaveLength(2);
  });

  test('does not report a card as unsupported once it has signed', async () => {
    const card: FakeCard = createCard({
      overrideStatus: () => (card.log.signatures.length > 0 ? 0x6f00 : undefined),
    });
    await expect(tapToSign(card, 2)).rejects.toMatchObject({ code: 'communicationError' });
  });

  test('reports a removal during a repeated VERIFY as cardRemoved', async () => {
    const card = createCard({ userConsent: 'declared' });
    card.scheduleRemoval({ afterSignatureCount: 1 });
    await expect(tapToSign(card, 2)).rejects.toMatchObject({ code: 'cardRemoved' });
  });
});
