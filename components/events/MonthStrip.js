// One month's days in a scrolling row, with a dot on each day that has events.

import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { palette, tones } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import { formatPlainDate } from "../../utils/dateText.js";
import { formatCount } from "../../utils/text.js";
import Card from "../common/Card.js";
import IconButton from "../common/IconButton.js";
import Typography from "../common/Typography.js";

function DayButton({ date, eventCount, isToday, isSelected, ...cardProps }) {
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      label={`${formatPlainDate(date, "cccc, LLLL d")}, ${formatCount(eventCount, "event")}`}
      style={[styles.day, isSelected && styles.selectedDay]}
      {...cardProps}
    >
      <Typography
        variant={isToday ? "captionStrong" : "caption"}
        color={isSelected ? palette.onAccent : palette.muted}
        maxFontSizeMultiplier={1.4}
      >
        {isToday ? "Today" : formatPlainDate(date, "ccc")}
      </Typography>
      <Typography
        variant="subheading"
        color={isSelected ? palette.onAccent : palette.text}
        maxFontSizeMultiplier={1.4}
      >
        {formatPlainDate(date, "d")}
      </Typography>
      <View
        style={[
          styles.dot,
          isSelected && styles.selectedDot,
          eventCount === 0 && styles.hiddenDot,
        ]}
      />
    </Card>
  );
}

export default function MonthStrip({ calendar }) {
  const { month, previousMonth, nextMonth, selectedDate, monthDays, today } =
    calendar;
  const scrollRef = useRef(null);
  const openingDay = monthDays.find(
    ({ date, eventCount }) => date === today || eventCount > 0,
  );

  function scrollToDay({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({ x: layout.x - spacing.lg, animated: false });
  }

  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <Typography
          variant="heading"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.4}
          style={styles.month}
        >
          {formatPlainDate(month, "LLLL yyyy")}
        </Typography>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          isDisabled={!previousMonth}
          onPress={() => calendar.selectMonth(previousMonth)}
        />
        <IconButton
          label="Next month"
          icon="chevron-forward"
          isDisabled={!nextMonth}
          onPress={() => calendar.selectMonth(nextMonth)}
        />
      </View>
      <ScrollView
        // A new first day starts a new row, at its left end.
        key={monthDays[0]?.date}
        ref={scrollRef}
        horizontal
        contentContainerStyle={styles.days}
      >
        {monthDays.map(({ date, eventCount }) => (
          <DayButton
            key={date}
            date={date}
            eventCount={eventCount}
            isToday={date === today}
            isSelected={date === selectedDate}
            onLayout={date === openingDay?.date ? scrollToDay : undefined}
            onPress={() =>
              calendar.selectDate(date === selectedDate ? null : date)
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  month: { flex: 1 },
  days: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  day: {
    minWidth: 48,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.button,
  },
  selectedDay: { borderColor: palette.accent, backgroundColor: palette.accent },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: tones.event.color,
  },
  selectedDot: { backgroundColor: palette.highlight },
  hiddenDot: { opacity: 0 },
});
