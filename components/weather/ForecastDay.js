// One day of the forecast: sky, chance of precipitation, high and low.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import {
  formatDegrees,
  formatForecastDay,
  getCondition,
} from "../../utils/weather.js";
import Typography from "../common/Typography.js";
import WeatherIcon from "./WeatherIcon.js";

export default function ForecastDay({ day, units, today }) {
  const dayName = formatForecastDay(day.date, today);
  const details = joinDetails(
    getCondition(day).label,
    `${day.precipPct}%\u00a0rain`,
  );
  const high = formatDegrees(day.highC, units);
  const low = formatDegrees(day.lowC, units);

  return (
    <View
      accessible
      role="group"
      aria-label={`${dayName}: ${details}, high ${high}, low ${low}`}
      testID="forecast-day"
      style={styles.row}
    >
      <WeatherIcon conditions={day} size={28} />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{dayName}</Typography>
        <Typography variant="small" color={palette.muted}>
          {details}
        </Typography>
      </View>
      <Typography variant="subheading">
        {high}
        <Typography color={palette.muted}> / {low}</Typography>
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
