import type { CameraPermission } from '@/services/interfaces';

import { createPersistentStore, createStore } from './store';

interface PhoneSettings {
  isStorageFull: boolean;
  cameraPermission: CameraPermission;
  cameraScene: 'card' | 'empty' | 'error';
  isLockEnrolled: boolean;
  frameSize: 'regular' | 'small';
}

export const phoneSettings = createPersistentStore<PhoneSettings>('tapija.phone', {
  isStorageFull: false,
  cameraPermission: 'granted',
  cameraScene: 'card',
  isLockEnrolled: true,
  frameSize: 'regular',
});

/** A dialog of the simulated operating system. */
export type SystemDialog =
  | { kind: 'picker'; multiple: boolean; resolve(files: File[]): void }
  | {
      kind: 'confirmation';
      title: string;
      message: string;
      acceptLabel: string;
      cancelLabel: string;
      resolve(isAccepted: boolean): void;
    };

export const phoneState = createStore<{
  dialog?: SystemDialog;
  isInBackground: boolean;
  /** The time that simulated stays in the background have added to the uptime. */
  skippedMs: number;
}>({ isInBackground: false, skippedMs: 0 });

export async function showDialog<Result>(
  createDialog: (resolve: (result: Result) => void) => SystemDialog,
): Promise<Result> {
  const result = await new Promise<Result>((resolve) =>
    phoneState.update({ dialog: createDialog(resolve) }),
  );
  phoneState.update({ dialog: undefined });
  return result;
}

export function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

const SIMULATED_BACKGROUND_MS = 120_000;
const ACTUAL_BACKGROUND_MS = 800;

/** AppState in react-native-web follows the Page Visibility API. */
export async function simulateBackground(): Promise<void> {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  phoneState.update({ isInBackground: true });
  document.dispatchEvent(new Event('visibilitychange'));

  await waitForTimeout(ACTUAL_BACKGROUND_MS);

  Reflect.deleteProperty(document, 'visibilityState');
  const skippedMs = phoneState.getState().skippedMs + SIMULATED_BACKGROUND_MS;
  phoneState.update({ isInBackground: false, skippedMs });
  document.dispatchEvent(new Event('visibilitychange'));
}
