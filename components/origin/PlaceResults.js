// The places that match typed text, with the lookup's loading, empty and failure states.

import { CITY_NAME } from "../../constants/city.js";
import { usePlaceLookup } from "../../hooks/usePlaceLookup.js";
import { joinDetails } from "../../utils/text.js";
import FailureView from "../common/FailureView.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import StatusView from "../common/StatusView.js";

const PLACE_KINDS = {
  listing: { label: "In the guide", icon: "storefront-outline" },
  place: { label: "Place", icon: "location-outline" },
  landmark: { label: "Landmark", icon: "flag-outline" },
  beach: { label: "Beach", icon: "umbrella-outline" },
  park: { label: "Park", icon: "leaf-outline" },
  neighborhood: { label: "Neighborhood", icon: "map-outline" },
  street: { label: "Street", icon: "trail-sign-outline" },
  address: { label: "Address", icon: "home-outline" },
};

export default function PlaceResults({ text, onSelect }) {
  const { data: places, error, isFetching, refetch } = usePlaceLookup(text);

  if (error) {
    return (
      <FailureView
        error={error}
        offlineMessage="Looking up a place needs a connection."
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (!places || (places.length === 0 && isFetching)) {
    return <StatusView isLoading message="Looking for places…" />;
  }
  if (places.length === 0) {
    return (
      <StatusView
        icon="search"
        title="No place found"
        message={`Try a landmark, a street or an address in ${CITY_NAME}.`}
      />
    );
  }
  return (
    <RowGroup>
      {places.map((place) => (
        <ListRow
          key={`${place.kind} ${place.label} ${place.lat} ${place.lng}`}
          icon={PLACE_KINDS[place.kind].icon}
          title={place.label}
          subtitle={joinDetails(
            PLACE_KINDS[place.kind].label,
            place.address,
            place.isApproximate && "Approximate",
          )}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
