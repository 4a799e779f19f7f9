import { createContext, use } from 'react';

import { createRequiredContext } from './createRequiredContext';

/** Runs `task` without the privacy cover that the system sheet which it opens would cause. */
export type RunWithSystemSheet = <Result>(task: () => Promise<Result>) => Promise<Result>;

export const [SystemSheetContext, useSystemSheet] =
  createRequiredContext<RunWithSystemSheet>('AppLockProvider');

export const IsLockedContext = createContext(false);

/** True in a component that is mounted behind the lock screen. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
