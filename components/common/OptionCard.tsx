import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon, RowIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress(): void;
}

export function OptionCard({
  icon,
  title,
  subtitle,
  isDestructive,
  accessory,
  ...props
}: OptionCardProps) {
  const tone = isDestructive ? 'error' : 'foreground';

  return (
    <Touchable className="flex-row items-center gap-3.5 rounded-card bg-surface p-4" {...props}>
      <RowIcon icon={icon} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="option" tone={tone}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="chip" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory ?? <Icon icon={ChevronRight} color="muted" size={20} />}
    </Touchable>
  );
}
