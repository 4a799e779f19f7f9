import { verify, X509Certificate } from 'node:crypto';

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { parseCertificate } from '@/core/cms/certificate';
import { CURVES } from '@/core/cms/curves';
import { encodeBlock } from '@/core/cms/der';
import { OID } from '@/core/cms/oids';
import { createCmsEncoder } from '@/core/cms/signedData';
import {
  getIntermediateCertificate,
  getRootCertificate,
  issueHolderCertificate,
} from '@/test/fakes/testCa';
import { createEcKey, RSA_SIGNING_KEY, signDigest, type TestKey } from '@/test/fakes/testKeys';

const DOCUMENT_DIGEST = sha256(utf8ToBytes('document'));
const CHAIN = [getIntermediateCertificate(), getRootCertificate()].map(parseCertificate);

function createSignature(key: TestKey = RSA_SIGNING_KEY, chain = CHAIN) {
  const certificate = parseCertificate(issueHolderCertificate({ key }));
  const encoder = createCmsEncoder(certificate, chain);
  const signedAttributes = encoder.encodeSignedAttributes(DOCUMENT_DIGEST);
  const der = encoder.encodeContentInfo(
    signedAttributes,
    signDigest(key, sha256(signedAttributes)),
  );
  const signedData = new pkijs.SignedData({
    schema: pkijs.ContentInfo.fromBER(der.slice()).content,
  });
  const [signerInfo] = signedData.signerInfos;
  if (!signerInfo?.signedAttrs) throw new Error('Expected a SignerInfo with signed attributes');
  return { certificate, encoder, der, signedData, signerInfo, ...signerInfo.signedAttrs };
}

describe('signed attributes', () => {
  it('are content-type, message-digest and signing-certificate-v2, in DER order', () => {
    const types = createSignature().attributes.map(({ type }) => type);
    expect(types).toEqual([OID.contentType, OID.messageDigest, OID.signingCertificateV2]);
  });

  it('hold the digests of the document and of the certificate', () => {
    const { attributes, certificate } = createSignature();
    const values = attributes.map(({ values: [value] }) => bytesToHex(encodeBlock(value)));
    expect(values.slice(1)).toEqual([
      `0420${bytesToHex(DOCUMENT_DIGEST)}`,
      `3026302430220420${bytesToHex(sha256(certificate.der))}`,
    ]);
  });
});

describe('ContentInfo', () => {
  it.each([
    { key: RSA_SIGNING_KEY, algorithmId: OID.sha256WithRsaEncryption },
    { key: createEcKey('P-256'), algorithmId: OID.ecdsaWithSha256 },
  ])('holds a signature of type $key.type that OpenSSL verifies', ({ key, algorithmId }) => {
    const { certificate, signerInfo, encodedValue } = createSignature(key);
    const { publicKey } = new X509Certificate(certificate.der);
    const signature = signerInfo.signature.valueBlock.valueHexView;
    expect(signerInfo.signatureAlgorithm.algorithmId).toBe(algorithmId);
    expect(verify('sha256', new Uint8Array(encodedValue), publicKey, signature)).toBe(true);
  });

  it('is strict DER', () => {
    const { der } = createSignature();
    expect(asn1js.fromDER(der).offset).toBe(der.length);
  });

  it('is detached', () => {
    expect(createSignature().signedData.encapContentInfo.eContent).toBeUndefined();
  });

  it('identifies the signer by issuer and serial number', () => {
    const { certificate, signerInfo } = createSignature();
    const { issuer, serialNumber } = pkijs.Certificate.fromBER(certificate.der.slice());
    const expectedIdentifier = new pkijs.IssuerAndSerialNumber({ issuer, serialNumber });
    expect(signerInfo.sid.toString('hex')).toBe(expectedIdentifier.toString('hex'));
  });

  it('embeds the certificate and its chain unchanged', () => {
    const { der, certificate } = createSignature();
    for (const embedded of [certificate, ...CHAIN]) {
      expect(bytesToHex(der)).toContain(bytesToHex(embedded.der));
    }
  });

  it('embeds the certificate alone if the card has no chain', () => {
    expect(createSignature(RSA_SIGNING_KEY, []).signedData.certificates).toHaveLength(1);
  });
});

describe('maxLength', () => {
  it('is exact for RSA', () => {
    const { der, encoder } = createSignature();
    expect(encoder.maxLength).toBe(der.length);
  });

  it.each(CURVES)('covers the longest signature on $name', ({ name, ecdsa }) => {
    const { encoder } = createSignature(createEcKey(name));
    const maxScalar = ecdsa.Point.Fn.ORDER - 1n;
    const signature = new ecdsa.Signature(maxScalar, maxScalar).toBytes('der');
    const signedAttributes = encoder.encodeSignedAttributes(DOCUMENT_DIGEST);
    const { length } = encoder.encodeContentInfo(signedAttributes, signature);
    expect(length).toBeLessThanOrEqual(encoder.maxLength);
  });
});
