import { haptics } from '@/services/device/haptics';

const mockVibrate = jest.fn(async (_pattern: string) => undefined);

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: (style: string) => mockVibrate(style),
  notificationAsync: (type: string) => mockVibrate(type),
}));

it.each([
  ['press', 'light'],
  ['cardContact', 'heavy'],
  ['success', 'success'],
  ['error', 'error'],
] as const)('plays %s as %s', (effect, expectedPattern) => {
  haptics.play(effect);
  expect(mockVibrate).toHaveBeenLastCalledWith(expectedPattern);
});
