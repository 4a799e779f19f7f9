/** Short APDUs (ISO 7816-4 §5.1). Some phones cannot send extended ones. */
import { AppError } from '@/core/errors';

export interface Command {
  /** Default: 0. */
  cla?: number;
  ins: number;
  p1: number;
  p2: number;
  data?: Uint8Array;
  /** The expected response length, 1 to 256. */
  le?: number;
  /** `data` holds a PIN, PUK or activation code, so no layer may repeat the command. */
  hasSecret?: boolean;
}

export interface Response {
  data: Uint8Array;
  status: number;
}

export type Transmit = (command: Command) => Promise<Response>;

export const CLA_CHAINING = 0x10;
export const CLA_SECURE_MESSAGING = 0x0c;
export const MAX_LE = 256;
const MAX_DATA_LENGTH = 255;

export const Instruction = {
  verify: 0x20,
  manageSecurityEnvironment: 0x22,
  changeReferenceData: 0x24,
  performSecurityOperation: 0x2a,
  resetRetryCounter: 0x2c,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  internalAuthenticate: 0x88,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryOdd: 0xb1,
  getResponse: 0xc0,
  getData: 0xcb,
} as const;

/** ISO 7816-4 §5.6. */
export const Status = {
  success: 0x9000,
  endOfFile: 0x6282,
  fileDeactivated: 0x6283,
  verificationFailed: 0x6300,
  wrongLength: 0x6700,
  secureMessagingNotSupported: 0x6882,
  securityStatusNotSatisfied: 0x6982,
  authenticationBlocked: 0x6983,
  referenceDataNotUsable: 0x6984,
  conditionsNotSatisfied: 0x6985,
  secureMessagingObjectMissing: 0x6987,
  secureMessagingObjectIncorrect: 0x6988,
  incorrectData: 0x6a80,
  fileNotFound: 0x6a82,
  incorrectParameters: 0x6a86,
  referenceNotFound: 0x6a88,
  offsetOutOfRange: 0x6b00,
  instructionNotSupported: 0x6d00,
} as const;

/** 65xx and 6F00: the command broke off, as in a weak field, and may have written to the card. */
export function isExecutionFault(status: number): boolean {
  return status >> 8 === 0x65 || status === 0x6f00;
}

export function formatHex(value: number, byteCount = 1): string {
  return value
    .toString(16)
    .toUpperCase()
    .padStart(2 * byteCount, '0');
}

export function createStatusError(commandName: string, status: number): AppError {
  return new AppError('unsupportedCard', `${commandName} returned status ${formatHex(status, 2)}`);
}

export function encodeHeader({ cla = 0, ins, p1, p2 }: Command): Uint8Array {
  return Uint8Array.of(cla, ins, p1, p2);
}

export function encodeCommand(command: Command): Uint8Array {
  const { data = new Uint8Array(), le } = command;
  if (data.length > MAX_DATA_LENGTH) {
    throw new AppError('unexpected', `data has ${data.length} bytes, expected at most 255`);
  }
  if (le !== undefined && (le < 1 || le > MAX_LE)) {
    throw new AppError('unexpected', `le is ${le}, expected 1 to 256`);
  }
  return Uint8Array.of(
    ...encodeHeader(command),
    ...(data.length > 0 ? [data.length, ...data] : []),
    ...(le === undefined ? [] : [le % MAX_LE]),
  );
}

export function parseResponse(bytes: Uint8Array): Response {
  const [sw1, sw2] = bytes.subarray(-2);
  if (sw1 === undefined || sw2 === undefined) {
    throw new AppError(
      'communicationError',
      `Response has ${bytes.length} bytes, expected at least 2`,
    );
  }
  return { data: bytes.subarray(0, -2), status: (sw1 << 8) | sw2 };
}
