import { act, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import { fillInput, findText, press, renderApp } from './renderApp';

async function openAccessSetup() {
  const app = await renderApp();
  await press('Settings');
  await press(/Card access data/);
  return app;
}

describe('the language', () => {
  it('follows a Serbian phone to Montenegrin', async () => {
    await renderApp({
      configure: ({ getLanguageTags }) => getLanguageTags.mockReturnValue(['sr-Latn-ME']),
    });

    expect(await findText('Potpiši dokument')).toBeVisible();
  });

  it('changes at once', async () => {
    await renderApp();
    await press('Settings');

    await press('Crnogorski', 'radio');

    expect(await findText('Podešavanja')).toBeVisible();
  });
});

describe('card access data', () => {
  it('opens for editing with the saved values', async () => {
    await openAccessSetup();

    await press(/Enter manually/);

    expect(await screen.findByLabelText('Card access number (CAN)')).toHaveDisplayValue(
      TEST_CREDENTIALS.can,
    );
  });

  it('keeps the typed value when the save fails', async () => {
    const app = await openAccessSetup();
    await press(/Enter manually/);
    await fillInput('Card access number (CAN)', '111222');
    app.faults.setStorageFull(true);

    await press('Save');

    await findText('Could not save. Try again.');
    expect(screen.getByLabelText('Card access number (CAN)')).toHaveDisplayValue('111222');
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderApp();
    await press('Settings');

    await press('Delete card access data');
    await press('Delete');

    await findText('Not set up');
    expect(await app.services.cardAccess.getAccess()).toBeNull();
  });
});

describe('the scanner', () => {
  it('saves nothing before Confirm', async () => {
    const app = await openAccessSetup();
    await press(/Scan card back/);
    await screen.findByTestId('camera', { includeHiddenElements: true });

    const frameText = app.card.getMrzLines().join('\n');
    await act(async () => [frameText, frameText].forEach(app.camera.emitText));

    await findText(TEST_CREDENTIALS.documentNumber);
    expect(await app.services.cardAccess.getAccess()).toMatchObject({ kind: 'can' });
  });

  it('offers the system settings when the permission is blocked', async () => {
    const app = await openAccessSetup();
    app.camera.requestPermission.mockResolvedValue('blocked');
    await press(/Scan card back/);

    await press('Open phone settings');

    expect(app.camera.openSettings).toHaveBeenCalledTimes(1);
  });
});
