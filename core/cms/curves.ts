import type { ECDSA } from '@noble/curves/abstract/weierstrass.js';
import { brainpoolP256r1, brainpoolP384r1, brainpoolP512r1 } from '@noble/curves/misc.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';

export interface Curve {
  name: string;
  /** The namedCurve of RFC 5480 §2.1.1.1 and RFC 5639 §4.1. */
  oid: string;
  /** The standardized domain parameter ID of ICAO 9303-11 §9.5.1. */
  parameterId: number;
  ecdsa: ECDSA;
}

export const CURVES = [
  { name: 'P-256', oid: '1.2.840.10045.3.1.7', parameterId: 12, ecdsa: p256 },
  { name: 'brainpoolP256r1', oid: '1.3.36.3.3.2.8.1.1.7', parameterId: 13, ecdsa: brainpoolP256r1 },
  { name: 'P-384', oid: '1.3.132.0.34', parameterId: 15, ecdsa: p384 },
  {
    name: 'brainpoolP384r1',
    oid: '1.3.36.3.3.2.8.1.1.11',
    parameterId: 16,
    ecdsa: brainpoolP384r1,
  },
  {
    name: 'brainpoolP512r1',
    oid: '1.3.36.3.3.2.8.1.1.13',
    parameterId: 17,
    ecdsa: brainpoolP512r1,
  },
  { name: 'P-521', oid: '1.3.132.0.35', parameterId: 18, ecdsa: p521 },
] as const satisfies readonly Curve[];

export type CurveName = (typeof CURVES)[number]['name'];

export function findCurveByOid(oid: string): Curve | undefined {
  return CURVES.find((curve) => curve.oid === oid);
}

export function findCurveByParameterId(parameterId: number): Curve | undefined {
  return CURVES.find((curve) => curve.parameterId === parameterId);
}
