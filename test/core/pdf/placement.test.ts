import {
  DEFAULT_PLACEMENT,
  doRectanglesOverlap,
  resolvePageNumber,
  resolveSignatureBox,
  SIGNATURE_BOX_SIZE,
} from '@/core/pdf/placement';
import { A4_SIZE } from '@/test/fixtures/pdfs';

describe('resolvePageNumber', () => {
  it.each([
    ['first', 1],
    ['last', 5],
    [3, 3],
    [6, 5],
    [0, 1],
  ] as const)('resolves %s of five pages to %i', (page, expectedNumber) => {
    expect(resolvePageNumber(page, 5)).toBe(expectedNumber);
  });
});

describe('resolveSignatureBox', () => {
  it.each([
    ['TL', 24, 758],
    ['TR', 391, 758],
    ['BL', 24, 24],
    ['BR', 391, 24],
  ] as const)('puts corner %s 24 points from the edges', (corner, x, y) => {
    const placement = { mode: 'corner', corner, page: 1, ...SIGNATURE_BOX_SIZE } as const;

    expect(resolveSignatureBox(placement, A4_SIZE)).toEqual({ x, y, width: 180, height: 60 });
  });

  it.each([
    ['centres the box on a tap', 300, 400, 210, 370],
    ['clamps a tap near the bottom-left corner', 5, 5, 0, 0],
    ['clamps a tap beyond the top-right corner', 9000, 9000, 415, 782],
  ])('%s', (_, x, y, expectedX, expectedY) => {
    const box = resolveSignatureBox({ mode: 'tap', x, y, page: 1, ...SIGNATURE_BOX_SIZE }, A4_SIZE);

    expect(box).toEqual({ x: expectedX, y: expectedY, width: 180, height: 60 });
  });

  it('keeps the full size on a page that just holds the box and its margins', () => {
    const box = resolveSignatureBox(DEFAULT_PLACEMENT, { width: 228, height: 108 });

    expect(box).toEqual({ x: 24, y: 24, width: 180, height: 60 });
  });

  it('shrinks the box and its margin on a smaller page', () => {
    const box = resolveSignatureBox(DEFAULT_PLACEMENT, { width: 114, height: 400 });

    expect(box).toEqual({ x: 12, y: 12, width: 90, height: 30 });
  });
});

describe('doRectanglesOverlap', () => {
  it.each([
    ['a shared area', 9, 9, true],
    ['a shared vertical edge', 10, 0, false],
    ['a shared horizontal edge', 0, -10, false],
  ])('judges %s', (_, x, y, isExpected) => {
    const size = { width: 10, height: 10 };

    expect(doRectanglesOverlap({ x: 0, y: 0, ...size }, { x, y, ...size })).toBe(isExpected);
  });
});
