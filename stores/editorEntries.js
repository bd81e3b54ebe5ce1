// The editor's cached lists, and the writes that keep them and the visitor's guide current.

import { EDITOR_KIND_KEYS } from "../constants/editor.js";
import { MINUTE_MS } from "../constants/time.js";
import {
  fetchEntries,
  sendDeletion,
  sendEntry,
  sendStatusChange,
} from "../services/editorApi.js";
import { syncGuide } from "./guideStore.js";
import { queryClient } from "./queryClient.js";

// Bounds the reply, which returns every changed entry.
const STATUS_BATCH_SIZE = 500;

export const EDITOR_LISTS_KEY = ["editorEntries"];

/** Returns the React Query options for the entries of `kind` in every status. */
export function getListQueryOptions(kind) {
  return {
    queryKey: [...EDITOR_LISTS_KEY, kind],
    queryFn: ({ signal }) => fetchEntries(kind, signal),
    staleTime: MINUTE_MS,
    // A deep comparison of thousands of entries costs more than rendering the visible rows.
    structuralSharing: false,
  };
}

/** Bypasses the cache, and updates it. */
export function reloadEntries(kind) {
  return queryClient.fetchQuery({ ...getListQueryOptions(kind), staleTime: 0 });
}

function mergeEntries(entries, savedEntries, deletedId) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  entriesById.delete(deletedId);
  for (const entry of savedEntries) {
    // Keeps `redemptionCount`, which only the list provides.
    entriesById.set(entry.id, { ...entriesById.get(entry.id), ...entry });
  }
  return [...entriesById.values()];
}

/** Applies a completed write to the cached list, so that the list need not be downloaded again. */
export async function applyWrite(kind, { savedEntries = [], deletedId }) {
  const { queryKey } = getListQueryOptions(kind);
  // A download in flight may predate the write, so it is restarted.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (entries) => entries && mergeEntries(entries, savedEntries, deletedId),
  );
  if (wasFetching) {
    queryClient.invalidateQueries({ queryKey });
  }
  syncGuide({ isFullSync: false });
}

function invalidateEntries(kind) {
  const { queryKey } = getListQueryOptions(kind);
  queryClient.invalidateQueries({ queryKey });
}

export async function saveEntry(kind, entry) {
  await applyWrite(kind, { savedEntries: [await sendEntry(kind, entry)] });
  if (kind === "listings") {
    // The server moves the events that are pinned on a moved listing.
    invalidateEntries("events");
  }
}

export async function deleteEntry(kind, id) {
  await sendDeletion(kind, id);
  await applyWrite(kind, { deletedId: id });
  if (kind === "listings") {
    invalidateEntries("deals");
    invalidateEntries("events");
  }
}

/**
 * Sets `status` on the entries of content `rows` and returns the refused ones as `[{ id, message, current? }]`.
 * Listings are sent before deals, because a deal can be published only after its listing.
 */
export async function changeStatuses(rows, status) {
  const allFailures = [];
  for (const kind of EDITOR_KIND_KEYS) {
    // The top rows are sent last, so that a list sorted by last edit keeps its order.
    const entries = rows
      .filter((row) => row.kind === kind)
      .map((row) => row.entry)
      .reverse();
    const savedEntries = [];
    try {
      for (let start = 0; start < entries.length; start += STATUS_BATCH_SIZE) {
        const batch = entries.slice(start, start + STATUS_BATCH_SIZE);
        const { items, failures } = await sendStatusChange(kind, batch, status);
        savedEntries.push(
          ...items,
          ...failures.flatMap(({ current }) => current ?? []),
        );
        allFailures.push(...failures);
      }
    } finally {
      // The batches before a failed one are stored.
      if (savedEntries.length > 0) {
        await applyWrite(kind, { savedEntries });
      }
    }
  }
  return allFailures;
}
