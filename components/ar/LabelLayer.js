// The labels in view, on a layer that rotates with the horizon. It renders only when the set of labels changes.

import { Animated, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import LabelStem from "./LabelStem.js";
import PlaceLabel from "./PlaceLabel.js";

const selectLabels = (frame) => frame.placements.map(({ label }) => label);
const selectRotation = (frame) => ({ rotate: -frame.roll });

export default function LabelLayer({
  frameStore,
  area,

  onOpenListing,
}) {
  const labels = useStore(frameStore, useShallow(selectLabels));
  const rotationStyle = useFrameTransform(frameStore, selectRotation);
  // The layer covers the screen at any rotation, because phones drop touches outside a parent's bounds.
  const { centerX, centerY } = area.view;
  const radius = Math.ceil(Math.hypot(centerX, centerY));
  const boundsStyle = {
    left: centerX - radius,
    top: centerY - radius,
    width: 2 * radius,
    height: 2 * radius,
  };

  return (
    <Animated.View
      testID="ar-layer"
      style={[styles.layer, boundsStyle, rotationStyle]}
    >
      {/* Reversed, so that the nearest stems are drawn on top. */}
      {[...labels].reverse().map((label) => (
        <LabelStem key={label.id} frameStore={frameStore} label={label} />
      ))}
      {labels.map((label) => (
        <PlaceLabel
          key={label.id}
          frameStore={frameStore}
          label={label}

          onPress={onOpenListing}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute" },
});
