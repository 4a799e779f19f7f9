import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-14 bg-accent', tone: 'on-accent' },
  secondary: { className: 'min-h-14 bg-raised', tone: 'foreground' },
  destructive: { className: 'min-h-14 bg-destructive', tone: 'on-accent' },
  disabled: { className: 'min-h-14 bg-disabled', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

const MIN_ROW_BUTTON_WIDTH = 120;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: LucideIcon;
  hasSmallLabel?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hasSmallLabel = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const { className, tone } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`grow flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${className}`}
    >
      {isBusy ? (
        <Spinner color={tone} />
      ) : (
        <>
          {icon && <Icon icon={icon} color={tone} size={hasSmallLabel ? 18 : 20} />}
          <Text
            variant={hasSmallLabel ? 'label' : 'value'}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function TextButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <Touchable onPress={onPress} className="min-h-11 items-center justify-center px-2">
      <Text variant="subtitle" tone="accent" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Equal buttons side by side, which stack when the screen is narrow or the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_ROW_BUTTON_WIDTH * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
