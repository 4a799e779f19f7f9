import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { CameraProblemScreen } from '@/components/scanner/CameraProblemScreen';
import { ScanConfirmationScreen } from '@/components/scanner/ScanConfirmationScreen';
import { ScannerScreen } from '@/components/scanner/ScannerScreen';
import type { MrzAccessKey } from '@/core/mrz/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useServices } from '@/providers/ServicesProvider';

export default function ScanRoute() {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const openSettings = useAsyncAction(() => camera.openSettings());
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scannedKey, setScannedKey] = useState<MrzAccessKey>();

  if (!permission) {
    return (
      <Screen header={<Header />}>
        <LoadingState label={t('common.loading')} />
      </Screen>
    );
  }
  if (permission === 'denied') {
    return (
      <CameraProblemScreen
        cause="denied"
        actionLabel={t('scanner.allow')}
        onAction={requestPermission}
      />
    );
  }
  if (permission === 'blocked') {
    return (
      <CameraProblemScreen
        cause="denied"
        actionLabel={t('scanner.openSettings')}
        onAction={openSettings.runAction}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraProblemScreen
        cause="failed"
        actionLabel={t('common.retry')}
        onAction={() => setHasCameraFailed(false)}
      />
    );
  }
  return scannedKey ? (
    <ScanConfirmationScreen accessKey={scannedKey} onRescan={() => setScannedKey(undefined)} />
  ) : (
    <ScannerScreen onScan={setScannedKey} onError={() => setHasCameraFailed(true)} />
  );
}
