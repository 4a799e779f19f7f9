import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import path from 'node:path';

const MAX_OUTPUT_SIZE = 64 * 1024 * 1024;

export interface ProgramResult {
  exitStatus: number | null;
  stdout: Buffer;
  stderr: string;
}

/** Returns the real path of `program` on PATH. */
export function findProgram(program: string): string {
  const programPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, program))
    .find((candidate) => fs.existsSync(candidate));
  if (!programPath) throw new Error(`${program} is not on PATH; .ci/run installs the validators`);
  return fs.realpathSync(programPath);
}

/** For a validator, whose exit status is a verdict. */
export function runProgram(program: string, args: string[], input?: Uint8Array): ProgramResult {
  const programPath = path.isAbsolute(program) ? program : findProgram(program);
  const { error, status, stdout, stderr } = spawnSync(programPath, args, {
    input,
    maxBuffer: MAX_OUTPUT_SIZE,
  });
  if (error) throw error;
  return { exitStatus: status, stdout, stderr: stderr.toString() };
}

/** For a tool that must succeed. */
export function readProgramOutput(program: string, args: string[], input?: Uint8Array): Buffer {
  const { exitStatus, stdout, stderr } = runProgram(program, args, input);
  if (exitStatus !== 0) {
    throw new Error(`${program} ${args.join(' ')} exited with ${exitStatus}: ${stderr}`);
  }
  return stdout;
}
