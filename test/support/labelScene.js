// A phone-sized label area, and geometric checks of a frame, for the AR tests and benchmarks.

import { createLabelArea } from "../../utils/ar/labelArea.js";
import { createView } from "../../utils/ar/projection.js";
import { convertToScreen } from "./cameraOracle.js";

export const FRAME_MS = 1000 / 60;
const TOP_CONTROLS_HEIGHT = 160;
const BOTTOM_CONTROLS_HEIGHT = 180;
const TOLERANCE = 0.01;

export function createPhoneArea({
  width = 390,
  height = 844,
  systemFontScale = 1,
} = {}) {
  return createLabelArea({
    view: createView({ width, height }),
    bounds: {
      x: 4,
      y: TOP_CONTROLS_HEIGHT,
      width: width - 8,
      height: height - TOP_CONTROLS_HEIGHT - BOTTOM_CONTROLS_HEIGHT,
    },
    systemFontScale,
  });
}

function getRectangle({ x, y, scale, label }, area) {
  const halfWidth = (label.width * scale) / 2;
  const halfHeight = (area.labelHeight * scale) / 2;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - halfHeight,
    bottom: y + halfHeight,
  };
}

function getVisibleRectangles(frame, area) {
  return frame.placements
    .filter((placement) => placement.scale > 0)
    .map((placement) => getRectangle(placement, area));
}

/** Counts the labels that overlap another label. */
export function countOverlappingLabels(frame, area) {
  const rectangles = getVisibleRectangles(frame, area);
  return rectangles.filter((first) =>
    rectangles.some(
      (second) =>
        first !== second &&
        first.left < second.right &&
        second.left < first.right &&
        first.top < second.bottom &&
        second.top < first.bottom,
    ),
  ).length;
}

/** Counts the labels with a corner under a control or off the screen. */
export function countOutOfBoundsLabels(frame, area) {
  const { bounds, view } = area;
  function isOutside(corner) {
    const { x, y } = convertToScreen(corner, frame.roll, view);
    return !(
      x >= bounds.x - TOLERANCE &&
      x <= bounds.x + bounds.width + TOLERANCE &&
      y >= bounds.y - TOLERANCE &&
      y <= bounds.y + bounds.height + TOLERANCE
    );
  }
  return getVisibleRectangles(frame, area).filter(
    ({ left, right, top, bottom }) =>
      [left, right].some((x) => [top, bottom].some((y) => isOutside({ x, y }))),
  ).length;
}
