export const PDF_ERROR_CODES = [
  'notPdf',
  'protected',
  'tooLarge',
  'certified',
  'dynamicForm',
  'damaged',
] as const;

export const CARD_ERROR_CODES = [
  // Transport
  'nfcUnavailable',
  'nfcDisabled',
  'timeout',
  'cancelled',
  'cardRemoved',
  /** A response was malformed or failed its MAC. */
  'communicationError',

  // Secure channel and discovery
  'accessMismatch',
  /** The card needs the MRZ password, and the CAN is saved. */
  'mrzRequired',
  /** The card needs the CAN, and the MRZ password is saved. */
  'canRequired',
  'unsupportedCard',

  // Secrets. The wrong* codes carry `triesLeft` if the card reports it.
  'wrongPin',
  'wrongPuk',
  'wrongActivationCode',
  /** One try is left and `isLastTryConfirmed` was false, so nothing was sent. */
  'lastPinTry',
  'lastPukTry',
  'lastActivationTry',
  'pinBlocked',
  'pukBlocked',
  'activationBlocked',
  /** VERIFY got no valid response, so a try may have been spent. */
  'verifyInterrupted',
  /** The command that sets a PIN got no valid response, so either PIN may be valid. */
  'changeInterrupted',
  /** Carries `minLength`. Nothing was sent. */
  'newPinTooShort',
  'newPinRejected',

  // Certificate and signature
  'notActivated',
  'alreadyActivated',
  'noSigningCertificate',
  'certificateExpired',
  'certificateNotYetValid',
  'invalidSignature',
] as const;

const SYSTEM_ERROR_CODES = ['readFailed', 'writeFailed', 'unexpected'] as const;

export const ERROR_CODES = [...PDF_ERROR_CODES, ...CARD_ERROR_CODES, ...SYSTEM_ERROR_CODES];

export type ErrorCode = (typeof ERROR_CODES)[number];

export interface ErrorDetails {
  triesLeft?: number;
  minLength?: number;
}

/** Every failure that reaches a screen. `message` is for developers and never holds a secret. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, options: ErrorDetails & { cause?: unknown } = {}) {
    const { cause, ...details } = options;
    super(message, { cause });
    this.code = code;
    this.details = details;
  }
}

/** Returns `error` if it is an AppError, and otherwise wraps it in one with `fallbackCode`. */
export function toAppError(error: unknown, fallbackCode: ErrorCode = 'unexpected'): AppError {
  return error instanceof AppError
    ? error
    : new AppError(fallbackCode, String(error), { cause: error });
}
