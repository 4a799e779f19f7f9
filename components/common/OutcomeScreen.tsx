import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Icon } from './Icon';
import { Screen } from './Screen';
import { Text } from './Text';

const RING_CLASSES = {
  accent: 'border-accent',
  foreground: 'border-foreground',
  error: 'border-error',
};

export interface OutcomeScreenProps {
  icon: LucideIcon;
  tone: keyof typeof RING_CLASSES;
  title: string;
  message: string;
  header?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** The end of an operation: an icon, the outcome, its details and the next actions. */
export function OutcomeScreen(props: OutcomeScreenProps) {
  const { icon, tone, title, message, header, footer, children } = props;
  const isCompact = useIsCompact();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen hasGradient header={header} footer={footer}>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={{ flexGrow: 1, justifyContent: 'center' }}
      >
        <View className={`items-center gap-2 ${isCompact ? 'py-4' : 'py-7'}`}>
          <View
            className={`mb-3 items-center justify-center rounded-full border-4 ${isCompact ? 'h-16 w-16' : 'h-20 w-20'} ${RING_CLASSES[tone]}`}
          >
            <Icon icon={icon} color={tone} size={isCompact ? 28 : 36} />
          </View>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'resultTitle'}
            className="text-center"
          >
            {title}
          </Text>
          <Text variant="subtitle" tone="secondary" className="px-2 text-center">
            {message}
          </Text>
        </View>
        <View className={`gap-3 ${isCompact ? '' : 'pb-12'}`}>{children}</View>
      </Animated.View>
    </Screen>
  );
}
