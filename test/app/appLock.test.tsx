import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { cnr } from '@/locales/cnr';
import type { FakePlatform } from '@/test/fakes/createFakePlatform';
import { createEncryptedPdf, createPdf, createSignedPdf } from '@/test/fixtures/pdfs';

import {
  deferNfcState,
  emitAppState,
  findText,
  openPinSheet,
  pressControl,
  pressBackButton,
  renderApp,
  setAppState,
} from './renderApp';

const HOME_TITLE = 'Sign with your ID card';
const LOCK_TITLE = 'Tapija is locked';

/** Starts with the lock on, passes the first prompt, and cancels all later ones. */
async function renderUnlockedApp() {
  const app = await renderApp({ settings: { appLock: true } });
  await findText(HOME_TITLE);
  app.authenticator.authenticate.mockClear().mockResolvedValue(false);
  return app;
}

/** Resolves once `text` is mounted behind the lock screen. */
function findHiddenText(text: RegExp) {
  return screen.findByText(text, { includeHiddenElements: true });
}

async function simulateBackground(app: FakePlatform, durationMs: number) {
  await setAppState('background');
  app.clock.advanceTime(durationMs);
  await setAppState('active');
}

describe('the app lock', () => {
  it('mounts no screen at launch before the prompt succeeds', async () => {
    await renderApp({
      settings: { appLock: true },
      configure: (platform) => platform.authenticator.authenticate.mockResolvedValue(false),
    });

    await findText(LOCK_TITLE);

    expect(screen.queryByText(HOME_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it('stays open after 59 s in the background', async () => {
    await simulateBackground(await renderUnlockedApp(), 59_000);

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  it('hides an open sheet after 60 s in the background', async () => {
    const app = await renderUnlockedApp();
    await openPinSheet(app);

    await simulateBackground(app, 60_000);

    expect(screen.getByRole('heading')).toHaveTextContent(LOCK_TITLE);
  });

  it('locks although the clock was set back', async () => {
    const app = await renderUnlockedApp();
    const departureDate = app.clock.getCurrentDate();
    await setAppState('background');
    app.clock.advanceTime(120_000);

    app.clock.setCurrentDate(departureDate);
    await setAppState('active');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('does not prompt again when the cancelled prompt returns the app to the front', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);

    await simulateBackground(app, 120_000);

    expect(app.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('does not lock again after a slow passcode prompt', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    await setAppState('background');
    app.clock.advanceTime(120_000);

    app.authenticator.authenticate.mockResolvedValueOnce(true);
    await pressControl('Retry');
    await setAppState('active');

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  it('keeps an incoming file behind the lock until the prompt succeeds', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    await act(async () => app.sendIncomingFiles({ 'Ugovor.pdf': createPdf() }));
    expect(screen.queryByText('Ugovor.pdf')).toBeNull();

    app.authenticator.authenticate.mockResolvedValueOnce(true);
    await pressControl('Retry');

    expect(await findText('Ugovor.pdf')).toBeVisible();
  });

  it('locks again if the prompt succeeded as the app went to the background', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    await setAppState('background');
    app.authenticator.authenticate.mockResolvedValueOnce(true);
    await pressControl('Retry');

    app.clock.advanceTime(120_000);
    await setAppState('active');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('words its first prompt in the saved language', async () => {
    const app = await renderApp({ settings: { appLock: true, language: 'cnr' } });

    expect(app.authenticator.authenticate).toHaveBeenCalledWith({
      prompt: cnr.lock.prompt,
      cancel: cnr.common.cancel,
    });
  });

  it('shows no privacy cover while the Face ID sheet closes', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    app.authenticator.authenticate.mockImplementationOnce(async () => {
      emitAppState('inactive');
      return true;
    });

    await pressControl('Retry');

    expect(screen.queryByRole('img', { name: 'Tapija' })).toBeNull();
  });

  it('announces nothing of a hidden screen', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(async () => app.sendIncomingFiles({ 'Ugovor.pdf': createSignedPdf() }));
    await findHiddenText(/existing signature in Ugovor.pdf/);

    expect(announce).not.toHaveBeenCalled();
  });

  it('keeps the back button from a screen that mounts behind it', async () => {
    const app = await renderUnlockedApp();
    await simulateBackground(app, 120_000);
    await act(async () => app.sendIncomingFiles({ 'Ugovor.pdf': createEncryptedPdf() }));
    await findHiddenText(/This PDF is protected/);
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();

    await pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('lets no card operation start behind it', async () => {
    const app = await renderUnlockedApp();
    await pressControl('Card services');
    const resolveNfcState = deferNfcState(app);
    await pressControl(/Card status/);
    await simulateBackground(app, 120_000);

    await resolveNfcState();

    expect(app.card.messages).toEqual([]);
  });

  it('stops the camera', async () => {
    const app = await renderUnlockedApp();
    await pressControl('Settings');
    await pressControl(/Card access data/);
    await pressControl(/Scan card back/);
    await screen.findByTestId('camera', { includeHiddenElements: true });

    await simulateBackground(app, 120_000);

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('stays on if the prompt to turn it off is cancelled', async () => {
    await renderUnlockedApp();
    await pressControl('Settings');

    await pressControl(/App lock/, 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('stays off, with an explanation, on a phone without a lock', async () => {
    const app = await renderApp();
    app.authenticator.isEnrolled.mockResolvedValue(false);
    await pressControl('Settings');

    await pressControl(/App lock/, 'switch');

    await findText(/Set up a passcode/);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

it('covers the screen in the app switcher', async () => {
  await renderApp();

  await setAppState('inactive');

  expect(screen.getByRole('img', { name: 'Tapija' })).toBeVisible();
});
