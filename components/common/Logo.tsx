import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';
import { COLORS } from '@/constants/theme';

import { Glow } from './Glow';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_PATH} fill={COLORS['on-accent']} />
    </Svg>
  );
}

/** The logo on its accent tile, as on the home screen of the phone. */
export function AppIcon() {
  return (
    <View aria-hidden className="items-center self-center">
      <Glow size={190} opacity={0.34} />
      <View className="h-[88px] w-[88px] items-center justify-center rounded-sheet bg-accent">
        <Logo size={54} />
      </View>
    </View>
  );
}
