let pendingCount = 0;

/** Counts `operation` until it settles, so that a screenshot can wait for it. */
export async function trackOperation<T>(operation: Promise<T>): Promise<T> {
  pendingCount++;
  try {
    return await operation;
  } finally {
    pendingCount--;
  }
}

export function countPendingOperations(): number {
  return pendingCount;
}
