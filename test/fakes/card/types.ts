import type { Command } from '@/core/card/apdu';
import type { CardGeneration, CertificateState } from '@/core/card/types';
import type { CurveName } from '@/core/cms/curves';

import { RSA_SIGNING_KEY, type TestKey } from '../testKeys';

export interface FakeCardHolder {
  givenNames: string;
  surname: string;
  personalNumber: string;
}

/** Dates are YYMMDD. */
export interface FakeCardCredentials {
  pin: string;
  puk: string;
  activationCode: string;
  can: string;
  documentNumber: string;
  birthDate: string;
  expiryDate: string;
  /** Default: Test Potpisnik. */
  holder?: Partial<FakeCardHolder>;
}

/** All that changes while the card is used. It is plain JSON. */
export interface FakeCardState {
  generation: CardGeneration;
  /** While it is notActivated, the card expects the activation code in place of `pin`. */
  certificateState: CertificateState;
  pin: string;
  pinTriesLeft: number;
  pukTriesLeft: number;
  isPresent: boolean;
  nfc: 'on' | 'off' | 'absent';
}

/** How the card is built. */
export interface FakeCardVariant {
  maxPinTries: number;
  maxPukTries: number;
  minPinLength: number;

  paceKeyBits: 128 | 192 | 256;
  paceCurve: CurveName;
  pacePasswords: ('mrz' | 'can')[];
  hasCardAccess: boolean;
  /** Replaces the content of EF.CardAccess. */
  cardAccess?: Uint8Array;
  /** MSE:SET AT must name the domain parameters. */
  needsParameterId: boolean;
  nonceLength: 16 | 32;
  hasLeadingZeroInSharedSecret: boolean;
  /** Errors are answered without secure messaging, which ends the channel. */
  hasUnprotectedErrors: boolean;

  /** A longer READ BINARY gets 6700. */
  maxReadLength: number;
  /** The status of a READ BINARY that asks for more than the file has left. */
  shortReadStatus: '6282' | '6Cxx' | '9000';

  signingKey: TestKey;
  isQualified: boolean;
  hasChain: boolean;
  areCertificateFilesSwapped: boolean;
  /** In eccEid the signing key has a PIN of its own, and Generic keeps another. */
  signingApplication: 'generic' | 'eccEid';
  signatureMethod: 'signDigest' | 'lastRoundOnCard' | 'internalAuthenticate' | 'rawRsa';
  /** rehash: the signDigest method also answers 9000, after hashing its input again. */
  signatureFault: 'none' | 'rehash' | 'wrongSignature';
  /** Each signature needs a VERIFY of its own; the PrKDF may or may not say so. */
  userConsent: 'none' | 'declared' | 'undeclared';

  changeForm: 'newOnly' | 'oldAndNew';
  unblockForm: 'resetWithNew' | 'resetThenChange';
  counterCommands: ('verify' | 'getData')[];
  transportMark: 'pinFlag' | 'lifeCycle' | '6984' | '6985';
  aodf: 'standard' | 'unmatchedAuthId' | 'ambiguousPins' | 'pukAsKey' | 'paddedPin';

  hasIcaoApplication: boolean;
  hasDg11: boolean;
  photoFormat: 'jpeg' | 'jpeg2000' | 'none';
  /** Replaces the portrait. */
  photo?: Uint8Array;

  /** Returns a status that the card answers in place of executing the decrypted `command`. */
  overrideStatus?(command: Command): number | undefined;
  getRandomBytes?(length: number): Uint8Array;
}

export const DEFAULT_VARIANT: FakeCardVariant = {
  maxPinTries: 3,
  maxPukTries: 5,
  minPinLength: 4,
  paceKeyBits: 128,
  paceCurve: 'brainpoolP256r1',
  pacePasswords: ['mrz', 'can'],
  hasCardAccess: true,
  needsParameterId: false,
  nonceLength: 16,
  hasLeadingZeroInSharedSecret: false,
  hasUnprotectedErrors: false,
  maxReadLength: 256,
  shortReadStatus: '6282',
  signingKey: RSA_SIGNING_KEY,
  isQualified: true,
  hasChain: true,
  areCertificateFilesSwapped: false,
  signingApplication: 'generic',
  signatureMethod: 'signDigest',
  signatureFault: 'none',
  userConsent: 'none',
  changeForm: 'newOnly',
  unblockForm: 'resetWithNew',
  counterCommands: ['verify', 'getData'],
  transportMark: 'pinFlag',
  aodf: 'standard',
  hasIcaoApplication: true,
  hasDg11: true,
  photoFormat: 'jpeg2000',
};

export interface ReceivedCommand extends Command {
  isProtected: boolean;
}

/** A value that the card compared with one of its secrets. */
export interface ReceivedSecret {
  /** identityPin is the other PIN of a card whose signing key is in eccEid. */
  role: 'pin' | 'puk' | 'identityPin';
  value: string;
  isAccepted: boolean;
}

export interface FakeCardLog {
  /** Each command as it crossed the air. */
  apdus: Uint8Array[];
  /** Each command after decryption, without GET RESPONSE. */
  commands: ReceivedCommand[];
  secrets: ReceivedSecret[];
  /** "application/file ID@offset" of each READ BINARY that returned data. */
  reads: string[];
  /** The key reference of each signature. */
  signatures: number[];
}

export type ApplicationName = 'root' | 'generic' | 'eccEid' | 'icao';

/** File contents by upper-case hex file ID. */
export type Files = Partial<Record<string, Uint8Array>>;

/** What the files of a card are made from. */
export interface CardContent {
  credentials: FakeCardCredentials;
  variant: FakeCardVariant;
  state: FakeCardState;
}

/** What the command handlers share. Power loss resets `selection` and `verifiedRoles`. */
export interface ChipContext extends CardContent {
  log: FakeCardLog;
  selection: { application: ApplicationName; fileId?: string };
  verifiedRoles: Set<ReceivedSecret['role']>;
  getRandomBytes(length: number): Uint8Array;
}
