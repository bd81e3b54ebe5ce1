// An event's time, location and price.

import { useDistanceText } from "../../hooks/useOrigin.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { getZoneSuffix } from "../../utils/dateText.js";
import { formatEventSchedule } from "../../utils/eventText.js";
import { joinDetails } from "../../utils/text.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";

export default function EventFacts({ event, venue, onOpenVenue }) {
  const today = useClockStore((state) => state.cityDate);
  const distanceText = useDistanceText(event);
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        title={formatEventSchedule(event, today)}
        subtitle={getZoneSuffix(event.startsAt).trim()}
      />
      {venue && (
        <ListRow
          icon="location-outline"
          role="link"
          title={venue.name}
          subtitle={joinDetails(venue.address, distanceText)}
          trailing={
            <Icon name="chevron-forward" size={18} color={palette.muted} />
          }
          onPress={onOpenVenue}
        />
      )}
      {!venue && (
        <ListRow
          icon="location-outline"
          title="Marked on the map below"
          subtitle={distanceText}
        />
      )}
      {Boolean(event.priceText) && (
        <ListRow icon="ticket-outline" title={event.priceText} />
      )}
    </RowGroup>
  );
}
