/** The chip from power-up to power loss: its secure channel and its command dispatch. */
import {
  CLA_SECURE_MESSAGING,
  Instruction,
  MAX_LE,
  Status,
  type Command,
  type Response,
} from '@/core/card/apdu';
import type { SecureChannel } from '@/core/card/secureChannel/secureMessaging';

import { createBacCommands } from './bacCommands';
import { createFileCommands } from './fileCommands';
import { encodeResponse, parseCommand, protectResponse, unprotectCommand } from './framing';
import { createPaceCommands } from './paceCommands';
import { createPinCommands } from './pinCommands';
import { respondWithStatus } from './response';
import { createSignatureCommands } from './signatureCommands';
import type { ChipContext, ReceivedCommand } from './types';

export interface Chip {
  processApdu(apdu: Uint8Array): Uint8Array;
  /** Part of the last response still waits for GET RESPONSE. */
  hasPendingResponse(): boolean;
}

type Handlers = Partial<Record<number, (command: ReceivedCommand) => Response>>;

const CHAIN_NOT_COMPLETED = 0x6883;
const SET_AT_FOR_PACE = 0xc1;

export function createChip(card: Omit<ChipContext, 'selection' | 'verifiedRoles'>): Chip {
  // iOS selects one of the listed applications before the app sends its first command.
  const selection = { application: 'generic' } as const;
  const context: ChipContext = { ...card, selection, verifiedRoles: new Set() };
  const { variant, log } = context;
  let channel: SecureChannel | undefined;
  let pendingResponse: Response | undefined;

  function setChannel(newChannel: SecureChannel | undefined): void {
    channel = newChannel;
    context.verifiedRoles.clear();
    context.selection.fileId = undefined;
  }

  const files = createFileCommands(context);
  const pace = createPaceCommands(context, setChannel);
  const bac = createBacCommands(context, setChannel);
  const pins = createPinCommands(context);
  const signatures = createSignatureCommands(context);

  const fileHandlers: Handlers = {
    [Instruction.select]: files.selectFile,
    [Instruction.readBinary]: files.readBinary,
    [Instruction.readBinaryOdd]: files.readBinary,
  };
  const plainHandlers: Handlers = {
    ...fileHandlers,
    [Instruction.manageSecurityEnvironment]: (command) =>
      command.p1 === SET_AT_FOR_PACE
        ? pace.setAuthenticationTemplate(command)
        : respondWithStatus(Status.securityStatusNotSatisfied),
    [Instruction.generalAuthenticate]: pace.generalAuthenticate,
    [Instruction.getChallenge]: () =>
      pace.hasStarted() ? respondWithStatus(CHAIN_NOT_COMPLETED) : bac.getChallenge(),
    [Instruction.externalAuthenticate]: bac.externalAuthenticate,
  };
  const protectedHandlers: Handlers = {
    ...fileHandlers,
    [Instruction.verify]: pins.verifySecret,
    [Instruction.changeReferenceData]: pins.changeReferenceData,
    [Instruction.resetRetryCounter]: pins.resetRetryCounter,
    [Instruction.getData]: pins.getData,
    [Instruction.manageSecurityEnvironment]: signatures.setEnvironment,
    [Instruction.performSecurityOperation]: signatures.performSecurityOperation,
    [Instruction.internalAuthenticate]: signatures.internalAuthenticate,
  };

  function executeCommand(command: ReceivedCommand): Response {
    log.commands.push(command);
    const overriddenStatus = variant.overrideStatus?.(command);
    if (overriddenStatus !== undefined) return respondWithStatus(overriddenStatus);

    const handle = (command.isProtected ? protectedHandlers : plainHandlers)[command.ins];
    if (!handle) {
      const needsChannel = command.ins in protectedHandlers;
      return respondWithStatus(
        needsChannel ? Status.securityStatusNotSatisfied : Status.instructionNotSupported,
      );
    }
    try {
      return handle(command);
    } catch {
      // A malformed object or an invalid point.
      return respondWithStatus(Status.incorrectData);
    }
  }

  function executeProtected(protectedCommand: Command): Response {
    const command = channel && unprotectCommand(channel, protectedCommand);
    if (!channel || !command) {
      setChannel(undefined);
      return respondWithStatus(Status.secureMessagingObjectIncorrect);
    }
    const response = executeCommand({ ...command, isProtected: true });
    const sw1 = response.status >> 8;
    if (variant.hasUnprotectedErrors && sw1 >= 0x64 && sw1 <= 0x6f) {
      setChannel(undefined);
      return response;
    }
    return protectResponse(channel, command.ins, response);
  }

  function respondToCommand(command: Command | undefined): Response {
    const remainder = pendingResponse;
    pendingResponse = undefined;
    if (!command) return respondWithStatus(Status.wrongLength);
    if ((command.cla ?? 0) & CLA_SECURE_MESSAGING) return executeProtected(command);
    if (command.ins === Instruction.getResponse && remainder) return remainder;

    // A plain command ends secure messaging (ICAO 9303-11 §9.8.3).
    if (channel) setChannel(undefined);
    return executeCommand({ ...command, isProtected: false });
  }

  return {
    processApdu(apdu) {
      const { data, status } = respondToCommand(parseCommand(apdu));
      if (data.length <= MAX_LE) return encodeResponse({ data, status });

      pendingResponse = { data: data.subarray(MAX_LE), status };
      const announcedLength = Math.min(pendingResponse.data.length, MAX_LE) % MAX_LE;
      return encodeResponse({ data: data.subarray(0, MAX_LE), status: 0x6100 | announcedLength });
    },
    hasPendingResponse: () => pendingResponse !== undefined,
  };
}
