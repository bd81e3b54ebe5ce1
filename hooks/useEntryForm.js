// The values and validation of an entry form.

import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

import { parseFormValues, toFormValues } from "../utils/editor/formValues.js";

function toFormErrors(messageByField) {
  return Object.entries(messageByField).map(([name, message]) => [
    name,
    { type: "validate", message },
  ]);
}

export function useEntryForm(definition, entry) {
  // The rules depend on the status being saved. Later edits are validated for the same one.
  const targetStatusRef = useRef("draft");
  const form = useForm({
    defaultValues: toFormValues(definition, entry),
    shouldFocusError: false,
    reValidateMode: "onSubmit",
    resolver(values) {
      const status = targetStatusRef.current;
      const { fields, errors } = parseFormValues(definition, values, status);
      return {
        values: fields ?? {},
        errors: Object.fromEntries(toFormErrors(errors)),
      };
    },
  });

  // An edit revalidates only the invalid fields: some rules span fields, and unfinished input is no error yet.
  const { subscribe, trigger } = form;
  useEffect(() => {
    function revalidateInvalidFields({ errors }) {
      const invalidNames = Object.keys(errors);
      if (invalidNames.length > 0) {
        trigger(invalidNames);
      }
    }
    return subscribe({
      formState: { values: true },
      callback: revalidateInvalidFields,
    });
  }, [subscribe, trigger]);

  /** Returns false if no field has an error. */
  function scrollToFirstError() {
    for (const name of Object.keys(definition.fields)) {
      const { error } = form.getFieldState(name);
      if (error) {
        form.setFocus(name);
        AccessibilityInfo.announceForAccessibility(error.message);
        return true;
      }
    }
    return false;
  }

  /** Calls `onValid(fields)` if the values can be saved with `status`; otherwise displays the errors. */
  function submitForm(status, onValid) {
    targetStatusRef.current = status;
    return form.handleSubmit(onValid, scrollToFirstError)();
  }

  /** Displays the `fields` of an API error. Returns false if none is on this form. */
  function showFieldErrors(messageByField = {}) {
    for (const [name, error] of toFormErrors(messageByField)) {
      form.setError(name, error);
    }
    return scrollToFirstError();
  }

  return { form, submitForm, showFieldErrors };
}
