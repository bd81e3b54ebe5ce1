// The heart that saves or removes a listing or event.

import {
  toggleBookmark,
  useBookmarksStore,
} from "../../stores/bookmarksStore.js";
import { palette } from "../../theme/palette.js";
import { hasBookmark } from "../../utils/bookmarkChanges.js";
import IconButton from "../common/IconButton.js";

export default function BookmarkButton({
  targetType,
  targetId,
  name,
  ...buttonProps
}) {
  const isSaved = useBookmarksStore(({ bookmarks }) =>
    hasBookmark(bookmarks, { targetType, targetId }),
  );
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={`Save ${name}`}
      icon={isSaved ? "heart" : "heart-outline"}
      color={isSaved ? palette.danger : palette.muted}
      onPress={() => toggleBookmark({ targetType, targetId, name })}
      {...buttonProps}
    />
  );
}
