// The typed opening and closing time of one span. Leaving an input shows how its text was read.

import { StyleSheet, TextInput, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { fonts, MIN_TOUCH_SIZE, radii, spacing } from "../../theme/tokens.js";
import {
  describeSpan,
  parseSpan,
  resolveSpan,
} from "../../utils/editor/typedHours.js";
import IconButton from "../common/IconButton.js";
import Hint from "./Hint.js";

export default function SpanInputs({
  label,
  span,
  showsErrors,
  onChange,
  onRemove,
}) {
  const times = parseSpan(span);
  const caption = describeSpan(span);

  function renderInput(key, placeholder) {
    const isInvalid = showsErrors && times[key] === null;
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
        onBlur={() => onChange(resolveSpan(span))}
      />
    );
  }

  return (
    <View style={styles.span}>
      <View style={styles.row}>
        {renderInput("open", "Opens")}
        <Hint style={styles.separator}>to</Hint>
        {renderInput("close", "Closes")}
        <IconButton
          label={`Remove ${label} hours`}
          icon="close"
          color={palette.muted}
          onPress={onRemove}
        />
      </View>
      {caption && <Hint>{caption}</Hint>}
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
