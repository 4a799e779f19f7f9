import { writeFileSync } from 'node:fs';

import { expect, type Route } from '@playwright/test';

import { MAX_FILE_SIZE_BYTES } from '@/constants/limits';
import { toInputFile } from '@/test/e2e/support/user';
import * as pdfs from '@/test/fixtures/pdfs';

import { test } from './fixtures';

const LONG_NAME = `${'Ugovor o dugoročnom zakupu poslovnog prostora u Podgorici '.repeat(3)}🏠.pdf`;

// The reload clears the toast of the save.
test.beforeEach(async ({ page, user }) => {
  await user.saveCardAccess();
  await page.reload();
});

test('one document', async ({ app, capture, simulator, user }) => {
  await capture('home-empty', 'home.emptyTitle');
  await user.pickFiles('home.sign');
  await user.waitForHeading('placement.title');
  await expect(app.getByRole('progressbar')).toHaveCount(0);
  await capture('placement-corner');
  await user.press('placement.previousPage');
  await capture('placement-other-page');
  await user.press('placement.enlarge');
  await capture('placement-enlarged');
  await user.press('common.back');
  await user.choose('placement.tap');
  await capture('placement-tap');
  await user.choose('placement.last');
  await user.press('common.continue');
  await capture('pin-empty', 'pin.title');
  await user.typePin('123456789');
  await capture('pin-too-long');
  await user.press('pin.useText');
  await user.press('pin.submit');
  await capture('pin-text');
  await user.press('pin.useDigits');
  await user.typePin('123456');
  await capture('pin-entered');
  await user.press('pin.submit');
  await capture('tap-waiting', 'tap.title.back');
  await capture('tap-hint', 'tap.noCardHint');
  await simulator.presentCard();
  await capture('result', 'result.title');
  await user.press('common.done');
  await app.getByRole('button', { name: /\.pdf/ }).click();
  await capture('document', 'document.originalName');
  await user.press('common.delete');
  await capture('document-delete', 'document.deleteTitle');
});

test('a batch that loses the card', async ({ capture, simulator, user }) => {
  await simulator.setState({ 'Remove after signature': 1 });
  await user.pickFiles('home.batch');
  await capture('batch-list', 'batch.add');
  await user.press('common.continue');
  await capture('batch-placement', 'placement.title');
  await user.continueFromPlacement();
  await user.signWithPin();
  await capture('batch-partial', 'result.retryFailed');
  await user.press('result.retryFailed');
  await user.signWithPin('9999');
  await capture('batch-partial-wrong-pin', 'errors.wrongPin.title');
  await user.press('result.retryFailed');
  await user.signWithPin();
  await capture('batch-signed', 'tap.canRemove');
  await user.press('common.done');
  await capture('home', 'home.recent');
});

test('twenty files with long names', async ({ app, capture, user }) => {
  await user.pickFiles('home.batch', [
    toInputFile(LONG_NAME, pdfs.createPdf()),
    toInputFile('Lozinka.pdf', pdfs.createEncryptedPdf()),
    ...Array.from({ length: 19 }, (_, index) =>
      toInputFile(`Aneks ${index + 1}.pdf`, pdfs.createPdf()),
    ),
  ]);
  await capture('batch-twenty', 'errors.protected.title');
  await user.press('common.continue');
  await capture('placement-long-name', 'placement.title');
  await user.continueFromPlacement();
  await user.signWithPin();
  await expect(app.getByText(/^[2-9] (of|od) 19$/)).toBeVisible();
  await capture('tap-signing');
  await capture('batch-twenty-signed', 'result.shareAll');
  await user.press('common.done');
  await user.press('home.search');
  await user.fill('home.search', 'dugorocnom');
  await capture('search');
  await user.fill('home.search', 'xyz');
  await capture('search-empty', 'home.noMatchTitle');
  await user.fill('home.search', 'zakup');
  await app.getByRole('button', { name: /Ugovor/ }).click();
  await capture('document-long-name', 'document.originalName');
});

test('an empty batch', async ({ capture, user }) => {
  await user.pickFiles('home.batch', toInputFile('Aneks.pdf', pdfs.createPdf()));
  await user.getControl('button', user.t('batch.remove', { fileName: 'Aneks.pdf' })).click();
  await capture('batch-empty', 'batch.emptyTitle');
});

test('a signed document', async ({ capture, user }) => {
  await user.pickFiles('home.sign', toInputFile('Aneks.pdf', pdfs.createSignedPdf()));
  await capture('placement-overlap', 'placement.title');
  await user.choose('placement.corners.BL');
  await capture('placement-existing-signature');
});

test('refused files', async ({ capture, simulator, user }) => {
  const files = {
    notPdf: pdfs.createNonPdfFile(),
    protected: pdfs.createEncryptedPdf(),
    certified: pdfs.createCertifiedPdf(),
    dynamicForm: pdfs.createDynamicFormPdf(),
    damaged: pdfs.createDamagedPdf(),
  };
  await user.press('home.sign');
  for (const [code, bytes] of Object.entries(files) as [keyof typeof files, Uint8Array][]) {
    await simulator.pickFiles(toInputFile('Dokument.pdf', bytes));
    await capture(`error-${code}`, `errors.${code}.title`);
    await user.press('failure.actions.chooseFile');
  }
  const largePath = test.info().outputPath('large.pdf');
  writeFileSync(largePath, Buffer.concat([pdfs.createPdf()], MAX_FILE_SIZE_BYTES + 1));
  await simulator.pickFiles(largePath);
  await capture('error-tooLarge', 'errors.tooLarge.title');
});

const CARD_FAILURES = {
  pinBlocked: { 'PIN tries': 0 },
  lastPinTry: { 'PIN tries': 1 },
  notActivated: { Certificate: 'notActivated' },
  certificateExpired: { Certificate: 'expired' },
  certificateNotYetValid: { Certificate: 'notYetValid' },
  noSigningCertificate: { Certificate: 'missing' },
  mrzRequired: { Generation: 'old' },
  invalidSignature: { Variant: 'Wrong signature' },
  unsupportedCard: { Variant: 'Unsupported' },
};

for (const code of Object.keys(CARD_FAILURES) as (keyof typeof CARD_FAILURES)[]) {
  test(`the failure ${code}`, async ({ capture, simulator, user }) => {
    await simulator.setState(CARD_FAILURES[code]);
    await user.signDocument();
    await capture(`error-${code}`, `errors.${code}.message`);
  });
}

test('a wrong PIN, down to the last try', async ({ capture, user }) => {
  await user.signDocument({ pin: '9999' });
  await capture('error-wrongPin', 'errors.wrongPin.message');
  await user.press('failure.actions.retry');
  await user.signWithPin('9999');
  await user.press('failure.actions.confirmLastTry');
  await capture('pin-last-try', 'pin.lastTry');
});

test('full storage', async ({ capture, simulator, user }) => {
  await user.pickFiles('home.sign');
  await simulator.setState({ 'Storage full': true });
  await user.continueFromPlacement();
  await user.typePin('123456');
  await user.press('pin.submit');
  await capture('error-writeFailed', 'errors.writeFailed.title');
});

test('a page that loads slowly, then fails', async ({ capture, page, user }) => {
  const rendererRequest = new Promise<Route>(
    (resolve) => void page.route('**/pdf.worker*', resolve),
  );
  await page.reload();
  await user.pickFiles('home.sign');
  await capture('placement-loading', 'placement.first');
  await page.route('**/pdf.worker*', (route) => route.abort());
  await (await rendererRequest).abort();
  await capture('placement-failed', 'placement.previewFailed');
});

test('files that are being inspected', async ({ app, capture, page, simulator, user }) => {
  await user.waitForHeading('home.title');
  // Inspection starts after a timer, so a paused clock holds it.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await user.press('home.sign');
  await simulator.pickFiles(toInputFile('Aneks.pdf', pdfs.createPdf()));
  await expect(app.getByRole('progressbar')).toBeVisible();
  await capture('placement-inspecting', 'placement.inspecting');
});
