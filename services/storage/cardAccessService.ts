import { hex } from '@scure/base';
import * as z from 'zod';

import { CAN_LENGTH } from '@/constants/limits';
import type { PlatformServices, SecureStore } from '@/services/interfaces';

import { createRecordStore } from './records';
import type { CardAccess, CardAccessService } from './types';

const ID_BYTE_COUNT = 8;

const mrzDateSchema = z.string().regex(/^\d{6}$/);
const metadataSchema = z.object({
  id: z.string(),
  generation: z.enum(['old', 'new', 'unknown']),
  savedAt: z.iso.datetime(),
});
const cardAccessSchema = z.discriminatedUnion('kind', [
  metadataSchema.extend({
    kind: z.literal('mrz'),
    documentNumber: z.string().min(1),
    birthDate: mrzDateSchema,
    expiryDate: mrzDateSchema,
  }),
  metadataSchema.extend({ kind: z.literal('can'), can: z.string().length(CAN_LENGTH) }),
]);

export function createCardAccessStore(secureStore: SecureStore) {
  return createRecordStore<CardAccess>(secureStore, 'cardAccess', cardAccessSchema);
}

export function createCardAccessService({
  secureStore,
  clock,
  cryptography,
}: Pick<PlatformServices, 'secureStore' | 'clock' | 'cryptography'>): CardAccessService {
  const store = createCardAccessStore(secureStore);

  async function getAccess(): Promise<CardAccess | null> {
    const record = await store.readRecord();
    return record.status === 'valid' ? record.data : null;
  }

  return {
    getAccess,
    saveAccess: (key) =>
      store.writeRecord({
        ...key,
        id: hex.encode(cryptography.getRandomBytes(ID_BYTE_COUNT)),
        generation: 'unknown',
        savedAt: clock.getCurrentDate().toISOString(),
      }),
    async saveGeneration(generation) {
      const access = await getAccess();
      if (access && access.generation !== generation) {
        await store.writeRecord({ ...access, generation });
      }
    },
    deleteAccess: store.deleteRecord,
  };
}
