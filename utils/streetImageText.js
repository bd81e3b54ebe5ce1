// Wording for street images.

import { getCompassPoint } from "./ar/guidance.js";
import { toCityDateTime } from "./cityTime.js";

const DIRECTION_NAMES = {
  N: "north",
  NE: "northeast",
  E: "east",
  SE: "southeast",
  S: "south",
  SW: "southwest",
  W: "west",
  NW: "northwest",
};
const KIND_LABELS = { panorama: "Panorama", flat: "Photo" };

function formatCaptureMonth({ capturedAt }) {
  return capturedAt
    ? toCityDateTime(capturedAt).toFormat("LLLL yyyy")
    : "Date not recorded";
}

export function describeStreetImage(image) {
  return `${KIND_LABELS[image.kind]} · ${formatCaptureMonth(image)}`;
}

export function formatAttribution(image) {
  return `${formatCaptureMonth(image)} · ${image.credit ?? "Paseo street imagery"}`;
}

export function getDirectionName(bearing) {
  return DIRECTION_NAMES[getCompassPoint(bearing)];
}

/** Returns null unless `image` is flat and 2:1. Phones also take 2:1 photos, so the shape alone does not prove a sphere. */
export function getProjectionWarning({ kind, geometry }) {
  return kind === "flat" && geometry.width === 2 * geometry.height
    ? "This picture has the shape of a 360° photo but no panorama (GPano) metadata, so it is shown flat. To show it in 360°, add a copy that has the camera's metadata."
    : null;
}
