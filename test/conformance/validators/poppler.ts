import type { Rectangle, Size } from '@/core/pdf/types';

import { readProgramOutput, runProgram } from './runProgram';

/** The longer side of a rendered page, in pixels. */
export const RENDER_SIZE = 1200;

export interface PageImage extends Size {
  /** Grey levels, top row first. */
  pixels: Buffer;
}

/** `y` is measured from the top. */
export interface Word extends Rectangle {
  text: string;
}

function selectPage(pageNumber: number): string[] {
  return ['-f', String(pageNumber), '-l', String(pageNumber), '-cropbox'];
}

export function renderPage(
  filePath: string,
  pageNumber: number,
  options: string[] = [],
): PageImage {
  const scale = ['-scale-to', String(RENDER_SIZE)];
  const args = [...selectPage(pageNumber), '-gray', ...scale, ...options, filePath];
  const output = readProgramOutput('pdftoppm', args);
  const [header, width, height] = /^P5\s(\d+) (\d+)\s255\s/.exec(output.toString('latin1', 0, 32))!;
  return { width: Number(width), height: Number(height), pixels: output.subarray(header.length) };
}

/** Returns the bounds of the pixels that differ, with the origin at the bottom-left corner. */
export function findChangedArea(before: PageImage, after: PageImage): Rectangle | undefined {
  const { width, height } = after;
  let [left, right, top, bottom] = [width, 0, height, 0];
  for (let row = 0; row < height; row++) {
    const rowBefore = before.pixels.subarray(row * width, (row + 1) * width);
    const rowAfter = after.pixels.subarray(row * width, (row + 1) * width);
    if (rowBefore.equals(rowAfter)) continue;
    const isChanged = (value: number, column: number) => value !== rowBefore[column];
    left = Math.min(left, rowAfter.findIndex(isChanged));
    right = Math.max(right, rowAfter.findLastIndex(isChanged) + 1);
    top = Math.min(top, row);
    bottom = row + 1;
  }
  if (right === 0) return undefined;
  return { x: left, y: height - bottom, width: right - left, height: bottom - top };
}

/** Returns the words of a page as displayed, those of its annotations included. */
export function readWords(filePath: string, pageNumber: number): Word[] {
  const { stdout } = runProgram('pdftotext', [...selectPage(pageNumber), '-bbox', filePath, '-']);
  const pattern = /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)<\/word>/g;
  return Array.from(stdout.toString().matchAll(pattern), (match) => {
    const [x = 0, y = 0, right = 0, bottom = 0] = match.slice(1, 5).map(Number);
    return { text: match[5]!, x, y, width: right - x, height: bottom - y };
  });
}

/** Returns the text of a page in drawing order, on one line. */
export function readPageText(filePath: string, pageNumber: number): string {
  const output = readProgramOutput('pdftotext', [...selectPage(pageNumber), '-raw', filePath, '-']);
  return output.toString().replace(/\s+/g, ' ');
}

/** Returns the size of the crop box before /Rotate and /UserUnit. */
export function readCropSize(filePath: string, pageNumber: number): Size {
  const range = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const output = readProgramOutput('pdfinfo', [...range, filePath]).toString();
  const [, width, height] = /size: +([\d.]+) x ([\d.]+) pts/.exec(output)!;
  return { width: Number(width), height: Number(height) };
}
