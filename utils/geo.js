// Spherical geometry on `{ lat, lng }` points in degrees.

import { CITY_BOUNDS } from "../constants/city.js";

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE_LATITUDE =
  EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function hasCoordinates(point) {
  return point.lat != null && point.lng != null;
}

export function isInsideCity({ lat, lng }) {
  const { south, north, west, east } = CITY_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Maps an angle to the range [0, 360). */
export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from one bearing to another, in [-180, 180). Clockwise is positive. */
export function getTurnDegrees(fromDegrees, toDegrees) {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Returns the haversine distance. */
export function getDistanceMeters(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the point `distanceMeters` from `from` along `bearingDegrees`. */
export function getDestinationPoint(from, bearingDegrees, distanceMeters) {
  const arc = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) +
      Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return {
    lat: toLat / RADIANS_PER_DEGREE,
    lng: from.lng + lngDelta / RADIANS_PER_DEGREE,
  };
}
