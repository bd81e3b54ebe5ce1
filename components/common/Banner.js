// An inline notice with an optional `action` of `{ label, onPress }`.

import { StyleSheet, View } from "react-native";

import { tones } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";
import TextButton from "./TextButton.js";
import Typography from "./Typography.js";

export default function Banner({
  message,
  icon = "information-circle",
  tone = "warning",
  action,
  onDismiss,
  style,
}) {
  const { color, tint } = tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} size={18} color={color} />
      <Typography variant="small" style={styles.message}>
        {message}
      </Typography>
      {action && <TextButton color={color} {...action} />}
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="close"
          color={color}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  dismiss: { marginHorizontal: -spacing.sm },
  message: { flex: 1, paddingVertical: spacing.sm },
});
