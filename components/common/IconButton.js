// A round button that shows only an icon. `label` is read by screen readers.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { floatingStyle, MIN_TOUCH_SIZE, radii } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** `isFloating` adds a white disc, for use over a map, photo or camera feed. */
export default function IconButton({
  icon,
  color = palette.text,
  isFloating = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={23} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  floating: { backgroundColor: palette.card, ...floatingStyle },
});
