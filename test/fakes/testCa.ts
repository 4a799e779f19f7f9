/**
 * A certification authority for tests, shaped like the Ministry's: an RSA-3072 root, an RSA-3072
 * intermediate of about 1.8 KB, and holder certificates of about 2 KB. No certificate has a URL, so
 * no validator goes online for it.
 */
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { encodeBlock } from '@/core/cms/der';
import { OID } from '@/core/cms/oids';

import { INTERMEDIATE_KEY, ROOT_KEY, RSA_SIGNING_KEY, signDigest, type TestKey } from './testKeys';

export interface HolderCertificateOptions {
  /** Default: RSA_SIGNING_KEY. */
  key?: TestKey;
  /** An empty string omits the attribute. */
  givenName?: string;
  surname?: string;
  /** Default: `givenName` and `surname`. */
  commonName?: string;
  /** The subject's serialNumber attribute. */
  identificationNumber?: string;
  notBefore?: Date;
  notAfter?: Date;
  /** Default: nonRepudiation. An identity certificate has digitalSignature. */
  keyUsage?: 'nonRepudiation' | 'digitalSignature';
  /** Default: both for nonRepudiation, and none for digitalSignature. */
  qcStatements?: ('qcCompliance' | 'qcSscd')[];
}

type NameAttributes = [oid: string, value: string][];

interface Party {
  name: NameAttributes;
  key: TestKey;
}

const COUNTRY_OID = '2.5.4.6';
const ORGANIZATION_OID = '2.5.4.10';
const SERIAL_NUMBER_OID = '2.5.4.5';
const USER_NOTICE_OID = '1.3.6.1.5.5.7.2.2';
/** The arc that ITU-T X.660 reserves for examples. */
const EXAMPLE_POLICY_ARC = '2.999';

/** The first byte of KeyUsage, and its count of unused bits. */
const KEY_USAGE_BITS = {
  digitalSignature: { bits: 0x80, unusedBits: 7 },
  nonRepudiation: { bits: 0x40, unusedBits: 6 },
  keyCertSignAndCrlSign: { bits: 0x06, unusedBits: 1 },
};

const NOTICE =
  'This certificate comes from the Tapija test certification authority. ' +
  'Its private keys are public, so it identifies nobody and has no legal effect.';

const DEFAULT_VALIDITY = {
  notBefore: new Date('2020-01-01T00:00:00Z'),
  notAfter: new Date('2080-01-01T00:00:00Z'),
};
/** Validity dates use UTCTime before this year (RFC 5280 §4.1.2.5). */
const FIRST_GENERALIZED_TIME_YEAR = 2050;

function createAuthority(commonName: string, key: TestKey): Party {
  const name: NameAttributes = [
    [COUNTRY_OID, 'ME'],
    [ORGANIZATION_OID, 'Tapija test certification authority (not trusted)'],
    [OID.commonName, commonName],
  ];
  return { name, key };
}

const ROOT = createAuthority('Tapija Test Root CA', ROOT_KEY);
const INTERMEDIATE = createAuthority('Tapija Test CA1', INTERMEDIATE_KEY);

function createSequence(...value: asn1js.BaseBlock[]) {
  return new asn1js.Sequence({ value });
}

function createOid(value: string) {
  return new asn1js.ObjectIdentifier({ value });
}

function createName(attributes: NameAttributes) {
  const relativeNames = attributes
    .filter(([, value]) => value !== '')
    .map(([oid, value]) => {
      const isPrintable = oid === COUNTRY_OID || oid === SERIAL_NUMBER_OID;
      const text = new (isPrintable ? asn1js.PrintableString : asn1js.Utf8String)({ value });
      return new asn1js.Set({ value: [createSequence(createOid(oid), text)] });
    });
  return createSequence(...relativeNames);
}

function createTime(valueDate: Date) {
  return valueDate.getUTCFullYear() < FIRST_GENERALIZED_TIME_YEAR
    ? new asn1js.UTCTime({ valueDate })
    : new asn1js.GeneralizedTime({ valueDate });
}

function encodePublicKey(key: TestKey): Uint8Array {
  if (key.type === 'ec') return key.curve.ecdsa.getPublicKey(key.secretKey, false);
  const integers = [key.modulus, key.exponent].map((value) => asn1js.Integer.fromBigInt(value));
  return encodeBlock(createSequence(...integers));
}

function createPublicKeyInfo(key: TestKey) {
  const algorithm =
    key.type === 'rsa'
      ? createSequence(createOid(OID.rsaEncryption), new asn1js.Null())
      : createSequence(createOid(OID.ecPublicKey), createOid(key.curve.oid));
  return createSequence(algorithm, new asn1js.BitString({ valueHex: encodePublicKey(key) }));
}

function createExtension(extnID: string, value: asn1js.BaseBlock, critical = false) {
  return new pkijs.Extension({ extnID, critical, extnValue: value.toBER() }).toSchema();
}

function createKeyUsage(usage: keyof typeof KEY_USAGE_BITS) {
  const { bits, unusedBits } = KEY_USAGE_BITS[usage];
  const value = new asn1js.BitString({ valueHex: Uint8Array.of(bits), unusedBits });
  return createExtension(pkijs.id_KeyUsage, value, true);
}

/** Each policy adds about 175 bytes, in place of the URLs that make the Ministry's so large. */
function createPolicies(policyCount: number) {
  const notice = createSequence(new asn1js.Utf8String({ value: NOTICE }));
  const qualifiers = createSequence(createSequence(createOid(USER_NOTICE_OID), notice));
  const policies = Array.from({ length: policyCount }, (_, index) =>
    createSequence(createOid(`${EXAMPLE_POLICY_ARC}.${index}`), qualifiers),
  );
  return createExtension(pkijs.id_CertificatePolicies, createSequence(...policies));
}

function createKeyIdentifiers(subject: Party, issuer: Party) {
  const subjectKeyId = new asn1js.OctetString({ valueHex: sha1(encodePublicKey(subject.key)) });
  const keyIdentifier = new asn1js.OctetString({ valueHex: sha1(encodePublicKey(issuer.key)) });
  const authorityKeyId = new pkijs.AuthorityKeyIdentifier({ keyIdentifier }).toSchema();
  return [
    createExtension(pkijs.id_SubjectKeyIdentifier, subjectKeyId),
    createExtension(pkijs.id_AuthorityKeyIdentifier, authorityKeyId),
  ];
}

function createExplicitTag(tagNumber: number, value: asn1js.BaseBlock) {
  return new asn1js.Constructed({ idBlock: { tagClass: 3, tagNumber }, value: [value] });
}

function issueCertificate(
  subject: Party,
  issuer: Party,
  extensions: asn1js.BaseBlock[],
  validity = DEFAULT_VALIDITY,
): Uint8Array {
  const algorithm = createSequence(createOid(OID.sha256WithRsaEncryption), new asn1js.Null());
  const fields = [
    algorithm,
    createName(issuer.name),
    createSequence(createTime(validity.notBefore), createTime(validity.notAfter)),
    createName(subject.name),
    createPublicKeyInfo(subject.key),
    createExplicitTag(3, createSequence(...extensions, ...createKeyIdentifiers(subject, issuer))),
  ];
  // Derived from the content, so that different certificates have different serial numbers.
  const contentHash = sha256(encodeBlock(createSequence(...fields)));
  const serialNumber = Uint8Array.of(0x4d, ...contentHash.subarray(0, 11));
  const tbsCertificate = createSequence(
    createExplicitTag(0, new asn1js.Integer({ value: 2 })),
    new asn1js.Integer({ valueHex: serialNumber }),
    ...fields,
  );
  const signature = signDigest(issuer.key, sha256(encodeBlock(tbsCertificate)));
  return encodeBlock(
    createSequence(tbsCertificate, algorithm, new asn1js.BitString({ valueHex: signature })),
  );
}

const issuedCertificates = new Map<string, Uint8Array>();

/** Issuing takes an RSA-3072 signature, and tests create thousands of identical cards. */
function issueOnce(cacheKey: string, issue: () => Uint8Array): Uint8Array {
  const certificate = issuedCertificates.get(cacheKey) ?? issue();
  issuedCertificates.set(cacheKey, certificate);
  return certificate.slice();
}

function issueAuthorityCertificate(authority: Party, policyCount: number): Uint8Array {
  const constraints = new pkijs.BasicConstraints({ cA: true }).toSchema();
  return issueCertificate(authority, ROOT, [
    createExtension(pkijs.id_BasicConstraints, constraints, true),
    createKeyUsage('keyCertSignAndCrlSign'),
    createPolicies(policyCount),
  ]);
}

export function getRootCertificate(): Uint8Array {
  return issueOnce('root', () => issueAuthorityCertificate(ROOT, 1));
}

export function getIntermediateCertificate(): Uint8Array {
  return issueOnce('intermediate', () => issueAuthorityCertificate(INTERMEDIATE, 4));
}

/** Returns the DER of a certificate that the intermediate issues. */
export function issueHolderCertificate({
  key = RSA_SIGNING_KEY,
  givenName = 'Milica',
  surname = 'Petrović',
  commonName = `${givenName} ${surname}`,
  identificationNumber = '9000000001',
  notBefore = DEFAULT_VALIDITY.notBefore,
  notAfter = DEFAULT_VALIDITY.notAfter,
  keyUsage = 'nonRepudiation',
  qcStatements = keyUsage === 'nonRepudiation' ? ['qcCompliance', 'qcSscd'] : [],
}: HolderCertificateOptions = {}): Uint8Array {
  const name: NameAttributes = [
    [COUNTRY_OID, 'ME'],
    [SERIAL_NUMBER_OID, identificationNumber],
    [OID.surname, surname],
    [OID.givenName, givenName],
    [OID.commonName, commonName],
  ];
  const keyId = key.type === 'rsa' ? String(key.modulus) : [key.curve.oid, ...key.secretKey];
  const cacheKey = JSON.stringify([keyId, name, notBefore, notAfter, keyUsage, qcStatements]);

  return issueOnce(cacheKey, () => {
    const extensions = [createKeyUsage(keyUsage), createPolicies(6)];
    if (qcStatements.length > 0) {
      const statements = qcStatements.map((statement) => createSequence(createOid(OID[statement])));
      extensions.push(createExtension(pkijs.id_QCStatements, createSequence(...statements)));
    }
    return issueCertificate({ name, key }, INTERMEDIATE, extensions, { notBefore, notAfter });
  });
}

export function formatCertificatePem(der: Uint8Array): string {
  const lines = base64.encode(der).match(/.{1,64}/g) ?? [];
  return ['-----BEGIN CERTIFICATE-----', ...lines, '-----END CERTIFICATE-----', ''].join('\n');
}
