import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { AccessKey } from '../types';

/** The password references of MSE:SET AT (ICAO 9303-11 §4.4.4.1). */
export const PASSWORD_REFERENCE = { mrz: 0x01, can: 0x02 } as const;

const DOCUMENT_NUMBER_LENGTH = 9;

/** ICAO 9303-3 §4.9. The mrz package verifies check digits, but exports no way to compute one. */
export function appendCheckDigit(field: string): string {
  const sum = [...field].reduce((total, character, index) => {
    const value = character === '<' ? 0 : parseInt(character, 36);
    return total + value * Number('731'[index % 3]);
  }, 0);
  return field + (sum % 10);
}

/** ICAO 9303-11 §9.7.3. The caller wipes the result. */
export function encodePassword(accessKey: AccessKey): Uint8Array {
  if (accessKey.kind === 'can') return utf8ToBytes(accessKey.can);

  const { documentNumber, birthDate, expiryDate } = accessKey;
  const fields = [documentNumber.padEnd(DOCUMENT_NUMBER_LENGTH, '<'), birthDate, expiryDate];
  return sha1(utf8ToBytes(fields.map(appendCheckDigit).join('')));
}
