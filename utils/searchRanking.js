// Refines the server's search results with what only the device knows: the origin and the whole guide.

import { MAX_RESULTS_PER_TYPE } from "../constants/search.js";
import { countSubcategories, sortByDistance } from "./listingQuery.js";
import { removeOptionalWords, removeProximityPhrase } from "./searchQuery.js";
import { foldText } from "./text.js";

function toSearchKey(text) {
  return foldText(text).replaceAll(" ", "").replace(/s$/, "");
}

/** Keeps each entry's first occurrence, up to the result limit. */
export function mergeEntries(...entryLists) {
  const entriesById = new Map();
  for (const entry of entryLists.flat()) {
    entriesById.set(entry.id, entriesById.get(entry.id) ?? entry);
  }
  return [...entriesById.values()].slice(0, MAX_RESULTS_PER_TYPE);
}

/**
 * Listings: an exact name first, then a subcategory that `query` names, then the server's order.
 * Branches with one name, and a subcategory's listings, are nearest first. Events at a named venue are added.
 */
export function rankSearchResults({ query, results, guide, origin }) {
  const nameQuery = removeProximityPhrase(query);
  const nameKey = toSearchKey(nameQuery);
  const subcategoryKey = toSearchKey(removeOptionalWords(nameQuery));
  const hits = results.listings.flatMap(({ name }) =>
    sortByDistance(
      results.listings.filter((listing) => listing.name === name),
      origin,
    ),
  );
  const exactHits = hits.filter(({ name }) => toSearchKey(name) === nameKey);
  const subcategories = countSubcategories(guide.listings)
    .map(([subcategory]) => subcategory)
    .filter((subcategory) => toSearchKey(subcategory) === subcategoryKey);
  const subcategoryListings = guide.listings.filter(({ subcategory }) =>
    subcategories.includes(subcategory),
  );
  const venueEvents = guide.events.filter(({ venueListingId }) =>
    exactHits.some(({ id }) => id === venueListingId),
  );

  return {
    listings: mergeEntries(
      exactHits,
      sortByDistance(subcategoryListings, origin),
      hits,
    ),
    events: mergeEntries(results.events, venueEvents),
  };
}
