// A zustand store that is saved under its own key as `{ version, state }`.
// Unlike zustand's persist middleware, it never overwrites a value that it failed to read.

import { create } from "zustand";

import {
  CACHE_PREFIX,
  readText,
  USER_DATA_PREFIX,
  writeText,
} from "../services/deviceStorage.js";
import { subscribeToExternalWrites } from "../services/storageEvents";
import { showSnackbar } from "./snackbarStore.js";

const FORMAT_VERSION = 1;

const registeredStores = [];

/** Returns `{ version, state }`, or null when `text` is corrupt. */
function parseRecord(text, isValid) {
  try {
    const record = JSON.parse(text);
    return record.version > FORMAT_VERSION || isValid(record.state)
      ? record
      : null;
  } catch {
    return null;
  }
}

/**
 * Returns a store hook with `save(partialState)`, which updates the state at once and resolves to
 * whether it reached storage.
 * - `isValid(state)` rejects a corrupt stored value, which is then copied to `<key>.corrupt`.
 * - `merge(storedState, changedState)` combines a late read with the fields changed before it.
 * - `isCache` marks downloaded data, which a cache reset or a full store drops.
 */
export function createPersistedStore({
  name,
  initialState,
  isValid,
  merge = (storedState, changedState) => ({ ...storedState, ...changedState }),
  isCache = false,
}) {
  const key = (isCache ? CACHE_PREFIX : USER_DATA_PREFIX) + name;
  const useStore = create(() => initialState);
  let isLoaded = false;
  let lastWrite = Promise.resolve(true);

  function getChangedState() {
    return Object.fromEntries(
      Object.entries(useStore.getState()).filter(
        ([field, value]) => value !== initialState[field],
      ),
    );
  }

  async function loadState() {
    isLoaded = false;
    const text = await readText(key);
    const record = parseRecord(text, isValid);
    if (record?.version > FORMAT_VERSION) {
      throw new Error(
        `${key} has format version ${record.version}; expected ${FORMAT_VERSION}`,
      );
    }
    if (record) {
      useStore.setState(merge(record.state, getChangedState()));
    } else if (text !== null) {
      await writeText(`${key}.corrupt`, text);
    }
    isLoaded = true;
  }

  async function adoptStoredState() {
    const record = parseRecord(await readText(key), isValid);
    if (record?.version === FORMAT_VERSION) {
      useStore.setState(record.state);
    }
  }

  async function writeState() {
    try {
      if (!isLoaded) {
        await loadState();
      }
      await writeText(
        key,
        JSON.stringify({ version: FORMAT_VERSION, state: useStore.getState() }),
      );
      return true;
    } catch {
      if (!isCache) {
        showSnackbar(
          "That change couldn't be saved on this device. Its storage may be full.",
        );
      }
      return false;
    }
  }

  useStore.save = (partialState) => {
    useStore.setState(partialState);
    lastWrite = lastWrite.then(writeState);
    return lastWrite;
  };

  registeredStores.push({
    key,
    adoptStoredState,
    isCache,
    loadState,
    resetState: () => useStore.setState(initialState, true),
  });
  return useStore;
}

/** Replaces the state of every store with what is on the device. A store that fails retries on its next save. */
export async function loadPersistedStores() {
  registeredStores.forEach((store) => store.resetState());
  await Promise.allSettled(registeredStores.map((store) => store.loadState()));
}

/** Adopts what another browser tab saves, so that this tab's next save does not undo it. */
export function followExternalWrites() {
  return subscribeToExternalWrites((key) =>
    registeredStores.find((store) => store.key === key)?.adoptStoredState(),
  );
}

export function resetCacheStores() {
  registeredStores
    .filter((store) => store.isCache)
    .forEach((store) => store.resetState());
}
