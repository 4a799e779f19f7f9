import { equalBytes } from '@noble/curves/utils.js';

import { Instruction, Status } from '@/core/card/apdu';
import { SELECT_BY_NAME } from '@/core/card/files';
import { ECC_EID_AID, GENERIC_AID } from '@/core/card/profile';
import { formatBytes } from '@/core/card/trace';

import { createCard, listSecretCommands, tapToSign, type CardOptions } from './cardHarness';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

const FileId = { odf: '5031', aodf: '7001', cdf: '7005', issuerCdf: '7006', identity: '001C' };

/** The card answers 6982 to the SELECT of `fileId` in the application with `aid`. */
function refuseFile(aid: Uint8Array, fileId: string): CardOptions {
  let isApplicationSelected = false;
  return {
    overrideStatus({ ins, p1, data }) {
      if (ins !== Instruction.select || !data) return undefined;
      if (p1 === SELECT_BY_NAME) isApplicationSelected = equalBytes(data, aid);
      const isRefused = isApplicationSelected && formatBytes(data) === fileId;
      return isRefused ? Status.securityStatusNotSatisfied : undefined;
    },
  };
}

test.each(['odf', 'aodf', 'cdf', 'identity'] as const)(
  'signs with a qualified key although the %s file of another application is refused',
  async (file) => {
    const card = createCard({
      signingApplication: 'eccEid',
      ...refuseFile(GENERIC_AID, FileId[file]),
    });
    expect((await tapToSign(card)).certificate.isQualified).toBe(true);
  },
);

test('signs with an unqualified key although the CDF of the issuers is refused', async () => {
  const card = createCard({ isQualified: false, ...refuseFile(GENERIC_AID, FileId.issuerCdf) });
  expect((await tapToSign(card)).chain).toEqual([]);
});

test.each(['odf', 'aodf', 'cdf'] as const)(
  'does not report a refused %s file as a missing signing certificate',
  async (file) => {
    const card = createCard({
      signingApplication: 'eccEid',
      ...refuseFile(ECC_EID_AID, FileId[file]),
    });
    await expect(tapToSign(card)).rejects.toMatchObject({ code: 'unsupportedCard' });
  },
);

test('sends no PIN for an unqualified key while another application is unreadable', async () => {
  const card = createCard({ isQualified: false, ...refuseFile(ECC_EID_AID, FileId.odf) });
  await expect(tapToSign(card)).rejects.toMatchObject({ code: 'unsupportedCard' });
  expect(listSecretCommands(card)).toEqual([]);
});
