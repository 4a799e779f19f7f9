import { reversePredictor } from '@/core/pdf/reader/predictor';

const PNG = { predictor: 15, columnCount: 3, colorCount: 1, bitsPerComponent: 8 };
const FIRST_ROW = [10, 20, 250];

describe('reversePredictor', () => {
  it.each([
    ['None', 0, [1, 2, 9]],
    ['Sub', 1, [1, 3, 12]],
    ['Up', 2, [11, 22, 3]],
    ['Average', 3, [6, 15, 141]],
    ['Paeth', 4, [11, 22, 3]],
  ])('reverses the PNG filter %s', (_, filter, expectedRow) => {
    const input = Uint8Array.of(0, ...FIRST_ROW, filter, 1, 2, 9);

    expect([...reversePredictor(input, PNG)]).toEqual([...FIRST_ROW, ...expectedRow]);
  });

  it('lets Paeth choose the byte to the left and the byte above left', () => {
    const input = Uint8Array.of(0, 50, 50, 10, 4, 40, 0, 1);

    expect([...reversePredictor(input, PNG).subarray(3)]).toEqual([90, 90, 51]);
  });

  it('reverses the TIFF predictor for each colour', () => {
    const parameters = { predictor: 2, columnCount: 2, colorCount: 2, bitsPerComponent: 8 };

    expect([...reversePredictor(Uint8Array.of(1, 2, 3, 4), parameters)]).toEqual([1, 2, 4, 6]);
  });

  it('refuses an unknown PNG filter', () => {
    expect(() => reversePredictor(Uint8Array.of(5, 0, 0, 0), PNG)).toThrow('PNG filter type 5');
  });

  it('refuses a row that is longer than the data', () => {
    const parameters = { ...PNG, columnCount: 2 ** 31 };

    expect(() => reversePredictor(Uint8Array.of(0, 0), parameters)).toThrow(
      'Unsupported predictor',
    );
  });
});
