// Keeps an in-memory index current without stalling other requests.

import { setImmediate } from "node:timers/promises";

import pLimit from "p-limit";

const BATCH_SIZE = 25;

/** Calls `applyItem` on each of `items`, and yields to the event loop between batches. */
export async function applyInBatches(items, applyItem) {
  for (const [index, item] of items.entries()) {
    applyItem(item);
    if ((index + 1) % BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
}

/**
 * Wraps `refresh` so that one run is active at a time. Callers share the next run, never the active
 * one, whose read may predate a write that the caller has already seen.
 */
export function coalesceRefreshes(refresh) {
  const limitConcurrency = pLimit(1);
  let nextRun = null;
  return () => {
    nextRun ??= limitConcurrency(() => {
      nextRun = null;
      return refresh();
    });
    return nextRun;
  };
}
