// Locates listings around a position, and partitions them by the direction of view.

import {
  getBearingDegrees,
  getDistanceMeters,
  getTurnDegrees,
  METERS_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
} from "../geo.js";
import { clamp } from "../numbers.js";

// A shorter distance would be shown as "0.00 mi".
const MIN_HERE_RADIUS_METERS = 9;
// Beyond this distance, "Right here" is false however poor the fix.
const MAX_HERE_RADIUS_METERS = 100;
// A place stays here until it is this much farther, so that position noise does not toggle it.
const HERE_EXIT_FACTOR = 1.5;
const MAX_EXIT_MARGIN_METERS = 15;

/**
 * Returns `{ listing, distanceMeters, bearing, isHere, isTarget }` for `listings` within
 * `rangeMeters` of `position`, and for `targetId` at any distance.
 * `isHere` marks a place inside the position's error, whose bearing is meaningless.
 * `hereIds` are the listings that were here at the previous position.
 */
export function locatePlaces({
  listings,
  position,
  rangeMeters,
  targetId,
  hereIds = [],
}) {
  const hereRadiusMeters = clamp(
    position.accuracyMeters ?? 0,
    MIN_HERE_RADIUS_METERS,
    MAX_HERE_RADIUS_METERS,
  );
  const exitRadiusMeters = Math.min(
    hereRadiusMeters * HERE_EXIT_FACTOR,
    hereRadiusMeters + MAX_EXIT_MARGIN_METERS,
  );
  const metersPerDegreeLongitude =
    METERS_PER_DEGREE_LATITUDE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const places = [];
  function addPlace(listing, distanceMeters, bearing, isTarget) {
    const isHere =
      distanceMeters < hereRadiusMeters ||
      (distanceMeters < exitRadiusMeters && hereIds.includes(listing.id));
    places.push({ listing, distanceMeters, bearing, isHere, isTarget });
  }

  for (const listing of listings) {
    if (listing.id === targetId) {
      const distanceMeters = getDistanceMeters(position, listing);
      addPlace(
        listing,
        distanceMeters,
        getBearingDegrees(position, listing),
        true,
      );
      continue;
    }
    // Within 1 km, plane geometry matches the haversine to 3 cm and 0.01° in a third of the time.
    const east = (listing.lng - position.lng) * metersPerDegreeLongitude;
    const north = (listing.lat - position.lat) * METERS_PER_DEGREE_LATITUDE;
    const distanceMeters = Math.sqrt(east * east + north * north);
    if (distanceMeters <= rangeMeters) {
      const bearing = Math.atan2(east, north) / RADIANS_PER_DEGREE;
      addPlace(
        listing,
        distanceMeters,
        bearing < 0 ? bearing + 360 : bearing,
        false,
      );
    }
  }
  return places;
}

/** Returns a `locatePlaces` that carries `hereIds` from each call to the next. */
export function createPlaceLocator() {
  let hereIds = [];
  return (query) => {
    const places = locatePlaces({ ...query, hereIds });
    hereIds = places
      .filter((place) => place.isHere)
      .map((place) => place.listing.id);
    return places;
  };
}

export function sortByDistance(places) {
  return [...places].sort(
    (first, second) => first.distanceMeters - second.distanceMeters,
  );
}

/** Puts each of `places` into exactly one of `{ here, ahead, left, right }`. */
export function partitionPlaces(places, { heading, halfViewDegrees }) {
  const partition = { here: [], ahead: [], left: [], right: [] };
  for (const place of places) {
    const turnDegrees = getTurnDegrees(heading, place.bearing);
    if (place.isHere) {
      partition.here.push(place);
    } else if (turnDegrees < -halfViewDegrees) {
      partition.left.push(place);
    } else if (turnDegrees > halfViewDegrees) {
      partition.right.push(place);
    } else {
      partition.ahead.push(place);
    }
  }
  return partition;
}
