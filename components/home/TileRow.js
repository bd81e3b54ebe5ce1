// The tinted tiles that open each part of the guide. A tile is `{ label, icon, tone, onPress }`.

import { StyleSheet, View } from "react-native";

import { tones } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";

export default function TileRow({ tiles }) {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          label={label}
          style={[styles.tile, { backgroundColor: tones[tone].tint }]}
          onPress={onPress}
        >
          <Icon name={icon} size={26} color={tones[tone].color} />
          <Typography variant="smallStrong" color={tones[tone].color}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "17.5%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.card,
  },
});
