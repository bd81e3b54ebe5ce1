// The top of a listing's page: type, name, price, distance and open status.

import { StyleSheet, View } from "react-native";

import { CATEGORIES } from "../../constants/categories.js";
import { useDistanceText, useOrigin } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { getOriginName } from "../../utils/origin.js";
import { joinDetails } from "../../utils/text.js";
import { formatPriceLevel } from "../../utils/units.js";
import Tag from "../common/Tag.js";
import Typography from "../common/Typography.js";
import OpenStatus from "./OpenStatus.js";

export default function ListingHeading({ listing }) {
  const origin = useOrigin();
  const distanceText = useDistanceText(listing);
  const originSuffix =
    origin.mode === "virtual" ? ` from ${getOriginName(origin)}` : "";
  const details = joinDetails(
    formatPriceLevel(listing.priceLevel),
    distanceText && distanceText + originSuffix,
  );
  return (
    <View style={styles.heading}>
      <Tag
        label={joinDetails(
          CATEGORIES[listing.category].label,
          listing.subcategory,
        )}
        tone={listing.category}
      />
      <Typography variant="title" role="heading">
        {listing.name}
      </Typography>
      <View style={styles.details}>
        {details !== "" && (
          <Typography variant="small" color={palette.muted}>
            {details}
          </Typography>
        )}
        <OpenStatus hours={listing.hours} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
});
