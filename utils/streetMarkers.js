// Positions listing markers on a street image, with the label layout of the AR view.

import { createLabelArea } from "./ar/labelArea.js";
import { computeFrame } from "./ar/labelFrame.js";
import { layOutLabels } from "./ar/labelLayout.js";
import { projectTurn } from "./ar/projection.js";
import { getTurnDegrees } from "./geo.js";

const MAX_ROW_COUNT = 3;
// Markers rise by this fraction of the focal length, which clears the sign of a shop across the street.
const LABEL_LIFT_SLOPE = 0.21;
const MIN_AREA_HEIGHT = 80;
// Rows stay in this upper part of the screen; the street below is left to the arrows.
const LABEL_HEIGHT_FRACTION = 0.38;
const EDGE_MARGIN = 6;
const MAX_ANCHOR_OVERSHOOT = 60;

/** Assigns rows for all 360°. `lens` is `{ width, height, pictureWidth, offsetX, offsetY, focalLength }`. */
export function layOutMarkers(places, lens, insets, systemFontScale) {
  const { width, height, focalLength } = lens;
  const fullArea = createLabelArea({
    view: {
      width: lens.pictureWidth,
      height,
      centerX: width / 2 + lens.offsetX,
      centerY: height / 2 + lens.offsetY - focalLength * LABEL_LIFT_SLOPE,
      focalLength,
    },
    bounds: {
      x: EDGE_MARGIN,
      y: insets.top,
      width: width - 2 * EDGE_MARGIN,
      height: Math.max(height - insets.top - insets.bottom, MIN_AREA_HEIGHT),
    },
    systemFontScale,
  });
  const fittingRowCount = Math.floor(
    (height * LABEL_HEIGHT_FRACTION - insets.top) / fullArea.labelHeight,
  );
  const rowCount = Math.max(1, Math.min(fittingRowCount, MAX_ROW_COUNT));
  const area = { ...fullArea, rowCount, upperRowCount: rowCount };
  return { lens, area, labels: layOutLabels({ places, area }).labels };
}

/** Returns the label frame for `{ heading, pitch }`. */
export function computeMarkerFrame(
  { lens, area, labels },
  { heading, pitch },
  previousFrame,
  elapsedMs,
) {
  // A zoomed flat photo is wider than the screen.
  const visibleLabels = labels.filter(({ place }) => {
    const anchorX =
      lens.offsetX +
      projectTurn(getTurnDegrees(heading, place.bearing), pitch, lens);
    return Math.abs(anchorX) < lens.width / 2 + MAX_ANCHOR_OVERSHOOT;
  });
  return computeFrame({
    pose: { heading, pitch, roll: 0 },
    labels: visibleLabels,
    area,
    previousFrame,
    elapsedMs,
  });
}
