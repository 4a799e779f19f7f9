import { type ColorName, COLORS } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(name: ColorName): { channels: number[]; alpha: number } {
  const value: string = COLORS[name];
  if (value.startsWith('#')) return { channels: [...Buffer.from(value.slice(1), 'hex')], alpha: 1 };
  const numbers = value.match(/[\d.]+/g)!.map(Number);
  return { channels: numbers.slice(0, 3), alpha: numbers[3]! };
}

/** The relative luminance of `layers`, bottom first (WCAG 2.2, "relative luminance"). */
function getLuminance(layers: ColorName[]): number {
  const channels = layers
    .map(parseColor)
    .reduce(
      (below, { channels: above, alpha }) =>
        below.map((value, index) => above[index]! * alpha + value * (1 - alpha)),
      [0, 0, 0],
    );
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

it.each<[ColorName, ColorName[]]>([
  ['muted', ['gradient', 'surface']],
  ['muted', ['input']],
  ['muted', ['disabled']],
  ['secondary', ['paper', 'camera-mask', 'camera-panel']],
  ['foreground', ['gradient', 'raised']],
  ['accent', ['surface', 'accent-tint']],
  ['error', ['gradient', 'surface', 'error-tint']],
  ['on-accent', ['accent']],
  ['on-accent', ['error']],
  ['on-accent', ['destructive']],
])('%s text on %j has a contrast of at least 4.5', (text, background) => {
  const luminances = [getLuminance([...background, text]), getLuminance(background)];

  const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
