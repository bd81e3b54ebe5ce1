// Sends the outbox and downloads the account. Requests run one at a time, so that an older
// response never replaces a newer one.

import {
  fetchProfile,
  postRedemption,
  putBookmarkChanges,
  putPreferences,
} from "../services/accountApi.js";
import { runWhileForeground } from "../services/appLifecycle.js";
import {
  getRetryDelayMs,
  isPermanentFailure,
  requiresSession,
} from "../utils/outbox.js";
import { applyServerBookmarks } from "./bookmarksStore.js";
import { useConnectionStore } from "./connectionStore.js";
import {
  findStoredEntry,
  removeEntries,
  useOutboxStore,
} from "./outboxStore.js";
import { applyServerProfile } from "./preferenceSync.js";
import { getToken } from "./sessionStore.js";
import { showSnackbar } from "./snackbarStore.js";

const SENDER_BY_ENTRY_TYPE = {
  bookmarks: (changes) =>
    applyInSameSession(putBookmarkChanges(changes), applyServerBookmarks),
  preferences: (changes) =>
    applyInSameSession(putPreferences(changes), applyServerProfile),
  redemption: postRedemption,
};

let lastSync = Promise.resolve();
let isDownloadPending = false;
let isForeground = false;
let failureCount = 0;
let retryTimer = null;

/** Discards a response that arrives after its session has ended. */
async function applyInSameSession(responsePromise, applyResponse) {
  const token = getToken();
  const response = await responsePromise;
  if (token === getToken()) {
    await applyResponse(response);
  }
}

/** Throws, and leaves `entry` in the outbox, if a retry could succeed. */
async function sendEntry(entry) {
  try {
    await SENDER_BY_ENTRY_TYPE[entry.type](entry.payload);
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    if (requiresSession(entry)) {
      showSnackbar(error.message);
      // The download reverts the optimistic change.
      isDownloadPending = true;
    }
  }
  await removeEntries(({ id }) => id === entry.id);
}

async function flushOutbox() {
  const isSendable = (entry) => !requiresSession(entry) || getToken() !== null;
  let entry = await findStoredEntry(isSendable);
  while (entry) {
    await sendEntry(entry);
    entry = await findStoredEntry(isSendable);
  }
}

async function downloadAccount() {
  if (getToken()) {
    await applyInSameSession(fetchProfile(getToken()), applyServerProfile);
  }
  // The session may have ended during the first request.
  if (getToken()) {
    await applyInSameSession(putBookmarkChanges({}), applyServerBookmarks);
  }
}

function cancelRetry() {
  clearTimeout(retryTimer);
  retryTimer = null;
}

async function runSync({ skipsBackoff = false, includesDownload = false }) {
  isDownloadPending ||= includesDownload;
  if (skipsBackoff) {
    cancelRetry();
  }
  if (!isForeground || retryTimer !== null) {
    return;
  }
  try {
    await flushOutbox();
    if (isDownloadPending) {
      await downloadAccount();
      isDownloadPending = false;
    }
    failureCount = 0;
  } catch {
    failureCount += 1;
    scheduleRetry();
  }
}

function scheduleRetry() {
  if (isForeground) {
    retryTimer = setTimeout(
      () => queueSync({ skipsBackoff: true }),
      getRetryDelayMs(failureCount),
    );
  }
}

function queueSync(options = {}) {
  lastSync = lastSync.then(() => runSync(options));
  return lastSync;
}

/** Sends the outbox, then downloads the profile and bookmarks. Never rejects. */
export function refreshAccount() {
  return queueSync({ skipsBackoff: true, includesDownload: true });
}

/** Syncs at launch, on resume, on reconnect and when the outbox changes. Returns a stop function. */
export function startAccountSync() {
  return runWhileForeground(() => {
    isForeground = true;
    const unsubscribeOutbox = useOutboxStore.subscribe(() => queueSync());
    const unsubscribeConnection = useConnectionStore.subscribe(
      ({ isOffline }) => {
        if (!isOffline) {
          queueSync({ skipsBackoff: true });
        }
      },
    );
    refreshAccount();

    return () => {
      isForeground = false;
      cancelRetry();
      unsubscribeOutbox();
      unsubscribeConnection();
    };
  });
}
