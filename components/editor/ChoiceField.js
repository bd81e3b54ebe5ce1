// One choice among a few pills, bound to the form value `name`.

import { useFormField } from "../../hooks/useFormField.js";
import Pill from "../common/Pill.js";
import FieldFrame from "./FieldFrame.js";
import PillGroup from "./PillGroup.js";

/** Each option is a `value` plus Pill props. */
export default function ChoiceField({ name, options }) {
  const { label, value, error, onChange, viewRef } = useFormField(name);
  return (
    <FieldFrame ref={viewRef} label={label} error={error}>
      <PillGroup role="radiogroup" aria-label={label}>
        {options.map(({ value: optionValue, ...pillProps }) => (
          <Pill
            key={pillProps.label}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...pillProps}
          />
        ))}
      </PillGroup>
    </FieldFrame>
  );
}
