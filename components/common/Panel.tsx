import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { RowIcon } from './Icon';
import { Text } from './Text';

/** A rounded surface with a divider between each two children. */
export function Panel({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-[18px] py-1">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-raised" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  tone?: 'foreground' | 'muted' | 'error';
  accessory?: ReactNode;
}

export function DetailRow({ label, value, tone, accessory }: DetailRowProps) {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="subtitle" tone="muted">
          {label}
        </Text>
        <Text variant="value" tone={tone}>
          {value}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

interface TopicRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
}

export function TopicRow({ icon, iconColor = 'accent', title, message }: TopicRowProps) {
  return (
    <View accessible className="flex-row gap-3.5 py-4">
      <RowIcon icon={icon} color={iconColor} />
      <View className="flex-1 gap-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="subtitle" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
