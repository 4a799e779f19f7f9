/**
 * Usage: node dev/node/run.js ENTRY [ARGUMENT...]
 * Bundles a TypeScript entry point and runs it in this process.
 */
const os = require('node:os');
const vm = require('node:vm');

const { bundleScript } = require('./bundle');

/** A shell reports death by signal N as exit status 128 + N. */
const SIGNAL_EXIT_STATUS_BASE = 128;

// By default a signal skips the "exit" listeners, which delete temporary directories.
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(SIGNAL_EXIT_STATUS_BASE + os.constants.signals[signal]));
}

const [entryPath] = process.argv.splice(2, 1);

bundleScript(entryPath).then((script) => {
  vm.compileFunction(script, ['require'], { filename: `${entryPath} (bundled)` })(require);
});
