// The account that this device belongs to, and its bearer token.
// A profile without a token is an expired session. A token without a profile is ignored,
// because the iOS Keychain can outlive an uninstall.

import { create } from "zustand";

import { TOKEN_STORAGE_KEY } from "../constants/account.js";
import { setApiHandlers } from "../services/apiClient.js";
import { subscribeToExternalWrites } from "../services/storageEvents";
import { deleteToken, readToken, writeToken } from "../services/tokenStorage";
import { createPersistedStore } from "./persistedStore.js";
import { showSnackbar } from "./snackbarStore.js";

export const useSessionStore = createPersistedStore({
  name: "session",
  initialState: { profile: null },
  isValid: ({ profile }) =>
    profile === null || typeof profile.email === "string",
});

export const useTokenStore = create(() => ({ token: null }));

export function getProfile() {
  return useSessionStore.getState().profile;
}

/** Returns null unless the session is active. */
export function getToken() {
  return getProfile() ? useTokenStore.getState().token : null;
}

/** A failed read leaves the stored token in place for the next launch. */
export async function loadToken() {
  useTokenStore.setState({ token: await readToken().catch(() => null) });
}

/** Adopts the token that another browser tab stores or deletes. Returns an unsubscribe function. */
export function followExternalToken() {
  return subscribeToExternalWrites((key) => {
    if (key === TOKEN_STORAGE_KEY) {
      loadToken();
    }
  });
}

/** A null `token` deletes the stored one. */
export async function saveToken(token) {
  useTokenStore.setState({ token });
  try {
    await (token ? writeToken(token) : deleteToken());
  } catch {
    showSnackbar("Your sign-in couldn't be updated on this device.");
  }
}

setApiHandlers({ getToken });
