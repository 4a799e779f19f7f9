import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useIsCompact } from '@/hooks/useIsCompact';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
  onBack?(): void;
}

/** A back arrow, with an optional centred title and an optional icon button on the right. */
export function Header({ title, action, onBack = goBack }: HeaderProps) {
  const { t } = useTranslation();

  return (
    <View className="min-h-[52px] flex-row items-center px-2.5">
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
      {title && (
        <Text role="heading" variant="rowTitle" className="flex-1 text-center">
          {title}
        </Text>
      )}
      <View className="w-11">{action}</View>
    </View>
  );
}

/** The large left title that follows a Header without a title. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const isCompact = useIsCompact();

  return (
    <View className={`gap-1.5 ${isCompact ? 'pb-1' : 'pb-3 pt-1'}`}>
      <Text role="heading" variant={isCompact ? 'resultTitle' : 'stepTitle'}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="subtitle" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
