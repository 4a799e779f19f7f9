import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components/common/Panel';
import type { TryCounter } from '@/core/card/types';
import { joinDetails } from '@/locales/formatters';

const MAX_BAR_COUNT = 6;

export function TriesRow({ label, counter }: { label: string; counter?: TryCounter }) {
  const { t } = useTranslation();
  if (!counter) return <DetailRow label={label} value={t('common.unavailable')} tone="muted" />;

  const { triesLeft, maxTries } = counter;
  if (triesLeft === 0)
    return <DetailRow label={label} value={t('card.status.blocked')} tone="error" />;

  const tries = t('common.triesLeft', { count: triesLeft });
  const barCount = maxTries ?? triesLeft;
  const filledClass = triesLeft === 1 ? 'bg-error' : 'bg-accent';
  const bars = barCount <= MAX_BAR_COUNT && (
    <View className="flex-row gap-1">
      {Array.from({ length: barCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 w-4 rounded-full ${index < triesLeft ? filledClass : 'bg-raised'}`}
        />
      ))}
    </View>
  );
  return (
    <DetailRow
      label={triesLeft === maxTries ? joinDetails(label, t('card.status.ok')) : label}
      value={tries}
      accessory={bars}
    />
  );
}
