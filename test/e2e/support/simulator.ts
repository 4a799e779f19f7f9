import { expect, test, type Download, type Locator, type Page } from '@playwright/test';

export type Simulator = ReturnType<typeof createSimulator>;

/** File paths, or names with content. */
type InputFiles = Parameters<Locator['setInputFiles']>[0];

interface DownloadedFile {
  fileName: string;
  filePath: string;
}

async function saveDownload(download: Download): Promise<DownloadedFile> {
  const fileName = download.suggestedFilename();
  const filePath = test.info().outputPath('downloads', fileName);
  await download.saveAs(filePath);
  return { fileName, filePath };
}

/** Drives the simulator's bar, panel and system dialogs. */
export function createSimulator(page: Page) {
  const simulator = page.getByRole('complementary', { name: 'Simulator' });
  const picker = page.getByRole('dialog', { name: 'File picker' });
  const lockPrompt = page.getByRole('dialog', { name: 'Device lock' });
  const clickButton = (name: string) => simulator.getByRole('button', { name }).click();
  const togglePanel = () => clickButton('Simulator');

  return {
    presentCard: () => clickButton('Present card'),
    removeCard: () => clickButton('Remove card'),

    /** Sets controls by label: a boolean for a switch, an option's value or label for a select. */
    async setState(values: Record<string, string | number | boolean>): Promise<void> {
      await togglePanel();
      for (const [label, value] of Object.entries(values)) {
        const control = simulator.getByLabel(label, { exact: true });
        if (typeof value === 'boolean') await control.setChecked(value);
        else await control.selectOption(String(value));
      }
      await togglePanel();
    },

    /** Answers the open picker with one sample, or with three if it takes several files. */
    pickSamples: () => picker.getByRole('button', { name: /sample/ }).click(),
    pickFiles: (files: InputFiles) => picker.getByLabel(/your own/).setInputFiles(files),
    cancelPicker: () => picker.getByRole('button', { name: 'Cancel' }).click(),

    acceptAuthentication: () => lockPrompt.getByRole('button', { name: 'Accept' }).click(),
    /** The label of this button comes from the app, in its language. */
    cancelAuthentication: () => lockPrompt.getByRole('button').last().click(),

    async sendIncomingFiles(files: InputFiles): Promise<void> {
      await simulator.getByLabel('Open your files with Tapija').setInputFiles(files);
    },

    async simulateBackground(): Promise<void> {
      await togglePanel();
      await clickButton('Background for 2 minutes');
      await page.waitForFunction(() => document.visibilityState === 'visible');
    },

    /** Runs `action`, and returns the `fileCount` files that it shares or opens. */
    async captureDownloads(action: () => Promise<void>, fileCount = 1): Promise<DownloadedFile[]> {
      const downloads: Download[] = [];
      const addDownload = (download: Download) => void downloads.push(download);
      page.on('download', addDownload);
      await action();
      await expect.poll(() => downloads.length).toBe(fileCount);
      page.off('download', addDownload);
      return Promise.all(downloads.map(saveDownload));
    },
  };
}
