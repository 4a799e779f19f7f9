import { hexToBytes } from '@noble/hashes/utils.js';

import { formatBytes } from '@/core/card/trace';

/** Both in upper-case hex. */
export interface Exchange {
  command: string;
  response: string;
}

/** Answers `exchanges` in order, and fails the test on any other command. */
export function createReplayTransport(exchanges: Exchange[]) {
  const remainingExchanges = [...exchanges];
  return {
    remainingExchanges,
    async transceive(apdu: Uint8Array): Promise<Uint8Array> {
      const exchange = remainingExchanges.shift();
      expect(formatBytes(apdu)).toBe(exchange?.command);
      return hexToBytes(exchange?.response ?? '');
    },
  };
}
