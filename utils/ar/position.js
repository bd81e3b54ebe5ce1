// Smooths position fixes, and decides whether a fix is recent and accurate enough for AR.

import { SECOND_MS } from "../../constants/time.js";
import { getDistanceMeters } from "../geo.js";

const MAX_FIX_INTERVAL_MS = 10 * SECOND_MS;
const MAX_GOOD_ACCURACY_METERS = 30;
const MAX_USABLE_ACCURACY_METERS = 300;
const ACCURACY_RELEASE_FACTOR = 0.55;
const ACCURACY_DECAY_SECONDS = 10;
const MAX_WALKING_METERS_PER_SECOND = 2;

/**
 * A watch may start with a cached fix. `previousFix` is the one that the same watch delivered before:
 * a steady sequence is current even if the phone's clock disagrees with the satellites'.
 */
export function isFixCurrent({ fix, previousFix, nowMs, maxAgeMs }) {
  const intervalMs = previousFix
    ? fix.timestampMs - previousFix.timestampMs
    : 0;
  return (
    nowMs - fix.timestampMs <= maxAgeMs ||
    (intervalMs > 0 && intervalMs <= MAX_FIX_INTERVAL_MS)
  );
}

export function isFixPoor({ accuracyMeters }) {
  return accuracyMeters > MAX_GOOD_ACCURACY_METERS;
}

/** Phones with precise location turned off report errors of kilometers. */
export function isFixCoarse({ accuracyMeters }) {
  return accuracyMeters > MAX_USABLE_ACCURACY_METERS;
}

function getElapsedSeconds(position, fix) {
  return Math.max(fix.timestampMs - position.timestampMs, 0) / SECOND_MS;
}

/** The weight of `fix` is the share of its displacement that walking, as opposed to its error, can explain. */
function getFixWeight(position, fix) {
  if (getDistanceMeters(position, fix) >= 2 * fix.accuracyMeters) {
    return 1;
  }
  const walkableMeters =
    MAX_WALKING_METERS_PER_SECOND * getElapsedSeconds(position, fix);
  return walkableMeters / (walkableMeters + fix.accuracyMeters / 2);
}

/** The reported error varies from fix to fix, so its peak decays slowly unless it clearly improves. */
function smoothAccuracy(position, fix) {
  if (fix.accuracyMeters < position.accuracyMeters * ACCURACY_RELEASE_FACTOR) {
    return fix.accuracyMeters;
  }
  const excessMeters = Math.max(
    position.accuracyMeters - fix.accuracyMeters,
    0,
  );
  const decay = Math.exp(
    -getElapsedSeconds(position, fix) / ACCURACY_DECAY_SECONDS,
  );
  return fix.accuracyMeters + excessMeters * decay;
}

/** Moves `position` toward `fix`, each `{ lat, lng, accuracyMeters, timestampMs }`. */
export function smoothPosition(position, fix) {
  if (!position || !fix.accuracyMeters) {
    return fix;
  }
  const weight = getFixWeight(position, fix);
  return {
    lat: position.lat + (fix.lat - position.lat) * weight,
    lng: position.lng + (fix.lng - position.lng) * weight,
    accuracyMeters: smoothAccuracy(position, fix),
    timestampMs: fix.timestampMs,
  };
}
