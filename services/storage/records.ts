import * as z from 'zod';

import { toAppError } from '@/core/errors';
import type { SecureStore } from '@/services/interfaces';

const SCHEMA_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** `unreadable`: damaged, of another schema version, or the store failed to return it. */
type RecordState<Data> =
  { status: 'valid'; data: Data } | { status: 'absent' } | { status: 'unreadable'; text?: string };

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

export function parseRecord<Data>(text: string | null, schema: z.ZodType<Data>): RecordState<Data> {
  if (text === null) return { status: 'absent' };
  try {
    return { status: 'valid', data: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
  } catch {
    return { status: 'unreadable', text };
  }
}

/** Runs `write` and reports any failure of the platform as writeFailed. */
export async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw toAppError(error, 'writeFailed');
  }
}

/** The record under `key`. A write first copies an unreadable one to "<key>.unreadable". */
export function createRecordStore<Data>(store: SecureStore, key: string, schema: z.ZodType<Data>) {
  const backupKey = `${key}.unreadable`;

  function readRecord(): Promise<RecordState<Data>> {
    return store.getItem(key).then(
      (text) => parseRecord(text, schema),
      () => ({ status: 'unreadable' }),
    );
  }

  async function writeRecord(data: Data): Promise<void> {
    const text = serializeRecord(schema.parse(data));
    const current = await readRecord();
    await runWrite(async () => {
      if (current.status === 'unreadable' && current.text) {
        await store.setItem(backupKey, current.text);
      }
      await store.setItem(key, text);
    });
  }

  function deleteRecord(): Promise<void> {
    return runWrite(async () => {
      await store.removeItem(backupKey);
      await store.removeItem(key);
    });
  }

  return { readRecord, writeRecord, deleteRecord };
}
