const esbuild = require('esbuild');

/** Returns `entryPath` and all that it imports as one CommonJS script. Run it in the project root. */
async function bundleScript(entryPath) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [entryPath],
    tsconfig: 'tsconfig.json',
    platform: 'node',
    // esbuild finds its native binary relative to its own files.
    external: ['esbuild'],
    bundle: true,
    write: false,
  });
  await esbuild.stop();
  return outputFiles[0].text;
}

module.exports = { bundleScript };
