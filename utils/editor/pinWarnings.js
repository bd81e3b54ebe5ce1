// Pins that are allowed but probably mistaken.

import { CITY_NAME } from "../../constants/city.js";
import { getDistanceMeters, hasCoordinates, isInsideCity } from "../geo.js";

// Allows for an event in one corner of a park or resort.
const MAX_VENUE_DISTANCE_METERS = 200;

export function isOutsideCity(point) {
  return hasCoordinates(point) && !isInsideCity(point);
}

/** `venue` may be undefined. */
export function isAwayFromVenue(point, venue) {
  return (
    venue !== undefined &&
    [point, venue].every(hasCoordinates) &&
    getDistanceMeters(point, venue) > MAX_VENUE_DISTANCE_METERS
  );
}

/** Returns the warning for a content row, or null. */
export function getPinWarning({ entry, listing }) {
  if (isOutsideCity(entry)) {
    return `Pin outside ${CITY_NAME}`;
  }
  return isAwayFromVenue(entry, listing) ? "Pin away from its venue" : null;
}
