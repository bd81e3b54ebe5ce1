// Stored state when the device's storage is full, failing or corrupt.

import AsyncStorage from "@react-native-async-storage/async-storage";

import { readCachedList, writeCachedList } from "../../services/guideCache.js";
import {
  createPersistedStore,
  loadPersistedStores,
} from "../../stores/persistedStore.js";
import { useSnackbarStore } from "../../stores/snackbarStore.js";

const KEY = "paseo.example";
const LIST = {
  items: [{ id: "a" }],
  syncedAt: "2027-01-08T00:00:00.000Z",
  etag: '"1"',
};

const useExampleStore = createPersistedStore({
  name: "example",
  initialState: { color: "red", size: 1 },
  isValid: ({ size }) => Number.isFinite(size),
});

function storeRecord(state, version = 1) {
  return AsyncStorage.setItem(KEY, JSON.stringify({ version, state }));
}

async function readStoredState() {
  return JSON.parse(await AsyncStorage.getItem(KEY)).state;
}

afterEach(() => AsyncStorage.clear());

describe("persisted store", () => {
  it("merges with the stored value when the first read failed", async () => {
    await storeRecord({ color: "blue", size: 2 });
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
    await loadPersistedStores();

    await useExampleStore.save({ size: 3 });
    expect(await readStoredState()).toEqual({ color: "blue", size: 3 });
  });

  it("does not overwrite a value from a newer release", async () => {
    await storeRecord({ shape: "round" }, 2);
    await loadPersistedStores();

    await useExampleStore.save({ size: 3 });
    expect(await readStoredState()).toEqual({ shape: "round" });
  });

  it("keeps a copy of a corrupt value", async () => {
    await AsyncStorage.setItem(KEY, '{"version":1,"sta');
    await loadPersistedStores();

    await useExampleStore.save({ size: 3 });
    expect(await AsyncStorage.getItem(`${KEY}.corrupt`)).toBe(
      '{"version":1,"sta',
    );
  });

  it("evicts the cache when storage is full", async () => {
    await loadPersistedStores();
    await writeCachedList("listings", LIST);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await useExampleStore.save({ size: 3 });
    expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
  });

  it("tells the user when a change cannot be stored", async () => {
    await loadPersistedStores();
    AsyncStorage.setItem
      .mockRejectedValueOnce(new Error("SQLITE_FULL"))
      .mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await useExampleStore.save({ size: 3 });
    expect(useSnackbarStore.getState().snackbar.message).toMatch(
      /couldn't be saved/,
    );
  });
});

describe("guide cache", () => {
  it("reads back a list with its ETag and cursor", async () => {
    await writeCachedList("listings", LIST);
    expect(await readCachedList("listings")).toEqual(LIST);
  });

  it("drops the ETag and cursor when a chunk is missing", async () => {
    await writeCachedList("listings", LIST);
    await AsyncStorage.removeItem("paseo.cache.listings.0");
    expect(await readCachedList("listings")).toBeNull();
  });

  it("leaves no partial list when a write fails", async () => {
    await writeCachedList("listings", LIST);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await writeCachedList("listings", LIST);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
