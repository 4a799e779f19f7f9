import type { CardIdentity, CardStatus, PinUpdate } from '@/core/card/types';
import type { AppError } from '@/core/errors';

export type CardStep =
  | 'connecting'
  | 'secureChannel'
  | 'verifyingPin'
  | 'signing'
  | 'saving'
  | 'reading'
  | 'updatingPin';

export interface CardProgress {
  step: CardStep;
  /** Set while signing; `fileNumber` counts from 1. */
  fileNumber?: number;
  fileCount?: number;
}

/** How a screen observes and cancels one card operation. */
export interface TapOptions {
  signal: AbortSignal;
  onProgress(progress: CardProgress): void;
  /** Texts for the system NFC sheet, which covers the app's own on iOS. */
  getProgressMessage(progress: CardProgress): string;
  getErrorMessage(error: AppError): string;
}

/** `photoUri` is a data URI that an Image can show. */
export type CardReading = Omit<CardIdentity, 'photo'> & { photoUri?: string };

/**
 * Each method is one tap, and rejects with AppError. The caller owns the secrets and wipes them.
 * Steps: connecting, secureChannel, then reading, or verifyingPin and updatingPin.
 */
export interface CardService {
  readCard(options: TapOptions): Promise<CardReading>;
  readStatus(options: TapOptions): Promise<CardStatus>;
  activateCertificates(update: PinUpdate, options: TapOptions): Promise<void>;
  changePin(update: PinUpdate, options: TapOptions): Promise<void>;
  unblockPin(update: PinUpdate, options: TapOptions): Promise<void>;
  /** Describes the last card operation, signing included; undefined if there was none. */
  getDiagnosticsReport(): string | undefined;
  clearDiagnosticsReport(): void;
}
