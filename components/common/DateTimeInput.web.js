// The browser's own date or time input. Its value is plain text, so no time zone applies.

import { StyleSheet } from "react-native";

import { INVALID_DATE_TIME } from "../../constants/time.js";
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
  // Typing from one invalid value to another fires no change event, so this also runs on blur.
  function reportValue({ target }) {
    const newValue = target.validity.badInput
      ? INVALID_DATE_TIME
      : target.value || null;
    if (newValue !== value) {
      onChange(newValue);
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      max={mode === "date" ? MAX_DATE : undefined}
      value={value ?? ""}
      style={StyleSheet.flatten([styles.input, style])}
      onChange={reportValue}
      onBlur={reportValue}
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
