import { router } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { createMrzScanner } from '@/core/mrz/mrzScanner';
import type { MrzAccessKey } from '@/core/mrz/types';
import { goBack } from '@/hooks/navigation';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsLocked } from '@/providers/appLockContexts';
import { useServices } from '@/providers/ServicesProvider';

import { CardGuide } from './CardGuide';

interface ScannerScreenProps {
  onScan(accessKey: MrzAccessKey): void;
  onError(): void;
}

export function ScannerScreen({ onScan, onError }: ScannerScreenProps) {
  const { t } = useTranslation();
  const { camera, clock, haptics } = useServices();
  const isLocked = useIsLocked();
  const paddingTop = useSafeAreaInsets().top + 8;
  const paddingBottom = useBottomPadding();
  const [scanFrame] = useState(() => createMrzScanner(clock.getCurrentDate()));
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleText(text: string) {
    const accessKey = scanFrame(text);
    if (!accessKey) return;
    haptics.play('success');
    onScan(accessKey);
  }

  return (
    <View className="flex-1 bg-background">
      <View aria-hidden className="absolute inset-0">
        {!isLocked && (
          <camera.TextCamera isTorchOn={isTorchOn} onText={handleText} onError={onError} />
        )}
      </View>
      <CardGuide />
      <View className="flex-1 justify-between px-5" style={{ paddingTop, paddingBottom }}>
        <View className="flex-row justify-between">
          <View className="rounded-full bg-camera-panel">
            <IconButton icon={X} label={t('common.close')} onPress={goBack} />
          </View>
          <View className="rounded-full bg-camera-panel">
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
        <View className="gap-1 rounded-card bg-camera-panel px-4 pb-1 pt-4">
          <Text role="heading" variant="rowTitle" className="text-center">
            {t('scanner.instruction')}
          </Text>
          <Text variant="subtitle" tone="secondary" className="text-center">
            {t('scanner.hint')}
          </Text>
          <TextButton label={t('access.manual')} onPress={() => router.replace('/access/manual')} />
        </View>
      </View>
    </View>
  );
}
