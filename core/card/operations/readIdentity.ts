import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';

import { AppError } from '@/core/errors';
import { fromMrzBirthDate, fromMrzExpiryDate } from '@/core/mrz/dates';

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
  const readDataGroup = async (fileId: Uint8Array) =>
    (await readObjectFile(session, fileId)).content;
  const mrz = parseMrzGroup(await readDataGroup(DataGroupFileId.mrz));
  const details = parsePersonalDetails(await readDataGroup(DataGroupFileId.personalDetails));
  const photo = parseFaceGroup(await readDataGroup(DataGroupFileId.face));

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
