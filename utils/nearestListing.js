// Finds the listing beside a point, quickly enough to describe thousands of street images.

import { STREET_SEARCH_RADIUS_METERS } from "../constants/street.js";
import {
  hasCoordinates,
  METERS_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
} from "./geo.js";

const RADIUS_DEGREES = STREET_SEARCH_RADIUS_METERS / METERS_PER_DEGREE_LATITUDE;
// At least the radius wide, up to 48 degrees of latitude.
const COLUMN_DEGREES = 1.5 * RADIUS_DEGREES;

function getColumn(lng) {
  return Math.floor(lng / COLUMN_DEGREES);
}

function findInsertionIndex(sortedListings, lat) {
  let [low, high] = [0, sortedListings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedListings[middle].lat < lat) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns a function from `{ lat, lng }` to the nearest of `listings` within 100 m, or undefined. */
export function createNearestListingFinder(listings) {
  // North-south columns, each sorted by latitude.
  const listingsByColumn = new Map();
  for (const listing of listings
    .filter(hasCoordinates)
    .sort((first, second) => first.lat - second.lat)) {
    const column = getColumn(listing.lng);
    if (!listingsByColumn.has(column)) {
      listingsByColumn.set(column, []);
    }
    listingsByColumn.get(column).push(listing);
  }

  return function findNearestListing({ lat, lng }) {
    const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
    let nearest;
    let nearestDegrees = RADIUS_DEGREES;

    // Scans north or south until the latitude alone rules out a nearer listing.
    function scanListings(sortedListings, startIndex, step) {
      for (
        let index = startIndex;
        Math.abs(sortedListings[index]?.lat - lat) < nearestDegrees;
        index += step
      ) {
        const listing = sortedListings[index];
        const degrees = Math.hypot(
          listing.lat - lat,
          (listing.lng - lng) * lngScale,
        );
        if (degrees < nearestDegrees) {
          nearest = listing;
          nearestDegrees = degrees;
        }
      }
    }

    for (const offset of [0, 1, -1]) {
      const sortedListings =
        listingsByColumn.get(getColumn(lng) + offset) ?? [];
      const startIndex = findInsertionIndex(sortedListings, lat);
      scanListings(sortedListings, startIndex, 1);
      scanListings(sortedListings, startIndex - 1, -1);
    }
    return nearest;
  };
}
