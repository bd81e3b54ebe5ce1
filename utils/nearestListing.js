// Finds the listing beside a point, quickly enough to describe thousands of street images.

import { STREET_SEARCH_RADIUS_METERS } from "../constants/street.js";
import {
  hasCoordinates,
  METERS_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
} from "./geo.js";

const RADIUS_DEGREES = STREET_SEARCH_RADIUS_METERS / METERS_PER_DEGREE_LATITUDE;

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
  const sortedListings = listings
    .filter(hasCoordinates)
    .sort((first, second) => first.lat - second.lat);

  return function findNearestListing({ lat, lng }) {
    const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
    const startIndex = findInsertionIndex(sortedListings, lat);
    let nearest;
    let nearestDegrees = RADIUS_DEGREES;
    // Scans north, then south, until the latitude alone rules out a nearer listing.
    for (const step of [1, -1]) {
      let index = step === 1 ? startIndex : startIndex - 1;
      while (Math.abs(sortedListings[index]?.lat - lat) < nearestDegrees) {
        const listing = sortedListings[index];
        const degrees = Math.hypot(
          listing.lat - lat,
          (listing.lng - lng) * lngScale,
        );
        if (degrees < nearestDegrees) {
          nearest = listing;
          nearestDegrees = degrees;
        }
        index += step;
      }
    }
    return nearest;
  };
}
