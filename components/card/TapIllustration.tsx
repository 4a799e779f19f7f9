import Nfc from 'lucide-react-native/icons/nfc';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CardIllustration } from '@/components/common/CardIllustration';
import { Icon } from '@/components/common/Icon';
import { ANTENNA_POSITION } from '@/constants/antenna';
import { COLORS, PULSE_DURATION_MS } from '@/constants/theme';
import { useLoopProgress } from '@/hooks/useLoopProgress';

/** A card behind a phone, at the height of this platform's antenna, in a pulsing glow. */
export function TapIllustration({ size }: { size: number }) {
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulse = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.55, 1]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [1, 0.88, 1]) }],
  }));

  const isAtTop = ANTENNA_POSITION === 'top';
  const disc = {
    position: 'absolute',
    borderRadius: size,
    backgroundColor: COLORS['accent-tint'],
  } as const;
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[disc, { width: size, height: size }, pulse]} />
      <View style={[disc, { width: size * 0.74, height: size * 0.74 }]} />
      <View className="absolute" style={{ left: size * 0.36, top: size * (isAtTop ? 0.06 : 0.27) }}>
        <CardIllustration width={size * 0.64} tiltDegrees={12} />
      </View>
      <View
        className={`absolute items-center border-[3px] border-foreground bg-input ${isAtTop ? 'pt-3' : 'justify-center'}`}
        style={{
          left: size * 0.15,
          width: size * 0.42,
          height: size * 0.82,
          borderRadius: size * 0.1,
        }}
      >
        <Icon icon={Nfc} color="accent" size={size * 0.17} />
      </View>
    </View>
  );
}
