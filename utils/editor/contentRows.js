// Builds and filters the rows of the editor's content list.

import { memoizeByIdentity } from "../memoize.js";
import { createNearestListingFinder } from "../nearestListing.js";
import { describeStreetImage } from "../streetImageText.js";
import { foldText } from "../text.js";
import { hasEventEnded } from "../visibility.js";

// A street image has no name, so it is found by its credit.
const getFoldedName = memoizeByIdentity((entry) =>
  foldText(entry.name ?? entry.title ?? entry.credit ?? ""),
);

const getNearestListingFinder = memoizeByIdentity((listings) =>
  memoizeByIdentity(createNearestListingFinder(listings)),
);

// Compares code units: ISO instants sort that way, and a collator is too slow on Hermes for thousands of rows.
function compareText(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function getEntryTitle(kind, entry) {
  return kind === "street-images"
    ? describeStreetImage(entry)
    : (entry.name ?? entry.title);
}

/** Ignores case and accents. */
export function findEntryByName(entries, name) {
  const foldedName = foldText(name);
  return entries.find((entry) => getFoldedName(entry) === foldedName);
}

/**
 * Returns one `{ kind, entry, listing, searchText, findNearestListing }` per entry, last edited first, then by name.
 * `listing` is the listing of a deal or the venue of an event.
 * `findNearestListing(entry)` locates a street image on demand, because locating all of them is slow.
 */
export function buildContentRows(entriesByKind) {
  const listingsById = new Map(
    entriesByKind.listings.map((listing) => [listing.id, listing]),
  );
  const findNearestListing = (entry) =>
    getNearestListingFinder(entriesByKind.listings)(entry);
  const rows = Object.entries(entriesByKind).flatMap(([kind, entries]) =>
    entries.map((entry) => {
      const listing = listingsById.get(entry.listingId ?? entry.venueListingId);
      const searchText = listing
        ? `${getFoldedName(entry)} ${getFoldedName(listing)}`
        : getFoldedName(entry);
      return { kind, entry, listing, searchText, findNearestListing };
    }),
  );
  return rows.sort(
    (first, second) =>
      compareText(second.entry.updatedAt, first.entry.updatedAt) ||
      compareText(first.searchText, second.searchText),
  );
}

function matchesNearestListing({ entry, findNearestListing }, word) {
  const listing = findNearestListing(entry);
  return listing !== undefined && getFoldedName(listing).includes(word);
}

/**
 * Keeps the rows that contain every word of `query`. A null `kind` or `status` matches all.
 * With `kind` "street-images", the name of the nearest listing matches too.
 */
export function filterContentRows(rows, { kind, status, query = "" }) {
  const words = foldText(query).split(" ").filter(Boolean);
  return rows.filter(
    (row) =>
      (!kind || row.kind === kind) &&
      (!status || row.entry.status === status) &&
      words.every(
        (word) =>
          row.searchText.includes(word) ||
          (kind === "street-images" && matchesNearestListing(row, word)),
      ),
  );
}

/** `entry` must be valid to publish. `cityDate` is the city's date at `nowMs`. */
export function hasEntryEnded(kind, entry, nowMs, cityDate) {
  return kind === "events"
    ? hasEventEnded(entry, nowMs)
    : kind === "deals" && entry.validTo < cityDate;
}

/** Returns why visitors do not see a published entry, or null. */
export function getVisibilityHint({ kind, entry, listing }, nowMs, cityDate) {
  if (entry.status !== "published") {
    return null;
  }
  if (hasEntryEnded(kind, entry, nowMs, cityDate)) {
    return "Not showing: ended";
  }
  if (kind !== "deals") {
    return null;
  }
  if (listing && listing.status !== "published") {
    return "Not showing: listing hidden";
  }
  return cityDate < entry.validFrom ? "Not showing: not started" : null;
}
