/** Reads the PKCS#15 applications of a card, each on demand and only once. */
import { equalBytes } from '@noble/curves/utils.js';

import { AppError } from '@/core/errors';

import { createStatusError, formatHex, Status } from '../apdu';
import { readObjectListFile, type FileResult } from '../files';
import { ICAO_AID, KNOWN_PKCS15_AIDS, ROOT_AID, toApplicationFileId } from '../profile';
import type { CardSession } from '../session';
import { addTraceNote, formatBytes } from '../trace';
import {
  parseApplicationDirectory,
  parseObjectDirectory,
  type ApplicationEntry,
  type FilePath,
} from './directory';
import {
  parseAuthenticationObjects,
  parseCertificateObjects,
  parsePrivateKeys,
  type AuthenticationObject,
  type CertificateObject,
  type PrivateKeyObject,
} from './objects';

export interface Application {
  aid: Uint8Array;
  privateKeys: PrivateKeyObject[];
  certificates: CertificateObject[];
  authenticationObjects: AuthenticationObject[];
  /** Set if the card refused a CDF, so that `certificates` may be incomplete. */
  certificatesError?: AppError;
}

/** Resolves undefined if the card has no such application, or if it has no ODF. */
export type ApplicationLoader = () => Promise<Application | undefined>;

const DIR_FILE_ID = Uint8Array.of(0x2f, 0x00);
const DEFAULT_ODF_PATH: FilePath = { path: Uint8Array.of(0x50, 0x31) };

/** For an application that the card has selected before, so that a refusal is a fault. */
export async function reselectApplication(session: CardSession, aid: Uint8Array): Promise<void> {
  if (!(await session.selectApplication(aid))) {
    throw new AppError('unsupportedCard', `SELECT of ${formatBytes(aid)} failed the second time`);
  }
}

/** Returns undefined if the file was read, or if the card has no such file. */
export function toRefusalError(
  fileName: string,
  { refusalStatus }: FileResult,
): AppError | undefined {
  return refusalStatus && refusalStatus !== Status.fileNotFound
    ? createStatusError(`Reading ${fileName}`, refusalStatus)
    : undefined;
}

function readDirectoryFile(session: CardSession, filePath: FilePath) {
  return readObjectListFile(session, toApplicationFileId(filePath.path), filePath);
}

/** Skipping an unreadable file could make another PIN look like the only one. */
async function readObjects<Entry>(
  session: CardSession,
  paths: FilePath[],
  parse: (content: Uint8Array) => Entry[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const path of paths) {
    const { content, refusalStatus } = await readDirectoryFile(session, path);
    if (refusalStatus) throw createStatusError('Reading a PKCS#15 directory file', refusalStatus);
    entries.push(...parse(content));
  }
  return entries;
}

/** One byte relates the entries of a report; a whole ID could identify the card. */
function abbreviateId(id: string | undefined): string {
  return id?.slice(-2) ?? 'none';
}

function describeKey(key: PrivateKeyObject): string {
  const reference = key.reference === undefined ? 'none' : formatHex(key.reference);
  return (
    `Key ${key.type} reference=${reference} authId=${abbreviateId(key.authId)} ` +
    `nonRepudiation=${key.hasNonRepudiation} userConsent=${key.needsUserConsent}`
  );
}

function describeAuthenticationObject(object: AuthenticationObject): string {
  const authId = `authId=${abbreviateId(object.authId)}`;
  if (object.kind === 'other') return `Authentication object ${authId}, not a PIN`;
  const flags = Object.entries(object.flags).flatMap(([name, isSet]) => (isSet ? name : []));
  return (
    `PIN reference=${formatHex(object.reference)} ${authId} ` +
    `unblockedBy=${abbreviateId(object.unblockingAuthId)} text=${object.isText} ` +
    `lengths=${object.minLength}..${object.maxLength ?? ''} flags=${flags.join(',')}`
  );
}

async function readApplication(
  session: CardSession,
  { aid, odfPath = DEFAULT_ODF_PATH }: ApplicationEntry,
): Promise<Application | undefined> {
  if (!(await session.selectApplication(aid))) return undefined;
  const odf = await readDirectoryFile(session, odfPath);
  const odfError = toRefusalError('the ODF', odf);
  if (odfError) throw odfError;
  if (odf.refusalStatus) return undefined;

  const directory = parseObjectDirectory(odf.content);
  const privateKeys = await readObjects(session, directory.privateKeys, parsePrivateKeys);
  const authenticationObjects = await readObjects(
    session,
    directory.authenticationObjects,
    parseAuthenticationObjects,
  );
  const notes = [
    ...privateKeys.map(describeKey),
    ...authenticationObjects.map(describeAuthenticationObject),
  ];
  for (const note of notes) addTraceNote(session.trace, note);

  const certificates: CertificateObject[] = [];
  let certificatesError: AppError | undefined;
  for (const path of directory.certificates) {
    // An unreadable CDF of CA certificates must not stop signing.
    const cdf = await readDirectoryFile(session, path);
    certificatesError ??= toRefusalError('a CDF', cdf);
    certificates.push(...parseCertificateObjects(cdf.content));
  }
  return { aid, privateKeys, certificates, authenticationObjects, certificatesError };
}

/** Lists the applications of EF.DIR, followed by the known ones that it omits. */
export async function listApplications(session: CardSession): Promise<ApplicationLoader[]> {
  const hasRoot = await session.selectApplication(ROOT_AID);
  const listedEntries = hasRoot
    ? parseApplicationDirectory((await readObjectListFile(session, DIR_FILE_ID)).content)
    : [];
  const entries = [...listedEntries, ...KNOWN_PKCS15_AIDS.map((aid) => ({ aid }))];

  return entries
    .filter(({ aid }, index) => entries.findIndex((entry) => equalBytes(entry.aid, aid)) === index)
    .filter(({ aid }) => !equalBytes(aid, ICAO_AID))
    .map((entry) => {
      let application: ReturnType<ApplicationLoader> | undefined;
      return () => (application ??= readApplication(session, entry));
    });
}
