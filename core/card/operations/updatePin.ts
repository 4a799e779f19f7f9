/**
 * The operations that set the PIN of the signing key. Each copies the secrets of `update` at the
 * call, and calls `onSecretAccepted` between the accepted VERIFY and the command that sets the PIN.
 */
import { AppError } from '@/core/errors';

import {
  assertNewPinAllowed,
  CHANGE_FORMS,
  setPin,
  UNBLOCK_FORMS,
  type PinForm,
} from '../pin/pinForms';
import { findPuk } from '../pin/references';
import { readSecretState } from '../pin/tryCounter';
import {
  assertKnownCoding,
  retainSecret,
  verifySecret,
  type SecretAttempt,
} from '../pin/verifySecret';
import type { Application } from '../pkcs15/applications';
import { requireSigningKey } from '../pkcs15/signingKey';
import type { CardSession } from '../session';
import type { PinUpdate } from '../types';
import { readSigningPin, type SigningPin } from './signingPin';

type PinOperation = (
  session: CardSession,
  update: PinUpdate,
  onSecretAccepted: () => void,
) => Promise<void>;

/** Checks that the operation suits the state of `pin`, and returns the secret that authorises it. */
type AuthorityResolver = (
  pin: SigningPin,
  session: CardSession,
  application: Application,
) => Promise<Pick<SecretAttempt, 'role' | 'object' | 'state'>>;

function createPinOperation(forms: PinForm[], resolveAuthority: AuthorityResolver): PinOperation {
  return async (session, update, onSecretAccepted) => {
    const { isLastTryConfirmed } = update;
    const secret = retainSecret(session, update.secret);
    const newPin = retainSecret(session, update.newPin);

    const signingKey = await requireSigningKey(session);
    const pin = await readSigningPin(session, signingKey);
    const authority = await resolveAuthority(pin, session, signingKey.application);
    assertKnownCoding(pin.object);
    assertNewPinAllowed(pin.object, newPin);

    await verifySecret(session, { ...authority, secret, isLastTryConfirmed });
    onSecretAccepted();
    await setPin(session, forms, pin.object, { secret, newPin });
  };
}

function createNotActivatedError(): AppError {
  return new AppError('notActivated', 'The PIN is still the transport PIN');
}

function assertChangeAllowed({ object }: SigningPin): void {
  if (object.flags.changeDisabled) {
    throw new AppError('unsupportedCard', 'The PIN has the change-disabled flag');
  }
}

export const changePin = createPinOperation(CHANGE_FORMS, async (pin) => {
  if (pin.state.isTransportPin) throw createNotActivatedError();
  assertChangeAllowed(pin);
  return { role: 'pin', ...pin };
});

/** Activation is the change of the transport PIN, which is the activation code. */
export const activateCertificates = createPinOperation(CHANGE_FORMS, async (pin) => {
  if (!pin.state.isTransportPin) {
    throw new AppError('alreadyActivated', 'The card does not report the transport state');
  }
  assertChangeAllowed(pin);
  return { role: 'activationCode', ...pin };
});

/** Also replaces a forgotten PIN that is not blocked, and a blocked transport PIN. */
export const unblockPin = createPinOperation(UNBLOCK_FORMS, async (pin, session, application) => {
  if (pin.state.isTransportPin && pin.state.counter?.triesLeft !== 0) {
    throw createNotActivatedError();
  }
  if (pin.object.flags.unblockDisabled) {
    throw new AppError('unsupportedCard', 'The PIN has the unblock-disabled flag');
  }
  const object = findPuk(application.authenticationObjects, pin.object);
  if (!object) throw new AppError('unsupportedCard', 'The AODF has no single PUK for the PIN');
  return { role: 'puk', object, state: await readSecretState(session, application.aid, object) };
});
