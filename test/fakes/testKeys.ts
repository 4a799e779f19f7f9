/** Private keys generated for this test suite. They are public, so they protect nothing. */
import { invert, mod, pow } from '@noble/curves/abstract/modular.js';
import { bytesToNumberBE, hexToNumber, numberToBytesBE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { CURVES, type Curve, type CurveName } from '@/core/cms/curves';
import { encodeDigestInfo, padDigestInfo } from '@/core/cms/pkcs1';

export interface RsaTestKey {
  type: 'rsa';
  p: bigint;
  q: bigint;
  modulus: bigint;
  exponent: bigint;
  /** In bytes. */
  modulusLength: number;
}

export interface EcTestKey {
  type: 'ec';
  curve: Curve;
  secretKey: Uint8Array;
}

export type TestKey = RsaTestKey | EcTestKey;

export function createRsaKey(pHex: string, qHex: string): RsaTestKey {
  const [p, q] = [hexToNumber(pHex), hexToNumber(qHex)];
  const modulusLength = (pHex.length + qHex.length) / 2;
  return { type: 'rsa', p, q, modulus: p * q, exponent: 65537n, modulusLength };
}

/** Returns the same key for the same arguments. */
export function createEcKey(curveName: CurveName, label = 'signing'): EcTestKey {
  const curve = CURVES.find(({ name }) => name === curveName);
  if (!curve) throw new Error(`Unknown curveName ${curveName}`);
  const { Fn } = curve.ecdsa.Point;
  const seed = sha512(utf8ToBytes(`Tapija test key: ${label}`));
  return { type: 'ec', curve, secretKey: Fn.toBytes(Fn.create(bytesToNumberBE(seed))) };
}

/** The raw RSA private key operation, by the Chinese remainder theorem (RFC 8017 §5.2.1). */
export function applyRsaPrivateKey(key: RsaTestKey, block: Uint8Array): Uint8Array {
  const { p, q, exponent } = key;
  const input = bytesToNumberBE(block);
  const residueP = pow(input, invert(exponent, p - 1n), p);
  const residueQ = pow(input, invert(exponent, q - 1n), q);
  const output = residueQ + q * mod((residueP - residueQ) * invert(q, p), p);
  return numberToBytesBE(output, key.modulusLength);
}

/**
 * Signs a SHA-256 `digest`. `ecdsaFormat` is "compact" for the r‖s that a card returns, and "der"
 * for an Ecdsa-Sig-Value. As on a card, S is not normalized.
 */
export function signDigest(
  key: TestKey,
  digest: Uint8Array,
  ecdsaFormat: 'compact' | 'der' = 'der',
): Uint8Array {
  if (key.type === 'rsa') {
    return applyRsaPrivateKey(key, padDigestInfo(encodeDigestInfo(digest), key.modulusLength));
  }
  const options = { prehash: false, lowS: false, format: ecdsaFormat };
  return key.curve.ecdsa.sign(digest, key.secretKey, options);
}

export const ROOT_KEY = createRsaKey(
  'f9c48563d6fe813ab1b3f99b901be99a8476bfba95edc7d6e2121e99467ff92e99a96996a7b73143fbadcaf6' +
    'e5f3a2df3f7bc1899a41a50270767a5f96c5c2287f3b48251e18a99054e19da47262ee9407939e81fd49234b' +
    'c5aed073e4d9537d3832815f2ee9aca8d4df87828239f4c870c77c80a6c2edc8d5799b6b559eafb639763fcd' +
    'd3f941093ea6dfd3bf1646f44c63110330b094ea3d027f6e3c990290c722edceec39f510ee38def55283ed18' +
    '8e75faaa9ab85a2758cd73fe6a9dc38b',
  'b641f1625e47b3db6e7601c4d0e14c05d21d57aa287d7ecc1d7402a5ded909d8de47fafee13f978cf212a204' +
    '00579b552bc3145cdcce53fe0128be8f696a67c46ec10089b57e4674a7db49d02f47d94a020fa4043c75e323' +
    '27c4bb41e9bdc4e5c45dbb5bc114d2ed350a755501902c864f898558dcda5f2bbecfcab50616b10c603d75e0' +
    '981a5e6edb5ce144a7f12e20365965b1e763c0d0db1ed0538ef9c11599d4992457d836ba416439636dd3dad4' +
    'c5e527ac444d967369683758240cdb73',
);

export const INTERMEDIATE_KEY = createRsaKey(
  'fdd233fd64d0fe447eedcccb0ed8a465b3390580f80b58c001ab863dd149dea26b0eae7fc2493549d8dfe7d8' +
    '5215165e97cafeccfb593043745e384a056c8436eb9dba637751683ba6a5da9b81d402d657d41f36e3c12114' +
    '328f43c88ba6901b5f69c9b6993e20ae8e8bc1a9dfd78075d4c78c70f216dbc4dfb8c5acb93d4696740f79d0' +
    '445a8259259ee9d0b3be3d1557c055085f1d56be0211d3b62db9925433773a448456e3614665dd7195aa8269' +
    '0ef8b1a347855d44ca6fac4d8f1c59ad',
  'f2aca018ca06cbf5d3350c94bb4ac3efad6d5bd4b7d10c635bed0ddef77882a9aa7fa7e94d1a132f73c66347' +
    '5ce05d8b8f1d10334cdb94aa4e17fe5f493e4d074d42efb09d9ff996d85a99aa2a75d90c5c3db89bd47e5ac5' +
    '7f2bb809de30c5a5dc4c2b7c8ddfa017c6880e737b9aa3c7f40aef9975f7e5a19186bda5bc381911e6d0d40f' +
    '03cb813e98757a9d01141c5309b6e8a6e4f20a5a849b61cd0af53fb4a5d1c17f4a7cc40a035c4da05d7d94a6' +
    'fcedc0f12a9cb165a39379408ae59ddf',
);

export const RSA_SIGNING_KEY = createRsaKey(
  'e9fc7cbb310c6538099f9c63d6c3fe822575974f4145915e492bfec5f611e39977fa28e790001c93efe2b33a' +
    'bafd5402aa9273bff1cf04bb5f5d46fbc310636464308d95a786446d81d0d651d169e7cbfc721fb7bc968760' +
    '996f4d0850112c59e292b550a0bd40cc5761f13884bc86d0515f2c2c24e5e9f6625e73071421c9cb',
  'b519cb48296c0d1c5a2a907257bfb9fe0807773bf3cf6fa6ed8c1306154aab46028ec600e7982b7baff27c9c' +
    '8d477d3776ab395302d97fa804a2aafc21084888546319d5c70291de05373c18e1b2781ccd5b7fc7a2409eb2' +
    'd4fc1e051f50590723f8cb67c1da5651a27192e7c7f8283d7d6684cba041e677f4ad1b507dac4aef',
);

export const RSA_IDENTITY_KEY = createRsaKey(
  'd975623c7c03ffc61cd9ef104306e0463ce3941d1b7c769ec40512ea30323938fc02a49ab1598194718403e8' +
    '4bc6e3198f885d2d4c16080bcc00f9f4b533c7272e08f15f32ec6d434c3afe3bbf9082694bd002c0a060bcef' +
    '3b862c458a4c25dee79e64c570e598647b542d8dcb746bd0d53900f12cbbc9b14c10ed16ccac6b47',
  'b985ea988c6615b0a9c7e9ff63204b864de1c7ddcef77a9283bd2a274167300424a56085f133d7b7dc34f383' +
    'b4626538b4bdc3fd7b159e1f1ed0237ac81fd177084448d3c94055aeba949593b27cf1f1db2c0531d90f8117' +
    '158f4f383a70ea389da97a05c16f397014084737872e5db7a36a400abb51cc88c9be299db19bc93f',
);
