import type { PageNode } from './pageTree';
import { getNumber, getNumbers, type Resolver } from './reader/lookup';
import type { LazyDictionary } from './reader/values';
import type { Rectangle, Size } from './types';

/** [left, bottom, right, top] in the page's default user space. */
export type UserBox = [number, number, number, number];

/** [a, b, c, d, e, f] (ISO 32000-1 §8.3.4). */
export type Matrix = [number, number, number, number, number, number];

/** Viewers show a page without a usable /MediaBox as US Letter. */
const DEFAULT_MEDIA_BOX: UserBox = [0, 0, 612, 792];

/** `width` and `height` are in display space. */
export interface PageGeometry extends Size {
  displayToUser: Matrix;
}

function normalizeBox([x1, y1, x2, y2]: UserBox): UserBox {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function hasArea([left, bottom, right, top]: UserBox): boolean {
  return right > left && top > bottom;
}

/** Returns `undefined` for a missing, malformed or empty rectangle. */
export function readBox(
  resolver: Resolver,
  dictionary: LazyDictionary,
  key: string,
): UserBox | undefined {
  const values = getNumbers(resolver, dictionary, key);
  if (values.length < 4) return undefined;
  const box = normalizeBox(values as UserBox);
  return hasArea(box) ? box : undefined;
}

function findInherited<Value>(
  node: PageNode | undefined,
  readValue: (dictionary: LazyDictionary) => Value | undefined,
): Value | undefined {
  return node && (readValue(node.dictionary) ?? findInherited(node.parent, readValue));
}

function readVisibleBox(resolver: Resolver, page: PageNode): UserBox {
  const findBox = (key: string) => findInherited(page, (node) => readBox(resolver, node, key));
  const mediaBox = findBox('MediaBox') ?? DEFAULT_MEDIA_BOX;
  const cropBox = findBox('CropBox') ?? mediaBox;
  const intersection: UserBox = [
    Math.max(mediaBox[0], cropBox[0]),
    Math.max(mediaBox[1], cropBox[1]),
    Math.min(mediaBox[2], cropBox[2]),
    Math.min(mediaBox[3], cropBox[3]),
  ];
  return hasArea(intersection) ? intersection : mediaBox;
}

export function readPageGeometry(resolver: Resolver, page: PageNode): PageGeometry {
  const [left, bottom, right, top] = readVisibleBox(resolver, page);
  const declaredUnit = getNumber(resolver, page.dictionary, 'UserUnit') ?? 1;
  const userUnit = declaredUnit > 0 ? declaredUnit : 1;
  const rotation = findInherited(page, (node) => getNumber(resolver, node, 'Rotate')) ?? 0;

  const width = (right - left) * userUnit;
  const height = (top - bottom) * userUnit;
  const scale = 1 / userUnit;
  // /Rotate turns the page clockwise. Viewers ignore a value that is not a multiple of 90.
  switch (((rotation % 360) + 360) % 360) {
    case 90:
      return { width: height, height: width, displayToUser: [0, scale, -scale, 0, right, bottom] };
    case 180:
      return { width, height, displayToUser: [-scale, 0, 0, -scale, right, top] };
    case 270:
      return { width: height, height: width, displayToUser: [0, -scale, scale, 0, left, top] };
    default:
      return { width, height, displayToUser: [scale, 0, 0, scale, left, bottom] };
  }
}

function transformBox([a, b, c, d, e, f]: Matrix, [x1, y1, x2, y2]: UserBox): UserBox {
  return normalizeBox([
    a * x1 + c * y1 + e,
    b * x1 + d * y1 + f,
    a * x2 + c * y2 + e,
    b * x2 + d * y2 + f,
  ]);
}

function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const adjugate = [d, -b, -c, a, c * f - d * e, b * e - a * f];
  return adjugate.map((value) => value / (a * d - b * c)) as Matrix;
}

export function convertToUserBox(geometry: PageGeometry, rectangle: Rectangle): UserBox {
  const { x, y, width, height } = rectangle;
  return transformBox(geometry.displayToUser, [x, y, x + width, y + height]);
}

export function convertToDisplayRectangle(geometry: PageGeometry, box: UserBox): Rectangle {
  const [x, y, right, top] = transformBox(invertMatrix(geometry.displayToUser), box);
  return { x, y, width: right - x, height: top - y };
}
