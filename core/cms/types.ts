export type PublicKey =
  | { type: 'rsa'; modulus: bigint; exponent: bigint; modulusLength: number }
  | { type: 'ec'; curveOid: string; point: Uint8Array };

/** The fields of an X.509 certificate that the app uses. */
export interface Certificate {
  der: Uint8Array;
  subjectDer: Uint8Array;
  issuerDer: Uint8Array;
  /** The holder's name for display, without any personal or identification number. */
  subjectName: string;
  /** The content octets of the serialNumber INTEGER, in upper-case hex. */
  serialNumber: string;
  notBefore: Date;
  notAfter: Date;
  publicKey: PublicKey;
  isCa: boolean;
  hasNonRepudiation: boolean;
  /** The QC statements include both QcCompliance and QcSSCD (ETSI EN 319 412-5 §4.2). */
  isQualified: boolean;
}
