// A titled card of rows.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import RowGroup from "../common/RowGroup.js";
import SectionHeader from "../common/SectionHeader.js";

export default function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
