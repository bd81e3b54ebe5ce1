// A section title with an optional trailing element.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import Typography from "./Typography.js";

export default function SectionHeader({ title, trailing }) {
  return (
    <View style={styles.header}>
      <Typography
        variant="heading"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Typography>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
