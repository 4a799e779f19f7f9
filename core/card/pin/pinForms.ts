/** The command forms that set a PIN. Each runs only after an accepted VERIFY. */
import { clean, concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import {
  createStatusError,
  formatHex,
  Instruction,
  isExecutionFault,
  Status,
  type Command,
  type Response,
} from '../apdu';
import type { PinObject } from '../pkcs15/objects';
import type { CardSession } from '../session';
import { addTraceNote } from '../trace';

interface PinCommand {
  ins: number;
  p1: number;
  /** The values whose concatenation is the data field. */
  fields: [] | ['newPin'] | ['secret', 'newPin'];
}

export interface PinForm {
  name: string;
  commands: PinCommand[];
}

type PinValues = Record<'secret' | 'newPin', Uint8Array>;

const { changeReferenceData, resetRetryCounter } = Instruction;
const SET_NEW_PIN: PinCommand = { ins: changeReferenceData, p1: 0x01, fields: ['newPin'] };

export const CHANGE_FORMS: PinForm[] = [
  { name: 'newOnly', commands: [SET_NEW_PIN] },
  {
    name: 'oldAndNew',
    commands: [{ ins: changeReferenceData, p1: 0x00, fields: ['secret', 'newPin'] }],
  },
];

export const UNBLOCK_FORMS: PinForm[] = [
  { name: 'resetWithNew', commands: [{ ins: resetRetryCounter, p1: 0x02, fields: ['newPin'] }] },
  {
    name: 'resetThenChange',
    commands: [{ ins: resetRetryCounter, p1: 0x03, fields: [] }, SET_NEW_PIN],
  },
];

/** These are no verdict on a secret, so the next form may be tried. */
const FORM_REFUSALS: number[] = [
  Status.incorrectParameters,
  Status.instructionNotSupported,
  Status.wrongLength,
];

/** Sends a command that holds the new PIN. Without a verdict on it, either PIN may be valid. */
async function transmitNewPin(session: CardSession, command: Command): Promise<Response> {
  session.throwIfCancelled();
  const message = `Instruction ${formatHex(command.ins)} got no verdict`;
  const response = await session
    .transmit({ ...command, hasSecret: true })
    .catch((cause: unknown) => {
      throw new AppError('changeInterrupted', message, { cause });
    });
  if (isExecutionFault(response.status)) throw new AppError('changeInterrupted', message);
  return response;
}

/** Returns the status of the first command that fails, or success. */
async function runForm(
  session: CardSession,
  form: PinForm,
  { reference }: PinObject,
  values: PinValues,
): Promise<number> {
  addTraceNote(session.trace, `PIN form ${form.name}`);
  for (const { ins, p1, fields } of form.commands) {
    const data = concatBytes(...fields.map((field) => values[field]));
    const command = { ins, p1, p2: reference, data };
    try {
      const { status } = await (fields.length > 0
        ? transmitNewPin(session, command)
        : session.transmit(command));
      if (status !== Status.success) return status;
    } finally {
      clean(data);
    }
  }
  return Status.success;
}

/** Throws before any secret is sent, if `pin` declares that `newPin` cannot be set. */
export function assertNewPinAllowed(pin: PinObject, newPin: Uint8Array): void {
  const { minLength, maxLength = Infinity } = pin;
  if (newPin.length < minLength) {
    throw new AppError('newPinTooShort', `newPin is below minLength ${minLength}`, { minLength });
  }
  if (newPin.length > maxLength) {
    throw new AppError('newPinRejected', `newPin exceeds maxLength ${maxLength}`);
  }
}

/** Sets `values.newPin` with the first of `forms` that the card knows. */
export async function setPin(
  session: CardSession,
  forms: PinForm[],
  pin: PinObject,
  values: PinValues,
): Promise<void> {
  const statuses: number[] = [];
  for (const form of forms) {
    const status = await runForm(session, form, pin, values);
    if (status === Status.success) return;
    statuses.push(status);
    if (status === Status.incorrectData) break;
    if (!FORM_REFUSALS.includes(status)) throw createStatusError(`PIN form ${form.name}`, status);
  }

  const isValueRefused =
    statuses.includes(Status.incorrectData) || statuses.includes(Status.wrongLength);
  throw new AppError(
    isValueRefused ? 'newPinRejected' : 'unsupportedCard',
    `PIN forms returned ${statuses.map((status) => formatHex(status, 2)).join(', ')}`,
  );
}
