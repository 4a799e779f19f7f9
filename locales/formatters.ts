import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { enUS } from 'date-fns/locale/en-US';
import { srLatn } from 'date-fns/locale/sr-Latn';
import type { i18n as I18n } from 'i18next';

import type { AppError } from '@/core/errors';
import type { Placement } from '@/core/pdf/types';

import { LOCALE_TAGS } from './i18n';

const KIB = 1024;
const MIB = 1024 * KIB;

type DateStyle = 'date' | 'shortDate' | 'dateTime' | 'today' | 'signingTime';

export function formatDate(i18n: I18n, date: Date, style: DateStyle = 'date'): string {
  const locale = i18n.language === LOCALE_TAGS.cnr ? srLatn : enUS;
  return format(date, i18n.t(`formats.${style}`), { locale });
}

export function formatRecentDate(i18n: I18n, date: Date, currentDate: Date): string {
  return formatDate(i18n, date, isSameDay(date, currentDate) ? 'today' : 'shortDate');
}

function formatFileSize(i18n: I18n, byteCount: number): string {
  return byteCount < MIB
    ? i18n.t('formats.kilobytes', { size: Math.ceil(byteCount / KIB) })
    : i18n.t('formats.megabytes', { size: byteCount / MIB });
}

/** "4 pages • 212 KB" */
export function formatFileSummary(
  i18n: I18n,
  { pageCount, outputSize }: { pageCount: number; outputSize: number },
): string {
  return joinDetails(
    i18n.t('common.pageCount', { count: pageCount }),
    formatFileSize(i18n, outputSize),
  );
}

export function formatPlacement(i18n: I18n, placement: Placement): string {
  const { page } = placement;
  const position =
    placement.mode === 'corner'
      ? i18n.t(`placement.corners.${placement.corner}`)
      : i18n.t('placement.chosenSpot');
  const pageName =
    typeof page === 'number'
      ? i18n.t('placement.page', { pageNumber: page })
      : i18n.t(`placement.${page}`);
  return joinDetails(position, pageName);
}

export function joinDetails(...details: string[]): string {
  return details.join(' • ');
}

/** The one mapping from an error to the text that a user sees. */
export function formatError(i18n: I18n, error: AppError): { title: string; message: string } {
  const { triesLeft, minLength } = error.details;
  const title = i18n.t(`errors.${error.code}.title`);
  const showsTries = error.code.startsWith('wrong') && triesLeft !== undefined;
  return {
    title: showsTries ? i18n.t('failure.titleWithTries', { title, count: triesLeft }) : title,
    message: i18n.t(`errors.${error.code}.message`, { minLength }),
  };
}
