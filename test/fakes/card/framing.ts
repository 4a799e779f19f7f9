/** The card's side of APDU coding and secure messaging. */
import { equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import {
  CLA_SECURE_MESSAGING,
  encodeHeader,
  MAX_LE,
  type Command,
  type Response,
} from '@/core/card/apdu';
import { addPadding } from '@/core/card/secureChannel/cipherSuites';
import {
  decodeCryptogram,
  encodeCryptogram,
  encodeMacObject,
  SecureMessagingTag,
  type SecureChannel,
} from '@/core/card/secureChannel/secureMessaging';
import { encodeTlv, findUnsigned } from '@/core/card/tlv';

const MAC_OBJECT_LENGTH = 10;

/** Returns undefined for anything but a short APDU. */
export function parseCommand(apdu: Uint8Array): Command | undefined {
  const [cla, ins, p1, p2, lengthByte] = apdu;
  if (ins === undefined || p1 === undefined || p2 === undefined) return undefined;
  const header = { cla, ins, p1, p2 };
  if (lengthByte === undefined) return header;
  if (apdu.length === 5) return { ...header, le: lengthByte || MAX_LE };

  const dataEnd = 5 + lengthByte;
  if (lengthByte === 0 || apdu.length < dataEnd || apdu.length > dataEnd + 1) return undefined;
  const le = apdu[dataEnd];
  return { ...header, data: apdu.slice(5, dataEnd), le: le === 0 ? MAX_LE : le };
}

export function encodeResponse({ data, status }: Response): Uint8Array {
  return concatBytes(data, numberToBytesBE(status, 2));
}

/** Returns undefined if the MAC is wrong. */
export function unprotectCommand(channel: SecureChannel, command: Command): Command | undefined {
  channel.sendSequenceCounter++;
  const { cla = 0, data: field = new Uint8Array() } = command;
  const objects = field.subarray(0, -MAC_OBJECT_LENGTH);
  const mac = encodeMacObject(channel, addPadding(channel.suite, encodeHeader(command)), objects);
  if (!equalBytes(field.subarray(objects.length), mac)) return undefined;

  const data = decodeCryptogram(channel, objects);
  const le = findUnsigned(objects, SecureMessagingTag.le);
  return {
    ...command,
    cla: cla & ~CLA_SECURE_MESSAGING,
    data: data.length > 0 ? data : undefined,
    le: le === 0 ? MAX_LE : le,
  };
}

export function protectResponse(channel: SecureChannel, ins: number, response: Response): Response {
  channel.sendSequenceCounter++;
  const objects = concatBytes(
    encodeCryptogram(channel, ins, response.data),
    encodeTlv(SecureMessagingTag.status, numberToBytesBE(response.status, 2)),
  );
  return { data: concatBytes(objects, encodeMacObject(channel, objects)), status: response.status };
}
