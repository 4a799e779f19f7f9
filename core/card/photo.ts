import { createView } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { JpxImage } from 'jpeg2000';

import { encodePng, RGB_CHANNEL_COUNT, type RgbImage } from './png';
import type { CardPhoto } from './types';

/** The SOC and SIZ markers that start a codestream (ISO 15444-1 §A.4.1 and §A.5.1). */
const CODESTREAM_START = 0xff4fff51;
const WIDTH_OFFSET = 8;
const HEIGHT_OFFSET = 12;
const MAX_PIXEL_COUNT = 2_000_000;

/** The decoder allocates by the declared size, so a damaged one must not reach it. */
function getDeclaredPixelCount(view: DataView): number {
  let offset = 0;
  while (view.getUint32(offset) !== CODESTREAM_START) offset++;
  return view.getUint32(offset + WIDTH_OFFSET) * view.getUint32(offset + HEIGHT_OFFSET);
}

function joinTiles({ width, height, componentsCount, tiles }: JpxImage): RgbImage {
  const samples = new Uint8Array(width * height * RGB_CHANNEL_COUNT);
  // One component is grey, and a second or fourth is alpha.
  const channelStride = componentsCount >= RGB_CHANNEL_COUNT ? 1 : 0;
  for (const tile of tiles) {
    for (let row = 0; row < tile.height; row++) {
      let source = row * tile.width * componentsCount;
      let target = ((tile.top + row) * width + tile.left) * RGB_CHANNEL_COUNT;
      for (let column = 0; column < tile.width; column++, source += componentsCount) {
        for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel++) {
          samples[target++] = tile.items[source + channel * channelStride] ?? 0;
        }
      }
    }
  }
  return { width, height, samples };
}

/** Throws if `bytes` is damaged or too large. */
function decodeJpeg2000(bytes: Uint8Array): RgbImage {
  const view = createView(bytes);
  const pixelCount = getDeclaredPixelCount(view);
  if (pixelCount === 0 || pixelCount > MAX_PIXEL_COUNT) {
    throw new RangeError(`Image has ${pixelCount} pixels, expected 1 to ${MAX_PIXEL_COUNT}`);
  }
  const image = new JpxImage();
  // The decoder reads through these methods of a Node Buffer.
  image.parse(
    Object.assign(bytes.subarray(), {
      readInt8: (offset: number) => view.getInt8(offset),
      readUInt16BE: (offset: number) => view.getUint16(offset),
      readUInt32BE: (offset: number) => view.getUint32(offset),
    }),
  );
  return joinTiles(image);
}

/**
 * Returns a data URI for an Image, or undefined if the photo cannot be decoded. Android has no
 * JPEG 2000 decoder, so that format becomes a PNG. This is slow: call it after the card is released.
 */
export function createPhotoUri({ format, bytes }: CardPhoto): string | undefined {
  if (format === 'jpeg') return `data:image/jpeg;base64,${base64.encode(bytes)}`;
  try {
    return `data:image/png;base64,${base64.encode(encodePng(decodeJpeg2000(bytes)))}`;
  } catch {
    return undefined;
  }
}
