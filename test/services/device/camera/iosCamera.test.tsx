import '../native/installFileModules';

import { act, render } from '@testing-library/react-native';
import { type Ref, useImperativeHandle as mockUseImperativeHandle } from 'react';

import { camera } from '@/services/device/camera/camera.ios';

import { countAppFiles, fileSystemModule, readFile, writeFile } from '../native/fileSystemModule';

interface CameraViewProps {
  ref: Ref<unknown>;
  enableTorch: boolean;
  onCameraReady(): void;
  onMountError(event: { message: string }): void;
}

const mockView = { props: undefined as CameraViewProps | undefined };
const mockRequestPermission = jest.fn();
const mockTakePicture = jest.fn();
const mockExtractText = jest.fn();
const unreleasedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  const sharedObject = { ...members, release: () => void unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function mockManipulate() {
  const frameUri = `${fileSystemModule.cacheDirectory}ImageManipulator/frame.jpg`;
  const saveAsync = async () => ({ uri: writeFile(frameUri, 'LINE1 LINE2') });
  return createSharedObject({ renderAsync: async () => createSharedObject({ saveAsync }) });
}

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: () => mockRequestPermission() },
  CameraView(props: CameraViewProps) {
    mockView.props = props;
    mockUseImperativeHandle(props.ref, () => ({ takePictureAsync: mockTakePicture }), []);
    return null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulate() },
}));
jest.mock('expo-text-extractor', () => ({
  extractTextFromImage: (uri: string) => mockExtractText(uri),
}));

function renderCamera(isTorchOn = false) {
  const props = { isTorchOn, onText: jest.fn(), onError: jest.fn() };
  return { ...props, ...render(<camera.TextCamera {...props} />) };
}

async function scanFor(durationMs: number): Promise<void> {
  await act(async () => mockView.props?.onCameraReady());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  unreleasedObjects.clear();
  mockTakePicture.mockReset().mockImplementation(async () => createSharedObject({}));
  mockExtractText.mockReset().mockImplementation(async (uri) => readFile(uri)?.split(' '));
});

it.each([
  [true, 'granted'],
  [false, 'blocked'],
])('maps the permission granted: %s to %s', async (granted, expected) => {
  mockRequestPermission.mockResolvedValue({ granted });
  await expect(camera.requestPermission()).resolves.toBe(expected);
});

it('takes no picture before the camera is ready', async () => {
  renderCamera();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(mockTakePicture).not.toHaveBeenCalled();
});

it('captures silently and into memory', async () => {
  renderCamera();
  await scanFor(0);
  expect(mockTakePicture).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
});

it('reports the lines of each frame', async () => {
  const { onText } = renderCamera();
  await scanFor(300);
  expect(onText.mock.calls).toEqual([['LINE1\nLINE2'], ['LINE1\nLINE2']]);
});

it.each(['succeeds', 'fails'])('keeps no frame when recognition %s', async (outcome) => {
  if (outcome === 'fails') mockExtractText.mockRejectedValue(new Error('Vision failed'));
  renderCamera();
  await scanFor(300);
  expect(mockExtractText).toHaveBeenCalled();
  expect([countAppFiles(), unreleasedObjects.size]).toEqual([0, 0]);
});

it('continues after a failed capture', async () => {
  mockTakePicture.mockRejectedValueOnce(new Error('Camera is not ready yet'));
  const { onText, onError } = renderCamera();
  await scanFor(300);
  expect(onText).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

it('reports one error when captures keep failing', async () => {
  mockTakePicture.mockRejectedValue(new Error('Image could not be captured'));
  const { onError } = renderCamera();
  await scanFor(30_000);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('stops capturing when it unmounts', async () => {
  const { unmount } = renderCamera();
  await scanFor(0);
  unmount();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(mockTakePicture).toHaveBeenCalledTimes(1);
});

it('reports a camera that cannot start', () => {
  const { onError } = renderCamera();
  mockView.props?.onMountError({ message: 'Camera could not be started' });
  expect(onError).toHaveBeenCalledWith();
});

it('switches the torch on', () => {
  renderCamera(true);
  expect(mockView.props?.enableTorch).toBe(true);
});
