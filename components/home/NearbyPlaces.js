// The listings closest to the origin.

import { StyleSheet, View } from "react-native";

import { useListingQuery } from "../../hooks/useListingQuery.js";
import { spacing } from "../../theme/tokens.js";
import ListingCard from "../cards/ListingCard.js";
import SectionHeader from "../common/SectionHeader.js";
import OriginBanner from "../origin/OriginBanner.js";
import OriginLine from "../origin/OriginLine.js";

const NEARBY_COUNT = 6;

export default function NearbyPlaces({ onOpenListing, onMoveTo }) {
  const { matches } = useListingQuery();
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Nearby"
        trailing={<OriginLine style={styles.origin} onPress={onMoveTo} />}
      />
      <OriginBanner />
      {matches.slice(0, NEARBY_COUNT).map((listing) => (
        <ListingCard
          key={listing.id}
          listing={listing}
          onPress={onOpenListing}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  origin: { marginVertical: -spacing.sm },
});
