// Magnetic declination from the World Magnetic Model.

import { magvar } from "magvar";

import { clamp } from "./numbers.js";

// The validity period of WMM2025. Declination drifts about 0.1° a year outside it.
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 11, 31);
const SEA_LEVEL_KM = 0;

/** Returns the angle to add to a magnetic bearing at `{ lat, lng }` to get a true bearing. */
export function getDeclinationDegrees({ lat, lng }, date = new Date()) {
  const modelTimeMs = clamp(date.getTime(), MODEL_START_MS, MODEL_END_MS);
  return magvar(lat, lng, SEA_LEVEL_KM, new Date(modelTimeMs));
}
