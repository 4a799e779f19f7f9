import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { Status, type Command } from '@/core/card/apdu';
import { GENERIC_AID, ROOT_AID } from '@/core/card/profile';
import type { CardSession } from '@/core/card/session';
import { formatBytes } from '@/core/card/trace';
import { parseMrz } from '@/core/mrz/parseMrz';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import {
  createCard,
  CURRENT_DATE,
  MRZ_KEY,
  tapCard,
  tapForStatus,
  tapToSign,
} from '@/test/core/card/cardHarness';

const VERIFY: Command = { ins: 0x20, p1: 0, p2: 1, data: utf8ToBytes(TEST_CREDENTIALS.pin) };
const SET_KEY: Command = { ins: 0x22, p1: 0x41, p2: 0xb6, data: hexToBytes('840182800102') };
const SIGN: Command = { ins: 0x2a, p1: 0x9e, p2: 0x9a, data: new Uint8Array(51), le: 256 };

describe('without a secure channel', () => {
  test.each([
    ['VERIFY', ['0020000106313233343536'], '6982'],
    ['reading a directory file', ['00A4020C025031', '00B0000010'], '6982'],
    ['GENERAL AUTHENTICATE before MSE', ['10860000027C0000'], '6985'],
    ['a protected command', ['0C2000010A8E08000000000000000000'], '6988'],
    ['an extended APDU', ['00B00000000100'], '6700'],
  ])('the card refuses %s', async (_, apdus, expectedResponse) => {
    const card = createCard();
    await card.connect();
    let response: Uint8Array = new Uint8Array();
    for (const apdu of apdus) response = await card.transceive(hexToBytes(apdu));
    expect(formatBytes(response)).toBe(expectedResponse);
  });
});

describe('within the secure channel', () => {
  function tapGeneric(operate: (session: CardSession) => Promise<unknown>) {
    return tapCard(createCard({ generation: 'old' }), async (session) => {
      await session.selectApplication(GENERIC_AID);
      await operate(session);
      return (await session.transmit(SIGN)).status;
    });
  }

  test('the card refuses to sign before VERIFY', async () => {
    const status = await tapGeneric((session) => session.transmit(SET_KEY));
    expect(status).toBe(Status.securityStatusNotSatisfied);
  });

  test('the card refuses to sign before MSE', async () => {
    const status = await tapGeneric((session) => session.transmit(VERIFY));
    expect(status).toBe(Status.conditionsNotSatisfied);
  });

  test('the card refuses to sign after the root is selected', async () => {
    const status = await tapGeneric(async (session) => {
      await session.transmit(VERIFY);
      await session.selectApplication(ROOT_AID);
      await session.selectApplication(GENERIC_AID);
      await session.transmit(SET_KEY);
    });
    expect(status).toBe(Status.securityStatusNotSatisfied);
  });

  test('the card refuses a replayed command', async () => {
    const card = createCard();
    await tapCard(card, async (session) => {
      await session.selectApplication(GENERIC_AID);
      const [lastApdu = new Uint8Array()] = card.log.apdus.slice(-1);
      expect(formatBytes(await card.transceive(lastApdu))).toBe('6988');
    });
  });
});

describe('the reader', () => {
  test.each([
    ['nfcDisabled', { nfc: 'off' }],
    ['nfcUnavailable', { nfc: 'absent' }],
    ['timeout', { isPresent: false, pollingTimeoutMs: 1 }],
  ] as const)('rejects connect with %s', async (code, options) => {
    await expect(createCard(options).connect()).rejects.toMatchObject({ code });
  });

  test('connects when the card is presented', async () => {
    const card = createCard({ isPresent: false });
    const status = tapForStatus(card);
    card.present();
    expect(await status).toMatchObject({ certificateState: 'active' });
  });

  test('cancels polling on close', async () => {
    const card = createCard({ isPresent: false });
    const connection = card.connect();
    await card.close();
    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('removes the card after the last scheduled signature is delivered', async () => {
    const card = createCard();
    card.scheduleRemoval({ afterSignatureCount: 1 });
    await tapToSign(card);
    await expect(tapToSign(card)).rejects.toMatchObject({ code: 'cardRemoved' });
    expect(card.getState().isPresent).toBe(false);
  });

  test.each([true, false])('reconnects if canReconnect is %s', async (canReconnect) => {
    const card = createCard({ canReconnect });
    await card.connect();
    expect(await card.reconnect(1)).toBe(canReconnect);
  });
});

test('a state that went through JSON restores the card', () => {
  const card = createCard();
  card.setState({ pinTriesLeft: 1, pin: '4444', certificateState: 'expired' });
  expect(createCard(JSON.parse(JSON.stringify(card.getState()))).getState()).toEqual(
    card.getState(),
  );
});

test('a subscriber is told of each change, and of nothing else', () => {
  const card = createCard();
  const listener = jest.fn();
  card.subscribe(listener);
  card.present();
  card.remove();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the MRZ lines give the access key', () => {
  const text = createCard().getMrzLines().join('\n');
  expect(parseMrz(text, CURRENT_DATE)).toEqual({ ok: true, accessKey: MRZ_KEY });
});
