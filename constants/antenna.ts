import { Platform } from 'react-native';

export type AntennaPosition = 'top' | 'back';

/** The NFC antenna is at the top edge of an iPhone, and mid-back on most Android phones. */
export const ANTENNA_POSITION: AntennaPosition = Platform.OS === 'ios' ? 'top' : 'back';
