import {
  endIosSession,
  IOS_ERRORS,
  NATIVE_CALL_DELAY_MS,
  nfcState,
  presentCard,
  removeCard,
  resetNfc,
  tapOtherTag,
} from '../native/nfcModule';

import { Platform } from 'react-native';

import type { CardTransport } from '@/core/card/CardTransport';
import { createAndroidCardTransport } from '@/services/device/nfc/androidCardTransport';
import { createIosCardTransport } from '@/services/device/nfc/iosCardTransport';

import { getOutcome, SETTLE_DELAY_MS, trackOutcome } from './outcomes';

const APDU = Uint8Array.of(0x00, 0xa4, 0x04, 0xff);

let transport: CardTransport;

beforeEach(() => {
  jest.useFakeTimers();
  resetNfc();
  transport = Platform.OS === 'ios' ? createIosCardTransport() : createAndroidCardTransport();
});

afterEach(() => jest.clearAllTimers());

async function startPolling() {
  const getConnectOutcome = trackOutcome(transport.connect());
  expect(await getConnectOutcome()).toBe('pending');
  return getConnectOutcome;
}

async function connectCard() {
  presentCard();
  expect(await getOutcome(transport.connect())).toBe('resolved');
}

describe('on both platforms', () => {
  it('keeps polling after a tag that is not ISO-DEP', async () => {
    const getConnectOutcome = await startPolling();
    tapOtherTag();
    expect(await getConnectOutcome()).toBe('pending');
    presentCard();
    expect(await getConnectOutcome()).toBe('resolved');
  });

  it('connects to a card that was in the field before polling began', async () => {
    presentCard();
    expect(await getOutcome(transport.connect())).toBe('resolved');
  });

  it('connects again to a card that stayed in the field after a close', async () => {
    await connectCard();
    void transport.close();
    expect(await getOutcome(transport.connect())).toBe('resolved');
  });

  it('returns the response data followed by the status word', async () => {
    await connectCard();
    expect(await getOutcome(transport.transceive(APDU))).toEqual(Uint8Array.of(...APDU, 0x90, 0));
  });

  const callCounts = [0, 1, 2, 3, 4, 5, 6, 7, 8];

  it.each(callCounts)('cancels a connect that is closed after %i native calls', async (count) => {
    const getConnectOutcome = trackOutcome(transport.connect());
    await getConnectOutcome(count * NATIVE_CALL_DELAY_MS);
    void transport.close();
    expect(await getConnectOutcome()).toBe('cancelled');
    expect(nfcState.hasRequest).toBe(false);
  });

  it.each(callCounts)('releases a card after a close at %i native calls', async (count) => {
    presentCard();
    await getOutcome(transport.connect(), count * NATIVE_CALL_DELAY_MS);
    await getOutcome(transport.close());
    expect(nfcState.hasRequest).toBe(false);
  });

  it.each(callCounts)('connects at once after a close at %i native calls', async (count) => {
    await getOutcome(transport.connect(), count * NATIVE_CALL_DELAY_MS);
    void transport.close();
    const getConnectOutcome = await startPolling();
    presentCard();
    expect(await getConnectOutcome()).toBe('resolved');
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('rejects with nfcDisabled when NFC is off', async () => {
      nfcState.isEnabled = false;
      expect(await getOutcome(transport.connect())).toBe('nfcDisabled');
    });

    it('polls NFC-A and NFC-B in reader mode, with a long presence check delay', async () => {
      await startPolling();
      expect(nfcState.readerModeOptions).toMatchObject({
        isReaderModeEnabled: true,
        readerModeFlags: 0x183,
        readerModeDelay: 60_000,
      });
    });

    it('waits for a card that stalls for 30 s', async () => {
      await connectCard();
      expect(nfcState.transceiveTimeoutMs).toBeGreaterThan(30_000);
    });

    it('does not reconnect', async () => {
      await connectCard();
      expect(await getOutcome(transport.reconnect(3_000), 0)).toBe(false);
    });

    it('leaves reader mode a few seconds after close', async () => {
      await connectCard();
      await getOutcome(transport.close(), 2_000);
      expect(nfcState.readerModeOptions).toBeDefined();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(nfcState.readerModeOptions).toBeUndefined();
    });

    it('stays in reader mode when a new session follows a close', async () => {
      await connectCard();
      await getOutcome(transport.close());
      await connectCard();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(nfcState.readerModeOptions).toBeDefined();
    });
  });
} else {
  describe('on iOS', () => {
    it.each([
      ['userCancel', 'cancelled'],
      ['terminated', 'cancelled'],
      ['timeout', 'timeout'],
      ['radioDisabled', 'nfcDisabled'],
      ['securityViolation', 'nfcUnavailable'],
    ] as const)('maps %s while polling to %s', async (errorName, expectedCode) => {
      const getConnectOutcome = await startPolling();
      endIosSession(IOS_ERRORS[errorName]);
      expect(await getConnectOutcome()).toBe(expectedCode);
    });

    it('retries while the system is busy with the previous sheet', async () => {
      nfcState.startErrors = [IOS_ERRORS.systemBusy, IOS_ERRORS.systemBusy];
      presentCard();
      expect(await getOutcome(transport.connect(), 3_000)).toBe('resolved');
    });

    it('gives up if the system stays busy', async () => {
      nfcState.startErrors = Array(100).fill(IOS_ERRORS.systemBusy);
      expect(await getOutcome(transport.connect(), 10_000)).toBe('unexpected');
    });

    it('opens the sheet with the message that was set before connect', async () => {
      transport.setMessage('Hold the card');
      await startPolling();
      expect(nfcState.sheetMessage).toBe('Hold the card');
    });

    it('updates the message of the open sheet', async () => {
      await connectCard();
      transport.setMessage('Signing');
      await jest.advanceTimersByTimeAsync(SETTLE_DELAY_MS);
      expect(nfcState.sheetMessage).toBe('Signing');
    });

    it.each(['Wrong PIN', undefined])('closes the sheet with errorMessage %s', async (message) => {
      await connectCard();
      await getOutcome(transport.close(message));
      expect(nfcState).toMatchObject({ hasRequest: false, sheetErrorMessage: message });
    });

    describe.each([
      ['userCancel', 'cancelled'],
      ['timeout', 'cardRemoved'],
    ] as const)('after a session end with %s', (errorName, expectedCode) => {
      it(`rejects the pending APDU with ${expectedCode}`, async () => {
        await connectCard();
        nfcState.isCardStalled = true;
        const getApduOutcome = trackOutcome(transport.transceive(APDU));
        await getApduOutcome();
        endIosSession(IOS_ERRORS[errorName]);
        expect(await getApduOutcome(1_000)).toBe(expectedCode);
      });

      it(`rejects the next APDU with ${expectedCode}`, async () => {
        await connectCard();
        endIosSession(IOS_ERRORS[errorName]);
        expect(await getOutcome(transport.transceive(APDU))).toBe(expectedCode);
      });

      it('does not reconnect', async () => {
        await connectCard();
        endIosSession(IOS_ERRORS[errorName]);
        expect(await getOutcome(transport.reconnect(3_000))).toBe(false);
      });
    });

    it('reconnects to a card that returns within timeoutMs', async () => {
      await connectCard();
      removeCard();
      const getReconnectOutcome = trackOutcome(transport.reconnect(3_000));
      await getReconnectOutcome(2_000);
      presentCard();
      expect(await getReconnectOutcome()).toBe(true);
    });

    it('stops waiting for a card after timeoutMs', async () => {
      await connectCard();
      removeCard();
      expect(await getOutcome(transport.reconnect(3_000), 3_000)).toBe(false);
    });
  });
}
