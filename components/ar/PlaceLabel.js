// A place's label, moved by the AR frames.

import { memo } from "react";
import { Animated, StyleSheet } from "react-native";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import { useClockStore } from "../../stores/clockStore.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { findPlacement } from "../../utils/ar/labelFrame.js";
import { isOpenAt } from "../../utils/hours.js";
import { formatDistance } from "../../utils/units.js";
import { getCenteredStyle } from "./centeredStyle.js";
import LabelCard from "./LabelCard.js";

// Pressable measures its bounds without native-driven transforms, and would cancel a press whose finger moves.
const PRESS_RETENTION_OFFSET = 2000;

function PlaceLabel({ frameStore, label, height, onPress }) {
  const { listing, distanceMeters, isTarget } = label.place;
  const units = useSettingsStore((state) => state.units);
  const isOpen = useClockStore((state) =>
    isOpenAt(listing.hours, state.weekMinute),
  );
  const transformStyle = useFrameTransform(frameStore, (frame) => {
    const placement = findPlacement(frame, label.id);
    return placement
      ? {
          translateX: placement.x,
          translateY: placement.y,
          scale: placement.scale,
        }
      : null;
  });

  return (
    <Animated.View
      style={[
        getCenteredStyle(label.width, height),
        styles.slot,
        transformStyle,
      ]}
    >
      <LabelCard
        testID="ar-label"
        listing={listing}
        distance={formatDistance(distanceMeters, units)}
        isOpen={isOpen}
        isTarget={isTarget}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPress={() => onPress(listing)}
      />
    </Animated.View>
  );
}

export default memo(PlaceLabel);

const styles = StyleSheet.create({
  slot: { justifyContent: "center" },
});
