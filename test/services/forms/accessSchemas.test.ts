import {
  type AccessFormValues,
  type AccessMethod,
  createAccessSchema,
  toAccessFormValues,
} from '@/services/forms/accessSchemas';

const CURRENT_DATE = new Date(2027, 0, 10);
const KEY = {
  kind: 'mrz',
  documentNumber: 'T12345678',
  birthDate: '900201',
  expiryDate: '340312',
} as const;

function parseForm(method: AccessMethod, changes: Partial<AccessFormValues>) {
  const values = { ...toAccessFormValues(KEY, CURRENT_DATE), ...changes };
  return createAccessSchema(method, CURRENT_DATE).safeParse(values);
}

it.each([
  { documentNumber: ' t12 345 678 ' },
  { birthDate: '1.2.1990.' },
  { birthDate: '01/02/1990' },
  { birthDate: '01021990' },
])('reads %j as the clean value', (changes) => {
  expect(parseForm('details', changes).data).toEqual(KEY);
});

it('reads a CAN that is typed in groups', () => {
  expect(parseForm('can', { can: '654 321' }).data).toEqual({ kind: 'can', can: '654321' });
});

it.each([
  ['details', 'documentNumber', '', 'documentNumber'],
  ['details', 'birthDate', '30.02.1990', 'date'],
  ['details', 'birthDate', '01.02.90', 'date'],
  ['details', 'birthDate', '01.02.2030', 'birthInFuture'],
  ['details', 'expiryDate', '31.01.1990', 'expiryBeforeBirth'],
  ['can', 'can', '65432', 'can'],
  ['mrz', 'mrz', 'IDMNE', 'notFound'],
] as const)('under %s, reports %s "%s" as %s', (method, field, value, message) => {
  expect(parseForm(method, { [field]: value }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it('restores the centuries of 1935 and 2066 for editing', () => {
  const values = toAccessFormValues(
    { ...KEY, birthDate: '350201', expiryDate: '660312' },
    CURRENT_DATE,
  );

  expect(values).toMatchObject({ birthDate: '01.02.1935', expiryDate: '12.03.2066' });
});
