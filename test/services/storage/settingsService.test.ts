import { createSettingsService, getDefaultLanguage } from '@/services/storage/settingsService';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

function createContext() {
  const storage = createFakeStorage();
  const getLanguageTags = jest.fn(() => ['en-GB']);
  return {
    ...storage,
    getLanguageTags,
    settings: createSettingsService({ ...storage, getLanguageTags }),
  };
}

describe('getDefaultLanguage', () => {
  test.each([
    [['cnr'], 'cnr'],
    [['sr-Latn-ME'], 'cnr'],
    [['sr_RS'], 'cnr'],
    [['bs-BA'], 'cnr'],
    [['hr'], 'cnr'],
    [['en-ME', 'sr'], 'en'],
    [['de-DE', 'sr'], 'cnr'],
    [['srn'], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (languageTags, expected) => {
    expect(getDefaultLanguage(languageTags)).toBe(expected);
  });
});

describe('settings', () => {
  test('start with app lock off and a timeout of 60 s', async () => {
    expect(await createContext().settings.getSettings()).toEqual({
      appLock: false,
      language: 'en',
      lockTimeoutSec: 60,
    });
  });

  test("follow the phone's language after another setting has changed", async () => {
    const { settings, getLanguageTags } = createContext();
    await settings.updateSettings({ appLock: true });
    getLanguageTags.mockReturnValue(['sr']);
    expect(await settings.getSettings()).toMatchObject({ appLock: true, language: 'cnr' });
  });

  test("prefer the chosen language to the phone's", async () => {
    const { settings } = createContext();
    expect(await settings.updateSettings({ language: 'cnr' })).toMatchObject({ language: 'cnr' });
  });

  test.each(['', '{', '{"version":2,"data":false}'])('keep app lock on for %j', async (text) => {
    const { settings, keyValueStore } = createContext();
    await keyValueStore.setItem('settings/appLock', text);
    expect(await settings.updateSettings({ language: 'cnr' })).toMatchObject({ appLock: true });
  });

  test('keep app lock on if the store fails to read', async () => {
    const { settings, keyValueStore } = createContext();
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'));
    expect(await settings.getSettings()).toMatchObject({ appLock: true });
  });

  test('keep a copy of an unreadable record that the user replaces', async () => {
    const { settings, keyValueStore } = createContext();
    await keyValueStore.setItem('settings/appLock', '{');
    expect(await settings.updateSettings({ appLock: false })).toMatchObject({ appLock: false });
    expect(await keyValueStore.getItem('settings/appLock.unreadable')).toBe('{');
  });

  test('reject with writeFailed on a full storage', async () => {
    const { settings, faults } = createContext();
    faults.setStorageFull(true);
    await expect(settings.updateSettings({ appLock: true })).rejects.toMatchObject({
      code: 'writeFailed',
    });
  });
});
