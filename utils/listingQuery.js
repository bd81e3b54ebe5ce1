// Filters and sorts listings in memory.

import { getDistanceMeters, hasCoordinates } from "./geo.js";
import { isOpenAt } from "./hours.js";
import { memoizeByIdentity } from "./memoize.js";
import { compareNames } from "./text.js";
import { formatPriceLevel } from "./units.js";

export const SORT_ORDERS = {
  distance: "Distance",
  name: "Name A–Z",
  newest: "Newest",
};

export const DEFAULT_FILTERS = {
  subcategories: [],
  priceLevels: [],
  isOpenNow: false,
  hasDeal: false,
  sortOrder: "distance",
};

// Collation is slow, so it runs once per list. Later sorts are stable, which breaks their ties by name.
const getListingsByName = memoizeByIdentity((listings) =>
  [...listings].sort(
    (first, second) =>
      compareNames(first.name, second.name) || (first.id < second.id ? -1 : 1),
  ),
);

const getListingsByNewest = memoizeByIdentity((listings) =>
  getListingsByName(listings)
    .map((listing) => ({ listing, createdMs: Date.parse(listing.createdAt) }))
    .sort((first, second) => second.createdMs - first.createdMs)
    .map(({ listing }) => listing),
);

export function hasActiveFilters({
  subcategories,
  priceLevels,
  isOpenNow,
  hasDeal,
}) {
  return (
    subcategories.length > 0 || priceLevels.length > 0 || isOpenNow || hasDeal
  );
}

export function describeFilters({
  subcategories,
  priceLevels,
  isOpenNow,
  hasDeal,
}) {
  return [
    isOpenNow && "open now",
    hasDeal && "has deal",
    ...subcategories,
    ...priceLevels.map(formatPriceLevel),
  ]
    .filter(Boolean)
    .join(", ");
}

/** Values within one filter are alternatives; all filters must match. A missing `category` means all. */
export function filterListings(
  listings,
  { category, filters = DEFAULT_FILTERS, weekMinute, dealListingIds },
) {
  const { subcategories, priceLevels, isOpenNow, hasDeal } = filters;
  return listings.filter(
    (listing) =>
      (!category || listing.category === category) &&
      (subcategories.length === 0 ||
        subcategories.includes(listing.subcategory)) &&
      (priceLevels.length === 0 || priceLevels.includes(listing.priceLevel)) &&
      (!hasDeal || dealListingIds.has(listing.id)) &&
      (!isOpenNow || isOpenAt(listing.hours, weekMinute)),
  );
}

/** Listings without coordinates come last. */
export function sortByDistance(listings, origin) {
  const distances = listings.map((listing) =>
    hasCoordinates(listing)
      ? getDistanceMeters(origin, listing)
      : Number.MAX_VALUE,
  );
  return listings
    .map((_, index) => index)
    .sort(
      (firstIndex, secondIndex) =>
        distances[firstIndex] - distances[secondIndex],
    )
    .map((index) => listings[index]);
}

/** Returns the matching listings in `query.filters.sortOrder`. Distance is measured from `query.origin`. */
export function queryListings(listings, query) {
  const { sortOrder } = query.filters ?? DEFAULT_FILTERS;
  const orderedListings =
    sortOrder === "newest"
      ? getListingsByNewest(listings)
      : getListingsByName(listings);
  const matches = filterListings(orderedListings, query);
  return sortOrder === "distance"
    ? sortByDistance(matches, query.origin)
    : matches;
}

/** Returns `[subcategory, count]` pairs A–Z. `selectedSubcategories` that no entry uses stay, with a count of 0. */
export function countSubcategories(entries, selectedSubcategories = []) {
  const counts = new Map(
    selectedSubcategories.map((subcategory) => [subcategory, 0]),
  );
  for (const { subcategory } of entries) {
    if (subcategory) {
      counts.set(subcategory, (counts.get(subcategory) ?? 0) + 1);
    }
  }
  return [...counts].sort(([first], [second]) => compareNames(first, second));
}
