/** Finds the qualified signing key, its certificate and the issuer certificates. */
import { equalBytes } from '@noble/curves/utils.js';

import { parseCertificate } from '@/core/cms/certificate';
import type { Certificate } from '@/core/cms/types';
import { AppError } from '@/core/errors';

import { createStatusError, Status } from '../apdu';
import { readObjectFile } from '../files';
import { toApplicationFileId } from '../profile';
import type { CardSession } from '../session';
import { addTraceNote } from '../trace';
import {
  listApplications,
  reselectApplication,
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
  const { content, refusalStatus } = await readObjectFile(session, fileId, path);
  if (refusalStatus && refusalStatus !== Status.fileNotFound) {
    throw createStatusError('Reading a certificate', refusalStatus);
  }
  return content.length > 0 ? parseCertificate(content) : undefined;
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
 * undefined if the card has none.
 */
export async function findSigningKey(session: CardSession): Promise<SigningKey | undefined> {
  const applicationLoaders = await listApplications(session);
  let unqualifiedKey: SigningKey | undefined;
  let hasApplication = false;

  for (const loadApplication of applicationLoaders) {
    const application = await loadApplication();
    if (!application) continue;
    hasApplication = true;

    for (const { key, object } of listKeyCertificates(application)) {
      const certificate = await readCertificate(session, application, object);
      if (!certificate?.hasNonRepudiation || certificate.isCa) continue;
      const signingKey = { application, key, certificate, applicationLoaders };
      if (certificate.isQualified) return signingKey;
      unqualifiedKey ??= signingKey;
    }
  }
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

/** Resolves undefined if `read` meets data that this app cannot use. */
async function skipUnsupported<Value>(session: CardSession, read: Promise<Value | undefined>) {
  try {
    return await read;
  } catch (error) {
    if (!(error instanceof AppError) || error.code !== 'unsupportedCard') throw error;
    addTraceNote(session.trace, `Skipped in the chain: ${error.message}`);
    return undefined;
  }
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
