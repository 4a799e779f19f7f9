import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { Instruction, Status } from '@/core/card/apdu';
import { DataGroupFileId } from '@/core/card/lds/dataGroups';
import { readIdentity } from '@/core/card/operations/readIdentity';
import type { CardStatus } from '@/core/card/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { JPEG_2000_PORTRAIT, JPEG_PORTRAIT } from '@/test/fakes/card/portrait';
import type { FakeCardCredentials } from '@/test/fakes/FakeCard';

import {
  createCard,
  CURRENT_DATE,
  listSecretCommands,
  tapCard,
  tapForStatus,
  type CardOptions,
} from './cardHarness';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

describe('readIdentity', () => {
  const holder = { givenNames: 'Ana Đurđa', surname: 'Šćepanović Žižić' };

  function tapForIdentity(options: CardOptions, changes: Partial<FakeCardCredentials> = {}) {
    const credentials = { ...TEST_CREDENTIALS, ...changes };
    const card = createCard({ credentials, photoFormat: 'none', ...options });
    return tapCard(card, (session) => readIdentity(session, CURRENT_DATE), {
      accessKey: { ...credentials, kind: 'mrz' },
    });
  }

  test.each(['new', 'old'] as const)('reads every field of the %s card', async (generation) => {
    expect(await tapForIdentity({ generation, photoFormat: 'jpeg' })).toEqual({
      generation,
      ...TEST_CREDENTIALS.holder,
      documentNumber: TEST_CREDENTIALS.documentNumber,
      birthDate: '1990-02-01',
      expiryDate: '2034-03-12',
      photo: { format: 'jpeg', bytes: JPEG_PORTRAIT },
    });
  });

  test('prefers the names of DG11, which have diacritics', async () => {
    expect(await tapForIdentity({}, { holder })).toMatchObject(holder);
  });

  test('takes the names and the personal number from the MRZ without DG11', async () => {
    const changes = { holder: { givenNames: 'Ana Đurđa', surname: 'Žižić' } };
    expect(await tapForIdentity({ hasDg11: false }, changes)).toMatchObject({
      givenNames: 'ANA DJURDJA',
      surname: 'ZIZIC',
      personalNumber: TEST_CREDENTIALS.holder.personalNumber,
    });
  });

  test('leaves out what the card lacks', async () => {
    const changes = { documentNumber: 'T12345678901', birthDate: '90<<<<' };
    expect(await tapForIdentity({ hasDg11: false }, changes)).toMatchObject({
      documentNumber: 'T12345678901',
      birthDate: undefined,
      personalNumber: undefined,
      photo: undefined,
    });
  });

  test('places 35 and 66 in the right centuries', async () => {
    const dates = { birthDate: '350704', expiryDate: '660101' };
    const identity = await tapForIdentity({}, dates);
    expect(identity).toMatchObject({ birthDate: '1935-07-04', expiryDate: '2066-01-01' });
  });

  test.each<CardOptions>([
    { shortReadStatus: '6282' },
    { shortReadStatus: '6Cxx' },
    { shortReadStatus: '9000', maxReadLength: 100 },
  ])('reads a JPEG 2000 photo whole on %j', async (options) => {
    const { photo } = await tapForIdentity({ ...options, photoFormat: 'jpeg2000' });
    expect(photo).toEqual({ format: 'jpeg2000', bytes: JPEG_2000_PORTRAIT });
  });

  test('reads a photo beyond offset 32767', async () => {
    const bytes = concatBytes(...Array.from({ length: 6 }, () => JPEG_PORTRAIT));
    const { photo } = await tapForIdentity({ photo: bytes });
    expect(Buffer.from(bytes).equals(photo?.bytes ?? new Uint8Array())).toBe(true);
  });

  test('reports a refused DG1 as unsupported, and not as missing fields', async () => {
    const reading = tapForIdentity({
      overrideStatus: ({ ins, data }) =>
        ins === Instruction.select && data && equalBytes(data, DataGroupFileId.mrz)
          ? Status.securityStatusNotSatisfied
          : undefined,
    });
    await expect(reading).rejects.toMatchObject({ code: 'unsupportedCard' });
  });

  test('reports a card without the ICAO application as unsupported', async () => {
    const reading = tapForIdentity({ hasIcaoApplication: false });
    await expect(reading).rejects.toMatchObject({ code: 'unsupportedCard' });
  });
});

describe('readStatus', () => {
  test.each<[CardOptions, Partial<CardStatus>]>([
    [
      { pinTriesLeft: 2, pukTriesLeft: 4 },
      { pin: { triesLeft: 2, maxTries: 3 }, puk: { triesLeft: 4, maxTries: 5 } },
    ],
    [{ generation: 'old' }, { generation: 'old', certificateState: 'active' }],
    [{ maxPinTries: 5 }, { pin: { triesLeft: 5, maxTries: 5 } }],
    [
      { pinTriesLeft: 0, pukTriesLeft: 0 },
      { certificateState: 'active', pin: { triesLeft: 0 }, puk: { triesLeft: 0 } },
    ],
    [{ certificateState: 'expired' }, { certificateState: 'expired' }],
    [{ certificateState: 'notYetValid' }, { certificateState: 'notYetValid' }],
    [{ certificateState: 'missing' }, { certificateState: 'missing' }],
    [
      { certificateState: 'notActivated', transportMark: '6984' },
      { certificateState: 'notActivated', pin: { triesLeft: 3 } },
    ],
    [{ counterCommands: ['verify'] }, { pin: { triesLeft: 3, maxTries: undefined } }],
    [{ counterCommands: [] }, { pin: undefined, puk: undefined }],
    [{ aodf: 'pukAsKey' }, { pin: { triesLeft: 3 }, puk: undefined }],
    [{ signingApplication: 'eccEid', pinTriesLeft: 1 }, { pin: { triesLeft: 1 } }],
  ])('reports %j without sending a secret', async (options, expectedStatus) => {
    const card = createCard(options);
    expect(await tapForStatus(card)).toMatchObject(expectedStatus);
    expect(listSecretCommands(card)).toEqual([]);
  });

  test('returns the signing certificate', async () => {
    const { certificate } = await tapForStatus(createCard({ areCertificateFilesSwapped: true }));
    expect(certificate).toMatchObject({ subjectName: 'Test Potpisnik', isQualified: true });
  });
});
