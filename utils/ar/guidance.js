// The sentences that tell the visitor what is in view and which way to turn.

import { AR_MAX_RANGE_METERS } from "../../constants/ar.js";
import { getTurnDegrees } from "../geo.js";
import { formatCount, joinDetails } from "../text.js";
import { formatDistance } from "../units.js";
import { sortByDistance } from "./places.js";

export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const MIN_BEHIND_DEGREES = 150;

export function getCompassPoint(bearing) {
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((bearing / 360) * pointCount) % pointCount];
}

function describeTurn(turnDegrees) {
  if (Math.abs(turnDegrees) >= MIN_BEHIND_DEGREES) {
    return "Turn around";
  }
  return turnDegrees < 0 ? "Turn left" : "Turn right";
}

export function describeDistance({ isHere, distanceMeters }, units) {
  return isHere ? "Right here" : formatDistance(distanceMeters, units);
}

/** Returns `{ title, detail }` for the place that AR was opened from. */
export function describeTarget(target, { heading, halfViewDegrees }, units) {
  const { name, address } = target.listing;
  if (target.isHere) {
    return { title: `${name} is right here`, detail: address };
  }
  const turnDegrees = getTurnDegrees(heading, target.bearing);
  const distance = formatDistance(target.distanceMeters, units);
  return {
    title:
      Math.abs(turnDegrees) <= halfViewDegrees
        ? `${name} is ahead`
        : `${describeTurn(turnDegrees)} for ${name}`,
    detail:
      target.distanceMeters > AR_MAX_RANGE_METERS
        ? `${distance} away`
        : joinDetails(distance, `facing ${getCompassPoint(heading)}`),
  };
}

/** Returns `{ title, detail }` for a partition of the places, when there is no target. */
export function describeSurroundings({ here, ahead }, { heading }) {
  if (here.length > 0) {
    const { name } = sortByDistance(here)[0].listing;
    return {
      title: name,
      detail: joinDetails(
        "Right here",
        here.length > 1 && `+${here.length - 1} more`,
      ),
    };
  }
  return {
    title:
      ahead.length > 0
        ? `${formatCount(ahead.length, "place")} ahead`
        : "No places ahead",
    detail: `You're facing ${getCompassPoint(heading)}`,
  };
}

/** Returns the way to turn for the closest bearing among `places`, which must not be empty. */
export function describeShortestTurn(places, { heading }) {
  const turns = places.map((place) => getTurnDegrees(heading, place.bearing));
  return describeTurn(
    turns.reduce((shortest, turn) =>
      Math.abs(turn) < Math.abs(shortest) ? turn : shortest,
    ),
  );
}
