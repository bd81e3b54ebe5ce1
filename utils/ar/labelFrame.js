// Computes one animation frame: which labels show for a pose, and where, in layer coordinates.

import { getTurnDegrees, normalizeDegrees } from "../geo.js";
import { positionRows } from "./labelArea.js";
import { LABEL_GAP, ROW_HYSTERESIS } from "./labelSize.js";
import {
  getHalfViewDegrees,
  projectHorizon,
  projectTurn,
} from "./projection.js";

const STEEP_PITCH_DEGREES = 45;
const ANGLE_HYSTERESIS_DEGREES = 2.5;
// The projection diverges at 90° from the heading.
const MAX_TURN_DEGREES = 70;
const SCALE_DURATION_MS = 120;
// Bearings change in steps, once per position fix.
const BEARING_TIME_CONSTANT_MS = 250;

export const EMPTY_FRAME = {
  heading: 0,
  pitch: 0,
  roll: 0,
  halfViewDegrees: 0,
  isSteep: false,
  horizonY: 0,
  placements: [],
};

/** Returns a placement for each label that is in view or still scaling out. */
function createPlacements({ labels, previousFrame, direction, elapsedMs }) {
  const previousPlacements = new Map(
    previousFrame.placements.map((placement) => [
      placement.label.id,
      placement,
    ]),
  );
  const bearingWeight = 1 - Math.exp(-elapsedMs / BEARING_TIME_CONSTANT_MS);
  const placements = [];
  for (const label of labels) {
    const previous = previousPlacements.get(label.id);
    const bearing = previous
      ? previous.bearing +
        getTurnDegrees(previous.bearing, label.place.bearing) * bearingWeight
      : label.place.bearing;
    const turnDegrees = getTurnDegrees(direction.heading, bearing);
    const limitDegrees =
      direction.halfViewDegrees +
      (previous?.isSelected ? ANGLE_HYSTERESIS_DEGREES : 0);
    const isInView =
      !direction.isSteep && Math.abs(turnDegrees) <= limitDegrees;
    if (isInView || (previous && Math.abs(turnDegrees) < MAX_TURN_DEGREES)) {
      placements.push({
        label,
        bearing,
        turnDegrees,
        isInView,
        isSelected: previous?.isSelected ?? false,
        scale: previous?.scale ?? 0,
        anchorX: 0,
        x: 0,
        y: 0,
      });
    }
  }
  return placements;
}

function getSlotWidth({ label, scale }) {
  return (label.width + LABEL_GAP) * scale;
}

/** Selects, in order of priority, the labels that fit in `rowLength`, and steps each one's scale. */
function scalePlacements(placements, rowLength, elapsedMs) {
  const scaleStep = elapsedMs / SCALE_DURATION_MS;
  let freeLength = rowLength;
  let usedLength = 0;
  for (const placement of placements) {
    const fullWidth = placement.label.width + LABEL_GAP;
    const margin = placement.isSelected ? 0 : ROW_HYSTERESIS;
    placement.isSelected =
      placement.isInView && fullWidth + margin <= freeLength;
    if (placement.isSelected) {
      freeLength -= fullWidth;
      placement.scale = Math.min(placement.scale + scaleStep, 1);
    } else {
      placement.scale = Math.max(placement.scale - scaleStep, 0);
    }
    usedLength += getSlotWidth(placement);
  }
  // A row can shorten faster than its labels scale out.
  if (usedLength > rowLength) {
    for (const placement of placements) {
      placement.scale *= rowLength / usedLength;
    }
  }
}

/** Centers each label on its anchor, then slides it clear of its neighbors and the row's ends. */
function slidePlacements(placements, row) {
  placements.sort((first, second) => first.anchorX - second.anchorX);
  let minX = row.minX;
  for (const placement of placements) {
    const halfWidth = getSlotWidth(placement) / 2;
    placement.x = Math.max(placement.anchorX, minX + halfWidth);
    minX = placement.x + halfWidth;
  }
  let maxX = row.maxX;
  for (const placement of placements.reverse()) {
    const halfWidth = getSlotWidth(placement) / 2;
    placement.x = Math.min(placement.x, maxX - halfWidth);
    maxX = placement.x - halfWidth;
  }
}

function getViewDirection({ heading, pitch, roll }, view, wasSteep) {
  const isSteep =
    Math.abs(pitch) >
    STEEP_PITCH_DEGREES - (wasSteep ? ANGLE_HYSTERESIS_DEGREES : 0);
  return {
    // Near vertical, heading and roll are each unstable, but their combination is not.
    heading: isSteep
      ? normalizeDegrees(heading - Math.sign(pitch) * roll)
      : heading,
    halfViewDegrees: getHalfViewDegrees(view, isSteep ? 0 : roll),
    isSteep,
  };
}

/**
 * Returns `{ heading, pitch, roll, halfViewDegrees, isSteep, horizonY, placements }`. A placement has
 * its `label`, the label's center `x` and `y`, its `scale`, and the `anchorX` of its true bearing.
 */
export function computeFrame({ pose, labels, area, previousFrame, elapsedMs }) {
  const { pitch, roll } = pose;
  const direction = getViewDirection(pose, area.view, previousFrame.isSteep);
  const horizonY = projectHorizon(pitch, area.view);
  const placements = createPlacements({
    labels,
    previousFrame,
    direction,
    elapsedMs,
  });
  const rows = positionRows({
    area,
    rowCount: Math.max(0, ...labels.map((label) => label.rowIndex + 1)),
    minLength:
      Math.max(0, ...labels.map((label) => label.width)) +
      LABEL_GAP +
      ROW_HYSTERESIS,
    horizonY,
    roll,
  });

  for (const placement of placements) {
    placement.anchorX = projectTurn(placement.turnDegrees, pitch, area.view);
    placement.y = rows[placement.label.rowIndex].y;
  }
  rows.forEach((row, rowIndex) => {
    const rowPlacements = placements.filter(
      (placement) => placement.label.rowIndex === rowIndex,
    );
    scalePlacements(rowPlacements, Math.max(row.maxX - row.minX, 0), elapsedMs);
    slidePlacements(rowPlacements, row);
  });

  return {
    ...direction,
    pitch,
    roll,
    horizonY,
    placements: placements.filter(
      (placement) => placement.isSelected || placement.scale > 0,
    ),
  };
}

export function findPlacement(frame, listingId) {
  return frame.placements.find(({ label }) => label.id === listingId);
}
