import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  hasDisc?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, hasDisc, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${hasDisc ? 'bg-raised' : ''}`}
    >
      <Icon icon={icon} color={isDisabled ? 'disabled' : 'foreground'} size={22} />
    </Touchable>
  );
}
