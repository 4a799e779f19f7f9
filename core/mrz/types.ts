import type { AccessKey } from '@/core/card/types';

export type MrzAccessKey = Extract<AccessKey, { kind: 'mrz' }>;

export type MrzError =
  | 'notFound'
  | 'documentNumberCheckDigit'
  | 'birthDateCheckDigit'
  | 'expiryDateCheckDigit'
  | 'compositeCheckDigit'
  | 'invalidDate'
  | 'expiryBeforeBirth';

export type MrzResult = { ok: true; accessKey: MrzAccessKey } | { ok: false; error: MrzError };
