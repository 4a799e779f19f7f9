import { expect } from '@playwright/test';

import { test } from './support/userFixtures';

// The real sheet does not run under Jest. In the preview, Escape is Android's back button.
test.beforeEach(async ({ user }) => {
  await user.saveCardAccess();
  await user.pickFiles('home.sign');
  await user.continueFromPlacement();
  await user.typePin('1234');
});

test('the back button closes the PIN sheet first', async ({ page, user }) => {
  await page.keyboard.press('Escape');

  await user.waitForHeading('placement.title');
});

test('the PIN sheet is empty after the backdrop has closed it', async ({ app, user }) => {
  await app.tap({ position: { x: 195, y: 60 } });
  await user.continueFromPlacement();

  await expect(app.getByRole('img', { name: 'Digits entered: 0' })).toBeVisible();
});

test('the backdrop does not close the tap sheet', async ({ app, simulator, user }) => {
  await user.typePin('56');
  await user.press('pin.submit');
  await user.waitForHeading('tap.title.back');

  await app.tap({ position: { x: 195, y: 20 } });
  await simulator.presentCard();

  await user.waitForHeading('result.title');
});
