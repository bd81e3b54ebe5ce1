// Everything about one listing.

import BookmarkButton from "../../components/cards/BookmarkButton.js";
import ActionRow from "../../components/common/ActionRow.js";
import DetailPage from "../../components/common/DetailPage.js";
import IconButton from "../../components/common/IconButton.js";
import MissingEntry from "../../components/common/MissingEntry.js";
import TextButton from "../../components/common/TextButton.js";
import Typography from "../../components/common/Typography.js";
import AmenityList from "../../components/listing/AmenityList.js";
import DealLink from "../../components/listing/DealLink.js";
import ListingFacts from "../../components/listing/ListingFacts.js";
import ListingHeading from "../../components/listing/ListingHeading.js";
import MiniMap from "../../components/listing/MiniMap.js";
import { OSM_COPYRIGHT_URL } from "../../constants/credits.js";
import { useDeals, useListing } from "../../hooks/useGuide.js";
import { openLink, shareListing } from "../../stores/linkActions.js";
import { palette } from "../../theme/palette.js";
import { hasCoordinates } from "../../utils/geo.js";
import { getListingIcon } from "../../utils/listingIcon.js";

export default function ListingScreen({ navigation, route }) {
  const { id } = route.params;
  const listing = useListing(id);
  const deals = useDeals().filter((deal) => deal.listingId === id);
  if (!listing) {
    return <MissingEntry />;
  }

  function handleDirections() {
    navigation.navigate("Directions", { targetType: "listing", id });
  }

  const locationActions = [
    {
      label: "Directions",
      icon: "navigate",
      onPress: handleDirections,
    },
    {
      label: "Street View",
      icon: "eye-outline",
      onPress: () => navigation.navigate("Street", { listingId: id }),
    },
    {
      label: "AR",
      icon: "scan",
      onPress: () => navigation.navigate("Ar", { listingId: id }),
    },
  ];

  return (
    <DetailPage
      name={listing.name}
      photos={listing.photos}
      tone={listing.category}
      icon={getListingIcon(listing)}
      actions={
        <>
          <IconButton
            label="Share"
            icon="share-outline"
            isFloating
            onPress={() => shareListing(listing)}
          />
          <BookmarkButton
            targetType="listing"
            targetId={id}
            name={listing.name}
            isFloating
          />
        </>
      }
    >
      <ListingHeading listing={listing} />
      {hasCoordinates(listing) && <ActionRow actions={locationActions} />}
      {deals.map((deal) => (
        <DealLink
          key={deal.id}
          deal={deal}
          onPress={() => navigation.navigate("Deal", { id: deal.id })}
        />
      ))}
      {Boolean(listing.description) && (
        <Typography>{listing.description}</Typography>
      )}
      <ListingFacts listing={listing} />
      <AmenityList amenities={listing.amenities} />
      {hasCoordinates(listing) && (
        <MiniMap listing={listing} onPress={handleDirections} />
      )}
      {Boolean(listing.osmRef) && (
        <TextButton
          role="link"
          label="Place data © OpenStreetMap contributors"
          color={palette.muted}
          onPress={() => openLink(OSM_COPYRIGHT_URL)}
        />
      )}
    </DetailPage>
  );
}
