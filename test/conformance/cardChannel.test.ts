/** Replays the published PACE, BAC and secure messaging examples byte for byte. */
import { hexToNumber, numberToBytesBE } from '@noble/curves/utils.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { encodeCommand, parseResponse, type Command } from '@/core/card/apdu';
import { createPlainTransmit } from '@/core/card/exchange';
import { deriveBacKeys } from '@/core/card/secureChannel/bac';
import { AES_128 } from '@/core/card/secureChannel/cipherSuites';
import { establishChannel } from '@/core/card/secureChannel/establishChannel';
import { encodePassword } from '@/core/card/secureChannel/password';
import {
  encodeCryptogram,
  encodeMacObject,
  protectCommand,
  unprotectResponse,
  type SecureChannel,
} from '@/core/card/secureChannel/secureMessaging';
import { createCardTrace, formatBytes } from '@/core/card/trace';
import type { AccessKey } from '@/core/card/types';
import { createReplayTransport, type Exchange } from '@/test/core/card/replayTransport';
import { encodeResponse } from '@/test/fakes/card/framing';

import { describeWithVectors, readVector } from './cardVectors';

type HexFields<Name extends string> = Record<Name, string>;
type SessionKeys = HexFields<'sessionEncKey' | 'sessionMacKey'>;
type CommandVector = HexFields<'header' | 'data' | 'le' | 'protectedCommand'>;
type ResponseVector = HexFields<'protectedResponse' | 'plainResponse'>;
type PaceVector = SessionKeys &
  HexFields<'cardAccess' | 'terminalMappingPrivateKey' | 'terminalPrivateKey'>;

type BacVector = SessionKeys &
  HexFields<'mrzInformation' | 'encKey' | 'macKey' | 'rndIfd' | 'keyIfd' | 'initialSsc'> & {
    getChallenge: Exchange;
    externalAuthenticate: Exchange;
    longDocumentNumber: HexFields<'mrzInformation' | 'keySeed'>;
    secureMessaging: (CommandVector & ResponseVector)[];
  };

type BsiVector = PaceVector &
  HexFields<
    | 'oid'
    | 'password'
    | 'encryptedNonce'
    | `${'terminal' | 'chip'}${'MappingPublicKey' | 'PublicKey' | 'Token'}`
  > & {
    encryption: { ssc: number; plaintext: string; ciphertext: string };
    authentication: { ssc: number; data: string; mac: string };
  };

type AesState = HexFields<'encKey' | 'macKey'> & { sscBefore: number };

const SELECT_ROOT = { command: '00A4040C0BF0496173456363526F6F74', response: '9000' };
const SELECT_CARD_ACCESS = '00A4020C02011C';

function listCardAccessExchanges(cardAccess: string): Exchange[] {
  return [
    SELECT_ROOT,
    { command: SELECT_CARD_ACCESS, response: '9000' },
    { command: '00B00000DF', response: `${cardAccess}6282` },
  ];
}

/** Drops the check digits, which the app has to compute again. */
function toAccessKey(mrzInformation: string): AccessKey {
  return {
    kind: 'mrz',
    documentNumber: mrzInformation.slice(0, -15).replace(/<+$/, ''),
    birthDate: mrzInformation.slice(-14, -8),
    expiryDate: mrzInformation.slice(-7, -1),
  };
}

/** Runs the production handshake with `randomValues` in place of random bytes. */
async function replayHandshake(
  accessKey: AccessKey,
  randomValues: string[],
  exchanges: Exchange[],
) {
  const transport = createReplayTransport(exchanges);
  const trace = createCardTrace();
  const remainingValues = [...randomValues];
  const getRandomBytes = (length: number) =>
    numberToBytesBE(hexToNumber(remainingValues.shift() ?? ''), length);
  const options = { accessKey, getRandomBytes, trace };
  const { channel } = await establishChannel(createPlainTransmit(transport, trace), options);
  expect(transport.remainingExchanges).toEqual([]);
  return channel;
}

function replayPace(accessKey: AccessKey, vector: PaceVector, exchanges: Exchange[]) {
  return replayHandshake(
    accessKey,
    [vector.terminalMappingPrivateKey, vector.terminalPrivateKey],
    [...listCardAccessExchanges(vector.cardAccess), ...exchanges],
  );
}

function formatKeys({ encryptionKey, macKey }: SecureChannel): string[] {
  return [formatBytes(encryptionKey), formatBytes(macKey)];
}

function clearParity(key: Uint8Array): Uint8Array {
  return key.map((byte) => byte & 0xfe);
}

function expectProtectedCommand(channel: SecureChannel, vector: CommandVector): void {
  const [cla, ins = 0, p1 = 0, p2 = 0] = hexToBytes(vector.header);
  const [le] = hexToBytes(vector.le);
  const command: Command = { cla, ins, p1, p2, data: hexToBytes(vector.data), le };
  expect(formatBytes(encodeCommand(protectCommand(channel, command)))).toBe(
    vector.protectedCommand,
  );
}

function expectPlainResponse(channel: SecureChannel, vector: ResponseVector): void {
  const response = unprotectResponse(channel, parseResponse(hexToBytes(vector.protectedResponse)));
  expect(formatBytes(encodeResponse(response))).toBe(vector.plainResponse);
}

describeWithVectors('ICAO 9303-11 Appendix G.1', () => {
  test('PACE sends the published commands and derives the published keys', async () => {
    const vector = readVector<PaceVector & { mrzInformation: string; exchanges: Exchange[] }>(
      'icao_9303_11_g1_pace_ecdh_gm.json',
    );
    const channel = await replayPace(toAccessKey(vector.mrzInformation), vector, vector.exchanges);
    expect(formatKeys(channel)).toEqual([vector.sessionEncKey, vector.sessionMacKey]);
  });
});

describeWithVectors('the BSI worked example', () => {
  /** The example gives values, not APDUs. Its PIN is encoded as a CAN is. */
  async function replayExample() {
    const vector = readVector<BsiVector>('bsi_eac_worked_example_ecdh.json');
    const can = Buffer.from(vector.password, 'hex').toString();
    const channel = await replayPace({ kind: 'can', can }, vector, [
      { command: `0022C1A40F800A${vector.oid}830102`, response: '9000' },
      { command: '10860000027C0000', response: `7C128010${vector.encryptedNonce}9000` },
      {
        command: `10860000457C438141${vector.terminalMappingPublicKey}00`,
        response: `7C438241${vector.chipMappingPublicKey}9000`,
      },
      {
        command: `10860000457C438341${vector.terminalPublicKey}00`,
        response: `7C438441${vector.chipPublicKey}9000`,
      },
      {
        command: `008600000C7C0A8508${vector.terminalToken}00`,
        response: `7C0A8608${vector.chipToken}9000`,
      },
    ]);
    return { vector, channel };
  }

  test('PACE sends the published points and token, and derives the published keys', async () => {
    const { vector, channel } = await replayExample();
    expect(formatKeys(channel)).toEqual([vector.sessionEncKey, vector.sessionMacKey]);
  });

  test('the channel gives the published cryptogram', async () => {
    const { vector, channel } = await replayExample();
    const { ssc, plaintext, ciphertext } = vector.encryption;
    channel.sendSequenceCounter = BigInt(ssc);
    const cryptogram = encodeCryptogram(channel, 0x22, hexToBytes(plaintext));
    expect(formatBytes(cryptogram)).toBe(`871101${ciphertext}`);
  });

  test('the channel gives the published MAC', async () => {
    const { vector, channel } = await replayExample();
    const { ssc, data, mac } = vector.authentication;
    channel.sendSequenceCounter = BigInt(ssc);
    expect(formatBytes(encodeMacObject(channel, hexToBytes(data)))).toBe(`8E08${mac}`);
  });
});

describeWithVectors('the Diffie-Hellman examples', () => {
  test.each(['icao_9303_11_g2_pace_dh_gm.json', 'bsi_eac_worked_example_dh.json'])(
    '%s is an unsupported card',
    async (fileName) => {
      const handshake = replayPace({ kind: 'can', can: '0' }, readVector(fileName), []);
      await expect(handshake).rejects.toMatchObject({ code: 'unsupportedCard' });
    },
  );
});

describeWithVectors('ICAO 9303-11 Appendix D', () => {
  const readBacVector = () => readVector<BacVector>('icao_9303_11_d_bac.json');

  function replayBac(vector: BacVector) {
    const setAt = (reference: string) => `0022C1A412800A04007F000702020402028301${reference}84010D`;
    return replayHandshake(
      toAccessKey(vector.mrzInformation),
      [vector.rndIfd, vector.keyIfd],
      [
        SELECT_ROOT,
        { command: SELECT_CARD_ACCESS, response: '6A82' },
        { command: setAt('01'), response: '6D00' },
        { command: setAt('02'), response: '6D00' },
        { command: '00A4040C07A0000002471001', response: '9000' },
        vector.getChallenge,
        vector.externalAuthenticate,
      ],
    );
  }

  test('the document keys are the published ones, parity aside', () => {
    const { mrzInformation, encKey, macKey } = readBacVector();
    const keys = deriveBacKeys(encodePassword(toAccessKey(mrzInformation)));
    expect([keys.encryptionKey, keys.macKey].map(clearParity)).toEqual(
      [encKey, macKey].map((key) => clearParity(hexToBytes(key))),
    );
  });

  test('a long document number gives the published key seed', () => {
    const { mrzInformation, keySeed } = readBacVector().longDocumentNumber;
    expect(formatBytes(encodePassword(toAccessKey(mrzInformation)).subarray(0, 16))).toBe(keySeed);
  });

  test('BAC sends the published commands and derives the published counter', async () => {
    const vector = readBacVector();
    expect((await replayBac(vector)).sendSequenceCounter).toBe(hexToNumber(vector.initialSsc));
  });

  test('3DES secure messaging matches each published exchange', async () => {
    const vector = readBacVector();
    const channel = await replayBac(vector);
    expect(vector.secureMessaging).not.toHaveLength(0);
    for (const exchange of vector.secureMessaging) {
      expectProtectedCommand(channel, exchange);
      expectPlainResponse(channel, exchange);
    }
  });
});

describeWithVectors('the AES secure messaging examples', () => {
  const readAesVector = () =>
    readVector<{
      commands: (AesState & CommandVector)[];
      responses: (AesState & ResponseVector)[];
    }>('aes_secure_messaging_gmrtd.json');

  function createChannel({ encKey, macKey, sscBefore }: AesState): SecureChannel {
    const keys = { encryptionKey: hexToBytes(encKey), macKey: hexToBytes(macKey) };
    return { suite: AES_128, ...keys, sendSequenceCounter: BigInt(sscBefore) };
  }

  test('each command is protected as published', () => {
    const { commands } = readAesVector();
    expect(commands).not.toHaveLength(0);
    for (const vector of commands) expectProtectedCommand(createChannel(vector), vector);
  });

  test('each response is decrypted as published', () => {
    const { responses } = readAesVector();
    expect(responses).not.toHaveLength(0);
    for (const vector of responses) expectPlainResponse(createChannel(vector), vector);
  });
});
