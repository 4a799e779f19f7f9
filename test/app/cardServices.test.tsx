import { screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCardOptions } from '@/test/fakes/FakeCard';

import {
  deferNfcState,
  emitAppState,
  fillInput,
  findText,
  pressControl,
  renderApp,
  setAppState,
} from './renderApp';

const NEW_PIN = '246810';
const { personalNumber } = TEST_CREDENTIALS.holder;

async function openCardService(name: RegExp, card: Partial<FakeCardOptions> = {}) {
  const app = await renderApp({ card: { photoFormat: 'jpeg', ...card } });
  await pressControl('Card services');
  await pressControl(name);
  return app;
}

async function submitUpdate(secretLabel: string, secret: string, repeatedPin = NEW_PIN) {
  await fillInput(secretLabel, secret);
  await fillInput('New PIN', NEW_PIN);
  await fillInput('Repeat new PIN', repeatedPin);
  await pressControl('Continue');
}

describe('Read card', () => {
  it('shows the personal data', async () => {
    await openCardService(/Read card/);

    expect(await findText(personalNumber)).toBeVisible();
  });

  it('blocks screenshots', async () => {
    const app = await openCardService(/Read card/);

    await findText(personalNumber);

    expect(app.screenProtection.areScreenshotsBlocked()).toBe(true);
  });

  it('drops the reading in the background', async () => {
    await openCardService(/Read card/);
    await findText(personalNumber);

    await setAppState('background');

    expect(screen.queryByText(personalNumber)).toBeNull();
  });

  it('drops a reading that completes in the background', async () => {
    const app = await renderApp({ card: { photoFormat: 'jpeg' } });
    await pressControl('Card services');
    const closeTransport = app.card.close.bind(app.card);
    jest.spyOn(app.card, 'close').mockImplementationOnce((message) => {
      emitAppState('background');
      return closeTransport(message);
    });

    await pressControl(/Read card/);

    await findText(/See what the chip holds/);
    expect(screen.queryByText(personalNumber)).toBeNull();
  });

  it('does not start once its screen is closed', async () => {
    const app = await renderApp();
    await pressControl('Card services');
    const resolveNfcState = deferNfcState(app);
    await pressControl(/Read card/);
    await pressControl('Back');

    await resolveNfcState();

    expect(app.card.messages).toEqual([]);
  });
});

describe('Card status', () => {
  it('offers activation for a card that needs it', async () => {
    await openCardService(/Card status/, { certificateState: 'notActivated' });
    await findText('Certificate not activated');

    await pressControl('Activate certificates');

    expect(await screen.findByLabelText('Activation code')).toBeVisible();
  });

  it('offers the report of an unsupported card', async () => {
    const app = await openCardService(/Change PIN/, { aodf: 'ambiguousPins' });
    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin);

    await pressControl('Share report');

    expect(app.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(app.appVersion));
  });
});

describe('PIN updates', () => {
  it('changes the PIN', async () => {
    const app = await openCardService(/Change PIN/);

    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin);

    await findText('PIN changed');
    expect(app.card.getState().pin).toBe(NEW_PIN);
  });

  it('activates a new card', async () => {
    const app = await openCardService(/Activate certificates/, {
      certificateState: 'notActivated',
    });

    await submitUpdate('Activation code', TEST_CREDENTIALS.activationCode);

    await findText('Certificates activated');
    expect(app.card.getState()).toMatchObject({ certificateState: 'active', pin: NEW_PIN });
  });

  it('does not contact the card while the new PINs differ', async () => {
    const app = await openCardService(/Change PIN/);

    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin, '246811');

    await findText('The two new PINs are not the same.');
    expect(app.card.log.apdus).toEqual([]);
  });

  it('warns before the last PUK try', async () => {
    const app = await openCardService(/Unblock PIN/, { pinTriesLeft: 0, pukTriesLeft: 1 });

    await submitUpdate('PUK', TEST_CREDENTIALS.puk);

    await findText('Only 1 PUK try left');
    expect(app.card.log.secrets).toEqual([]);
  });

  it('names the issuer when the PUK is blocked', async () => {
    await openCardService(/Unblock PIN/, { pinTriesLeft: 0, pukTriesLeft: 0 });

    await submitUpdate('PUK', TEST_CREDENTIALS.puk);

    expect(await findText(/Contact the card issuer/)).toBeVisible();
  });

  it('does not start in the background', async () => {
    const app = await openCardService(/Change PIN/);
    const resolveNfcState = deferNfcState(app);
    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin);
    await setAppState('background');

    await resolveNfcState();

    expect(app.card.messages).toEqual([]);
  });

  it('drops the secrets that wait for card access setup in the background', async () => {
    const app = await renderApp({ hasCardAccess: false });
    await pressControl('Card services');
    await pressControl(/Change PIN/);
    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin);
    await pressControl(/Enter manually/);
    await pressControl('CAN', 'radio');
    await fillInput('Card access number (CAN)', TEST_CREDENTIALS.can);

    await setAppState('background');
    await setAppState('active');
    await pressControl('Save');

    expect(await screen.findByLabelText('Current PIN')).toHaveDisplayValue('');
    expect(app.card.messages).toEqual([]);
  });

  it('clears typed secrets in the background', async () => {
    await openCardService(/Change PIN/);
    await fillInput('Current PIN', TEST_CREDENTIALS.pin);

    await setAppState('background');

    expect(screen.getByLabelText('Current PIN')).toHaveDisplayValue('');
  });
});
