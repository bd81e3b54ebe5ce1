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

const DETAIL_PROPS = { variant: "small", color: palette.muted };

/** `isCompact` truncates the title and the place name to one line each, so that cards are equally tall. */
export default function DealSummary({ deal, isCompact = false }) {
  const listingName = useListing(deal.listingId)?.name;
  const today = useClockStore((state) => state.cityDate);
  const endText = formatDealEnd(deal, today);
  return (
    <View style={styles.summary}>
      <Tag label="App exclusive" tone="deal" />
      <Typography
        testID="deal-title"
        variant="subheading"
        numberOfLines={isCompact ? 1 : undefined}
        style={styles.title}
      >
        {deal.title}
      </Typography>
      {isCompact ? (
        <View style={styles.detailRow}>
          <Typography
            {...DETAIL_PROPS}
            numberOfLines={1}
            style={styles.listingName}
          >
            {listingName}
          </Typography>
          <Typography {...DETAIL_PROPS} style={styles.endText}>
            · {endText}
          </Typography>
        </View>
      ) : (
        <Typography {...DETAIL_PROPS}>
          {joinDetails(listingName, endText)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, gap: 2 },
  title: { marginTop: spacing.xs },
  detailRow: { flexDirection: "row", gap: spacing.xs },
  listingName: { flexShrink: 1 },
  endText: { flexShrink: 0 },
});
