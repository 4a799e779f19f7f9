import { runProgram } from './runProgram';

/** Returns the distinct warnings and errors of `qpdf --check`, without path and numbers. */
export function readQpdfWarnings(filePath: string): string[] {
  const { stderr } = runProgram('qpdf', ['--check', filePath]);
  const lines = stderr
    .split('\n')
    .filter((line) => line !== '' && !line.includes('operation succeeded with warnings'))
    .map((line) => line.replaceAll(filePath, '').replace(/\d+/g, 'N'));
  return [...new Set(lines)];
}

/** Poppler ignores /UserUnit, so it is read separately. */
export function readUserUnit(filePath: string, pageNumber: number): number {
  const readOutput = (option: string) => runProgram('qpdf', [option, filePath]).stdout.toString();
  const [, number, generation] =
    new RegExp(`^page ${pageNumber}: (\\d+) (\\d+) R`, 'm').exec(readOutput('--show-pages')) ?? [];
  const page = readOutput(`--show-object=${number},${generation}`);
  return Number(/\/UserUnit ([\d.]+)/.exec(page)?.[1] ?? 1);
}
