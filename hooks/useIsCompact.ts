import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;

/** True on a short screen, where illustrations and spacing shrink so that controls stay visible. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
