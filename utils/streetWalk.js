// What a visitor can do from one street image: the steps to its neighbors and the listings in sight.

import { locatePlaces } from "./ar/places.js";
import {
  getBearingDegrees,
  getDistanceMeters,
  getTurnDegrees,
  hasCoordinates,
} from "./geo.js";

const MARKER_RANGE_METERS = 70;
const NEARBY_RANGE_METERS = 42;
const STREET_HALF_ANGLE_DEGREES = 25;
// A bearing over a shorter distance is only position noise.
const MIN_BEARING_DISTANCE_METERS = 0.5;
const MIN_ARROW_GAP_DEGREES = 45;
const SPREAD_ITERATION_COUNT = 50;

/** Moves ascending `bearings` apart until their arrows no longer overlap. */
function spreadBearings(bearings) {
  const spread = [...bearings];
  const minGap = Math.min(MIN_ARROW_GAP_DEGREES, 360 / spread.length);
  for (let iteration = 0; iteration < SPREAD_ITERATION_COUNT; iteration += 1) {
    spread.forEach((_, index) => {
      const nextIndex = (index + 1) % spread.length;
      const gap =
        spread[nextIndex] - spread[index] + (nextIndex === 0 ? 360 : 0);
      const shift = Math.max(0, minGap - gap) / 2;
      spread[index] -= shift;
      spread[nextIndex] += shift;
    });
  }
  return spread;
}

/** Returns `{ image, bearing }` for each neighbor in `images`. `bearing` is null on the same spot. */
export function listSteps(origin, images) {
  return images
    .filter(({ id }) => origin.neighbourIds.includes(id))
    .map((image) => ({
      image,
      bearing:
        getDistanceMeters(origin, image) < MIN_BEARING_DISTANCE_METERS
          ? null
          : getBearingDegrees(origin, image),
    }));
}

/** Returns `{ id, bearing, ringBearing }` for each of `steps` that has a bearing. */
export function layOutArrows(steps) {
  const directedSteps = steps
    .filter(({ bearing }) => bearing !== null)
    .sort((first, second) => first.bearing - second.bearing);
  const ringBearings = spreadBearings(
    directedSteps.map(({ bearing }) => bearing),
  );
  return directedSteps.map(({ image, bearing }, index) => ({
    id: image.id,
    bearing,
    ringBearing: ringBearings[index],
  }));
}

/** A listing that is farther away and not down one of the streets is behind other buildings. */
function isInSight({ bearing, distanceMeters }, arrows) {
  return (
    distanceMeters <= NEARBY_RANGE_METERS ||
    arrows.length === 0 ||
    arrows.some(
      (arrow) =>
        Math.abs(getTurnDegrees(arrow.bearing, bearing)) <=
        STREET_HALF_ANGLE_DEGREES,
    )
  );
}

/** Returns the places that get a marker: `targetId` at any distance, and the listings in sight. */
export function listMarkedPlaces(
  image,
  listings,
  { targetId, arrows = [] } = {},
) {
  if (image.heading === null) {
    return [];
  }
  return locatePlaces({
    listings: listings.filter(hasCoordinates),
    position: image,
    rangeMeters: MARKER_RANGE_METERS,
    targetId,
  })
    .filter((place) => place.isTarget || isInSight(place, arrows))
    .map(({ listing: { id, name, category, subcategory }, ...place }) => ({
      ...place,
      listing: { id, name, category, subcategory },
      isHere: place.distanceMeters < MIN_BEARING_DISTANCE_METERS,
    }));
}
