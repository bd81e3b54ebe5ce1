// Key-value storage on the device. Keys under CACHE_PREFIX hold downloads and may be dropped; the rest are the user's.

import AsyncStorage from "@react-native-async-storage/async-storage";

export const USER_DATA_PREFIX = "paseo.";
export const CACHE_PREFIX = "paseo.cache.";

export async function removeKeysWithPrefix(prefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(prefix),
  );
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

export function readText(key) {
  return AsyncStorage.getItem(key);
}

/** Writes `text`. When the store is full, user data evicts the cache and is written again. */
export async function writeText(key, text) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    if (key.startsWith(CACHE_PREFIX)) {
      throw error;
    }
    await removeKeysWithPrefix(CACHE_PREFIX);
    await AsyncStorage.setItem(key, text);
  }
}
