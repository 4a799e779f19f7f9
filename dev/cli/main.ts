import { parseArguments, USAGE, UsageError } from './parseArguments';
import { signFiles } from './signFiles';

const USAGE_EXIT_STATUS = 2;

async function runCommand(): Promise<void> {
  const signArguments = parseArguments(process.argv.slice(2));
  if (!signArguments) {
    console.log(USAGE);
    return;
  }
  await signFiles({
    ...signArguments,
    // npm runs a script in the package root, and passes the caller's directory in INIT_CWD.
    baseDirectory: process.env.INIT_CWD,
    onResult: (result) => console.log(JSON.stringify(result)),
  });
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit(1));

runCommand().catch((error: Error) => {
  const isUsageError = error instanceof UsageError;
  console.error(`sign: ${error.message}${isUsageError ? `\n\n${USAGE}` : ''}`);
  process.exitCode = isUsageError ? USAGE_EXIT_STATUS : 1;
});
