import { crc32, inflateSync } from 'node:zlib';

import { createPhotoUri } from '@/core/card/photo';
import { JPEG_2000_PORTRAIT, JPEG_PORTRAIT } from '@/test/fakes/card/portrait';

/** A raw codestream of 64 × 48 grey and alpha pixels in tiles of 32 × 32; its right half is white. */
const TILED_GREY_CODESTREAM = Buffer.from(
  '/0//UQAsAAAAAABAAAAAMAAAAAAAAAAAAAAAIAAAACAAAAAAAAAAAAACBwEBBwEB/1IADAAAAAEABQQEAAH/XAAT' +
    'QEBISFBISFBISFBISFBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAAg' +
    'AAH/k9+ACAfPtAQAgICAgICAgICAgP+QAAoAAQAAACAAAf+Tz7QEAM+0BACAgICAgICAgICA/5AACgACAAAAIAAB' +
    '/5PfgAgHz7QEAICAgICAgICAgID/kAAKAAMAAAAgAAH/k8+0BADPtAQAgICAgICAgICAgP/Z',
  'base64',
);

function decodePngUri(uri = '') {
  const [prefix, content = ''] = uri.split(',');
  expect(prefix).toBe('data:image/png;base64');
  const png = Buffer.from(content, 'base64');
  const chunks = new Map<string, Buffer>();
  for (let offset = 8; offset < png.length;) {
    const body = png.subarray(offset + 4, offset + 8 + png.readUInt32BE(offset));
    expect(png.readUInt32BE(offset + 4 + body.length)).toBe(crc32(body));
    chunks.set(body.toString('latin1', 0, 4), body.subarray(4));
    offset += body.length + 8;
  }
  const [width = 0, height] = [0, 4].map((offset) => chunks.get('IHDR')?.readUInt32BE(offset));
  const scanlines = inflateSync(chunks.get('IDAT') ?? '');
  const getPixel = (x: number, y: number) => {
    const offset = y * (1 + 3 * width) + 1 + 3 * x;
    return [...scanlines.subarray(offset, offset + 3)];
  };
  return { width, height, getPixel };
}

test('passes a JPEG through', () => {
  expect(createPhotoUri({ format: 'jpeg', bytes: JPEG_PORTRAIT })).toBe(
    `data:image/jpeg;base64,${Buffer.from(JPEG_PORTRAIT).toString('base64')}`,
  );
});

test('converts a JPEG 2000 file to a PNG with the same colours', () => {
  // A view into a larger buffer, as the photo is in DG2.
  const bytes = Uint8Array.from([0, 0, 0, ...JPEG_2000_PORTRAIT]).subarray(3);
  const { width, height, getPixel } = decodePngUri(createPhotoUri({ format: 'jpeg2000', bytes }));
  const skinColour = [0xe6, 0xb8, 0x98];

  expect([width, height]).toEqual([240, 320]);
  expect(getPixel(90, 165)).toEqual(skinColour.map((value) => expect.closeTo(value, -1)));
});

test('joins the tiles of a grey codestream', () => {
  const uri = createPhotoUri({ format: 'jpeg2000', bytes: Uint8Array.from(TILED_GREY_CODESTREAM) });
  const { getPixel } = decodePngUri(uri);
  expect([getPixel(31, 47), getPixel(32, 47)]).toEqual([
    [0, 0, 0],
    [255, 255, 255],
  ]);
});

test.each([
  ['no bytes', new Uint8Array()],
  ['a truncated header', JPEG_2000_PORTRAIT.subarray(0, 110)],
  ['a declared width of 2³¹', Uint8Array.from(TILED_GREY_CODESTREAM).fill(0x80, 8, 9)],
])('returns undefined for %s', (_, bytes) => {
  expect(createPhotoUri({ format: 'jpeg2000', bytes })).toBeUndefined();
});
