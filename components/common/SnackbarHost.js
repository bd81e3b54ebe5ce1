// Shows the current snackbar above the tab bar and dismisses it after a timeout.

import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SECOND_MS } from "../../constants/time.js";
import {
  dismissSnackbar,
  useSnackbarStore,
} from "../../stores/snackbarStore.js";
import { palette } from "../../theme/palette.js";
import {
  columnStyle,
  floatingStyle,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from "../../theme/tokens.js";
import TextButton from "./TextButton.js";
import Typography from "./Typography.js";

const MESSAGE_DURATION_MS = 4 * SECOND_MS;
const ACTION_DURATION_MS = 8 * SECOND_MS;

export default function SnackbarHost() {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(
      dismissSnackbar,
      snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [snackbar]);

  if (!snackbar) {
    return null;
  }

  function handleAction() {
    dismissSnackbar();
    snackbar.action.onPress();
  }

  return (
    <View
      style={[
        styles.host,
        { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.lg },
      ]}
    >
      <View
        role="alert"
        style={[styles.snackbar, !snackbar.action && styles.passive]}
      >
        <Typography
          variant="small"
          color={palette.onAccent}
          style={styles.message}
        >
          {snackbar.message}
        </Typography>
        {snackbar.action && (
          <TextButton
            label={snackbar.action.label}
            color={palette.highlight}
            onPress={handleAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "box-none",
  },
  snackbar: {
    ...columnStyle,
    ...floatingStyle,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: palette.text,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md + 2 },
});
