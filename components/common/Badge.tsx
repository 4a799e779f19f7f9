import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-raised', iconColor: 'accent', textTone: 'foreground' },
  accent: { className: 'bg-accent-tint', iconColor: 'accent', textTone: 'accent' },
  error: { className: 'bg-error-tint', iconColor: 'error', textTone: 'error' },
} as const;

interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone?: keyof typeof TONES;
  /** Shortens the label to one line, for a file name. */
  isSingleLine?: boolean;
}

export function Badge({ icon, label, tone = 'neutral', isSingleLine }: BadgeProps) {
  const { className, iconColor, textTone } = TONES[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-2 self-center rounded-full px-3.5 py-[7px] ${className}`}
    >
      <Icon icon={icon} color={iconColor} size={16} />
      <Text
        variant="chip"
        tone={textTone}
        numberOfLines={isSingleLine ? 1 : undefined}
        ellipsizeMode="middle"
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
