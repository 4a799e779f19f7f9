import { equalBytes } from '@noble/curves/utils.js';

import type { Certificate } from '@/core/cms/types';
import { AppError } from '@/core/errors';

import { retainSecret, reverifyPin, verifySecret } from '../pin/verifySecret';
import {
  findSigningKey,
  readChain,
  requireSigningKey,
  type SigningKey,
} from '../pkcs15/signingKey';
import { toCardKeyReference } from '../profile';
import type { CardSession } from '../session';
import { createSignFunction } from '../signer';
import type { CardSigner } from '../types';
import { getCertificateState, readSigningPin } from './signingPin';

export interface SignerOptions {
  /** Copied at the call; `session.close` wipes the copy. */
  pin: Uint8Array;
  isLastTryConfirmed: boolean;
  currentDate: Date;
  /**
   * After a reconnect: the PIN is sent only to the card that has this signing certificate. The
   * caller already has the chain, so it is not read again and the signer's is empty.
   */
  expectedCertificate?: Certificate;
  /** Called just before the PIN is sent. */
  onVerifyStart(): void;
}

const ERROR_CODE_BY_STATE = {
  notActivated: 'notActivated',
  expired: 'certificateExpired',
  notYetValid: 'certificateNotYetValid',
} as const;

async function findExpectedKey(session: CardSession, expected: Certificate): Promise<SigningKey> {
  const signingKey = await findSigningKey(session);
  if (!signingKey || !equalBytes(signingKey.certificate.der, expected.der)) {
    throw new AppError('cardRemoved', 'The signing certificate differs from expectedCertificate');
  }
  return signingKey;
}

/** Reads the certificates and verifies the PIN. The signer works until the session is closed. */
export async function openSigner(
  session: CardSession,
  options: SignerOptions,
): Promise<CardSigner> {
  const pin = retainSecret(session, options.pin);
  const signingKey = options.expectedCertificate
    ? await findExpectedKey(session, options.expectedCertificate)
    : await requireSigningKey(session);
  const { key, certificate } = signingKey;
  if (key.reference === undefined) {
    throw new AppError('unsupportedCard', 'The PrKDF entry of the signing key has no keyReference');
  }

  // Selecting an application can reset a verified PIN, so all reading comes first.
  const chain = options.expectedCertificate ? [] : await readChain(session, signingKey);
  const signingPin = await readSigningPin(session, signingKey);
  const state = getCertificateState(signingKey, signingPin, options.currentDate);
  if (state !== 'active') {
    throw new AppError(ERROR_CODE_BY_STATE[state], `The certificate state is ${state}`);
  }

  await verifySecret(session, {
    role: 'pin',
    ...signingPin,
    secret: pin,
    isLastTryConfirmed: options.isLastTryConfirmed,
    onSend: options.onVerifyStart,
  });
  const sign = createSignFunction(session, {
    keyReference: toCardKeyReference(key.reference),
    publicKey: certificate.publicKey,
    needsUserConsent: key.needsUserConsent,
    reverifyPin: () => reverifyPin(session, signingPin.object, pin),
  });
  return { certificate, chain, sign };
}
