// A round search input with a clear button. `label` is also its placeholder.

import { useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { MAX_QUERY_LENGTH } from "../../constants/limits.js";
import { palette } from "../../theme/palette.js";
import { fonts, radii, spacing } from "../../theme/tokens.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);

  function handleClear() {
    onChangeText("");
    inputRef.current.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="search" color={palette.muted} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color={palette.muted}
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
