import { CARD_RECONNECT_TIMEOUT_MS } from '@/constants/limits';
import { Instruction } from '@/core/card/apdu';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createEcKey } from '@/test/fakes/testKeys';

import { createTapOptions, createTestServices } from '../createTestServices';
import { getOutcomes, isSignatureValid, readOutputs, signNewFiles } from './batches';

/** A card on an iPhone, whose connection drops after the first signature. */
async function createDroppingServices({ staysPresent = true } = {}) {
  const services = await createTestServices({ canReconnect: true });
  const { fakeCard } = services;
  fakeCard.scheduleRemoval({ afterSignatureCount: 1, staysPresent });

  const reconnect = fakeCard.reconnect.bind(fakeCard);
  const reconnectSpy = jest.spyOn(fakeCard, 'reconnect');
  const beforeReconnect = (action: () => void) =>
    reconnectSpy.mockImplementation((timeoutMs) => {
      action();
      return reconnect(timeoutMs);
    });
  return { ...services, reconnectSpy, beforeReconnect };
}

afterEach(() => {
  jest.useRealTimers();
});

describe('a tag loss in a batch', () => {
  it('is survived if the same card answers', async () => {
    const services = await createDroppingServices();
    const result = await signNewFiles(services, 3);
    expect(readOutputs(services, result).map(isSignatureValid)).toEqual([true, true, true]);
    expect(result.cardError).toBeUndefined();
  });

  it('does not move the progress back', async () => {
    const options = createTapOptions();
    await signNewFiles(await createDroppingServices(), 2, options);
    expect(options.steps.slice(3)).toEqual(['signing 1/2', 'signing 2/2', 'saving']);
  });

  it('is a removal if no card answers within 3 s', async () => {
    const services = await createDroppingServices({ staysPresent: false });
    jest.useFakeTimers();
    const result = signNewFiles(services, 2);
    await jest.advanceTimersByTimeAsync(CARD_RECONNECT_TIMEOUT_MS);
    expect(getOutcomes(await result)).toEqual(['signed', 'cardRemoved']);
  });

  it('is survived only once', async () => {
    const services = await createDroppingServices();
    services.beforeReconnect(() =>
      services.fakeCard.scheduleRemoval({ afterSignatureCount: 1, staysPresent: true }),
    );
    expect(getOutcomes(await signNewFiles(services, 3))).toEqual([
      'signed',
      'signed',
      'cardRemoved',
    ]);
    expect(services.reconnectSpy).toHaveBeenCalledTimes(1);
  });

  it('sends no PIN to a card with another certificate', async () => {
    const services = await createDroppingServices();
    services.beforeReconnect(() =>
      services.fakeCard.setVariant({ signingKey: createEcKey('P-256') }),
    );
    expect(getOutcomes(await signNewFiles(services, 2))).toEqual(['signed', 'cardRemoved']);
    expect(services.fakeCard.log.secrets).toHaveLength(1);
  });

  it('is a removal if the card that answers refuses the access data', async () => {
    const services = await createDroppingServices();
    services.beforeReconnect(() => {
      services.fakeCard.setState({ generation: 'new' });
      services.fakeCard.setVariant({ pacePasswords: ['can'] });
    });
    expect(getOutcomes(await signNewFiles(services, 2))).toEqual(['signed', 'cardRemoved']);
  });

  it('does not hide a try that the second VERIFY spent', async () => {
    const services = await createDroppingServices();
    services.beforeReconnect(() => services.fakeCard.setState({ pin: `${TEST_CREDENTIALS.pin}7` }));
    expect(getOutcomes(await signNewFiles(services, 2))).toEqual(['signed', 'wrongPin']);
  });

  it('is a removal if the second VERIFY is lost, because the PIN is known to be right', async () => {
    const services = await createDroppingServices();
    const { fakeCard } = services;
    services.beforeReconnect(() =>
      fakeCard.setVariant({
        overrideStatus({ ins, data }) {
          // The counter is read just before the PIN is sent.
          if (ins === Instruction.verify && !data) fakeCard.scheduleRemoval({ atApduIndex: 0 });
          return undefined;
        },
      }),
    );
    expect(getOutcomes(await signNewFiles(services, 2))).toEqual(['signed', 'cardRemoved']);
  });

  it('ends at a cancel during the polling', async () => {
    const services = await createDroppingServices({ staysPresent: false });
    const options = createTapOptions();
    services.beforeReconnect(() => setTimeout(options.cancel));
    expect(getOutcomes(await signNewFiles(services, 2, options))).toEqual(['signed', 'cancelled']);
  });
});

describe('a tag loss during the first VERIFY', () => {
  it('never sends the PIN again', async () => {
    const services = await createTestServices({ canReconnect: true, pin: '999999' });
    const options = createTapOptions((step) => {
      if (step !== 'verifyingPin') return;
      services.fakeCard.scheduleRemoval({
        atApduIndex: 0,
        isCommandExecuted: true,
        staysPresent: true,
      });
    });
    expect(getOutcomes(await signNewFiles(services, 1, options))).toEqual(['verifyInterrupted']);
    expect(services.fakeCard.log.secrets).toHaveLength(1);
  });
});
