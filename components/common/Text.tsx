import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  stepTitle: 'font-display text-[36px] leading-[42px]',
  resultTitle: 'font-display text-[28px] leading-[34px]',
  title: 'font-display text-[24px] leading-[30px]',
  rowTitle: 'font-display text-[18px] leading-[23px]',
  body: 'font-sora text-[16px] leading-[23px]',
  option: 'font-sora-medium text-[16px] leading-[22px]',
  value: 'font-sora-semibold text-[16px] leading-[22px]',
  subtitle: 'font-sora text-[14px] leading-[20px]',
  label: 'font-sora-semibold text-[14px] leading-[18px]',
  chip: 'font-sora text-[13px] leading-[18px]',
  caption: 'font-sora text-[12px] leading-[17px]',
  keypad: 'font-sora-medium text-[28px] leading-[36px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  error: 'text-error',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

/** Text scales to 200%. Large faces scale less, as the systems' own do, so that words fit a line. */
export const MAX_FONT_SCALE = 2;
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  stepTitle: 1.2,
  resultTitle: 1.4,
  title: 1.5,
  keypad: 1.4,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
