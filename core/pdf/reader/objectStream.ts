import type { PDFObject } from 'pdf-lib/cjs/core';

import { createMemorySource } from '../bytes';
import { readText, scanAt } from './fileAccess';
import { type Budget, createDamagedError, spendBudget } from './limits';
import { getNumber, type Resolver } from './lookup';
import type { DecodedStream } from './streams';
import { readValue } from './values';

export interface ObjectStream {
  readObject(objectNumber: number): PDFObject;
}

/** Parses the index of an object stream (ISO 32000-1 §7.5.7), and each object on access. */
export function openObjectStream(
  { dictionary, bytes }: DecodedStream,
  resolver: Resolver,
  budget: Budget,
): ObjectStream {
  const firstOffset = getNumber(resolver, dictionary, 'First') ?? 0;
  const data = { ...createMemorySource(bytes), budget };

  const offsets = new Map<number, number>();
  const indexText = readText(data, 0, firstOffset);
  for (const [, objectNumber, offset] of indexText.matchAll(/(\d{1,10})\s+(\d{1,10})/g)) {
    spendBudget(budget, 'tokenCount', 2);
    offsets.set(Number(objectNumber), firstOffset + Number(offset));
  }

  return {
    readObject(objectNumber) {
      const offset = offsets.get(objectNumber);
      if (offset === undefined) {
        throw createDamagedError(`Object ${objectNumber} is not in its object stream`);
      }
      return scanAt(data, offset, readValue);
    },
  };
}
