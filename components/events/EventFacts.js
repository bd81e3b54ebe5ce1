// An event's time, venue and price. Missing ones are left out.

import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { getZoneSuffix } from "../../utils/dateText.js";
import { formatEventSchedule } from "../../utils/eventText.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";

export default function EventFacts({ event, venue, onOpenVenue }) {
  const today = useClockStore((state) => state.cityDate);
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
          subtitle={venue.address}
          trailing={
            <Icon name="chevron-forward" size={18} color={palette.muted} />
          }
          onPress={onOpenVenue}
        />
      )}
      {Boolean(event.priceText) && (
        <ListRow icon="ticket-outline" title={event.priceText} />
      )}
    </RowGroup>
  );
}
