import { CARD_DISCOVERY_TIMEOUT_MS } from '@/constants/limits';
import { ICAO_AID } from '@/core/card/profile';
import type { CardSession } from '@/core/card/session';
import { AppError } from '@/core/errors';
import type { CardTap } from '@/services/card/cardConnector';

import {
  createCancellingOptions,
  createTapOptions,
  createTestServices,
} from '../createTestServices';

const getGeneration = async ({ session }: CardTap) => session.generation;

afterEach(() => {
  jest.useRealTimers();
});

describe('a tap', () => {
  it.each(['old', 'new'] as const)('stores the detected generation "%s"', async (generation) => {
    const { connector, cardAccess } = await createTestServices({ generation });
    await connector.runTap(createTapOptions(), getGeneration);
    expect(await cardAccess.getAccess()).toMatchObject({ generation });
  });

  it('succeeds if the generation cannot be stored', async () => {
    const { connector, faults } = await createTestServices();
    faults.setStorageFull(true);
    expect(await connector.runTap(createTapOptions(), getGeneration)).toBe('old');
  });

  it('shows each step on the screen and on the system sheet', async () => {
    const { connector, fakeCard } = await createTestServices();
    const options = createTapOptions();
    await connector.runTap(options, getGeneration);
    expect(options.steps).toEqual(['connecting', 'secureChannel']);
    expect(fakeCard.messages).toEqual(options.steps);
  });

  it('closes the connection once, without an error message', async () => {
    const { connector, fakeCard } = await createTestServices();
    const close = jest.spyOn(fakeCard, 'close');
    await connector.runTap(createTapOptions(), getGeneration);
    expect(close.mock.calls).toEqual([[undefined]]);
  });

  it('shows the error on the system sheet', async () => {
    const { connector, fakeCard } = await createTestServices();
    const tap = connector.runTap(createTapOptions(), () => Promise.reject(new TypeError('defect')));
    await expect(tap).rejects.toMatchObject({ code: 'unexpected' });
    expect(fakeCard.errorMessage).toBe('error unexpected');
  });

  it('wipes the secrets of the session after a failure', async () => {
    const { connector } = await createTestServices();
    let secret: Uint8Array | undefined;
    const tap = connector.runTap(createTapOptions(), async ({ session }) => {
      secret = session.retainSecret(Uint8Array.of(1, 2));
      throw new AppError('cardRemoved', 'Injected');
    });
    await expect(tap).rejects.toMatchObject({ code: 'cardRemoved' });
    expect(secret).toEqual(Uint8Array.of(0, 0));
  });

  it('leaves no usable session behind', async () => {
    const { connector } = await createTestServices();
    const session: CardSession = await connector.runTap(
      createTapOptions(),
      async (tap) => tap.session,
    );
    await expect(session.selectApplication(ICAO_AID)).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('asks for access data, and does not poll, if none is saved', async () => {
    const { connector, cardAccess, fakeCard } = await createTestServices();
    const connect = jest.spyOn(fakeCard, 'connect');
    await cardAccess.deleteAccess();
    const tap = connector.runTap(createTapOptions(), getGeneration);
    await expect(tap).rejects.toMatchObject({ code: 'accessMismatch' });
    expect(connect).not.toHaveBeenCalled();
  });

  it.each([
    ['off', 'nfcDisabled'],
    ['absent', 'nfcUnavailable'],
  ] as const)('reports NFC that is %s as %s', async (nfc, code) => {
    const { connector } = await createTestServices({ nfc });
    await expect(connector.runTap(createTapOptions(), getGeneration)).rejects.toMatchObject({
      code,
    });
  });
});

describe('the discovery timeout', () => {
  async function startTapWithoutCard(
    operation: (tap: CardTap) => Promise<unknown> = getGeneration,
  ) {
    const { connector, fakeCard } = await createTestServices({ isPresent: false });
    jest.useFakeTimers();
    const outcome = connector
      .runTap(createTapOptions(), operation)
      .catch(({ code }: AppError) => code);
    return { fakeCard, outcome };
  }

  it('ends polling after 60 s', async () => {
    const { fakeCard, outcome } = await startTapWithoutCard();
    await jest.advanceTimersByTimeAsync(CARD_DISCOVERY_TIMEOUT_MS);
    expect(await outcome).toBe('timeout');
    expect(fakeCard.errorMessage).toBe('error timeout');
  });

  it('does not end an operation whose card arrived at the last moment', async () => {
    const { fakeCard, outcome } = await startTapWithoutCard(async ({ session }) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return session.selectApplication(ICAO_AID);
    });
    await jest.advanceTimersByTimeAsync(CARD_DISCOVERY_TIMEOUT_MS - 1);
    fakeCard.present();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await outcome).toBe(true);
  });
});

describe('a cancel', () => {
  it('before the tap starts no polling', async () => {
    const { connector, fakeCard } = await createTestServices();
    const connect = jest.spyOn(fakeCard, 'connect');
    const options = createTapOptions();
    options.cancel();
    await expect(connector.runTap(options, getGeneration)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(connect).not.toHaveBeenCalled();
  });

  it('ends polling, and shows no error on the system sheet', async () => {
    const { connector, fakeCard } = await createTestServices({ isPresent: false });
    const close = jest.spyOn(fakeCard, 'close');
    const options = createTapOptions((_, cancel) => setTimeout(cancel));
    await expect(connector.runTap(options, getGeneration)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(close.mock.calls).toEqual([[undefined]]);
  });

  it('sends no further command', async () => {
    const { connector, fakeCard } = await createTestServices();
    const tap = connector.runTap(createCancellingOptions('secureChannel'), getGeneration);
    await expect(tap).rejects.toMatchObject({ code: 'cancelled' });
    expect(fakeCard.log.apdus).toEqual([]);
  });

  it('is not reported as the tag loss that closing causes', async () => {
    const { connector } = await createTestServices();
    const options = createTapOptions();
    const tap = connector.runTap(options, async () => {
      options.cancel();
      throw new AppError('cardRemoved', 'Injected');
    });
    await expect(tap).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('a second tap', () => {
  it('is refused while the first runs, and does not disturb it', async () => {
    const { connector, fakeCard } = await createTestServices({ isPresent: false });
    const firstTap = connector.runTap(createTapOptions(), getGeneration);
    const secondTap = connector.runTap(createTapOptions(), getGeneration);
    await expect(secondTap).rejects.toMatchObject({ code: 'unexpected' });
    fakeCard.present();
    expect(await firstTap).toBe('old');
  });

  it('waits for a cancelled first one to end', async () => {
    const { connector } = await createTestServices();
    const firstOptions = createTapOptions();
    const firstTap = connector
      .runTap(firstOptions, getGeneration)
      .catch(({ code }: AppError) => code);
    firstOptions.cancel();
    const secondTap = connector.runTap(createTapOptions(), getGeneration);
    expect(await Promise.all([firstTap, secondTap])).toEqual(['cancelled', 'old']);
  });
});
