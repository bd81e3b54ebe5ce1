// The main actions of a detail screen, side by side. The first is primary.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import ActionButton from "./ActionButton.js";

export default function ActionRow({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          isStacked
          variant={index === 0 ? "primary" : "secondary"}
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "30%" },
});
