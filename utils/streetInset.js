// Projects the images around the visitor onto the north-up inset. Points are measured from its center.

import {
  getBearingDegrees,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
} from "./geo.js";
import { clamp } from "./numbers.js";

export const INSET_SIZE = 108;
const INSET_RADIUS = INSET_SIZE / 2 - 8;
const MIN_RANGE_METERS = 10;
const MAX_RANGE_METERS = 45;
const VISIBLE_STEP_COUNT = 2.3;

export function getPolarPoint(bearing, radius) {
  const angle = bearing * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The scale follows the step length, so that the dots of a dense walk stay apart. */
function getRangeMeters(origin, images) {
  const stepLengths = images
    .filter(({ id }) => origin.neighbourIds.includes(id))
    .map((image) => getDistanceMeters(origin, image));
  const rangeMeters =
    VISIBLE_STEP_COUNT * Math.max(0, ...stepLengths) || MAX_RANGE_METERS;
  return clamp(rangeMeters, MIN_RANGE_METERS, MAX_RANGE_METERS);
}

/** Returns `{ dots, links, listingPoint }`. A listing out of range is held at the edge. */
export function layOutInset(origin, images, listing) {
  const pointsPerMeter = INSET_RADIUS / getRangeMeters(origin, images);
  const projectPoint = (point, maxRadius = Infinity) =>
    getPolarPoint(
      getBearingDegrees(origin, point),
      Math.min(getDistanceMeters(origin, point) * pointsPerMeter, maxRadius),
    );
  const dotById = new Map(
    images.map((image) => [image.id, { id: image.id, ...projectPoint(image) }]),
  );
  return {
    dots: [...dotById.values()].filter(
      ({ id, x, y }) =>
        id !== origin.id && Math.max(Math.abs(x), Math.abs(y)) < INSET_SIZE / 2,
    ),
    links: images.flatMap(({ id, neighbourIds }) =>
      neighbourIds
        .filter((neighborId) => id < neighborId && dotById.has(neighborId))
        .map((neighborId) => [dotById.get(id), dotById.get(neighborId)]),
    ),
    listingPoint: projectPoint(listing, INSET_RADIUS),
  };
}

export function findNearestDot(dots, { x, y }) {
  const getDistance = (dot) => Math.hypot(dot.x - x, dot.y - y);
  return dots.reduce(
    (nearest, dot) => (getDistance(dot) < getDistance(nearest) ? dot : nearest),
    dots[0],
  );
}
