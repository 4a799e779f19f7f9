import { utf8ToBytes } from '@noble/hashes/utils.js';

import * as photo from '@/core/card/photo';
import type { PinUpdate } from '@/core/card/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCard } from '@/test/fakes/FakeCard';

import {
  APP_VERSION,
  createCancellingOptions,
  createTapOptions,
  createTestServices,
} from '../createTestServices';

const { pin, puk, activationCode, holder } = TEST_CREDENTIALS;
const NEW_PIN = '908172';
const VERIFY = 0x20;
const CHANGE_REFERENCE_DATA = 0x24;

function createUpdate(secret: string): PinUpdate {
  return { secret: utf8ToBytes(secret), newPin: utf8ToBytes(NEW_PIN), isLastTryConfirmed: false };
}

/** Returns options that are cancelled just after the card executes `instruction` with data. */
function cancelDuringCommand(fakeCard: FakeCard, instruction: number, isResponseLost: boolean) {
  const options = createTapOptions();
  const transceive = fakeCard.transceive.bind(fakeCard);
  jest.spyOn(fakeCard, 'transceive').mockImplementation(async (apdu) => {
    const response = await transceive(apdu);
    const command = fakeCard.log.commands.at(-1);
    if (command?.ins !== instruction || !command.data?.length) return response;
    options.cancel();
    // A closed transport rejects with cancelled.
    return isResponseLost ? transceive(apdu) : response;
  });
  return options;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('readCard', () => {
  it('returns the holder, and the photo as a data URI', async () => {
    const { card } = await createTestServices({ photoFormat: 'jpeg' });
    const reading = await card.readCard(createTapOptions());
    expect(reading).toMatchObject({
      ...holder,
      photoUri: expect.stringMatching(/^data:image\/jpeg/),
    });
    expect(reading).not.toHaveProperty('photo');
  });

  it('decodes the photo after the connection is closed', async () => {
    const { card, fakeCard } = await createTestServices();
    const close = jest.spyOn(fakeCard, 'close');
    jest
      .spyOn(photo, 'createPhotoUri')
      .mockImplementation(() => `closed ${close.mock.calls.length}`);
    expect((await card.readCard(createTapOptions())).photoUri).toBe('closed 1');
  });

  it('returns the other fields if the photo cannot be decoded', async () => {
    const truncatedCodestream = Uint8Array.of(0xff, 0x4f, 0xff, 0x51, 0x00);
    const { card } = await createTestServices({ photo: truncatedCodestream });
    expect(await card.readCard(createTapOptions())).toMatchObject({
      ...holder,
      photoUri: undefined,
    });
  });
});

describe('readStatus', () => {
  it("judges the certificate by the phone's clock", async () => {
    const { card, clock } = await createTestServices();
    clock.setCurrentDate(new Date('2099-01-01'));
    expect(await card.readStatus(createTapOptions())).toMatchObject({
      certificateState: 'expired',
    });
  });
});

describe.each([
  { method: 'changePin', secret: pin, state: {} },
  { method: 'unblockPin', secret: puk, state: { pinTriesLeft: 0 } },
  {
    method: 'activateCertificates',
    secret: activationCode,
    state: { certificateState: 'notActivated' },
  },
] as const)('$method', ({ method, secret, state }) => {
  it('sets the new PIN, and reports each step', async () => {
    const { card, fakeCard } = await createTestServices(state);
    const options = createTapOptions();
    await card[method](createUpdate(secret), options);
    expect(fakeCard.getState().pin).toBe(NEW_PIN);
    expect(options.steps).toEqual(['connecting', 'secureChannel', 'verifyingPin', 'updatingPin']);
  });
});

describe('a cancel of a PIN change', () => {
  it('between VERIFY and the change leaves the PIN', async () => {
    const { card, fakeCard } = await createTestServices();
    const change = card.changePin(createUpdate(pin), createCancellingOptions('updatingPin'));
    await expect(change).rejects.toMatchObject({ code: 'cancelled' });
    expect(fakeCard.getState().pin).toBe(pin);
  });

  it.each([
    [VERIFY, 'verifyInterrupted'],
    [CHANGE_REFERENCE_DATA, 'changeInterrupted'],
  ])('that loses the response to instruction %i is reported as %s', async (instruction, code) => {
    const { card, fakeCard } = await createTestServices();
    const options = cancelDuringCommand(fakeCard, instruction, true);
    await expect(card.changePin(createUpdate(pin), options)).rejects.toMatchObject({ code });
  });

  it.each([
    ['the counter is read', { ins: VERIFY, data: undefined }],
    ['the first form is refused', { ins: CHANGE_REFERENCE_DATA, data: utf8ToBytes(NEW_PIN) }],
  ])('while %s leaves no outcome unknown', async (_, { ins, data }) => {
    const options = createTapOptions();
    const { card } = await createTestServices({
      changeForm: 'oldAndNew',
      overrideStatus(command) {
        if (command.ins === ins && command.data?.length === data?.length) options.cancel();
        return undefined;
      },
    });
    const change = card.changePin(createUpdate(pin), options);
    await expect(change).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('does not hide a spent try', async () => {
    const { card, fakeCard } = await createTestServices();
    const change = card.changePin(
      createUpdate('000000'),
      cancelDuringCommand(fakeCard, VERIFY, false),
    );
    await expect(change).rejects.toMatchObject({ code: 'wrongPin', details: { triesLeft: 2 } });
  });

  it('does not hide a completed change', async () => {
    const { card, fakeCard } = await createTestServices();
    const options = cancelDuringCommand(fakeCard, CHANGE_REFERENCE_DATA, false);
    await card.changePin(createUpdate(pin), options);
    expect([options.signal.aborted, fakeCard.getState().pin]).toEqual([true, NEW_PIN]);
  });
});

describe('the diagnostics report', () => {
  it('is undefined before the first tap', async () => {
    const { card } = await createTestServices();
    expect(card.getDiagnosticsReport()).toBeUndefined();
  });

  it('has the app version and the outcome of the last tap', async () => {
    const { card } = await createTestServices();
    await card.readStatus(createTapOptions());
    await card.changePin(createUpdate('000000'), createTapOptions()).catch(() => undefined);
    expect(card.getDiagnosticsReport()).toContain(
      `App version: ${APP_VERSION}\nResult: wrongPin\n`,
    );
  });

  it('is undefined once cleared', async () => {
    const { card } = await createTestServices();
    await card.readStatus(createTapOptions());
    card.clearDiagnosticsReport();
    expect(card.getDiagnosticsReport()).toBeUndefined();
  });
});
