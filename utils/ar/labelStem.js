// The geometry of the line from a label to its anchor.

import { RADIANS_PER_DEGREE } from "../geo.js";
import { clamp } from "../numbers.js";

// Keeps the stem off the label's rounded corners.
const CORNER_INSET = 14;

/** Returns where the stem meets the label's edge, from the label's center and before scaling. */
export function getStemOffset({ label, x, y, anchorX }, horizonY) {
  const maxOffsetX = label.width / 2 - CORNER_INSET;
  return {
    x: clamp(anchorX - x, -maxOffsetX, maxOffsetX),
    y: (horizonY < y ? -label.height : label.height) / 2,
  };
}

/** Returns the stem's center, length and rotation. It is vertical unless the label has slid past its anchor. */
export function getStemLine(placement, horizonY) {
  const offset = getStemOffset(placement, horizonY);
  const deltaX = placement.anchorX - (placement.x + offset.x * placement.scale);
  const deltaY = horizonY - (placement.y + offset.y * placement.scale);
  return {
    centerX: placement.anchorX - deltaX / 2,
    centerY: horizonY - deltaY / 2,
    length: Math.hypot(deltaX, deltaY),
    rotationDegrees: Math.atan2(-deltaX, deltaY) / RADIANS_PER_DEGREE,
  };
}
