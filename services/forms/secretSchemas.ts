import * as z from 'zod';

import {
  MAX_PIN_LENGTH,
  MAX_TEXT_SECRET_LENGTH,
  MIN_PIN_LENGTH,
  PUK_LENGTH,
} from '@/constants/limits';

import { createDigitsSchema, createIssue } from './fields';

export const pinSchema = createDigitsSchema(MIN_PIN_LENGTH, MAX_PIN_LENGTH, 'pin');
export const pukSchema = createDigitsSchema(PUK_LENGTH, PUK_LENGTH, 'puk');

/** An outer space may be a typo or part of the secret; a guess either way could cost a try. */
export const textSecretSchema = z
  .string()
  .refine((text) => text === text.trim(), createIssue('outerSpace'))
  .min(MIN_PIN_LENGTH, createIssue('textSecret'))
  .max(MAX_TEXT_SECRET_LENGTH, createIssue('textSecret'));

/** `secret` is the current PIN, the PUK or the activation code. */
export function createPinUpdateSchema(secretSchema: z.ZodString) {
  return z
    .object({ secret: secretSchema, newPin: pinSchema, repeatedPin: pinSchema })
    .refine(({ secret, newPin }) => newPin !== secret, createIssue('pinUnchanged', 'newPin'))
    .refine(
      ({ newPin, repeatedPin }) => newPin === repeatedPin,
      createIssue('pinMismatch', 'repeatedPin'),
    );
}
