import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardIllustration } from '@/components/common/CardIllustration';
import { Glow } from '@/components/common/Glow';
import { Header, PageTitle } from '@/components/common/Header';
import { Note } from '@/components/common/Note';
import { OptionCard } from '@/components/common/OptionCard';
import { Screen } from '@/components/common/Screen';
import { useIsCompact } from '@/hooks/useIsCompact';

export default function AccessRoute() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Screen hasGradient header={<Header />}>
      <PageTitle title={t('access.title')} subtitle={t('access.subtitle')} />
      {!isCompact && (
        <View className="grow items-center justify-center py-6">
          <Glow size={300} opacity={0.22} />
          <CardIllustration side="back" width={220} tiltDegrees={-6} />
        </View>
      )}
      <View className="gap-2">
        <OptionCard
          icon={ScanLine}
          title={t('access.scan')}
          subtitle={t('access.scanSubtitle')}
          onPress={() => router.navigate('/access/scan')}
        />
        <OptionCard
          icon={Keyboard}
          title={t('access.manual')}
          subtitle={t('access.manualSubtitle')}
          onPress={() => router.navigate('/access/manual')}
        />
        <Note icon={ShieldCheck} message={t('access.storage')} />
      </View>
    </Screen>
  );
}
