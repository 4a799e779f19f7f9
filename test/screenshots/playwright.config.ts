import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';
import e2eConfig from '@/playwright.config';
import { SCREEN_SIZES } from '@/test/e2e/support/fixtures';

const repositoryRoot = path.resolve(__dirname, '../..');

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: path.join(repositoryRoot, 'test-results'),
  timeout: 240_000,
  webServer: e2eConfig.webServer && { ...e2eConfig.webServer, cwd: repositoryRoot },
  projects: LANGUAGES.flatMap((language) =>
    Object.entries(SCREEN_SIZES).map(([sizeName, screenSize]) => ({
      name: `${language}-${sizeName}`,
      use: { language, screenSize, deviceScaleFactor: 2 },
    })),
  ),
});
