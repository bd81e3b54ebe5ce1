// Connects the controls inside an EntryForm to its values.

import { useContext, useImperativeHandle, useRef } from "react";
import { useController, useFormContext } from "react-hook-form";

import { EntryFormContext } from "../context/EntryFormContext.js";

/** Attach `viewRef` to the field's outer View: the form scrolls to it when the field is invalid. */
export function useFormField(name) {
  const { definition, scrollToView } = useContext(EntryFormContext);
  const { field, fieldState } = useController({ name });
  const { ref: focusRef, value, onChange } = field;
  const viewRef = useRef(null);
  useImperativeHandle(focusRef, () => ({
    focus: () => scrollToView(viewRef.current),
  }));

  const { label } = definition.fields[name];
  return { label, value, error: fieldState.error?.message, onChange, viewRef };
}

/** Returns a function that sets several form values at once. */
export function useSetFormValues() {
  const { setValue } = useFormContext();
  return (values) => {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true });
    }
  };
}
