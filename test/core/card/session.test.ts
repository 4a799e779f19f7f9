import { brainpoolP256r1 } from '@noble/curves/misc.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { Instruction, Status } from '@/core/card/apdu';
import { GENERIC_AID } from '@/core/card/profile';
import * as secureMessaging from '@/core/card/secureChannel/secureMessaging';
import type { CardSession } from '@/core/card/session';
import { encodeTlv } from '@/core/card/tlv';
import type { AccessKey } from '@/core/card/types';
import { CURVES } from '@/core/cms/curves';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import type { FakeCard } from '@/test/fakes/FakeCard';

import { CAN_KEY, createCard, MRZ_KEY, tapCard, type CardOptions } from './cardHarness';
import { interceptMultiplication } from './pointMultiplication';

/** Sends one protected command, which fails unless both sides have the same keys. */
async function useChannel(session: CardSession) {
  expect(await session.selectApplication(GENERIC_AID)).toBe(true);
  return session.generation;
}

function openChannel(card: FakeCard, accessKey: AccessKey = MRZ_KEY) {
  return tapCard(card, useChannel, { accessKey });
}

/** Each entry is the last two arcs of the OID and the parameterId, in hex. */
function declareSuites(...entries: [arcs: string, parameterId?: string][]): CardOptions {
  const infos = entries.map(([arcs, parameterId]) =>
    encodeTlv(
      0x30,
      encodeTlv(0x06, hexToBytes(`04007F0007020204${arcs}`)),
      hexToBytes(parameterId ? `0201020201${parameterId}` : '020102'),
    ),
  );
  return { cardAccess: encodeTlv(0x31, ...infos) };
}

/** Replaces the object with `tag` in the response to GENERAL AUTHENTICATE. */
function replacePaceObject(tag: number, getValue: (card: FakeCard) => Uint8Array): FakeCard {
  const card = createCard({
    interceptResponse: (response) =>
      response[0] === 0x7c && response[2] === tag
        ? concatBytes(encodeTlv(0x7c, encodeTlv(tag, getValue(card))), Uint8Array.of(0x90, 0x00))
        : response,
  });
  return card;
}

describe('PACE', () => {
  const variants: [string, CardOptions, AccessKey?][] = [
    ['the MRZ', {}],
    ['the CAN', {}, CAN_KEY],
    ['the CAN as the only password', { pacePasswords: ['can'] }, CAN_KEY],
    ['AES-192', { paceKeyBits: 192 }],
    ['AES-256', { paceKeyBits: 256 }],
    ...CURVES.map(({ name }): [string, CardOptions] => [name, { paceCurve: name }]),
    ['no EF.CardAccess', { hasCardAccess: false, needsParameterId: true }],
    ['a card that needs the parameterId', { needsParameterId: true }],
    ['a PACEInfo without parameterId', declareSuites(['0202'])],
    ['an unsupported suite listed first', declareSuites(['0102', '02'], ['0202', '0D'])],
    ['a 32-byte nonce', { nonceLength: 32 }],
    ['a leading zero in the shared secret', { hasLeadingZeroInSharedSecret: true }],
  ];

  test.each(variants.map(([name, options, accessKey]) => ({ name, options, accessKey })))(
    'opens a channel with $name',
    async ({ options, accessKey }) => {
      expect(await openChannel(createCard(options), accessKey)).toBe('new');
    },
  );

  test.each([
    ['DH generic mapping', '0102', '02'],
    ['integrated mapping', '0402', '0D'],
    ['chip authentication mapping', '0602', '0D'],
    ['3DES', '0201', '0D'],
    ['brainpoolP320r1', '0202', '0E'],
  ])('reports %s as unsupported', async (_, arcs, parameterId) => {
    const card = createCard(declareSuites([arcs, parameterId]));
    await expect(openChannel(card)).rejects.toMatchObject({ code: 'unsupportedCard' });
  });

  test.each([
    ['off the curve', () => hexToBytes(`04${'01'.repeat(64)}`)],
    ['at infinity', () => Uint8Array.of(0)],
    ['of the terminal', ({ log }: FakeCard) => log.apdus.at(-1)?.slice(9, -1) ?? new Uint8Array()],
  ])('refuses a point %s', async (_, getPoint) => {
    for (const tag of [0x82, 0x84]) {
      const card = replacePaceObject(tag, getPoint);
      await expect(openChannel(card)).rejects.toMatchObject({ code: 'communicationError' });
    }
  });

  test('refuses a wrong token from the card', async () => {
    const card = replacePaceObject(0x86, () => new Uint8Array(8));
    await expect(openChannel(card)).rejects.toMatchObject({ code: 'communicationError' });
  });

  test('takes four multiplications, none of them with the table of the generator', async () => {
    const points: unknown[] = [];
    const restore = interceptMultiplication((point, scalar) => {
      points.push(point);
      return point.multiply(scalar);
    });
    await openChannel(createCard()).finally(restore);

    const cardSideCount = 5;
    expect(points).toHaveLength(4 + cardSideCount);
    expect(points).not.toContain(brainpoolP256r1.Point.BASE);
  });
});

describe('the choice of protocol', () => {
  const wrongMrz = { ...MRZ_KEY, birthDate: '900202' };

  test('uses BAC on an old card', async () => {
    expect(await openChannel(createCard({ generation: 'old' }))).toBe('old');
  });

  test.each(['T1234', 'T12345678901'])('uses document number %s', async (documentNumber) => {
    const card = createCard({ credentials: { ...TEST_CREDENTIALS, documentNumber } });
    expect(await openChannel(card, { ...MRZ_KEY, documentNumber })).toBe('new');
  });

  test.each<[string, CardOptions, AccessKey]>([
    ['accessMismatch', {}, wrongMrz],
    ['accessMismatch', {}, { kind: 'can', can: '000000' }],
    ['accessMismatch', { generation: 'old' }, wrongMrz],
    ['mrzRequired', { generation: 'old' }, CAN_KEY],
    ['mrzRequired', { pacePasswords: ['mrz'] }, CAN_KEY],
    ['canRequired', { pacePasswords: ['can'] }, MRZ_KEY],
    ['canRequired', { pacePasswords: ['can'], hasCardAccess: false }, MRZ_KEY],
    ['unsupportedCard', { overrideStatus: () => Status.fileNotFound }, CAN_KEY],
  ])('reports %s for %j and %j', async (code, options, accessKey) => {
    await expect(openChannel(createCard(options), accessKey)).rejects.toMatchObject({ code });
  });

  test.each<[CardOptions, AccessKey]>([
    [{ hasCardAccess: false }, wrongMrz],
    [{ pacePasswords: [] }, MRZ_KEY],
  ])('never goes from a failed PACE to BAC on %j', async (options, accessKey) => {
    const card = createCard(options);
    await expect(openChannel(card, accessKey)).rejects.toThrow();
    expect(card.log.commands.map(({ ins }) => ins)).not.toContain(Instruction.getChallenge);
  });
});

describe('a session', () => {
  const command = { ins: Instruction.verify, p1: 0, p2: 1 };

  test('wipes its copy of a secret on close', async () => {
    const copy = await tapCard(createCard(), async (session) =>
      session.retainSecret(Uint8Array.of(1, 2, 3)),
    );
    expect(copy).toEqual(new Uint8Array(3));
  });

  test.each(['new', 'old'] as const)(
    'wipes the keys of the %s card on close',
    async (generation) => {
      const protectSpy = jest.spyOn(secureMessaging, 'protectCommand');
      await openChannel(createCard({ generation }));
      const wipedKey = new Uint8Array(16);
      expect(protectSpy.mock.lastCall?.[0]).toMatchObject({
        encryptionKey: wipedKey,
        macKey: wipedKey,
      });
      protectSpy.mockRestore();
    },
  );

  test.each([
    ['9000', 1, 'unsupportedCard'],
    ['6988', 1, 'unsupportedCard'],
    ['6882', 2, 'unsupportedCard'],
    ['9000', 2, 'communicationError'],
    ['6988', 2, 'communicationError'],
  ])('reports a bare %s to protected command %i as %s', async (status, commandNumber, code) => {
    let responseCount = 0;
    const card = createCard({
      interceptResponse: (response) =>
        response[0] === 0x99 && ++responseCount === commandNumber ? hexToBytes(status) : response,
    });
    const tap = tapCard(card, async (session) => {
      await session.transmit(command);
      await session.transmit(command);
    });
    await expect(tap).rejects.toMatchObject({ code });
  });

  test('sends nothing after close', async () => {
    const card = createCard();
    await tapCard(card, async (session) => {
      const apduCount = card.log.apdus.length;
      session.close();
      await expect(session.transmit(command)).rejects.toMatchObject({ code: 'cancelled' });
      expect(card.log.apdus).toHaveLength(apduCount);
    });
  });

  test('sends nothing after a response that fails its MAC', async () => {
    const card = createCard({
      interceptResponse: (response) => (response[0] === 0x99 ? response.subarray(1) : response),
    });
    await tapCard(card, async (session) => {
      await expect(session.transmit(command)).rejects.toMatchObject({ code: 'communicationError' });
      const apduCount = card.log.apdus.length;
      await expect(session.transmit(command)).rejects.toMatchObject({ code: 'communicationError' });
      expect(card.log.apdus).toHaveLength(apduCount);
    });
  });

  test('restores the application after the card ends the channel', async () => {
    await tapCard(createCard({ hasUnprotectedErrors: true }), async (session) => {
      await session.selectApplication(GENERIC_AID);
      await session.transmit({ ...command, p2: 0x1f });
      expect((await session.transmit(command)).status).toBe(0x63c3);
    });
  });
});
