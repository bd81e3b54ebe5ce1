// The merge rule for bookmarks. A bookmark is `{ targetType, targetId, name, createdAt }`,
// where `createdAt` is an ISO string in UTC and so compares as text.

import { MAX_BOOKMARKS_PER_ACCOUNT } from "../constants/limits.js";
import { formatCount } from "./text.js";

export const BOOKMARK_TARGET_TYPES = ["listing", "event"];
export const BOOKMARK_LIMIT_MESSAGE = `You can keep up to ${formatCount(MAX_BOOKMARKS_PER_ACCOUNT, "bookmark")}. Remove some to save more.`;

export function getBookmarkKey({ targetType, targetId }) {
  return `${targetType}:${targetId}`;
}

function mergeDuplicates(first, second) {
  return {
    ...first,
    name: second.name ?? first.name,
    createdAt:
      second.createdAt < first.createdAt ? second.createdAt : first.createdAt,
  };
}

/** Applies `remove`, then `add`. A target that is added twice keeps its earliest date and latest name. */
export function applyBookmarkChanges(bookmarks, { add, remove }) {
  const bookmarkByKey = new Map(
    bookmarks.map((bookmark) => [getBookmarkKey(bookmark), bookmark]),
  );
  for (const target of remove) {
    bookmarkByKey.delete(getBookmarkKey(target));
  }
  for (const bookmark of add) {
    const key = getBookmarkKey(bookmark);
    const existingBookmark = bookmarkByKey.get(key);
    bookmarkByKey.set(
      key,
      existingBookmark ? mergeDuplicates(existingBookmark, bookmark) : bookmark,
    );
  }
  return [...bookmarkByKey.values()];
}

export function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.targetId < second.targetId ? -1 : 1;
  }
  return first.createdAt > second.createdAt ? -1 : 1;
}
