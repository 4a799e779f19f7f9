export const OID = {
  // RFC 5280 §4.1.2.4
  commonName: '2.5.4.3',
  surname: '2.5.4.4',
  givenName: '2.5.4.42',

  // RFC 5754 §2.2 and §3, RFC 3279 §2.3
  sha256: '2.16.840.1.101.3.4.2.1',
  rsaEncryption: '1.2.840.113549.1.1.1',
  sha256WithRsaEncryption: '1.2.840.113549.1.1.11',
  ecPublicKey: '1.2.840.10045.2.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',

  // RFC 5652 §11, RFC 5035 §3
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',

  // ETSI EN 319 412-5 §4.2
  qcCompliance: '0.4.0.1862.1.1',
  qcSscd: '0.4.0.1862.1.4',
} as const;
