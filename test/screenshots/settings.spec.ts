import { seedHistory } from '@/test/e2e/support/seedHistory';

import { test } from './fixtures';

test('manual card access', async ({ capture, user }) => {
  await user.press('settings.title');
  await user.press('settings.access');
  await capture('access', 'access.scan');
  await user.press('access.manual');
  await capture('access-details', 'access.hints.details');
  await user.fill('access.birthDate', '31.2.1990.');
  await user.press('common.save');
  await capture('access-details-invalid', 'validation.documentNumber');
  await user.choose('access.methods.can');
  await capture('access-can');
  await user.choose('access.methods.mrz');
  await user.fill('access.mrz', 'IDMNET123456780<<<<<<<<<<<<<<<');
  await user.press('common.save');
  await capture('access-mrz-invalid', 'validation.notFound');
  await user.press('common.back');
  await capture('access-discard', 'access.discardTitle');
});

test('the scanner', async ({ capture, simulator, user }) => {
  await user.press('settings.title');
  await user.press('settings.access');
  await simulator.setState({ 'Camera permission': 'blocked' });
  await user.press('access.scan');
  await capture('scanner-denied', 'scanner.deniedTitle');
  await user.press('common.back');
  await simulator.setState({ 'Camera permission': 'granted', 'Camera view': 'error' });
  await user.press('access.scan');
  await capture('scanner-failed', 'scanner.failedTitle');
  await simulator.setState({ 'Camera view': 'card' });
  await user.press('common.retry');
  await capture('scanner', 'scanner.instruction');
  await capture('scanner-confirmation', 'scanner.confirmTitle');
  await user.press('common.confirm');
  await capture('settings-toast', 'access.saved');
  await user.press('settings.deleteAccess');
  await capture('settings-delete-access', 'settings.deleteAccessTitle');
});

test('Settings', async ({ capture, simulator, user }) => {
  await user.press('settings.title');
  await simulator.setState({ 'Device lock set up': false });
  await user.getControl('switch', user.t('settings.appLock')).click();
  await capture('settings-not-enrolled', 'settings.notEnrolled');
  await simulator.setState({ 'Device lock set up': true });
  await user.getControl('switch', user.t('settings.appLock')).click();
  await capture('settings');
  await user.press('about.title');
  await capture('about', 'about.privacyTitle');
  await user.press('about.licences');
  await capture('licences');
  await user.press('common.back');
  await user.press('common.back');
  await user.press('deleteData.title');
  await capture('delete-data', 'deleteData.keptTitle');
  await user.press('deleteData.title');
  await capture('delete-data-confirmation', 'deleteData.confirmTitle');
  await simulator.simulateBackground();
  await simulator.cancelAuthentication();
  await capture('lock', 'lock.title');
});

test('damaged history', async ({ app, capture, page, user }) => {
  await user.waitForHeading('home.title');
  await seedHistory(page, [
    { name: 'Punomoćje' },
    { name: 'Zahtjev za upis', isFileMissing: true },
    { name: 'Izjava', isRecordDamaged: true },
  ]);
  await capture('home-damaged', 'document.fileMissing');
  await app.getByRole('button', { name: /Zahtjev/ }).click();
  await capture('document-missing', 'document.fileMissingMessage');
  await user.press('common.back');
  await app.getByRole('button', { name: /Izjava/ }).click();
  await capture('document-unreadable', 'document.unreadableMessage');
});

test('loading history', async ({ capture, page, user }) => {
  await user.waitForHeading('home.title');
  // A request for a history record never completes.
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).startsWith('history/') ? ({} as IDBRequest) : get.call(this, key);
    };
  });
  await seedHistory(page, [{ name: 'Punomoćje' }]);
  await capture('home-loading', 'home.recent');
});

test('the privacy cover', async ({ capture, page, user }) => {
  await user.waitForHeading('home.title');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await capture('privacy-cover');
});

test('history that fails to load', async ({ capture, page, user }) => {
  await user.waitForHeading('home.title');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith('history/')) throw new Error(`Cannot read ${String(key)}`);
      return get.call(this, key);
    };
  });
  await seedHistory(page, [{ name: 'Punomoćje' }]);
  await capture('home-load-failed', 'home.loadFailedTitle');
});

test('a deleted document', async ({ app, capture, page }) => {
  await app.waitFor();
  await page.goto('/documents/deleted');
  await capture('document-not-found', 'document.notFound');
});
