// A labeled button.

import { ActivityIndicator, StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

const VARIANTS = {
  primary: {
    color: palette.onAccent,
    backgroundColor: palette.accent,
    borderColor: palette.accent,
  },
  secondary: {
    color: palette.accent,
    backgroundColor: palette.card,
    borderColor: palette.border,
  },
  danger: {
    color: palette.danger,
    backgroundColor: palette.card,
    borderColor: palette.danger,
  },
};

/** `isStacked` puts the icon above the label, for a row of equal actions. */
export default function ActionButton({
  label,
  icon,
  variant = "primary",
  isStacked = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { color, ...colors } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, isStacked && styles.stacked, colors, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Typography
        variant={isStacked ? "smallStrong" : "bodyStrong"}
        color={color}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  stacked: { flexDirection: "column", gap: 2, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: "center" },
});
