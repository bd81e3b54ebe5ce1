// The current temperature as a pill for Home's header, with the data credit in the header's top right corner.

import { StyleSheet, View } from "react-native";

import { useWeather } from "../../hooks/useWeather.js";
import { useClockStore } from "../../stores/clockStore.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import {
  formatDegrees,
  formatUpdatedTime,
  getCondition,
} from "../../utils/weather.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import Typography from "../common/Typography.js";
import WeatherCredit from "./WeatherCredit.js";
import WeatherIcon from "./WeatherIcon.js";

function formatSummary({ snapshot, error }, units) {
  if (!snapshot) {
    return error ? "Weather unavailable" : "Loading weather…";
  }
  const { current } = snapshot;
  return `${formatDegrees(current.tempC, units)}${units} ${getCondition(current).label}`;
}

export default function WeatherStrip({ onPress }) {
  const weather = useWeather();
  const units = useSettingsStore((state) => state.units);
  const today = useClockStore((state) => state.cityDate);
  const { snapshot, isStale } = weather;
  const summary = formatSummary(weather, units);
  const updatedText =
    snapshot && isStale ? formatUpdatedTime(snapshot.fetchedAt, today) : null;

  return (
    <>
      <Card
        label={joinDetails(snapshot && "Weather", summary, updatedText)}
        style={styles.pill}
        onPress={onPress}
      >
        {snapshot && <WeatherIcon conditions={snapshot.current} size={20} />}
        <View style={styles.text}>
          <Typography variant="smallStrong">{summary}</Typography>
          {updatedText && (
            <Typography variant="caption" color={palette.muted}>
              {updatedText}
            </Typography>
          )}
        </View>
        <Icon name="chevron-forward" size={14} />
      </Card>
      {snapshot && (
        <View style={styles.credit}>
          <WeatherCredit isCompact />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  text: { flexShrink: 1 },
  credit: { position: "absolute", top: 0, right: spacing.lg },
});
