// The outbox's rules. An entry is `{ id, type, payload }`, and `type` is one of OUTBOX_ENTRY_TYPES.

import { MINUTE_MS, SECOND_MS } from "../constants/time.js";

export const OUTBOX_ENTRY_TYPES = ["bookmarks", "preferences", "redemption"];

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const PERMANENT_FAILURE_STATUSES = [400, 404, 409, 413, 422];

export function requiresSession(entry) {
  return entry.type !== "redemption";
}

export function isPermanentFailure(error) {
  return PERMANENT_FAILURE_STATUSES.includes(error.status);
}

/** `failureCount` is the number of consecutive failures, from 1. */
export function getRetryDelayMs(failureCount) {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
