// A low-emphasis button that looks like a link.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

export default function TextButton({
  label,
  icon,
  color = palette.accent,
  style,
  ...touchableProps
}) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
