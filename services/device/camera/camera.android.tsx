import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  type CameraRef,
  Camera as CameraView,
  CommonResolutions,
  type Frame,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, CameraPermission, TextCameraProps } from '@/services/interfaces';

import { ignoreRejection } from '../promises';

const RECOGNITION_OPTIONS = { language: 'latin', frameSkipThreshold: 3 } as const;

async function requestPermission(): Promise<CameraPermission> {
  // "not-determined" includes a refusal after which Android still shows its prompt.
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' ? 'denied' : 'blocked';
}

function useTextOutput(props: TextCameraProps) {
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const latestProps = useRef(props);
  const lastResultKey = useRef('');
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  // The recogniser repeats its last result until the next one is ready, and a repeat must not
  // count as a second frame that agrees. A new result differs at least in its geometry.
  const reportText = useCallback((text: string, geometry: string) => {
    const resultKey = text + geometry;
    if (resultKey === lastResultKey.current) return;
    lastResultKey.current = resultKey;
    latestProps.current.onText(text);
  }, []);

  const reportError = useCallback(() => latestProps.current.onError(), []);

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const { resultText, blocks } = scanText(frame);
        if (resultText) {
          const geometry = JSON.stringify(blocks.map((block) => block.blockCornerPoints));
          scheduleOnRN(reportText, resultText, geometry);
        }
      } catch {
        // Frames have no native buffer before Android 9.
        scheduleOnRN(reportError);
      } finally {
        frame.dispose();
      }
    },
    [scanText, reportText, reportError],
  );

  return useFrameOutput({
    // The recogniser reads RGBA buffers only.
    pixelFormat: 'rgb',
    targetResolution: CommonResolutions.FHD_16_9,
    onFrame,
    // The default handler logs a warning for each frame that arrives during a scan.
    onFrameDropped: () => undefined,
  });
}

function TextCamera(props: TextCameraProps) {
  const { isTorchOn, onError } = props;
  const textOutput = useTextOutput(props);
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);

  // The torchMode prop would call onError before the camera starts, and on one without a torch.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isStarted && controller) {
      void ignoreRejection(controller.setTorchMode(isTorchOn ? 'on' : 'off'));
    }
  }, [isStarted, isTorchOn]);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      orientationSource="interface"
      outputs={[textOutput]}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={() => onError()}
    />
  );
}

export const camera: Camera = {
  requestPermission,
  openSettings: () => Linking.openSettings(),
  TextCamera,
};
