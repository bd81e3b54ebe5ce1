// A TextField bound to the form value `name`. `children` appear below it.

import { useFormField } from "../../hooks/useFormField.js";
import { formatCount } from "../../utils/text.js";
import TextField from "../common/TextField.js";
import FieldFrame from "./FieldFrame.js";
import Hint from "./Hint.js";

// Longer text is near enough to a limit that its length helps.
const MIN_COUNTED_LENGTH = 1000;

export default function FormTextField({ name, children, ...inputProps }) {
  const { label, value, error, onChange, viewRef } = useFormField(name);
  const characterCount = [...value].length;
  return (
    <FieldFrame ref={viewRef}>
      <TextField
        label={label}
        value={value}
        error={error}
        autoComplete="off"
        // iOS then scrolls the form, not the input, to keep a multiline caret visible.
        scrollEnabled={false}
        onChangeText={onChange}
        {...inputProps}
      />
      {characterCount >= MIN_COUNTED_LENGTH && (
        <Hint>{formatCount(characterCount, "character")}</Hint>
      )}
      {children}
    </FieldFrame>
  );
}
