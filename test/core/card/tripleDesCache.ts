import { TRIPLE_DES } from '@/core/card/secureChannel/cipherSuites';

/** Callers wipe what they receive, so each gets a copy. */
function cacheResults<Inputs extends Uint8Array[]>(compute: (...inputs: Inputs) => Uint8Array) {
  const results = new Map<string, Uint8Array>();
  return (...inputs: Inputs) => {
    const key = Buffer.concat(inputs).toString('latin1');
    const result = results.get(key) ?? compute(...inputs);
    results.set(key, result);
    return result.slice();
  };
}

/** Seeded taps repeat the same cryptograms, which would otherwise take most of a test's time. */
export function cacheTripleDes(): void {
  Object.assign(TRIPLE_DES, {
    encrypt: cacheResults(TRIPLE_DES.encrypt),
    decrypt: cacheResults(TRIPLE_DES.decrypt),
    computeMac: cacheResults(TRIPLE_DES.computeMac),
  });
}
