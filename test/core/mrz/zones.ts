import { appendCheckDigit } from '@/core/card/secureChannel/password';

export const CURRENT_DATE = new Date(2027, 0, 10);

export const ACCESS_KEY = {
  kind: 'mrz',
  documentNumber: 'K10O45I78',
  birthDate: '900201',
  expiryDate: '340312',
} as const;

export function createZone(
  fields: { documentNumber?: string; birthDate?: string; expiryDate?: string } = {},
  optionalData = '',
): [string, string, string] {
  const { documentNumber, birthDate, expiryDate } = { ...ACCESS_KEY, ...fields };
  const number = appendCheckDigit(documentNumber.padEnd(9, '<'));
  const numberField = number.length > 10 ? `${number.slice(0, 9)}<${number.slice(9)}` : number;
  const upperFields = (numberField + optionalData).padEnd(25, '<');
  const birth = appendCheckDigit(birthDate);
  const expiry = appendCheckDigit(expiryDate);
  return [
    `IDMNE${upperFields}`,
    `${birth}M${expiry}MNE<<<<<<<<<<<${appendCheckDigit(upperFields + birth + expiry).at(-1)}`,
    'DJOKOVIC<<MARKO'.padEnd(30, '<'),
  ];
}
