import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { readIdentity } from '@/core/card/operations/readIdentity';
import type { CardSession } from '@/core/card/session';
import { createCardTrace, formatCardTrace } from '@/core/card/trace';
import { AppError, toAppError } from '@/core/errors';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';

import {
  CAN_KEY,
  createCard,
  createSignerOptions,
  CURRENT_DATE,
  MRZ_KEY,
  NEW_PIN,
  signMessages,
  tapCard,
  type CardOptions,
  type TapOptions,
} from './cardHarness';
import { SECRET_OPERATIONS } from './cardOperations';
import { cacheMultiplications } from './pointMultiplication';

beforeAll(cacheMultiplications);

async function createReport(
  cardOptions: CardOptions,
  operate: (session: CardSession) => Promise<unknown>,
  tapOptions: TapOptions = {},
): Promise<string> {
  const trace = createCardTrace();
  const tap = tapCard(createCard(cardOptions), operate, { ...tapOptions, trace });
  const error = await tap.then(() => undefined, toAppError);
  return formatCardTrace(trace, { appVersion: '1.2.3', error });
}

function removeTimings(report: string): string {
  return report.replace(/ \d+ ms$/gm, '');
}

const { holder, ...credentials } = TEST_CREDENTIALS;
const PRIVATE_VALUES = [...Object.values(credentials), ...Object.values(holder), NEW_PIN];

const OPERATIONS = [
  ...SECRET_OPERATIONS.map(({ name, initialState, rightSecret, run }) => ({
    name,
    initialState,
    operate: (session: CardSession) => run(session, rightSecret),
  })),
  {
    name: 'readIdentity',
    initialState: { generation: 'old', photoFormat: 'none' } as const,
    operate: (session: CardSession) => readIdentity(session, CURRENT_DATE),
  },
];

test.each(OPERATIONS)('the report of $name has no secret, name or number', async (operation) => {
  const accessKey = operation.name === 'sign' ? CAN_KEY : MRZ_KEY;
  const report = await createReport(operation.initialState, operation.operate, { accessKey });
  const encodings = PRIVATE_VALUES.flatMap((value) => [value, bytesToHex(utf8ToBytes(value))]);

  expect(report).toContain('Result: success');
  expect(encodings.filter((text) => report.toLowerCase().includes(text.toLowerCase()))).toEqual([]);
});

test('the report is the same for another holder, certificate and PIN', async () => {
  const otherCredentials = {
    ...TEST_CREDENTIALS,
    pin: 'a much longer secret',
    can: '111222',
    holder: { givenNames: 'Vera', surname: 'Drugačić' },
  };
  const report = await createReport({}, signMessages, { accessKey: CAN_KEY });
  const otherReport = await createReport(
    { credentials: otherCredentials },
    (session) => signMessages(session, 1, createSignerOptions(otherCredentials.pin)),
    { accessKey: { kind: 'can', can: otherCredentials.can } },
  );
  const removeLengths = (text: string) => removeTimings(text).replace(/ length=\d+/g, '');
  expect(removeLengths(otherReport)).toBe(removeLengths(report));
});

test('the report has the version, protocols, references and each exchange', async () => {
  const lines = removeTimings(await createReport({}, signMessages)).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'App version: 1.2.3',
      '00A4040C Lc=11 -> 9000 length=0',
      '# PACEInfo oid=04007F00070202040202 parameterId=13',
      '# Key rsa reference=02 authId=01 nonRepudiation=true userConsent=false',
      '# PIN reference=01 authId=01 unblockedBy=03 text=true lengths=4..20 flags=initialized',
      '0C200001 Lc=10 -> 63C3 length=14',
      '0C200001 Lc=hidden -> 9000 length=14',
      '# Signature method signDigest',
    ]),
  );
});

test('the report says why a card is unsupported', async () => {
  expect(await createReport({ aodf: 'ambiguousPins' }, signMessages)).toContain(
    'Result: unsupportedCard (The AODF has no single PIN for the signing key)',
  );
});

test('the report leaves out the message of any other error', () => {
  const error = new AppError('writeFailed', 'Cannot write Ugovor Petrović.pdf');
  expect(formatCardTrace(createCardTrace(), { appVersion: '1', error })).not.toContain('Ugovor');
});
