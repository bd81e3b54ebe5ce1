// A listing's amenities, as a wrapping checklist.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { capitalizeFirst } from "../../utils/text.js";
import Icon from "../common/Icon.js";
import SectionHeader from "../common/SectionHeader.js";
import Typography from "../common/Typography.js";

export default function AmenityList({ amenities }) {
  if (amenities.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Amenities" />
      <View style={styles.list}>
        {amenities.map((amenity) => (
          <View key={amenity} style={styles.item}>
            <Icon name="checkmark-circle" size={18} color={palette.success} />
            <Typography style={styles.label}>
              {capitalizeFirst(amenity)}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  item: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  label: { flexShrink: 1 },
});
