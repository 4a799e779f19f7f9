import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';
import { useLoopProgress } from '@/hooks/useLoopProgress';

const ROTATION_DURATION_MS = 900;

export function Spinner({ color = 'accent', size = 24 }: { color?: ColorName; size?: number }) {
  const progress = useLoopProgress(ROTATION_DURATION_MS);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, rotation]}>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Circle cx={12} cy={12} r={10.5} stroke={COLORS[color]} strokeWidth={2.5} opacity={0.18} />
        <Path
          d="M12 1.5a10.5 10.5 0 0 1 7.4 17.9"
          stroke={COLORS[color]}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
