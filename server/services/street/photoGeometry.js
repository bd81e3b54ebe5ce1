// Computes the output size, tile grid and angular coverage of a street photo.

import { RADIANS_PER_DEGREE } from "../../../utils/geo.js";
import { clamp } from "../../../utils/numbers.js";

// The viewer loads one tile level, so a wider sphere would cost bandwidth and GPU memory at every zoom.
const MAX_SPHERE_WIDTH_PIXELS = 8192;
const MAX_TILE_PIXELS = 512;
const MAX_FLAT_SIDE_PIXELS = 4096;
const FULL_FRAME_DIAGONAL_MILLIMETERS = 43.27;
// A phone's main camera, for photos that record no focal length.
const DEFAULT_FOCAL_LENGTH_MILLIMETERS = 26;

/**
 * `size` is the upright pixel size and `panorama` holds the GPano values, any of which may be null.
 * Returns `{ kind, geometry, placement, headingOffsetDegrees }`. `placement` is the photo's rectangle on the
 * output sphere. It is centered horizontally, so a crop never crosses the seam; `headingOffsetDegrees`
 * is the rotation from the center of the source sphere to the center of the photo.
 */
export function getPanoramaLayout(size, panorama) {
  // Editors resize photos without updating GPano, so its values are only used as proportions.
  const sourceScale = size.width / (panorama.croppedWidth || size.width);
  const fullWidth = Math.max(
    (panorama.fullWidth ?? 0) * sourceScale,
    size.width,
    2 * size.height,
  );

  // The viewer requires a power-of-two column count.
  const maxWidth = Math.min(fullWidth, MAX_SPHERE_WIDTH_PIXELS);
  const columnCount =
    2 ** Math.max(1, Math.ceil(Math.log2(maxWidth / MAX_TILE_PIXELS)));
  const sphereWidth = Math.floor(maxWidth / columnCount) * columnCount;
  const sphereHeight = sphereWidth / 2;

  const scale = sphereWidth / fullWidth;
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const maxTop = sphereHeight - height;
  const requestedTop =
    panorama.croppedTop === null
      ? maxTop / 2
      : panorama.croppedTop * sourceScale * scale;
  const top = Math.round(clamp(requestedTop, 0, maxTop));

  const centerX =
    panorama.croppedLeft === null
      ? fullWidth / 2
      : panorama.croppedLeft * sourceScale + size.width / 2;
  const degreesPerPixel = 360 / sphereWidth;
  return {
    kind: "panorama",
    placement: { top, width, height },
    headingOffsetDegrees: (centerX / fullWidth - 0.5) * 360,
    geometry: {
      width: sphereWidth,
      height: sphereHeight,
      columnCount,
      horizontalDegrees: (360 * width) / sphereWidth,
      topDegrees: 90 - top * degreesPerPixel,
      bottomDegrees: 90 - (top + height) * degreesPerPixel,
      pitchDegrees: panorama.pitchDegrees ?? 0,
      rollDegrees: panorama.rollDegrees ?? 0,
    },
  };
}

/** `focalLengthMillimeters` is the 35 mm equivalent. EXIF records an unknown one as 0. */
export function getFlatLayout(size, focalLengthMillimeters) {
  const scale = Math.min(
    1,
    MAX_FLAT_SIDE_PIXELS / Math.max(size.width, size.height),
  );
  const focalLengthPixels =
    (Math.hypot(size.width, size.height) *
      (focalLengthMillimeters || DEFAULT_FOCAL_LENGTH_MILLIMETERS)) /
    FULL_FRAME_DIAGONAL_MILLIMETERS;
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return {
    kind: "flat",
    placement: { top: 0, width, height },
    headingOffsetDegrees: 0,
    geometry: {
      width,
      height,
      horizontalDegrees:
        (2 * Math.atan(size.width / 2 / focalLengthPixels)) /
        RADIANS_PER_DEGREE,
    },
  };
}
