import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, PageTitle } from '@/components/common/Header';
import { OptionCard } from '@/components/common/OptionCard';
import { Screen } from '@/components/common/Screen';

const CARD_SERVICES = [
  { name: 'read', icon: IdCard, href: '/card/read' },
  { name: 'status', icon: Activity, href: '/card/status' },
  { name: 'activate', icon: BadgeCheck, href: '/card/activate' },
  { name: 'changePin', icon: KeyRound, href: '/card/change-pin' },
  { name: 'unblockPin', icon: LockOpen, href: '/card/unblock-pin' },
] as const;

export default function CardServicesRoute() {
  const { t } = useTranslation();

  return (
    <Screen hasGradient header={<Header />}>
      <PageTitle title={t('card.title')} subtitle={t('card.subtitle')} />
      <View className="gap-2">
        {CARD_SERVICES.map(({ name, icon, href }) => (
          <OptionCard
            key={name}
            icon={icon}
            title={t(`card.${name}.title`)}
            subtitle={t(`card.${name}.subtitle`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </View>
    </Screen>
  );
}
