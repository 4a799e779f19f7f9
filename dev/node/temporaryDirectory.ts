import * as fs from 'node:fs';
import path from 'node:path';

/** Runs `task` with a new directory inside `parentDirectory`, and deletes it even at process exit. */
export async function runInTemporaryDirectory<Result>(
  parentDirectory: string,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = fs.mkdtempSync(path.join(parentDirectory, '.tapija-'));
  const deleteDirectory = () => fs.rmSync(directory, { recursive: true, force: true });
  process.once('exit', deleteDirectory);
  try {
    return await task(directory);
  } finally {
    process.off('exit', deleteDirectory);
    deleteDirectory();
  }
}
