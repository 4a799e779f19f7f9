import { useCallback, useEffect, useState } from 'react';

import { useSystemSheet } from '@/providers/appLockContexts';
import { useServices } from '@/providers/ServicesProvider';
import type { CameraPermission } from '@/services/interfaces';

import { useAppStateChange } from './useAppStateChange';

/** Asks on mount. `permission` is undefined until the system answers. */
export function useCameraPermission() {
  const { camera } = useServices();
  const runWithSystemSheet = useSystemSheet();
  const [permission, setPermission] = useState<CameraPermission>();

  const requestPermission = useCallback(
    () =>
      void runWithSystemSheet(() => camera.requestPermission()).then(setPermission, () =>
        setPermission('denied'),
      ),
    [camera, runWithSystemSheet],
  );
  useEffect(() => requestPermission(), [requestPermission]);

  // The user may return from the system settings. A blocked permission shows no prompt.
  useAppStateChange((appState) => {
    if (appState === 'active' && permission === 'blocked') requestPermission();
  });

  return { permission, requestPermission };
}
