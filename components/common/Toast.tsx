import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_DURATION_MS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { icon: CircleCheck, className: 'bg-accent' },
  info: { icon: Info, className: 'bg-foreground' },
  error: { icon: CircleAlert, className: 'bg-error' },
};

export interface ToastProps {
  message: string;
  tone: keyof typeof TONES;
}

export function Toast({ message, tone }: ToastProps) {
  const top = useSafeAreaInsets().top + 4;
  const { icon, className } = TONES[tone];
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      pointerEvents="none"
      style={{ position: 'absolute', top, left: 20, right: 20, alignItems: 'center' }}
    >
      <View
        role="alert"
        className={`max-w-full flex-row items-center gap-2 rounded-full px-5 py-3 ${className}`}
      >
        <Icon icon={icon} color="on-accent" size={20} />
        <Text variant="label" tone="on-accent" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
