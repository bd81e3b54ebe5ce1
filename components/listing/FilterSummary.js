// How many places match, with Clear once a filter is set. `children` sit at the right.

import { StyleSheet, View } from "react-native";

import { clearFilters } from "../../stores/filtersStore.js";
import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { describeFilters, hasActiveFilters } from "../../utils/listingQuery.js";
import { formatCount, joinDetails } from "../../utils/text.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";

/** `isDetailed` also names the filters, for a screen that does not show their pills. */
export default function FilterSummary({
  query: { category, filters, categoryListings, matches },
  isDetailed = false,
  children,
}) {
  const isFiltered = hasActiveFilters(filters);
  const total = formatCount(categoryListings.length, "place");
  const count = isFiltered
    ? `${matches.length.toLocaleString("en-US")} of ${total}`
    : total;
  return (
    <View style={styles.row}>
      <Typography
        variant="small"
        color={palette.muted}
        numberOfLines={2}
        aria-live="polite"
        style={styles.count}
      >
        {joinDetails(count, isDetailed && describeFilters(filters))}
      </Typography>
      {isFiltered && (
        <TextButton label="Clear" onPress={() => clearFilters(category)} />
      )}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  count: { flexShrink: 1 },
  trailing: { marginLeft: "auto" },
});
