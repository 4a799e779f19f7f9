import { Instruction } from '@/core/card/apdu';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import {
  createCard,
  createSignerOptions,
  isVerifyWithSecret,
  listSecretCommands,
  tapCard,
  tapToSign,
  WRONG_SECRET,
  type CardOptions,
} from './cardHarness';
import { SECRET_OPERATIONS } from './cardOperations';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

describe.each(SECRET_OPERATIONS)('$name', (operation) => {
  const { rightSecret, counterName, codes, initialState, run } = operation;

  function startTap(triesLeft: number, secret: string, isLastTryConfirmed = false) {
    const card = createCard({ ...initialState, [counterName]: triesLeft });
    return { card, result: tapCard(card, (session) => run(session, secret, isLastTryConfirmed)) };
  }

  test("sends a wrong secret once and reports the card's count", async () => {
    const { card, result } = startTap(3, WRONG_SECRET);
    await expect(result).rejects.toMatchObject({ code: codes.wrong, details: { triesLeft: 2 } });
    expect(listSecretCommands(card)).toHaveLength(1);
  });

  test('sends nothing on an unconfirmed last try', async () => {
    const { card, result } = startTap(1, rightSecret);
    await expect(result).rejects.toMatchObject({ code: codes.lastTry });
    expect(listSecretCommands(card)).toEqual([]);
  });

  test('restores the counter on a confirmed last try', async () => {
    const { card, result } = startTap(1, rightSecret, true);
    await result;
    expect(card.getState()).toMatchObject({ pinTriesLeft: 3, pukTriesLeft: 5 });
  });

  test('reports a wrong last try as blocked', async () => {
    const { result } = startTap(1, WRONG_SECRET, true);
    await expect(result).rejects.toMatchObject({ code: codes.blocked });
  });

  test('sends nothing to a blocked reference', async () => {
    const { card, result } = startTap(0, rightSecret, true);
    await expect(result).rejects.toMatchObject({ code: codes.blocked });
    expect(listSecretCommands(card)).toEqual([]);
  });

  test.each(['', '\0\0\0\0'])('refuses the empty or wiped secret %j', async (secret) => {
    const { card, result } = startTap(3, secret);
    await expect(result).rejects.toMatchObject({ code: 'unexpected' });
    expect(listSecretCommands(card)).toEqual([]);
  });
});

describe('a VERIFY status without a count', () => {
  function answerVerify(status: string): CardOptions {
    return {
      overrideStatus: (command) => (isVerifyWithSecret(command) ? parseInt(status, 16) : undefined),
    };
  }

  test.each([
    ['6300', 'wrongPin'],
    ['6700', 'unsupportedCard'],
    ['6A86', 'unsupportedCard'],
    ['6D00', 'unsupportedCard'],
    ['6C08', 'unsupportedCard'],
    ['6984', 'notActivated'],
    ['6581', 'verifyInterrupted'],
    ['6F00', 'verifyInterrupted'],
  ])('%s gives %s and no second VERIFY', async (status, code) => {
    const card = createCard(answerVerify(status));
    await expect(tapToSign(card)).rejects.toMatchObject({ code });
    expect(listSecretCommands(card)).toHaveLength(1);
  });

  test('is a wrong PIN if the length is outside the declared range', async () => {
    const card = createCard({ ...answerVerify('6700'), minPinLength: 6 });
    await expect(tapToSign(card, 1, createSignerOptions('1234'))).rejects.toMatchObject({
      code: 'wrongPin',
      details: { triesLeft: 3 },
    });
  });

  test('is a wrong PIN if the counter has dropped', async () => {
    const card = createCard({
      overrideStatus(command) {
        if (!isVerifyWithSecret(command)) return undefined;
        card.setState({ pinTriesLeft: 2 });
        return 0x6982;
      },
    });
    await expect(tapToSign(card)).rejects.toMatchObject({
      code: 'wrongPin',
      details: { triesLeft: 2 },
    });
  });
});

test('sends no PIN to a card that claims it is verified but has no counter', async () => {
  const card = createCard({
    counterCommands: [],
    overrideStatus: ({ ins }) => (ins === Instruction.verify ? 0x9000 : undefined),
  });
  await expect(tapToSign(card)).rejects.toMatchObject({ code: 'unsupportedCard' });
  expect(listSecretCommands(card)).toEqual([]);
});

test('takes the protected status from a card whose outer status is always 9000', async () => {
  const card = createCard({
    interceptResponse: (response) =>
      response[0] === 0x99 ? Uint8Array.of(...response.subarray(0, -2), 0x90, 0x00) : response,
  });
  await expect(tapToSign(card, 1, createSignerOptions(WRONG_SECRET))).rejects.toMatchObject({
    code: 'wrongPin',
    details: { triesLeft: 2 },
  });
});

test('does not take a try counter that has no MAC', async () => {
  const card = createCard({
    pinTriesLeft: 1,
    interceptResponse: (response) =>
      response.at(-2) === 0x63 ? Uint8Array.of(0x63, 0xc3) : response,
  });
  await expect(tapToSign(card)).rejects.toMatchObject({ code: 'communicationError' });
  expect(listSecretCommands(card)).toEqual([]);
});

test('sends the PIN of a second application only to its own reference', async () => {
  const card = createCard({ signingApplication: 'eccEid', hasUnprotectedErrors: true });
  await tapToSign(card);
  expect(card.log.secrets).toEqual([
    { role: 'pin', value: TEST_CREDENTIALS.pin, isAccepted: true },
  ]);
});
