// Valid, published inputs for each kind of entry. Events and deals are visible now.

import { CITY_CENTER } from "../../../constants/city.js";
import { DAY_MS, HOUR_MS } from "../../../constants/time.js";
import { addDays, getCityDate } from "../../../utils/cityTime.js";

export function buildListing(overrides = {}) {
  return {
    name: "Harbor Cafe",
    category: "dine",
    subcategory: "cafe",
    description: "Coffee and pastries on a shaded patio.",
    ...CITY_CENTER,
    address: "800 State St",
    priceLevel: 2,
    status: "published",
    ...overrides,
  };
}

export function buildEvent(overrides = {}) {
  const startMs = Date.now() + DAY_MS;
  return {
    title: "Sunset Concert",
    subcategory: "music",
    description: "Live music on the lawn.",
    ...CITY_CENTER,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 2 * HOUR_MS).toISOString(),
    status: "published",
    ...overrides,
  };
}

/** `overrides.listingId` must name a published listing. */
export function buildDeal(overrides = {}) {
  const today = getCityDate(Date.now());
  return {
    title: "Two coffees for one",
    terms: "Show the code when you order.",
    code: "PASEO2",
    validFrom: addDays(today, -7),
    validTo: addDays(today, 7),
    maxPerDevice: 1,
    status: "published",
    ...overrides,
  };
}
