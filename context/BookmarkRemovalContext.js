// The function that a heart calls to remove its bookmark. The Bookmarks tab provides one with undo.

import { createContext } from "react";

import { removeBookmark } from "../stores/bookmarksStore.js";

export const BookmarkRemovalContext = createContext(removeBookmark);
