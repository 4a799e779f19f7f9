import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';

import { AppError } from '@/core/errors';
import { fromMrzBirthDate, fromMrzExpiryDate } from '@/core/mrz/dates';

import { createStatusError } from '../apdu';
import { readObjectFile } from '../files';
import {
  DataGroupFileId,
  parseFaceGroup,
  parseMrzGroup,
  parsePersonalDetails,
} from '../lds/dataGroups';
import { findPersonalNumber, ICAO_AID } from '../profile';
import type { CardSession } from '../session';
import type { CardIdentity } from '../types';

/** An MRZ date may have fillers for an unknown day or month, which gives an invalid Date. */
function formatDate(date: Date): string | undefined {
  return isValid(date) ? formatISO(date, { representation: 'date' }) : undefined;
}

/** Needs no PIN. `currentDate` decides the centuries of the MRZ dates. */
export async function readIdentity(session: CardSession, currentDate: Date): Promise<CardIdentity> {
  if (!(await session.selectApplication(ICAO_AID))) {
    throw new AppError('unsupportedCard', 'The card has no ICAO application');
  }
  const readOptionalGroup = async (fileId: Uint8Array) =>
    (await readObjectFile(session, fileId)).content;
  const dg1 = await readObjectFile(session, DataGroupFileId.mrz);
  // DG1 is mandatory (ICAO 9303-10 §4.7.1), so a refusal is no missing field.
  if (dg1.refusalStatus) throw createStatusError('Reading DG1', dg1.refusalStatus);
  const mrz = parseMrzGroup(dg1.content);
  const details = parsePersonalDetails(await readOptionalGroup(DataGroupFileId.personalDetails));
  const photo = parseFaceGroup(await readOptionalGroup(DataGroupFileId.face));

  return {
    generation: session.generation,
    givenNames: details.givenNames ?? mrz.givenNames,
    surname: details.surname ?? mrz.surname,
    personalNumber: findPersonalNumber(details.personalNumber, mrz.optionalData),
    documentNumber: mrz.documentNumber,
    birthDate: mrz.birthDate && formatDate(fromMrzBirthDate(mrz.birthDate, currentDate)),
    expiryDate: mrz.expiryDate && formatDate(fromMrzExpiryDate(mrz.expiryDate, currentDate)),
    photo,
  };
}
