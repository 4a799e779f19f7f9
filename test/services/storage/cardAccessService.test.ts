import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createCardAccessService } from '@/services/storage/cardAccessService';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

const { can, documentNumber, birthDate, expiryDate } = TEST_CREDENTIALS;
const CAN_KEY = { kind: 'can', can } as const;
const MRZ_KEY = { kind: 'mrz', documentNumber, birthDate, expiryDate } as const;
const NEWER_RECORD = '{"version":2,"data":{}}';

function createContext() {
  const storage = createFakeStorage();
  return { ...storage, cardAccess: createCardAccessService(storage) };
}

describe('card access', () => {
  test('is replaced as a whole, generation included', async () => {
    const { cardAccess, clock } = createContext();
    await cardAccess.saveAccess(CAN_KEY);
    await cardAccess.saveGeneration('new');
    await cardAccess.saveAccess(MRZ_KEY);
    expect(await cardAccess.getAccess()).toEqual({
      ...MRZ_KEY,
      id: expect.any(String),
      generation: 'unknown',
      savedAt: clock.getCurrentDate().toISOString(),
    });
  });

  test('stays out of the key-value store', async () => {
    const { cardAccess, keyValueStore } = createContext();
    await cardAccess.saveAccess(MRZ_KEY);
    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  test('records the detected generation', async () => {
    const { cardAccess } = createContext();
    await cardAccess.saveAccess(MRZ_KEY);
    await cardAccess.saveGeneration('old');
    expect(await cardAccess.getAccess()).toMatchObject({ ...MRZ_KEY, generation: 'old' });
  });

  test('reads as absent and stays unchanged if it is unreadable', async () => {
    const { cardAccess, secureStore } = createContext();
    await secureStore.setItem('cardAccess', NEWER_RECORD);
    await cardAccess.saveGeneration('old');
    expect(await cardAccess.getAccess()).toBeNull();
    expect(await secureStore.getItem('cardAccess')).toBe(NEWER_RECORD);
  });

  test('is deleted together with the copy of an unreadable record', async () => {
    const { cardAccess, secureStore } = createContext();
    await secureStore.setItem('cardAccess', NEWER_RECORD);
    await cardAccess.saveAccess(CAN_KEY);
    await cardAccess.deleteAccess();
    expect(await secureStore.getItem('cardAccess')).toBeNull();
    expect(await secureStore.getItem('cardAccess.unreadable')).toBeNull();
  });

  test('keeps the earlier data if a write fails', async () => {
    const { cardAccess, faults } = createContext();
    await cardAccess.saveAccess(CAN_KEY);
    faults.failMutation(0);
    await expect(cardAccess.saveAccess(MRZ_KEY)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(await cardAccess.getAccess()).toMatchObject(CAN_KEY);
  });
});
