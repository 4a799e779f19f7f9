import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

const TYPED_DATE_PATTERNS = [
  /^(\d{1,2})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{4})[\s.]*$/,
  /^(\d{2})(\d{2})(\d{4})\.?$/,
];
const ISO_DATE_PATTERN = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;
const MIN_TYPED_YEAR = 1900;

/** The card of a holder over 65 is valid for 40 years; the rest is margin. */
const MAX_YEARS_UNTIL_EXPIRY = 60;

/** Returns local midnight, or an invalid Date if the day does not exist. `month` counts from 1. */
function createDate(year: number, month: number, day: number): Date {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : new Date(NaN);
}

/** Reads a day-first or ISO date with a four-digit year. Undefined if the day does not exist. */
export function parseTypedDate(text: string): Date | undefined {
  const dayFirstText = text.trim().replace(ISO_DATE_PATTERN, '$3.$2.$1');
  const match = TYPED_DATE_PATTERNS.map((pattern) => pattern.exec(dayFirstText)).find(Boolean);
  if (!match) return undefined;
  const date = createDate(Number(match[3]), Number(match[2]), Number(match[1]));
  return date.getFullYear() >= MIN_TYPED_YEAR ? date : undefined;
}

export function toMrzDate(date: Date): string {
  return format(date, 'yyMMdd');
}

/** Chooses the century that gives the latest year up to `maxYear`. */
function fromMrzDate(yymmdd: string, maxYear: number): Date {
  const year = maxYear - ((maxYear - Number(yymmdd.slice(0, 2))) % 100);
  return createDate(year, Number(yymmdd.slice(2, 4)), Number(yymmdd.slice(4)));
}

/** The latest such date that is not in the future; an invalid Date if the day does not exist. */
export function fromMrzBirthDate(yymmdd: string, currentDate: Date): Date {
  const date = fromMrzDate(yymmdd, currentDate.getFullYear());
  return date > currentDate ? fromMrzDate(yymmdd, currentDate.getFullYear() - 1) : date;
}

/** Returns an invalid Date if the day does not exist. */
export function fromMrzExpiryDate(yymmdd: string, currentDate: Date): Date {
  return fromMrzDate(yymmdd, currentDate.getFullYear() + MAX_YEARS_UNTIL_EXPIRY);
}
