/** Random access to a file. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
}

export const CORNERS = ['TL', 'TR', 'BL', 'BR'] as const;
export type Corner = (typeof CORNERS)[number];

/** A number counts from 1; one past the end of a document selects its last page. */
export type PageSelector = 'first' | 'last' | number;

/**
 * Display space is the page as a reader sees it, after CropBox, Rotate and UserUnit: points, with
 * the origin at the bottom-left corner. `x` and `y` are the centre of the box in display space.
 */
export type Placement = { page: PageSelector; width: number; height: number } & (
  { mode: 'corner'; corner: Corner } | { mode: 'tap'; x: number; y: number }
);

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the bottom-left corner in display space. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** A page's size in display space, and the visible boxes of the signatures already on it. */
export interface PageLayout extends Size {
  signatureBoxes: Rectangle[];
}

export interface PdfSummary {
  pageCount: number;
  signatureCount: number;
}
