// The editor's requests. `kind` is "listings", "events", "deals" or "street-images".

import { SECOND_MS } from "../constants/time.js";
import { apiClient } from "./apiClient.js";

// For lists of several megabytes, and for imports, which wait in Overpass's queue.
const SLOW_REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export async function fetchEntries(kind, signal) {
  const { data } = await apiClient.get(`/editor/${kind}`, {
    timeout: SLOW_REQUEST_TIMEOUT_MS,
    signal,
  });
  return data.items;
}

export async function fetchEntry(kind, id, signal) {
  const path = `/editor/${kind}/${encodeURIComponent(id)}`;
  return (await apiClient.get(path, { signal })).data;
}

/** Replaces the stored entry if `entry` has an `updatedAt`; otherwise creates it under `entry.id`. */
export async function sendEntry(kind, entry) {
  const { data } = entry.updatedAt
    ? await apiClient.put(`/${kind}/${entry.id}`, entry)
    : await apiClient.post(`/${kind}`, entry);
  return data;
}

/** Succeeds if the entry is already deleted. */
export async function sendDeletion(kind, id) {
  await apiClient.delete(`/${kind}/${id}`, {
    validateStatus: (status) => status === 204 || status === 404,
  });
}

/** Returns `{ items, failures: [{ id, message, current? }] }`. */
export async function sendStatusChange(kind, entries, status) {
  const { data } = await apiClient.post(
    `/editor/${kind}/status`,
    {
      entries: entries.map(({ id, updatedAt }) => ({ id, updatedAt })),
      status,
    },
    { timeout: SLOW_REQUEST_TIMEOUT_MS },
  );
  return data;
}

/** Returns listing fields and `warnings`. The listing `listingId` is not reported as a duplicate. */
export async function fetchOpenMapPlace(osmRef, listingId) {
  const { data } = await apiClient.get("/import", {
    params: { osmRef, listingId },
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  });
  return data;
}
