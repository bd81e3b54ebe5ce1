// The sentences that tell the visitor what is in view and which way to turn.

import { AR_MAX_RANGE_METERS } from "../../constants/ar.js";
import { getTurnDegrees } from "../geo.js";
import { estimateRoute } from "../straightLineRoute.js";
import { capitalizeFirst, formatCount, joinDetails } from "../text.js";
import { formatDistance, formatDuration } from "../units.js";
import { sortByDistance } from "./places.js";

export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const MIN_BEHIND_DEGREES = 150;
const MAX_LEADING_NAME_LENGTH = 20;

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

/** A long name goes last, so that truncation never removes `state`. */
function describeState(name, state) {
  return name.length > MAX_LEADING_NAME_LENGTH
    ? `${capitalizeFirst(state)}: ${name}`
    : `${name} is ${state}`;
}

/** Returns `{ title, detail }` for the place that AR was opened from. */
export function describeTarget({ target, position, direction, units }) {
  const { listing, bearing, distanceMeters } = target;
  if (target.isHere) {
    return {
      title: describeState(listing.name, "right here"),
      detail: listing.address,
    };
  }
  const turnDegrees = getTurnDegrees(direction.heading, bearing);
  const distance = formatDistance(distanceMeters, units);
  const { seconds } = estimateRoute({
    from: position,
    to: listing,
    mode: "walking",
  });
  return {
    title:
      Math.abs(turnDegrees) <= direction.halfViewDegrees
        ? describeState(listing.name, "ahead")
        : `${describeTurn(turnDegrees)} for ${listing.name}`,
    detail:
      distanceMeters > AR_MAX_RANGE_METERS
        ? `${distance} away`
        : joinDetails(distance, `${formatDuration(seconds)} walk`),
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
