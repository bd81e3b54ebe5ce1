// A dot on the horizon at a place's true bearing, and the line from it to the label.

import { memo } from "react";
import { Animated, StyleSheet } from "react-native";

import { useFrameTransform } from "../../hooks/useFrameTransform.js";
import { palette } from "../../theme/palette.js";
import { radii } from "../../theme/tokens.js";
import { findPlacement } from "../../utils/ar/labelFrame.js";
import { RADIANS_PER_DEGREE } from "../../utils/geo.js";
import { clamp } from "../../utils/numbers.js";
import { getCenteredStyle } from "./centeredStyle.js";

const UNSCALED_LINE_LENGTH = 100;
const LINE_WIDTH = 2;
const ANCHOR_SIZE = 11;

function getLineTransform(frame, labelId) {
  const placement = findPlacement(frame, labelId);
  if (!placement) {
    return null;
  }
  // The line is vertical, unless its label has slid past the anchor.
  const { anchorX, x, scale, label } = placement;
  const maxOffset = (label.width / 2 - radii.button) * scale;
  const startX = clamp(anchorX, x - maxOffset, x + maxOffset);
  const deltaX = anchorX - startX;
  const deltaY = frame.horizonY - placement.y;
  return {
    translateX: startX + deltaX / 2,
    translateY: placement.y + deltaY / 2,
    rotate: Math.atan2(-deltaX, deltaY) / RADIANS_PER_DEGREE,
    scaleY: Math.hypot(deltaX, deltaY) / UNSCALED_LINE_LENGTH,
  };
}

function getAnchorTransform(frame, labelId) {
  const placement = findPlacement(frame, labelId);
  return placement
    ? { translateX: placement.anchorX, translateY: frame.horizonY }
    : null;
}

function LabelStem({ frameStore, labelId, color }) {
  const lineStyle = useFrameTransform(frameStore, (frame) =>
    getLineTransform(frame, labelId),
  );
  const anchorStyle = useFrameTransform(frameStore, (frame) =>
    getAnchorTransform(frame, labelId),
  );
  const colorStyle = { backgroundColor: color };
  return (
    <>
      <Animated.View style={[styles.line, colorStyle, lineStyle]} />
      <Animated.View
        testID={`ar-anchor-${labelId}`}
        style={[styles.anchor, colorStyle, anchorStyle]}
      />
    </>
  );
}

export default memo(LabelStem);

// The dark edges keep a white stem visible against white walls.
const styles = StyleSheet.create({
  line: {
    ...getCenteredStyle(LINE_WIDTH, UNSCALED_LINE_LENGTH),
    boxShadow: `0 0 1px ${palette.scrim}`,
  },
  anchor: {
    ...getCenteredStyle(ANCHOR_SIZE, ANCHOR_SIZE),
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.scrim,
  },
});
