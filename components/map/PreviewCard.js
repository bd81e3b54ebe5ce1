// The selected listing on the map, with its actions or its route.

import { StyleSheet, View } from "react-native";

import { floatingStyle, spacing } from "../../theme/tokens.js";
import ListingCard from "../cards/ListingCard.js";
import IconButton from "../common/IconButton.js";
import Pill from "../common/Pill.js";
import RoutePanel from "./RoutePanel.js";

/** `directions` is the result of `useDirections`, or null until the visitor asks for them. */
export default function PreviewCard({
  listing,
  directions,
  onOpen,
  onDirections,
  onStreetView,
  onClose,
}) {
  return (
    <ListingCard listing={listing} style={floatingStyle} onPress={onOpen}>
      <View style={styles.footer}>
        {directions ? (
          <RoutePanel directions={directions} style={styles.panel} />
        ) : (
          <View style={[styles.panel, styles.actions]}>
            <Pill
              label="Directions"
              icon="navigate"
              isSelected
              onPress={onDirections}
            />
            <Pill label="Street View" onPress={onStreetView} />
          </View>
        )}
        <IconButton label="Close preview" icon="close" onPress={onClose} />
      </View>
    </ListingCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    paddingLeft: 10,
    paddingRight: 2,
    paddingBottom: 10,
  },
  panel: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm - 2 },
});
