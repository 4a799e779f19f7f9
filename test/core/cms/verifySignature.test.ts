import { generateKeyPairSync, sign } from 'node:crypto';

import { ScalarMultiplier } from '@noble/curves/abstract/curve.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { parseCertificate } from '@/core/cms/certificate';
import { CURVES } from '@/core/cms/curves';
import { padDigestInfo } from '@/core/cms/pkcs1';
import type { PublicKey } from '@/core/cms/types';
import { verifySignature } from '@/core/cms/verifySignature';
import { issueHolderCertificate } from '@/test/fakes/testCa';
import {
  applyRsaPrivateKey,
  createEcKey,
  RSA_IDENTITY_KEY,
  RSA_SIGNING_KEY,
  signDigest,
  type TestKey,
} from '@/test/fakes/testKeys';

const MESSAGE = utf8ToBytes('signed attributes');
const DIGEST = sha256(MESSAGE);
const EC_KEY = createEcKey('brainpoolP256r1');

function getPublicKey(key: TestKey): PublicKey {
  return parseCertificate(issueHolderCertificate({ key })).publicKey;
}

describe.each([
  { key: RSA_SIGNING_KEY, otherKey: RSA_IDENTITY_KEY },
  { key: EC_KEY, otherKey: createEcKey('brainpoolP256r1', 'identity') },
])('verifySignature with a key of type $key.type', ({ key, otherKey }) => {
  const publicKey = getPublicKey(key);

  it('accepts a signature of the message', () => {
    expect(verifySignature(publicKey, MESSAGE, signDigest(key, DIGEST))).toBe(true);
  });

  it('rejects a signature of a digest that was hashed again', () => {
    expect(verifySignature(publicKey, MESSAGE, signDigest(key, sha256(DIGEST)))).toBe(false);
  });

  it('rejects a signature by another key', () => {
    expect(verifySignature(publicKey, MESSAGE, signDigest(otherKey, DIGEST))).toBe(false);
  });

  it('rejects a signature with a leading zero byte added', () => {
    const signature = concatBytes(Uint8Array.of(0), signDigest(key, DIGEST));
    expect(verifySignature(publicKey, MESSAGE, signature)).toBe(false);
  });

  it('rejects an empty signature', () => {
    expect(verifySignature(publicKey, MESSAGE, new Uint8Array())).toBe(false);
  });
});

describe('verifySignature with RSA', () => {
  it('accepts a signature made by OpenSSL', () => {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });
    const { n = '' } = publicKey.export({ format: 'jwk' });
    const modulus = bytesToNumberBE(Buffer.from(n, 'base64url'));
    const key: PublicKey = { type: 'rsa', modulus, exponent: 65537n, modulusLength: 128 };
    expect(verifySignature(key, MESSAGE, sign('sha256', MESSAGE, privateKey))).toBe(true);
  });

  it('rejects a padded digest without its DigestInfo', () => {
    const signature = applyRsaPrivateKey(RSA_SIGNING_KEY, padDigestInfo(DIGEST, 256));
    expect(verifySignature(getPublicKey(RSA_SIGNING_KEY), MESSAGE, signature)).toBe(false);
  });

  it('rejects a representative that is not below the modulus', () => {
    const signature = numberToBytesBE(RSA_SIGNING_KEY.modulus, 256);
    expect(verifySignature(getPublicKey(RSA_SIGNING_KEY), MESSAGE, signature)).toBe(false);
  });
});

describe('verifySignature with ECDSA', () => {
  it.each(CURVES)('accepts a signature that OpenSSL made on $name', ({ name, oid, ecdsa }) => {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: name });
    const keyInfo = publicKey.export({ format: 'der', type: 'spki' });
    const point = keyInfo.subarray(-(1 + 2 * ecdsa.Point.Fp.BYTES));
    const signature = sign('sha256', MESSAGE, privateKey);
    expect(verifySignature({ type: 'ec', curveOid: oid, point }, MESSAGE, signature)).toBe(true);
  });

  it('accepts both the low and the high S of a signature', () => {
    const { Signature, Point } = EC_KEY.curve.ecdsa;
    const { r, s } = Signature.fromBytes(signDigest(EC_KEY, DIGEST), 'der');
    const verdicts = [s, Point.Fn.neg(s)].map((value) =>
      verifySignature(getPublicKey(EC_KEY), MESSAGE, new Signature(r, value).toBytes('der')),
    );
    expect(verdicts).toEqual([true, true]);
  });

  it('uses no precomputed table', () => {
    const [publicKey, signature] = [getPublicKey(EC_KEY), signDigest(EC_KEY, DIGEST)];
    const multiplier = ScalarMultiplier.prototype as unknown as { getWnafPrecomputes(): unknown };
    const getTable = jest.spyOn(multiplier, 'getWnafPrecomputes');
    verifySignature(publicKey, MESSAGE, signature);
    expect(getTable).not.toHaveBeenCalled();
  });
});
