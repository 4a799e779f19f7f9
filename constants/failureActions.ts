import type { AppError, ErrorCode } from '@/core/errors';

export type FailureAction =
  | 'retry'
  | 'confirmLastTry'
  | 'chooseFile'
  | 'openNfcSettings'
  | 'editAccess'
  | 'enterDocumentDetails'
  | 'enterCan'
  | 'unblockPin'
  | 'activate'
  | 'checkStatus'
  | 'shareDiagnostics'
  | 'goHome';

const FAILURE_ACTIONS: Record<ErrorCode, FailureAction> = {
  notPdf: 'chooseFile',
  protected: 'chooseFile',
  tooLarge: 'chooseFile',
  certified: 'chooseFile',
  dynamicForm: 'chooseFile',
  damaged: 'chooseFile',
  nfcUnavailable: 'goHome',
  nfcDisabled: 'openNfcSettings',
  timeout: 'retry',
  cancelled: 'retry',
  cardRemoved: 'retry',
  communicationError: 'retry',
  accessMismatch: 'editAccess',
  mrzRequired: 'enterDocumentDetails',
  canRequired: 'enterCan',
  unsupportedCard: 'shareDiagnostics',
  wrongPin: 'retry',
  wrongPuk: 'retry',
  wrongActivationCode: 'retry',
  lastPinTry: 'confirmLastTry',
  lastPukTry: 'confirmLastTry',
  lastActivationTry: 'confirmLastTry',
  pinBlocked: 'unblockPin',
  pukBlocked: 'goHome',
  activationBlocked: 'goHome',
  verifyInterrupted: 'retry',
  changeInterrupted: 'checkStatus',
  newPinTooShort: 'retry',
  newPinRejected: 'retry',
  notActivated: 'activate',
  alreadyActivated: 'checkStatus',
  noSigningCertificate: 'goHome',
  certificateExpired: 'goHome',
  certificateNotYetValid: 'checkStatus',
  invalidSignature: 'shareDiagnostics',
  readFailed: 'chooseFile',
  writeFailed: 'retry',
  unexpected: 'retry',
};

/** The one main action of a failure. A wrong secret that leaves one try doubles as the warning. */
export function getFailureAction({ code, details }: AppError): FailureAction {
  const action = FAILURE_ACTIONS[code];
  return action === 'retry' && details.triesLeft === 1 ? 'confirmLastTry' : action;
}
