// One choice among a few pills, bound to the form value `name`.

import { StyleSheet } from "react-native";

import { useFormField } from "../../hooks/useFormField.js";
import { spacing } from "../../theme/tokens.js";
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
            style={styles.option}
            onPress={() => onChange(optionValue)}
            {...pillProps}
          />
        ))}
      </PillGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
