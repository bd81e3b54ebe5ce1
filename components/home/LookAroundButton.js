// Opens the AR view, and says how many places it would show.

import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AR_MAX_RANGE_METERS } from "../../constants/ar.js";
import { useListings } from "../../hooks/useGuide.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import { getDistanceMeters, hasCoordinates } from "../../utils/geo.js";
import { formatCount } from "../../utils/text.js";
import { formatDistance } from "../../utils/units.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

export default function LookAroundButton({ onPress }) {
  const listings = useListings();
  const origin = useOrigin();
  const units = useSettingsStore((state) => state.units);
  const placeCount = useMemo(
    () =>
      listings.filter(
        (listing) =>
          hasCoordinates(listing) &&
          getDistanceMeters(origin, listing) <= AR_MAX_RANGE_METERS,
      ).length,
    [listings, origin],
  );

  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Icon name="scan" size={28} color={palette.onAccent} />
      <View style={styles.text}>
        <Typography variant="subheading" color={palette.onAccent}>
          Look around in AR
        </Typography>
        <Typography variant="small" color={palette.onAccent}>
          {formatCount(placeCount, "place")} within{" "}
          {formatDistance(AR_MAX_RANGE_METERS, units)}
        </Typography>
      </View>
      <Icon name="chevron-forward" color={palette.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.accent,
  },
  text: { flex: 1 },
});
