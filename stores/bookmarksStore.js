// The listings and events that the visitor saved.

import { createPersistedStore } from "./persistedStore.js";

export const useBookmarksStore = createPersistedStore({
  name: "bookmarks",
  initialState: { bookmarks: [] },
  isValid: ({ bookmarks }) => bookmarks.every((bookmark) => bookmark.targetId),
});

export function toggleBookmark({ targetType, targetId, name }) {
  return useBookmarksStore.save(({ bookmarks }) => {
    const otherBookmarks = bookmarks.filter(
      (bookmark) => bookmark.targetId !== targetId,
    );
    if (otherBookmarks.length < bookmarks.length) {
      return { bookmarks: otherBookmarks };
    }
    return {
      bookmarks: [
        ...bookmarks,
        { targetType, targetId, name, createdAt: new Date().toISOString() },
      ],
    };
  });
}
