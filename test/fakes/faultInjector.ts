export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Decides which mutations of the in-memory stores fail. Stores that share one share its count. */
export function createFaultInjector() {
  let mutationCount = 0;
  let failingIndex = Infinity;
  let crashIndex = Infinity;
  let isStorageFull = false;

  return {
    /** Called by a store before each mutation. A full storage still renames and deletes. */
    checkMutation(kind: 'write' | 'rename' | 'delete'): void {
      const index = mutationCount++;
      if (index === failingIndex || index >= crashIndex) {
        throw new Error(`EIO: injected failure of ${kind} at mutation index ${index}`);
      }
      if (isStorageFull && kind === 'write') throw new Error('ENOSPC: no space left on device');
    },
    getMutationCount: () => mutationCount,
    /** Fails one mutation; `offset` 0 is the next. */
    failMutation(offset: number): void {
      failingIndex = mutationCount + offset;
    },
    /** Fails that mutation and every later one, which leaves the stores as a crash would. */
    crashAtMutation(offset: number): void {
      crashIndex = mutationCount + offset;
    },
    setStorageFull(isFull: boolean): void {
      isStorageFull = isFull;
    },
    clearFaults(): void {
      failingIndex = Infinity;
      crashIndex = Infinity;
      isStorageFull = false;
    },
  };
}
