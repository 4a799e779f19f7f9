/** Breaks every APDU of every operation in turn, and checks what the failure costs the holder. */
import { CLA_SECURE_MESSAGING, Instruction } from '@/core/card/apdu';
import { readIdentity } from '@/core/card/operations/readIdentity';
import { readStatus } from '@/core/card/operations/readStatus';
import type { CardSession } from '@/core/card/session';
import * as certificateModule from '@/core/cms/certificate';
import type { Certificate } from '@/core/cms/types';
import { AppError, CARD_ERROR_CODES } from '@/core/errors';
import { JPEG_PORTRAIT } from '@/test/fakes/card/portrait';
import type { FakeCard } from '@/test/fakes/FakeCard';

import {
  createCard,
  CURRENT_DATE,
  listSecretCommands,
  NEW_PIN,
  tapCard,
  WRONG_SECRET,
  type CardOptions,
} from './cardHarness';
import { SECRET_OPERATIONS } from './cardOperations';
import { cacheMultiplications } from './pointMultiplication';
import { cacheTripleDes } from './tripleDesCache';

interface Scenario {
  name: string;
  options: CardOptions;
  /** The secret that the scenario types, and whether it is the right one. */
  secret?: { value: string; isRight: boolean };
  run(session: CardSession): Promise<unknown>;
}

interface Fault {
  name: string;
  /** The fault may hit a response that no MAC protects and that the app can do without. */
  isTolerableBeforeChannel?: boolean;
  createFaultyCard(options: CardOptions, apduIndex: number): FakeCard;
}

function createRemoval(name: string, isCommandExecuted: boolean): Fault {
  return {
    name,
    createFaultyCard(options, atApduIndex) {
      const card = createCard(options);
      card.scheduleRemoval({ atApduIndex, isCommandExecuted });
      return card;
    },
  };
}

function createCorruption(
  name: string,
  corrupt: (response: Uint8Array, apduIndex: number) => Uint8Array,
): Fault {
  return {
    name,
    isTolerableBeforeChannel: true,
    createFaultyCard: (options, faultIndex) =>
      createCard({
        ...options,
        interceptResponse: (response, apduIndex) =>
          apduIndex === faultIndex ? corrupt(response, apduIndex) : response,
      }),
  };
}

const EVERY_INDEX_FAULTS = [
  createRemoval('removal after the command', true),
  // The stride spreads the changed bit over tags, cryptograms and MACs.
  createCorruption('a flipped bit', (response, apduIndex) => {
    const byteIndex = (apduIndex * 37) % Math.max(1, response.length - 2);
    return response.map((byte, index) => (index === byteIndex ? byte ^ 0x04 : byte));
  }),
];

/** Before the first secret these act like the two above, so they start at that command. */
const SECRET_PHASE_FAULTS = [
  createRemoval('removal before the command', false),
  createCorruption('a changed status', (response) => response.fill(0x6f, -2, -1)),
  createCorruption('an empty response', () => new Uint8Array()),
  createCorruption('9000 without a MAC', () => Uint8Array.of(0x90, 0x00)),
  createCorruption('6988 without a MAC', () => Uint8Array.of(0x69, 0x88)),
];

const GENERATIONS = ['new', 'old'] as const;

const READ_SCENARIOS = GENERATIONS.flatMap((generation): Scenario[] => [
  {
    name: `readStatus on the ${generation} card`,
    options: { generation },
    run: (session) => readStatus(session, CURRENT_DATE),
  },
  {
    name: `readIdentity on the ${generation} card`,
    options: { generation, photo: JPEG_PORTRAIT.subarray(0, 500) },
    run: (session) => readIdentity(session, CURRENT_DATE),
  },
]);

/** The forms that need the most commands with a secret. */
const FALLBACK_FORMS: CardOptions = {
  changeForm: 'oldAndNew',
  unblockForm: 'resetThenChange',
  userConsent: 'declared',
};

function createSecretScenarios(isRight: boolean): Scenario[] {
  return SECRET_OPERATIONS.flatMap(({ name, rightSecret, initialState, run }) => {
    const value = isRight ? rightSecret : WRONG_SECRET;
    return GENERATIONS.map((generation): Scenario => ({
      name: `${name} on the ${generation} card with the ${isRight ? 'right' : 'wrong'} secret`,
      options: { generation, ...initialState, ...FALLBACK_FORMS },
      secret: { value, isRight },
      run: (session) => run(session, value),
    }));
  });
}

async function runScenario(card: FakeCard, { run }: Scenario): Promise<unknown> {
  return tapCard(card, run).then(
    () => undefined,
    (error: unknown) => error,
  );
}

function isProtected(apdu: Uint8Array): boolean {
  return ((apdu[0] ?? 0) & CLA_SECURE_MESSAGING) !== 0;
}

function countTries(card: FakeCard): number {
  const { pinTriesLeft, pukTriesLeft } = card.getState();
  return pinTriesLeft + pukTriesLeft;
}

function expectHolderProtected(card: FakeCard, { secret }: Scenario, initialTryCount: number) {
  const allowedCount = secret && !secret.isRight ? 1 : 0;
  const refusedSecrets = card.log.secrets.filter(({ isAccepted }) => !isAccepted);
  expect(refusedSecrets.length).toBeLessThanOrEqual(allowedCount);
  expect(initialTryCount - countTries(card)).toBeLessThanOrEqual(allowedCount);
  if (!secret?.isRight) expect(listSecretCommands(card).length).toBeLessThanOrEqual(allowedCount);

  const traffic = Buffer.concat(card.log.apdus);
  expect([secret?.value ?? NEW_PIN, NEW_PIN].filter((text) => traffic.includes(text))).toEqual([]);
  expect(listSecretCommands(card)).not.toContainEqual(
    expect.objectContaining({ isProtected: false }),
  );
}

/** Returns the APDUs of a run without a fault. */
async function recordApdus(scenario: Scenario): Promise<Uint8Array[]> {
  const card = createCard(scenario.options);
  await runScenario(card, scenario);
  return card.log.apdus;
}

/** VERIFY with a cryptogram, as opposed to the one that reads the counter. */
function findFirstSecretIndex(apdus: Uint8Array[]): number {
  return apdus.findIndex((apdu) => apdu[1] === Instruction.verify && apdu[5] === 0x87);
}

async function injectFault(scenario: Scenario, fault: Fault, isLimitedToSecretPhase: boolean) {
  const apdus = await recordApdus(scenario);
  const channelIndex = apdus.findIndex(isProtected);
  const startIndex = isLimitedToSecretPhase ? findFirstSecretIndex(apdus) : 0;
  expect(startIndex).not.toBe(-1);

  for (let apduIndex = startIndex; apduIndex < apdus.length; apduIndex++) {
    const card = fault.createFaultyCard(scenario.options, apduIndex);
    const initialTryCount = countTries(card);
    const error = await runScenario(card, scenario);

    const isTolerated = !error && fault.isTolerableBeforeChannel && apduIndex < channelIndex;
    const isTyped =
      error instanceof AppError && CARD_ERROR_CODES.some((code) => code === error.code);
    if (!isTolerated && !isTyped) throw new Error(`APDU ${apduIndex} gave ${String(error)}`);
    expectHolderProtected(card, scenario, initialTryCount);
  }
}

beforeAll(cacheMultiplications);
beforeAll(cacheTripleDes);

// Hundreds of runs read the same three certificates.
beforeAll(() => {
  const { parseCertificate } = certificateModule;
  const certificates = new Map<string, Certificate>();
  jest.spyOn(certificateModule, 'parseCertificate').mockImplementation((der) => {
    const key = Buffer.from(der).toString('latin1');
    const certificate = certificates.get(key) ?? parseCertificate(der);
    certificates.set(key, certificate);
    return certificate;
  });
});

describe.each([...READ_SCENARIOS, ...createSecretScenarios(true)])('$name', (scenario) => {
  test.each(EVERY_INDEX_FAULTS)(
    'gives a typed error and costs no try after $name at any APDU',
    (fault) => injectFault(scenario, fault, false),
  );
});

describe.each([...createSecretScenarios(true), ...createSecretScenarios(false)])(
  '$name',
  (scenario) => {
    const faults = [
      ...SECRET_PHASE_FAULTS,
      ...(scenario.secret?.isRight ? [] : EVERY_INDEX_FAULTS),
    ];
    test.each(faults)('protects the counters after $name from the first secret on', (fault) =>
      injectFault(scenario, fault, true),
    );
  },
);

describe.each(createSecretScenarios(true))('$name', (scenario) => {
  async function getErrorAt(findIndex: (apdus: Uint8Array[]) => number, fault: Fault) {
    const card = fault.createFaultyCard(scenario.options, findIndex(await recordApdus(scenario)));
    return { card, error: await runScenario(card, scenario) };
  }

  test.each([
    ...EVERY_INDEX_FAULTS,
    createCorruption('6C10 without a MAC', () => Uint8Array.of(0x6c, 0x10)),
    createCorruption('6A86 without a MAC', () => Uint8Array.of(0x6a, 0x86)),
  ])('sends nothing more after $name at VERIFY, and reports verifyInterrupted', async (fault) => {
    const { card, error } = await getErrorAt(findFirstSecretIndex, fault);
    expect(error).toMatchObject({ code: 'verifyInterrupted' });
    expect(findFirstSecretIndex(card.log.apdus)).toBe(card.log.apdus.length - 1);
  });

  test('names what a removal at the last command leaves unknown', async () => {
    const { error } = await getErrorAt((apdus) => apdus.length - 1, createRemoval('', true));
    const code = scenario.name.startsWith('sign') ? 'cardRemoved' : 'changeInterrupted';
    expect(error).toMatchObject({ code });
  });
});
