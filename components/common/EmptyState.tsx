import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-6">
      <IconDisc icon={icon} color="muted" />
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
