/** Chooses between PACE and BAC from the card's answers. A failed PACE never leads to BAC. */
import { clean } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import { createStatusError, Status, type Transmit } from '../apdu';
import { createSelectApplicationCommand, readObjectFile } from '../files';
import { DEFAULT_PACE_INFO, ICAO_AID, ROOT_AID } from '../profile';
import { addTraceNote, formatBytes, type CardTrace } from '../trace';
import type { AccessKey, CardGeneration } from '../types';
import { performBac } from './bac';
import { createSetAtCommand, performPace } from './pace';
import { parsePaceInfos, resolvePaceParameters, type PaceInfo } from './paceInfo';
import { encodePassword, PASSWORD_REFERENCE } from './password';
import type { SecureChannel } from './secureMessaging';

export interface ChannelOptions {
  accessKey: AccessKey;
  getRandomBytes(length: number): Uint8Array;
  trace: CardTrace;
}

interface EstablishedChannel {
  generation: CardGeneration;
  channel: SecureChannel;
}

const CARD_ACCESS_FILE_ID = Uint8Array.of(0x01, 0x1c);

async function readPaceInfos(transmit: Transmit, trace: CardTrace): Promise<PaceInfo[]> {
  const { content } = await readObjectFile({ transmit, trace }, CARD_ACCESS_FILE_ID);
  const infos = parsePaceInfos(content);
  for (const { oid, parameterId } of infos) {
    addTraceNote(trace, `PACEInfo oid=${formatBytes(oid)} parameterId=${parameterId ?? 'none'}`);
  }
  return infos;
}

/** Returns whether the card accepts MSE:SET AT in one of `forms`. It spends no try. */
async function selectPassword(
  transmit: Transmit,
  forms: PaceInfo[],
  kind: AccessKey['kind'],
): Promise<boolean> {
  for (const form of forms) {
    const { status } = await transmit(createSetAtCommand(form, PASSWORD_REFERENCE[kind]));
    if (status === Status.success) return true;
  }
  return false;
}

/** Returns undefined if the card has no PACE. */
async function tryPace(
  transmit: Transmit,
  password: Uint8Array,
  { accessKey, getRandomBytes, trace }: ChannelOptions,
): Promise<SecureChannel | undefined> {
  const declaredInfos = await readPaceInfos(transmit, trace);
  const infos = declaredInfos.length > 0 ? declaredInfos : [DEFAULT_PACE_INFO];
  const parameters = infos.map(resolvePaceParameters).find(Boolean);
  if (!parameters) throw new AppError('unsupportedCard', 'No declared PACE suite is supported');

  // The standard names the domain parameters only where they are ambiguous; a card may insist.
  const isUnambiguous = declaredInfos.length === 1 && parameters.parameterId !== undefined;
  const forms = isUnambiguous ? [{ oid: parameters.oid }, parameters] : [parameters];

  if (await selectPassword(transmit, forms, accessKey.kind)) {
    addTraceNote(trace, `PACE ${parameters.suite.name} ${parameters.curve.name} ${accessKey.kind}`);
    return performPace(transmit, parameters, password, getRandomBytes);
  }
  const otherKind = accessKey.kind === 'mrz' ? 'can' : 'mrz';
  if (await selectPassword(transmit, forms, otherKind)) {
    throw new AppError(`${otherKind}Required`, `PACE accepts only the ${otherKind} password`);
  }
  if (declaredInfos.length > 0) {
    throw new AppError('unsupportedCard', 'MSE:SET AT refuses the declared PACE suite');
  }
  return undefined;
}

export async function establishChannel(
  transmit: Transmit,
  options: ChannelOptions,
): Promise<EstablishedChannel> {
  // iOS preselects an application of its own choice. An old card may have no root application.
  await transmit(createSelectApplicationCommand(ROOT_AID));

  const password = encodePassword(options.accessKey);
  try {
    const channel = await tryPace(transmit, password, options);
    if (channel) return { generation: 'new', channel };

    const { status } = await transmit(createSelectApplicationCommand(ICAO_AID));
    if (status !== Status.success) throw createStatusError('SELECT of ICAO without PACE', status);
    if (options.accessKey.kind !== 'mrz') {
      throw new AppError('mrzRequired', 'BAC accepts only the mrz password');
    }
    addTraceNote(options.trace, 'BAC 3DES');
    const bacChannel = await performBac(transmit, password, options.getRandomBytes);
    return { generation: 'old', channel: bacChannel };
  } finally {
    clean(password);
  }
}
