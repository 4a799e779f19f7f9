/** Import before the code under test: gives each test an empty app container. */
import { deleteFileSystem, resetFileSystem } from './fileSystemModule';
import { resetIntents } from './tapijaSystemModule';

jest.mock(
  '@/node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('./fileSystemModule').fileSystemModule,
);
jest.mock('@/modules/tapija-system', () => jest.requireActual('./tapijaSystemModule'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

beforeEach(() => {
  resetFileSystem();
  resetIntents();
});

afterAll(deleteFileSystem);
