/** The only place where a secret that the card has not accepted yet is sent: once, in VERIFY. */
import { MAX_TEXT_SECRET_LENGTH } from '@/constants/limits';
import { AppError, type ErrorCode } from '@/core/errors';

import { createStatusError, formatHex, isExecutionFault, Status } from '../apdu';
import type { PinObject } from '../pkcs15/objects';
import { hasKnownPinCoding, TRANSPORT_STATUSES } from '../profile';
import type { CardSession } from '../session';
import { createVerifyCommand, getTriesLeft, type SecretState } from './tryCounter';

const ERROR_CODES_BY_ROLE = {
  pin: { wrong: 'wrongPin', lastTry: 'lastPinTry', blocked: 'pinBlocked' },
  puk: { wrong: 'wrongPuk', lastTry: 'lastPukTry', blocked: 'pukBlocked' },
  activationCode: {
    wrong: 'wrongActivationCode',
    lastTry: 'lastActivationTry',
    blocked: 'activationBlocked',
  },
} satisfies Record<string, Record<string, ErrorCode>>;

export interface SecretAttempt {
  role: keyof typeof ERROR_CODES_BY_ROLE;
  object: PinObject;
  /** Read in this session, with the application still selected. */
  state: SecretState;
  secret: Uint8Array;
  isLastTryConfirmed: boolean;
  /** Called once every check has passed, just before the secret is sent. */
  onSend?(): void;
}

const MAX_UTF8_CHARACTER_LENGTH = 4;
const LENGTH_REFUSALS: number[] = [Status.wrongLength, Status.incorrectData];

/** Copies `secret` into the session. An empty or already wiped buffer would cost a try. */
export function retainSecret(session: CardSession, secret: Uint8Array): Uint8Array {
  const maxLength = MAX_TEXT_SECRET_LENGTH * MAX_UTF8_CHARACTER_LENGTH;
  if (secret.length === 0 || secret.length > maxLength || secret.includes(0)) {
    throw new AppError('unexpected', `secret must have 1 to ${maxLength} bytes, none of them zero`);
  }
  return session.retainSecret(secret);
}

export function assertKnownCoding(object: PinObject): void {
  if (!hasKnownPinCoding(object)) {
    const reference = formatHex(object.reference);
    throw new AppError('unsupportedCard', `Reference ${reference} declares padding or a BCD type`);
  }
}

function assertTryAllowed({ role, state, isLastTryConfirmed }: SecretAttempt): void {
  const codes = ERROR_CODES_BY_ROLE[role];
  const triesLeft = state.counter?.triesLeft;
  if (triesLeft === 0) throw new AppError(codes.blocked, `The ${role} is blocked`);
  if (triesLeft === 1 && !isLastTryConfirmed) {
    throw new AppError(codes.lastTry, `The ${role} has one try left`, { triesLeft });
  }
  if (triesLeft === undefined) {
    throw createStatusError(`Reading the try counter of the ${role}`, state.queryStatus);
  }
}

async function transmitVerify(session: CardSession, object: PinObject, secret?: Uint8Array) {
  try {
    return (await session.transmit(createVerifyCommand(object, secret))).status;
  } catch (cause) {
    throw new AppError('verifyInterrupted', 'VERIFY got no valid response', { cause });
  }
}

function createRefusalError(role: SecretAttempt['role'], triesLeft: number | undefined): AppError {
  const codes = ERROR_CODES_BY_ROLE[role];
  const code = triesLeft === 0 ? codes.blocked : codes.wrong;
  return new AppError(code, `The card refused the ${role}`, { triesLeft });
}

/** For a status without a count, the counter itself shows whether it was a verdict. */
async function explainStatus(
  session: CardSession,
  { role, object, state, secret }: SecretAttempt,
  status: number,
): Promise<AppError> {
  const triesLeft = getTriesLeft(await transmitVerify(session, object));
  const isTrySpent = triesLeft !== undefined && triesLeft < (state.counter?.triesLeft ?? 0);
  const isLengthInvalid =
    secret.length < object.minLength || secret.length > (object.maxLength ?? Infinity);
  const isRefusal =
    isTrySpent ||
    status === Status.verificationFailed ||
    (isLengthInvalid && LENGTH_REFUSALS.includes(status));

  if (isRefusal) return createRefusalError(role, triesLeft);
  if (role === 'pin' && TRANSPORT_STATUSES.includes(status)) {
    return new AppError('notActivated', `VERIFY returned status ${formatHex(status, 2)}`);
  }
  return createStatusError('VERIFY', status);
}

export async function verifySecret(session: CardSession, attempt: SecretAttempt): Promise<void> {
  assertTryAllowed(attempt);
  assertKnownCoding(attempt.object);

  attempt.onSend?.();
  session.throwIfCancelled();
  const status = await transmitVerify(session, attempt.object, attempt.secret);
  if (status === Status.success) return;
  // A card decrements the counter before it compares, so a lower count would be no verdict here.
  if (isExecutionFault(status)) {
    throw new AppError('verifyInterrupted', `VERIFY returned status ${formatHex(status, 2)}`);
  }

  const triesLeft = getTriesLeft(status);
  throw triesLeft === undefined
    ? await explainStatus(session, attempt, status)
    : createRefusalError(attempt.role, triesLeft);
}

/**
 * Presents a PIN that the card accepted earlier in this session. A lost connection keeps its own
 * error code, because the PIN is known to be right. After a rejection the caller must not repeat it.
 */
export async function reverifyPin(
  session: CardSession,
  object: PinObject,
  acceptedPin: Uint8Array,
): Promise<void> {
  const { status } = await session.transmit(createVerifyCommand(object, acceptedPin));
  if (status === Status.success) return;
  const triesLeft = getTriesLeft(status);
  throw triesLeft === undefined
    ? createStatusError('Repeated VERIFY', status)
    : createRefusalError('pin', triesLeft);
}
