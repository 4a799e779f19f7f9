import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { AppProviders } from '@/providers/AppProviders';
import { createAppServices } from '@/services/createAppServices';
import type { NfcState } from '@/services/interfaces';
import type { Settings } from '@/services/storage/types';
import { createFakePlatform, type FakePlatform } from '@/test/fakes/createFakePlatform';
import type { FakeCardOptions } from '@/test/fakes/FakeCard';
import { createPdf } from '@/test/fixtures/pdfs';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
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
  // A real timer, such as that of FlatList's batches, could update the tree outside act().
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => addListener(backListeners, listener));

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
  await screen.findAllByRole('heading');
  return { ...platform, services };
}

export function findText(text: string | RegExp) {
  return screen.findByText(text);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fillInput(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** For use inside an act() scope. */
export function emitAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  [...appStateListeners].forEach((listener) => listener(appState));
}

export async function setAppState(appState: AppStateStatus) {
  await act(async () => emitAppState(appState));
}

/** Android offers the event to the newest listener first. */
export async function pressBackButton() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => [...backListeners].reverse().some((listener) => listener(event)));
}

/** Holds back the next result of `nfc.getState` until the returned function is called. */
export function deferNfcState(platform: Pick<FakePlatform, 'nfc'>) {
  let resolveState: (state: NfcState) => void;
  const state = new Promise<NfcState>((resolve) => (resolveState = resolve));
  jest.spyOn(platform.nfc, 'getState').mockReturnValueOnce(state);
  return () => act(async () => resolveState('enabled'));
}

export async function openPlacement(platform: FakePlatform, bytes = createPdf()) {
  platform.queuePickedFiles({ 'Ugovor.pdf': bytes });
  await pressControl('Sign document');
}

export async function openPinSheet(platform: FakePlatform) {
  await openPlacement(platform);
  await pressControl('Continue');
  await findText('Enter your card PIN');
}

export async function typePin(pin: string) {
  for (const digit of pin) fireEvent.press(await findText(digit));
}

export async function submitPin(pin: string = TEST_CREDENTIALS.pin) {
  await typePin(pin);
  await pressControl('Sign');
}
