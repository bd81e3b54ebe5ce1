// Upcoming events: filters, a month strip and the list by day.

import { useCallback } from "react";

import GuideGate from "../../components/common/GuideGate.js";
import RefreshButton from "../../components/common/RefreshButton.js";
import Screen from "../../components/common/Screen.js";
import EventDayList from "../../components/events/EventDayList.js";
import CalendarFilterBar from "../../components/events/CalendarFilterBar.js";
import MonthStrip from "../../components/events/MonthStrip.js";
import { useEventCalendar } from "../../hooks/useEventCalendar.js";

export default function EventsCalendarScreen({ navigation }) {
  const calendar = useEventCalendar();
  const handleOpenEvent = useCallback(
    ({ id }) => navigation.navigate("Event", { id }),
    [navigation],
  );

  return (
    <Screen title="Events" trailing={<RefreshButton />}>
      <GuideGate kind="events">
        {calendar.events.length > 0 && (
          <>
            <CalendarFilterBar calendar={calendar} />
            <MonthStrip calendar={calendar} />
          </>
        )}
        <EventDayList calendar={calendar} onOpenEvent={handleOpenEvent} />
      </GuideGate>
    </Screen>
  );
}
