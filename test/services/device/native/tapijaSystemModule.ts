/** modules/tapija-system, after its Kotlin and Swift sources. */
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { toPath } from './fileSystemModule';

export const UPTIME_MS = 123_456;

let pendingUris: string[] = [];
const displayNames = new Map<string, string | null>();
const listeners: (() => void)[] = [];

export function resetIntents(): void {
  pendingUris = [];
  listeners.length = 0;
}

/** Delivers one VIEW, SEND or SEND_MULTIPLE intent. */
export function sendIntent(files: { uri: string; displayName: string | null }[]): void {
  pendingUris = files.map(({ uri }) => uri);
  for (const { uri, displayName } of files) displayNames.set(uri, displayName);
  listeners.forEach((listener) => listener());
}

const androidFunctions = {
  takeIncomingUris: () => pendingUris.splice(0),
  copyContent: async (sourceUri: string, destinationUri: string) =>
    writeFileSync(toPath(destinationUri), readFileSync(toPath(sourceUri))),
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
