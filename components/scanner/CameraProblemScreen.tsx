import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { OutcomeScreen } from '@/components/common/OutcomeScreen';

interface CameraProblemScreenProps {
  cause: 'denied' | 'failed';
  actionLabel: string;
  onAction(): void;
}

export function CameraProblemScreen({ cause, actionLabel, onAction }: CameraProblemScreenProps) {
  const { t } = useTranslation();

  return (
    <OutcomeScreen
      icon={CameraOff}
      tone="foreground"
      title={t(`scanner.${cause}Title`)}
      message={t(`scanner.${cause}Message`)}
      header={<Header />}
      footer={
        <>
          <Button label={t('access.manual')} onPress={() => router.replace('/access/manual')} />
          <Button variant="secondary" label={actionLabel} onPress={onAction} />
        </>
      }
    />
  );
}
