import { X509Certificate } from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { parseCertificate } from '@/core/cms/certificate';
import { CURVES } from '@/core/cms/curves';
import { AppError } from '@/core/errors';
import {
  getIntermediateCertificate,
  getRootCertificate,
  issueHolderCertificate,
  type HolderCertificateOptions,
} from '@/test/fakes/testCa';
import { createEcKey, RSA_SIGNING_KEY } from '@/test/fakes/testKeys';

function parseHolder(options?: HolderCertificateOptions) {
  return parseCertificate(issueHolderCertificate(options));
}

describe('parseCertificate', () => {
  it('reads the serial number that OpenSSL reads', () => {
    const der = issueHolderCertificate();
    expect(parseCertificate(der).serialNumber).toBe(new X509Certificate(der).serialNumber);
  });

  it('reads a UTCTime and a GeneralizedTime', () => {
    const validity = {
      notBefore: new Date('1999-12-31T23:59:59Z'),
      notAfter: new Date('2066-02-01T08:30:00Z'),
    };
    expect(parseHolder(validity)).toMatchObject(validity);
  });

  it('reads an RSA key', () => {
    const { modulus } = RSA_SIGNING_KEY;
    const expectedKey = { type: 'rsa', modulus, exponent: 65537n, modulusLength: 256 };
    expect(parseHolder().publicKey).toEqual(expectedKey);
  });

  it.each(CURVES)('reads a key on $name', ({ name, oid, ecdsa }) => {
    const key = createEcKey(name);
    const point = ecdsa.getPublicKey(key.secretKey, false);
    expect(parseHolder({ key }).publicKey).toEqual({ type: 'ec', curveOid: oid, point });
  });

  it('refuses a key on an unknown curve', () => {
    const key = createEcKey('P-256');
    const der = issueHolderCertificate({
      key: { ...key, curve: { ...key.curve, oid: '1.3.132.0.10' } },
    });
    expect(() => parseCertificate(der)).toThrow(
      expect.objectContaining({ code: 'unsupportedCard' }),
    );
  });

  it('links a certificate to its issuer by name', () => {
    const intermediate = parseCertificate(getIntermediateCertificate());
    expect(parseHolder().issuerDer).toEqual(intermediate.subjectDer);
  });

  it('tells a CA from a holder', () => {
    expect(parseCertificate(getRootCertificate()).isCa).toBe(true);
    expect(parseHolder().isCa).toBe(false);
  });

  it('tells the signing certificate from the identity certificate', () => {
    expect(parseHolder({ keyUsage: 'nonRepudiation' }).hasNonRepudiation).toBe(true);
    expect(parseHolder({ keyUsage: 'digitalSignature' }).hasNonRepudiation).toBe(false);
  });

  it.each<[HolderCertificateOptions['qcStatements'], boolean]>([
    [['qcCompliance', 'qcSscd'], true],
    [['qcCompliance'], false],
    [['qcSscd'], false],
    [[], false],
  ])('with the QC statements %j, sets isQualified to %s', (qcStatements, expected) => {
    expect(parseHolder({ qcStatements }).isQualified).toBe(expected);
  });

  it('drops the padding of a card file', () => {
    const der = issueHolderCertificate();
    expect(parseCertificate(concatBytes(der, new Uint8Array(100))).der).toEqual(der);
  });

  it('throws only unsupportedCard for a mutated or truncated certificate', () => {
    const der = issueHolderCertificate();
    const index = fc.nat(der.length - 1);
    const mutated = fc
      .tuple(index, fc.nat(255))
      .map(([offset, value]) => der.slice().fill(value, offset, offset + 1));
    const truncated = index.map((length) => der.slice(0, length));

    const isHandled = (bytes: Uint8Array) => {
      try {
        return parseCertificate(bytes).der.length > 0;
      } catch (error) {
        return error instanceof AppError && error.code === 'unsupportedCard';
      }
    };
    fc.assert(fc.property(fc.oneof(mutated, truncated), isHandled), { seed: 1, numRuns: 100 });
  });
});

describe('subjectName', () => {
  it('prefers the given name and surname to the common name', () => {
    const options = { givenName: 'Đorđe', surname: 'Šćepanović', commonName: 'DS Potpis' };
    expect(parseHolder(options).subjectName).toBe('Đorđe Šćepanović');
  });

  it('composes combining marks', () => {
    expect(parseHolder({ givenName: 'Ana', surname: 'Peric\u0301' }).subjectName).toBe('Ana Perić');
  });

  it.each([
    ['Ana Perić 0102990210005', 'Ana Perić'],
    ['0102990210005 Ana Perić', 'Ana Perić'],
    ['Ana Perić0102990210005', 'Ana Perić'],
    ['Ana Perić - 0102 990 210005', 'Ana Perić'],
    ['Ana Perić (JMB: 0102990210005)', 'Ana Perić'],
    ['Ana Perić PNOME-0102990210005', 'Ana Perić'],
    ['Ana Perić [T12AB5678]', 'Ana Perić'],
    ['PERIĆ,ANA,0102990210005', 'PERIĆ,ANA'],
    ['ANA 0102990210005 PERIĆ', 'ANA PERIĆ'],
    ['Ана Перић 0102990210005', 'Ана Перић'],
    ["Ana-Marija (Ana) D'Amico", "Ana-Marija (Ana) D'Amico"],
    ['0102990210005', ''],
  ])('shows the common name "%s" as "%s"', (commonName, expected) => {
    expect(parseHolder({ givenName: '', surname: '', commonName }).subjectName).toBe(expected);
  });
});
