/** Runs card operations against a FakeCard, one tap each. */
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { Instruction, type Command } from '@/core/card/apdu';
import { openSigner, type SignerOptions } from '@/core/card/operations/openSigner';
import { readStatus } from '@/core/card/operations/readStatus';
import { openCardSession, type CardSession, type CardSessionOptions } from '@/core/card/session';
import { createCardTrace } from '@/core/card/trace';
import type { AccessKey, PinUpdate } from '@/core/card/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { FakeCard, type FakeCardOptions } from '@/test/fakes/FakeCard';

export type CardOptions = Partial<FakeCardOptions>;
export type TapOptions = Partial<CardSessionOptions>;

const { documentNumber, birthDate, expiryDate, can } = TEST_CREDENTIALS;
export const MRZ_KEY = { kind: 'mrz', documentNumber, birthDate, expiryDate } as const;
export const CAN_KEY: AccessKey = { kind: 'can', can };

export const CURRENT_DATE = new Date('2027-01-15T12:00:00Z');
export const WRONG_SECRET = '99990000';
export const NEW_PIN = '13572468';
/** Longer than two SHA-256 blocks, as signed attributes are. */
export const MESSAGE = Uint8Array.from({ length: 150 }, (_, index) => index);

/** Gives the same bytes, up to 128, for the same calls, so that a failure can be reproduced. */
function createSeededRandom(seed: string) {
  let callCount = 0;
  const generateBlock = () => sha512(utf8ToBytes(`${seed} ${callCount++}`));
  return (length: number) => concatBytes(generateBlock(), generateBlock()).slice(0, length);
}

export function createCard(options: CardOptions = {}): FakeCard {
  const getRandomBytes = createSeededRandom('card');
  return new FakeCard({ credentials: TEST_CREDENTIALS, getRandomBytes, ...options });
}

export async function tapCard<Result>(
  card: FakeCard,
  operate: (session: CardSession) => Promise<Result>,
  options: TapOptions = {},
): Promise<Result> {
  await card.connect();
  let session: CardSession | undefined;
  try {
    session = await openCardSession({
      transport: card,
      accessKey: MRZ_KEY,
      getRandomBytes: createSeededRandom('terminal'),
      trace: createCardTrace(),
      ...options,
    });
    return await operate(session);
  } finally {
    session?.close();
    await card.close();
  }
}

export function createSignerOptions(pin: string = TEST_CREDENTIALS.pin): SignerOptions {
  return {
    pin: utf8ToBytes(pin),
    isLastTryConfirmed: false,
    currentDate: CURRENT_DATE,
    onVerifyStart: () => undefined,
  };
}

export function createUpdate(secret: string, newPin = NEW_PIN): PinUpdate {
  return { secret: utf8ToBytes(secret), newPin: utf8ToBytes(newPin), isLastTryConfirmed: false };
}

/** Signs MESSAGE `signatureCount` times. */
export async function signMessages(
  session: CardSession,
  signatureCount = 1,
  options = createSignerOptions(),
) {
  const signer = await openSigner(session, options);
  const signatures: Uint8Array[] = [];
  while (signatures.length < signatureCount) signatures.push(await signer.sign(MESSAGE));
  return { ...signer, signatures };
}

export function tapToSign(card: FakeCard, signatureCount = 1, options = createSignerOptions()) {
  return tapCard(card, (session) => signMessages(session, signatureCount, options));
}

export function tapForStatus(card: FakeCard, options?: TapOptions) {
  return tapCard(card, (session) => readStatus(session, CURRENT_DATE), options);
}

export function isVerifyWithSecret({ ins, data }: Command): boolean {
  return ins === Instruction.verify && data !== undefined;
}

/** The commands that reached the card with a PIN, PUK or activation code in them. */
export function listSecretCommands({ log }: FakeCard): Command[] {
  const { verify, changeReferenceData, resetRetryCounter } = Instruction;
  const instructions: number[] = [verify, changeReferenceData, resetRetryCounter];
  return log.commands.filter(({ ins, data }) => instructions.includes(ins) && data);
}
