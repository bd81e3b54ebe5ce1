// What a visitor can do from one street image: the steps to its neighbors and the listings in sight.

import { STREET_SEARCH_RADIUS_METERS } from "../constants/street.js";
import { locatePlaces } from "./ar/places.js";
import {
  getBearingDegrees,
  getDistanceMeters,
  getTurnDegrees,
  hasCoordinates,
} from "./geo.js";

const MARKER_RANGE_METERS = 70;
const NEARBY_RANGE_METERS = 42;
const FRONTAGE_RANGE_METERS = 30;
const FRONTAGE_HALF_ANGLE_DEGREES = 40;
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

/** True when `image` is known not to cover the bearing of `point`. */
export function isFacingAway(image, point) {
  return (
    image.heading !== null &&
    Math.abs(getTurnDegrees(image.heading, getBearingDegrees(image, point))) >
      image.geometry.horizontalDegrees / 2
  );
}

/** Returns the nearest image that may show `listing`, or else the set's own start. */
export function chooseStartImage({ startId, images }, listing) {
  const start = images.find(({ id }) => id === startId);
  const getMeters = (image) => getDistanceMeters(image, listing);
  const [image = start] = [start, ...images]
    .filter(
      (candidate) =>
        !isFacingAway(candidate, listing) &&
        getMeters(candidate) <= STREET_SEARCH_RADIUS_METERS,
    )
    .sort((first, second) => getMeters(first) - getMeters(second));
  return image;
}

/** Returns the one of `items` whose bearing is closest to `bearing`, within `maxDegrees`. */
export function findClosestByBearing(items, bearing, maxDegrees = 180) {
  const getAngle = (item) => Math.abs(getTurnDegrees(bearing, item.bearing));
  return items
    .filter((item) => getAngle(item) <= maxDegrees)
    .sort((first, second) => getAngle(first) - getAngle(second))[0];
}

/** Away from the streets that `arrows` show, a listing is hidden by distance or by a much nearer listing. */
function isInSight({ bearing, distanceMeters }, places, arrows) {
  if (
    arrows.length === 0 ||
    distanceMeters <= FRONTAGE_RANGE_METERS ||
    findClosestByBearing(arrows, bearing, STREET_HALF_ANGLE_DEGREES)
  ) {
    return true;
  }
  const nearerPlaces = places.filter(
    (place) => place.distanceMeters < distanceMeters / 2,
  );
  return (
    distanceMeters <= NEARBY_RANGE_METERS &&
    !findClosestByBearing(nearerPlaces, bearing, FRONTAGE_HALF_ANGLE_DEGREES)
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
    .filter(
      (place, _index, places) =>
        place.isTarget || isInSight(place, places, arrows),
    )
    .map(({ listing: { id, name, category, subcategory }, ...place }) => ({
      ...place,
      listing: { id, name, category, subcategory },
      isHere: place.distanceMeters < MIN_BEARING_DISTANCE_METERS,
    }));
}
