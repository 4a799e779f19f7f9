import { createHistoryService } from '@/services/storage/historyService';
import type { SignedDocument } from '@/services/storage/types';
import type { FakeStorage } from '@/test/fakes/createFakeStorage';

export const SIGNED_BYTES = Uint8Array.of(1, 2, 3);

type DocumentFields = Omit<SignedDocument, 'id' | 'outputFileName'>;

export function createDocumentFields(overrides: Partial<DocumentFields> = {}): DocumentFields {
  return {
    fileName: 'Ugovor.pdf',
    outputSize: SIGNED_BYTES.length,
    signedAt: '2027-01-10T13:32:00.000Z',
    signerName: 'Test Potpisnik',
    certSerial: '1A2B',
    isQualified: true,
    pageCount: 2,
    placement: { mode: 'corner', corner: 'BR', page: 'last', width: 180, height: 60 },
    ...overrides,
  };
}

export function writeFile(storage: FakeStorage, uri: string): string {
  const writer = storage.files.openWriter(uri);
  writer.write(SIGNED_BYTES);
  writer.close();
  return uri;
}

export function writeTemporaryFile(storage: FakeStorage, fileName = 'job.pdf'): string {
  return writeFile(storage, storage.files.getUri('temporary', fileName));
}

export function addDocument(storage: FakeStorage, overrides: Partial<DocumentFields> = {}) {
  const temporaryUri = writeTemporaryFile(storage);
  return createHistoryService(storage).addDocument(temporaryUri, createDocumentFields(overrides));
}
