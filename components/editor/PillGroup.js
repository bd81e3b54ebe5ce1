// Pills that wrap onto as many lines as they need. It renders nothing without pills.

import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";

export default function PillGroup(viewProps) {
  if (Children.toArray(viewProps.children).length === 0) {
    return null;
  }
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
