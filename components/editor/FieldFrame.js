// The optional label above, and error below, a field that has several controls.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import FieldError from "../common/FieldError.js";
import Typography from "../common/Typography.js";

export default function FieldFrame({ ref, label, error, children }) {
  return (
    <View ref={ref} style={styles.frame}>
      {Boolean(label) && (
        <Typography variant="smallStrong" style={styles.label}>
          {label}
        </Typography>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  label: { marginBottom: -spacing.xs },
});
