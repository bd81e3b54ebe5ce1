// A listing in a list or on the map, with its price, distance and open status.

import { memo } from "react";

import { useDealListingIds } from "../../hooks/useGuide.js";
import { useDistanceText } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import { joinDetails } from "../../utils/text.js";
import { formatPriceLevel } from "../../utils/units.js";
import Tag from "../common/Tag.js";
import Typography from "../common/Typography.js";
import OpenStatus from "../listing/OpenStatus.js";
import EntryCard from "./EntryCard.js";

/** `onPress` receives the listing. `children` form a footer inside the card. */
function ListingCard({
  listing,
  showsAddress = false,
  onPress,
  style,
  children,
}) {
  const details = joinDetails(
    formatPriceLevel(listing.priceLevel),
    useDistanceText(listing),
    showsAddress && listing.address,
  );
  const hasDeal = useDealListingIds().has(listing.id);

  return (
    <EntryCard
      entry={listing}
      targetType="listing"
      name={listing.name}
      tone={listing.category}
      icon={getListingIcon(listing)}
      extraTag={hasDeal && <Tag label="Deal" tone="deal" />}
      footer={children}
      style={style}
      onPress={onPress}
    >
      {details !== "" && (
        <Typography variant="small" color={palette.muted}>
          {details}
        </Typography>
      )}
      <OpenStatus hours={listing.hours} />
    </EntryCard>
  );
}

export default memo(ListingCard);
