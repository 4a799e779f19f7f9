import { parseISO } from 'date-fns/parseISO';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { DetailRow, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/locales/formatters';
import type { CardReading } from '@/services/card/types';

export function ReadingScreen({ reading }: { reading: CardReading }) {
  const { t, i18n } = useTranslation();
  useAnnouncement(t('tap.canRemove'));

  const formatDay = (isoDate?: string) => isoDate && formatDate(i18n, parseISO(isoDate));
  const fields = [
    { label: t('card.read.givenNames'), value: reading.givenNames },
    { label: t('card.read.surname'), value: reading.surname },
    { label: t('card.read.personalNumber'), value: reading.personalNumber },
    { label: t('access.documentNumber'), value: reading.documentNumber },
    { label: t('access.birthDate'), value: formatDay(reading.birthDate) },
    { label: t('access.expiryDate'), value: formatDay(reading.expiryDate) },
    { label: t('card.read.generation'), value: t(`card.read.generations.${reading.generation}`) },
  ];

  return (
    <Screen
      header={<Header title={t('card.read.title')} />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <Panel>
        <View className="items-center gap-3.5 py-5">
          <Photo uri={reading.photoUri} />
          <Badge icon={ShieldCheck} label={t('card.read.notSaved')} />
        </View>
        {fields.map(({ label, value }) => (
          <DetailRow
            key={label}
            label={label}
            value={value ?? t('common.unavailable')}
            tone={value ? 'foreground' : 'muted'}
          />
        ))}
      </Panel>
    </Screen>
  );
}

function Photo({ uri }: { uri?: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  return uri && !hasFailed ? (
    <Image
      accessible
      role="img"
      aria-label={t('card.read.photo')}
      source={{ uri }}
      className="h-40 w-[124px] rounded-note"
      onError={() => setHasFailed(true)}
    />
  ) : (
    <View className="min-h-40 min-w-[124px] items-center justify-center gap-2 rounded-note bg-raised p-3">
      <Icon icon={UserRound} color="muted" size={40} />
      <Text variant="caption" tone="secondary" className="text-center">
        {t('card.read.noPhoto')}
      </Text>
    </View>
  );
}
