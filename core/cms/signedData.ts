import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { CONTEXT_0, encodeBlock, encodeConstructed, SEQUENCE, SET, sortSetOf } from './der';
import { OID } from './oids';
import { createSignedAttributesEncoder } from './signedAttributes';
import type { Certificate, PublicKey } from './types';

/** Encodes the detached CAdES signatures of one signer. What they share is encoded once. */
export interface CmsEncoder {
  /** The length of the longest ContentInfo that `encodeContentInfo` can return. */
  maxLength: number;
  /** Returns the DER SET that the card signs. */
  encodeSignedAttributes(documentDigest: Uint8Array): Uint8Array;
  encodeContentInfo(signedAttributes: Uint8Array, signature: Uint8Array): Uint8Array;
}

/** SignerInfo holds the signed attributes as [0] IMPLICIT in place of SET (RFC 5652 §5.4). */
const SIGNED_ATTRIBUTES_TAG = 0xa0;

/** Two INTEGERs with a 2-byte header and a sign byte each, in a SEQUENCE with a 3-byte header. */
const MAX_ECDSA_DER_OVERHEAD = 9;

// These depend on no signer, so they are encoded at import rather than while the card is held.
const CONTENT_TYPE = encodeBlock(
  new asn1js.ObjectIdentifier({ value: pkijs.id_ContentType_SignedData }),
);
const VERSION = encodeBlock(new asn1js.Integer({ value: 1 }));
const DIGEST_ALGORITHM = encodeBlock(
  new pkijs.AlgorithmIdentifier({ algorithmId: OID.sha256 }).toSchema(),
);
const DETACHED_CONTENT = encodeBlock(
  new pkijs.EncapsulatedContentInfo({ eContentType: pkijs.id_ContentType_Data }).toSchema(),
);
const DIGEST_ALGORITHMS = encodeConstructed(SET, [DIGEST_ALGORITHM]);

function getMaxSignatureLength(publicKey: PublicKey): number {
  if (publicKey.type === 'rsa') return publicKey.modulusLength;
  // r and s together are no longer than the two coordinates of the uncompressed point.
  return publicKey.point.length - 1 + MAX_ECDSA_DER_OVERHEAD;
}

/** RSA takes NULL parameters and ECDSA none (RFC 5754 §3). */
function encodeSignatureAlgorithm(publicKey: PublicKey): Uint8Array {
  const algorithm =
    publicKey.type === 'rsa'
      ? { algorithmId: OID.sha256WithRsaEncryption, algorithmParams: new asn1js.Null() }
      : { algorithmId: OID.ecdsaWithSha256 };
  return encodeBlock(new pkijs.AlgorithmIdentifier(algorithm).toSchema());
}

function encodeIssuerAndSerialNumber({ issuerDer, serialNumber }: Certificate): Uint8Array {
  const serial = new asn1js.Integer({ valueHex: hexToBytes(serialNumber) });
  return encodeConstructed(SEQUENCE, [issuerDer, encodeBlock(serial)]);
}

/** `chain` holds the issuer certificates to embed beside `certificate`, and may be empty. */
export function createCmsEncoder(certificate: Certificate, chain: Certificate[]): CmsEncoder {
  const certificates = encodeConstructed(
    CONTEXT_0,
    sortSetOf([certificate, ...chain].map(({ der }) => der)),
  );
  const signerIdentifier = encodeIssuerAndSerialNumber(certificate);
  const signatureAlgorithm = encodeSignatureAlgorithm(certificate.publicKey);

  // RFC 5652 §3, §5.1 and §5.3
  function encodeContentInfo(signedAttributes: Uint8Array, signature: Uint8Array): Uint8Array {
    const signerInfo = encodeConstructed(SEQUENCE, [
      VERSION,
      signerIdentifier,
      DIGEST_ALGORITHM,
      signedAttributes.slice().fill(SIGNED_ATTRIBUTES_TAG, 0, 1),
      signatureAlgorithm,
      encodeBlock(new asn1js.OctetString({ valueHex: signature })),
    ]);
    const signedData = encodeConstructed(SEQUENCE, [
      VERSION,
      DIGEST_ALGORITHMS,
      DETACHED_CONTENT,
      certificates,
      encodeConstructed(SET, [signerInfo]),
    ]);
    return encodeConstructed(SEQUENCE, [CONTENT_TYPE, encodeConstructed(CONTEXT_0, [signedData])]);
  }

  const encodeSignedAttributes = createSignedAttributesEncoder(certificate);
  const longestContentInfo = encodeContentInfo(
    encodeSignedAttributes(new Uint8Array(sha256.outputLen)),
    new Uint8Array(getMaxSignatureLength(certificate.publicKey)),
  );
  return { maxLength: longestContentInfo.length, encodeSignedAttributes, encodeContentInfo };
}
