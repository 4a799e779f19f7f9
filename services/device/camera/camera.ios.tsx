import { Camera as CameraModule, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPermission, TextCameraProps } from '@/services/interfaces';

import { fileStore } from '../files/fileStore';
import { waitFor } from '../promises';

const CAPTURE_INTERVAL_MS = 250;
/** A capture fails while the session starts or is interrupted, so one failure means nothing. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 20;

async function requestPermission(): Promise<CameraPermission> {
  // iOS shows its prompt only once.
  const { granted } = await CameraModule.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'blocked';
}

/** The text extractor takes only a file, and ignores its EXIF orientation. */
async function saveUprightFrame(view: CameraView): Promise<string> {
  const picture = await view.takePictureAsync({ pictureRef: true, shutterSound: false });
  const context = ImageManipulator.manipulate(picture);
  try {
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync().finally(() => image.release());
    return uri;
  } finally {
    context.release();
    picture.release();
  }
}

async function recognizeText(view: CameraView): Promise<string> {
  const frameUri = await saveUprightFrame(view);
  try {
    return (await extractTextFromImage(frameUri)).join('\n');
  } finally {
    await fileStore.delete(frameUri);
  }
}

function TextCamera({ isTorchOn, onText, onError }: TextCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportText = useEffectEvent((text: string) => onText(text));
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    const view = cameraRef.current;
    if (!isReady || !view) return;
    let isMounted = true;

    async function scanFrames(cameraView: CameraView) {
      let failureCount = 0;
      while (isMounted && failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
        const text = await recognizeText(cameraView).catch(() => undefined);
        failureCount = text === undefined ? failureCount + 1 : 0;
        if (isMounted && text) reportText(text);
        await waitFor(CAPTURE_INTERVAL_MS);
      }
      if (isMounted) reportError();
    }

    void scanFrames(view);
    return () => {
      isMounted = false;
    };
  }, [isReady]);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize="1920x1080"
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={() => setIsReady(true)}
      onMountError={() => onError()}
    />
  );
}

export const camera: Camera = {
  requestPermission,
  openSettings: () => Linking.openSettings(),
  TextCamera,
};
