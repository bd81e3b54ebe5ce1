// "Select all", the number of rows shown, and Clear once a filter is set.

import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { formatEntryCount } from "../../utils/editor/entryText.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";
import Checkbox from "./Checkbox.js";
import Hint from "./Hint.js";

export default function ContentSummary({
  shownCount,
  totalCount,
  isFiltered,
  isAllSelected,
  onToggleAll,
  onClearFilters,
}) {
  const countText = isFiltered
    ? [shownCount, totalCount]
        .map((count) => count.toLocaleString("en-US"))
        .join(" of ")
    : formatEntryCount(totalCount);
  return (
    <View style={styles.row}>
      {shownCount > 0 && (
        <Checkbox
          label="Select all"
          isChecked={isAllSelected}
          onPress={onToggleAll}
        >
          <Typography variant="smallStrong">Select all</Typography>
        </Checkbox>
      )}
      <Hint aria-live="polite" style={styles.count}>
        {countText}
      </Hint>
      {isFiltered && <TextButton label="Clear" onPress={onClearFilters} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  count: { flex: 1, textAlign: "right" },
});
