import { Instruction, Status, type Command } from '@/core/card/apdu';
import { activateCertificates, changePin, unblockPin } from '@/core/card/operations/updatePin';
import type { PinUpdate } from '@/core/card/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCard } from '@/test/fakes/FakeCard';

import {
  createCard,
  createSignerOptions,
  createUpdate,
  listSecretCommands,
  NEW_PIN,
  tapCard,
  tapToSign,
  type CardOptions,
} from './cardHarness';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

const { pin, puk, activationCode } = TEST_CREDENTIALS;
const NOT_ACTIVATED = { certificateState: 'notActivated' } as const;

function tapToUpdate(card: FakeCard, operation: typeof changePin, update: PinUpdate) {
  return tapCard(card, (session) => operation(session, update, () => undefined));
}

function refuseChanges(status: number): CardOptions {
  const isChange = ({ ins }: Command) => ins === Instruction.changeReferenceData;
  return { overrideStatus: (command) => (isChange(command) ? status : undefined) };
}

describe.each<[string, typeof changePin, string, CardOptions, CardOptions[]]>([
  [
    'changePin',
    changePin,
    pin,
    { pinTriesLeft: 2 },
    [{}, { changeForm: 'oldAndNew' }, { generation: 'old' }, { signingApplication: 'eccEid' }],
  ],
  [
    'unblockPin',
    unblockPin,
    puk,
    { pinTriesLeft: 0 },
    [
      {},
      { unblockForm: 'resetThenChange' },
      { generation: 'old' },
      { signingApplication: 'eccEid' },
      { hasUnprotectedErrors: true },
      { pinTriesLeft: 3 },
      NOT_ACTIVATED,
    ],
  ],
  [
    'activateCertificates',
    activateCertificates,
    activationCode,
    NOT_ACTIVATED,
    [
      { transportMark: 'pinFlag', changeForm: 'oldAndNew' },
      { transportMark: 'lifeCycle', signingApplication: 'eccEid' },
      { transportMark: '6984' },
      { transportMark: '6985', generation: 'old' },
    ],
  ],
])('%s', (_, operation, secret, initialState, variants) => {
  test.each(variants)('sets the PIN and leaves full counters on %j', async (variant) => {
    const card = createCard({ ...initialState, ...variant });
    await tapToUpdate(card, operation, createUpdate(secret));
    expect(card.getState()).toMatchObject({
      pin: NEW_PIN,
      pinTriesLeft: 3,
      pukTriesLeft: 5,
      certificateState: 'active',
    });
  });

  test('calls onSecretAccepted between VERIFY and the new PIN', async () => {
    const card = createCard(initialState);
    let instructions: number[] = [];
    await tapCard(card, (session) =>
      operation(session, createUpdate(secret), () => {
        instructions = listSecretCommands(card).map(({ ins }) => ins);
      }),
    );
    expect(instructions).toEqual([Instruction.verify]);
  });

  test('states the minimum length of the card before it sends a secret', async () => {
    const card = createCard({ ...initialState, minPinLength: 6 });
    await expect(tapToUpdate(card, operation, createUpdate(secret, '1357'))).rejects.toMatchObject({
      code: 'newPinTooShort',
      details: { minLength: 6 },
    });
    expect(listSecretCommands(card)).toEqual([]);
  });
});

test.each<[string, typeof changePin, CardOptions]>([
  ['notActivated', changePin, NOT_ACTIVATED],
  ['notActivated', unblockPin, NOT_ACTIVATED],
  ['alreadyActivated', activateCertificates, {}],
  ['alreadyActivated', activateCertificates, { pinTriesLeft: 0 }],
  ['noSigningCertificate', activateCertificates, { certificateState: 'missing' }],
  ['unsupportedCard', changePin, { aodf: 'ambiguousPins' }],
  ['unsupportedCard', unblockPin, { aodf: 'pukAsKey' }],
  ['unsupportedCard', unblockPin, { aodf: 'paddedPin' }],
  ['unsupportedCard', unblockPin, { counterCommands: [] }],
  [
    'unsupportedCard',
    activateCertificates,
    { ...NOT_ACTIVATED, transportMark: '6984', counterCommands: ['verify'] },
  ],
])('stops with %s and sends no secret (%#)', async (code, operation, options) => {
  const card = createCard(options);
  await expect(tapToUpdate(card, operation, createUpdate(pin))).rejects.toMatchObject({ code });
  expect(listSecretCommands(card)).toEqual([]);
});

test('keeps a stray digit of the old PIN out of the new one', async () => {
  const card = createCard({ changeForm: 'oldAndNew' });
  const change = tapToUpdate(card, changePin, createUpdate(`${pin}7`));
  await expect(change).rejects.toMatchObject({ code: 'wrongPin' });
  expect(card.getState().pin).toBe(pin);
});

test('replaces a text PIN of 20 characters with diacritics', async () => {
  const textPin = 'Šifra-ČĆŽĐ-lozinka-1';
  const card = createCard({ pin: textPin, changeForm: 'oldAndNew' });
  await tapToUpdate(card, changePin, createUpdate(textPin));
  expect(card.getState().pin).toBe(NEW_PIN);
});

test('signs with the new PIN after activation', async () => {
  const card = createCard(NOT_ACTIVATED);
  await tapToUpdate(card, activateCertificates, createUpdate(activationCode));
  await tapToSign(card, 1, createSignerOptions(NEW_PIN));
  expect(card.log.signatures).toHaveLength(1);
});

test.each([
  ['6A86', 2, 'unsupportedCard'],
  ['6D00', 2, 'unsupportedCard'],
  ['6700', 2, 'newPinRejected'],
  ['6A80', 1, 'newPinRejected'],
  ['63C2', 1, 'unsupportedCard'],
  ['6982', 1, 'unsupportedCard'],
  ['6C10', 1, 'unsupportedCard'],
  ['6581', 1, 'changeInterrupted'],
  ['6F00', 1, 'changeInterrupted'],
])('after %s tries %i form(s) and reports %s', async (status, formCount, code) => {
  const card = createCard(refuseChanges(parseInt(status, 16)));
  await expect(tapToUpdate(card, changePin, createUpdate(pin))).rejects.toMatchObject({ code });
  expect(listSecretCommands(card)).toHaveLength(1 + formCount);
});

test('tries no other form after a refusal that has no MAC', async () => {
  const options = { ...refuseChanges(Status.incorrectParameters), hasUnprotectedErrors: true };
  const card = createCard(options);
  const change = tapToUpdate(card, changePin, createUpdate(pin));
  await expect(change).rejects.toMatchObject({ code: 'changeInterrupted' });
  expect(listSecretCommands(card)).toHaveLength(2);
});

test('does not say that the PIN may have changed if only the counter reset is lost', async () => {
  const card = createCard({ pinTriesLeft: 0, unblockForm: 'resetThenChange' });
  const unblocking = tapCard(card, (session) =>
    // The refused resetWithNew comes first, and then the reset without a PIN.
    unblockPin(session, createUpdate(puk), () =>
      card.scheduleRemoval({ atApduIndex: 1, isCommandExecuted: true }),
    ),
  );
  await expect(unblocking).rejects.toMatchObject({ code: 'cardRemoved' });
  expect(card.getState()).toMatchObject({ pin, pinTriesLeft: 3 });
});
