// The calendar's events under a heading for each day.

import { useCallback, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { isDeviceOnCityTime } from "../../utils/cityTime.js";
import { formatFullDate, getRelativeDayName } from "../../utils/dateText.js";
import { joinDetails } from "../../utils/text.js";
import EventListItem from "../cards/EventListItem.js";
import Banner from "../common/Banner.js";
import GuideList from "../common/GuideList.js";
import StatusView from "../common/StatusView.js";
import SyncBanner from "../common/SyncBanner.js";
import Typography from "../common/Typography.js";

function buildRows(days, today) {
  return days.flatMap(({ date, events }) => [
    {
      type: "heading",
      id: date,
      text: joinDetails(
        getRelativeDayName(date, today),
        formatFullDate(date, today),
      ),
    },
    ...events.map((event) => ({
      type: "event",
      id: `${date} ${event.id}`,
      event,
    })),
  ]);
}

function EmptyDays({ calendar }) {
  if (calendar.events.length === 0) {
    return (
      <StatusView
        icon="calendar-outline"
        title="No events yet"
        message="New events appear as soon as they are published."
      />
    );
  }
  if (calendar.selectedDate) {
    return (
      <StatusView
        icon="calendar-outline"
        title="Nothing on this day"
        message="Days with a dot have events."
        action={{
          label: "Show all days",
          onPress: () => calendar.selectDate(null),
        }}
      />
    );
  }
  return (
    <StatusView
      icon="options-outline"
      title="No events match"
      message="Try other dates or another type."
      action={{ label: "Clear filters", onPress: calendar.clearFilters }}
    />
  );
}

function ListNotes() {
  const nowMs = useClockStore((state) => state.nowMs);
  return (
    <>
      <SyncBanner style={styles.note} />
      {!isDeviceOnCityTime(nowMs) && (
        <Banner
          tone="neutral"
          icon="time"
          message={`Events are in ${CITY_NAME} time.`}
          style={styles.note}
        />
      )}
    </>
  );
}

export default function EventDayList({ calendar, onOpenEvent }) {
  const { days, today, selection } = calendar;
  const listRef = useRef(null);
  const rows = useMemo(() => buildRows(days, today), [days, today]);
  const renderRow = useCallback(
    ({ item }) =>
      item.type === "event" ? (
        <EventListItem event={item.event} onPress={onOpenEvent} />
      ) : (
        <Typography
          variant="smallStrong"
          role="heading"
          aria-level={3}
          color={palette.muted}
          style={styles.heading}
        >
          {item.text}
        </Typography>
      ),
    [onOpenEvent],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [selection]);

  return (
    <GuideList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      onEndReached={calendar.showMoreDays}
      ListHeaderComponent={ListNotes}
      ListEmptyComponent={<EmptyDays calendar={calendar} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  note: { marginBottom: spacing.sm },
});
