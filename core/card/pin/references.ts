/** Decides which declared reference a secret may be sent to. It never guesses. */
import { AppError } from '@/core/errors';

import type { AuthenticationObject, PinObject } from '../pkcs15/objects';
import { isCanEntry } from '../profile';

/** The entry that `authId` names; only if it names none, the one PIN that `isFallback` accepts. */
function findOnlyEntry(
  objects: AuthenticationObject[],
  authId: string | undefined,
  isFallback: (pin: PinObject) => boolean,
): PinObject | undefined {
  const namedEntries = objects.filter((object) => object.authId === authId);
  const [entry, ...otherEntries] =
    namedEntries.length > 0
      ? namedEntries
      : objects.filter(
          (object) => object.kind === 'pin' && !isCanEntry(object) && isFallback(object),
        );
  return entry?.kind === 'pin' && !isCanEntry(entry) && otherEntries.length === 0
    ? entry
    : undefined;
}

/** Returns the PIN of the key with `keyAuthId`. */
export function selectPin(
  objects: AuthenticationObject[],
  keyAuthId: string | undefined,
): PinObject {
  const pin = findOnlyEntry(
    objects,
    keyAuthId,
    ({ flags }) => !flags.soPin && !flags.unblockingPin,
  );
  if (!pin) throw new AppError('unsupportedCard', 'The AODF has no single PIN for the signing key');
  return pin;
}

/** Returns undefined if the card declares no single PUK that VERIFY can present. */
export function findPuk(objects: AuthenticationObject[], pin: PinObject): PinObject | undefined {
  // A PIN may name itself as its own protection, and the PUK must not go to its reference.
  const otherObjects = objects.filter(
    (object) => object.kind !== 'pin' || object.reference !== pin.reference,
  );
  return findOnlyEntry(otherObjects, pin.unblockingAuthId, ({ flags }) => flags.unblockingPin);
}
