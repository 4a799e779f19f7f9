import { numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { appendCheckDigit } from '@/core/card/secureChannel/password';
import { encodeTlv } from '@/core/card/tlv';

import { JPEG_2000_PORTRAIT, JPEG_PORTRAIT } from './portrait';
import type { FakeCardCredentials, FakeCardHolder, FakeCardVariant, Files } from './types';

const LINE_LENGTH = 30;
const DOCUMENT_NUMBER_LENGTH = 9;
/** The facial information and image information blocks of ISO 19794-5, left at "unspecified". */
const FACE_BLOCKS_LENGTH = 32;

export function getHolder({ holder }: FakeCardCredentials): FakeCardHolder {
  return { givenNames: 'Test', surname: 'Potpisnik', personalNumber: '0102990210005', ...holder };
}

function toMrzName(name: string): string {
  const latinName = name.toUpperCase().replace(/Đ/g, 'DJ').normalize('NFD');
  return latinName.replace(/[ -]/g, '<').replace(/[^A-Z<]/g, '');
}

/** The three TD1 lines on the back of the card. */
export function createMrzLines(credentials: FakeCardCredentials): string[] {
  const { givenNames, surname, personalNumber } = getHolder(credentials);
  const fitLine = (text: string, length = LINE_LENGTH) => text.padEnd(length, '<').slice(0, length);

  const number = appendCheckDigit(credentials.documentNumber.padEnd(DOCUMENT_NUMBER_LENGTH, '<'));
  // A long number continues in the optional data, after a filler in place of its check digit.
  const numberAndOptionalData =
    number.length > DOCUMENT_NUMBER_LENGTH + 1
      ? `${number.slice(0, DOCUMENT_NUMBER_LENGTH)}<${number.slice(DOCUMENT_NUMBER_LENGTH)}`
      : number + personalNumber;
  const upperLine = fitLine(`IDMNE${numberAndOptionalData}`);

  const birth = appendCheckDigit(credentials.birthDate);
  const expiry = appendCheckDigit(credentials.expiryDate);
  const compositeDigit = appendCheckDigit(upperLine.slice(5) + birth + expiry).slice(-1);
  const middleLine = fitLine(`${birth}M${expiry}MNE`, LINE_LENGTH - 1) + compositeDigit;
  return [upperLine, middleLine, fitLine(`${toMrzName(surname)}<<${toMrzName(givenNames)}`)];
}

function createDg2(image: Uint8Array): Uint8Array {
  const recordHeader = concatBytes(
    utf8ToBytes('FAC\u0000010\u0000'),
    numberToBytesBE(14 + FACE_BLOCKS_LENGTH + image.length, 4),
    numberToBytesBE(1, 2),
  );
  const template = encodeTlv(
    0x7f60,
    encodeTlv(0xa1, hexToBytes('8702010188020008')),
    encodeTlv(0x5f2e, recordHeader, new Uint8Array(FACE_BLOCKS_LENGTH), image),
  );
  return encodeTlv(0x75, encodeTlv(0x7f61, encodeTlv(0x02, 1), template));
}

function createDg11({ givenNames, surname, personalNumber }: FakeCardHolder): Uint8Array {
  return encodeTlv(
    0x6b,
    encodeTlv(0x5c, hexToBytes('5F0E5F10')),
    encodeTlv(0x5f0e, utf8ToBytes(`${surname}<<${givenNames}`.replace(/ /g, '<'))),
    encodeTlv(0x5f10, utf8ToBytes(personalNumber)),
  );
}

export function createLdsFiles(credentials: FakeCardCredentials, variant: FakeCardVariant): Files {
  const portraits = { jpeg: JPEG_PORTRAIT, jpeg2000: JPEG_2000_PORTRAIT, none: undefined };
  const image = variant.photo ?? portraits[variant.photoFormat];
  return {
    '0101': encodeTlv(0x61, encodeTlv(0x5f1f, utf8ToBytes(createMrzLines(credentials).join('')))),
    '0102': image && createDg2(image),
    '010B': variant.hasDg11 ? createDg11(getHolder(credentials)) : undefined,
  };
}
