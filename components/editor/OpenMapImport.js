// "Import from open map data": fills a listing's blank fields, and asks before replacing the others.

import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { EntryFormContext } from "../../context/EntryFormContext.js";
import { useFormField, useSetFormValues } from "../../hooks/useFormField.js";
import { fetchOpenMapPlace } from "../../services/editorApi.js";
import { describeFields, planImport } from "../../utils/editor/formValues.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";
import FieldError from "../common/FieldError.js";
import FieldFrame from "./FieldFrame.js";

/** The source is the looked-up `place` or `typedOsmRef`; both may be null. */
export default function OpenMapImport({ place, typedOsmRef }) {
  const { definition, entry, confirm } = useContext(EntryFormContext);
  const {
    value: linkedOsmRef,
    error,
    onChange,
    viewRef,
  } = useFormField("osmRef");
  const { getValues } = useFormContext();
  const setFormValues = useSetFormValues();

  async function chooseValues(importedPlace) {
    const { additions, replacements } = planImport(
      definition,
      getValues(),
      importedPlace,
    );
    const replacedNames = Object.keys(replacements);
    const shouldReplace =
      replacedNames.length > 0 &&
      (await confirm({
        title: "Replace what's in the form?",
        message: `Open map data differs from your ${describeFields(definition, replacedNames)}.`,
        confirmLabel: "Replace",
        cancelLabel: "Fill empty fields only",
      }));
    return shouldReplace ? { ...replacements, ...additions } : additions;
  }

  async function importPlace() {
    const osmRef = place?.osmRef ?? typedOsmRef;
    if (!osmRef) {
      throw new Error(
        place
          ? "That result has no open map data. Paste its openstreetmap.org link above instead."
          : "First find the place above, or paste its openstreetmap.org link there.",
      );
    }
    Keyboard.dismiss();
    const importedPlace = await fetchOpenMapPlace(osmRef, entry?.id);
    // Choosing a looked-up place set the pin, and the editor may have corrected it since.
    const keepsPin = place !== null && getValues("lat") !== "";
    const values = await chooseValues({
      ...importedPlace,
      ...(keepsPin && { lat: null, lng: null }),
      osmRef: null,
    });
    setFormValues({ ...values, osmRef });
    return { names: Object.keys(values), warnings: importedPlace.warnings };
  }

  const {
    data: result,
    error: importError,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: importPlace });
  // A result or error describes one source.
  useEffect(() => reset(), [place, typedOsmRef, reset]);

  return (
    <FieldFrame ref={viewRef}>
      <ActionButton
        label="Import from open map data"
        icon="download-outline"
        variant={place?.osmRef || typedOsmRef ? "primary" : "secondary"}
        isBusy={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={importError?.message ?? error} />
      {result && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={
            result.names.length > 0
              ? `Filled in the ${describeFields(definition, result.names)}.`
              : "There was nothing to fill in."
          }
        />
      )}
      {result?.warnings.map((warning) => (
        <Banner key={warning} icon="warning" message={warning} />
      ))}
      {linkedOsmRef && (
        <Banner
          tone="neutral"
          icon="link"
          message="Linked to OpenStreetMap"
          action={{ label: "Unlink", onPress: () => onChange(null) }}
        />
      )}
    </FieldFrame>
  );
}
