// The calendar's events under a heading for each day.

import { useCallback, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { isDeviceOnCityTime, parseCityDateTime } from "../../utils/cityTime.js";
import {
  formatFullDate,
  formatPlainDate,
  getRelativeDayName,
} from "../../utils/dateText.js";
import { joinDetails } from "../../utils/text.js";
import EventListItem from "../cards/EventListItem.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";
import GuideList from "../common/GuideList.js";
import StatusView from "../common/StatusView.js";
import SyncBanner from "../common/SyncBanner.js";
import Typography from "../common/Typography.js";
import ContinuingEventRow from "./ContinuingEventRow.js";

function buildDayRows({ date, events }, today) {
  const dayStartMs = parseCityDateTime(date).toMillis();
  const text = joinDetails(
    getRelativeDayName(date, today),
    formatFullDate(date, today),
  );
  return [
    { type: "heading", id: date, text },
    ...events.map((event) => {
      const isContinuing =
        date > today && Date.parse(event.startsAt) < dayStartMs;
      return {
        type: isContinuing ? "continuation" : "card",
        id: `${date} ${event.id}`,
        event,
      };
    }),
  ];
}

function DayRow({ row: { type, text, event }, today, onOpenEvent }) {
  if (type === "card") {
    return <EventListItem event={event} onPress={onOpenEvent} />;
  }
  if (type === "continuation") {
    return (
      <ContinuingEventRow event={event} today={today} onPress={onOpenEvent} />
    );
  }
  return (
    <Typography
      variant="smallStrong"
      role="heading"
      aria-level={3}
      color={palette.muted}
      style={styles.heading}
    >
      {text}
    </Typography>
  );
}

function NextMonthButton({ calendar }) {
  const { nextMonth, selectedDate, selection, hasMoreDays } = calendar;
  const isAtMonthEnd = !selectedDate && !selection.to && !hasMoreDays;
  if (!nextMonth || !isAtMonthEnd) {
    return null;
  }
  return (
    <ActionButton
      label={`Show ${formatPlainDate(nextMonth, "LLLL")}`}
      variant="secondary"
      style={styles.nextMonth}
      onPress={() => calendar.selectMonth(nextMonth)}
    />
  );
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
  if (calendar.matchCount > 0) {
    return <StatusView icon="calendar-outline" title="Nothing this month" />;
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
  const rows = useMemo(
    () => days.flatMap((day) => buildDayRows(day, today)),
    [days, today],
  );
  const renderRow = useCallback(
    ({ item }) => <DayRow row={item} today={today} onOpenEvent={onOpenEvent} />,
    [today, onOpenEvent],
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
      ListFooterComponent={<NextMonthButton calendar={calendar} />}
      ListEmptyComponent={<EmptyDays calendar={calendar} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  nextMonth: { marginTop: spacing.lg },
  note: { marginBottom: spacing.sm },
});
