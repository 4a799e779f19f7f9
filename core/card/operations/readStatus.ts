import { findPuk } from '../pin/references';
import { readCounterObject, readSecretState, type SecretState } from '../pin/tryCounter';
import type { PinObject } from '../pkcs15/objects';
import { findSigningKey } from '../pkcs15/signingKey';
import type { CardSession } from '../session';
import type { CardStatus, TryCounter } from '../types';
import { getCertificateState, readSigningPin } from './signingPin';

/** VERIFY reports only the tries left; the maximum tells whether any was spent. */
async function addMaxTries(
  session: CardSession,
  object: PinObject,
  { counter }: SecretState,
): Promise<TryCounter | undefined> {
  if (!counter || counter.maxTries !== undefined) return counter;
  return { ...counter, maxTries: (await readCounterObject(session, object))?.maxTries };
}

/** Sends no secret, so it spends no try. */
export async function readStatus(session: CardSession, currentDate: Date): Promise<CardStatus> {
  const { generation } = session;
  const signingKey = await findSigningKey(session);
  if (!signingKey) return { generation, certificateState: 'missing' };

  const { aid, authenticationObjects } = signingKey.application;
  const pin = await readSigningPin(session, signingKey);
  const pukObject = findPuk(authenticationObjects, pin.object);
  const pukState = pukObject && (await readSecretState(session, aid, pukObject));
  return {
    generation,
    certificateState: getCertificateState(signingKey, pin, currentDate),
    certificate: signingKey.certificate,
    pin: await addMaxTries(session, pin.object, pin.state),
    puk: pukState && (await addMaxTries(session, pukObject, pukState)),
  };
}
