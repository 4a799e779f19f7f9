import { createMrzScanner } from '@/core/mrz/mrzScanner';
import { createNoisyFrames } from '@/dev/preview/standIns/noisyFrames';
import { ACCESS_KEY, createZone, CURRENT_DATE } from '@/test/core/mrz/zones';

test('the scanner accepts the last noisy frame and no earlier one', () => {
  const results = createNoisyFrames(createZone()).map(createMrzScanner(CURRENT_DATE));
  expect(results).toEqual([undefined, undefined, undefined, undefined, ACCESS_KEY]);
});
