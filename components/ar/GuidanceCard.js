// The card at the bottom of the AR view: an icon, two lines of text and one button.

import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { floatingStyle, radii, spacing } from "../../theme/tokens.js";
import { LABEL_METRICS } from "../../utils/ar/labelSize.js";
import Card from "../common/Card.js";
import Pill from "../common/Pill.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

/** `action` holds Pill props. `onPress` makes the icon and text a button too. `isAnnounced` speaks each new title. */
export default function GuidanceCard({
  icon,
  title,
  detail,
  action,
  isAnnounced = false,
  onPress,
}) {
  // iOS has no live regions.
  useEffect(() => {
    if (isAnnounced && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isAnnounced, title]);

  const Summary = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Summary testID="ar-guidance" style={styles.summary} onPress={onPress}>
        <View style={styles.disc}>{icon}</View>
        <View style={styles.text}>
          <Typography
            variant="subheading"
            aria-live={isAnnounced ? "polite" : "off"}
            numberOfLines={2}
            maxFontSizeMultiplier={LABEL_METRICS.maxFontScale}
            style={styles.title}
          >
            {title}
          </Typography>
          {Boolean(detail) && (
            <Typography
              variant="small"
              color={palette.muted}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_METRICS.maxFontScale}
            >
              {detail}
            </Typography>
          )}
        </View>
      </Summary>
      <Pill {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...floatingStyle,
    // Two title lines fit, so that a change of text never resizes the label area.
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
  text: { flex: 1 },
  title: { fontSize: 16, lineHeight: 19 },
});
