import { X509Certificate } from 'node:crypto';

import {
  formatCertificatePem,
  getIntermediateCertificate,
  getRootCertificate,
  issueHolderCertificate,
} from './testCa';

/** The length of the Ministry's "MNE eID CA1". */
const MINISTRY_INTERMEDIATE_LENGTH = 1824;

describe('test CA', () => {
  it.each([
    ['root', getRootCertificate(), getRootCertificate()],
    ['intermediate', getIntermediateCertificate(), getRootCertificate()],
    ['holder', issueHolderCertificate(), getIntermediateCertificate()],
  ])('issues a %s certificate that OpenSSL verifies', (_, subjectDer, issuerDer) => {
    const subject = new X509Certificate(formatCertificatePem(subjectDer));
    const issuer = new X509Certificate(issuerDer);
    expect(subject.checkIssued(issuer)).toBe(true);
    expect(subject.verify(issuer.publicKey)).toBe(true);
  });

  it("issues certificates at least as large as the Ministry's", () => {
    for (const der of [getIntermediateCertificate(), issueHolderCertificate()]) {
      expect(der.length).toBeGreaterThanOrEqual(MINISTRY_INTERMEDIATE_LENGTH);
    }
  });
});
