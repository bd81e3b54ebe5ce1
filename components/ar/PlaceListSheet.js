// The places in one direction as a list, nearest first.

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { describeDistance } from "../../utils/ar/guidance.js";
import { capitalizeFirst, joinDetails } from "../../utils/text.js";
import Card from "../common/Card.js";
import CardList from "../common/CardList.js";
import Sheet from "../common/Sheet.js";
import StatusView from "../common/StatusView.js";
import Typography from "../common/Typography.js";
import OpenStatus from "../listing/OpenStatus.js";
import PlaceIcon from "./PlaceIcon.js";

// Not a ListingCard: its distance is from an origin that moves only in steps of 50 m.
function PlaceRow({ place, onPress }) {
  const units = useSettingsStore((state) => state.units);
  const { listing } = place;
  return (
    <Card
      testID="ar-list-row"
      style={styles.row}
      onPress={() => onPress(listing)}
    >
      <PlaceIcon listing={listing} size={MIN_TOUCH_SIZE} />
      <View style={styles.text}>
        <Typography variant="subheading">{listing.name}</Typography>
        <Typography variant="small" color={palette.muted}>
          {joinDetails(
            describeDistance(place, units),
            capitalizeFirst(listing.subcategory),
          )}
        </Typography>
        <OpenStatus hours={listing.hours} />
      </View>
    </Card>
  );
}

export default function PlaceListSheet({
  title,
  places,
  onOpenListing,
  onClose,
}) {
  // The sheet would cover the listing's screen, so it hides, and reopens at the row that was tapped.
  const isFocused = useIsFocused();
  const [openedIndex, setOpenedIndex] = useState(0);

  function handlePress(listing, index) {
    setOpenedIndex(index);
    onOpenListing(listing);
  }

  return (
    <Sheet
      isVisible={isFocused}
      title={title}
      hasList={places.length > 0}
      onClose={onClose}
    >
      {places.length > 0 ? (
        <CardList
          data={places}
          initialScrollIndex={openedIndex}
          keyExtractor={(place) => place.listing.id}
          renderItem={({ item, index }) => (
            <PlaceRow
              place={item}
              onPress={(listing) => handlePress(listing, index)}
            />
          )}
        />
      ) : (
        <StatusView
          icon="compass-outline"
          message="No places lie this way. Turn, then open the list again."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
