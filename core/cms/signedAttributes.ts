import { sha256 } from '@noble/hashes/sha2.js';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { encodeBlock, encodeConstructed, SET, sortSetOf } from './der';
import { OID } from './oids';
import type { Certificate } from './types';

function encodeAttribute(type: string, value: asn1js.BaseBlock): Uint8Array {
  return encodeBlock(new pkijs.Attribute({ type, values: [value] }).toSchema());
}

const CONTENT_TYPE_ATTRIBUTE = encodeAttribute(
  OID.contentType,
  new asn1js.ObjectIdentifier({ value: pkijs.id_ContentType_Data }),
);

/**
 * SigningCertificateV2 of RFC 5035 §3. DER omits hashAlgorithm, whose default is SHA-256, and
 * ETSI EN 319 122-1 §6.3 advises against issuerSerial.
 */
function createSigningCertificateV2(certificate: Certificate): asn1js.Sequence {
  const certHash = new asn1js.OctetString({ valueHex: sha256(certificate.der) });
  const certId = new asn1js.Sequence({ value: [certHash] });
  return new asn1js.Sequence({ value: [new asn1js.Sequence({ value: [certId] })] });
}

/**
 * Returns a function from a document's digest to the DER SET that the card signs. PAdES forbids a
 * signing-time attribute: the time goes in the signature dictionary (ETSI EN 319 142-1 §6.3).
 */
export function createSignedAttributesEncoder(certificate: Certificate) {
  const constantAttributes = [
    CONTENT_TYPE_ATTRIBUTE,
    encodeAttribute(OID.signingCertificateV2, createSigningCertificateV2(certificate)),
  ];

  return (documentDigest: Uint8Array): Uint8Array => {
    const digest = new asn1js.OctetString({ valueHex: documentDigest });
    const attributes = [...constantAttributes, encodeAttribute(OID.messageDigest, digest)];
    return encodeConstructed(SET, sortSetOf(attributes));
  };
}
