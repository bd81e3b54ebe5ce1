// A round filter or choice control.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { floatingStyle, radii, spacing } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

/** `role` is "button", "checkbox" or "radio". `hasMenu` adds a chevron for a pill that opens a sheet. */
export default function Pill({
  label,
  icon,
  iconColor,
  role = "button",
  isSelected = false,
  hasMenu = false,
  isFloating = false,
  style,
  ...touchableProps
}) {
  const color = isSelected ? palette.accent : palette.text;
  const leadingIcon = role === "checkbox" && isSelected ? "checkmark" : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[
        styles.pill,
        isFloating && floatingStyle,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    >
      {leadingIcon && (
        <Icon name={leadingIcon} size={16} color={iconColor ?? color} />
      )}
      <Typography
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  label: { flexShrink: 1 },
});
