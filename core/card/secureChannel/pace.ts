/** PACE with ECDH generic mapping (ICAO 9303-11 §4.4). */
import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { clean, concatBytes } from '@noble/hashes/utils.js';

import type { Curve } from '@/core/cms/curves';
import { AppError } from '@/core/errors';

import {
  CLA_CHAINING,
  createStatusError,
  formatHex,
  Instruction,
  MAX_LE,
  Status,
  type Command,
  type Transmit,
} from '../apdu';
import { Asn1Tag, encodeTlv, findValue } from '../tlv';
import { deriveKey, deriveKeyPair, KeyPurpose, wipeKeyPair, type KeyPair } from './cipherSuites';
import type { PaceInfo, PaceParameters } from './paceInfo';
import type { SecureChannel } from './secureMessaging';

type Point = WeierstrassPoint<bigint>;

export const PaceTag = {
  dynamicAuthenticationData: 0x7c,
  encryptedNonce: 0x80,
  terminalMappingKey: 0x81,
  cardMappingKey: 0x82,
  terminalPublicKey: 0x83,
  cardPublicKey: 0x84,
  terminalToken: 0x85,
  cardToken: 0x86,
} as const;

export const SetAtTag = { protocol: 0x80, passwordReference: 0x83, parameterId: 0x84 } as const;

const PUBLIC_KEY_TAG = 0x7f49;
const PUBLIC_POINT_TAG = 0x86;
/** Surplus random bytes make the bias of the reduction modulo the order negligible. */
const SCALAR_SURPLUS_LENGTH = 16;

/** MSE:SET AT. It names the domain parameters only if `info` has a parameterId. */
export function createSetAtCommand(info: PaceInfo, passwordReference: number): Command {
  const { oid, parameterId } = info;
  const data = concatBytes(
    encodeTlv(SetAtTag.protocol, oid),
    encodeTlv(SetAtTag.passwordReference, passwordReference),
    parameterId === undefined ? new Uint8Array() : encodeTlv(SetAtTag.parameterId, parameterId),
  );
  return { ins: Instruction.manageSecurityEnvironment, p1: 0xc1, p2: 0xa4, data };
}

/** Returns a copy of the generator: multiplying `Point.BASE` itself would first build its table. */
export function getUncachedGenerator({ ecdsa }: Curve): Point {
  return ecdsa.Point.fromAffine(ecdsa.Point.BASE.toAffine());
}

/** The token that proves knowledge of `keys` to the owner of `publicKey`. */
export function computeToken(
  { suite, oid }: PaceParameters,
  keys: KeyPair,
  publicKey: Point,
): Uint8Array {
  const input = encodeTlv(
    PUBLIC_KEY_TAG,
    encodeTlv(Asn1Tag.objectIdentifier, oid),
    encodeTlv(PUBLIC_POINT_TAG, publicKey.toBytes(false)),
  );
  return suite.computeMac(keys.macKey, input);
}

/** Sends one GENERAL AUTHENTICATE and returns the object with `responseTag`. */
async function exchangeStep(
  transmit: Transmit,
  request: Uint8Array,
  responseTag: number,
): Promise<Uint8Array> {
  const isLastStep = responseTag === PaceTag.cardToken;
  const { data, status } = await transmit({
    cla: isLastStep ? 0 : CLA_CHAINING,
    ins: Instruction.generalAuthenticate,
    p1: 0,
    p2: 0,
    data: encodeTlv(PaceTag.dynamicAuthenticationData, request),
    le: MAX_LE,
  });
  if (status !== Status.success) {
    // A wrong password shows only in the token, and cards differ in the status that they answer.
    throw isLastStep
      ? new AppError('accessMismatch', `PACE failed with status ${formatHex(status, 2)}`)
      : createStatusError('GENERAL AUTHENTICATE', status);
  }
  return decodeCardValue(`object ${formatHex(responseTag)}`, () =>
    findValue(data, PaceTag.dynamicAuthenticationData, responseTag),
  );
}

/** Nothing protects the handshake yet, so an invalid value is a transmission fault. */
function decodeCardValue<Value>(name: string, decode: () => Value | undefined): Value {
  let cause: unknown;
  try {
    const value = decode();
    if (value) return value;
  } catch (error) {
    cause = error;
  }
  throw new AppError('communicationError', `PACE ${name} is missing or invalid`, { cause });
}

/** Returns the card's point, which is on the curve, finite and no reflection of `ownPoint`. */
async function exchangePoints(
  transmit: Transmit,
  { ecdsa }: Curve,
  ownPoint: Point,
  [requestTag, responseTag]: [number, number],
): Promise<Point> {
  const request = encodeTlv(requestTag, ownPoint.toBytes(false));
  const encoding = await exchangeStep(transmit, request, responseTag);
  return decodeCardValue('public key', () => {
    const point = ecdsa.Point.fromBytes(encoding);
    return point.is0() || point.equals(ownPoint) ? undefined : point;
  });
}

function consumeScalar({ ecdsa }: Curve, bytes: Uint8Array): bigint {
  const scalar = ecdsa.Point.Fn.create(bytesToNumberBE(bytes));
  clean(bytes);
  return scalar;
}

async function receiveNonce(
  transmit: Transmit,
  { suite, curve }: PaceParameters,
  password: Uint8Array,
): Promise<bigint> {
  const ciphertext = await exchangeStep(transmit, new Uint8Array(), PaceTag.encryptedNonce);
  const passwordKey = deriveKey(suite, password, KeyPurpose.password);
  try {
    const iv = new Uint8Array(suite.blockLength);
    return decodeCardValue('nonce', () =>
      consumeScalar(curve, suite.decrypt(passwordKey, iv, ciphertext)),
    );
  } finally {
    clean(passwordKey);
  }
}

/** Runs the four GENERAL AUTHENTICATE steps that follow an accepted MSE:SET AT. */
export async function performPace(
  transmit: Transmit,
  parameters: PaceParameters,
  password: Uint8Array,
  getRandomBytes: (length: number) => Uint8Array,
): Promise<SecureChannel> {
  const { suite, curve } = parameters;
  const { Fn, Fp } = curve.ecdsa.Point;
  const generator = getUncachedGenerator(curve);
  const generateScalar = () =>
    consumeScalar(curve, getRandomBytes(Fn.BYTES + SCALAR_SURPLUS_LENGTH));

  const nonce = await receiveNonce(transmit, parameters, password);

  const mappingSecret = generateScalar();
  const cardMappingKey = await exchangePoints(transmit, curve, generator.multiply(mappingSecret), [
    PaceTag.terminalMappingKey,
    PaceTag.cardMappingKey,
  ]);

  // The mapped generator is nonce·G + mappingSecret·cardMappingKey. Only its multiple by
  // ephemeralSecret is needed, and distributing that factor saves one of five multiplications.
  const ephemeralSecret = generateScalar();
  const terminalKey = generator
    .multiply(Fn.mul(ephemeralSecret, nonce))
    .add(cardMappingKey.multiply(Fn.mul(ephemeralSecret, mappingSecret)));
  const cardKey = await exchangePoints(transmit, curve, terminalKey, [
    PaceTag.terminalPublicKey,
    PaceTag.cardPublicKey,
  ]);

  // Fp.toBytes keeps leading zeros, which one shared secret in about 170 has.
  const sharedSecret = Fp.toBytes(cardKey.multiply(ephemeralSecret).x);
  const keys = deriveKeyPair(suite, sharedSecret);
  clean(sharedSecret);

  try {
    const request = encodeTlv(PaceTag.terminalToken, computeToken(parameters, keys, cardKey));
    const cardToken = await exchangeStep(transmit, request, PaceTag.cardToken);
    if (!equalBytes(cardToken, computeToken(parameters, keys, terminalKey))) {
      throw new AppError('communicationError', 'PACE token of the card is wrong');
    }
    return { suite, ...keys, sendSequenceCounter: 0n };
  } catch (error) {
    wipeKeyPair(keys);
    throw error;
  }
}
