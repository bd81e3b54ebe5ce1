// A listing in a list or on the map: photo, type, name, price, distance, hours and a heart.

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useDealListingIds } from "../../hooks/useGuide.js";
import { useDistanceText } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import { joinDetails } from "../../utils/text.js";
import { formatPriceLevel } from "../../utils/units.js";
import Card from "../common/Card.js";
import Photo from "../common/Photo.js";
import Tag from "../common/Tag.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";
import OpenStatus from "../listing/OpenStatus.js";
import BookmarkButton from "./BookmarkButton.js";

/** `onPress` receives the listing. `children` form a footer inside the card. */
function ListingCard({ listing, onPress, style, children }) {
  const details = joinDetails(
    formatPriceLevel(listing.priceLevel),
    useDistanceText(listing),
  );
  const hasDeal = useDealListingIds().has(listing.id);
  const [coverUrl] = listing.photos;

  return (
    <Card testID="listing-card" style={style}>
      <Touchable style={styles.body} onPress={() => onPress(listing)}>
        <Photo
          url={coverUrl && getCardPhotoUrl(coverUrl)}
          tone={listing.category}
          icon={getListingIcon(listing)}
          style={styles.photo}
        />
        <View style={styles.text}>
          <View style={styles.tags}>
            <Tag label={listing.subcategory} tone={listing.category} />
            {hasDeal && <Tag label="Deal" tone="deal" />}
          </View>
          <Typography
            testID="listing-name"
            variant="subheading"
            numberOfLines={2}
          >
            {listing.name}
          </Typography>
          {details !== "" && (
            <Typography variant="small" color={palette.muted}>
              {details}
            </Typography>
          )}
          <OpenStatus hours={listing.hours} />
        </View>
      </Touchable>
      <BookmarkButton
        targetType="listing"
        targetId={listing.id}
        name={listing.name}
        style={styles.heart}
      />
      {children}
    </Card>
  );
}

export default memo(ListingCard);

const styles = StyleSheet.create({
  body: { flexDirection: "row", gap: spacing.md, padding: 10 },
  photo: {
    width: "28%",
    maxWidth: 96,
    aspectRatio: 1,
    alignSelf: "flex-start",
    borderRadius: radii.photo,
  },
  text: { flex: 1, gap: 2 },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginRight: spacing.xxl,
    marginBottom: 3,
  },
  heart: { position: "absolute", top: 0, right: 2 },
});
