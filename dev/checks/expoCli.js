const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs one of the expo package's commands in `directory` and returns its standard output. */
function runExpoCommand(command, args, directory) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    maxBuffer: Infinity,
  });
}

/** The directory is deleted when the process exits. */
function createTemporaryDirectory(parentDirectory = os.tmpdir()) {
  fs.mkdirSync(parentDirectory, { recursive: true });
  const directory = fs.mkdtempSync(path.join(parentDirectory, 'tapija-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

module.exports = { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand };
