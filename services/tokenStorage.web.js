// Keeps the bearer token in the origin's local storage, because browsers have no secure store.

import { TOKEN_STORAGE_KEY } from "../constants/account.js";
import { readText, removeKeysWithPrefix, writeText } from "./deviceStorage.js";

export function readToken() {
  return readText(TOKEN_STORAGE_KEY);
}

export function writeToken(token) {
  return writeText(TOKEN_STORAGE_KEY, token);
}

export function deleteToken() {
  return removeKeysWithPrefix(TOKEN_STORAGE_KEY);
}
