// Removes the phrases of a search query that do not say what to find.

import { CITY_NAME, CITY_REGION, CITY_STATE_CODE } from "../constants/city.js";
import { foldText } from "./text.js";

const PROXIMITY_PATTERN =
  /\b((near|around|close to) (me?|here)|near ?by|nearest|closest)\b/g;
const PRAISE_PATTERN = /^(the )?(best|good|great|top) /;
// Later words need only their first letter, so that a half-typed or misspelled name matches.
const CITY_NAME_SOURCE = CITY_NAME.replace(/ (\w)\w*/g, "( $1\\w*|$)");
// Excludes the street that has the city's name.
const CITY_PATTERN = new RegExp(
  `\\b((in|near|around) )?${CITY_NAME_SOURCE}\\b(?! st(reet)?\\b)(,? (${CITY_STATE_CODE}|${CITY_REGION.state})$)?`,
  "i",
);

/** Returns `query` itself if it lacks the phrase or consists only of it. */
function removePhrase(query, pattern) {
  const foldedQuery = foldText(query);
  const remainder = foldedQuery.replace(pattern, "").trim();
  return remainder === "" || remainder === foldedQuery ? query : remainder;
}

/** Returns "coffee" for "coffee near me". */
export function removeProximityPhrase(query) {
  return removePhrase(query, PROXIMITY_PATTERN);
}

/** Returns "sushi" for "best sushi in Santa Barbara, CA". The removed words may also be part of a name. */
export function removeOptionalWords(query) {
  return removePhrase(removePhrase(query, CITY_PATTERN), PRAISE_PATTERN);
}
