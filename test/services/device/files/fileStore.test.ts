import '../native/installFileModules';

import { fileStore } from '@/services/device/files/fileStore';

import { countAppFiles, fileSystemModule, writeFile } from '../native/fileSystemModule';

const { cacheDirectory, documentDirectory } = fileSystemModule;

it('keeps documents outside the cache, which the system may purge', () => {
  expect(fileStore.getUri('documents', 'a.pdf')).toBe(`${documentDirectory}signed/a.pdf`);
});

it('escapes a name to the characters from which Android derives a MIME type', () => {
  expect(fileStore.getUri('documents', "č (it's)! [1]*~.pdf")).toMatch(/\/[\w.%-]+\.pdf$/);
});

it.each(['', '.', '..', '../a.pdf'])('refuses the fileName "%s"', (fileName) => {
  expect(() => fileStore.getUri('documents', fileName)).toThrow('single path segment');
});

it.each(['imported', 'shared', 'ImageManipulator'])(
  'clears the cache directory %s',
  async (name) => {
    writeFile(`${cacheDirectory}${name}/a`, 'content');
    await fileStore.clearTemporaryFiles();
    expect(countAppFiles()).toBe(0);
  },
);

it("leaves other libraries' cache files, such as fonts", async () => {
  writeFile(`${cacheDirectory}ExponentAsset-1.ttf`, 'font');
  await fileStore.clearTemporaryFiles();
  expect(countAppFiles()).toBe(1);
});
