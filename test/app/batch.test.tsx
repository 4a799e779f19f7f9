import { act, screen } from '@testing-library/react-native';

import { createNonPdfFile, createPdf } from '@/test/fixtures/pdfs';

import { findText, pressControl, renderApp, submitPin } from './renderApp';

function createFiles(fileCount: number) {
  const bytes = createPdf();
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [`Aneks ${index + 1}.pdf`, bytes]),
  );
}

async function openBatch(files: Record<string, Uint8Array>) {
  const app = await renderApp();
  app.queuePickedFiles(files);
  await pressControl('Batch sign');
  return app;
}

async function signBatch() {
  await pressControl('Continue');
  await findText('Place signature');
  await pressControl('Continue');
  await submitPin();
}

describe('Batch sign', () => {
  it('signs the other files beside a refused one', async () => {
    await openBatch({ 'Slika.pdf': createNonPdfFile(), ...createFiles(2) });

    await signBatch();

    await findText('2 of 3 signed');
    expect(screen.getByText('This file is not a PDF')).toBeVisible();
  });

  it('shares every signed copy at once', async () => {
    const app = await openBatch(createFiles(2));
    await signBatch();

    await pressControl('Share all');

    expect(app.sharing.sharePdfs).toHaveBeenCalledWith(
      ['Aneks 1-signed.pdf', 'Aneks 2-signed.pdf'].map((name) =>
        app.files.getUri('documents', name),
      ),
    );
  });

  it('leaves a deleted copy out of Share all', async () => {
    const app = await openBatch(createFiles(2));
    await signBatch();
    await pressControl(/Aneks 1-signed.pdf/);
    await pressControl('Delete');
    await pressControl('Delete');

    await pressControl('Share all');

    expect(app.sharing.sharePdfs).toHaveBeenCalledWith([
      app.files.getUri('documents', 'Aneks 2-signed.pdf'),
    ]);
  });

  it('names the files beyond the limit of 20', async () => {
    const app = await openBatch(createFiles(19));

    app.queuePickedFiles({ 'Izjava.pdf': createPdf(), 'Molba.pdf': createPdf() });
    await pressControl('Add documents');

    expect(await findText(/up to 20 documents at once. Not added: Molba.pdf$/)).toBeVisible();
  });

  it('drops a removed file', async () => {
    await openBatch(createFiles(3));

    await pressControl('Remove Aneks 2.pdf');

    expect(await findText('2 documents ready to sign')).toBeVisible();
  });

  it('opens for several files from another app', async () => {
    const app = await renderApp();

    await act(async () => app.sendIncomingFiles(createFiles(2)));

    expect(await findText('2 documents ready to sign')).toBeVisible();
  });
});
