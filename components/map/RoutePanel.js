// Walking and driving times for a route, and a link to the device's maps app.

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { MAX_VISITOR_DISTANCE_METERS } from "../../utils/origin.js";
import { formatDuration } from "../../utils/units.js";
import Banner from "../common/Banner.js";
import Pill from "../common/Pill.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";

const MODES = {
  walking: { icon: "walk", noun: "walk" },
  driving: { icon: "car", noun: "drive" },
};

function RouteTimes({
  directions: { routesByMode, mode, error, setMode, retry },
}) {
  if (error) {
    // The map itself reports being offline.
    return (
      !error.isOffline && (
        <Banner
          message={error.message}
          action={{ label: "Retry", onPress: () => retry() }}
        />
      )
    );
  }
  if (!routesByMode) {
    return (
      <View style={[styles.row, styles.loading]}>
        <ActivityIndicator color={palette.accent} aria-hidden />
        <Typography variant="small">Estimating the trip…</Typography>
      </View>
    );
  }
  if (routesByMode[mode].meters > MAX_VISITOR_DISTANCE_METERS) {
    return (
      <Typography variant="small">
        This is too far away to estimate a time.
      </Typography>
    );
  }
  return (
    <View style={styles.row}>
      {Object.entries(MODES).map(([key, { icon, noun }]) => {
        const duration = formatDuration(routesByMode[key].seconds);
        return (
          <Pill
            key={key}
            role="radio"
            icon={icon}
            label={duration}
            aria-label={`${duration} ${noun}`}
            isSelected={mode === key}
            onPress={() => setMode(key)}
          />
        );
      })}
    </View>
  );
}

export default function RoutePanel({ directions, style }) {
  return (
    <View style={style}>
      <RouteTimes directions={directions} />
      <View style={styles.footnote}>
        {!directions.error && (
          <Typography variant="small" color={palette.muted}>
            Straight-line estimate
          </Typography>
        )}
        <TextButton
          label="Open in Maps"
          role="link"
          onPress={directions.openInMaps}
        />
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
