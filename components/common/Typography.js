// Text in one of the theme's variants.

import { Text } from "react-native-paper";

import { palette } from "../../theme/palette.js";
import { textVariants } from "../../theme/tokens.js";

export default function Typography({
  variant = "body",
  color = palette.text,
  style,
  ...textProps
}) {
  return (
    <Text
      style={[textVariants[variant], { color }, style]}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}
