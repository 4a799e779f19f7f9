/** Failures that depend on exact timing or on a fault, and so cannot be set up as a card state. */
export const FORCED_ERROR_CODES = [
  'cardRemoved',
  'communicationError',
  'verifyInterrupted',
  'changeInterrupted',
  'newPinRejected',
  'readFailed',
  'unexpected',
] as const;
