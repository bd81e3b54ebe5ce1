// The status chip of a stored entry, and when it was last saved.

import { StyleSheet, View } from "react-native";

import { STATUS_STYLES } from "../../constants/editor.js";
import { useClockStore } from "../../stores/clockStore.js";
import { spacing } from "../../theme/tokens.js";
import { formatInstant } from "../../utils/editor/entryText.js";
import Tag from "../common/Tag.js";
import Hint from "./Hint.js";

export default function EntryStatus({ entry }) {
  const today = useClockStore((state) => state.cityDate);
  return (
    <View style={styles.row}>
      <Tag {...STATUS_STYLES[entry.status]} />
      <Hint>Saved {formatInstant(entry.updatedAt, today)}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
