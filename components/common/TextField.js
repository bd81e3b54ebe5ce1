// A labeled text input with an optional hint and error.

import { Platform, StyleSheet, TextInput, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { fonts, spacing } from "../../theme/tokens.js";
import FieldError from "./FieldError.js";
import { inputStyles } from "./inputStyles.js";
import Typography from "./Typography.js";

export default function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}) {
  return (
    <View style={[inputStyles.field, style]}>
      <Typography variant="smallStrong">{label}</Typography>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        style={[
          inputStyles.box,
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && inputStyles.invalid,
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
  input: {
    padding: spacing.md,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: {
    minHeight: 120,
    textAlignVertical: "top",
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});
