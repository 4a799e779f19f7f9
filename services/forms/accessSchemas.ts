import { format } from 'date-fns/format';
import * as z from 'zod';

import { CAN_LENGTH } from '@/constants/limits';
import type { AccessKey } from '@/core/card/types';
import { fromMrzBirthDate, fromMrzExpiryDate, parseTypedDate, toMrzDate } from '@/core/mrz/dates';
import { parseMrz } from '@/core/mrz/parseMrz';

import { createDigitsSchema, createIssue, removeWhitespace } from './fields';

export const ACCESS_METHODS = ['details', 'can', 'mrz'] as const;
export type AccessMethod = (typeof ACCESS_METHODS)[number];

/** Nine characters, and up to 14 more in the optional data of line 1 (ICAO 9303-5 §4.2.2). */
const DOCUMENT_NUMBER_PATTERN = /^[A-Z0-9]{5,23}$/;

const TYPED_DATE_FORMAT = 'dd.MM.yyyy';

const formSchema = z.object({
  documentNumber: z.string(),
  birthDate: z.string(),
  expiryDate: z.string(),
  can: z.string(),
  mrz: z.string(),
});

export type AccessFormValues = z.input<typeof formSchema>;

const documentNumberSchema = z
  .string()
  .overwrite(removeWhitespace)
  .toUpperCase()
  .regex(DOCUMENT_NUMBER_PATTERN, createIssue('documentNumber'));

const dateSchema = z
  .string()
  .transform(parseTypedDate)
  .pipe(z.date(createIssue('date')));

function createDetailsSchema(currentDate: Date) {
  return formSchema
    .extend({
      documentNumber: documentNumberSchema,
      birthDate: dateSchema.refine((date) => date <= currentDate, createIssue('birthInFuture')),
      expiryDate: dateSchema,
    })
    .refine(
      ({ birthDate, expiryDate }) => expiryDate > birthDate,
      createIssue('expiryBeforeBirth', 'expiryDate'),
    )
    .transform(({ documentNumber, birthDate, expiryDate }) => ({
      kind: 'mrz' as const,
      documentNumber,
      birthDate: toMrzDate(birthDate),
      expiryDate: toMrzDate(expiryDate),
    }));
}

function createCanSchema() {
  return formSchema
    .extend({ can: createDigitsSchema(CAN_LENGTH, CAN_LENGTH, 'can') })
    .transform(({ can }) => ({ kind: 'can' as const, can }));
}

function createMrzSchema(currentDate: Date) {
  return formSchema.transform(({ mrz }, context) => {
    const result = parseMrz(mrz, currentDate);
    if (result.ok) return result.accessKey;
    context.addIssue({ code: 'custom', ...createIssue(result.error, 'mrz') });
    return z.NEVER;
  });
}

/** Turns the fields of `method` into an access key, and ignores the other fields. */
export function createAccessSchema(
  method: AccessMethod,
  currentDate: Date,
): z.ZodType<AccessKey, AccessFormValues> {
  const factories = { details: createDetailsSchema, can: createCanSchema, mrz: createMrzSchema };
  return factories[method](currentDate);
}

/** The form's values for editing `key`, or an empty form. */
export function toAccessFormValues(
  key: AccessKey | undefined,
  currentDate: Date,
): AccessFormValues {
  const values = { documentNumber: '', birthDate: '', expiryDate: '', can: '', mrz: '' };
  if (key?.kind !== 'mrz') return { ...values, can: key?.can ?? '' };
  return {
    ...values,
    documentNumber: key.documentNumber,
    birthDate: format(fromMrzBirthDate(key.birthDate, currentDate), TYPED_DATE_FORMAT),
    expiryDate: format(fromMrzExpiryDate(key.expiryDate, currentDate), TYPED_DATE_FORMAT),
  };
}
