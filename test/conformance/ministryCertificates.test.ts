import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as pkijs from 'pkijs';

import { parseCertificate } from '@/core/cms/certificate';
import { verifySignature } from '@/core/cms/verifySignature';

const conformanceDirectory = process.env.CONFORMANCE_DIRECTORY ?? '';
const describeWithVectors = conformanceDirectory ? describe : describe.skip;

const ROOT_FILE_NAME = 'mne_eid_root_ca.pem';

function readCertificate(fileName: string) {
  const reference = new X509Certificate(
    readFileSync(path.join(conformanceDirectory, 'vectors', fileName)),
  );
  return { reference, certificate: parseCertificate(new Uint8Array(reference.raw)) };
}

describeWithVectors.each([
  [ROOT_FILE_NAME, 'MNE eID Root CA'],
  ['mne_eid_ca1.pem', 'MNE eID CA1'],
])('%s', (fileName, subjectName) => {
  it('has the fields that OpenSSL reads', () => {
    const { certificate, reference } = readCertificate(fileName);
    expect(certificate).toMatchObject({
      subjectName,
      serialNumber: expect.stringMatching(`^(00)?${reference.serialNumber}$`),
      notBefore: new Date(reference.validFrom),
      notAfter: new Date(reference.validTo),
      publicKey: { type: 'rsa', modulusLength: 384 },
      isCa: true,
      hasNonRepudiation: false,
      isQualified: false,
    });
  });

  it('is issued and signed by the root', () => {
    const { certificate } = readCertificate(fileName);
    const root = readCertificate(ROOT_FILE_NAME).certificate;
    const { tbsView, signatureValue } = pkijs.Certificate.fromBER(certificate.der.slice());
    expect(certificate.issuerDer).toEqual(root.subjectDer);
    expect(verifySignature(root.publicKey, tbsView, signatureValue.valueBlock.valueHexView)).toBe(
      true,
    );
  });
});
