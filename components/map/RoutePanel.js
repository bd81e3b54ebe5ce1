// Walking and driving times for a route, and the hand-over to the device's maps app.

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { formatDuration } from "../../utils/units.js";
import Banner from "../common/Banner.js";
import Pill from "../common/Pill.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";

const MODES = {
  walking: { icon: "walk", noun: "walk" },
  driving: { icon: "car", noun: "drive" },
};

export default function RoutePanel({ directions, style }) {
  const { routesByMode, mode, error, setMode, retry, openInMaps } = directions;
  return (
    <View style={style}>
      {error && (
        <Banner
          message={error.message}
          action={{ label: "Retry", onPress: () => retry() }}
        />
      )}
      {!error && !routesByMode && (
        <View style={[styles.row, styles.loading]}>
          <ActivityIndicator color={palette.accent} aria-hidden />
          <Typography variant="small">Estimating the trip…</Typography>
        </View>
      )}
      {!error && routesByMode && (
        <View style={styles.row}>
          {Object.entries(MODES).map(([key, { icon, noun }]) => (
            <Pill
              key={key}
              role="radio"
              icon={icon}
              label={`${formatDuration(routesByMode[key].seconds)} ${noun}`}
              isSelected={mode === key}
              onPress={() => setMode(key)}
            />
          ))}
        </View>
      )}
      <View style={styles.footnote}>
        {!error && (
          <Typography variant="small" color={palette.muted}>
            Straight-line estimate
          </Typography>
        )}
        <TextButton label="Open in Maps" role="link" onPress={openInMaps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm - 2,
  },
  loading: { minHeight: 44 },
  footnote: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
