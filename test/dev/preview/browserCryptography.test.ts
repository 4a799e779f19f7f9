import { createHash } from 'node:crypto';

import { loadBrowserCryptography } from '@/dev/preview/standIns/browserCryptography';

function computeSha256(...bytes: number[]): Uint8Array {
  return new Uint8Array(createHash('sha256').update(Uint8Array.from(bytes)).digest());
}

test('a hash and its copy stay independent on the shared instance', async () => {
  const original = (await loadBrowserCryptography()).createSha256();
  original.update(Uint8Array.of(1));
  const copy = original.copy();
  original.update(Uint8Array.of(2));
  copy.update(Uint8Array.of(3));
  expect([original.digest(), copy.digest()]).toEqual([computeSha256(1, 2), computeSha256(1, 3)]);
});
