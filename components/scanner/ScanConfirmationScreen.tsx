import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardIllustration } from '@/components/common/CardIllustration';
import { Header, PageTitle } from '@/components/common/Header';
import { DetailRow, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { fromMrzBirthDate, fromMrzExpiryDate } from '@/core/mrz/dates';
import type { MrzAccessKey } from '@/core/mrz/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFinishAccessSetup } from '@/hooks/useFinishAccessSetup';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatDate } from '@/locales/formatters';
import { useServices } from '@/providers/ServicesProvider';

interface ScanConfirmationScreenProps {
  accessKey: MrzAccessKey;
  onRescan(): void;
}

export function ScanConfirmationScreen({ accessKey, onRescan }: ScanConfirmationScreenProps) {
  const { t, i18n } = useTranslation();
  const currentDate = useServices().clock.getCurrentDate();
  const finishSetup = useFinishAccessSetup();
  const isCompact = useIsCompact();
  useAnnouncement(t('scanner.confirmTitle'));

  const birthDate = fromMrzBirthDate(accessKey.birthDate, currentDate);
  const expiryDate = fromMrzExpiryDate(accessKey.expiryDate, currentDate);
  const footer = (
    <>
      <Button
        label={t('common.confirm')}
        isBusy={finishSetup.isPending}
        onPress={() => finishSetup.runAction(accessKey)}
      />
      <Button variant="secondary" label={t('scanner.rescan')} onPress={onRescan} />
    </>
  );

  return (
    <Screen hasGradient header={<Header />} footer={footer}>
      <PageTitle title={t('scanner.confirmTitle')} subtitle={t('scanner.confirmSubtitle')} />
      {!isCompact && (
        <View className="items-center pb-6 pt-2">
          <CardIllustration side="back" width={200} tiltDegrees={-4} />
        </View>
      )}
      <Panel>
        <DetailRow label={t('access.documentNumber')} value={accessKey.documentNumber} />
        <DetailRow label={t('access.birthDate')} value={formatDate(i18n, birthDate)} />
        <DetailRow label={t('access.expiryDate')} value={formatDate(i18n, expiryDate)} />
      </Panel>
    </Screen>
  );
}
