import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type {
  CameraPermission,
  PdfPageViewProps,
  PickedFile,
  PlatformServices,
  TextCameraProps,
} from '@/services/interfaces';

import { createFakeStorage } from './createFakeStorage';
import { FakeCard, type FakeCardOptions } from './FakeCard';
import { getNfcState } from './fakeNfcState';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeCamera() {
  const frames = createEmitter<string>();
  const errors = createEmitter<void>();

  function TextCamera({ isTorchOn, onText, onError }: TextCameraProps) {
    useEffect(() => frames.subscribe(onText), [onText]);
    useEffect(() => errors.subscribe(onError), [onError]);
    return <View testID={isTorchOn ? 'camera-with-torch' : 'camera'} />;
  }

  return {
    requestPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    openSettings: jest.fn(async () => undefined),
    TextCamera,
    emitText: frames.emit,
    emitError: errors.emit,
  };
}

function createFakeScreenProtection() {
  const blocks = new Set<object>();
  return {
    blockScreenshots() {
      const block = {};
      blocks.add(block);
      return () => void blocks.delete(block);
    },
    areScreenshotsBlocked: () => blocks.size > 0,
  };
}

function PdfPageView({ uri, pageNumber, width, height, onLoad }: PdfPageViewProps) {
  const reportLoad = useEffectEvent(() => onLoad());
  useEffect(() => reportLoad(), [uri, pageNumber]);
  return <View testID={`pdf-page-${pageNumber}`} style={{ width, height }} />;
}

/** PlatformServices for screen tests. System dialogs are Jest mocks, and the card is present. */
export function createFakePlatform(cardOptions: Partial<FakeCardOptions> = {}) {
  const storage = createFakeStorage();
  const card = new FakeCard({ credentials: TEST_CREDENTIALS, ...cardOptions });
  const camera = createFakeCamera();
  const incomingFiles = createEmitter<PickedFile[]>();
  const screenProtection = createFakeScreenProtection();
  const pickPdfs = jest.fn(async (): Promise<PickedFile[]> => []);

  const services = {
    ...storage,
    appVersion: '1.0.0',
    getLanguageTags: jest.fn(() => ['en-GB']),
    authenticator: {
      isEnrolled: jest.fn(async (): Promise<boolean> => true),
      authenticate: jest.fn(async (): Promise<boolean> => true),
    },
    camera,
    cardTransport: card,
    documentPicker: { pickPdfs },
    haptics: { play: jest.fn() },
    incomingFiles,
    nfc: { getState: async () => getNfcState(card), openSettings: jest.fn(async () => undefined) },
    screenProtection,
    sharing: {
      sharePdfs: jest.fn(async () => undefined),
      openPdf: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    PdfPageView,
  } satisfies PlatformServices;

  function addPickedFiles(contentByName: Record<string, Uint8Array>): PickedFile[] {
    return Object.entries(contentByName).map(([fileName, bytes]) =>
      storage.files.addPickedFile(fileName, bytes),
    );
  }

  return {
    ...services,
    card,
    /** Sets the result of the next call to the picker. Without one, the user cancels. */
    queuePickedFiles(contentByName: Record<string, Uint8Array>): void {
      pickPdfs.mockImplementationOnce(async () => addPickedFiles(contentByName));
    },
    sendIncomingFiles(contentByName: Record<string, Uint8Array>): void {
      incomingFiles.emit(addPickedFiles(contentByName));
    },
  };
}
