// Suggested values below a text field.

import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens.js";
import TextButton from "../common/TextButton.js";
import PillGroup from "./PillGroup.js";

export default function Suggestions({ values, onSelect }) {
  return (
    <PillGroup style={styles.row}>
      {values.map((value) => (
        <TextButton
          key={value}
          label={value}
          aria-label={`Use ${value}`}
          icon="add-circle-outline"
          onPress={() => onSelect(value)}
        />
      ))}
    </PillGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
