// A group of related fields, with an optional title and hint.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import SectionHeader from "../common/SectionHeader.js";
import Hint from "./Hint.js";

export default function FormSection({ title, hint, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <View style={styles.header}>
          <SectionHeader title={title} />
          {Boolean(hint) && <Hint>{hint}</Hint>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  header: {
    gap: spacing.xs,
    marginBottom: -spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
