/** Paths are relative to the working directory, which npm sets to the project root. */
const fs = require('node:fs');
const path = require('node:path');

const CACHE_DIRECTORY = 'node_modules/.cache/tapija';
const CONFIGURATION_PATHS = ['tsconfig.json', 'dev/node/bundle.js'];

function getChangeTimeMs(filePath) {
  return fs.statSync(filePath).ctimeMs;
}

/** Returns undefined if there is no entry, or if one of its inputs has changed or is gone. */
function readCache(cachePath) {
  try {
    const { inputs, script } = JSON.parse(fs.readFileSync(cachePath, 'utf8'));
    const isCurrent = inputs.every(([filePath, timeMs]) => getChangeTimeMs(filePath) === timeMs);
    return isCurrent ? script : undefined;
  } catch {
    return undefined;
  }
}

/** Concurrent runs never read a partial entry, because it appears by a rename. */
function writeCache(cachePath, entry) {
  const temporaryPath = `${cachePath}.${process.pid}`;
  try {
    fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
    fs.writeFileSync(temporaryPath, JSON.stringify(entry));
    fs.renameSync(temporaryPath, cachePath);
  } catch {
    // A read-only checkout works without the cache.
    fs.rmSync(temporaryPath, { force: true });
  }
}

/** Returns `entryPath` and all that it imports as one CommonJS script. */
async function bundleScript(entryPath) {
  const cachePath = path.join(CACHE_DIRECTORY, `${encodeURIComponent(entryPath)}.json`);
  const cachedScript = readCache(cachePath);
  if (cachedScript) return cachedScript;

  const startTimeMs = Date.now();
  const esbuild = require('esbuild');
  const { outputFiles, metafile } = await esbuild.build({
    entryPoints: [entryPath],
    tsconfig: 'tsconfig.json',
    platform: 'node',
    // esbuild finds its native binary relative to its own files.
    external: ['esbuild'],
    bundle: true,
    metafile: true,
    write: false,
  });
  await esbuild.stop();

  const script = outputFiles[0].text;
  const inputPaths = [...Object.keys(metafile.inputs), ...CONFIGURATION_PATHS];
  const inputs = inputPaths.map((filePath) => [filePath, getChangeTimeMs(filePath)]);
  // A file that changed during the build may be in the script in its earlier version.
  if (inputs.every(([, timeMs]) => timeMs < startTimeMs)) writeCache(cachePath, { inputs, script });
  return script;
}

module.exports = { bundleScript };
