import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useSettings } from '@/hooks/useSettings';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

/** Runs `task` without the privacy cover that the system sheet which it opens would cause. */
type RunWithSystemSheet = <Result>(task: () => Promise<Result>) => Promise<Result>;

const [SystemSheetContext, useSystemSheet] =
  createRequiredContext<RunWithSystemSheet>('AppLockProvider');
export { useSystemSheet };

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

  function unlock() {
    // Android's passcode prompt sends the app to the background; that time must not lock it again.
    backgroundUptimeMs.current = undefined;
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
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        {lockState !== 'starting' && children}
      </View>
      {isLocked && <LockScreen onUnlock={unlock} />}
      {isCovered && !isLocked && <PrivacyCover />}
    </SystemSheetContext>
  );
}
