import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatFileProgress } from '@/locales/progressText';
import type { CardProgress, CardStep } from '@/services/card/types';

export interface StepListProps {
  steps: CardStep[];
  progress: CardProgress;
}

export function StepList({ steps, progress }: StepListProps) {
  const { t, i18n } = useTranslation();
  const currentIndex = steps.indexOf(progress.step);
  const spacingClass = useIsCompact() ? 'gap-1 py-2.5' : 'gap-3 py-4';

  return (
    <View className={`rounded-card bg-surface px-[18px] ${spacingClass}`}>
      {steps.map((step, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        const label = t(`tap.steps.${step}`);
        return (
          <View
            key={step}
            accessible
            aria-label={isDone ? t('tap.stepDone', { step: label }) : label}
            aria-busy={isCurrent}
            className="flex-row items-center gap-4"
          >
            {isCurrent ? <Spinner /> : <StepMark isDone={isDone} />}
            <Text
              variant={isCurrent ? 'value' : 'body'}
              tone={isDone || isCurrent ? 'foreground' : 'muted'}
              className="flex-1"
            >
              {label}
            </Text>
            {isCurrent && (
              <Text variant="label" tone="accent">
                {formatFileProgress(i18n, progress)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

function StepMark({ isDone }: { isDone: boolean }) {
  return isDone ? (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
      <Icon icon={Check} color="on-accent" size={15} strokeWidth={2.5} />
    </View>
  ) : (
    <View className="h-6 w-6 rounded-full border border-outline" />
  );
}
