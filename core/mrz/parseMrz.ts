import { isValid } from 'date-fns/isValid';
import { parse, type FieldName } from 'mrz';

import { fromMrzBirthDate, fromMrzExpiryDate } from './dates';
import { findZone, type Zone } from './findZone';
import type { MrzError, MrzResult } from './types';

/** In reading order, so that the field at fault is reported and not the composite. */
const CHECK_DIGIT_ERRORS: [FieldName, MrzError][] = [
  ['documentNumberCheckDigit', 'documentNumberCheckDigit'],
  ['birthDateCheckDigit', 'birthDateCheckDigit'],
  ['expirationDateCheckDigit', 'expiryDateCheckDigit'],
  ['compositeCheckDigit', 'compositeCheckDigit'],
];

const EMPTY_NAME_LINE = '<'.repeat(30);

function parseZone(zone: Zone, currentDate: Date): MrzResult {
  const { details, fields } = parse([...zone, EMPTY_NAME_LINE]);
  const failure = CHECK_DIGIT_ERRORS.find(
    ([field]) => !details.some((detail) => detail.field === field && detail.valid),
  );
  if (failure) return { ok: false, error: failure[1] };

  const { documentNumber, birthDate, expirationDate: expiryDate } = fields;
  if (!documentNumber) return { ok: false, error: 'notFound' };
  if (!birthDate || !expiryDate) return { ok: false, error: 'invalidDate' };

  const birth = fromMrzBirthDate(birthDate, currentDate);
  const expiry = fromMrzExpiryDate(expiryDate, currentDate);
  if (!isValid(birth) || !isValid(expiry)) return { ok: false, error: 'invalidDate' };
  if (expiry <= birth) return { ok: false, error: 'expiryBeforeBirth' };
  return { ok: true, accessKey: { kind: 'mrz', documentNumber, birthDate, expiryDate } };
}

/** Finds the TD1 zone in recognised, typed or pasted `text`, and verifies its four check digits. */
export function parseMrz(text: string, currentDate: Date): MrzResult {
  const zone = findZone(text);
  return zone ? parseZone(zone, currentDate) : { ok: false, error: 'notFound' };
}
