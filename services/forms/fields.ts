import * as z from 'zod';

import type { en } from '@/locales/en';

/** A schema's error message is the key of a translated text. */
export type ValidationKey = keyof typeof en.validation;

export function createIssue(key: ValidationKey, fieldName?: string) {
  return { message: key, ...(fieldName && { path: [fieldName] }) };
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Accepts digits in groups, as they are printed and pasted. */
export function createDigitsSchema(minLength: number, maxLength: number, key: ValidationKey) {
  const pattern = new RegExp(`^\\d{${minLength},${maxLength}}$`);
  return z.string().overwrite(removeWhitespace).regex(pattern, createIssue(key));
}
