// Controls side by side in equal columns. They stack when large text leaves too little room.

import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme/tokens.js";

const MIN_COLUMN_WIDTH = 140;

export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={columnStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
