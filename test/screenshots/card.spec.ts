import { CARD_DISCOVERY_TIMEOUT_MS } from '@/constants/limits';
import { FORCED_ERROR_CODES } from '@/dev/preview/simulator/forcedErrors';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import { test } from './fixtures';

test.describe('with card access data', () => {
  test.beforeEach(async ({ page, user }) => {
    await user.saveCardAccess();
    await page.reload();
    await user.press('card.title');
  });

  test('Read card', async ({ capture, simulator, user }) => {
    await capture('card-services', 'card.subtitle');
    await user.press('card.read.title');
    await capture('read-tap', 'tap.title.back');
    await simulator.presentCard();
    await capture('read', 'card.read.notSaved');
    await simulator.simulateBackground();
    await capture('read-idle', 'card.read.intro');
    await simulator.setState({ Variant: 'No photo or DG11' });
    await user.press('card.read.title');
    await user.presentCard();
    await capture('read-unavailable', 'card.read.noPhoto');
  });

  test('Card status', async ({ capture, simulator, user }) => {
    const states = {
      ready: { 'PIN tries': 2 },
      'pin-blocked': { 'PIN tries': 0 },
      'card-blocked': { 'PUK tries': 0 },
      'not-activated': { Certificate: 'notActivated', 'PIN tries': 3, 'PUK tries': 5 },
      expired: { Certificate: 'expired' },
      missing: { Certificate: 'missing' },
    };
    for (const [name, state] of Object.entries(states)) {
      await simulator.setState(state);
      await user.press('card.status.title');
      await user.presentCard();
      await user.getControl('button', user.t('common.done')).waitFor();
      await capture(`status-${name}`);
      await user.press('common.done');
    }
  });

  test('Activate certificates', async ({ capture, simulator, user }) => {
    const { activationCode } = TEST_CREDENTIALS;
    await user.press('card.activate.title');
    await user.updatePin('card.activate.secret', activationCode);
    await capture('error-alreadyActivated', 'errors.alreadyActivated.title');
    await user.press('common.back');
    await capture('activate', 'card.activate.note');
    await simulator.setState({ Certificate: 'notActivated' });
    await user.updatePin('card.activate.secret', 'wrong-code');
    await capture('error-wrongActivationCode', 'errors.wrongActivationCode.message');
    await user.press('failure.actions.retry');
    await user.updatePin('card.activate.secret', activationCode);
    await capture('activate-done', 'card.activate.successTitle');
  });

  test('Change PIN', async ({ capture, simulator, user }) => {
    await user.press('card.changePin.title');
    await user.fill('card.newPin', '1234');
    await user.fill('card.repeatPin', '4321');
    await user.press('common.continue');
    await capture('change-pin-invalid', 'validation.pin');
    await simulator.setState({ Variant: 'PIN of 6 or more digits' });
    await user.updatePin('card.changePin.secret', TEST_CREDENTIALS.pin, '2468');
    await capture('error-newPinTooShort', 'errors.newPinTooShort.title');
  });

  test('Unblock PIN', async ({ capture, simulator, user }) => {
    await simulator.setState({ 'PIN tries': 0, 'PUK tries': 1 });
    await user.press('card.unblockPin.title');
    await user.updatePin('card.unblockPin.secret', '00000000');
    await capture('error-lastPukTry', 'errors.lastPukTry.title');
    await user.press('failure.actions.confirmLastTry');
    await capture('unblock-last-try', 'pin.lastTry');
    await user.updatePin('card.unblockPin.secret', '00000000');
    await capture('error-pukBlocked', 'errors.pukBlocked.title');
  });

  test('a wrong PUK', async ({ capture, user }) => {
    await user.press('card.unblockPin.title');
    await user.updatePin('card.unblockPin.secret', '00000000');
    await capture('error-wrongPuk', 'errors.wrongPuk.message');
  });

  test('the last activation try', async ({ capture, simulator, user }) => {
    await simulator.setState({ Certificate: 'notActivated', 'PIN tries': 1 });
    await user.press('card.activate.title');
    await user.updatePin('card.activate.secret', 'wrong-code');
    await capture('error-lastActivationTry', 'errors.lastActivationTry.title');
    await user.press('failure.actions.confirmLastTry');
    await user.updatePin('card.activate.secret', 'wrong-code');
    await capture('error-activationBlocked', 'errors.activationBlocked.title');
  });

  test('forced errors', async ({ capture, page, simulator, user }) => {
    for (const code of FORCED_ERROR_CODES) {
      await simulator.setState({ 'Next tap fails with': code });
      await user.press('card.status.title');
      await capture(`error-${code}`, `errors.${code}.message`);
      await page.goto('/card');
    }
  });

  test('no card', async ({ capture, page, user }) => {
    await page.clock.install();
    await user.press('card.status.title');
    await user.waitForHeading('tap.title.back');
    await page.clock.fastForward(CARD_DISCOVERY_TIMEOUT_MS);
    await capture('error-timeout', 'errors.timeout.title');
    await user.press('help.detection.link');
    await capture('help-detection', 'help.detection.antenna.title');
    await user.choose('help.codes.tab');
    await capture('help-codes');
  });

  test('no NFC', async ({ capture, page, simulator, user }) => {
    await simulator.setState({ NFC: 'off' });
    await user.press('card.status.title');
    await capture('error-nfcDisabled', 'errors.nfcDisabled.title');
    await simulator.setState({ NFC: 'absent' });
    await page.goto('/');
    await capture('home-no-nfc', 'errors.nfcUnavailable.title');
  });
});

test('wrong card access data', async ({ capture, user }) => {
  await user.saveCardAccess('000000');
  await user.press('card.title');
  await user.press('card.status.title');
  await user.presentCard();
  await capture('error-accessMismatch', 'errors.accessMismatch.title');
});

test('a card that takes only the CAN', async ({ capture, simulator, user }) => {
  await simulator.setState({ Variant: 'CAN only' });
  await user.press('card.title');
  await user.press('card.status.title');
  await user.press('access.scan');
  await user.press('common.confirm');
  await user.presentCard();
  await capture('error-canRequired', 'errors.canRequired.title');
});
