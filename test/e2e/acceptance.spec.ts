import { expect } from '@playwright/test';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createMrzLines } from '@/test/fakes/card/ldsFiles';
import { A4_SIZE, createPdf } from '@/test/fixtures/pdfs';

import { readSignatureWidget, VALID_SIGNATURE, validateSignatures } from './support/signedOutput';
import { toInputFile } from './support/user';
import { test } from './support/userFixtures';

const CONTRACT = toInputFile('Ugovor.pdf', createPdf({ pageCount: 2 }));
const THREE_FILES = ['Aneks 1.pdf', 'Aneks 2.pdf', 'Izjava.pdf'].map((name) =>
  toInputFile(name, createPdf()),
);

test('1. card access setup appears before PIN entry on a fresh install', async ({ app, user }) => {
  await user.pickFiles('home.sign');
  await user.continueFromPlacement();

  await user.waitForHeading('access.title');
  await expect(app.getByText('Enter your card PIN')).toHaveCount(0);

  await user.enterCan();
  await user.waitForHeading('pin.title');
});

test('2. a scanned MRZ is shown, and Confirm saves it and returns', async ({ app, user }) => {
  await user.press('settings.title');
  await user.press('settings.access');
  await user.press('access.scan');

  await user.waitForHeading('scanner.confirmTitle');
  await expect(app.getByText(TEST_CREDENTIALS.documentNumber)).toBeVisible();
  await expect(app.getByText('1 February 1990')).toBeVisible();
  await expect(app.getByText('12 March 2034')).toBeVisible();

  await user.press('common.confirm');
  await expect(app.getByRole('button', { name: 'Number and dates saved' })).toBeVisible();
});

test('3. an altered check digit shows an error and saves nothing', async ({ app, page, user }) => {
  const [firstLine, secondLine = '', thirdLine] = createMrzLines(TEST_CREDENTIALS);
  const alteredDigit = (Number(secondLine[6]) + 1) % 10;
  const alteredLine = secondLine.slice(0, 6) + alteredDigit + secondLine.slice(7);
  await user.press('settings.title');
  await user.press('settings.access');
  await user.press('access.manual');
  await user.choose('access.methods.mrz');

  await user.fill('access.mrz', [firstLine, alteredLine, thirdLine].join('\n'));
  await user.press('common.save');

  await expect(app.getByRole('alert')).toHaveText(/date of birth .* check digit/);
  await page.goto('/settings');
  await expect(app.getByRole('button', { name: 'Not set up' })).toBeVisible();
});

test.describe('with card access data', () => {
  test.beforeEach(({ user }) => user.saveCardAccess());

  test('4. a two-page PDF gets a valid signature on page 2', async ({ simulator, user }) => {
    await user.signDocument({ files: CONTRACT });
    await user.waitForHeading('result.title');

    const [output] = await simulator.captureDownloads(() => user.press('common.share'));

    expect(output!.fileName).toBe('Ugovor-signed.pdf');
    expect(validateSignatures(output!.filePath)).toMatchObject([VALID_SIGNATURE]);
    expect(readSignatureWidget(output!.filePath)).toEqual({
      pageNumber: 2,
      rectangle: [A4_SIZE.width - 204, 24, A4_SIZE.width - 24, 84],
    });
  });

  test('5. a tap near the edge keeps the box inside the page', async ({ app, simulator, user }) => {
    await user.pickFiles('home.sign', CONTRACT);
    await user.choose('placement.first');
    const preview = app.getByRole('img', { name: 'Preview of page 1' });
    await expect(preview).toBeVisible();
    await user.choose('placement.tap');
    await preview.tap({ position: { x: 6, y: 6 } });
    await user.continueFromPlacement();
    await user.signWithPin();

    const [output] = await simulator.captureDownloads(() => user.press('common.share'));

    expect(readSignatureWidget(output!.filePath)).toEqual({
      pageNumber: 1,
      rectangle: [0, A4_SIZE.height - 60, 180, A4_SIZE.height],
    });
  });

  test('6. one PIN and one tap sign three PDFs', async ({ app, user }) => {
    await user.signBatch(THREE_FILES);

    await expect(app.getByRole('heading', { name: '3 of 3 signed' })).toBeVisible();
    await expect(app.getByText('Signed • 2 pages')).toHaveCount(3);
    await user.press('common.done');
    for (const { name } of THREE_FILES) await expect(user.getControl('button', name)).toBeVisible();
  });

  test('7. Retry failed signs only what a removed card left', async ({ app, simulator, user }) => {
    await simulator.setState({ 'Remove after signature': 1 });
    await user.signBatch(THREE_FILES);

    await expect(app.getByRole('heading', { name: '1 of 3 signed' })).toBeVisible();
    await expect(app.getByText('Card removed', { exact: true })).toHaveCount(2);

    await user.press('result.retryFailed');
    await expect(app.getByText('2 documents')).toBeVisible();
    await user.signWithPin();
    await expect(app.getByRole('heading', { name: '3 of 3 signed' })).toBeVisible();
    await user.press('common.done');
    await expect(app.getByRole('button', { name: /\.pdf/ })).toHaveCount(3);
  });

  test('8. a wrong PIN shows the tries left, as Card status does', async ({ app, page, user }) => {
    await user.signDocument({ pin: '9999' });
    await expect(app.getByRole('heading', { name: 'Wrong PIN, 2 tries left' })).toBeVisible();

    await page.goto('/card/status');
    await user.presentCard();

    await expect(app.getByText('2 tries left', { exact: true })).toBeVisible();
  });

  test('9. the PUK unblocks a blocked PIN', async ({ app, simulator, user }) => {
    await simulator.setState({ 'PIN tries': 0 });
    await user.press('card.title');
    await user.press('card.unblockPin.title');

    await user.updatePin('card.unblockPin.secret', TEST_CREDENTIALS.puk);
    await user.waitForHeading('card.unblockPin.successTitle');
    await user.press('common.done');
    await user.press('card.status.title');
    await user.presentCard();

    await expect(app.getByText('PIN • OK')).toBeVisible();
  });

  test('11. signing succeeds in airplane mode without a request', async ({
    app,
    context,
    user,
  }) => {
    // The preview loads its own PDF renderer over HTTP; a phone has its renderer built in.
    await user.pickFiles('home.sign', CONTRACT);
    await user.waitForHeading('placement.title');
    await expect(app.getByRole('progressbar')).toHaveCount(0);
    const requestUrls: string[] = [];
    context.on('request', (request) => requestUrls.push(request.url()));
    await context.setOffline(true);

    await user.continueFromPlacement();
    await user.signWithPin();

    await user.waitForHeading('result.title');
    expect(requestUrls).toEqual([]);
  });

  test('12. Delete all data empties Home and requires setup again', async ({ app, user }) => {
    await user.signBatch(THREE_FILES.slice(0, 2));
    await user.press('common.done');
    await expect(app.getByRole('button', { name: /\.pdf/ })).toHaveCount(2);

    await user.press('settings.title');
    await user.press('deleteData.title');
    await user.waitForHeading('deleteData.title');
    await user.press('deleteData.title');
    await user.press('deleteData.confirm');

    await expect(app.getByText('No signed documents yet')).toBeVisible();
    await user.pickFiles('home.sign');
    await user.continueFromPlacement();
    await user.waitForHeading('access.title');
  });
});

test('10. the app locks after two minutes, and stays locked on cancel', async ({
  app,
  simulator,
  user,
}) => {
  await user.press('settings.title');
  await user.getControl('switch', 'App lock').click();
  await expect(user.getControl('switch', 'App lock')).toBeChecked();

  await simulator.simulateBackground();
  await simulator.cancelAuthentication();

  await user.waitForHeading('lock.title');
  await expect(app.getByRole('button')).toHaveText(['Retry']);

  await user.press('common.retry');
  await simulator.acceptAuthentication();
  await user.waitForHeading('settings.title');
});
