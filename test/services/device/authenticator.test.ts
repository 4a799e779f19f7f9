import { authenticator } from '@/services/device/authenticator';

const mockGetEnrolledLevel = jest.fn();
const mockAuthenticate = jest.fn();

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: () => mockGetEnrolledLevel(),
  authenticateAsync: (options: object) => mockAuthenticate(options),
}));

const LABELS = { prompt: 'Otključaj', cancel: 'Otkaži' };

it.each([
  ['nothing', 0, false],
  ['only a passcode', 1, true],
  ['a biometric', 3, true],
])('reports the enrolment with %s set up', async (_name, level, expected) => {
  mockGetEnrolledLevel.mockResolvedValue(level);
  await expect(authenticator.isEnrolled()).resolves.toBe(expected);
});

it('shows the given labels and leaves the passcode fallback on', async () => {
  mockAuthenticate.mockResolvedValue({ success: true });
  await authenticator.authenticate(LABELS);
  expect(mockAuthenticate).toHaveBeenLastCalledWith({
    promptMessage: 'Otključaj',
    cancelLabel: 'Otkaži',
  });
});

it.each([{ success: true }, { success: false, error: 'user_cancel' }])(
  'resolves $success for the result %j',
  async (result) => {
    mockAuthenticate.mockResolvedValue(result);
    await expect(authenticator.authenticate(LABELS)).resolves.toBe(result.success);
  },
);

it('resolves false if the prompt cannot be shown', async () => {
  mockAuthenticate.mockRejectedValue(new Error('The current activity is no longer available'));
  await expect(authenticator.authenticate(LABELS)).resolves.toBe(false);
});
