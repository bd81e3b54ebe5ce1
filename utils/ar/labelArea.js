// The part of the screen that is free of controls, and the position of each row of labels in it.

import { RADIANS_PER_DEGREE } from "../geo.js";
import { clamp } from "../numbers.js";
import { getLabelHeight, LABEL_GAP, LABEL_METRICS } from "./labelSize.js";

const MAX_ROW_COUNT = 5;
// Space on each side of the horizon, in which the anchors stay visible.
const HORIZON_CLEARANCE = 28;

/** `bounds` is the free rectangle, `{ x, y, width, height }` in screen points. */
export function createLabelArea({ view, bounds, systemFontScale }) {
  const fontScale = clamp(systemFontScale, 1, LABEL_METRICS.maxFontScale);
  const labelHeight = getLabelHeight(LABEL_METRICS.maxNameLineCount, fontScale);
  const countRows = (height) => Math.floor(height / (labelHeight + LABEL_GAP));
  const fittingRowCount = countRows(
    bounds.height - 2 * (HORIZON_CLEARANCE - LABEL_GAP),
  );
  return {
    view,
    bounds,
    fontScale,
    labelHeight,
    rowCount: Math.max(1, Math.min(fittingRowCount, MAX_ROW_COUNT)),
    upperRowCount: Math.max(
      0,
      countRows(view.centerY - HORIZON_CLEARANCE + LABEL_GAP - bounds.y),
    ),
  };
}

/** Returns the y of a row's center from the horizon. Rows stack upward, then continue below it. */
function getRowOffset(rowIndex, { labelHeight, upperRowCount }) {
  const firstOffset = HORIZON_CLEARANCE + labelHeight / 2;
  const rowSpacing = labelHeight + LABEL_GAP;
  return rowIndex < upperRowCount
    ? -firstOffset - rowIndex * rowSpacing
    : firstOffset + (rowIndex - upperRowCount) * rowSpacing;
}

/** Solves `|slope * x + offset| <= limit` for x. The interval is empty if its start exceeds its end. */
function solveInterval(slope, offset, limit) {
  const nonZeroSlope = slope || Number.EPSILON;
  const center = -offset / nonZeroSlope;
  const radius = limit / Math.abs(nonZeroSlope);
  return [center - radius, center + radius];
}

/**
 * Returns `{ y, minX, maxX }` in layer coordinates for each of `rowCount` rows. The rows follow the
 * horizon until one would have less than `minLength` inside the area, and are held there.
 */
export function positionRows({ area, rowCount, minLength, horizonY, roll }) {
  const { view, bounds, labelHeight } = area;
  const sine = Math.sin(roll * RADIANS_PER_DEGREE);
  const cosine = Math.cos(roll * RADIANS_PER_DEGREE);
  const screenX = bounds.x + bounds.width / 2 - view.centerX;
  const screenY = bounds.y + bounds.height / 2 - view.centerY;
  const centerX = screenX * cosine - screenY * sine;
  const centerY = screenX * sine + screenY * cosine;

  // A label is inside the area if its center line is inside this smaller rectangle.
  const halfWidth = (bounds.width - labelHeight * Math.abs(sine)) / 2;
  const halfHeight = (bounds.height - labelHeight * Math.abs(cosine)) / 2;
  const maxRowDistance =
    Math.min(
      (halfWidth - (minLength / 2) * Math.abs(cosine)) / Math.abs(sine),
      (halfHeight - (minLength / 2) * Math.abs(sine)) / Math.abs(cosine),
    ) - LABEL_GAP;

  const offsets = Array.from({ length: rowCount }, (_, rowIndex) =>
    getRowOffset(rowIndex, area),
  );
  const minBaseY = -maxRowDistance - Math.min(...offsets);
  const maxBaseY = maxRowDistance - Math.max(...offsets);
  const stackBaseY =
    minBaseY <= maxBaseY
      ? clamp(horizonY - centerY, minBaseY, maxBaseY)
      : (minBaseY + maxBaseY) / 2;
  // When not every row fits, the first one still must: it holds the target and the nearest places.
  const baseY = clamp(
    stackBaseY,
    -maxRowDistance - offsets[0],
    maxRowDistance - offsets[0],
  );

  return offsets.map((offset) => {
    const y = baseY + offset;
    const widthInterval = solveInterval(cosine, y * sine, halfWidth);
    const heightInterval = solveInterval(-sine, y * cosine, halfHeight);
    return {
      y: centerY + y,
      minX: centerX + Math.max(widthInterval[0], heightInterval[0]),
      maxX: centerX + Math.min(widthInterval[1], heightInterval[1]),
    };
  });
}
