import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';
import e2eConfig from '@/playwright.config';
import { SCREEN_SIZES } from '@/test/e2e/support/fixtures';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  timeout: 240_000,
  projects: LANGUAGES.flatMap((language) =>
    Object.entries(SCREEN_SIZES).map(([sizeName, screenSize]) => ({
      name: `${language}-${sizeName}`,
      use: { language, screenSize, deviceScaleFactor: 2 },
    })),
  ),
});
