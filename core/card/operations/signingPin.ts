/** What the operations share: the state of the PIN and certificate of the signing key. */
import { selectPin } from '../pin/references';
import { readPinState, type PinState } from '../pin/tryCounter';
import type { PinObject } from '../pkcs15/objects';
import type { SigningKey } from '../pkcs15/signingKey';
import type { CardSession } from '../session';
import type { CertificateState } from '../types';

export interface SigningPin {
  object: PinObject;
  state: PinState;
}

/** Leaves the application of the key selected. */
export async function readSigningPin(
  session: CardSession,
  { application, key }: SigningKey,
): Promise<SigningPin> {
  const object = selectPin(application.authenticationObjects, key.authId);
  return { object, state: await readPinState(session, application.aid, object) };
}

export function getCertificateState(
  { certificate }: SigningKey,
  { state }: SigningPin,
  currentDate: Date,
): Exclude<CertificateState, 'missing'> {
  // Activation would not make an expired certificate usable.
  if (currentDate > certificate.notAfter) return 'expired';
  if (state.isTransportPin) return 'notActivated';
  return currentDate < certificate.notBefore ? 'notYetValid' : 'active';
}
