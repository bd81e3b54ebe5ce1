// An event's venue. Choosing one moves the pin to it, and a pin that is elsewhere gets a warning.

import { useQuery } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";

import { useSetFormValues } from "../../hooks/useFormField.js";
import { getListQueryOptions } from "../../stores/editorEntries.js";
import { isAwayFromVenue } from "../../utils/editor/pinWarnings.js";
import { formatPin, parsePin } from "../../utils/editor/typedPin.js";
import { hasCoordinates } from "../../utils/geo.js";
import Banner from "../common/Banner.js";
import ListingPicker from "./ListingPicker.js";

export default function VenueField() {
  const setFormValues = useSetFormValues();
  const [venueId, lat, lng] = useWatch({
    name: ["venueListingId", "lat", "lng"],
  });
  const { data: listings } = useQuery(getListQueryOptions("listings"));
  const venue = listings?.find((listing) => listing.id === venueId);
  const pin = parsePin({ lat, lng });

  function isPinFromVenue() {
    const venuePin = venue && hasCoordinates(venue) ? formatPin(venue) : null;
    return venuePin?.lat === lat && venuePin?.lng === lng;
  }

  function handleVenueChange(newVenue) {
    if (newVenue && hasCoordinates(newVenue)) {
      setFormValues(formatPin(newVenue));
    } else if (isPinFromVenue()) {
      setFormValues({ lat: "", lng: "" });
    }
  }

  return (
    <>
      <ListingPicker
        name="venueListingId"
        hiddenMessage="This listing isn't published, so visitors see the event without a link to it."
        onSelect={handleVenueChange}
      />
      {pin && isAwayFromVenue(pin, venue) && (
        <Banner
          icon="warning"
          message="The pin is away from this venue."
          action={{
            label: "Move it there",
            onPress: () => setFormValues(formatPin(venue)),
          }}
        />
      )}
    </>
  );
}
