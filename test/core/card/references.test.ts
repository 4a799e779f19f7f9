import { findPuk, selectPin } from '@/core/card/pin/references';
import type { AuthenticationObject, PinObject } from '@/core/card/pkcs15/objects';

type Flag = keyof PinObject['flags'];

/** The authId is the reference in decimal. */
function createPin(
  reference: number,
  flags: Flag[] = [],
  fields: Partial<PinObject> = {},
): PinObject {
  return {
    kind: 'pin',
    authId: String(reference),
    label: '',
    reference,
    isText: true,
    minLength: 4,
    flags: {
      local: false,
      changeDisabled: flags.includes('changeDisabled'),
      unblockDisabled: flags.includes('unblockDisabled'),
      initialized: true,
      needsPadding: false,
      unblockingPin: flags.includes('unblockingPin'),
      soPin: flags.includes('soPin'),
    },
    ...fields,
  };
}

const PIN = createPin(1);
const LABELLED_CAN = createPin(7, [], { label: 'PACE CAN' });
const UNLABELLED_CAN = createPin(2, ['changeDisabled', 'unblockDisabled']);
const PUK = createPin(3, ['unblockingPin']);
const SO_PIN = createPin(4, ['soPin']);
const SECOND_PIN = createPin(5);
const KEY: AuthenticationObject = { kind: 'other', authId: '6' };

describe('selectPin', () => {
  test("takes the entry that matches the key's authId", () => {
    expect(selectPin([PIN, SECOND_PIN], '5')).toBe(SECOND_PIN);
  });

  test.each(['99', undefined])('takes the only ordinary PIN for authId %s', (authId) => {
    expect(selectPin([LABELLED_CAN, UNLABELLED_CAN, PUK, SO_PIN, KEY, PIN], authId)).toBe(PIN);
  });

  test.each<[string, AuthenticationObject[], string]>([
    ['no ordinary PIN', [PUK, LABELLED_CAN], '99'],
    ['two ordinary PINs', [PIN, SECOND_PIN], '99'],
    ['two entries with the authId', [PIN, createPin(5, [], { authId: '1' })], '1'],
    ['an authId that names the CAN', [PIN, LABELLED_CAN], '7'],
    ['an authId that names an authentication key', [PIN, KEY], '6'],
  ])('refuses %s', (_, objects, authId) => {
    expect(() => selectPin(objects, authId)).toThrow(
      expect.objectContaining({ code: 'unsupportedCard' }),
    );
  });
});

describe('findPuk', () => {
  test.each<[string, AuthenticationObject[], string | undefined, PinObject | undefined]>([
    ["the entry that the PIN's authId names", [PUK, SO_PIN], '4', SO_PIN],
    ['the only unblockingPin', [PUK, SO_PIN], undefined, PUK],
    ['the unblockingPin if the PIN names itself', [PUK], '1', PUK],
    ['nothing if the PIN names an authentication key', [PUK, KEY], '6', undefined],
    ['nothing if the PIN names the CAN', [PUK, LABELLED_CAN], '7', undefined],
    ['nothing among two unblockingPins', [PUK, createPin(8, ['unblockingPin'])], '99', undefined],
    ['nothing if only an soPin is left', [SO_PIN], undefined, undefined],
  ])('returns %s', (_, objects, unblockingAuthId, expected) => {
    const pin = { ...PIN, unblockingAuthId };
    expect(findPuk([pin, ...objects], pin)).toBe(expected);
  });
});
