/** Finds the qualified signing key, its certificate and the issuer certificates. */
import { equalBytes } from '@noble/curves/utils.js';

import { parseCertificate } from '@/core/cms/certificate';
import type { Certificate } from '@/core/cms/types';
import { AppError } from '@/core/errors';

import { readObjectFile } from '../files';
import { toApplicationFileId } from '../profile';
import type { CardSession } from '../session';
import { addTraceNote } from '../trace';
import {
  listApplications,
  reselectApplication,
  toRefusalError,
  type Application,
  type ApplicationLoader,
} from './applications';
import type { CertificateObject, PrivateKeyObject } from './objects';

export interface SigningKey {
  application: Application;
  key: PrivateKeyObject;
  certificate: Certificate;
  /** All applications of the card; those read so far are cached. */
  applicationLoaders: ApplicationLoader[];
}

/** Returns undefined if the file is absent or empty. */
async function readCertificate(
  session: CardSession,
  { aid }: Application,
  { path }: CertificateObject,
): Promise<Certificate | undefined> {
  await reselectApplication(session, aid);
  const fileId = toApplicationFileId(path.path);
  const file = await readObjectFile(session, fileId, path);
  const error = toRefusalError('a certificate', file);
  if (error) throw error;
  return file.content.length > 0 ? parseCertificate(file.content) : undefined;
}

/** Resolves undefined, and adds the error to `errors`, if `read` meets unsupported data. */
async function skipUnsupported<Value>(
  session: CardSession,
  read: Promise<Value | undefined>,
  errors: AppError[] = [],
): Promise<Value | undefined> {
  try {
    return await read;
  } catch (error) {
    if (!(error instanceof AppError) || error.code !== 'unsupportedCard') throw error;
    addTraceNote(session.trace, `Skipped: ${error.message}`);
    errors.push(error);
    return undefined;
  }
}

/** The declared usage only orders the search, which saves reading the identity certificate. */
function listKeyCertificates({ privateKeys, certificates }: Application) {
  return [...privateKeys]
    .sort((first, second) => Number(second.hasNonRepudiation) - Number(first.hasNonRepudiation))
    .flatMap((key) =>
      certificates.filter(({ id }) => id === key.id).map((object) => ({ key, object })),
    );
}

/**
 * Returns the key whose certificate has keyUsage nonRepudiation, preferring a qualified one, and
 * undefined if the card has none. An unreadable application or certificate is an error unless a
 * qualified key is found, because it could hold that key.
 */
export async function findSigningKey(session: CardSession): Promise<SigningKey | undefined> {
  const applicationLoaders = await listApplications(session);
  let unqualifiedKey: SigningKey | undefined;
  let hasApplication = false;
  let certificatesError: AppError | undefined;
  const errors: AppError[] = [];

  for (const loadApplication of applicationLoaders) {
    const application = await skipUnsupported(session, loadApplication(), errors);
    if (!application) continue;
    hasApplication = true;
    certificatesError ??= application.certificatesError;

    for (const { key, object } of listKeyCertificates(application)) {
      const reading = readCertificate(session, application, object);
      const certificate = await skipUnsupported(session, reading, errors);
      if (!certificate?.hasNonRepudiation || certificate.isCa) continue;
      const signingKey = { application, key, certificate, applicationLoaders };
      if (certificate.isQualified) return signingKey;
      unqualifiedKey ??= signingKey;
    }
  }
  if (errors[0]) throw errors[0];
  if (!unqualifiedKey && certificatesError) throw certificatesError;
  if (!hasApplication) throw new AppError('unsupportedCard', 'No PKCS#15 application is readable');
  return unqualifiedKey;
}

export async function requireSigningKey(session: CardSession): Promise<SigningKey> {
  const signingKey = await findSigningKey(session);
  if (!signingKey) {
    throw new AppError('noSigningCertificate', 'No certificate has keyUsage nonRepudiation');
  }
  return signingKey;
}

function isIssuedBy(certificate: Certificate, issuer: Certificate): boolean {
  return issuer.isCa && equalBytes(certificate.issuerDer, issuer.subjectDer);
}

/** Returns the issuers of `certificate` among `candidates`, nearest first. */
function buildChain(certificate: Certificate, candidates: Certificate[]): Certificate[] {
  if (isIssuedBy(certificate, certificate)) return [];
  const issuer = candidates.find((candidate) => isIssuedBy(certificate, candidate));
  if (!issuer) return [];
  const remainingCandidates = candidates.filter((candidate) => candidate !== issuer);
  return [issuer, ...buildChain(issuer, remainingCandidates)];
}

/** Returns as much of the chain as the card holds: a missing issuer does not stop signing. */
export async function readChain(
  session: CardSession,
  { certificate, applicationLoaders }: SigningKey,
): Promise<Certificate[]> {
  const candidates: Certificate[] = [];
  for (const loadApplication of applicationLoaders) {
    const application = await skipUnsupported(session, loadApplication());
    if (!application) continue;

    for (const object of application.certificates) {
      if (application.privateKeys.some(({ id }) => id === object.id)) continue;
      const issuer = await skipUnsupported(session, readCertificate(session, application, object));
      if (issuer) candidates.push(issuer);

      const chain = buildChain(certificate, candidates);
      if (chain.some((link) => isIssuedBy(link, link))) return chain;
    }
  }
  return buildChain(certificate, candidates);
}
