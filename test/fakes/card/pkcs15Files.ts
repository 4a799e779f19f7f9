/** The PKCS#15 files, with the quirks seen on ChipDoc: zero padding, and paths from the MF. */
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { ECC_EID_AID, GENERIC_AID } from '@/core/card/profile';
import { encodeTlv } from '@/core/card/tlv';

import { getIntermediateCertificate, getRootCertificate, issueHolderCertificate } from '../testCa';
import { RSA_IDENTITY_KEY } from '../testKeys';
import { getHolder } from './ldsFiles';
import type { CardContent, Files } from './types';

export const IDENTITY_KEY_REFERENCE = 0x81;
export const SIGNING_KEY_REFERENCE = 0x82;
export const GLOBAL_PIN_REFERENCE = 0x01;
export const PUK_REFERENCE = 0x03;
export const LOCAL_PIN_REFERENCE = 0x85;
export const MAX_SECRET_LENGTH = 20;

const CAN_REFERENCE = 0x02;
const UNMATCHED_AUTH_ID = 0x7e;
const IDENTITY_ID = 0x11;
const SIGNING_ID = 0x12;
const FILE_SIZE_STEP = 256;

const PinFlag = {
  caseSensitive: 0x80,
  changeDisabled: 0x20,
  unblockDisabled: 0x10,
  initialized: 0x08,
  needsPadding: 0x04,
  unblockingPin: 0x02,
};

const VALIDITY_BY_STATE: Partial<Record<string, { notBefore?: Date; notAfter?: Date }>> = {
  expired: { notAfter: new Date('2024-01-01T00:00:00Z') },
  notYetValid: { notBefore: new Date('2079-01-01T00:00:00Z') },
};

const encodeSequence = (...parts: Uint8Array[]) => encodeTlv(0x30, ...parts);
const encodeId = (id: number) => encodeTlv(0x04, id);
const encodeInteger = (value: number) => encodeTlv(0x02, value);
const encodeLabel = (label: string) => encodeTlv(0x0c, utf8ToBytes(label));
const encodePath = (path: string) => encodeSequence(encodeTlv(0x04, hexToBytes(path)));
const encodeTypeAttributes = (...parts: Uint8Array[]) => encodeTlv(0xa1, encodeSequence(...parts));

function padFile(...objects: Uint8Array[]): Uint8Array {
  const content = concatBytes(...objects);
  return concatBytes(content, new Uint8Array(FILE_SIZE_STEP - (content.length % FILE_SIZE_STEP)));
}

/** The authId of each entry is its reference. */
function encodePin(label: string, reference: number, flags: number, minLength: number): Uint8Array {
  const isUnblockable = !(flags & PinFlag.unblockDisabled);
  return encodeSequence(
    encodeSequence(encodeLabel(label), ...(isUnblockable ? [encodeId(PUK_REFERENCE)] : [])),
    encodeSequence(encodeId(reference)),
    encodeTypeAttributes(
      encodeTlv(0x03, 0, flags | PinFlag.caseSensitive),
      encodeTlv(0x0a, 2),
      ...[minLength, MAX_SECRET_LENGTH, MAX_SECRET_LENGTH].map(encodeInteger),
      encodeTlv(0x80, ...(reference >= 0x80 ? [0] : []), reference),
      encodePath('3F005015'),
    ),
  );
}

function createAodf({ variant, state }: CardContent, pinReference: number, isSigningPin: boolean) {
  const { initialized, changeDisabled, unblockDisabled, unblockingPin, needsPadding } = PinFlag;
  const isTransportPin =
    isSigningPin &&
    state.certificateState === 'notActivated' &&
    variant.transportMark === 'pinFlag';
  const pinFlags =
    (isTransportPin ? 0 : initialized) | (variant.aodf === 'paddedPin' ? needsPadding : 0);
  const puk =
    variant.aodf === 'pukAsKey'
      ? encodeTlv(0xa1, encodeSequence(encodeLabel('PUK')), encodeSequence(encodeId(PUK_REFERENCE)))
      : encodePin('PUK', PUK_REFERENCE, initialized | unblockDisabled | unblockingPin, 8);

  return padFile(
    encodePin('PACE CAN', CAN_REFERENCE, initialized | changeDisabled | unblockDisabled, 6),
    encodePin('User PIN', pinReference, pinFlags, variant.minPinLength),
    puk,
    ...(variant.aodf === 'ambiguousPins' ? [encodePin('Other PIN', 0x04, initialized, 4)] : []),
  );
}

function encodeKey({ variant }: CardContent, isSigningKey: boolean, pinReference: number) {
  const isAuthIdUnmatched = variant.aodf === 'unmatchedAuthId' || variant.aodf === 'ambiguousPins';
  const hasUserConsent = isSigningKey && variant.userConsent === 'declared';
  const reference = isSigningKey ? SIGNING_KEY_REFERENCE : IDENTITY_KEY_REFERENCE;
  return encodeTlv(
    isSigningKey && variant.signingKey.type === 'ec' ? 0xa0 : 0x30,
    encodeSequence(
      encodeLabel(isSigningKey ? 'Signature key' : 'Identity key'),
      encodeTlv(0x03, 6, 0xc0),
      encodeId(isAuthIdUnmatched ? UNMATCHED_AUTH_ID : pinReference),
      ...(hasUserConsent ? [encodeInteger(1)] : []),
    ),
    encodeSequence(
      encodeId(isSigningKey ? SIGNING_ID : IDENTITY_ID),
      // nonRepudiation, or sign and decrypt.
      encodeTlv(0x03, hexToBytes(isSigningKey ? '060040' : '0560')),
      encodeTlv(0x03, 3, 0xb8),
      encodeInteger(reference & 0x7f),
    ),
    encodeTypeAttributes(encodePath('3F005015')),
  );
}

interface StoredCertificate {
  id: number;
  fileId: string;
  label: string;
  der: Uint8Array;
}

function encodeCertificateObject({ id, fileId, label }: StoredCertificate): Uint8Array {
  return encodeSequence(
    encodeSequence(encodeLabel(label)),
    encodeSequence(encodeId(id)),
    encodeTypeAttributes(encodePath(`3F005015${fileId}`)),
  );
}

function issueCertificates({ credentials, variant, state }: CardContent) {
  const { givenNames: givenName, surname } = getHolder(credentials);
  const options = { givenName, surname, ...VALIDITY_BY_STATE[state.certificateState] };
  const isSwapped = variant.areCertificateFilesSwapped;
  // Real labels may hold the holder's name, which diagnostics must not repeat.
  const label = `${givenName} ${surname}`;
  const identity: StoredCertificate = {
    id: IDENTITY_ID,
    fileId: isSwapped ? '001D' : '001C',
    label,
    der: issueHolderCertificate({
      ...options,
      key: RSA_IDENTITY_KEY,
      keyUsage: 'digitalSignature',
    }),
  };
  const signing: StoredCertificate = {
    id: SIGNING_ID,
    fileId: isSwapped ? '001C' : '001D',
    label,
    der: issueHolderCertificate({
      ...options,
      key: variant.signingKey,
      qcStatements: variant.isQualified ? undefined : [],
    }),
  };
  return { identity, signing };
}

function createApplication(
  aodf: Uint8Array,
  keys: Uint8Array[],
  holderCertificates: StoredCertificate[],
  authorities: StoredCertificate[],
): Files {
  const odfEntries = [
    encodeTlv(0xa8, encodePath('7001')),
    encodeTlv(0xa0, encodePath('7002')),
    encodeTlv(0xa4, encodePath('7005')),
    ...(authorities.length > 0 ? [encodeTlv(0xa5, encodePath('7006'))] : []),
  ];
  const certificateFiles = [...holderCertificates, ...authorities].map(({ fileId, der }) => [
    fileId,
    padFile(der),
  ]);
  return {
    '5031': padFile(...odfEntries),
    '7001': aodf,
    '7002': padFile(...keys),
    '7005': padFile(...holderCertificates.map(encodeCertificateObject)),
    '7006': padFile(...authorities.map(encodeCertificateObject)),
    ...Object.fromEntries(certificateFiles),
  };
}

export function createApplicationDirectory(): Uint8Array {
  const templates = [GENERIC_AID, ECC_EID_AID].map((aid) =>
    encodeTlv(
      0x61,
      encodeTlv(0x4f, aid),
      encodeTlv(0x50, utf8ToBytes('ChipDoc'.padEnd(32))),
      encodePath('5031'),
      encodeTlv(0xa0, encodeTlv(0x04, hexToBytes('5032'))),
    ),
  );
  return padFile(...templates);
}

export function createPkcs15Applications(context: CardContent): { generic: Files; eccEid: Files } {
  const { variant, state } = context;
  const { identity, signing } = issueCertificates(context);
  const authorities = variant.hasChain
    ? [
        { id: 0x21, fileId: '0021', label: 'Root CA', der: getRootCertificate() },
        { id: 0x22, fileId: '0022', label: 'CA1', der: getIntermediateCertificate() },
      ]
    : [];
  const signingCertificates = state.certificateState === 'missing' ? [] : [signing];
  const identityKey = encodeKey(context, false, GLOBAL_PIN_REFERENCE);

  if (variant.signingApplication === 'generic') {
    const aodf = createAodf(context, GLOBAL_PIN_REFERENCE, true);
    const keys = [identityKey, encodeKey(context, true, GLOBAL_PIN_REFERENCE)];
    const generic = createApplication(aodf, keys, [identity, ...signingCertificates], authorities);
    return { generic, eccEid: {} };
  }
  const genericAodf = createAodf(context, GLOBAL_PIN_REFERENCE, false);
  const eccEidAodf = createAodf(context, LOCAL_PIN_REFERENCE, true);
  const signingKey = encodeKey(context, true, LOCAL_PIN_REFERENCE);
  return {
    generic: createApplication(genericAodf, [identityKey], [identity], authorities),
    eccEid: createApplication(eccEidAodf, [signingKey], signingCertificates, []),
  };
}
