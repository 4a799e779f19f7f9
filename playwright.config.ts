import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORT_TIMEOUT_MS = 600_000;

/** A running server to test, in place of a new export. */
const previewUrl = process.env.PREVIEW_URL;
/** An existing export to serve, in place of a new one. */
const exportDirectory = process.env.PREVIEW_DIRECTORY;
const port = process.env.PREVIEW_PORT ?? '8099';

/** Undefined selects Playwright's own browser. */
function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => BROWSER_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

const baseURL = previewUrl ?? `http://127.0.0.1:${port}`;
const serveCommand = `node test/e2e/support/serveExport.mjs "${exportDirectory ?? 'dev/dist'}" ${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: path.join(__dirname, 'test-results'),
  forbidOnly: true,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Europe/Podgorica',
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: exportDirectory ? serveCommand : `npm run preview:export && ${serveCommand}`,
        cwd: __dirname,
        url: baseURL,
        timeout: EXPORT_TIMEOUT_MS,
      },
});
