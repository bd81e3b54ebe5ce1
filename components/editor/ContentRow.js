// One entry in the content list: a checkbox, and a button that opens its form.

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { EDITOR_KINDS, STATUS_STYLES } from "../../constants/editor.js";
import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import {
  getEntryTitle,
  getVisibilityHint,
} from "../../utils/editor/contentRows.js";
import { getRowSubtitle } from "../../utils/editor/entryText.js";
import { getPinWarning } from "../../utils/editor/pinWarnings.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import { formatCount } from "../../utils/text.js";
import Card from "../common/Card.js";
import Photo from "../common/Photo.js";
import Tag from "../common/Tag.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";
import Checkbox from "./Checkbox.js";
import Hint from "./Hint.js";

function getPhotoProps({ kind, entry }) {
  const coverUrl = entry.photos?.[0];
  const url = coverUrl ? getCardPhotoUrl(coverUrl) : entry.thumbnailUrl;
  const { tone, icon } = EDITOR_KINDS[kind];
  return kind === "listings"
    ? { url, tone: entry.category, icon: getListingIcon(entry) }
    : { url, tone, icon };
}

function ContentRow({ row, isSelected, onToggle, onOpen }) {
  const today = useClockStore((state) => state.cityDate);
  const hint = useClockStore(
    ({ nowMs, cityDate }) =>
      getVisibilityHint(row, nowMs, cityDate) ?? getPinWarning(row),
  );
  const title = getEntryTitle(row.kind, row.entry);
  const { redemptionCount } = row.entry;
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Checkbox
        label={`Select ${title}`}
        isChecked={isSelected}
        onPress={() => onToggle(row)}
      />
      <Touchable style={styles.button} onPress={() => onOpen(row)}>
        <Photo {...getPhotoProps(row)} iconSize={24} style={styles.photo} />
        <View style={styles.details}>
          <Typography variant="subheading" numberOfLines={2}>
            {title}
          </Typography>
          <Hint numberOfLines={1}>{getRowSubtitle(row, today)}</Hint>
          <View style={styles.status}>
            <Tag {...STATUS_STYLES[row.entry.status]} />
            {redemptionCount > 0 && (
              <Hint variant="caption">
                Redeemed {formatCount(redemptionCount, "time")}
              </Hint>
            )}
            {hint && (
              <Typography variant="captionStrong" color={palette.warning}>
                {hint}
              </Typography>
            )}
          </View>
          {row.failureMessage && (
            <Hint color={palette.danger}>{row.failureMessage}</Hint>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

export default memo(ContentRow);

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  selected: { borderColor: palette.accent },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
    paddingRight: spacing.md,
  },
  photo: { width: 56, height: 56, borderRadius: radii.photo },
  details: { flex: 1, gap: 2 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
