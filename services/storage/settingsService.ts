import * as z from 'zod';

import { LANGUAGES, type Language } from '@/constants/languages';
import { DEFAULT_LOCK_TIMEOUT_SEC } from '@/constants/limits';
import type { PlatformServices } from '@/services/interfaces';

import { createRecordStore } from './records';
import type { Settings, SettingsService } from './types';

/** Phones in Montenegro report Serbian, Bosnian or Croatian far more often than `cnr`. */
const LANGUAGE_BY_SUBTAG: Record<string, Language> = {
  cnr: 'cnr',
  sr: 'cnr',
  bs: 'cnr',
  hr: 'cnr',
  en: 'en',
};

/** Returns the app language for the most preferred of `languageTags` that has one. */
export function getDefaultLanguage(languageTags: string[]): Language {
  const languages = languageTags.map(
    (tag) => LANGUAGE_BY_SUBTAG[tag.replace(/[-_].*/, '').toLowerCase()],
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}

export function createSettingsService({
  keyValueStore,
  getLanguageTags,
}: Pick<PlatformServices, 'keyValueStore' | 'getLanguageTags'>): SettingsService {
  const appLockStore = createRecordStore(keyValueStore, 'settings/appLock', z.boolean());
  const languageStore = createRecordStore(keyValueStore, 'settings/language', z.enum(LANGUAGES));
  const timeoutStore = createRecordStore(
    keyValueStore,
    'settings/lockTimeoutSec',
    z.int().nonnegative(),
  );

  async function getSettings(): Promise<Settings> {
    const [appLock, language, timeout] = await Promise.all([
      appLockStore.readRecord(),
      languageStore.readRecord(),
      timeoutStore.readRecord(),
    ]);
    return {
      // An unreadable record may have said "on", so it must not unlock the app.
      appLock: appLock.status === 'valid' ? appLock.data : appLock.status === 'unreadable',
      language: language.status === 'valid' ? language.data : getDefaultLanguage(getLanguageTags()),
      lockTimeoutSec: timeout.status === 'valid' ? timeout.data : DEFAULT_LOCK_TIMEOUT_SEC,
    };
  }

  return {
    getSettings,
    async updateSettings({ appLock, language, lockTimeoutSec }) {
      if (appLock !== undefined) await appLockStore.writeRecord(appLock);
      if (language !== undefined) await languageStore.writeRecord(language);
      if (lockTimeoutSec !== undefined) await timeoutStore.writeRecord(lockTimeoutSec);
      return getSettings();
    },
  };
}
