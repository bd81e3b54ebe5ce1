// The two main actions at the bottom of an editor screen, below the last failure if there is one.

import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { dismissSnackbar } from "../../stores/snackbarStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";

/** `secondaryProps` and `primaryProps` are ActionButton props. */
export default function ActionBar({
  failureMessage,
  secondaryProps,
  primaryProps,
}) {
  // A snackbar would cover the failure, and iOS does not announce live regions.
  useEffect(() => {
    if (failureMessage) {
      dismissSnackbar();
      AccessibilityInfo.announceForAccessibility(failureMessage);
    }
  }, [failureMessage]);

  return (
    <View style={styles.bar}>
      {Boolean(failureMessage) && (
        <Banner tone="danger" icon="alert-circle" message={failureMessage} />
      )}
      <View style={styles.buttons}>
        <ActionButton
          variant="secondary"
          style={styles.button}
          {...secondaryProps}
        />
        <ActionButton style={styles.button} {...primaryProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "40%", paddingHorizontal: spacing.sm },
});
