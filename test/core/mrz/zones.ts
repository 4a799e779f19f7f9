export const CURRENT_DATE = new Date(2027, 0, 10);

/** ICAO 9303-3 §4.9, written apart from the library that the parser uses. */
function computeCheckDigit(field: string): number {
  const values = [...field].map((character) => parseInt(character, 36) || 0);
  return values.reduce((sum, value, index) => sum + value * ([7, 3, 1][index % 3] ?? 0), 0) % 10;
}

function appendCheckDigit(field: string): string {
  return field + computeCheckDigit(field);
}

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
    `${birth}M${expiry}MNE<<<<<<<<<<<${computeCheckDigit(upperFields + birth + expiry)}`,
    'DJOKOVIC<<MARKO'.padEnd(30, '<'),
  ];
}
