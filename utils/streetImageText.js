// Wording for street images.

import { toCityDateTime } from "./cityTime.js";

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
