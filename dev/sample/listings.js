// The sample guide's listings. All are model-written: the landmarks are real and the businesses are invented.

import { ACTIVITY_LISTINGS } from "./listings/activities.js";
import { DINING_LISTINGS } from "./listings/dining.js";
import { LANDMARK_LISTINGS } from "./listings/landmarks.js";
import { LODGING_LISTINGS } from "./listings/lodging.js";
import { SHOPFRONT_LISTINGS } from "./listings/shopfronts.js";
import { SHOP_LISTINGS } from "./listings/shops.js";

export { SAMPLE_JUNCTION } from "./listings/shopfronts.js";

export const SAMPLE_LISTINGS = [
  ...SHOPFRONT_LISTINGS,
  ...LANDMARK_LISTINGS,
  ...ACTIVITY_LISTINGS,
  ...LODGING_LISTINGS,
  ...DINING_LISTINGS,
  ...SHOP_LISTINGS,
];

export function getSampleListing(name) {
  return SAMPLE_LISTINGS.find((listing) => listing.name === name);
}
