/**
 * The native half of react-native-nfc-manager, after its NfcManager.java and RNNfcManager.swift.
 * Import it before the library, whose own JavaScript then runs unchanged.
 */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

type Callback = (error?: string | null, ...results: unknown[]) => void;

interface Tag {
  isIsoDep: boolean;
  respond(apdu: number[]): Promise<number[]>;
}

/** Codes of NFCReaderError. */
export const IOS_ERRORS = {
  securityViolation: 'NFCError:2',
  radioDisabled: 'NFCError:6',
  tagConnectionLost: 'NFCError:100',
  sessionInvalidated: 'NFCError:103',
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  terminated: 'NFCError:202',
  systemBusy: 'NFCError:203',
};

function createState() {
  return {
    isSupported: true,
    isEnabled: true,
    tag: undefined as Tag | undefined,
    isConnected: false,
    /** While true, an APDU gets no answer until the session ends. */
    isCardStalled: false,
    hasRequest: false,
    requestCallback: undefined as Callback | undefined,
    apduCallback: undefined as Callback | undefined,
    // Android
    hasSettingsPage: true,
    isSettingsPageOpen: false,
    readerModeOptions: undefined as Record<string, unknown> | undefined,
    transceiveTimeoutMs: 618,
    // iOS
    sheetMessage: undefined as string | undefined,
    sheetErrorMessage: undefined as string | undefined,
    /** The errors with which the next sessions end at once. */
    startErrors: [] as string[],
  };
}

export const nfcState = createState();

export function resetNfc(): void {
  Object.assign(nfcState, createState());
}

function answerRequest(error: string | null, technology?: string | null): void {
  const callback = nfcState.requestCallback;
  nfcState.requestCallback = undefined;
  callback?.(error, technology);
}

function discoverTag(): void {
  if (!nfcState.tag || !nfcState.requestCallback) return;
  nfcState.isConnected = nfcState.tag.isIsoDep;
  if (nfcState.isConnected) answerRequest(null, 'IsoDep');
  // iOS keeps polling; Android answers null and keeps the request registered.
  else if (Platform.OS === 'android') answerRequest(null, null);
}

/** By default the card echoes each APDU, followed by 9000. */
export function presentCard(respond: Tag['respond'] = async (apdu) => [...apdu, 0x90, 0x00]): void {
  nfcState.tag = { isIsoDep: true, respond };
  discoverTag();
}

export function tapOtherTag(): void {
  nfcState.tag = { isIsoDep: false, respond: async () => [] };
  discoverTag();
  removeCard();
}

export function removeCard(): void {
  nfcState.tag = undefined;
  nfcState.isConnected = false;
}

/** tagReaderSession(_:didInvalidateWithError:). A pending APDU fails before the event is sent. */
export function endIosSession(error: string): void {
  nfcState.apduCallback?.(IOS_ERRORS.sessionInvalidated);
  Object.assign(nfcState, { hasRequest: false, isConnected: false, sheetMessage: undefined });
  answerRequest(error);
  const emitEvent = () => DeviceEventEmitter.emit('NfcManagerSessionClosed', { error });
  if (nfcState.apduCallback) setTimeout(emitEvent, 500);
  else emitEvent();
  nfcState.apduCallback = undefined;
}

const androidMethods = {
  isEnabled: (callback: Callback) => callback(null, nfcState.isEnabled),
  goToNfcSetting(callback: Callback) {
    nfcState.isSettingsPageOpen = nfcState.hasSettingsPage;
    callback(null, nfcState.hasSettingsPage);
  },
  hasTagEventRegistration: (callback: Callback) => callback(null, !!nfcState.readerModeOptions),
  registerTagEvent(options: Record<string, unknown>, callback: Callback) {
    nfcState.readerModeOptions = options;
    callback();
  },
  unregisterTagEvent(callback: Callback) {
    nfcState.readerModeOptions = undefined;
    callback();
  },
  requestTechnology(_technologies: string[], _options: object, callback: Callback) {
    if (!nfcState.readerModeOptions) return callback('you should requestTagEvent first');
    if (nfcState.hasRequest) return callback('You can only issue one request at a time');
    Object.assign(nfcState, { hasRequest: true, requestCallback: callback });
    discoverTag();
  },
  cancelTechnologyRequest(callback: Callback) {
    Object.assign(nfcState, { hasRequest: false, isConnected: false });
    answerRequest('cancelled');
    callback();
  },
  setTimeout(timeoutMs: number, callback: Callback) {
    if (!nfcState.hasRequest) return callback('no tech request available');
    nfcState.transceiveTimeoutMs = timeoutMs;
    callback();
  },
  async transceive(apdu: number[], callback: Callback) {
    if (!nfcState.hasRequest) return callback('no tech request available');
    if (!nfcState.tag || !nfcState.isConnected) return callback('transceive fail');
    callback(null, await nfcState.tag.respond(apdu));
  },
};

function invalidateSession(errorMessage: string | undefined, callback: Callback): void {
  if (!nfcState.hasRequest) return callback('No active session');
  nfcState.sheetErrorMessage = errorMessage;
  endIosSession(IOS_ERRORS.userCancel);
  callback();
}

const iosMethods = {
  requestTechnology(_techs: string[], options: { alertMessage: string }, callback: Callback) {
    if (nfcState.hasRequest) return callback('Duplicated registration');
    Object.assign(nfcState, { hasRequest: true, requestCallback: callback });
    nfcState.sheetMessage = options.alertMessage;
    const startError = nfcState.startErrors.shift();
    if (startError) endIosSession(startError);
    else discoverTag();
  },
  restartTechnologyRequest(callback: Callback) {
    if (!nfcState.hasRequest) return callback('No active registration');
    if (nfcState.requestCallback) return callback('Duplicated registration');
    Object.assign(nfcState, { isConnected: false, requestCallback: callback });
    discoverTag();
  },
  invalidateSession: (callback: Callback) => invalidateSession(undefined, callback),
  invalidateSessionWithError: invalidateSession,
  setAlertMessage(message: string, callback: Callback) {
    if (!nfcState.hasRequest) return callback('Not even registered');
    nfcState.sheetMessage = message;
    callback();
  },
  async sendCommandAPDUBytes(apdu: number[], callback: Callback) {
    if (!nfcState.hasRequest) return callback('Not even registered');
    if (!nfcState.tag || !nfcState.isConnected) return callback(IOS_ERRORS.tagConnectionLost);
    if (nfcState.isCardStalled) return void (nfcState.apduCallback = callback);
    const response = await nfcState.tag.respond(apdu);
    callback(null, response.slice(0, -2), ...response.slice(-2));
  },
};

const methods: Record<string, (...args: never[]) => unknown> = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  isSupported: (_technology: string, callback: Callback) => callback(null, nfcState.isSupported),
  start: (callback: Callback) => callback(nfcState.isSupported ? null : 'no nfc support'),
  ...(Platform.OS === 'ios' ? iosMethods : androidMethods),
};

/** Each call takes this long to reach native code, and calls arrive in order. */
export const NATIVE_CALL_DELAY_MS = 1;

NativeModules.NfcManager = Object.fromEntries(
  Object.entries(methods).map(([name, method]) => [
    name,
    (...args: never[]) => void setTimeout(() => method(...args), NATIVE_CALL_DELAY_MS),
  ]),
);
