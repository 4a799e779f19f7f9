import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/providers/appLockContexts';

/** Has the screen reader speak `message` each time it changes, but not behind the lock screen. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [isLocked, message]);
}
