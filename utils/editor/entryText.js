// Wording for entries in the editor. `today` is the city's "YYYY-MM-DD".

import { CATEGORIES } from "../../constants/categories.js";
import { formatCityTime, getCityDate } from "../cityTime.js";
import { formatDate, formatDateRange } from "../dateText.js";
import { capitalizeFirst, formatCount, joinDetails } from "../text.js";

/** Returns "Jan 15, 7:30 PM". */
export function formatInstant(instant, today) {
  const day = formatDate(getCityDate(instant), today, "LLL d");
  return `${day}, ${formatCityTime(instant)}`;
}

export function formatEntryCount(count) {
  return formatCount(count, "entry", "entries");
}

function describeLocation({ lat, lng }, nearestListing) {
  return nearestListing
    ? `Near ${nearestListing.name}`
    : `At ${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

export function getRowSubtitle(
  { kind, entry, listing, findNearestListing },
  today,
) {
  switch (kind) {
    case "listings":
      return joinDetails(
        CATEGORIES[entry.category].label,
        entry.subcategory && capitalizeFirst(entry.subcategory),
        entry.address,
      );
    case "events":
      return joinDetails(
        "Event",
        entry.startsAt && formatInstant(entry.startsAt, today),
        listing?.name,
      );
    case "deals":
      return joinDetails(
        "Deal",
        listing?.name,
        formatDateRange({ from: entry.validFrom, to: entry.validTo }, today),
      );
    default:
      return joinDetails(
        describeLocation(entry, findNearestListing(entry)),
        entry.credit,
      );
  }
}
