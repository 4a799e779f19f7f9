import { nfcState, presentCard, removeCard, resetNfc } from '../native/nfcModule';

import { Platform } from 'react-native';

import type { CardTransport } from '@/core/card/CardTransport';
import { GENERIC_AID } from '@/core/card/profile';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createAndroidCardTransport } from '@/services/device/nfc/androidCardTransport';
import { createIosCardTransport } from '@/services/device/nfc/iosCardTransport';
import { FakeCard } from '@/test/fakes/FakeCard';

import { getOutcome, trackOutcome } from '../nfc/outcomes';

const SELECT_APDU = Uint8Array.of(0x00, 0xa4, 0x04, 0x0c, GENERIC_AID.length, ...GENERIC_AID);

interface Reader {
  transport: CardTransport;
  presentCard(): void;
  removeCard(): void;
  removeHardware(): void;
}

function createDeviceReader(): Reader {
  resetNfc();
  return {
    transport: Platform.OS === 'ios' ? createIosCardTransport() : createAndroidCardTransport(),
    presentCard: () => presentCard(),
    removeCard,
    removeHardware: () => (nfcState.isSupported = false),
  };
}

function createFakeReader(): Reader {
  const canReconnect = Platform.OS === 'ios';
  const card = new FakeCard({ credentials: TEST_CREDENTIALS, isPresent: false, canReconnect });
  return {
    transport: card,
    presentCard: () => card.present(),
    removeCard: () => card.remove(),
    removeHardware: () => card.setState({ nfc: 'absent' }),
  };
}

describe.each([
  ['device', createDeviceReader],
  ['FakeCard', createFakeReader],
])('CardTransport contract: %s', (_name, createReader) => {
  let reader: Reader;
  let transport: CardTransport;

  beforeEach(() => {
    jest.useFakeTimers();
    reader = createReader();
    transport = reader.transport;
  });

  afterEach(() => jest.clearAllTimers());

  async function connectCard(): Promise<void> {
    reader.presentCard();
    expect(await getOutcome(transport.connect())).toBe('resolved');
  }

  it('polls until a card is presented', async () => {
    const getConnectOutcome = trackOutcome(transport.connect());
    expect(await getConnectOutcome()).toBe('pending');
    reader.presentCard();
    expect(await getConnectOutcome()).toBe('resolved');
  });

  it('rejects with nfcUnavailable without a reader', async () => {
    reader.removeHardware();
    expect(await getOutcome(transport.connect())).toBe('nfcUnavailable');
  });

  it('rejects with cancelled when it is closed while polling', async () => {
    const getConnectOutcome = trackOutcome(transport.connect());
    await getConnectOutcome();
    void transport.close();
    expect(await getConnectOutcome()).toBe('cancelled');
  });

  it('answers an APDU with bytes', async () => {
    await connectCard();
    expect(await getOutcome(transport.transceive(SELECT_APDU))).toBeInstanceOf(Uint8Array);
  });

  it('rejects an APDU with cardRemoved after the card has left', async () => {
    await connectCard();
    reader.removeCard();
    expect(await getOutcome(transport.transceive(SELECT_APDU))).toBe('cardRemoved');
  });

  it('rejects an APDU with cancelled after close', async () => {
    await connectCard();
    await getOutcome(transport.close());
    expect(await getOutcome(transport.transceive(SELECT_APDU))).toBe('cancelled');
  });

  it('reconnects to a card that is still there on iOS only', async () => {
    await connectCard();
    expect(await getOutcome(transport.reconnect(3_000))).toBe(Platform.OS === 'ios');
  });

  it('does not reconnect without a card', async () => {
    await connectCard();
    reader.removeCard();
    expect(await getOutcome(transport.reconnect(3_000), 3_000)).toBe(false);
  });

  it('closes without a session, and twice', async () => {
    const outcome = await getOutcome(Promise.all([transport.close(), transport.close('Failed')]));
    expect(outcome).toEqual([undefined, undefined]);
  });
});
