/** The operations that send a secret, in one shape, for the tests that cover all of them. */
import { activateCertificates, changePin, unblockPin } from '@/core/card/operations/updatePin';
import type { CardSession } from '@/core/card/session';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import { createSignerOptions, createUpdate, signMessages, type CardOptions } from './cardHarness';

interface SecretOperation {
  name: string;
  rightSecret: string;
  counterName: 'pinTriesLeft' | 'pukTriesLeft';
  codes: { wrong: string; lastTry: string; blocked: string };
  initialState: CardOptions;
  run(session: CardSession, secret: string, isLastTryConfirmed?: boolean): Promise<unknown>;
}

function adaptUpdate(operation: typeof changePin): SecretOperation['run'] {
  return (session, secret, isLastTryConfirmed = false) =>
    operation(session, { ...createUpdate(secret), isLastTryConfirmed }, () => undefined);
}

const PIN_FIELDS = {
  rightSecret: TEST_CREDENTIALS.pin,
  counterName: 'pinTriesLeft',
  codes: { wrong: 'wrongPin', lastTry: 'lastPinTry', blocked: 'pinBlocked' },
  initialState: {},
} as const;

export const SECRET_OPERATIONS: SecretOperation[] = [
  {
    name: 'sign',
    ...PIN_FIELDS,
    run: (session, secret, isLastTryConfirmed = false) =>
      signMessages(session, 2, { ...createSignerOptions(secret), isLastTryConfirmed }),
  },
  { name: 'changePin', ...PIN_FIELDS, run: adaptUpdate(changePin) },
  {
    name: 'unblockPin',
    rightSecret: TEST_CREDENTIALS.puk,
    counterName: 'pukTriesLeft',
    codes: { wrong: 'wrongPuk', lastTry: 'lastPukTry', blocked: 'pukBlocked' },
    initialState: { pinTriesLeft: 0 },
    run: adaptUpdate(unblockPin),
  },
  {
    name: 'activateCertificates',
    rightSecret: TEST_CREDENTIALS.activationCode,
    counterName: 'pinTriesLeft',
    codes: {
      wrong: 'wrongActivationCode',
      lastTry: 'lastActivationTry',
      blocked: 'activationBlocked',
    },
    initialState: { certificateState: 'notActivated' },
    run: adaptUpdate(activateCertificates),
  },
];
