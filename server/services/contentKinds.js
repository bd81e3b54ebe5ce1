// What differs between listings, events and deals. The lifecycle around it is shared.

import { addDays, parseCityDateTime } from "../../utils/cityTime.js";
import { hasEventEnded, isDealActive } from "../../utils/visibility.js";
import { CONTENT_TABLES } from "../models/contentTables.js";
import { getMediaUrl } from "./mediaUrls.js";

function getStartOfCityDay(date) {
  return parseCityDateTime(date).toJSDate().toISOString();
}

/**
 * `isCurrent(row, { nowMs, cityDate })` is the time-dependent part of visibility.
 * `getBoundaries(row)` gives the instants at which that changes for a published row.
 * A kind that `requiresListing` is hidden and deleted with its listing; another only loses the link.
 */
export const KIND_RULES = {
  listings: {
    noun: "listing",
    isCurrent: () => true,
    getBoundaries: () => ({}),
  },
  events: {
    noun: "event",
    requiresListing: false,
    isCurrent: (event, { nowMs }) => !hasEventEnded(event, nowMs),
    getBoundaries: ({ endsAt }) => ({
      visibleUntil: new Date(Date.parse(endsAt) + 1).toISOString(),
    }),
  },
  deals: {
    noun: "deal",
    requiresListing: true,
    isCurrent: (deal, { cityDate }) => isDealActive(deal, cityDate),
    getBoundaries: ({ validFrom, validTo }) => ({
      visibleFrom: getStartOfCityDay(validFrom),
      visibleUntil: getStartOfCityDay(addDays(validTo, 1)),
    }),
  },
};

/** Converts a stored row to its API form: no sync columns, and photo URLs instead of paths. */
export function toEntry(kind, row, settings) {
  const entry = {};
  for (const field of CONTENT_TABLES[kind].entryFields) {
    entry[field] = row[field];
  }
  if (row.photos) {
    entry.photos = row.photos.map((path) => getMediaUrl(settings, path));
  }
  return entry;
}
