// One saved listing or event, which a swipe removes.

import { useCallback } from "react";

import { removeBookmarkWithUndo } from "../../stores/bookmarksStore.js";
import EventListItem from "../cards/EventListItem.js";
import ListingCard from "../cards/ListingCard.js";
import SwipeToRemove from "./SwipeToRemove.js";
import UnavailableCard from "./UnavailableCard.js";

/** `listing` and `event` are both undefined when the target is not in the guide. */
export default function BookmarkRow({
  bookmark,
  listing,
  event,
  onOpenListing,
  onOpenEvent,
}) {
  const { targetType, targetId } = bookmark;
  const name = listing?.name ?? event?.title ?? bookmark.name;
  const handleRemove = useCallback(
    () => removeBookmarkWithUndo({ targetType, targetId, name }),
    [targetType, targetId, name],
  );

  return (
    // The key stops a recycled row from inheriting another row's swipe offset.
    <SwipeToRemove key={targetId} onRemove={handleRemove}>
      {listing && <ListingCard listing={listing} onPress={onOpenListing} />}
      {event && <EventListItem event={event} onPress={onOpenEvent} />}
      {!listing && !event && (
        <UnavailableCard bookmark={bookmark} onRemove={handleRemove} />
      )}
    </SwipeToRemove>
  );
}
