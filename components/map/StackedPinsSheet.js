// Lists the places that share one coordinate on the map.

import { formatCount } from "../../utils/text.js";
import ListingCard from "../cards/ListingCard.js";
import Sheet from "../common/Sheet.js";

export default function StackedPinsSheet({ listings, onSelect, onClose }) {
  return (
    <Sheet
      isVisible={listings.length > 0}
      title={`${formatCount(listings.length, "place")} here`}
      onClose={onClose}
    >
      {listings.map((listing) => (
        <ListingCard key={listing.id} listing={listing} onPress={onSelect} />
      ))}
    </Sheet>
  );
}
