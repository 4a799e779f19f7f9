import { act, render } from '@testing-library/react-native';
import { type Ref, useImperativeHandle as mockUseImperativeHandle } from 'react';

import { camera } from '@/services/device/camera/camera.android';

type PermissionStatus = 'not-determined' | 'authorized' | 'denied';

interface CameraViewProps {
  ref: Ref<unknown>;
  outputs: { pixelFormat: string; onFrame(frame: object): void }[];
  onStarted(): void;
  onError(error: Error): void;
}

const mockPermission = { status: 'authorized', statusAfterPrompt: 'authorized', promptCount: 0 };
const mockView = { props: undefined as CameraViewProps | undefined };
const mockScanText = jest.fn();
const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockPermission.status;
    },
    async requestCameraPermission() {
      mockPermission.promptCount++;
      mockPermission.status = mockPermission.statusAfterPrompt;
    },
  },
  useFrameOutput: (options: object) => options,
  Camera(props: CameraViewProps) {
    mockView.props = props;
    mockUseImperativeHandle(props.ref, () => ({ controller: { setTorchMode: mockSetTorchMode } }));
    return null;
  },
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  useTextRecognition: () => ({ scanText: mockScanText }),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback: (...args: unknown[]) => void, ...args: unknown[]) => callback(...args),
}));

function renderCamera(isTorchOn = false) {
  const props = { isTorchOn, onText: jest.fn(), onError: jest.fn() };
  return { ...props, ...render(<camera.TextCamera {...props} />) };
}

function deliverFrame() {
  const frame = { dispose: jest.fn() };
  mockView.props?.outputs[0]?.onFrame(frame);
  return frame;
}

function setRecognition(resultText: string, x = 0): void {
  mockScanText.mockReturnValue({ resultText, blocks: [{ blockCornerPoints: [{ x, y: 0 }] }] });
}

beforeEach(() => {
  mockScanText.mockReset();
  mockSetTorchMode.mockReset().mockResolvedValue(undefined);
});

it.each<[PermissionStatus, PermissionStatus, string, number]>([
  ['authorized', 'authorized', 'granted', 0],
  ['denied', 'denied', 'blocked', 0],
  ['not-determined', 'authorized', 'granted', 1],
  ['not-determined', 'not-determined', 'denied', 1],
  ['not-determined', 'denied', 'blocked', 1],
])('maps the permission %s, then %s, to %s', async (status, statusAfterPrompt, expected, count) => {
  Object.assign(mockPermission, { status, statusAfterPrompt, promptCount: 0 });
  await expect(camera.requestPermission()).resolves.toBe(expected);
  expect(mockPermission.promptCount).toBe(count);
});

it('asks for the RGB frames that the recogniser can read', () => {
  renderCamera();
  expect(mockView.props?.outputs[0]?.pixelFormat).toBe('rgb');
});

it('reports a result once while the recogniser repeats it', () => {
  const { onText } = renderCamera();
  setRecognition('A\nB');
  deliverFrame();
  deliverFrame();
  expect(onText.mock.calls).toEqual([['A\nB']]);
});

it('reports equal text from another frame', () => {
  const { onText } = renderCamera();
  for (const x of [1, 2]) {
    setRecognition('A', x);
    deliverFrame();
  }
  expect(onText).toHaveBeenCalledTimes(2);
});

it('reports nothing for a frame without text', () => {
  const { onText } = renderCamera();
  setRecognition('');
  deliverFrame();
  expect(onText).not.toHaveBeenCalled();
});

it('reports to the latest onText', () => {
  const { rerender, onError } = renderCamera();
  const onText = jest.fn();
  rerender(<camera.TextCamera isTorchOn={false} onText={onText} onError={onError} />);
  setRecognition('A');
  deliverFrame();
  expect(onText).toHaveBeenCalledWith('A');
});

it('disposes of a scanned frame', () => {
  renderCamera();
  setRecognition('A');
  expect(deliverFrame().dispose).toHaveBeenCalledTimes(1);
});

it('reports a frame that it cannot read, and disposes of it', () => {
  const { onError } = renderCamera();
  mockScanText.mockImplementation(() => {
    throw new Error('NativeBuffers are only available on API 28 or higher!');
  });
  expect(deliverFrame().dispose).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports a camera error', () => {
  const { onError } = renderCamera();
  mockView.props?.onError(new Error('No back camera'));
  expect(onError).toHaveBeenCalledWith();
});

it('sets the torch only once the camera has started', async () => {
  renderCamera(true);
  expect(mockSetTorchMode).not.toHaveBeenCalled();
  await act(async () => mockView.props?.onStarted());
  expect(mockSetTorchMode.mock.calls).toEqual([['on']]);
});

it('reports no error for a camera without a torch', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
  const { onError } = renderCamera(true);
  await act(async () => mockView.props?.onStarted());
  expect(onError).not.toHaveBeenCalled();
});
