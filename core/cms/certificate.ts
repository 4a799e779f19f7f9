import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { AppError, toAppError } from '@/core/errors';

import { findCurveByOid } from './curves';
import { OID } from './oids';
import { formatSubjectName } from './subjectName';
import type { Certificate, PublicKey } from './types';

/** Bit 1 of KeyUsage, counted from the most significant bit (RFC 5280 §4.2.1.3). */
const NON_REPUDIATION_MASK = 0x40;
const MIN_RSA_MODULUS_BITS = 1024;

function parsePublicKey({ algorithm, subjectPublicKey }: pkijs.PublicKeyInfo): PublicKey {
  const keyBytes = subjectPublicKey.valueBlock.valueHexView.slice();

  if (algorithm.algorithmId === OID.rsaEncryption) {
    const key = pkijs.RSAPublicKey.fromBER(keyBytes);
    const modulus = bytesToNumberBE(key.modulus.valueBlock.valueHexView);
    const exponent = bytesToNumberBE(key.publicExponent.valueBlock.valueHexView);
    const bitCount = bitLen(modulus);
    if (bitCount < MIN_RSA_MODULUS_BITS) {
      throw new AppError(
        'unsupportedCard',
        `RSA modulus has ${bitCount} bits, expected at least ${MIN_RSA_MODULUS_BITS}`,
      );
    }
    return { type: 'rsa', modulus, exponent, modulusLength: Math.ceil(bitCount / 8) };
  }

  const parameters: unknown = algorithm.algorithmParams;
  if (algorithm.algorithmId === OID.ecPublicKey && parameters instanceof asn1js.ObjectIdentifier) {
    const curveOid = parameters.getValue();
    const curve = findCurveByOid(curveOid);
    if (!curve) throw new AppError('unsupportedCard', `Unsupported curve ${curveOid}`);
    // Rejects a point that is not on the curve, and returns the uncompressed form.
    return { type: 'ec', curveOid, point: curve.ecdsa.Point.fromBytes(keyBytes).toBytes(false) };
  }

  throw new AppError('unsupportedCard', `Unsupported key algorithm ${algorithm.algorithmId}`);
}

function findExtensionValue(certificate: pkijs.Certificate, oid: string): unknown {
  return certificate.extensions?.find(({ extnID }) => extnID === oid)?.parsedValue;
}

function hasNonRepudiation(certificate: pkijs.Certificate): boolean {
  const keyUsage = findExtensionValue(certificate, pkijs.id_KeyUsage);
  if (!(keyUsage instanceof asn1js.BitString)) return false;
  const [firstByte = 0] = keyUsage.valueBlock.valueHexView;
  return (firstByte & NON_REPUDIATION_MASK) !== 0;
}

function isQualified(certificate: pkijs.Certificate): boolean {
  const statements = findExtensionValue(certificate, pkijs.id_QCStatements);
  if (!(statements instanceof pkijs.QCStatements)) return false;
  const ids = statements.values.map(({ id }) => id);
  return ids.includes(OID.qcCompliance) && ids.includes(OID.qcSscd);
}

function isCa(certificate: pkijs.Certificate): boolean {
  const constraints = findExtensionValue(certificate, pkijs.id_BasicConstraints);
  return constraints instanceof pkijs.BasicConstraints && constraints.cA;
}

/**
 * Parses the X.509 certificate at the start of `bytes`; the padding of a card file may follow it.
 * Throws unsupportedCard if it is malformed, or if `verifySignature` does not support its key.
 */
export function parseCertificate(bytes: Uint8Array): Certificate {
  try {
    // This runs while the card is held, so only the extensions that the app uses are decoded.
    const { offset: length, result } = asn1js.fromBER(bytes, { parseEmbedded: false });
    if (length === -1) throw new AppError('unsupportedCard', `Invalid DER: ${result.error}`);
    const certificate = new pkijs.Certificate({ schema: result });

    return {
      der: bytes.slice(0, length),
      subjectDer: new Uint8Array(certificate.subject.valueBeforeDecode),
      issuerDer: new Uint8Array(certificate.issuer.valueBeforeDecode),
      subjectName: formatSubjectName(certificate.subject),
      serialNumber: bytesToHex(certificate.serialNumber.valueBlock.valueHexView).toUpperCase(),
      notBefore: certificate.notBefore.value,
      notAfter: certificate.notAfter.value,
      publicKey: parsePublicKey(certificate.subjectPublicKeyInfo),
      isCa: isCa(certificate),
      hasNonRepudiation: hasNonRepudiation(certificate),
      isQualified: isQualified(certificate),
    };
  } catch (error) {
    throw toAppError(error, 'unsupportedCard');
  }
}
