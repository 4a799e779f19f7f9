import { DEFAULT_PLACEMENT, SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import { parseArguments } from '@/dev/cli/parseArguments';

const REQUIRED_ARGUMENTS = ['--output-directory', 'out', 'a.pdf'];

describe('parseArguments', () => {
  it('defaults to a new card and the bottom-right corner of the last page', () => {
    expect(parseArguments([...REQUIRED_ARGUMENTS, 'b.pdf'])).toEqual({
      inputPaths: ['a.pdf', 'b.pdf'],
      outputDirectory: 'out',
      card: { generation: 'new' },
      placement: DEFAULT_PLACEMENT,
    });
  });

  it.each([
    [['--corner', 'tl', '--page', 'first'], { mode: 'corner', corner: 'TL', page: 'first' }],
    [['--page=12'], { mode: 'corner', corner: 'BR', page: 12 }],
    [['--point', '-5,-8'], { mode: 'tap', x: -5, y: -8, page: 'last' }],
    [['--point', '300.5, 420'], { mode: 'tap', x: 300.5, y: 420, page: 'last' }],
  ])('reads the placement %j', (args, placement) => {
    expect(parseArguments([...args, ...REQUIRED_ARGUMENTS])?.placement).toEqual({
      ...placement,
      ...SIGNATURE_BOX_SIZE,
    });
  });

  it.each([
    [['a.pdf'], '--output-directory is required'],
    [['--output-directory', 'out'], 'at least one FILE'],
    [[...REQUIRED_ARGUMENTS, '--card', 'gold'], '--card is "gold", expected new|old'],
    [[...REQUIRED_ARGUMENTS, '--corner', 'top'], '--corner is "top"'],
    [[...REQUIRED_ARGUMENTS, '--page', '0'], '--page is "0"'],
    [[...REQUIRED_ARGUMENTS, '--page', '1.5'], '--page is "1.5"'],
    [[...REQUIRED_ARGUMENTS, '--point', '1,'], '--point is "1,"'],
    [[...REQUIRED_ARGUMENTS, '--point', '1,2', '--corner', 'TL'], 'exclude each other'],
    [[...REQUIRED_ARGUMENTS, '--colour'], "Unknown option '--colour'"],
  ])('refuses %j', (args, message) => {
    expect(() => parseArguments(args)).toThrow(message);
  });
});
