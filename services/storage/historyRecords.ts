import * as z from 'zod';

import { CORNERS } from '@/core/pdf/types';
import type { KeyValueStore, PlatformServices } from '@/services/interfaces';

import { parseRecord } from './records';

export type HistoryStorage = Pick<PlatformServices, 'files' | 'keyValueStore'>;

/** A key is its prefix and the output file name, so even an unreadable record names its file. */
export const HISTORY_KEY_PREFIX = 'history/';
export const JOURNAL_KEY_PREFIX = 'journal/';

const boxSchema = z.object({
  page: z.union([z.enum(['first', 'last']), z.int().positive()]),
  width: z.number(),
  height: z.number(),
});

export const historyRecordSchema = z.object({
  fileName: z.string(),
  outputSize: z.int().nonnegative(),
  signedAt: z.iso.datetime({ offset: true }),
  signerName: z.string(),
  certSerial: z.string(),
  isQualified: z.boolean(),
  pageCount: z.int().positive(),
  placement: z.discriminatedUnion('mode', [
    boxSchema.extend({ mode: z.literal('corner'), corner: z.enum(CORNERS) }),
    boxSchema.extend({ mode: z.literal('tap'), x: z.number(), y: z.number() }),
  ]),
});

/** A save that has begun: the finished file, and the history record that it is to get. */
export const journalRecordSchema = z.object({
  temporaryUri: z.string(),
  document: historyRecordSchema,
});

/** Returns the output file names that have a record under `prefix`, without reading any record. */
export async function listRecordNames(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function readRecords<Data>(
  store: KeyValueStore,
  prefix: string,
  schema: z.ZodType<Data>,
) {
  const names = await listRecordNames(store, prefix);
  if (names.length === 0) return [];
  const items = await store.getItems(names.map((name) => prefix + name));
  return items.map(([key, text]) => ({
    outputFileName: key.slice(prefix.length),
    record: parseRecord(text, schema),
  }));
}
