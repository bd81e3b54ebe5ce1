// An active deal on a listing's page.

import { StyleSheet } from "react-native";

import { tones } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

export default function DealLink({ deal, onPress }) {
  return (
    <Touchable
      label={`Deal: ${deal.title}`}
      style={styles.link}
      onPress={onPress}
    >
      <Icon name="pricetag" size={18} color={tones.deal.color} />
      <Typography
        variant="bodyStrong"
        color={tones.deal.color}
        style={styles.title}
      >
        {deal.title}
      </Typography>
      <Icon name="chevron-forward" size={18} color={tones.deal.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: tones.deal.tint,
  },
  title: { flex: 1 },
});
