// A tinted uppercase label. `tone` is a key of the theme's `tones`.

import { StyleSheet, View } from "react-native";

import { tones } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Typography from "./Typography.js";

export default function Tag({ label, tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      <Typography
        variant="overline"
        color={tones[tone].color}
        numberOfLines={1}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
