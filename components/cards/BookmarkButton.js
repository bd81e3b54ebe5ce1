// The heart that saves or removes a listing or event.

import { useContext } from "react";

import { BookmarkRemovalContext } from "../../context/BookmarkRemovalContext.js";
import { addBookmark, useBookmarksStore } from "../../stores/bookmarksStore.js";
import { palette } from "../../theme/palette.js";
import { findBookmark } from "../../utils/bookmarkChanges.js";
import IconButton from "../common/IconButton.js";

export default function BookmarkButton({
  targetType,
  targetId,
  name,
  ...buttonProps
}) {
  const target = { targetType, targetId, name };
  const removeBookmark = useContext(BookmarkRemovalContext);
  const isSaved = useBookmarksStore(
    ({ bookmarks }) => findBookmark(bookmarks, target) !== undefined,
  );
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={`Save ${name}`}
      icon={isSaved ? "heart" : "heart-outline"}
      color={isSaved ? palette.danger : palette.muted}
      onPress={() => (isSaved ? removeBookmark(target) : addBookmark(target))}
      {...buttonProps}
    />
  );
}
