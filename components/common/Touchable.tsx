import { Pressable, type PressableProps } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** The base of every control: a role, a pressed state and a light haptic. */
export function Touchable({ onPress, className = '', ...props }: TouchableProps) {
  const { haptics } = useServices();

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={() => {
        haptics.play('press');
        onPress();
      }}
      {...props}
    />
  );
}
