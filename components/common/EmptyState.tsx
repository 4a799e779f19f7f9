import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';

import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isCompact = useIsCompact();

  return (
    <View className={`grow items-center justify-center gap-1 px-6 ${isCompact ? '' : 'py-6'}`}>
      {!isCompact && <IconDisc icon={icon} color="muted" />}
      <Text variant="rowTitle" className="pt-2 text-center">
        {title}
      </Text>
      {message && (
        <Text variant="subtitle" tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
