// The temperature, sky, feels-like temperature and wind, with the time of the reading.

import { StyleSheet, View } from "react-native";

import { CITY_NAME } from "../../constants/city.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import {
  formatDegrees,
  formatUpdatedTime,
  formatWindSpeed,
  getCondition,
} from "../../utils/weather.js";
import Card from "../common/Card.js";
import Typography from "../common/Typography.js";
import WeatherIcon from "./WeatherIcon.js";

function Measurement({ label, value }) {
  return (
    <View accessible style={styles.measurement}>
      <Typography variant="overline" color={palette.muted}>
        {label}
      </Typography>
      <Typography variant="subheading">{value}</Typography>
    </View>
  );
}

export default function CurrentConditions({
  snapshot: { current, fetchedAt },
  units,
  today,
}) {
  return (
    <Card>
      <View style={styles.summary}>
        <View accessible style={styles.text}>
          <Typography variant="overline" color={palette.accent}>
            {CITY_NAME}
          </Typography>
          <Typography
            variant="display"
            maxFontSizeMultiplier={1}
            style={styles.temperature}
          >
            {formatDegrees(current.tempC, units) + units}
          </Typography>
          <Typography variant="subheading">
            {getCondition(current).label}
          </Typography>
          <Typography variant="small" color={palette.muted}>
            {formatUpdatedTime(fetchedAt, today)}
          </Typography>
        </View>
        <WeatherIcon conditions={current} size={88} />
      </View>
      <View style={styles.measurements}>
        <Measurement
          label="Feels like"
          value={formatDegrees(current.feelsC, units)}
        />
        <Measurement
          label="Wind"
          value={formatWindSpeed(current.windKph, units)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  temperature: { fontSize: 56, lineHeight: 66 },
  measurements: {
    flexDirection: "row",
    padding: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  measurement: { flex: 1, gap: 2 },
});
