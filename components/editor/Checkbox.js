// A checkbox. `label` is read by screen readers; `children` appear beside it.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";

export default function Checkbox({ label, isChecked, onPress, children }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={22}
        color={isChecked ? palette.accent : palette.inputBorder}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
});
