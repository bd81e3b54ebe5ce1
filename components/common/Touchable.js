// The base of every control: a role, a label, a 44 pt target and pressed feedback.

import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens.js";

const TOGGLE_ROLES = ["checkbox", "radio", "switch"];

export default function Touchable({
  label,
  role = "button",
  isDisabled = false,
  style,
  ...pressableProps
}) {
  // react-native-web activates only buttons with Space.
  function handleKeyDown(event) {
    if (event.key === " " && !isDisabled) {
      event.preventDefault();
      pressableProps.onPress();
    }
  }

  return (
    <Pressable
      onKeyDown={TOGGLE_ROLES.includes(role) ? handleKeyDown : undefined}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    userSelect: "none",
  },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.55 },
});
