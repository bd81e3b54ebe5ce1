// Addresses for use outside the app, where the city is not implied.

import { CITY_NAME, CITY_REGION, CITY_STATE_CODE } from "../constants/city.js";

const LOCALITY_PATTERN = new RegExp(
  `\\b(${CITY_NAME}|${CITY_STATE_CODE}|${CITY_REGION.state}|\\d{5}(-\\d{4})?)$|,\\D+$`,
  "i",
);

/** Appends the city and state, unless `address` ends with a town, the state or a ZIP code. */
export function formatPostalAddress(address) {
  return LOCALITY_PATTERN.test(address)
    ? address
    : `${address}, ${CITY_NAME}, ${CITY_STATE_CODE}`;
}
