import { AppError } from '@/core/errors';

const MIB = 1024 * 1024;

/** Arrays and dictionaries inside one object, and levels of the page tree. */
export const MAX_NESTING_DEPTH = 100;
/** One object without its stream data. */
export const MAX_OBJECT_SIZE = 4 * MIB;
/** Loop iterations of pdf-lib's parser in one object: about one for each byte that it consumes. */
export const MAX_PARSE_STEP_COUNT = 600_000;
export const MAX_XREF_SECTION_COUNT = 2048;
/** Objects of a file whose xref table is rebuilt. Each adds 20 bytes to the update. */
export const MAX_REBUILT_OBJECT_COUNT = 1000;
/** ISO 32000-1 Annex C.2. */
export const MAX_OBJECT_NUMBER = 8_388_607;
/** Bytes that follow the last `startxref`. */
export const MAX_TRAILING_SIZE = MIB;

/** Totals for one opened document. They bound the time and memory that a hostile file can take. */
const BUDGET_LIMITS = {
  /** Output of stream filters. */
  decodedByteCount: 8 * MIB,
  /** Text that the parser or a search passes over. */
  scannedByteCount: 16 * MIB,
  /** Parsed values and xref subsections. pdf-lib never frees an interned name or reference. */
  valueCount: 400_000,
};

export type Budget = typeof BUDGET_LIMITS;

export function createDamagedError(message: string): AppError {
  return new AppError('damaged', message);
}

export function createBudget(): Budget {
  return { ...BUDGET_LIMITS };
}

export function spendBudget(budget: Budget, resource: keyof Budget, amount: number): void {
  budget[resource] -= amount;
  if (budget[resource] < 0) {
    throw createDamagedError(`${resource} exceeds the limit of ${BUDGET_LIMITS[resource]}`);
  }
}
