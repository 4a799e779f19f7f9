import type { Language } from '@/constants/languages';
import type { AccessKey, CardGeneration } from '@/core/card/types';
import type { Placement } from '@/core/pdf/types';

export interface SignedDocument {
  id: string;
  /** The name of the original. */
  fileName: string;
  /** Relative to the documents directory, which iOS moves on update. */
  outputFileName: string;
  outputSize: number;
  /** ISO 8601. */
  signedAt: string;
  signerName: string;
  certSerial: string;
  isQualified: boolean;
  pageCount: number;
  placement: Placement;
}

export type HistoryEntry =
  | { id: string; status: 'available' | 'fileMissing'; document: SignedDocument }
  /** The record is damaged or absent. `outputFileName` is the signed copy, if one exists. */
  | { id: string; status: 'unreadable'; outputFileName?: string };

export interface HistoryService {
  /** Newest first, with unreadable entries last. */
  listEntries(): Promise<HistoryEntry[]>;
  /**
   * Moves the finished file at `temporaryUri` into the documents directory under an unused
   * "<name>-signed.pdf" and records it. On writeFailed, neither the file nor the record stays.
   */
  addDocument(
    temporaryUri: string,
    document: Omit<SignedDocument, 'id' | 'outputFileName'>,
  ): Promise<SignedDocument>;
  /** Deletes the record and its file. */
  deleteEntry(id: string): Promise<void>;
  getFileUri(outputFileName: string): string;
}

export type CardAccess = AccessKey & {
  id: string;
  generation: CardGeneration | 'unknown';
  /** ISO 8601. */
  savedAt: string;
};

export interface CardAccessService {
  getAccess(): Promise<CardAccess | null>;
  saveAccess(key: AccessKey): Promise<void>;
  saveGeneration(generation: CardGeneration): Promise<void>;
  deleteAccess(): Promise<void>;
}

export interface Settings {
  appLock: boolean;
  language: Language;
  lockTimeoutSec: number;
}

export interface SettingsService {
  /** `language` follows the phone until the user chooses one. */
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

export interface MaintenanceService {
  /** Run once at start, before any other service: cleans up after a crash or a reinstall. */
  recoverStorage(): Promise<void>;
  deleteAllData(): Promise<void>;
}
