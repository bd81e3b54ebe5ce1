// A dot on the horizon at a place's true bearing, and the line from it to the label.

import { memo } from "react";
import { Animated, StyleSheet } from "react-native";

import { usePlacementTransform } from "../../hooks/usePlacementTransform.js";
import { palette } from "../../theme/palette.js";
import { getStemLine } from "../../utils/ar/labelStem.js";
import { getCenteredStyle, getDotStyle, getStemColor } from "./labelStyles.js";

const UNSCALED_LINE_LENGTH = 100;
const MAX_NEAR_DISTANCE_METERS = 150;
const NEAR_SIZES = { lineWidth: 5, anchorSize: 15 };
const FAR_SIZES = { lineWidth: 3, anchorSize: 10 };

function getLineTransform(placement, horizonY) {
  const line = getStemLine(placement, horizonY);
  return {
    translateX: line.centerX,
    translateY: line.centerY,
    rotate: line.rotationDegrees,
    scaleY: line.length / UNSCALED_LINE_LENGTH,
  };
}

function getAnchorTransform(placement, horizonY) {
  return { translateX: placement.anchorX, translateY: horizonY };
}

function LabelStem({ frameStore, label: { id, place } }) {
  const lineTransform = usePlacementTransform(frameStore, id, getLineTransform);
  const anchorTransform = usePlacementTransform(
    frameStore,
    id,
    getAnchorTransform,
  );
  const isNear =
    place.isTarget || place.distanceMeters <= MAX_NEAR_DISTANCE_METERS;
  const { lineWidth, anchorSize } = isNear ? NEAR_SIZES : FAR_SIZES;
  const lineStyle = {
    ...getCenteredStyle(lineWidth, UNSCALED_LINE_LENGTH),
    backgroundColor: getStemColor(place),
  };
  return (
    <>
      <Animated.View style={[styles.line, lineStyle, lineTransform]} />
      <Animated.View
        testID={`ar-anchor-${id}`}
        style={[getDotStyle(place, anchorSize), anchorTransform]}
      />
    </>
  );
}

export default memo(LabelStem);

const styles = StyleSheet.create({
  line: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.card },
});
