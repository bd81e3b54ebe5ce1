// Finds the deals in each polled list that this device has not seen. Every PushService includes it.

import { readText, USER_DATA_PREFIX, writeText } from "./deviceStorage.js";

// Not a cache key: a cache reset must not make every deal new again.
const STORAGE_KEY = `${USER_DATA_PREFIX}seenDealIds.v1`;
// Ids outlive their deals, because a hidden deal returns when its listing is published again.
const MAX_STORED_ID_COUNT = 5000;

/** Stores the ids of `deals` and returns the deals that are new. The first list ever stored has none. */
async function recordDeals(deals) {
  const storedText = await readText(STORAGE_KEY);
  const isFirstList = storedText === null;
  const seenIds = new Set(
    isFirstList ? [] : storedText.split("\n").filter(Boolean),
  );
  const newDeals = deals.filter(({ id }) => !seenIds.has(id));
  if (isFirstList || newDeals.length > 0) {
    const ids = [...new Set([...deals.map(({ id }) => id), ...seenIds])];
    await writeText(
      STORAGE_KEY,
      `${ids.slice(0, MAX_STORED_ID_COUNT).join("\n")}\n`,
    );
  }
  return isFirstList ? [] : newDeals;
}

export function createDealWatcher() {
  const handlers = new Set();
  let lastRecording = Promise.resolve();

  return {
    /** Calls `handler(newDeals)` after each poll that finds any. Returns a function that unsubscribes. */
    onDeals(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** `deals` is the whole current list. If storage fails, its new deals wait for the next report. */
    async reportDeals(deals) {
      lastRecording = lastRecording
        .then(() => recordDeals(deals))
        .catch(() => []);
      const newDeals = await lastRecording;
      if (newDeals.length > 0) {
        handlers.forEach((handler) => handler(newDeals));
      }
    },
  };
}
