import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';

interface PagerProps {
  unit: 'Page' | 'Document';
  /** Counts from 1. */
  itemNumber: number;
  itemCount: number;
  onChange(itemNumber: number): void;
  children: ReactNode;
}

export function Pager({ unit, itemNumber, itemCount, onChange, children }: PagerProps) {
  const { t } = useTranslation();

  return (
    <View className="-mx-2 flex-row items-center justify-between py-1">
      <IconButton
        icon={ChevronLeft}
        label={t(`placement.previous${unit}`)}
        isDisabled={itemNumber === 1}
        onPress={() => onChange(itemNumber - 1)}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        icon={ChevronRight}
        label={t(`placement.next${unit}`)}
        isDisabled={itemNumber === itemCount}
        onPress={() => onChange(itemNumber + 1)}
      />
    </View>
  );
}
