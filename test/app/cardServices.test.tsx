import { screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCardOptions } from '@/test/fakes/FakeCard';

import { fillInput, findText, press, renderApp, setAppState } from './renderApp';

const NEW_PIN = '246810';
const { personalNumber } = TEST_CREDENTIALS.holder;

async function openCardService(name: RegExp, card: Partial<FakeCardOptions> = {}) {
  const app = await renderApp({ card: { photoFormat: 'jpeg', ...card } });
  await press('Card services');
  await press(name);
  return app;
}

async function submitUpdate(secretLabel: string, secret: string, repeatedPin = NEW_PIN) {
  await fillInput(secretLabel, secret);
  await fillInput('New PIN', NEW_PIN);
  await fillInput('Repeat new PIN', repeatedPin);
  await press('Continue');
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
});

describe('Card status', () => {
  it('offers activation for a card that needs it', async () => {
    await openCardService(/Card status/, { certificateState: 'notActivated' });
    await findText('Certificate not activated');

    await press('Activate certificates');

    expect(await screen.findByLabelText('Activation code')).toBeVisible();
  });

  it('offers the report of an unsupported card', async () => {
    const app = await openCardService(/Change PIN/, { aodf: 'ambiguousPins' });
    await submitUpdate('Current PIN', TEST_CREDENTIALS.pin);

    await press('Share report');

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

  it('clears typed secrets in the background', async () => {
    await openCardService(/Change PIN/);
    await fillInput('Current PIN', TEST_CREDENTIALS.pin);

    await setAppState('background');

    expect(screen.getByLabelText('Current PIN')).toHaveDisplayValue('');
  });
});
