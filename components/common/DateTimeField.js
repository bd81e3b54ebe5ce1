// The label and error around the platform's date or time input.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import DateTimeInput from "./DateTimeInput";
import FieldError from "./FieldError.js";
import Typography from "./Typography.js";

/** `isInvalid` marks the input when its error is displayed elsewhere. */
export default function DateTimeField({
  label,
  error,
  isInvalid = Boolean(error),
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.field, style]}>
      <Typography variant="smallStrong">{label}</Typography>
      <DateTimeInput
        label={label}
        isInvalid={isInvalid}
        style={[styles.input, isInvalid && styles.invalid]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
});
