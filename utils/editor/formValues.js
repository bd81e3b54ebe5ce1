// Converts between entries and form values, and compares and merges form values.

import { getFieldErrors } from "../fieldErrors.js";

const PIN_FIELD_NAMES = ["lat", "lng"];

function mapFields(definition, mapField) {
  return Object.fromEntries(
    Object.entries(definition.fields).map(([name, { codec }]) => [
      name,
      mapField(codec, name),
    ]),
  );
}

function pickValues(values, names) {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** With a null `entry`, returns the values of a blank form. */
export function toFormValues(definition, entry) {
  const fields = entry ?? definition.defaults;
  return mapFields(definition, (codec, name) => codec.toValue(fields?.[name]));
}

/** Returns `{ fields, errors }`. `errors` maps field names to messages; `fields` is null unless it is empty. */
export function parseFormValues(definition, values, status) {
  const input = mapFields(definition, (codec, name) =>
    codec.toInput(values[name]),
  );
  const result = definition.schema.safeParse({ ...input, status });
  const errors = result.success ? {} : getFieldErrors(result.error);
  for (const [name, { codec }] of Object.entries(definition.fields)) {
    const message = codec.findError?.(values[name]);
    if (message) {
      errors[name] = message;
    }
  }
  const isValid = Object.keys(errors).length === 0;
  return { fields: isValid ? result.data : null, errors };
}

/** Returns the names of the fields that differ. `lat` and `lng` are reported together. */
export function listChangedFields(firstValues, secondValues) {
  const isChanged = (name) =>
    JSON.stringify(firstValues[name]) !== JSON.stringify(secondValues[name]);
  return Object.keys(firstValues).filter((name) =>
    PIN_FIELD_NAMES.includes(name)
      ? PIN_FIELD_NAMES.some(isChanged)
      : isChanged(name),
  );
}

/** Returns the labels of `names` as a phrase, such as "name, pin and hours". */
export function describeFields(definition, names) {
  const labels = names.map((name) =>
    PIN_FIELD_NAMES.includes(name)
      ? "pin"
      : definition.fields[name].label.toLowerCase(),
  );
  return [...new Set(labels)].join(", ").replace(/, ([^,]+)$/, " and $1");
}

/** Three-way merge: fields of `localValues` that differ from `baseValues` replace those of `remoteValues`. */
export function mergeFormValues({ baseValues, localValues, remoteValues }) {
  const editedNames = listChangedFields(baseValues, localValues);
  return { ...remoteValues, ...pickValues(localValues, editedNames) };
}
