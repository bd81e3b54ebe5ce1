// Builds the rows of the Bookmarks list.

import {
  BOOKMARK_TARGET_TYPES,
  compareNewestFirst,
  getBookmarkKey,
} from "./bookmarkChanges.js";

const SECTION_TITLES = { listing: "Places", event: "Events" };

/** Returns a `{ id, title }` header for each type in use, followed by its `{ id, bookmark }` rows. */
export function buildBookmarkRows(bookmarks, { isNewestFirst }) {
  const sortedBookmarks = [...bookmarks].sort(compareNewestFirst);
  if (!isNewestFirst) {
    sortedBookmarks.reverse();
  }
  return BOOKMARK_TARGET_TYPES.flatMap((targetType) => {
    const rows = sortedBookmarks
      .filter((bookmark) => bookmark.targetType === targetType)
      .map((bookmark) => ({ id: getBookmarkKey(bookmark), bookmark }));
    return rows.length > 0
      ? [{ id: targetType, title: SECTION_TITLES[targetType] }, ...rows]
      : [];
  });
}
