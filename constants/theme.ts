/** Design tokens. tailwind.config.js reads them, so each one is also a class name. */
export const COLORS = {
  background: '#000000',
  foreground: '#FFFFFF',
  secondary: 'rgba(255,255,255,0.7)',
  muted: 'rgba(255,255,255,0.6)',
  accent: '#FFE66C',
  'accent-light': '#FFF2A8',
  'accent-dark': '#E5C83F',
  'accent-tint': 'rgba(255,230,108,0.12)',
  'on-accent': '#000000',
  surface: 'rgba(255,255,255,0.05)',
  raised: 'rgba(255,255,255,0.1)',
  outline: 'rgba(255,255,255,0.36)',
  chip: '#181818',
  input: '#151515',
  disabled: '#242424',
  error: '#FF6B6B',
  'error-tint': 'rgba(255,107,107,0.12)',
  destructive: '#FF3B30',
  gradient: '#1A170B',
  backdrop: 'rgba(44,44,44,0.74)',
  'camera-mask': 'rgba(0,0,0,0.4)',
  'camera-panel': 'rgba(0,0,0,0.72)',
  paper: '#FFFFFF',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  display: 'FunnelDisplay_700Bold',
  sora: 'Sora_400Regular',
  'sora-medium': 'Sora_500Medium',
  'sora-semibold': 'Sora_600SemiBold',
} as const;

export const RADII = { field: 12, note: 16, card: 22, sheet: 24, panel: 40 } as const;

export const FADE_DURATION_MS = 300;
export const PULSE_DURATION_MS = 2_000;
export const TOAST_DURATION_MS = 3_000;

/** ISO/IEC 7810 ID-1: 85.60 × 53.98 mm. */
export const CARD_ASPECT_RATIO = 85.6 / 53.98;
