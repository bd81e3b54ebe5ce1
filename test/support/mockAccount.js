// A stored session and the account routes, for tests that run as iOS and Android.

import AsyncStorage from "@react-native-async-storage/async-storage";

import { DEFAULT_PREFERENCES } from "../../constants/account.js";
import { writeToken } from "../../services/tokenStorage";
import { applyBookmarkChanges } from "../../utils/bookmarkChanges.js";

/** Returns the server's mutable `{ profile, bookmarks }` and the `api` handlers that serve them. */
export function createMockAccount(profileOverrides) {
  const account = {
    profile: {
      id: "account-1",
      email: "visitor@paseo.example",
      role: "visitor",
      hasPreferences: true,
      ...DEFAULT_PREFERENCES,
      ...profileOverrides,
    },
    bookmarks: [],
    api: {
      "POST /auth/token": () => ({ data: { access_token: "issued-token" } }),
      "POST /auth/revoke": () => ({ data: {} }),
      "GET /profile": () => ({ data: account.profile }),
      "PUT /profile": ({ data }) => {
        account.profile = { ...account.profile, ...JSON.parse(data) };
        return { data: account.profile };
      },
      "PUT /bookmarks": ({ data }) => {
        account.bookmarks = applyBookmarkChanges(
          account.bookmarks,
          JSON.parse(data),
        );
        return { data: { items: account.bookmarks } };
      },
    },
  };
  return account;
}

/** Signs the next `renderApp` in. Returns the mock account, whose `api` it needs. */
export async function storeSession(profileOverrides) {
  const account = createMockAccount(profileOverrides);
  await writeToken("stored-token");
  await AsyncStorage.setItem(
    "paseo.session",
    JSON.stringify({ version: 1, state: { profile: account.profile } }),
  );
  return account;
}
