// The published guide in memory, and the operations that load and update it.

import { create } from "zustand";

import { CONTENT_KINDS } from "../constants/content.js";
import {
  CACHE_PREFIX,
  removeKeysWithPrefix,
} from "../services/deviceStorage.js";
import { fetchDelta, fetchSnapshot } from "../services/guideApi.js";
import { readCachedList, writeCachedList } from "../services/guideCache.js";
import { applyDelta } from "../utils/guideMerge.js";
import { resetCacheStores } from "./persistedStore.js";

// `syncedAt` is null until a list has been received at least once.
const EMPTY_LIST = { items: [], syncedAt: null, etag: null };

export const useGuideStore = create(() => ({
  listings: EMPTY_LIST,
  events: EMPTY_LIST,
  deals: EMPTY_LIST,
  syncError: null,
  // True once the lists are known to be current, rather than only read from the cache.
  hasSynced: false,
}));

// Per kind: the number of the latest request, and the tail of the serialized cache writes.
const latestRequestNumbers = {};
const lastCacheWrites = {};

export async function loadCachedGuide() {
  const entries = await Promise.all(
    CONTENT_KINDS.map(async (kind) => [
      kind,
      (await readCachedList(kind)) ?? EMPTY_LIST,
    ]),
  );
  useGuideStore.setState({
    ...useGuideStore.getInitialState(),
    ...Object.fromEntries(entries),
  });
}

async function fetchNextList(kind, list, isFullSync) {
  if (isFullSync || list.syncedAt === null) {
    const snapshot = await fetchSnapshot(kind, list.etag);
    return snapshot
      ? {
          items: snapshot.items,
          syncedAt: snapshot.syncedAt,
          etag: snapshot.etag,
        }
      : list;
  }
  const delta = await fetchDelta(kind, list.syncedAt);
  const items = applyDelta(list.items, delta);
  return {
    items,
    syncedAt: delta.syncedAt,
    etag: items === list.items ? list.etag : null,
  };
}

async function syncList(kind, isFullSync) {
  const requestNumber = (latestRequestNumbers[kind] ?? 0) + 1;
  latestRequestNumbers[kind] = requestNumber;
  const list = useGuideStore.getState()[kind];
  const nextList = await fetchNextList(kind, list, isFullSync);

  const currentList = useGuideStore.getState()[kind];
  const isSuperseded =
    currentList !== list && requestNumber !== latestRequestNumbers[kind];
  if (isSuperseded) {
    return;
  }
  useGuideStore.setState({ [kind]: nextList });
  if (nextList.items !== currentList.items) {
    lastCacheWrites[kind] = Promise.resolve(lastCacheWrites[kind]).then(() =>
      writeCachedList(kind, nextList),
    );
    await lastCacheWrites[kind];
  }
}

/** Fetches whole lists when `isFullSync`, otherwise deltas. Resolves to the first error, or null. */
export async function syncGuide({ isFullSync }) {
  const results = await Promise.allSettled(
    CONTENT_KINDS.map((kind) => syncList(kind, isFullSync)),
  );
  const syncError =
    results.find((result) => result.status === "rejected")?.reason ?? null;
  useGuideStore.setState(({ hasSynced }) => ({
    syncError,
    hasSynced: hasSynced || !syncError,
  }));
  return syncError;
}

/** Deletes the downloaded guide and weather, then downloads the guide again. Resolves like `syncGuide`. */
export async function resetCache() {
  await Promise.all(Object.values(lastCacheWrites));
  await removeKeysWithPrefix(CACHE_PREFIX);
  resetCacheStores();
  useGuideStore.setState(useGuideStore.getInitialState());
  return syncGuide({ isFullSync: true });
}
