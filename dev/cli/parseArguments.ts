import { parseArgs } from 'node:util';

import type { CardGeneration } from '@/core/card/types';
import { DEFAULT_PLACEMENT, SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import { CORNERS, type PageSelector, type Placement } from '@/core/pdf/types';

export const USAGE = `Usage: npm run --silent sign -- --output-directory DIR [OPTION...] FILE...

Signs each PDF with the simulated card. Writes the signed copies and the test root
certificate, test-ca.pem, to DIR, and prints one JSON line for each FILE.

  --card new|old          card generation (default: new)
  --corner TL|TR|BL|BR    corner of the signature box (default: BR)
  --page first|last|N     page of the box; N past the end is the last page (default: last)
  --point X,Y             centre of the box, in points from the bottom-left corner of the
                          page as displayed; replaces --corner

The exit status is 0 if every FILE got its line, whether signed or failed.`;

export class UsageError extends Error {}

export interface SignArguments {
  inputPaths: string[];
  outputDirectory: string;
  card: { generation: CardGeneration };
  placement: Placement;
}

const OPTIONS = {
  'output-directory': { type: 'string' },
  card: { type: 'string', default: 'new' },
  corner: { type: 'string' },
  page: { type: 'string', default: 'last' },
  point: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

const POINT_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;

function parseChoice<Choice extends string>(
  option: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
  if (!choice) throw new UsageError(`--${option} is "${value}", expected ${choices.join('|')}`);
  return choice;
}

function parsePage(value: string): PageSelector {
  const keyword = value.toLowerCase();
  if (keyword === 'first' || keyword === 'last') return keyword;
  const pageNumber = Number(value);
  if (/^\d+$/.test(value) && Number.isSafeInteger(pageNumber) && pageNumber > 0) return pageNumber;
  throw new UsageError(`--page is "${value}", expected first, last or a page number from 1`);
}

function parsePlacement(page: PageSelector, corner?: string, point?: string): Placement {
  if (corner !== undefined && point !== undefined) {
    throw new UsageError('--corner and --point exclude each other');
  }
  const box = { page, ...SIGNATURE_BOX_SIZE };
  if (corner !== undefined) {
    return { ...box, mode: 'corner', corner: parseChoice('corner', corner, CORNERS) };
  }
  if (point === undefined) return { ...DEFAULT_PLACEMENT, page };

  const [, x, y] = POINT_PATTERN.exec(point) ?? [];
  if (!x || !y) throw new UsageError(`--point is "${point}", expected two numbers such as 300,420`);
  return { ...box, mode: 'tap', x: Number(x), y: Number(y) };
}

/** parseArgs takes a value that starts with a dash only in the form "--point=-1,2". */
function joinNegativePoint(args: string[]): string[] {
  const index = args.indexOf('--point');
  const value = args[index + 1] ?? '';
  return index >= 0 && /^-\d/.test(value) ? args.toSpliced(index, 2, `--point=${value}`) : args;
}

function splitArguments(args: string[]) {
  try {
    return parseArgs({ args: joinNegativePoint(args), options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

/** Returns undefined for --help. Throws UsageError. */
export function parseArguments(args: string[]): SignArguments | undefined {
  const { values, positionals: inputPaths } = splitArguments(args);
  if (values.help) return undefined;

  const outputDirectory = values['output-directory'];
  if (!outputDirectory) throw new UsageError('--output-directory is required');
  if (inputPaths.length === 0) throw new UsageError('Expected at least one FILE');
  return {
    inputPaths,
    outputDirectory,
    card: { generation: parseChoice('card', values.card, ['new', 'old']) },
    placement: parsePlacement(parsePage(values.page), values.corner, values.point),
  };
}
