// A labeled date input. `value` is "YYYY-MM-DD" or null.

import DateTimeField from "./DateTimeField.js";

export default function DateField(fieldProps) {
  return <DateTimeField mode="date" {...fieldProps} />;
}
