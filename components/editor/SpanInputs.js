// The typed opening and closing time of one span.

import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { fonts, MIN_TOUCH_SIZE, radii, spacing } from "../../theme/tokens.js";
import {
  describeOpening,
  describeSpan,
} from "../../utils/editor/typedHours.js";
import { joinDetails } from "../../utils/text.js";
import IconButton from "../common/IconButton.js";
import Hint from "./Hint.js";

/** `parsedSpan` is `span` as `parseSpans` returns it. */
export default function SpanInputs({
  label,
  span,
  parsedSpan,
  showsErrors,
  onChange,
  onCloseBlur,
  onRemove,
}) {
  const [isTypingClose, setIsTypingClose] = useState(false);
  const caption = joinDetails(
    !isTypingClose && describeOpening(span, parsedSpan),
    describeSpan(parsedSpan),
  );

  function handleCloseBlur() {
    setIsTypingClose(false);
    onCloseBlur();
  }

  function renderInput(key, placeholder, focusHandlers) {
    const isInvalid = showsErrors && parsedSpan[key] === null;
    return (
      <TextInput
        aria-label={`${label} ${placeholder.toLowerCase()}`}
        aria-invalid={isInvalid}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={span[key]}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        style={[styles.input, isInvalid && styles.invalid]}
        onChangeText={(text) => onChange({ ...span, [key]: text })}
        {...focusHandlers}
      />
    );
  }

  return (
    <View style={styles.span}>
      <View style={styles.row}>
        {renderInput("open", "Opens")}
        <Hint style={styles.separator}>to</Hint>
        {renderInput("close", "Closes", {
          onFocus: () => setIsTypingClose(true),
          onBlur: handleCloseBlur,
        })}
        <IconButton
          label={`Remove ${label} hours`}
          icon="close"
          color={palette.muted}
          onPress={onRemove}
        />
      </View>
      {Boolean(caption) && <Hint>{caption}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  span: { gap: spacing.xs, marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  separator: { marginHorizontal: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    textAlign: "center",
  },
  invalid: { borderWidth: 2, borderColor: palette.danger },
});
