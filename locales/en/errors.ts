export const errors = {
  notPdf: {
    title: 'This file is not a PDF',
    message:
      'Only PDF documents can be signed. Save or export the file as a PDF and choose it again.',
  },
  protected: {
    title: 'This PDF is protected and cannot be signed',
    message: 'Ask the sender for a copy without a password or editing restrictions.',
  },
  tooLarge: {
    title: 'This PDF is larger than {{maxFileSizeMib}}\u00a0MB',
    message: 'Compress it or scan it at a lower resolution, then choose it again.',
  },
  certified: {
    title: 'This PDF allows no more signatures',
    message:
      'Its author locked it, and a new signature would invalidate theirs. Ask for a copy that allows signing.',
  },
  dynamicForm: {
    title: 'This PDF is a dynamic form',
    message:
      'Its content cannot be shown here, so you would not see what you sign. Print it to a new PDF and choose that one.',
  },
  damaged: {
    title: 'This PDF is damaged',
    message: 'It may not have downloaded completely. Download or export it again.',
  },
  nfcUnavailable: {
    title: 'This phone has no NFC',
    message: 'Signing and card services need a phone with NFC to talk to your ID card.',
  },
  nfcDisabled: {
    title: 'NFC is off',
    message: 'Turn on NFC in your phone’s settings, then come back here.',
  },
  timeout: {
    title: 'Card not detected',
    message: 'Remove the phone’s case, put the card on a table and lay the phone on it.',
  },
  cancelled: {
    title: 'Cancelled',
    message: 'You stopped before the card had finished.',
  },
  cardRemoved: {
    title: 'Card removed',
    message: 'The card moved away too soon. Keep it still against the phone until the end.',
  },
  communicationError: {
    title: 'The connection to the card failed',
    message:
      'The card’s answer did not arrive intact. Lay the phone flat on the card and try again.',
  },
  accessMismatch: {
    title: 'Card access data does not match this card',
    message: 'Check the saved details against this card. No PIN try was used.',
  },
  mrzRequired: {
    title: 'This card needs its number and dates',
    message:
      'It does not accept the card access number. Enter the document number, date of birth and expiry date.',
  },
  canRequired: {
    title: 'This card needs its access number',
    message: 'Enter the 6-digit card access number (CAN) printed on the card.',
  },
  unsupportedCard: {
    title: 'This card is not supported',
    message:
      'Check that it is a Montenegrin ID card with a chip. If it is, a report helps us support it. The report has no PIN or personal data.',
  },
  wrongPin: {
    title: 'Wrong PIN',
    message: 'Check your PIN before you try again. The card blocks it when no tries are left.',
  },
  wrongPuk: {
    title: 'Wrong PUK',
    message: 'Check the PUK in the envelope that came with your card.',
  },
  wrongActivationCode: {
    title: 'Wrong activation code',
    message: 'Type the code exactly as it is in the envelope. Capital letters matter.',
  },
  lastPinTry: {
    title: 'Only 1 PIN try left',
    message: 'Your PIN was not sent. One more wrong PIN blocks it, and you will need your PUK.',
  },
  lastPukTry: {
    title: 'Only 1 PUK try left',
    message:
      'Your PUK was not sent. One more wrong PUK blocks the card, and only the Ministry of the Interior can help then.',
  },
  lastActivationTry: {
    title: 'Only 1 activation try left',
    message: 'Your code was not sent. One more wrong code blocks activation.',
  },
  pinBlocked: {
    title: 'PIN is blocked',
    message: 'A wrong PIN was entered too many times. Use your PUK to set a new one.',
  },
  pukBlocked: {
    title: 'Card is blocked',
    message: 'No PUK tries are left. Contact the card issuer, the Ministry of the Interior (MUP).',
  },
  activationBlocked: {
    title: 'Activation is blocked',
    message:
      'No tries are left for the activation code. Contact the card issuer, the Ministry of the Interior (MUP).',
  },
  verifyInterrupted: {
    title: 'Card removed during the check',
    message:
      'We do not know whether the card accepted your code. A wrong one may have used a try, so the tries are read again on the next tap.',
  },
  changeInterrupted: {
    title: 'Card removed during the change',
    message:
      'Either the old or the new PIN may now be the valid one. Remember both, and check the card’s status before you try one.',
  },
  newPinTooShort: {
    title: 'This card needs a longer PIN',
    message: 'The shortest PIN it accepts has {{minLength}} characters. Nothing was changed.',
  },
  newPinRejected: {
    title: 'The card refused the new PIN',
    message: 'Your PIN was not changed. Choose a longer or less predictable one.',
  },
  notActivated: {
    title: 'Certificates are not activated',
    message: 'Activate them once with the code from the envelope that came with your card.',
  },
  alreadyActivated: {
    title: 'This card is already activated',
    message: 'Nothing was changed. If you forgot your PIN, set a new one with your PUK.',
  },
  noSigningCertificate: {
    title: 'This card has no signing certificate',
    message:
      'Cards of minors are issued without one. The Ministry of the Interior (MUP) can tell you more.',
  },
  certificateExpired: {
    title: 'Your certificate has expired',
    message:
      'This card can no longer sign. Contact the Ministry of the Interior (MUP) for a new one.',
  },
  certificateNotYetValid: {
    title: 'Your certificate is not valid yet',
    message:
      'Check the date on your phone. Card status shows the day the certificate becomes valid.',
  },
  invalidSignature: {
    title: 'The card’s signature is not valid',
    message:
      'It did not match your certificate, so it was not saved. A report helps us find out why. It has no PIN or personal data.',
  },
  readFailed: {
    title: 'The file could not be read',
    message: 'Make sure it is downloaded to this phone, then choose it again.',
  },
  writeFailed: {
    title: 'The signed copy could not be saved',
    message:
      'Your phone may be out of storage. Free some space and try again. Your original is unchanged.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart the app.',
  },
};
