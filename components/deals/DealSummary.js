// A deal's tag, title, place and end date.

import { StyleSheet, View } from "react-native";

import { useListing } from "../../hooks/useGuide.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { formatDealEnd } from "../../utils/deals.js";
import { joinDetails } from "../../utils/text.js";
import Tag from "../common/Tag.js";
import Typography from "../common/Typography.js";

export default function DealSummary({ deal, maxLineCount }) {
  const listing = useListing(deal.listingId);
  const today = useClockStore((state) => state.cityDate);
  return (
    <View style={styles.summary}>
      <Tag label="App exclusive" tone="deal" />
      <Typography
        testID="deal-title"
        variant="subheading"
        numberOfLines={maxLineCount}
        style={styles.title}
      >
        {deal.title}
      </Typography>
      <Typography
        variant="small"
        numberOfLines={maxLineCount}
        color={palette.muted}
      >
        {joinDetails(listing?.name, formatDealEnd(deal, today))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: 2 },
  title: { marginTop: spacing.xs },
});
