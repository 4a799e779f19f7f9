import { AppError } from '@/core/errors';

const MIB = 1024 * 1024;

/** Arrays and dictionaries inside one value, and levels of the page tree. */
export const MAX_NESTING_DEPTH = 100;
/** One object without its stream data. */
export const MAX_OBJECT_SIZE = 4 * MIB;
/** The source text of a name, number or reference that is parsed. */
export const MAX_SCALAR_SIZE = 256;
export const MAX_XREF_SECTION_COUNT = 2048;
/** Objects of a file whose xref table is rebuilt. Each adds 20 bytes to the update. */
export const MAX_REBUILT_OBJECT_COUNT = 25_000;
/** ISO 32000-1 Annex C.2. */
export const MAX_OBJECT_NUMBER = 8_388_607;
/** Bytes that follow the last `startxref`. */
export const MAX_TRAILING_SIZE = MIB;

/** Totals for one opened document. They bound the time and memory that a hostile file can take. */
const BUDGET_LIMITS = {
  /** Output of stream filters. */
  decodedByteCount: 8 * MIB,
  /** Text that is scanned or searched. */
  scannedByteCount: 48 * MIB,
  /** Values and brackets that are skipped, and entries of an index. */
  tokenCount: 1_000_000,
  /** Parsed values and xref subsections. pdf-lib never frees an interned name or reference. */
  valueCount: 150_000,
};

export type Budget = typeof BUDGET_LIMITS;

/** A `damaged` error for a cycle or an exceeded limit, which a rebuilt xref table cannot repair. */
export class LimitError extends AppError {
  constructor(message: string) {
    super('damaged', message);
  }
}

export function createDamagedError(message: string): AppError {
  return new AppError('damaged', message);
}

export function createBudget(): Budget {
  return { ...BUDGET_LIMITS };
}

export function spendBudget(budget: Budget, resource: keyof Budget, amount: number): void {
  budget[resource] -= amount;
  if (budget[resource] < 0) {
    throw new LimitError(`${resource} exceeds the limit of ${BUDGET_LIMITS[resource]}`);
  }
}
