// "Import from open map data": fills a listing's blank fields, and asks before replacing the others.

import { useFormField } from "../../hooks/useFormField.js";
import { useOpenMapImport } from "../../hooks/useOpenMapImport.js";
import ActionButton from "../common/ActionButton.js";
import Banner from "../common/Banner.js";
import FieldError from "../common/FieldError.js";
import ChoiceSheet from "./ChoiceSheet.js";
import FieldFrame from "./FieldFrame.js";

export default function OpenMapImport({ place, typedOsmRef }) {
  const { value: osmRef, error, onChange, viewRef } = useFormField("osmRef");
  const { state, startImport, applyPlan, cancelImport } = useOpenMapImport(
    place,
    typedOsmRef,
  );

  return (
    <FieldFrame ref={viewRef}>
      <ActionButton
        label="Import from open map data"
        icon="download-outline"
        variant={place?.osmRef || typedOsmRef ? "primary" : "secondary"}
        isBusy={state.isPending}
        onPress={startImport}
      />
      <FieldError message={state.errorMessage ?? error} />
      {Boolean(state.summary) && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={state.summary}
        />
      )}
      {state.warnings?.map((warning) => (
        <Banner key={warning} icon="warning" message={warning} />
      ))}
      {Boolean(osmRef) && (
        <Banner
          tone="neutral"
          icon="link"
          message="Linked to OpenStreetMap"
          action={{ label: "Unlink", onPress: () => onChange(null) }}
        />
      )}
      <ChoiceSheet
        title="Replace what's in the form?"
        message={state.question}
        primaryProps={{
          label: "Replace",
          onPress: () => applyPlan(state.plan, { shouldOverwrite: true }),
        }}
        secondaryProps={{
          label: "Fill empty fields only",
          onPress: () => applyPlan(state.plan, { shouldOverwrite: false }),
        }}
        onClose={cancelImport}
      />
    </FieldFrame>
  );
}
