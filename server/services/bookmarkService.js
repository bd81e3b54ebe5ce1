// Merges one device's bookmark changes into an account.

import { MAX_BOOKMARKS_PER_ACCOUNT } from "../../constants/limits.js";
import {
  applyBookmarkChanges,
  BOOKMARK_LIMIT_MESSAGE,
} from "../../utils/bookmarkChanges.js";
import { clampToNow } from "./clampToNow.js";
import { HttpError } from "./httpError.js";
import { createSignedOutError } from "./sessionService.js";

function assertWithinLimit(bookmarks) {
  if (bookmarks.length > MAX_BOOKMARKS_PER_ACCOUNT) {
    throw new HttpError(422, BOOKMARK_LIMIT_MESSAGE, {
      fields: { add: BOOKMARK_LIMIT_MESSAGE },
    });
  }
}

export function createBookmarkService({ models }) {
  /** Applies `remove`, then `add`, atomically. Returns all the account's bookmarks, newest first. */
  async function applyChanges(accountId, { add, remove }) {
    const datedAdditions = add.map((bookmark) => ({
      ...bookmark,
      createdAt: clampToNow(bookmark.createdAt ?? new Date().toISOString()),
    }));
    // One INSERT ... ON CONFLICT statement cannot name the same row twice.
    const uniqueAdditions = applyBookmarkChanges([], { add: datedAdditions });
    const bookmarks = await models.bookmarks.applyChanges(
      accountId,
      { add: uniqueAdditions, remove },
      assertWithinLimit,
    );
    if (!bookmarks) {
      throw createSignedOutError();
    }
    return bookmarks;
  }

  return { applyChanges };
}
