import { openSigner } from '@/core/card/operations/openSigner';

import { createCard, createSignerOptions, MESSAGE, tapCard, type CardOptions } from './cardHarness';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

/** Returns the APDU counts up to the first signature, and of the third. */
async function countApdus(options: CardOptions) {
  const card = createCard(options);
  const { apdus, reads } = card.log;
  return tapCard(card, async (session) => {
    const { sign, certificate, chain } = await openSigner(session, createSignerOptions());
    await sign(MESSAGE);
    const firstCount = apdus.length;
    await sign(MESSAGE);
    const secondCount = apdus.length;
    await sign(MESSAGE);
    const certificates = [certificate, ...chain];
    return { firstCount, furtherCount: apdus.length - secondCount, reads, certificates };
  });
}

test("the default card has certificates as large as the Ministry's", async () => {
  const { certificates } = await countApdus({});
  const totalLength = certificates.reduce((total, { der }) => total + der.length, 0);
  // The root has 1220 bytes and CA1 1824; a holder certificate is taken to be as large as CA1.
  expect(totalLength).toBeGreaterThanOrEqual(1220 + 2 * 1824);
});

describe.each(['signDigest', 'lastRoundOnCard', 'internalAuthenticate', 'rawRsa'] as const)(
  'with the method %s',
  (signatureMethod) => {
    test('the first signature takes at most 80 APDUs, and a further one 5', async () => {
      const { firstCount, furtherCount } = await countApdus({ signatureMethod });
      expect(firstCount).toBeLessThanOrEqual(80);
      expect(furtherCount).toBeLessThanOrEqual(5);
    });

    test('a further signature with user consent takes at most 6 APDUs', async () => {
      const { furtherCount } = await countApdus({ signatureMethod, userConsent: 'undeclared' });
      expect(furtherCount).toBeLessThanOrEqual(6);
    });
  },
);

test.each<CardOptions>([{}, { signingApplication: 'eccEid' }, { hasChain: false }])(
  'no file is read twice on %j',
  async (options) => {
    const { reads } = await countApdus(options);
    expect(reads).toEqual([...new Set(reads)]);
  },
);
