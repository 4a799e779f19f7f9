import { hex, utf8 } from '@scure/base';

import { createNodePlatform } from '@/dev/node/createNodePlatform';
import { cryptography } from '@/services/device/cryptography';
import type { Cryptography } from '@/services/interfaces';
import { createFakeCryptography } from '@/test/fakes/fakeCryptography';

// Both libraries implement Node's API, and quick-crypto returns a Buffer as Node does.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/dev/node/nodeFileStore');

/** FIPS 180-2, appendix B.1. */
const ABC_DIGEST = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe.each<[string, Cryptography]>([
  ['device', cryptography],
  ['fake', createFakeCryptography()],
  ['Node', createNodePlatform('unused').cryptography],
])('Cryptography contract: %s', (_name, { createSha256, getRandomBytes }) => {
  it('hashes input in chunks, subarrays included', () => {
    const hash = createSha256();
    hash.update(utf8.decode('a'));
    hash.update(utf8.decode('xbcx').subarray(1, 3));
    expect(hex.encode(hash.digest())).toBe(ABC_DIGEST);
  });

  it('makes a copy that continues independently', () => {
    const hash = createSha256();
    hash.update(utf8.decode('ab'));
    const copy = hash.copy();
    hash.update(utf8.decode('other'));
    hash.digest();
    copy.update(utf8.decode('c'));
    expect(hex.encode(copy.digest())).toBe(ABC_DIGEST);
  });

  it('returns the digest as a plain Uint8Array', () => {
    expect(createSha256().digest().constructor).toBe(Uint8Array);
  });

  it.each([0, 32, 2048])('returns %i random bytes', (length) => {
    expect(getRandomBytes(length)).toHaveLength(length);
  });

  it('returns other random bytes at each call', () => {
    expect(getRandomBytes(16)).not.toEqual(getRandomBytes(16));
  });
});
