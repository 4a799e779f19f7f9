/** Exports both phone bundles and asserts their sources. Run with `npm run check:bundles`. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } = require('./expoCli');

const BYTES_PER_MIB = 1024 * 1024;

/** Importing a library that the platform does not link throws at start. */
const { autolinking } = require('../../package.json').expo;

function readBundle(outputDirectory, platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return { size: fs.statSync(bundlePath).size, sources };
}

function checkBundle(outputDirectory, platform) {
  const { size, sources } = readBundle(outputDirectory, platform);

  // These also prove that `sources` are relative to the project root, as the next check assumes.
  for (const source of ['/index.tsx', `/services/device/camera/camera.${platform}.tsx`]) {
    assert.ok(sources.includes(source), `The ${platform} bundle lacks ${source}`);
  }

  const unlinkedDirectories = autolinking[platform].exclude.map((name) => `/node_modules/${name}/`);
  const forbiddenSources = sources.filter((source) =>
    ['/dev/', '/test/', ...unlinkedDirectories].some((directory) => source.startsWith(directory)),
  );
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle has forbidden sources`);

  const sizeMib = (size / BYTES_PER_MIB).toFixed(2);
  console.log(`${platform}: ${sizeMib} MiB from ${sources.length} sources, none in dev/ or test/`);
}

function checkBundles() {
  const platforms = ['android', 'ios'];
  // `expo export` writes only inside the project; git ignores build/.
  const outputDirectory = createTemporaryDirectory(path.join(PROJECT_ROOT, 'build'));
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of platforms) args.push('--platform', platform);
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');

  runExpoCommand('cli', args, PROJECT_ROOT);
  for (const platform of platforms) checkBundle(outputDirectory, platform);
}

checkBundles();
