import type { AppError } from '@/core/errors';
import type { PageLayout, PdfSummary, Placement } from '@/core/pdf/types';
import type { TapOptions } from '@/services/card/types';
import type { PickedFile } from '@/services/interfaces';
import type { SignedDocument } from '@/services/storage/types';

export type InspectedFile = PickedFile & PdfSummary;

/** The text of the visible signature box, in the app's language. */
export interface SignatureBoxText {
  heading: string;
  formatSigningTime(date: Date): string;
}

export interface SignRequest {
  /** The caller owns the PIN and wipes it. */
  pin: Uint8Array;
  isLastTryConfirmed: boolean;
  boxText: SignatureBoxText;
}

export type SignJob = { file: InspectedFile } & (
  { status: 'signed'; document: SignedDocument } | { status: 'failed'; error: AppError }
);

export interface BatchResult {
  /** One job for each file of the batch, in order. */
  jobs: SignJob[];
  /** The card error that ended the tap, if any. Every job that it stopped carries it too. */
  cardError?: AppError;
}

export interface PreparedBatch {
  /**
   * Waits for the preparation, then signs in one tap. Never rejects. Call it once: to retry,
   * prepare a new batch from the failed files.
   */
  sign(request: SignRequest, options: TapOptions): Promise<BatchResult>;
  /** Stops the preparation and deletes its temporary files. `sign` does so itself when it ends. */
  discard(): Promise<void>;
}

export interface SigningService {
  /** Rejects with one of PDF_ERROR_CODES, or readFailed. */
  inspectFile(file: PickedFile): Promise<InspectedFile>;
  /** `pageNumber` counts from 1. */
  readPageLayout(file: InspectedFile, pageNumber: number): Promise<PageLayout>;
  /** Starts to copy and hash `files` in the background. The files themselves stay unchanged. */
  prepareBatch(files: InspectedFile[], placement: Placement): PreparedBatch;
}
