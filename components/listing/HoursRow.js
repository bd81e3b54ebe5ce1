// Today's hours, which expand to the whole week.

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { WEEKDAY_KEYS, WEEKDAY_NAMES } from "../../constants/content.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { getZoneSuffix } from "../../utils/dateText.js";
import {
  formatDaySpans,
  formatTodaySpans,
  getWeekdayIndex,
} from "../../utils/hours.js";
import { joinDetails } from "../../utils/text.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";
import Typography from "../common/Typography.js";

export default function HoursRow({ hours, hoursNote }) {
  const { nowMs, weekMinute } = useClockStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const todayIndex = getWeekdayIndex(weekMinute);

  if (!hours) {
    return (
      <ListRow
        icon="time-outline"
        title="Hours not listed"
        subtitle={hoursNote}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="time-outline"
        title={`Today: ${formatTodaySpans(hours, weekMinute).join(", ")}`}
        subtitle={joinDetails(getZoneSuffix(nowMs).trim(), hoursNote)}
        trailing={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            color={palette.muted}
          />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.week}>
          {WEEKDAY_KEYS.map((weekday, dayIndex) => {
            const variant = dayIndex === todayIndex ? "smallStrong" : "small";
            return (
              <View
                key={weekday}
                testID={dayIndex === todayIndex ? "hours-today" : undefined}
                style={styles.day}
              >
                <Typography variant={variant}>
                  {WEEKDAY_NAMES[dayIndex]}
                </Typography>
                <Typography variant={variant} style={styles.spans}>
                  {formatDaySpans(hours[weekday]).join("\n")}
                </Typography>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: {
    gap: spacing.sm,
    paddingLeft: 48,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
  },
  day: { flexDirection: "row", gap: spacing.md },
  spans: { flex: 1, textAlign: "right" },
});
