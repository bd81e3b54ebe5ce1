// Keeps the viewer's camera inside the picture. Angles are degrees and lengths are screen points.

import { getTurnDegrees, normalizeDegrees } from "./geo.js";
import { clamp } from "./numbers.js";

const MAX_PITCH_DEGREES = 85;
const MAX_FLAT_ZOOM = 6;

/** Returns the midpoint when `min` exceeds `max`. */
function clampOrCenter(value, min, max) {
  return min > max ? (min + max) / 2 : clamp(value, min, max);
}

/** Rounds to a tenth of a degree, in [0, 360). */
export function roundHeading(degrees) {
  return (Math.round(normalizeDegrees(degrees) * 10) % 3600) / 10;
}

/** Returns the direction nearest to `{ heading, pitch }` in which `fieldOfView` shows no cropped area. */
export function clampDirection({ heading, pitch }, fieldOfView, image) {
  const { horizontalDegrees, topDegrees, bottomDegrees } = image.geometry;
  const getPitchLimit = (edgeDegrees) =>
    edgeDegrees >= MAX_PITCH_DEGREES
      ? MAX_PITCH_DEGREES
      : edgeDegrees - fieldOfView.vertical / 2;
  const maxTurn =
    horizontalDegrees >= 359
      ? 180
      : (horizontalDegrees - fieldOfView.horizontal) / 2;
  const centerHeading = image.heading ?? 0;
  const turn = clampOrCenter(
    getTurnDegrees(centerHeading, heading),
    -maxTurn,
    maxTurn,
  );
  return {
    heading: normalizeDegrees(centerHeading + turn),
    pitch: clampOrCenter(
      pitch,
      -getPitchLimit(-bottomDegrees),
      getPitchLimit(topDegrees),
    ),
  };
}

/**
 * Applies a gesture to a flat photo. `x`, `y` and `gesture.focus` are measured from the viewport's center,
 * and `zoom` 1 shows the whole photo. Returns `{ zoom, x, y, width, height }`.
 */
export function transformFlatPhoto({ zoom, x, y }, gesture, photo, viewport) {
  const { scale = 1, focus = { x: 0, y: 0 }, deltaX = 0, deltaY = 0 } = gesture;
  const nextZoom = clampOrCenter(zoom * scale, 1, MAX_FLAT_ZOOM);
  const fitScale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  const width = photo.width * fitScale * nextZoom;
  const height = photo.height * fitScale * nextZoom;
  // Any point of the photo can reach the center. Zooming out of the whole photo centers it again.
  const isReset = zoom * scale < 1;
  const getOffset = (offset, focusOffset, delta, length) =>
    isReset
      ? 0
      : clamp(
          focusOffset + ((offset - focusOffset) * nextZoom) / zoom + delta,
          -length / 2,
          length / 2,
        );
  return {
    zoom: nextZoom,
    x: getOffset(x, focus.x, deltaX, width),
    y: getOffset(y, focus.y, deltaY, height),
    width,
    height,
  };
}
