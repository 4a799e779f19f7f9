/** SELECT and READ BINARY. */
import { equalBytes } from '@noble/curves/utils.js';

import { Instruction, Status, type Response } from '@/core/card/apdu';
import { ECC_EID_AID, GENERIC_AID, ICAO_AID, ROOT_AID } from '@/core/card/profile';
import { encodeTlv, findUnsigned } from '@/core/card/tlv';
import { formatBytes } from '@/core/card/trace';

import { createLdsFiles } from './ldsFiles';
import { createCardAccess } from './paceCommands';
import { createApplicationDirectory, createPkcs15Applications } from './pkcs15Files';
import { respondWithData, respondWithStatus } from './response';
import type { ApplicationName, ChipContext, Files, ReceivedCommand } from './types';

const APPLICATIONS: [ApplicationName, Uint8Array][] = [
  ['root', ROOT_AID],
  ['generic', GENERIC_AID],
  ['eccEid', ECC_EID_AID],
  ['icao', ICAO_AID],
];
const CARD_ACCESS_FILE_ID = '011C';
const NO_CURRENT_FILE = 0x6986;
const LIFE_CYCLE = { initialisation: 0x03, activated: 0x05 };
/** The tag and the longest length of the object that wraps an odd READ BINARY's data. */
const ODD_READ_OVERHEAD = 3;

function createFiles(context: ChipContext, application: ApplicationName): Files {
  if (application === 'icao') return createLdsFiles(context.credentials, context.variant);
  if (application !== 'root') return createPkcs15Applications(context)[application];
  return { [CARD_ACCESS_FILE_ID]: createCardAccess(context), '2F00': createApplicationDirectory() };
}

export function createFileCommands(context: ChipContext) {
  const { variant, state, log, selection } = context;
  const filesByApplication: Partial<Record<ApplicationName, Files>> = {};

  function getFile(fileId: string | undefined): Uint8Array | undefined {
    const { application } = selection;
    const files = (filesByApplication[application] ??= createFiles(context, application));
    return files[fileId ?? ''];
  }

  function selectApplication(aid: Uint8Array, isFcpRequested: boolean): Response {
    const [name] = APPLICATIONS.find(([, candidate]) => equalBytes(candidate, aid)) ?? [];
    if (!name || (name === 'icao' && !variant.hasIcaoApplication)) {
      return respondWithStatus(Status.fileNotFound);
    }
    if (name !== selection.application) context.verifiedRoles.clear();
    selection.application = name;
    selection.fileId = undefined;
    if (!isFcpRequested) return respondWithData();

    const isInTransport =
      name === variant.signingApplication &&
      state.certificateState === 'notActivated' &&
      variant.transportMark === 'lifeCycle';
    const lifeCycle = isInTransport ? LIFE_CYCLE.initialisation : LIFE_CYCLE.activated;
    const fields = [encodeTlv(0x82, 0x38), encodeTlv(0x84, aid), encodeTlv(0x8a, lifeCycle)];
    return respondWithData(encodeTlv(0x62, ...fields));
  }

  function selectFile({ p1, p2, data = new Uint8Array(), le }: ReceivedCommand): Response {
    if (p2 === 0x0c && le !== undefined) return respondWithStatus(Status.wrongLength);
    if (p1 === 0x04) return selectApplication(data, p2 === 0x04);
    if (p1 !== 0x02 || p2 !== 0x0c) return respondWithStatus(Status.incorrectParameters);

    if (!getFile(formatBytes(data))) return respondWithStatus(Status.fileNotFound);
    selection.fileId = formatBytes(data);
    return respondWithData();
  }

  function readBinary({ ins, p1, p2, data, le, isProtected }: ReceivedCommand): Response {
    const file = getFile(selection.fileId);
    const isOdd = ins === Instruction.readBinaryOdd;
    const offset = isOdd ? findUnsigned(data, 0x54) : (p1 << 8) | p2;
    if (!file) return respondWithStatus(NO_CURRENT_FILE);
    if (!isProtected && selection.fileId !== CARD_ACCESS_FILE_ID) {
      return respondWithStatus(Status.securityStatusNotSatisfied);
    }
    // Bit 8 of P1 announces a short file identifier, and this card has none.
    if (offset === undefined || p1 >= 0x80) return respondWithStatus(Status.incorrectParameters);
    if (le === undefined || le > variant.maxReadLength)
      return respondWithStatus(Status.wrongLength);
    if (offset >= file.length) return respondWithStatus(Status.offsetOutOfRange);

    const length = isOdd ? le - ODD_READ_OVERHEAD : le;
    const bytes = file.subarray(offset, offset + length);
    const isShort = bytes.length < length;
    if (isShort && variant.shortReadStatus === '6Cxx' && !isOdd) {
      return respondWithStatus(0x6c00 | bytes.length);
    }
    log.reads.push(`${selection.application}/${selection.fileId}@${offset}`);
    return {
      data: isOdd ? encodeTlv(0x53, bytes) : bytes,
      status: isShort && variant.shortReadStatus === '6282' ? Status.endOfFile : Status.success,
    };
  }

  return { selectFile, readBinary };
}
