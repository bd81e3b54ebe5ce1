// An event in a list: photo, type, title, time, venue, price and a heart.

import { memo } from "react";

import { useListing } from "../../hooks/useGuide.js";
import { useDistanceText } from "../../hooks/useOrigin.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette, tones } from "../../theme/palette.js";
import { formatEventTime } from "../../utils/eventText.js";
import { joinDetails } from "../../utils/text.js";
import Tag from "../common/Tag.js";
import Typography from "../common/Typography.js";
import EntryCard from "./EntryCard.js";

/** `onPress` receives the event. */
function EventListItem({ event, onPress }) {
  const today = useClockStore((state) => state.cityDate);
  const hasStarted = useClockStore(
    (state) => Date.parse(event.startsAt) <= state.nowMs,
  );
  const venue = useListing(event.venueListingId);
  const distanceText = useDistanceText(event);
  const details = joinDetails(venue?.name ?? distanceText, event.priceText);

  return (
    <EntryCard
      entry={event}
      targetType="event"
      name={event.title}
      tone="event"
      icon="calendar"
      extraTag={hasStarted && <Tag label="On now" tone="success" />}
      onPress={onPress}
    >
      <Typography variant="smallStrong" color={tones.event.color}>
        {formatEventTime(event, today)}
      </Typography>
      {details !== "" && (
        <Typography variant="small" color={palette.muted} numberOfLines={2}>
          {details}
        </Typography>
      )}
    </EntryCard>
  );
}

export default memo(EventListItem);
