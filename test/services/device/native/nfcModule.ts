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
    // Android
    hasSettingsPage: true,
    isSettingsPageOpen: false,
    readerModeOptions: undefined as Record<string, unknown> | undefined,
    transceiveTimeoutMs: 618,
    // iOS
    requestCallback: undefined as Callback | undefined,
    apduCallback: undefined as Callback | undefined,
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

/** Android reports a tag once: when it enters the field, or when reader mode starts. */
function discoverTag(): void {
  if (!nfcState.tag) return;
  if (nfcState.readerModeOptions) DeviceEventEmitter.emit('NfcManagerDiscoverTag', {});
  if (nfcState.requestCallback && nfcState.tag.isIsoDep) {
    nfcState.isConnected = true;
    answerRequest(null, 'IsoDep');
  }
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
  registerTagEvent(options: Record<string, unknown>, callback: Callback) {
    nfcState.readerModeOptions = options;
    callback();
    discoverTag();
  },
  unregisterTagEvent(callback: Callback) {
    nfcState.readerModeOptions = undefined;
    callback();
  },
  connect(_technologies: string[], callback: Callback) {
    if (nfcState.hasRequest) return callback('You can only issue one request at a time');
    if (!nfcState.tag?.isIsoDep) return callback('unsupported tag api');
    Object.assign(nfcState, { hasRequest: true, isConnected: true });
    callback(null, null);
  },
  cancelTechnologyRequest(callback: Callback) {
    Object.assign(nfcState, { hasRequest: false, isConnected: false });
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
