// Reads the published listings, events and deals.

import { SECOND_MS } from "../constants/time.js";
import { apiClient } from "./apiClient.js";

const SNAPSHOT_TIMEOUT_MS = 30 * SECOND_MS;

/** Returns `{ items, syncedAt, etag }`, or null when the list still matches `etag`. */
export async function fetchSnapshot(kind, etag) {
  const response = await apiClient.get(`/${kind}`, {
    timeout: SNAPSHOT_TIMEOUT_MS,
    headers: etag
      ? { "If-None-Match": etag, "Cache-Control": "max-age=0" }
      : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304
    ? null
    : { ...response.data, etag: response.headers.etag };
}

/** Returns `{ items, removedIds, syncedAt }`. */
export async function fetchDelta(kind, updatedSince) {
  const response = await apiClient.get(`/${kind}`, {
    params: { updatedSince },
  });
  return response.data;
}
