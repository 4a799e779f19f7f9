import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useSettings } from '@/hooks/useSettings';

import { IsLockedContext, type RunWithSystemSheet, SystemSheetContext } from './appLockContexts';
import { useServices } from './ServicesProvider';

/** `starting` is locked with nothing mounted; `locked` keeps the hidden screens and their state. */
type LockState = 'starting' | 'locked' | 'unlocked';

/** Hides `children`, sheets and toasts included, while the app is locked or not in front. */
export function AppLockProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const { appLock, lockTimeoutSec } = useSettings();
  const [lockState, setLockState] = useState<LockState>(appLock ? 'starting' : 'unlocked');
  const [isCovered, setIsCovered] = useState(false);
  const backgroundUptimeMs = useRef<number>(undefined);
  const systemSheetCount = useRef(0);

  function hasTimeoutElapsed() {
    const startMs = backgroundUptimeMs.current;
    return startMs !== undefined && clock.getUptimeMs() - startMs >= lockTimeoutSec * 1000;
  }

  useAppStateChange((appState) => {
    if (appState === 'background') {
      backgroundUptimeMs.current ??= clock.getUptimeMs();
      setIsCovered(true);
    } else if (appState === 'inactive') {
      // iOS reports `inactive` for the app switcher, and also under the NFC and Face ID sheets.
      if (systemSheetCount.current === 0) setIsCovered(true);
    } else if (appState === 'active') {
      if (appLock && lockState === 'unlocked' && hasTimeoutElapsed()) {
        Keyboard.dismiss();
        setLockState('locked');
      }
      backgroundUptimeMs.current = undefined;
      setIsCovered(false);
    }
  });

  function unlockApp() {
    // Android's passcode prompt sends the app to the background; that time must not lock it again.
    // The timeout restarts rather than stops, because the app may stay in the background.
    if (backgroundUptimeMs.current !== undefined) backgroundUptimeMs.current = clock.getUptimeMs();
    setLockState('unlocked');
  }

  const [runWithSystemSheet] = useState<RunWithSystemSheet>(
    () =>
      async <Result,>(task: () => Promise<Result>) => {
        systemSheetCount.current += 1;
        try {
          return await task();
        } finally {
          systemSheetCount.current -= 1;
        }
      },
  );

  const isLocked = lockState !== 'unlocked';
  return (
    <SystemSheetContext value={runWithSystemSheet}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        pointerEvents={isLocked ? 'none' : 'auto'}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        <IsLockedContext value={isLocked}>{lockState !== 'starting' && children}</IsLockedContext>
      </View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
      {isCovered && !isLocked && <PrivacyCover />}
    </SystemSheetContext>
  );
}
