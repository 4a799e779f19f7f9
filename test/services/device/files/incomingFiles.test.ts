import '../native/installFileModules';

import { Platform } from 'react-native';

import { fileStore } from '@/services/device/files/fileStore';
import { createInboxSource } from '@/services/device/files/inboxSource';
import { createIncomingFiles } from '@/services/device/files/incomingFiles';
import { intentSource } from '@/services/device/files/intentSource';
import type { IncomingFiles, PickedFile } from '@/services/interfaces';

import {
  countAppFiles,
  EXTERNAL_URI,
  PIPE_PROVIDER_URI,
  PRIVATE_CONTAINER_URI,
  readFile,
  writeFile,
} from '../native/fileSystemModule';
import { sendIntent } from '../native/tapijaSystemModule';

type UrlListener = (event: { url: string }) => void;

const mockLinking = { lastUrl: null as string | null, listeners: [] as UrlListener[] };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.lastUrl,
  addEventListener: (_type: 'url', listener: UrlListener) => mockLinking.listeners.push(listener),
}));

const isIos = Platform.OS === 'ios';
const INBOX_URI = `${PRIVATE_CONTAINER_URI}Documents/Inbox/`;

beforeEach(() => {
  Object.assign(mockLinking, { lastUrl: null, listeners: [] });
});

function openUrl(url: string): void {
  mockLinking.lastUrl = url;
  mockLinking.listeners.forEach((listener) => listener({ url }));
}

function openWithApp(fileName: string, content: string): void {
  if (isIos) {
    openUrl(writeFile(INBOX_URI + encodeURIComponent(fileName.normalize('NFD')), content));
  } else {
    sendIntent([{ uri: writeFile(`content://mail/${content}`, content), displayName: fileName }]);
  }
}

function startApp(): IncomingFiles {
  return createIncomingFiles(isIos ? createInboxSource() : intentSource);
}

function waitForImports(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Subscribes. The function returns each delivery so far, as pairs of file name and content. */
function recordDeliveries(incomingFiles: IncomingFiles) {
  const deliveries: PickedFile[][] = [];
  incomingFiles.subscribe((files) => deliveries.push(files));
  return async () => {
    await waitForImports();
    return deliveries.map((files) => files.map(({ fileName, uri }) => [fileName, readFile(uri)]));
  };
}

it('delivers nothing after a normal start', async () => {
  expect(await recordDeliveries(startApp())()).toEqual([]);
});

it('delivers a file under its display name while the app runs', async () => {
  const getDeliveries = recordDeliveries(startApp());
  await waitForImports();
  openWithApp('Račun #1 100%? 📄.pdf', 'one');
  expect(await getDeliveries()).toEqual([[['Račun #1 100%? 📄.pdf', 'one']]]);
});

it('delivers the file of a cold start after the start-up cleanup', async () => {
  openWithApp('Račun.pdf', 'one');
  const incomingFiles = startApp();
  await waitForImports();
  await fileStore.clearTemporaryFiles();
  expect(await recordDeliveries(incomingFiles)()).toEqual([[['Račun.pdf', 'one']]]);
});

it('holds a file that arrives while nothing is subscribed', async () => {
  const incomingFiles = startApp();
  openWithApp('a.pdf', 'one');
  await waitForImports();
  expect(await recordDeliveries(incomingFiles)()).toEqual([[['a.pdf', 'one']]]);
});

it('does not repeat a file for a later subscriber', async () => {
  openWithApp('a.pdf', 'one');
  const incomingFiles = startApp();
  await recordDeliveries(incomingFiles)();
  expect(await recordDeliveries(incomingFiles)()).toEqual([]);
});

it('holds a file whose subscriber left during the copy', async () => {
  openWithApp('a.pdf', 'one');
  const incomingFiles = startApp();
  incomingFiles.subscribe(jest.fn())();
  await waitForImports();
  expect(await recordDeliveries(incomingFiles)()).toEqual([[['a.pdf', 'one']]]);
});

it('leaves no copy after clearTemporaryFiles', async () => {
  openWithApp('a.pdf', 'one');
  await recordDeliveries(startApp())();
  await fileStore.clearTemporaryFiles();
  expect(countAppFiles()).toBe(0);
});

if (isIos) {
  describe('on iOS', () => {
    it('ignores a link that is not a file', async () => {
      openUrl('tapija://settings');
      expect(await recordDeliveries(startApp())()).toEqual([]);
    });

    it('deletes an Inbox copy that an earlier process left', async () => {
      writeFile(`${INBOX_URI}old.pdf`, 'old');
      await recordDeliveries(startApp())();
      expect(countAppFiles()).toBe(0);
    });

    it.each([`${EXTERNAL_URI}Inbox/a.pdf`, fileStore.getUri('documents', 'a.pdf')])(
      'copies a file outside its own Inbox and keeps the original (%#)',
      async (uri) => {
        openUrl(writeFile(uri, 'one'));
        expect(await recordDeliveries(startApp())()).toEqual([[['a.pdf', 'one']]]);
        expect(readFile(uri)).toBe('one');
      },
    );
  });
} else {
  describe('on Android', () => {
    function receiveIntent(files: Parameters<typeof sendIntent>[0]) {
      sendIntent(files);
      return recordDeliveries(startApp())();
    }

    it('delivers the files of SEND_MULTIPLE together, equal names included', async () => {
      const deliveries = await receiveIntent([
        { uri: writeFile('content://mail/1', 'one'), displayName: 'a.pdf' },
        { uri: writeFile('content://mail/2', 'two'), displayName: 'a.pdf' },
      ]);
      expect(deliveries).toEqual([
        [
          ['a.pdf', 'one'],
          ['a.pdf', 'two'],
        ],
      ]);
    });

    it('delivers the content of a provider that streams it through a pipe', async () => {
      const uri = writeFile(`${PIPE_PROVIDER_URI}1`, 'one');
      expect(await receiveIntent([{ uri, displayName: 'a.pdf' }])).toEqual([[['a.pdf', 'one']]]);
    });

    it("keeps the sender's original", async () => {
      const uri = writeFile('content://mail/Inbox/1', 'one');
      await receiveIntent([{ uri, displayName: 'a.pdf' }]);
      expect(readFile(uri)).toBe('one');
    });

    it('reports an unreadable, unnamed file with a URI that does not exist', async () => {
      const deliveries = await receiveIntent([{ uri: 'content://mail/gone', displayName: null }]);
      expect(deliveries).toEqual([[['PDF', undefined]]]);
    });

    it('does not use the display name as a path', async () => {
      const displayName = '../../../Documents/signed/a.pdf';
      await receiveIntent([{ uri: writeFile('content://mail/1', 'one'), displayName }]);
      expect(fileStore.listFileNames('documents')).toEqual([]);
    });
  });
}
