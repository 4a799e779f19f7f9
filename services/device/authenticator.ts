import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '@/services/interfaces';

export const authenticator: Authenticator = {
  // isEnrolledAsync ignores the device passcode.
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: ({ prompt, cancel }) =>
    authenticateAsync({ promptMessage: prompt, cancelLabel: cancel }).then(
      (result) => result.success,
      // Android rejects while it has no activity to show the prompt in.
      () => false,
    ),
};
