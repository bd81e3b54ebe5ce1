// The listings and events that the visitor saved. With an account, each change also enters the outbox.

import { MAX_BOOKMARKS_PER_ACCOUNT } from "../constants/limits.js";
import {
  applyBookmarkChanges,
  BOOKMARK_LIMIT_MESSAGE,
  BOOKMARK_TARGET_TYPES,
  findBookmark,
} from "../utils/bookmarkChanges.js";
import { formatCount } from "../utils/text.js";
import { enqueueEntry, getPendingPayloads } from "./outboxStore.js";
import { createPersistedStore } from "./persistedStore.js";
import { getProfile } from "./sessionStore.js";
import { showSnackbar, useSnackbarStore } from "./snackbarStore.js";

// Keeps a request under MAX_JSON_BODY_BYTES even when every name has the maximum length.
const UPLOAD_BATCH_SIZE = 250;
const UNDO_ACTION = {
  label: "Undo",
  onPress: () => undoableBookmarks.forEach(addBookmark),
};

let undoableBookmarks = [];

export const useBookmarksStore = createPersistedStore({
  name: "bookmarks",
  initialState: { bookmarks: [] },
  isValid: ({ bookmarks }) =>
    bookmarks.every(
      ({ targetType, targetId }) =>
        targetId && BOOKMARK_TARGET_TYPES.includes(targetType),
    ),
  merge: (storedState, { bookmarks = [] }) => ({
    bookmarks: applyBookmarkChanges(storedState.bookmarks, { add: bookmarks }),
  }),
});

function saveChanges(changes) {
  if (getProfile()) {
    enqueueEntry("bookmarks", changes);
  }
  useBookmarksStore.save(({ bookmarks }) => ({
    bookmarks: applyBookmarkChanges(bookmarks, changes),
  }));
}

export function addBookmark({
  targetType,
  targetId,
  name,
  createdAt = new Date().toISOString(),
}) {
  if (
    useBookmarksStore.getState().bookmarks.length >= MAX_BOOKMARKS_PER_ACCOUNT
  ) {
    showSnackbar(BOOKMARK_LIMIT_MESSAGE);
    return;
  }
  saveChanges({ add: [{ targetType, targetId, name, createdAt }] });
}

export function removeBookmark({ targetType, targetId }) {
  saveChanges({ remove: [{ targetType, targetId }] });
}

/** Undo restores, with their original dates, all the bookmarks removed while it was on screen. */
export function removeBookmarkWithUndo(target) {
  const bookmark = findBookmark(useBookmarksStore.getState().bookmarks, target);
  if (!bookmark) {
    return;
  }
  removeBookmark(bookmark);

  const isUndoVisible =
    useSnackbarStore.getState().snackbar?.action === UNDO_ACTION;
  undoableBookmarks = isUndoVisible
    ? [...undoableBookmarks, bookmark]
    : [bookmark];
  const subject =
    undoableBookmarks.length === 1 && target.name
      ? target.name
      : formatCount(undoableBookmarks.length, "bookmark");
  showSnackbar(`Removed ${subject}.`, UNDO_ACTION);
}

/** Queues every bookmark on the device as an addition, which merges it into the account. */
export async function enqueueAllBookmarks() {
  const { bookmarks } = useBookmarksStore.getState();
  for (let index = 0; index < bookmarks.length; index += UPLOAD_BATCH_SIZE) {
    await enqueueEntry("bookmarks", {
      add: bookmarks.slice(index, index + UPLOAD_BATCH_SIZE),
    });
  }
}

/** Replaces the device's list with `serverBookmarks`, then replays the changes still in the outbox. */
export function applyServerBookmarks(serverBookmarks) {
  const confirmedBookmarks = serverBookmarks.map(
    ({ id, userId, ...bookmark }) => bookmark,
  );
  return useBookmarksStore.save({
    bookmarks: applyBookmarkChanges(
      confirmedBookmarks,
      ...getPendingPayloads("bookmarks"),
    ),
  });
}
