// A place's label, moved by the AR frames.

import { memo } from "react";
import { Animated, StyleSheet } from "react-native";

import { usePlacementTransform } from "../../hooks/usePlacementTransform.js";
import { useClockStore } from "../../stores/clockStore.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { getStemOffset } from "../../utils/ar/labelStem.js";
import { isOpenAt } from "../../utils/hours.js";
import { formatDistance } from "../../utils/units.js";
import { getCenteredStyle, getDotStyle } from "./labelStyles.js";
import LabelCard from "./LabelCard.js";

// Pressable measures its bounds without native-driven transforms, and would cancel a press whose finger moves.
const PRESS_RETENTION_OFFSET = 2000;
// The joint marks the label's own stem among those that pass behind it.
const JOINT_SIZE = 11;

function getLabelTransform({ x, y, scale }) {
  return { translateX: x, translateY: y, scale };
}

function getJointTransform(placement, horizonY) {
  const { x, y } = getStemOffset(placement, horizonY);
  return { translateX: x, translateY: y };
}

function PlaceLabel({ frameStore, label, onPress }) {
  const { listing, distanceMeters, isTarget } = label.place;
  const units = useSettingsStore((state) => state.units);
  const isOpen = useClockStore((state) =>
    isOpenAt(listing.hours, state.weekMinute),
  );
  const transformStyle = usePlacementTransform(
    frameStore,
    label.id,
    getLabelTransform,
  );
  const jointStyle = usePlacementTransform(
    frameStore,
    label.id,
    getJointTransform,
  );

  return (
    <Animated.View
      style={[getCenteredStyle(label.width, label.height), transformStyle]}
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
      <Animated.View
        style={[styles.joint, getDotStyle(label.place, JOINT_SIZE), jointStyle]}
      />
    </Animated.View>
  );
}

export default memo(PlaceLabel);

const styles = StyleSheet.create({
  joint: { pointerEvents: "none" },
});
