import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/common/Header';
import { AppIcon } from '@/components/common/Logo';
import { OptionCard } from '@/components/common/OptionCard';
import { Panel, TopicRow } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useShareDiagnostics } from '@/hooks/useSharing';
import { useServices } from '@/providers/ServicesProvider';

export default function AboutRoute() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const shareDiagnostics = useShareDiagnostics();

  return (
    <Screen hasGradient header={<Header title={t('about.title')} />}>
      <View className="items-center pb-2 pt-12">
        <AppIcon />
        <Text variant="resultTitle" className="pt-4">
          {t('common.appName')}
        </Text>
        <Text variant="subtitle" tone="muted">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <View className="gap-2">
        <Panel>
          <TopicRow
            icon={ShieldCheck}
            title={t('about.privacyTitle')}
            message={t('about.privacyMessage')}
          />
          <TopicRow icon={Clock} title={t('about.timeTitle')} message={t('about.timeMessage')} />
        </Panel>
        <OptionCard
          icon={Stethoscope}
          title={t('about.diagnostics')}
          subtitle={t('about.diagnosticsSubtitle')}
          onPress={shareDiagnostics}
        />
        <OptionCard
          icon={Scale}
          title={t('about.licences')}
          subtitle={t('about.licencesSubtitle')}
          onPress={() => router.navigate('/settings/licences')}
        />
      </View>
    </Screen>
  );
}
