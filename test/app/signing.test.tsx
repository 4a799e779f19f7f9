import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEncryptedPdf, createPdf, createSignedPdf } from '@/test/fixtures/pdfs';

import {
  fillInput,
  findText,
  openPinSheet,
  openPlacement,
  pressControl,
  pressBackButton,
  renderApp,
  setAppState,
  submitPin,
  typePin,
} from './renderApp';

describe('Sign document', () => {
  it('shares the signed copy under its own name', async () => {
    const app = await renderApp();
    await openPinSheet(app);
    await submitPin();

    await pressControl('Share');

    expect(app.sharing.sharePdfs).toHaveBeenCalledWith([
      app.files.getUri('documents', 'Ugovor-signed.pdf'),
    ]);
  });

  it('leaves only the signed copy on the phone after Done', async () => {
    const app = await renderApp();
    await openPinSheet(app);
    await submitPin();

    await pressControl('Done');

    await waitFor(() =>
      expect(app.files.listUris()).toEqual([app.files.getUri('documents', 'Ugovor-signed.pdf')]),
    );
  });

  it('names the cause of a refused file', async () => {
    await openPlacement(await renderApp(), createEncryptedPdf());

    expect(await findText('This PDF is protected and cannot be signed')).toBeVisible();
  });

  it('warns when the box would cover an existing signature', async () => {
    await openPlacement(await renderApp(), createSignedPdf());

    expect(await findText(/would cover an existing signature in Ugovor.pdf/)).toBeVisible();
  });

  it('keeps the placement across card access setup', async () => {
    const app = await renderApp({ hasCardAccess: false });
    await openPlacement(app);
    await pressControl('Top left', 'radio');
    await pressControl('Continue');
    await pressControl(/Enter manually/);
    await fillInput('Document number', 't 1234 5678');
    await fillInput('Date of birth', '1.2.1990.');
    await fillInput('Expiry date', '12032034');
    await pressControl('Save');
    await submitPin();
    await findText('Document signed');

    expect(await app.services.history.listEntries()).toMatchObject([
      { document: { placement: { corner: 'TL' } } },
    ]);
  });

  it('reports that NFC is off before it asks for the PIN', async () => {
    const app = await renderApp({ card: { nfc: 'off' } });
    await openPlacement(app);

    await pressControl('Continue');
    await pressControl('Open NFC settings');

    expect(app.nfc.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is disabled on a phone without NFC', async () => {
    await renderApp({ card: { nfc: 'absent' } });

    await findText(/This phone has no NFC/);

    expect(screen.getByRole('button', { name: 'Sign document' })).toBeDisabled();
  });

  it('opens for a file from another app', async () => {
    const app = await renderApp();

    await act(async () => app.sendIncomingFiles({ 'Punomoćje.pdf': createPdf() }));

    expect(await findText('Punomoćje.pdf')).toBeVisible();
  });

  it('replaces an open flow with a file from another app', async () => {
    const app = await renderApp();
    await openPinSheet(app);

    await act(async () => app.sendIncomingFiles({ 'Punomoćje.pdf': createPdf() }));

    await findText('Punomoćje.pdf');
    expect(screen.queryByText('Ugovor.pdf', { includeHiddenElements: true })).toBeNull();
  });

  it('replaces a flow that waits for card access setup', async () => {
    const app = await renderApp({ hasCardAccess: false });
    await openPlacement(app);
    await pressControl('Continue');
    await pressControl(/Enter manually/);

    await act(async () => app.sendIncomingFiles({ 'Punomoćje.pdf': createPdf() }));
    await findText('Punomoćje.pdf');
    await pressControl('Back');

    expect(await findText('Sign with your ID card')).toBeVisible();
  });

  it('opens for the file of a cold start', async () => {
    await renderApp({
      configure: ({ files, incomingFiles }) =>
        jest.spyOn(incomingFiles, 'subscribe').mockImplementationOnce((listener) => {
          listener([files.addPickedFile('Punomoćje.pdf', createPdf())]);
          return () => undefined;
        }),
    });

    expect(await findText('Punomoćje.pdf')).toBeVisible();
  });
});

describe('the PIN sheet', () => {
  it('clears the entry at a ninth digit, rather than sending eight', async () => {
    await openPinSheet(await renderApp());

    await typePin('123456789');

    expect(screen.getByLabelText('Digits entered: 0')).toBeVisible();
  });

  it('clears the entry in the background', async () => {
    await openPinSheet(await renderApp());
    await typePin('1234');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByLabelText('Digits entered: 0')).toBeVisible();
  });

  it('blocks screenshots', async () => {
    const app = await renderApp();

    await openPinSheet(app);

    expect(app.screenProtection.areScreenshotsBlocked()).toBe(true);
  });

  it('accepts a PIN with letters', async () => {
    await openPinSheet(await renderApp({ card: { pin: 'Lozinka-2027' } }));

    await pressControl('My PIN has letters or is longer');
    await fillInput('PIN', 'Lozinka-2027');
    await pressControl('Sign');

    expect(await findText('Document signed')).toBeVisible();
  });

  it('sends a wrong PIN once on a double press', async () => {
    const app = await renderApp();
    await openPinSheet(app);
    await typePin('9999');
    const button = screen.getByRole('button', { name: 'Sign' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));
    await findText('Wrong PIN, 2 tries left');

    expect(app.card.log.secrets).toHaveLength(1);
  });

  it('closes on the back button, and the screen stays', async () => {
    await openPinSheet(await renderApp());

    await pressBackButton();

    expect(screen.getByRole('heading')).toHaveTextContent('Place signature');
  });
});

describe('the last try', () => {
  it('sends nothing before the warning', async () => {
    const app = await renderApp({ card: { pinTriesLeft: 1 } });
    await openPinSheet(app);

    await submitPin();
    await findText('Only 1 PIN try left');

    expect(app.card.log.secrets).toEqual([]);
  });

  it('is used once the holder confirms', async () => {
    await openPinSheet(await renderApp({ card: { pinTriesLeft: 1 } }));
    await submitPin();

    await pressControl('Use the last try');
    await submitPin();

    expect(await findText('Document signed')).toBeVisible();
  });

  it('leads to Unblock PIN when it is spent', async () => {
    await openPinSheet(await renderApp({ card: { pinTriesLeft: 0 } }));
    await submitPin();

    await pressControl('Unblock PIN');

    expect(await screen.findByLabelText('PUK')).toBeVisible();
  });
});

describe('the tap sheet', () => {
  const title = Platform.OS === 'ios' ? 'Hold card to top of phone' : 'Hold card to back of phone';

  async function waitForCard() {
    const app = await renderApp({ card: { isPresent: false } });
    await openPinSheet(app);
    await submitPin();
    await waitFor(() => expect(app.card.messages).not.toEqual([]));
    return app;
  }

  it('gives the system sheet the antenna position of this platform', async () => {
    expect((await waitForCard()).card.messages).toEqual([title]);
  });

  it('returns to the placement on Cancel', async () => {
    await waitForCard();

    await pressControl('Cancel');

    expect(await findText('Place signature')).toBeVisible();
  });

  it('stops waiting in the background, so that the PIN is wiped', async () => {
    await waitForCard();

    await setAppState('background');
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText(title)).toBeNull());
  });

  it('shows no privacy cover under the iOS system sheet', async () => {
    await waitForCard();

    await setAppState('inactive');

    expect(screen.queryByRole('img', { name: 'Tapija' })).toBeNull();
  });
});
