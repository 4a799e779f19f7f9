import { createDamagedError } from './limits';

/** /DecodeParms of a Flate or LZW filter (ISO 32000-1 §7.4.4.4). */
export interface PredictorParameters {
  predictor: number;
  columnCount: number;
  colorCount: number;
  bitsPerComponent: number;
}

const NO_PREDICTOR = 1;
const TIFF_PREDICTOR = 2;
const PNG_FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

function predictByte(filter: number, left: number, above: number, aboveLeft: number): number {
  switch (filter) {
    case PNG_FILTER.none:
      return 0;
    case PNG_FILTER.sub:
      return left;
    case PNG_FILTER.up:
      return above;
    case PNG_FILTER.average:
      return (left + above) >> 1;
    case PNG_FILTER.paeth:
      return predictPaeth(left, above, aboveLeft);
    default:
      throw createDamagedError(`Unknown PNG filter type ${filter}`);
  }
}

/** Ignores an incomplete last row. */
export function reversePredictor(input: Uint8Array, parameters: PredictorParameters): Uint8Array {
  const { predictor, columnCount, colorCount, bitsPerComponent } = parameters;
  if (predictor <= NO_PREDICTOR) return input;

  const isTiff = predictor === TIFF_PREDICTOR;
  const pixelSize = Math.ceil((colorCount * bitsPerComponent) / 8);
  const rowSize = Math.ceil((columnCount * colorCount * bitsPerComponent) / 8);
  if (
    pixelSize < 1 ||
    rowSize < 1 ||
    rowSize > input.length ||
    (isTiff && bitsPerComponent !== 8)
  ) {
    throw createDamagedError(`Unsupported predictor parameters ${JSON.stringify(parameters)}`);
  }

  // A PNG row starts with its filter type. The output starts with a row of zeros as the row above.
  const rowCount = Math.floor(input.length / (isTiff ? rowSize : rowSize + 1));
  const output = new Uint8Array((rowCount + 1) * rowSize);
  let inputIndex = 0;
  for (let rowStart = rowSize; rowStart < output.length; rowStart += rowSize) {
    const filter = isTiff ? PNG_FILTER.sub : input[inputIndex++]!;
    const rowEnd = rowStart + rowSize;
    if (filter === PNG_FILTER.up) {
      // Nearly every xref stream uses this filter alone, so it gets a loop without calls.
      for (let index = rowStart; index < rowEnd; index++) {
        output[index] = input[inputIndex++]! + output[index - rowSize]!;
      }
      continue;
    }
    for (let index = rowStart; index < rowEnd; index++) {
      const hasLeft = index - pixelSize >= rowStart;
      const left = hasLeft ? output[index - pixelSize]! : 0;
      const aboveLeft = hasLeft ? output[index - pixelSize - rowSize]! : 0;
      output[index] =
        input[inputIndex++]! + predictByte(filter, left, output[index - rowSize]!, aboveLeft);
    }
  }
  return output.subarray(rowSize);
}
