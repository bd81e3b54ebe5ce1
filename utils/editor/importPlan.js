// Decides what a place from open map data changes in the listing form.

import {
  describeFields,
  listChangedFields,
  toFormValues,
} from "./formValues.js";

/**
 * Returns the `osmRef` and `warnings` of `place`, and three sets of partial form values:
 * `additions` fill blank fields, `replacements` overwrite filled ones, and `removals` clear
 * what `place` lacks when `values` came from a different place.
 */
export function planImport(definition, values, place, { keepsPin } = {}) {
  const { osmRef, warnings } = place;
  const skippedNames = keepsPin ? ["osmRef", "lat", "lng"] : ["osmRef"];
  const isDifferentPlace = values.osmRef !== null && values.osmRef !== osmRef;
  const blankValues = toFormValues(definition, null);
  const importedValues = toFormValues(definition, place);
  const providedNames = listChangedFields(blankValues, importedValues);
  const filledNames = listChangedFields(blankValues, values);
  const changedNames = listChangedFields(importedValues, values).filter(
    (name) => name in place && !skippedNames.includes(name),
  );

  const additions = {};
  const replacements = {};
  const removals = {};
  for (const name of changedNames) {
    if (!filledNames.includes(name)) {
      additions[name] = importedValues[name];
    } else if (providedNames.includes(name)) {
      replacements[name] = importedValues[name];
    } else if (isDifferentPlace) {
      removals[name] = blankValues[name];
    }
  }
  return { osmRef, warnings, additions, replacements, removals };
}

/** Returns a sentence that names what `plan` would overwrite, or null if nothing. */
export function describeOverwrites(definition, { replacements, removals }) {
  const [replacedText, removedText] = [replacements, removals].map((values) =>
    describeFields(definition, Object.keys(values)),
  );
  const effects = [
    replacedText && `changes your ${replacedText}`,
    removedText && `clears the earlier place's ${removedText}`,
  ].filter(Boolean);
  return effects.length > 0 ? `Replacing ${effects.join(", and ")}.` : null;
}

export function describeImport(definition, importedValues) {
  const fieldsText = describeFields(definition, Object.keys(importedValues));
  return fieldsText
    ? `Filled in the ${fieldsText}.`
    : "There was nothing to fill in.";
}
