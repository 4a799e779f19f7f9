import type { ByteSource } from './types';

/** Stays well below the engine's limit on the number of call arguments. */
const DECODE_CHUNK_SIZE = 8192;

/** Maps each byte to the character of the same code. Hermes' TextDecoder has no such encoding. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    // Spreading would run the iterator protocol for each byte.
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_SIZE);
    text += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return text;
}

export function encodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** `size` and `read` over bytes that are already in memory. */
export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) };
}
