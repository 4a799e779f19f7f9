import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { AppProviders } from '@/providers/AppProviders';
import { createAppServices } from '@/services/createAppServices';
import type { Settings } from '@/services/storage/types';
import { createFakePlatform, type FakePlatform } from '@/test/fakes/createFakePlatform';
import type { FakeCardOptions } from '@/test/fakes/FakeCard';
import { createPdf } from '@/test/fixtures/pdfs';

/** PACE and RSA run for real, and slowly under Babel. */
const WAIT_OPTIONS = { timeout: 30_000 };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

interface AppOptions {
  card?: Partial<FakeCardOptions>;
  settings?: Partial<Settings>;
  hasCardAccess?: boolean;
  /** Runs before the app starts. */
  configure?(platform: FakePlatform): unknown;
}

/** Starts the real routes and services on fake hardware. */
export async function renderApp({
  card,
  settings = {},
  hasCardAccess = true,
  configure,
}: AppOptions = {}) {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => subscribe(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => subscribe(backListeners, listener));

  const platform = createFakePlatform(card);
  const services = createAppServices(platform);
  await services.maintenance.recoverStorage();
  await services.settings.updateSettings(settings);
  if (hasCardAccess)
    await services.cardAccess.saveAccess({ kind: 'can', can: TEST_CREDENTIALS.can });
  await configure?.(platform);

  render(
    <AppProviders services={platform}>
      <ExpoRoot context={getMockContext('./app')} location="/" />
    </AppProviders>,
  );
  await screen.findAllByRole('heading', {}, WAIT_OPTIONS);
  return { ...platform, services };
}

export function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

export async function press(name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(control));
}

export async function fillInput(label: string, text: string) {
  const input = await screen.findByLabelText(label, {}, WAIT_OPTIONS);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setAppState(appState: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Android offers the event to the newest listener first. */
export async function pressBackButton() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => [...backListeners].reverse().some((listener) => listener(event)));
}

export async function openPlacement(platform: FakePlatform, bytes = createPdf()) {
  platform.queuePickedFiles({ 'Ugovor.pdf': bytes });
  await press('Sign document');
}

export async function openPinSheet(platform: FakePlatform) {
  await openPlacement(platform);
  await press('Continue');
  await findText('Enter your card PIN');
}

export async function typePin(pin: string) {
  for (const digit of pin) fireEvent.press(await findText(digit));
}

export async function submitPin(pin: string = TEST_CREDENTIALS.pin) {
  await typePin(pin);
  await press('Sign');
}
