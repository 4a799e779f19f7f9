import type { i18n as I18n } from 'i18next';

import type { SignatureBoxText } from '@/services/signing/types';

import { formatDate } from './formatters';

export function createSignatureBoxText(i18n: I18n): SignatureBoxText {
  return {
    heading: i18n.t('signatureBox.heading'),
    formatSigningTime: (date) => formatDate(i18n, date, 'signingTime'),
  };
}
