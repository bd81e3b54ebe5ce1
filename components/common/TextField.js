// A labeled text input with an optional hint and error.

import { Platform, StyleSheet, TextInput, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { fonts, radii, spacing } from "../../theme/tokens.js";
import FieldError from "./FieldError.js";
import Typography from "./Typography.js";

export default function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.field, style]}>
      <Typography variant="smallStrong">{label}</Typography>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {Boolean(hint) && !error && (
        <Typography variant="small" color={palette.muted}>
          {hint}
        </Typography>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: {
    minHeight: 120,
    textAlignVertical: "top",
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  invalid: { borderColor: palette.danger },
});
