import { act, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import { fillInput, findText, pressControl, pressBackButton, renderApp } from './renderApp';

async function openAccessSetup() {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl(/Card access data/);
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
    await pressControl('Settings');

    await pressControl('Crnogorski', 'radio');

    expect(await findText('Podešavanja')).toBeVisible();
  });
});

describe('card access data', () => {
  it('opens for editing with the saved values', async () => {
    await openAccessSetup();

    await pressControl(/Enter manually/);

    expect(await screen.findByLabelText('Card access number (CAN)')).toHaveDisplayValue(
      TEST_CREDENTIALS.can,
    );
  });

  it('keeps the typed value when the save fails', async () => {
    const app = await openAccessSetup();
    await pressControl(/Enter manually/);
    await fillInput('Card access number (CAN)', '111222');
    app.faults.setStorageFull(true);

    await pressControl('Save');

    await findText('Could not save. Try again.');
    expect(screen.getByLabelText('Card access number (CAN)')).toHaveDisplayValue('111222');
  });

  it('keeps the typed value when the discard is cancelled', async () => {
    await openAccessSetup();
    await pressControl(/Enter manually/);
    await fillInput('Card access number (CAN)', '111222');

    await pressBackButton();
    await pressControl('Cancel');

    expect(screen.getByLabelText('Card access number (CAN)')).toHaveDisplayValue('111222');
  });

  it('closes the form once the discard is confirmed', async () => {
    await openAccessSetup();
    await pressControl(/Enter manually/);
    await fillInput('Card access number (CAN)', '111222');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await findText('Scan card back')).toBeVisible();
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderApp();
    await pressControl('Settings');

    await pressControl('Delete card access data');
    await pressControl('Delete');

    await findText('Not set up');
    expect(await app.services.cardAccess.getAccess()).toBeNull();
  });
});

describe('the scanner', () => {
  it('saves nothing before Confirm', async () => {
    const app = await openAccessSetup();
    await pressControl(/Scan card back/);
    await screen.findByTestId('camera', { includeHiddenElements: true });

    const frameText = app.card.getMrzLines().join('\n');
    await act(async () => [frameText, frameText].forEach(app.camera.emitText));

    await findText(TEST_CREDENTIALS.documentNumber);
    expect(await app.services.cardAccess.getAccess()).toMatchObject({ kind: 'can' });
  });

  it('offers the system settings when the permission is blocked', async () => {
    const app = await openAccessSetup();
    app.camera.requestPermission.mockResolvedValue('blocked');
    await pressControl(/Scan card back/);

    await pressControl('Open phone settings');

    expect(app.camera.openSettings).toHaveBeenCalledTimes(1);
  });
});
