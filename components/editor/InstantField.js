// A date and a time, in city time, bound to the form value `name`.

import { useFormField } from "../../hooks/useFormField.js";
import DateField from "../common/DateField.js";
import TimeField from "../common/TimeField.js";
import FieldFrame from "./FieldFrame.js";
import FieldRow from "./FieldRow.js";

/** `onDateChange(date, previousDate)` is optional. */
export default function InstantField({ name, onDateChange }) {
  const { label, value, error, onChange, viewRef } = useFormField(name);

  function handleDateChange(date) {
    onChange({ ...value, date });
    onDateChange?.(date, value.date);
  }

  return (
    <FieldFrame ref={viewRef} error={error}>
      <FieldRow>
        <DateField
          label={`${label} date`}
          value={value.date}
          isInvalid={Boolean(error)}
          onChange={handleDateChange}
        />
        <TimeField
          label={`${label} time`}
          value={value.time}
          isInvalid={Boolean(error)}
          onChange={(time) => onChange({ ...value, time })}
        />
      </FieldRow>
    </FieldFrame>
  );
}
