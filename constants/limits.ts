export const MAX_FILE_SIZE_MIB = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MIB * 1024 * 1024;
export const MAX_BATCH_FILE_COUNT = 20;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const PUK_LENGTH = 8;
/** The issuer's desktop tool sets secrets of up to 20 characters, letters included. */
export const MAX_TEXT_SECRET_LENGTH = 20;
export const CAN_LENGTH = 6;

export const CARD_DISCOVERY_TIMEOUT_MS = 60_000;
export const CARD_RECONNECT_TIMEOUT_MS = 3_000;
export const DEFAULT_LOCK_TIMEOUT_SEC = 60;
