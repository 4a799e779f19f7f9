import path from 'node:path';

import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { test as userTest } from '@/test/e2e/support/userFixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 700;
const MIN_TARGET_SIZE = 44;

/** Saves the screen as `name`, after a text with the key `expectedKey` has appeared. */
type Capture = (name: string, expectedKey?: ParseKeys) => Promise<void>;

export const test = userTest.extend<{ capture: Capture }>({
  capture: ({ app, page, user }, provide, { project }) =>
    provide(async (name, expectedKey) => {
      if (expectedKey) {
        await expect(
          app.getByText(user.t(expectedKey)).filter({ visible: true }).last(),
        ).toBeVisible();
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await app.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });

      const faultyControls = await app
        .getByRole('button')
        .or(app.getByRole('radio'))
        .or(app.getByRole('switch'))
        .evaluateAll(
          (controls, minSize) =>
            controls
              .filter((control) => {
                const { width, height } = control.getBoundingClientRect();
                const hasLabel = control.ariaLabel || control.textContent;
                return !hasLabel || Math.round(Math.min(width, height)) < minSize;
              })
              .map((control) => control.outerHTML),
          MIN_TARGET_SIZE,
        );
      expect.soft(faultyControls, `Small or unlabelled controls in ${name}`).toEqual([]);
    }),
});
