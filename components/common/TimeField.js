// A labeled time input. `value` is "HH:MM" or null.

import DateTimeField from "./DateTimeField.js";

export default function TimeField(fieldProps) {
  return <DateTimeField mode="time" {...fieldProps} />;
}
