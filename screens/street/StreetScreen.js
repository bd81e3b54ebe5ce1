// Street View: the street-level imagery nearest to a listing.

import MissingEntry from "../../components/common/MissingEntry.js";
import Screen from "../../components/common/Screen.js";
import StatusView from "../../components/common/StatusView.js";
import StreetStatus from "../../components/street/StreetStatus.js";
import StreetWalk from "../../components/street/StreetWalk.js";
import { useListing } from "../../hooks/useGuide.js";
import { useImageSet } from "../../hooks/useStreetWalk.js";
import { hasCoordinates } from "../../utils/geo.js";

export default function StreetScreen({ navigation, route }) {
  const listing = useListing(route.params.listingId);
  const isLocated = Boolean(listing) && hasCoordinates(listing);
  const {
    data: imageSet,
    isError,
    refetch,
  } = useImageSet(listing ?? {}, { enabled: isLocated });

  if (!listing) {
    return <MissingEntry />;
  }
  if (!isLocated || imageSet === null) {
    return (
      <Screen title="Street View">
        <StatusView
          icon="eye-off-outline"
          title="No street imagery here"
          message={`The street around ${listing.name} hasn't been photographed yet.`}
          action={{
            label: "See this place",
            variant: "secondary",
            onPress: () => navigation.popTo("Listing", { id: listing.id }),
          }}
        />
      </Screen>
    );
  }
  if (!imageSet) {
    return <StreetStatus hasFailed={isError} onRetry={refetch} />;
  }
  return (
    <StreetWalk
      key={listing.id}
      listing={listing}
      firstSet={imageSet}
      onOpenListing={(id) => navigation.navigate("Listing", { id })}
    />
  );
}
