// A TextField bound to the form value `name`. `children` appear below it.

import { useFormField } from "../../hooks/useFormField.js";
import TextField from "../common/TextField.js";
import FieldFrame from "./FieldFrame.js";

export default function FormTextField({ name, children, ...inputProps }) {
  const { label, value, error, onChange, viewRef } = useFormField(name);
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
      {children}
    </FieldFrame>
  );
}
