// A DateField bound to the form value `name`.

import { View } from "react-native";

import { useFormField } from "../../hooks/useFormField.js";
import DateField from "../common/DateField.js";

export default function FormDateField({ name }) {
  const { viewRef, ...fieldProps } = useFormField(name);
  return (
    <View ref={viewRef}>
      <DateField {...fieldProps} />
    </View>
  );
}
