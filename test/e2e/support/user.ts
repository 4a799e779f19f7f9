import { expect, type Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { Language } from '@/constants/languages';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createI18n } from '@/locales/i18n';

import type { Simulator } from './simulator';

export type User = ReturnType<typeof createUser>;
type Files = Parameters<Simulator['pickFiles']>[0];

export function toInputFile(name: string, bytes: Uint8Array) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

/** What a card holder does in the app. Controls are found by the keys of their labels. */
export function createUser(app: Locator, simulator: Simulator, language: Language) {
  const { t } = createI18n(language);

  /** A row's name continues with its subtitle, so a name is matched at its start. */
  function getControl(role: 'button' | 'radio' | 'switch', label: string) {
    const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return app.getByRole(role, { name: new RegExp(`^${escapedLabel}( |$)`) });
  }

  const press = (key: ParseKeys) => getControl('button', t(key)).click();
  const choose = (key: ParseKeys) => getControl('radio', t(key)).click();
  const fill = (key: ParseKeys, text: string) =>
    app.getByRole('textbox', { name: t(key), exact: true }).fill(text);
  const waitForHeading = (key: ParseKeys) =>
    expect(app.getByRole('heading', { name: t(key) })).toBeVisible();

  async function enterCan(can: string = TEST_CREDENTIALS.can) {
    await press('access.manual');
    await choose('access.methods.can');
    await fill('access.can', can);
    await press('common.save');
  }

  async function typePin(pin: string) {
    for (const digit of pin) await app.getByRole('button', { name: digit, exact: true }).click();
  }

  async function presentCard() {
    await waitForHeading('tap.title.back');
    await simulator.presentCard();
  }

  async function pickFiles(key: 'home.sign' | 'home.batch', files?: Files) {
    await press(key);
    await (files ? simulator.pickFiles(files) : simulator.pickSamples());
  }

  async function signWithPin(pin: string = TEST_CREDENTIALS.pin) {
    await typePin(pin);
    await press('pin.submit');
    await presentCard();
  }

  async function continueFromPlacement() {
    await waitForHeading('placement.title');
    await press('common.continue');
  }

  return {
    t,
    getControl,
    press,
    choose,
    fill,
    waitForHeading,
    enterCan,
    typePin,
    presentCard,
    pickFiles,
    signWithPin,
    continueFromPlacement,

    /** Starts and ends on Home. */
    async saveCardAccess(can?: string) {
      await press('settings.title');
      await press('settings.access');
      await enterCan(can);
      await waitForHeading('settings.title');
      await press('common.back');
    },

    /** From Home to the result, with card access data already saved. */
    async signDocument({ files, pin }: { files?: Files; pin?: string } = {}) {
      await pickFiles('home.sign', files);
      await continueFromPlacement();
      await signWithPin(pin);
    },

    /** From Home to the result, with card access data already saved. */
    async signBatch(files?: Files) {
      await pickFiles('home.batch', files);
      await press('common.continue');
      await continueFromPlacement();
      await signWithPin();
    },

    /** From the form of Activate certificates, Change PIN or Unblock PIN to its result. */
    async updatePin(secretKey: ParseKeys, secret: string, newPin = '246810') {
      await fill(secretKey, secret);
      await fill('card.newPin', newPin);
      await fill('card.repeatPin', newPin);
      await press('common.continue');
      await presentCard();
    },
  };
}
