// A pinhole camera model for places on the horizon.
//
// Layer coordinates are screen points relative to the view's center, with x along the horizon and
// y down. The label layer is rotated by `-roll`, so its contents do not depend on roll.

import { RADIANS_PER_DEGREE } from "../geo.js";

// No platform reports its field of view. These are typical of a phone's main camera.
const LONG_SIDE_FIELD_OF_VIEW_DEGREES = 67;
const IMAGE_ASPECT_RATIO = 4 / 3;

/** Returns the camera model for a preview that is cropped to cover `width` × `height`. */
export function createView({ width, height, centerY = height / 2 }) {
  const imageLongSide = Math.max(
    width,
    height,
    Math.min(width, height) * IMAGE_ASPECT_RATIO,
  );
  const halfFieldOfView =
    (LONG_SIDE_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE;
  return {
    width,
    height,
    centerX: width / 2,
    centerY,
    focalLength: imageLongSide / 2 / Math.tan(halfFieldOfView),
  };
}

/** Returns the angle that `length` points span from the view's center. */
export function getSpannedDegrees(length, view) {
  return Math.atan(length / view.focalLength) / RADIANS_PER_DEGREE;
}

/** Returns half of the range of bearings that the screen shows at `rollDegrees`. */
export function getHalfViewDegrees(view, rollDegrees) {
  const roll = rollDegrees * RADIANS_PER_DEGREE;
  const horizonLength = Math.min(
    view.width / Math.abs(Math.cos(roll)),
    view.height / Math.abs(Math.sin(roll)),
  );
  return getSpannedDegrees(horizonLength / 2, view);
}

/** Returns the horizon's y in layer coordinates. */
export function projectHorizon(pitchDegrees, view) {
  return view.focalLength * Math.tan(pitchDegrees * RADIANS_PER_DEGREE);
}

/** Returns the x, in layer coordinates, of the horizon point `turnDegrees` right of the heading. */
export function projectTurn(turnDegrees, pitchDegrees, view) {
  return (
    (view.focalLength * Math.tan(turnDegrees * RADIANS_PER_DEGREE)) /
    Math.cos(pitchDegrees * RADIANS_PER_DEGREE)
  );
}
