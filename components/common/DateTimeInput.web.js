// The browser's own date or time input. Its value is plain text, so no time zone applies.

import { StyleSheet } from "react-native";

import { palette } from "../../theme/palette.js";
import { fonts } from "../../theme/tokens.js";

// Without a maximum, Chromium accepts six-digit years.
const MAX_DATE = "9999-12-31";

export default function DateTimeInput({
  mode,
  label,
  value,
  isInvalid,
  style,
  onChange,
}) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      max={mode === "date" ? MAX_DATE : undefined}
      value={value ?? ""}
      style={StyleSheet.flatten([styles.input, style])}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    boxSizing: "border-box",
    width: "100%",
    minWidth: 0,
    appearance: "none",
    borderStyle: "solid",
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
