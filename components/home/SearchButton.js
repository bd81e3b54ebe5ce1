// Home's search bar, which opens the Search screen.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import Typography from "../common/Typography.js";

const LABEL = "Search places and events";

export default function SearchButton({ onPress }) {
  return (
    <Card label={LABEL} style={styles.bar} onPress={onPress}>
      <Icon name="search" color={palette.muted} />
      <Typography color={palette.muted} numberOfLines={1} style={styles.label}>
        {LABEL}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
