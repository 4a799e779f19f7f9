/** modules/tapija-system, after its Kotlin and Swift sources. */
import { chmodSync } from 'node:fs';
import { Platform } from 'react-native';

import { toPath } from './fileSystemModule';

export const UPTIME_MS = 123_456;

const queuedUris: string[] = [];
const displayNames = new Map<string, string | null>();
const listeners: (() => void)[] = [];

export function resetIntents(): void {
  queuedUris.length = 0;
  listeners.length = 0;
}

/** Delivers one VIEW, SEND or SEND_MULTIPLE intent. */
export function sendIntent(files: { uri: string; displayName: string | null }[]): void {
  for (const { uri, displayName } of files) {
    queuedUris.push(uri);
    displayNames.set(uri, displayName);
  }
  listeners.forEach((listener) => listener());
}

const androidFunctions = {
  takeIncomingUris: () => queuedUris.splice(0),
  getDisplayName: async (uri: string) => displayNames.get(uri) ?? null,
  addListener: (_eventName: string, listener: () => void) => void listeners.push(listener),
};

const iosFunctions = {
  makeWritable: (uri: string) => chmodSync(toPath(uri), 0o600),
};

export const TapijaSystem = {
  getUptimeMs: () => UPTIME_MS,
  ...(Platform.OS === 'ios' ? iosFunctions : androidFunctions),
};
