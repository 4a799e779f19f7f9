import * as fs from 'node:fs';
import * as path from 'node:path';

const conformanceDirectory = process.env.CONFORMANCE_DIRECTORY ?? '';

/** Its tests are reported as skipped without the third-party vectors. */
export const describeWithVectors = conformanceDirectory ? describe : describe.skip;

/** Call it inside a test: a skipped `describe` still runs its own body. */
export function readVectorText(fileName: string): string {
  return fs.readFileSync(path.join(conformanceDirectory, 'vectors', fileName), 'utf8');
}

export function readVector<Vector>(fileName: string): Vector {
  return JSON.parse(readVectorText(fileName)) as Vector;
}
