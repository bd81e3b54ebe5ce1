// Reads street names and addresses as people type them.

import { CITY_NAME } from "../../../constants/city.js";
import { foldText } from "../../../utils/text.js";
import {
  DIRECTION_ABBREVIATIONS,
  splitTerms,
  STREET_TYPE_ABBREVIATIONS,
} from "./searchTerms.js";

const HOUSE_NUMBER_PATTERN = /^(\d{1,5}(?:[a-z]|-\d+| 1\/2)?),? (.+)$/;
// A unit, or anything after a comma.
const ADDRESS_SUFFIX_PATTERN = /(,|#| (apt|ste|suite|unit)\b).*$/;
const LOCALITY_PATTERN = new RegExp(
  `( ${foldText(CITY_NAME)}( \\w+)?)?( \\d{5})?$`,
);
const STREET_TYPES = new Set([...STREET_TYPE_ABBREVIATIONS].flat());

/** Returns the same key for every spelling of a street: "E. Haley St" gives "east haley street". */
function getStreetKey(streetName) {
  return splitTerms(streetName)
    .map(
      (term, index) =>
        (index === 0 ? DIRECTION_ABBREVIATIONS : STREET_TYPE_ABBREVIATIONS).get(
          term,
        ) ?? term,
    )
    .join(" ");
}

export function getStreetId(streetName) {
  return `street/${getStreetKey(streetName)}`;
}

export function getAddressId(streetName, houseNumber) {
  return `address/${getStreetKey(streetName)}/${foldText(houseNumber)}`;
}

/** Returns "cabrillo" for "Cabrillo St". */
export function removeStreetType(streetText) {
  const terms = splitTerms(streetText);
  const typeIndex = terms.findLastIndex((term) => STREET_TYPES.has(term));
  return (typeIndex > 0 ? terms.slice(0, typeIndex) : terms).join(" ");
}

/** Returns `{ houseNumber, streetText }` without unit, city or ZIP code. `houseNumber` may be null. */
export function parseAddress(text) {
  const foldedText = foldText(text);
  const [, houseNumber, remainder = foldedText] =
    HOUSE_NUMBER_PATTERN.exec(foldedText) ?? [];
  return {
    houseNumber: houseNumber?.toUpperCase() ?? null,
    streetText: remainder
      .replace(ADDRESS_SUFFIX_PATTERN, "")
      .trim()
      .replace(LOCALITY_PATTERN, ""),
  };
}
