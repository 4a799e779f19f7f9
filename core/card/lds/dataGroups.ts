/** DG1, DG2 and DG11 of the logical data structure (ICAO 9303-10 §4.7). */
import { hexToBytes } from '@noble/hashes/utils.js';
import { parse } from 'mrz';

import { findValue } from '../tlv';
import type { CardPhoto } from '../types';

interface HolderName {
  surname?: string;
  givenNames?: string;
}

/** Dates are YYMMDD. */
interface MrzData extends HolderName {
  documentNumber?: string;
  birthDate?: string;
  expiryDate?: string;
  optionalData?: string;
}

interface PersonalDetails extends HolderName {
  personalNumber?: string;
}

export const DataGroupFileId = {
  mrz: Uint8Array.of(0x01, 0x01),
  face: Uint8Array.of(0x01, 0x02),
  personalDetails: Uint8Array.of(0x01, 0x0b),
};

const LdsTag = {
  dg1: 0x61,
  mrz: 0x5f1f,
  dg2: 0x75,
  biometricGroup: 0x7f61,
  biometricTemplate: 0x7f60,
  /** ISO 19794-5. */
  biometricData: 0x5f2e,
  /** ISO 39794-5. */
  constructedBiometricData: 0x7f2e,
  dg11: 0x6b,
  fullName: 0x5f0e,
  personalNumber: 0x5f10,
} as const;

/** TD1, TD2 and TD3. */
const LINE_LENGTH_BY_MRZ_LENGTH: Partial<Record<number, number>> = { 90: 30, 72: 36, 88: 44 };

const IMAGE_SIGNATURES = [
  { format: 'jpeg', signature: hexToBytes('FFD8FF') },
  { format: 'jpeg2000', signature: hexToBytes('0000000C6A502020') },
  // A codestream without the JP2 container.
  { format: 'jpeg2000', signature: hexToBytes('FF4FFF51') },
] as const;

function findText(dataGroup: Uint8Array, ...tags: number[]): string | undefined {
  const value = findValue(dataGroup, ...tags);
  return value && new TextDecoder().decode(value);
}

function replaceFillers(field: string | null | undefined): string | undefined {
  return field?.replace(/[<\s]+/g, ' ').trim() || undefined;
}

export function parseMrzGroup(dg1: Uint8Array): MrzData {
  const text = findText(dg1, LdsTag.dg1, LdsTag.mrz) ?? '';
  const lineLength = LINE_LENGTH_BY_MRZ_LENGTH[text.length];
  if (!lineLength || /[^A-Z0-9<]/.test(text)) return {};

  const { fields } = parse(text.match(new RegExp(`.{${lineLength}}`, 'g')) ?? []);
  return {
    surname: replaceFillers(fields.lastName),
    givenNames: replaceFillers(fields.firstName),
    documentNumber: replaceFillers(fields.documentNumber),
    birthDate: fields.birthDate ?? undefined,
    expiryDate: fields.expirationDate ?? undefined,
    optionalData: replaceFillers(fields.optional1),
  };
}

/** A name without the << separator cannot be split, so it is left out. */
export function parsePersonalDetails(dg11: Uint8Array): PersonalDetails {
  const fullName = findText(dg11, LdsTag.dg11, LdsTag.fullName) ?? '';
  const [, surname, givenNames] = /^(.*?)<<(.*)$/.exec(fullName) ?? [];
  return {
    surname: replaceFillers(surname),
    givenNames: replaceFillers(givenNames),
    personalNumber: replaceFillers(findText(dg11, LdsTag.dg11, LdsTag.personalNumber)),
  };
}

/** Finds the image by its signature, which serves both encodings of the biometric data. */
export function parseFaceGroup(dg2: Uint8Array): CardPhoto | undefined {
  const template = findValue(dg2, LdsTag.dg2, LdsTag.biometricGroup, LdsTag.biometricTemplate);
  const record =
    findValue(template, LdsTag.biometricData) ??
    findValue(template, LdsTag.constructedBiometricData) ??
    new Uint8Array();

  for (let offset = 0; offset < record.length; offset++) {
    const match = IMAGE_SIGNATURES.find(({ signature }) =>
      signature.every((byte, index) => record[offset + index] === byte),
    );
    if (match) return { format: match.format, bytes: record.subarray(offset) };
  }
  return undefined;
}
