// Decides the point from which distances are measured.

import { CITY_CENTER } from "../constants/city.js";
import { getDistanceMeters } from "./geo.js";

export const CITY_CENTER_PLACE = { ...CITY_CENTER, label: "City center" };
export const MAX_VISITOR_DISTANCE_METERS = 80_000;
const MIN_MOVEMENT_METERS = 50;

function getCityCenterOrigin(notice) {
  return {
    mode: "virtual",
    ...CITY_CENTER_PLACE,
    isChosen: false,
    notice,
  };
}

/**
 * Returns `{ mode, lat, lng, label, isChosen, notice }`.
 * `choice` is null, `{ mode: "device" }` or a virtual origin. `notice` explains a fallback to the
 * city center: "denied", "unavailable", "far", or null while no position has been reported.
 * It is "farByChoice" for a distant device that the visitor chose as the origin.
 */
export function resolveOrigin({ choice, position, failure }) {
  if (choice?.mode === "virtual") {
    return { ...choice, isChosen: true, notice: null };
  }
  if (!position) {
    return getCityCenterOrigin(failure);
  }
  const isFar =
    getDistanceMeters(position, CITY_CENTER) > MAX_VISITOR_DISTANCE_METERS;
  if (isFar && !choice) {
    return getCityCenterOrigin("far");
  }
  return {
    mode: "device",
    lat: position.lat,
    lng: position.lng,
    label: "You",
    isChosen: Boolean(choice),
    notice: isFar ? "farByChoice" : null,
  };
}

/** Movement counts when it exceeds both 50 m and the error of the new `fix`. */
export function hasMoved(position, fix) {
  return (
    getDistanceMeters(position, fix) >
    Math.max(MIN_MOVEMENT_METERS, fix.accuracyMeters ?? 0)
  );
}

/** Changes when the origin is replaced, but not when the device moves. */
export function getOriginKey({ mode, lat, lng }) {
  return mode === "device" ? mode : `${lat},${lng}`;
}

/** Names the origin inside a sentence, after "from". */
export function getOriginName({ mode, label }) {
  if (mode === "device") {
    return "your location";
  }
  return label === CITY_CENTER_PLACE.label ? "the city center" : label;
}
