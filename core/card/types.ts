import type { Certificate } from '@/core/cms/types';

export type CardGeneration = 'old' | 'new';

/** The password of the secure channel. Dates are YYMMDD, as in the MRZ. */
export type AccessKey =
  | { kind: 'mrz'; documentNumber: string; birthDate: string; expiryDate: string }
  | { kind: 'can'; can: string };

export interface CardPhoto {
  format: 'jpeg' | 'jpeg2000';
  bytes: Uint8Array;
}

/** A field is undefined if the card lacks it. Dates are YYYY-MM-DD. */
export interface CardIdentity {
  generation: CardGeneration;
  givenNames?: string;
  surname?: string;
  personalNumber?: string;
  documentNumber?: string;
  birthDate?: string;
  expiryDate?: string;
  photo?: CardPhoto;
}

export type CertificateState = 'active' | 'notActivated' | 'expired' | 'notYetValid' | 'missing';

export interface TryCounter {
  /** 0 if the secret is blocked. */
  triesLeft: number;
  /** Undefined if the card does not report it. */
  maxTries?: number;
}

export interface CardStatus {
  generation: CardGeneration;
  certificateState: CertificateState;
  certificate?: Certificate;
  /** Undefined if the card does not report the counter. */
  pin?: TryCounter;
  puk?: TryCounter;
}

/** Sets `newPin` after the card accepts `secret`: the current PIN, PUK or activation code. */
export interface PinUpdate {
  secret: Uint8Array;
  newPin: Uint8Array;
  isLastTryConfirmed: boolean;
}

/** The signing key of a card whose PIN is verified. */
export interface CardSigner {
  certificate: Certificate;
  /** The issuer certificates that the card holds; may be empty. */
  chain: Certificate[];
  /**
   * Signs the DER SET of signed attributes and verifies the result against `certificate`. Returns
   * the CMS signature value: PKCS#1 v1.5 for RSA, a DER Ecdsa-Sig-Value for ECDSA.
   */
  sign(signedAttributes: Uint8Array): Promise<Uint8Array>;
}
