// The choice between °F and °C, which also switches between miles and kilometers.

import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";
import Pill from "../common/Pill.js";

export default function UnitsToggle({ units, onChange }) {
  return (
    <View role="radiogroup" aria-label="Units" style={styles.row}>
      {["F", "C"].map((option) => (
        <Pill
          key={option}
          role="radio"
          label={`°${option}`}
          isSelected={option === units}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
});
