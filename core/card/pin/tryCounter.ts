/** Reads try counters and the transport state. No command here spends a try. */
import { Instruction, MAX_LE, Status, type Command } from '../apdu';
import { createSelectApplicationCommand } from '../files';
import { reselectApplication } from '../pkcs15/applications';
import type { PinObject } from '../pkcs15/objects';
import {
  declaresTransportState,
  LOCAL_REFERENCE_BIT,
  ROOT_AID,
  TRANSPORT_STATUSES,
} from '../profile';
import type { CardSession } from '../session';
import { encodeTlv, findUnsigned, findValue, parseTlvs } from '../tlv';
import { addTraceNote } from '../trace';
import type { TryCounter } from '../types';

export interface SecretState {
  /** Undefined if the card does not report it. */
  counter?: TryCounter;
  /** The answer to VERIFY without data. */
  queryStatus: number;
}

export interface PinState extends SecretState {
  isTransportPin: boolean;
}

const SELECT_WITH_FCP = 0x04;
const FCP_TAG = 0x62;
const LIFE_CYCLE_TAG = 0x8a;

/** The security data objects of IAS-ECC 1.0.1 §3.4. */
const HEADER_LIST_TAG = 0x4d;
const SDO_TEMPLATE_TAG = 0x70;
const PIN_SDO_TAG = 0xbf8100;
/** Asks for the whole of the control parameters, which have tag A0. */
const CONTROL_PARAMETERS_REQUEST = Uint8Array.of(0xa0, 0x80);
const MAX_TRIES_TAG = 0x9a;
const TRIES_LEFT_TAG = 0x9b;

/** Without `secret` the command only asks for the state of the reference. */
export function createVerifyCommand({ reference }: PinObject, secret?: Uint8Array): Command {
  return { ins: Instruction.verify, p1: 0, p2: reference, data: secret, hasSecret: !!secret };
}

/** Returns the count that a VERIFY status reports, if it reports one. */
export function getTriesLeft(status: number): number | undefined {
  if (status === Status.authenticationBlocked) return 0;
  return (status & 0xfff0) === 0x63c0 ? status & 0x0f : undefined;
}

/** Parses the response to GET DATA. Cards differ in the tags between the template and the counts. */
export function parseCounterObject(data: Uint8Array): TryCounter | undefined {
  const [object] = parseTlvs(findValue(data, SDO_TEMPLATE_TAG) ?? new Uint8Array());
  const [parameters] = object ? parseTlvs(object.value) : [];
  const triesLeft = findUnsigned(parameters?.value, TRIES_LEFT_TAG);
  if (triesLeft === undefined) return undefined;
  return { triesLeft, maxTries: findUnsigned(parameters?.value, MAX_TRIES_TAG) };
}

/** Selects the root application, which resets verified PINs: never call it after VERIFY. */
export async function readCounterObject(
  session: CardSession,
  { reference }: PinObject,
): Promise<TryCounter | undefined> {
  // Only the root answers, and there the number of a local reference would name another object.
  if (reference & LOCAL_REFERENCE_BIT) return undefined;
  if (!(await session.selectApplication(ROOT_AID))) return undefined;

  const request = encodeTlv(PIN_SDO_TAG | reference, CONTROL_PARAMETERS_REQUEST);
  const { data, status } = await session.transmit({
    ins: Instruction.getData,
    p1: 0x3f,
    p2: 0xff,
    data: encodeTlv(HEADER_LIST_TAG, encodeTlv(SDO_TEMPLATE_TAG, request)),
    le: MAX_LE,
  });
  return status === Status.success ? parseCounterObject(data) : undefined;
}

/** Leaves the application with `aid` selected. */
export async function readSecretState(
  session: CardSession,
  aid: Uint8Array,
  secret: PinObject,
): Promise<SecretState> {
  await reselectApplication(session, aid);
  const { status: queryStatus } = await session.transmit(createVerifyCommand(secret));
  const triesLeft = getTriesLeft(queryStatus);
  if (triesLeft !== undefined) return { counter: { triesLeft }, queryStatus };

  const counter = await readCounterObject(session, secret);
  await reselectApplication(session, aid);
  return { counter, queryStatus };
}

export function parseLifeCycle(fcp: Uint8Array): number | undefined {
  return findUnsigned(fcp, FCP_TAG, LIFE_CYCLE_TAG);
}

async function readLifeCycle(session: CardSession, aid: Uint8Array): Promise<number | undefined> {
  const command = { ...createSelectApplicationCommand(aid), p2: SELECT_WITH_FCP, le: MAX_LE };
  const { data } = await session.transmit(command);
  const lifeCycle = parseLifeCycle(data);
  addTraceNote(session.trace, `Application life cycle ${lifeCycle ?? 'not reported'}`);
  return lifeCycle;
}

/** Leaves the application with `aid` selected. */
export async function readPinState(
  session: CardSession,
  aid: Uint8Array,
  pin: PinObject,
): Promise<PinState> {
  const lifeCycle = await readLifeCycle(session, aid);
  const state = await readSecretState(session, aid, pin);
  // Some cards also answer 6984 for a blocked PIN.
  const hasTransportStatus =
    TRANSPORT_STATUSES.includes(state.queryStatus) && state.counter?.triesLeft !== 0;
  return { ...state, isTransportPin: hasTransportStatus || declaresTransportState(pin, lifeCycle) };
}
