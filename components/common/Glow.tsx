import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

/** A radial accent gradient, centred behind its siblings. */
export function Glow({ size, opacity }: { size: number; opacity: number }) {
  const gradientId = useId();

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View style={{ width: size, height: size }}>
        <Svg width={size} height={size}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={COLORS.accent} stopOpacity={opacity} />
              <Stop offset={0.45} stopColor={COLORS.accent} stopOpacity={opacity * 0.36} />
              <Stop offset={1} stopColor={COLORS.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={size} height={size} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
