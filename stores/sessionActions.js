// Starts and ends a session, and moves the device's data into or out of the account.

import {
  deleteProfile,
  fetchProfile,
  revokeToken,
} from "../services/accountApi.js";
import { requiresSession } from "../utils/outbox.js";
import { refreshAccount } from "./accountSync.js";
import {
  applyServerBookmarks,
  enqueueAllBookmarks,
  useBookmarksStore,
} from "./bookmarksStore.js";
import { removeEntries } from "./outboxStore.js";
import { applyServerProfile, enqueueAllPreferences } from "./preferenceSync.js";
import { queryClient } from "./queryClient.js";
import {
  getProfile,
  getToken,
  saveToken,
  useSessionStore,
} from "./sessionStore.js";

async function mergeDeviceIntoAccount(profile) {
  if (getProfile()) {
    // Another account's session expired here. Only the additions that it never sent carry over.
    await applyServerBookmarks([]);
  }
  await removeEntries(requiresSession);
  await enqueueAllBookmarks();
  if (!profile.hasPreferences) {
    await enqueueAllPreferences();
  }
}

export async function startSession(token) {
  const profile = await fetchProfile(token);
  // Merging again after an expiry would restore bookmarks that another device removed.
  if (profile.id !== getProfile()?.id) {
    await mergeDeviceIntoAccount(profile);
  }
  await Promise.all([saveToken(token), applyServerProfile(profile)]);
  refreshAccount();
  queryClient.refetchQueries({
    type: "active",
    predicate: (query) => query.state.error?.status === 401,
  });
}

async function clearAccountData() {
  // Cached responses may hold an editor's drafts.
  queryClient.removeQueries({ type: "inactive" });
  await Promise.all([
    saveToken(null),
    removeEntries(requiresSession),
    useBookmarksStore.save({ bookmarks: [] }),
    useSessionStore.save({ profile: null }),
  ]);
}

export async function signOut() {
  const token = getToken();
  await clearAccountData();
  if (token) {
    // Offline, the session row stays until it expires, but the only copy of its token is gone.
    revokeToken(token).catch(() => {});
  }
}

export async function deleteAccount() {
  await deleteProfile();
  await clearAccountData();
}
