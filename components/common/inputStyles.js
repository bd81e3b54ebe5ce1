// The box that text, date and time inputs share.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";

export const inputStyles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: 48,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
});
