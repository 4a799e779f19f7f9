import { screen } from '@testing-library/react-native';

import type { FakePlatform } from '@/test/fakes/createFakePlatform';
import { addDocument } from '@/test/services/storage/documents';

import { fillInput, findText, pressControl, renderApp } from './renderApp';

function renderHistory(
  fileNames: string[],
  corruptStorage?: (platform: FakePlatform) => Promise<void>,
) {
  return renderApp({
    async configure(platform) {
      for (const fileName of fileNames) await addDocument(platform, { fileName });
      await corruptStorage?.(platform);
    },
  });
}

describe('Document detail', () => {
  it('deletes nothing until the deletion is confirmed', async () => {
    const app = await renderHistory(['Ugovor.pdf']);
    await pressControl(/Ugovor.pdf/);

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(app.files.listFileNames('documents')).toEqual(['Ugovor-signed.pdf']);
  });

  it('returns to a Home without the deleted document', async () => {
    await renderHistory(['Ugovor.pdf']);
    await pressControl(/Ugovor.pdf/);

    await pressControl('Delete');
    await pressControl('Delete');

    expect(await findText('No signed documents yet')).toBeVisible();
  });

  it('offers no Share for a missing file', async () => {
    await renderHistory(['Ugovor.pdf'], ({ files }) =>
      files.delete(files.getUri('documents', 'Ugovor-signed.pdf')),
    );

    await pressControl(/Ugovor.pdf/);

    await findText(/no longer on this phone/);
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('still opens the file of an unreadable record', async () => {
    const app = await renderHistory(['Ugovor.pdf'], ({ keyValueStore }) =>
      keyValueStore.setItem('history/Ugovor-signed.pdf', '{'),
    );
    await pressControl(/Details cannot be read/);

    await pressControl('Open');

    expect(app.sharing.openPdf).toHaveBeenCalledWith(
      app.files.getUri('documents', 'Ugovor-signed.pdf'),
    );
  });
});

describe('Home', () => {
  it('offers search by name once the list is long', async () => {
    await renderHistory([
      'Punomoćje.pdf',
      ...Array.from({ length: 7 }, (_, index) => `Aneks ${index}.pdf`),
    ]);

    await pressControl('Search by name');
    await fillInput('Search by name', 'punomocje');

    expect(screen.getByRole('button', { name: /\.pdf/ })).toHaveTextContent(/Punomoćje.pdf/);
  });

  it('offers Retry when the history cannot be read', async () => {
    await renderApp({
      configure: ({ keyValueStore }) =>
        jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValue(new Error('SQLITE_IOERR')),
    });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
