import { expect, test } from './support/fixtures';

test('the app starts in a screen area of the requested size', async ({ app, screenSize }) => {
  await expect(app.getByText('No signed documents yet')).toBeVisible();
  expect(await app.boundingBox()).toMatchObject({ ...screenSize });
});
