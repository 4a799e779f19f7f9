// Runs the Expo CLI on the preview project, offline and with pdf.js among its static files.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PUBLIC_DIRECTORY = '.expo/public';
/** pdf.js loads its worker, fonts and character maps by URL, so Metro cannot bundle them. */
const PDF_JS_PATHS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'standard_fonts',
];

const require = createRequire(import.meta.url);
const pdfJsDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
for (const relativePath of PDF_JS_PATHS) {
  const destinationPath = path.join(PUBLIC_DIRECTORY, 'pdfjs', path.basename(relativePath));
  cpSync(path.join(pdfJsDirectory, relativePath), destinationPath, { recursive: true });
}

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, `expo start` downloads React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
});
// The CLI reads its command from this process's arguments.
require('expo/bin/cli');
