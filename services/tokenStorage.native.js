// Keeps the bearer token in the iOS Keychain or under an Android Keystore key.

import * as SecureStore from "expo-secure-store";

import { TOKEN_STORAGE_KEY } from "../constants/account.js";

// Readable when iOS prewarms the app on a locked phone, and not restored to another device.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function readToken() {
  return SecureStore.getItemAsync(TOKEN_STORAGE_KEY, OPTIONS);
}

export function writeToken(token) {
  return SecureStore.setItemAsync(TOKEN_STORAGE_KEY, token, OPTIONS);
}

export function deleteToken() {
  return SecureStore.deleteItemAsync(TOKEN_STORAGE_KEY, OPTIONS);
}
