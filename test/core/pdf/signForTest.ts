import { AppError } from '@/core/errors';
import { createMemorySource } from '@/core/pdf/bytes';
import {
  buildSignatureUpdate,
  embedSignature,
  planSignature,
  type UpdateOptions,
} from '@/core/pdf/incrementalUpdate';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { joinParts, toText } from '@/test/fixtures/pdfWriter';

export const UPDATE_OPTIONS: UpdateOptions = {
  boxContent: {
    heading: 'Digitally signed by',
    signerName: 'Đorđe Šćepanović',
    signingTime: '2027-01-10 12:34:56 +01:00',
  },
  signingDate: new Date('2027-01-10T11:34:56Z'),
  reservedSize: 64,
};

/** Returns the update for `file`, with two arbitrary bytes in place of a CMS signature. */
export function createUpdate(file: Uint8Array, placement: Placement = DEFAULT_PLACEMENT) {
  const plan = planSignature(createMemorySource(file), placement);
  return embedSignature(buildSignatureUpdate(plan, UPDATE_OPTIONS), Uint8Array.of(0xca, 0xfe));
}

export function createUpdateText(file: Uint8Array, placement?: Placement): string {
  return toText(createUpdate(file, placement));
}

export function signFile(file: Uint8Array, placement?: Placement): Uint8Array {
  return joinParts([file, createUpdate(file, placement)]);
}

/** Returns the AppError that `action` throws, or `undefined`. Any other error propagates. */
export function catchAppError(action: () => unknown): AppError | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}
