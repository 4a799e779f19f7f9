import type { PageSelector, Placement, Rectangle, Size } from './types';

export const SIGNATURE_BOX_SIZE: Size = { width: 180, height: 60 };

export const DEFAULT_PLACEMENT: Placement = {
  mode: 'corner',
  corner: 'BR',
  page: 'last',
  ...SIGNATURE_BOX_SIZE,
};

const CORNER_MARGIN = 24;

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Returns a page number from 1 to `pageCount`. */
export function resolvePageNumber(page: PageSelector, pageCount: number): number {
  if (page === 'first') return 1;
  if (page === 'last') return pageCount;
  return clampValue(Math.trunc(page), 1, pageCount);
}

/**
 * Returns the box in display space, always inside the page. On a page too small for it, the box
 * and its margin shrink by the same factor.
 */
export function resolveSignatureBox(placement: Placement, pageSize: Size): Rectangle {
  const fullMargin = placement.mode === 'corner' ? CORNER_MARGIN : 0;
  const scale = Math.min(
    1,
    pageSize.width / (placement.width + 2 * fullMargin),
    pageSize.height / (placement.height + 2 * fullMargin),
  );
  const margin = fullMargin * scale;
  const width = placement.width * scale;
  const height = placement.height * scale;
  const maxX = pageSize.width - margin - width;
  const maxY = pageSize.height - margin - height;

  if (placement.mode === 'tap') {
    const x = clampValue(placement.x - width / 2, 0, maxX);
    const y = clampValue(placement.y - height / 2, 0, maxY);
    return { x, y, width, height };
  }
  const x = placement.corner.endsWith('L') ? margin : maxX;
  const y = placement.corner.startsWith('B') ? margin : maxY;
  return { x, y, width, height };
}

/** Rectangles that share only an edge do not overlap. */
export function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
