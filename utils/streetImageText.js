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
