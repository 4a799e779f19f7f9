import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;
const MAX_REGULAR_FONT_SCALE = 1.5;

/** True on a short screen or with large text, where pictures shrink so that controls stay visible. */
export function useIsCompact(): boolean {
  const { height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
}
