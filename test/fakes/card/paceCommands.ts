/** The card's side of PACE, computed step by step as ICAO 9303-11 §4.4 writes it. */
import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { Status, type Response } from '@/core/card/apdu';
import {
  AES_128,
  AES_192,
  AES_256,
  deriveKey,
  deriveKeyPair,
  KeyPurpose,
} from '@/core/card/secureChannel/cipherSuites';
import {
  computeToken,
  getUncachedGenerator,
  PaceTag,
  SetAtTag,
} from '@/core/card/secureChannel/pace';
import type { PaceParameters } from '@/core/card/secureChannel/paceInfo';
import { encodePassword } from '@/core/card/secureChannel/password';
import type { SecureChannel } from '@/core/card/secureChannel/secureMessaging';
import { encodeTlv, findUnsigned, findValue } from '@/core/card/tlv';
import { CURVES } from '@/core/cms/curves';

import { respondWithData, respondWithStatus } from './response';
import type { CardContent, ChipContext, FakeCardVariant, ReceivedCommand } from './types';

type Point = WeierstrassPoint<bigint>;

/** Each `yield` gives the response to one GENERAL AUTHENTICATE, and takes the next one's objects. */
type Handshake = Generator<Response, Response, Uint8Array | undefined>;

const CIPHERS = {
  128: { suite: AES_128, arc: 2 },
  192: { suite: AES_192, arc: 3 },
  256: { suite: AES_256, arc: 4 },
};
const PASSWORD_KINDS = [undefined, 'mrz', 'can'] as const;
const STEP_COUNT = 4;

function getParameters({ paceKeyBits, paceCurve }: FakeCardVariant): PaceParameters {
  const { suite, arc } = CIPHERS[paceKeyBits];
  const curve = CURVES.find(({ name }) => name === paceCurve) ?? CURVES[0];
  return { suite, curve, oid: concatBytes(hexToBytes('04007F000702020402'), Uint8Array.of(arc)) };
}

export function createCardAccess({ variant, state }: CardContent): Uint8Array | undefined {
  if (state.generation === 'old' || !variant.hasCardAccess) return undefined;
  const { oid, curve } = getParameters(variant);
  const fields = [encodeTlv(0x06, oid), encodeTlv(0x02, 2), encodeTlv(0x02, curve.parameterId)];
  return variant.cardAccess ?? encodeTlv(0x31, encodeTlv(0x30, ...fields));
}

function respondWithObject(tag: number, value: Uint8Array): Response {
  return respondWithData(encodeTlv(PaceTag.dynamicAuthenticationData, encodeTlv(tag, value)));
}

export function createPaceCommands(
  context: ChipContext,
  openChannel: (channel: SecureChannel) => void,
) {
  const { credentials, variant, state, getRandomBytes } = context;
  const parameters = getParameters(variant);
  const { suite, curve } = parameters;
  const { Point } = curve.ecdsa;
  let handshake: Handshake | undefined;
  let stepCount = 0;
  let hasStarted = false;

  const generateScalar = () => Point.Fn.create(bytesToNumberBE(getRandomBytes(Point.Fn.BYTES)));

  /** Throws unless the object holds an uncompressed point of the curve. */
  function readPoint(objects: Uint8Array | undefined, tag: number): Point {
    const encoding = findValue(objects, tag);
    if (encoding?.length !== 1 + 2 * Point.Fp.BYTES) throw new Error('Point has the wrong length');
    return Point.fromBytes(encoding);
  }

  function agreeOnSecret(terminalKey: Point) {
    let secretKey = generateScalar();
    let sharedPoint = terminalKey.multiply(secretKey);
    while (variant.hasLeadingZeroInSharedSecret && Point.Fp.toBytes(sharedPoint.x)[0] !== 0) {
      secretKey++;
      sharedPoint = sharedPoint.add(terminalKey);
    }
    return { secretKey, sharedSecret: sharedPoint.toBytes(false).subarray(1, 1 + Point.Fp.BYTES) };
  }

  function* runHandshake(password: Uint8Array): Handshake {
    const nonce = getRandomBytes(variant.nonceLength);
    const passwordKey = deriveKey(suite, password, KeyPurpose.password);
    const encryptedNonce = suite.encrypt(passwordKey, new Uint8Array(suite.blockLength), nonce);
    let objects = yield respondWithObject(PaceTag.encryptedNonce, encryptedNonce);

    const generator = getUncachedGenerator(curve);
    const mappingSecret = generateScalar();
    const mappedGenerator = generator
      .multiply(Point.Fn.create(bytesToNumberBE(nonce)))
      .add(readPoint(objects, PaceTag.terminalMappingKey).multiply(mappingSecret));
    const mappingKey = generator.multiply(mappingSecret);
    objects = yield respondWithObject(PaceTag.cardMappingKey, mappingKey.toBytes(false));

    const terminalKey = readPoint(objects, PaceTag.terminalPublicKey);
    const { secretKey, sharedSecret } = agreeOnSecret(terminalKey);
    const cardKey = mappedGenerator.multiply(secretKey);
    objects = yield respondWithObject(PaceTag.cardPublicKey, cardKey.toBytes(false));

    const keys = deriveKeyPair(suite, sharedSecret);
    const token = findValue(objects, PaceTag.terminalToken) ?? new Uint8Array();
    if (!equalBytes(token, computeToken(parameters, keys, cardKey))) {
      return respondWithStatus(Status.verificationFailed);
    }
    openChannel({ suite, ...keys, sendSequenceCounter: 0n });
    return respondWithObject(PaceTag.cardToken, computeToken(parameters, keys, terminalKey));
  }

  function setAuthenticationTemplate({ data, le }: ReceivedCommand): Response {
    handshake = undefined;
    if (state.generation === 'old') return respondWithStatus(Status.instructionNotSupported);
    if (le !== undefined) return respondWithStatus(Status.wrongLength);
    if (context.selection.application !== 'root') {
      return respondWithStatus(Status.conditionsNotSatisfied);
    }

    const defaultId = variant.needsParameterId ? undefined : curve.parameterId;
    const isSuiteKnown =
      equalBytes(findValue(data, SetAtTag.protocol) ?? new Uint8Array(), parameters.oid) &&
      (findUnsigned(data, SetAtTag.parameterId) ?? defaultId) === curve.parameterId;
    if (!isSuiteKnown) return respondWithStatus(Status.incorrectData);

    const kind = PASSWORD_KINDS[findUnsigned(data, SetAtTag.passwordReference) ?? 0];
    if (!kind || !variant.pacePasswords.includes(kind)) {
      return respondWithStatus(Status.referenceNotFound);
    }
    handshake = runHandshake(encodePassword({ ...credentials, kind }));
    stepCount = 0;
    hasStarted = true;
    return respondWithData();
  }

  function generalAuthenticate({ cla, data }: ReceivedCommand): Response {
    const isChained = cla === 0x10;
    if (!handshake || isChained !== ++stepCount < STEP_COUNT) {
      handshake = undefined;
      return respondWithStatus(Status.conditionsNotSatisfied);
    }
    const { value, done } = handshake.next(findValue(data, PaceTag.dynamicAuthenticationData));
    if (done) handshake = undefined;
    return value ?? respondWithStatus(Status.conditionsNotSatisfied);
  }

  return { setAuthenticationTemplate, generalAuthenticate, hasStarted: () => hasStarted };
}
