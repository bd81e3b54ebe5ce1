// The merge rule for bookmarks. A bookmark is `{ targetType, targetId, name, createdAt }`,
// where `createdAt` is an ISO string in UTC and so compares as text.

import { MAX_BOOKMARKS_PER_ACCOUNT } from "../constants/limits.js";
import { memoizeByIdentity } from "./memoize.js";
import { formatCount } from "./text.js";

export const BOOKMARK_TARGET_TYPES = ["listing", "event"];
export const BOOKMARK_LIMIT_MESSAGE = `You can keep up to ${formatCount(MAX_BOOKMARKS_PER_ACCOUNT, "bookmark")}. Remove some to save more.`;

export function getBookmarkKey({ targetType, targetId }) {
  return `${targetType}:${targetId}`;
}

function indexByKey(bookmarks) {
  return new Map(
    bookmarks.map((bookmark) => [getBookmarkKey(bookmark), bookmark]),
  );
}

const getCachedIndex = memoizeByIdentity(indexByKey);

export function findBookmark(bookmarks, target) {
  return getCachedIndex(bookmarks).get(getBookmarkKey(target));
}

function mergeDuplicates(first, second) {
  return {
    ...first,
    name: second.name ?? first.name,
    createdAt:
      second.createdAt < first.createdAt ? second.createdAt : first.createdAt,
  };
}

/** Applies each `{ add?, remove? }` in order, removals first. A duplicate keeps its earliest date and latest name. */
export function applyBookmarkChanges(bookmarks, ...changeSets) {
  const bookmarkByKey = indexByKey(bookmarks);
  for (const { add = [], remove = [] } of changeSets) {
    for (const target of remove) {
      bookmarkByKey.delete(getBookmarkKey(target));
    }
    for (const bookmark of add) {
      const key = getBookmarkKey(bookmark);
      const duplicate = bookmarkByKey.get(key);
      bookmarkByKey.set(
        key,
        duplicate ? mergeDuplicates(duplicate, bookmark) : bookmark,
      );
    }
  }
  return [...bookmarkByKey.values()];
}

export function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.targetId < second.targetId ? -1 : 1;
  }
  return first.createdAt > second.createdAt ? -1 : 1;
}
