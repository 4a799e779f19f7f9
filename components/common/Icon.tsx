import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 24, strokeWidth = 2 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={COLORS[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconDisc({ icon, color }: Pick<IconProps, 'icon' | 'color'>) {
  const fillClass = color === 'error' ? 'bg-error-tint' : 'bg-raised';
  return (
    <View className={`h-12 w-12 items-center justify-center rounded-full ${fillClass}`}>
      <Icon icon={icon} color={color} size={22} />
    </View>
  );
}

/** The leading icon of a row. A compact layout drops the disc, and gives its width to the text. */
export function RowIcon(props: Pick<IconProps, 'icon' | 'color'>) {
  return useIsCompact() ? <Icon {...props} /> : <IconDisc {...props} />;
}
