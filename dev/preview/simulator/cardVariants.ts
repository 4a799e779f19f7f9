import type { FakeCardVariant } from '@/test/fakes/FakeCard';
import { createEcKey } from '@/test/fakes/testKeys';

/** The main ways in which a real card may differ, by their label in the panel. */
export const CARD_VARIANTS: Record<string, Partial<FakeCardVariant>> = {
  Standard: {},
  'ECDSA signing key': { signingKey: createEcKey('brainpoolP256r1') },
  'Hash ends on the card': { signatureMethod: 'lastRoundOnCard' },
  'Internal authenticate': { signatureMethod: 'internalAuthenticate' },
  'Raw RSA': { signatureMethod: 'rawRsa' },
  'Other PIN commands': { changeForm: 'oldAndNew', unblockForm: 'resetThenChange' },
  'PIN for each signature': { userConsent: 'declared' },
  'PIN of 6 or more digits': { minPinLength: 6 },
  'Swapped certificates': { areCertificateFilesSwapped: true },
  'Second application': { signingApplication: 'eccEid' },
  'No certificate chain': { hasChain: false },
  'Not qualified': { isQualified: false },
  'No EF.CardAccess': { hasCardAccess: false },
  'CAN only': { pacePasswords: ['can'] },
  '192-byte reads': { maxReadLength: 192 },
  'JPEG photo': { photoFormat: 'jpeg' },
  'No photo or DG11': { photoFormat: 'none', hasDg11: false },
  'No personal data': { hasIcaoApplication: false },
  'Wrong signature': { signatureFault: 'wrongSignature' },
  Unsupported: { aodf: 'ambiguousPins' },
};
