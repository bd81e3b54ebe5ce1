// Smooths position fixes, and decides whether a fix is recent and accurate enough for AR.

import { MINUTE_MS, SECOND_MS } from "../../constants/time.js";
import { getDistanceMeters } from "../geo.js";

export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_GOOD_ACCURACY_METERS = 30;
const MAX_WALKING_METERS_PER_SECOND = 2;

export function isFixPoor({ accuracyMeters }) {
  return accuracyMeters > MAX_GOOD_ACCURACY_METERS;
}

/**
 * Moves `position` toward `fix`, each `{ lat, lng, accuracyMeters, timestamp }`. The weight of `fix`
 * is the share of its displacement that walking, as opposed to its error, can explain.
 */
export function smoothPosition(position, fix) {
  if (
    !position ||
    !fix.accuracyMeters ||
    getDistanceMeters(position, fix) > 2 * fix.accuracyMeters
  ) {
    return fix;
  }
  const elapsedSeconds =
    Math.max(fix.timestamp - position.timestamp, 0) / SECOND_MS;
  const walkableMeters = MAX_WALKING_METERS_PER_SECOND * elapsedSeconds;
  const weight = walkableMeters / (walkableMeters + fix.accuracyMeters / 2);
  return {
    ...fix,
    lat: position.lat + (fix.lat - position.lat) * weight,
    lng: position.lng + (fix.lng - position.lng) * weight,
  };
}
