// Estimates a trip from the straight line between two points.

import { getDistanceMeters } from "./geo.js";

// A path along a street grid averages 4/π (1.27) times the straight line.
const STREET_DETOUR_FACTOR = 1.3;
// 3 mph on foot; 20 mph by car in town, stops included.
const SPEEDS_METERS_PER_SECOND = { walking: 1.35, driving: 9 };

export const TRAVEL_MODES = Object.keys(SPEEDS_METERS_PER_SECOND);

/** `meters` is the length of the line, as lists show it. `seconds` allows for the longer path along streets. */
export function estimateRoute({ from, to, mode }) {
  const meters = getDistanceMeters(from, to);
  return {
    points: [from, to].map(({ lat, lng }) => ({ lat, lng })),
    meters: Math.round(meters),
    seconds: Math.round(
      (meters * STREET_DETOUR_FACTOR) / SPEEDS_METERS_PER_SECOND[mode],
    ),
  };
}
