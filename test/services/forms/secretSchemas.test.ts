import {
  createPinUpdateSchema,
  pinSchema,
  pukSchema,
  textSecretSchema,
} from '@/services/forms/secretSchemas';

it.each(['123', '123456789', '12a4'])('refuses the PIN "%s"', (pin) => {
  expect(pinSchema.safeParse(pin).success).toBe(false);
});

it('refuses a PUK of seven digits', () => {
  expect(pukSchema.safeParse('1234567').success).toBe(false);
});

it('reads a PUK that is typed in groups', () => {
  expect(pukSchema.parse('8765 4321')).toBe('87654321');
});

it('keeps the case and inner spaces of a text secret', () => {
  expect(textSecretSchema.parse('Moja Šifra 7')).toBe('Moja Šifra 7');
});

it('names an outer space in a text secret, rather than guessing', () => {
  expect(textSecretSchema.safeParse('Lozinka7 ').error?.issues).toMatchObject([
    { message: 'outerSpace' },
  ]);
});

it.each([
  [{ newPin: '1234', repeatedPin: '1234' }, 'newPin', 'pinUnchanged'],
  [{ newPin: '5678', repeatedPin: '5679' }, 'repeatedPin', 'pinMismatch'],
])('reports %j on %s as %s', (values, field, message) => {
  const result = createPinUpdateSchema(pinSchema).safeParse({ secret: '1234', ...values });

  expect(result.error?.issues).toMatchObject([{ path: [field], message }]);
});
