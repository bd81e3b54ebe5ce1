// The image's date and credit, and a list of every step and place, with or without an arrow or a marker.

import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import { sortByDistance } from "../../utils/ar/places.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import {
  describeStreetImage,
  formatAttribution,
  getDirectionName,
} from "../../utils/streetImageText.js";
import IconButton from "../common/IconButton.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import Sheet from "../common/Sheet.js";
import Typography from "../common/Typography.js";

export default function StreetFooter({
  image,
  steps,
  places,
  isStepping,
  onStep,
  onOpenListing,
}) {
  const insets = useSafeAreaInsets();
  const [isListOpen, setIsListOpen] = useState(false);

  function handleSelect(onSelect, id) {
    setIsListOpen(false);
    onSelect(id);
  }

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <Typography
        variant="caption"
        color={palette.onAccent}
        style={styles.attribution}
      >
        {formatAttribution(image)}
      </Typography>
      <View style={styles.progress}>
        {isStepping && (
          <ActivityIndicator
            color={palette.onAccent}
            aria-label="Loading the next picture"
          />
        )}
      </View>
      {steps.length + places.length > 0 && (
        <IconButton
          label="Pictures and places nearby"
          icon="footsteps-outline"
          color={palette.onAccent}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <Sheet
        isVisible={isListOpen}
        title="Nearby"
        onClose={() => setIsListOpen(false)}
      >
        <RowGroup>
          {steps.map((step) => (
            <ListRow
              key={step.image.id}
              icon="footsteps-outline"
              title={
                step.bearing === null
                  ? "Another view from this spot"
                  : `Go ${getDirectionName(step.bearing)}`
              }
              subtitle={describeStreetImage(step.image)}
              onPress={() => handleSelect(onStep, step.image.id)}
            />
          ))}
          {sortByDistance(places).map(({ listing, bearing, isHere }) => (
            <ListRow
              key={listing.id}
              icon={getListingIcon(listing)}
              title={listing.name}
              subtitle={
                isHere ? "Right here" : `To the ${getDirectionName(bearing)}`
              }
              onPress={() => handleSelect(onOpenListing, listing.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: palette.text,
  },
  attribution: { flex: 1, paddingVertical: spacing.sm },
  progress: { width: spacing.xl },
});
