import NfcManager from 'react-native-nfc-manager';

import { AppError } from '@/core/errors';

/** The span from one `connect` to its `close`. A call keeps the session that it began in. */
export interface NfcSession {
  isCancelled: boolean;
}

export function throwIfCancelled(session: NfcSession): void {
  if (session.isCancelled) throw new AppError('cancelled', 'The NFC session was cancelled');
}

/** Rejects with the library's own error. */
export async function exchangeApdu(apdu: Uint8Array): Promise<Uint8Array> {
  return Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(apdu)));
}

export function createCardRemovedError(cause: unknown): AppError {
  return new AppError('cardRemoved', 'The card did not answer the APDU', { cause });
}
