/** Seeded properties: any bytes give a value or a typed error, with work bounded by their length. */
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { encodeCommand, parseResponse } from '@/core/card/apdu';
import { readObjectFile, readObjectListFile } from '@/core/card/files';
import { parseFaceGroup, parseMrzGroup, parsePersonalDetails } from '@/core/card/lds/dataGroups';
import { parseCounterObject } from '@/core/card/pin/tryCounter';
import { parseApplicationDirectory, parseObjectDirectory } from '@/core/card/pkcs15/directory';
import {
  parseAuthenticationObjects,
  parseCertificateObjects,
  parsePrivateKeys,
} from '@/core/card/pkcs15/objects';
import { parsePaceInfos } from '@/core/card/secureChannel/paceInfo';
import { encodeTlv, parseTlvs } from '@/core/card/tlv';
import { createCardTrace } from '@/core/card/trace';
import { AppError } from '@/core/errors';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { parseCommand } from '@/test/fakes/card/framing';
import { createLdsFiles } from '@/test/fakes/card/ldsFiles';
import { createCardAccess } from '@/test/fakes/card/paceCommands';
import {
  createApplicationDirectory,
  createPkcs15Applications,
} from '@/test/fakes/card/pkcs15Files';
import { DEFAULT_VARIANT } from '@/test/fakes/card/types';

import { createCard } from './cardHarness';

const RUN_OPTIONS = { seed: 7816, numRuns: 300 };

const variant = { ...DEFAULT_VARIANT, photo: hexToBytes('FFD8FFE0') };
const card = { credentials: TEST_CREDENTIALS, variant, state: createCard().getState() };
const { generic } = createPkcs15Applications(card);
const lds = createLdsFiles(TEST_CREDENTIALS, variant);

/** Each parser with a valid input, whose mutations reach deeper than random bytes do. */
const PARSERS: [string, (bytes: Uint8Array) => unknown, Uint8Array | undefined][] = [
  ['TLV', parseTlvs, generic['7001']],
  ['response', parseResponse, hexToBytes('019000')],
  ['EF.CardAccess', parsePaceInfos, createCardAccess(card)],
  ['EF.DIR', parseApplicationDirectory, createApplicationDirectory()],
  ['ODF', parseObjectDirectory, generic['5031']?.subarray(0, 40)],
  ['AODF', parseAuthenticationObjects, generic['7001']],
  ['PrKDF', parsePrivateKeys, generic['7002']],
  ['CDF', parseCertificateObjects, generic['7005']],
  ['counter', parseCounterObject, hexToBytes('700CBF810108A0069A01039B0102')],
  ['DG1', parseMrzGroup, lds['0101']],
  ['DG2', parseFaceGroup, lds['0102']],
  ['DG11', parsePersonalDetails, lds['010B']],
];

function createMutations(sample: Uint8Array) {
  const edits = fc.array(fc.tuple(fc.nat(sample.length - 1), fc.nat(0xff)), { maxLength: 4 });
  const length = fc.oneof(fc.constant(sample.length), fc.nat(sample.length));
  return fc.tuple(edits, length).map(([changes, endOffset]) => {
    const bytes = sample.slice();
    for (const [offset, byte] of changes) bytes[offset] = byte;
    return bytes.subarray(0, endOffset);
  });
}

function isValueOrTypedError(parse: () => unknown): boolean {
  try {
    parse();
    return true;
  } catch (error) {
    return error instanceof AppError;
  }
}

describe.each(PARSERS)('the %s parser', (_, parse, sample = new Uint8Array()) => {
  test('gives a value or a typed error for arbitrary and mutated bytes', () => {
    const inputs = fc.oneof(fc.uint8Array({ maxLength: 200 }), createMutations(sample));
    const property = fc.property(inputs, (bytes) => isValueOrTypedError(() => parse(bytes)));
    expect(() => fc.assert(property, RUN_OPTIONS)).not.toThrow();
  });

  test('does not recurse into 20,000 nested objects', () => {
    const depth = 20_000;
    const bytes = new Uint8Array(5 * depth);
    for (let level = 0; level < depth; level++) {
      const length = 5 * (depth - level - 1);
      bytes.set([sample[0] ?? 0, 0x83, length >> 16, length >> 8, length], 5 * level);
    }
    expect(isValueOrTypedError(() => parse(bytes))).toBe(true);
  });
});

test('parseTlvs returns what encodeTlv wrote, and stops at the padding', () => {
  const object = fc.record({
    tag: fc.constantFrom(0x04, 0x30, 0xa8, 0x5f1f, 0x7f49, 0xbf8101),
    value: fc.uint8Array({ maxLength: 300, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(object, { maxLength: 3 }), fc.nat(3), (objects, paddingLength) => {
      const encodings = objects.map(({ tag, value }) => encodeTlv(tag, value));
      const parsed = parseTlvs(concatBytes(...encodings, new Uint8Array(paddingLength)));
      expect(parsed.map(({ tag, value }) => ({ tag, value }))).toEqual(objects);
    }),
    { ...RUN_OPTIONS, numRuns: 100 },
  );
});

test('a card reads back every command that encodeCommand writes', () => {
  const byte = fc.nat(0xff);
  const commands = fc.record({
    cla: byte,
    ins: byte,
    p1: byte,
    p2: byte,
    data: fc.option(fc.uint8Array({ minLength: 1, maxLength: 255 }), { nil: undefined }),
    le: fc.option(fc.integer({ min: 1, max: 256 }), { nil: undefined }),
  });
  fc.assert(
    fc.property(commands, (command) => {
      expect(parseCommand(encodeCommand(command))).toEqual(command);
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['an object of 4 GiB', readObjectFile, '3084FFFFFFFF'],
  ['an endless list', readObjectListFile, '3002'],
])('reading %s ends with a typed error', async (_, read, prefix) => {
  const data = hexToBytes(prefix.padEnd(2 * 220, '0401'));
  const transmit = async ({ ins }: { ins: number }) => ({
    data: ins === 0xb1 ? encodeTlv(0x53, data) : data,
    status: 0x9000,
  });
  const reading = read({ transmit, trace: createCardTrace() }, hexToBytes('5031'));
  await expect(reading).rejects.toMatchObject({ code: 'unsupportedCard' });
});
