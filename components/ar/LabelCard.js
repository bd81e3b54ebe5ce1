// The content of a floating label: a place's icon, name, distance and whether it is open.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { floatingStyle, radii } from "../../theme/tokens.js";
import { LABEL_METRICS } from "../../utils/ar/labelSize.js";
import { joinDetails } from "../../utils/text.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";
import PlaceIcon from "./PlaceIcon.js";

const {
  padding,
  iconSize,
  nameFontSize,
  nameLineHeight,
  maxNameLineCount,
  detailLineHeight,
  maxFontScale,
} = LABEL_METRICS;
const COLORS = {
  background: palette.card,
  name: palette.text,
  detail: palette.muted,
  open: palette.success,
  closed: palette.danger,
};
const TARGET_COLORS = {
  background: palette.accent,
  name: palette.onAccent,
  detail: palette.onAccent,
  open: palette.onAccent,
  closed: palette.highlight,
};

/** `isOpen` shows only if the listing has hours. */
export default function LabelCard({
  listing,
  distance,
  isOpen,
  isTarget,
  ...touchableProps
}) {
  const colors = isTarget ? TARGET_COLORS : COLORS;
  const status = listing.hours && (isOpen ? "Open" : "Closed");
  return (
    <Touchable
      label={joinDetails(
        listing.name,
        distance,
        status,
        isTarget && "Your destination",
      )}
      style={[styles.label, { backgroundColor: colors.background }]}
      {...touchableProps}
    >
      <PlaceIcon listing={listing} size={iconSize} />
      <View style={styles.text}>
        <Typography
          variant="smallStrong"
          color={colors.name}
          numberOfLines={maxNameLineCount}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.name}
        >
          {listing.name}
        </Typography>
        <Typography
          variant="caption"
          color={colors.detail}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.detail}
        >
          {status ? `${distance} · ` : distance}
          {status && (
            <Typography
              variant="captionStrong"
              color={isOpen ? colors.open : colors.closed}
              maxFontSizeMultiplier={maxFontScale}
            >
              {status}
            </Typography>
          )}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    ...floatingStyle,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: padding + 2,
    padding,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
  name: { fontSize: nameFontSize, lineHeight: nameLineHeight },
  detail: { lineHeight: detailLineHeight },
});
