import { act, screen } from '@testing-library/react-native';

import type { FakePlatform } from '@/test/fakes/createFakePlatform';
import { createPdf } from '@/test/fixtures/pdfs';

import { findText, openPinSheet, press, renderApp, setAppState } from './renderApp';

const HOME_TITLE = 'Sign with your ID card';
const LOCK_TITLE = 'Tapija is locked';

/** Starts with the lock on, passes the first prompt, and cancels all later ones. */
async function renderUnlockedApp() {
  const app = await renderApp({ settings: { appLock: true } });
  await findText(HOME_TITLE);
  app.authenticator.authenticate.mockClear().mockResolvedValue(false);
  return app;
}

async function leaveApp(app: FakePlatform, durationMs: number) {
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
    await leaveApp(await renderUnlockedApp(), 59_000);

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  it('hides an open sheet after 60 s in the background', async () => {
    const app = await renderUnlockedApp();
    await openPinSheet(app);

    await leaveApp(app, 60_000);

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
    await leaveApp(app, 120_000);

    await leaveApp(app, 120_000);

    expect(app.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('does not lock again after a slow passcode prompt', async () => {
    const app = await renderUnlockedApp();
    await leaveApp(app, 120_000);
    await setAppState('background');
    app.clock.advanceTime(120_000);

    app.authenticator.authenticate.mockResolvedValueOnce(true);
    await press('Retry');
    await setAppState('active');

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  it('keeps an incoming file behind the lock until the prompt succeeds', async () => {
    const app = await renderUnlockedApp();
    await leaveApp(app, 120_000);
    await act(async () => app.sendIncomingFiles({ 'Ugovor.pdf': createPdf() }));
    expect(screen.queryByText('Ugovor.pdf')).toBeNull();

    app.authenticator.authenticate.mockResolvedValueOnce(true);
    await press('Retry');

    expect(await findText('Ugovor.pdf')).toBeVisible();
  });

  it('stays on if the prompt to turn it off is cancelled', async () => {
    await renderUnlockedApp();
    await press('Settings');

    await press(/App lock/, 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('stays off, with an explanation, on a phone without a lock', async () => {
    const app = await renderApp();
    app.authenticator.isEnrolled.mockResolvedValue(false);
    await press('Settings');

    await press(/App lock/, 'switch');

    await findText(/Set up a passcode/);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

it('covers the screen in the app switcher', async () => {
  await renderApp();

  await setAppState('inactive');

  expect(screen.getByRole('img', { name: 'Tapija' })).toBeVisible();
});
