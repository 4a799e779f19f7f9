import { useTranslation } from 'react-i18next';

import { useSystemSheet } from '@/providers/appLockContexts';
import { useServices } from '@/providers/ServicesProvider';

/**
 * Returns a function that shows the biometric or passcode prompt. It passes without a prompt if the
 * phone no longer has a lock: removing one takes the passcode, and refusing would lock the owner
 * out of their documents.
 */
export function useOwnerCheck() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const runWithSystemSheet = useSystemSheet();

  return async function checkOwner(prompt: string): Promise<boolean> {
    if (!(await authenticator.isEnrolled())) return true;
    return runWithSystemSheet(() =>
      authenticator.authenticate({ prompt, cancel: t('common.cancel') }),
    );
  };
}
