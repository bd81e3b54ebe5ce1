// Explains why no label shows, and what to do about it.

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AR_MAX_RANGE_METERS, DEFAULT_AR_FILTERS } from "../../constants/ar.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { floatingStyle, spacing } from "../../theme/tokens.js";
import { describeShortestTurn } from "../../utils/ar/guidance.js";
import { formatDistance } from "../../utils/units.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";
import { SETTINGS_ACTION } from "./settingsAction.js";

/** Shows a spinner when there is no `icon`. */
function Hint({ icon, title, message, action }) {
  return (
    <Card
      role="status"
      aria-live="polite"
      style={[styles.hint, !action && styles.passive]}
    >
      {icon ? (
        <Icon name={icon} size={26} color={palette.accent} />
      ) : (
        <ActivityIndicator color={palette.accent} aria-hidden />
      )}
      <View style={styles.text}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="small" color={palette.muted}>
          {message}
        </Typography>
        {action && <TextButton {...action} />}
      </View>
    </Card>
  );
}

export default function ViewHint({
  frame,
  partition,
  filters,
  fixProblem,
  onFiltersChange,
  onMoveTo,
}) {
  const units = useSettingsStore((state) => state.units);
  const { here, ahead, left, right } = partition;
  const offScreenPlaces = [...left, ...right];
  const range = formatDistance(filters.rangeMeters, units);
  const moveAction = { label: "Move to…", onPress: onMoveTo };

  if (fixProblem === "coarse") {
    return (
      <Hint
        icon="locate"
        title="AR needs your precise location"
        message="Turn on Precise Location in your device's settings."
        action={SETTINGS_ACTION ?? moveAction}
      />
    );
  }
  if (fixProblem === "missing") {
    return (
      <Hint
        title="Finding your location"
        message="Check that location is turned on. Open sky helps."
        action={moveAction}
      />
    );
  }
  if (here.length + ahead.length + offScreenPlaces.length === 0) {
    const isFiltered =
      filters.category ||
      filters.isOpenNow ||
      filters.rangeMeters < AR_MAX_RANGE_METERS;
    return isFiltered ? (
      <Hint
        icon="funnel-outline"
        title="No places match"
        message={`Nothing within ${range} fits these filters.`}
        action={{
          label: "Clear filters",
          onPress: () => onFiltersChange(DEFAULT_AR_FILTERS),
        }}
      />
    ) : (
      <Hint
        icon="map-outline"
        title={`No places within ${range}`}
        message="Look around from another spot."
        action={moveAction}
      />
    );
  }
  if (frame.isSteep) {
    return (
      <Hint
        icon="phone-portrait-outline"
        title="Hold your phone upright"
        message="Point the camera along the street to see labels."
      />
    );
  }
  if (
    ahead.length === 0 &&
    frame.placements.length === 0 &&
    offScreenPlaces.length > 0
  ) {
    return (
      <Hint
        icon="compass-outline"
        title="Nothing this way"
        message={`${describeShortestTurn(offScreenPlaces, frame)} to find places.`}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  hint: {
    ...floatingStyle,
    maxWidth: 296,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Without an action, a drag that starts on the hint reaches the view behind it.
  passive: { pointerEvents: "none" },
  text: { flexShrink: 1 },
});
