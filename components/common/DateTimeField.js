// The label and error around the platform's date or time input.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import DateTimeInput from "./DateTimeInput";
import FieldError from "./FieldError.js";
import { inputStyles } from "./inputStyles.js";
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
    <View style={[inputStyles.field, style]}>
      <Typography variant="smallStrong">{label}</Typography>
      <DateTimeInput
        label={label}
        isInvalid={isInvalid}
        style={[
          inputStyles.box,
          styles.input,
          isInvalid && inputStyles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
