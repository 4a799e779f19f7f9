/** The smallest PNG writer that an Image accepts on both platforms (ISO 15948). */
import { numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { deflate } from 'pako';

export interface RgbImage {
  width: number;
  height: number;
  /** Red, green and blue of each pixel, row by row. */
  samples: Uint8Array;
}

export const RGB_CHANNEL_COUNT = 3;

const SIGNATURE = hexToBytes('89504E470D0A1A0A');
/** Bit depth 8, truecolour, deflate, adaptive filtering, no interlace. */
const PIXEL_FORMAT = Uint8Array.of(8, 2, 0, 0, 0);
const CRC_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function computeCrc(bytes: Uint8Array): number {
  let crc = -1;
  for (const byte of bytes) crc = (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8);
  return ~crc >>> 0;
}

function encodeUint32(value: number): Uint8Array {
  return numberToBytesBE(value, 4);
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(utf8ToBytes(type), data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(computeCrc(body)));
}

export function encodePng({ width, height, samples }: RgbImage): Uint8Array {
  const rowLength = width * RGB_CHANNEL_COUNT;
  // Each scanline starts with its filter type, and 0 is none.
  const scanlines = new Uint8Array(height * (1 + rowLength));
  for (let row = 0; row < height; row++) {
    const rowSamples = samples.subarray(row * rowLength, (row + 1) * rowLength);
    scanlines.set(rowSamples, row * (1 + rowLength) + 1);
  }
  return concatBytes(
    SIGNATURE,
    encodeChunk('IHDR', concatBytes(encodeUint32(width), encodeUint32(height), PIXEL_FORMAT)),
    // The image never leaves memory, so compressing it would only cost time.
    encodeChunk('IDAT', deflate(scanlines, { level: 0 })),
    encodeChunk('IEND', new Uint8Array()),
  );
}
