// The changes that the server has not acknowledged, oldest first.

import { randomUUID } from "expo-crypto";

import { OUTBOX_ENTRY_TYPES } from "../utils/outbox.js";
import { unionById } from "../utils/unionById.js";
import { createPersistedStore } from "./persistedStore.js";

export const useOutboxStore = createPersistedStore({
  name: "outbox",
  initialState: { entries: [] },
  isValid: ({ entries }) =>
    entries.every(
      ({ id, type, payload }) =>
        id && payload && OUTBOX_ENTRY_TYPES.includes(type),
    ),
  merge: (storedState, { entries = [] }) => ({
    entries: unionById(storedState.entries, entries),
  }),
});

let lastEnqueueWrite = Promise.resolve();

export function enqueueEntry(type, payload) {
  const entry = { id: randomUUID(), type, payload };
  lastEnqueueWrite = useOutboxStore.save(({ entries }) => ({
    entries: [...entries, entry],
  }));
  return lastEnqueueWrite;
}

/** Returns the oldest entry that matches `predicate`, after its write to storage has settled. */
export async function findStoredEntry(predicate) {
  await lastEnqueueWrite;
  return useOutboxStore.getState().entries.find(predicate);
}

export function removeEntries(predicate) {
  return useOutboxStore.save(({ entries }) => ({
    entries: entries.filter((entry) => !predicate(entry)),
  }));
}

export function getPendingPayloads(type) {
  return useOutboxStore
    .getState()
    .entries.filter((entry) => entry.type === type)
    .map((entry) => entry.payload);
}
