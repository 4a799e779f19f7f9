import type { ComponentType } from 'react';

import type { CardTransport } from '@/core/card/CardTransport';
import type { ByteSource } from '@/core/pdf/types';

export type NfcState = 'enabled' | 'disabled' | 'unavailable';

export interface NfcAdapter {
  getState(): Promise<NfcState>;
  openSettings(): Promise<void>;
}

/** `documents` holds signed copies, outside cloud backups; `temporary` holds working copies. */
export type DirectoryName = 'documents' | 'temporary';

export interface FileReader extends ByteSource {
  close(): void;
}

export interface ReaderOptions {
  /** The caller is done with each result before its next read, so they may share one buffer. */
  canReuseBuffer?: boolean;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** URIs are opaque to callers. Methods throw the platform's own errors. */
export interface FileStore {
  /** `fileName` is plain text without a path separator; the store escapes it as it needs. */
  getUri(directory: DirectoryName, fileName: string): string;
  listFileNames(directory: DirectoryName): string[];
  exists(uri: string): boolean;
  openReader(uri: string, options?: ReaderOptions): FileReader;
  /** Appends to the file, and creates it if it does not exist. */
  openWriter(uri: string): FileWriter;
  /** Rejects if `destinationUri` exists. */
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** A rename. Rejects if `destinationUri` exists. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(uri: string): Promise<void>;
  /** Deletes the temporary directory's files and the copies made for picking and sharing. */
  clearTemporaryFiles(): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  getAllKeys(): Promise<readonly string[]>;
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** The app's own copy of a user's file, which it may delete. */
export interface PickedFile {
  uri: string;
  fileName: string;
}

export interface DocumentPicker {
  /** Resolves an empty array if the user cancels. */
  pickPdfs(options: { multiple: boolean }): Promise<PickedFile[]>;
}

export interface IncomingFiles {
  /**
   * Reports the files that other apps hand over, those of a cold start included. A file that cannot
   * be copied is reported with a `uri` that does not exist. Returns the unsubscribe function.
   */
  subscribe(listener: (files: PickedFile[]) => void): () => void;
}

/** Methods resolve when the system sheet closes, whether or not the user chose a target. */
export interface Sharing {
  sharePdfs(uris: string[]): Promise<void>;
  openPdf(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Authenticator {
  /** True if a biometric or a device passcode is set up. */
  isEnrolled(): Promise<boolean>;
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}

export interface StreamingHash {
  update(bytes: Uint8Array): void;
  /** Returns an independent hash with the same state. */
  copy(): StreamingHash;
  digest(): Uint8Array;
}

export interface Cryptography {
  createSha256(): StreamingHash;
  getRandomBytes(length: number): Uint8Array;
}

export type HapticEffect = 'press' | 'cardContact' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface ScreenProtection {
  /** Blocks screenshots until the returned function is called. Calls may overlap. */
  blockScreenshots(): () => void;
}

export interface Clock {
  getCurrentDate(): Date;
  /** Counts during sleep, and does not change when the user sets the clock. */
  getUptimeMs(): number;
}

/** `blocked`: the system no longer asks, so only its settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface TextCameraProps {
  isTorchOn: boolean;
  /** Receives the recognised text of one frame, with lines separated by "\n". */
  onText(text: string): void;
  onError(): void;
}

export interface Camera {
  /** Shows the system prompt only if the permission is undecided. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent with the live view of the back camera. */
  TextCamera: ComponentType<TextCameraProps>;
}

export interface PdfPageViewProps {
  uri: string;
  /** Counts from 1. */
  pageNumber: number;
  /** The size of the view, which has the aspect ratio of the page. */
  width: number;
  height: number;
  onLoad(): void;
  onError(): void;
}

/** The hardware and operating system, as an entry point hands them to RootProvider. */
export interface PlatformServices {
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  authenticator: Authenticator;
  camera: Camera;
  cardTransport: CardTransport;
  clock: Clock;
  cryptography: Cryptography;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  nfc: NfcAdapter;
  screenProtection: ScreenProtection;
  secureStore: SecureStore;
  sharing: Sharing;
  PdfPageView: ComponentType<PdfPageViewProps>;
}
