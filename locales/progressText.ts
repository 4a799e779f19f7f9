import type { i18n as I18n } from 'i18next';

import type { AntennaPosition } from '@/constants/antenna';
import type { CardProgress } from '@/services/card/types';

import { joinDetails } from './formatters';

/** "3 of 20" in a batch, and undefined for a single file. */
export function formatFileProgress(i18n: I18n, { fileNumber, fileCount = 1 }: CardProgress) {
  return fileCount > 1 ? i18n.t('tap.fileProgress', { fileNumber, fileCount }) : undefined;
}

/** One line for the system NFC sheet and for screen readers. */
export function formatProgress(i18n: I18n, progress: CardProgress, antenna: AntennaPosition) {
  if (progress.step === 'connecting') return i18n.t(`tap.title.${antenna}`);
  const step = i18n.t(`tap.steps.${progress.step}`);
  const fileProgress = formatFileProgress(i18n, progress);
  return fileProgress ? joinDetails(step, fileProgress) : step;
}
