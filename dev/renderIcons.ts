/** Renders the PNG files in assets/ from LOGO_PATH. Run with `npm run icons`. */
import { chromium } from '@playwright/test';

import { LOGO_PATH } from '@/constants/logo';

const IMAGE_SIZE = 1024;

/** `glyphScale` is the side of the glyph's view box as a fraction of the image's side. */
const IMAGES = [
  { path: 'assets/icon.png', glyphScale: 0.64, background: '#FFE66C' },
  // An adaptive icon's mask keeps only a central circle of 66/108 of the side.
  { path: 'assets/adaptiveIcon.png', glyphScale: 0.44, background: 'transparent' },
  { path: 'assets/splashIcon.png', glyphScale: 1, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  for (const { path, glyphScale, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg viewBox="0 0 100 100" width="${IMAGE_SIZE * glyphScale}"><path d="${LOGO_PATH}" /></svg>
      </body>`);
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
