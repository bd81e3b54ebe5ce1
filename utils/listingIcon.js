// Picks the Ionicons name that best fits a listing.

import { CATEGORIES } from "../constants/categories.js";
import { SUBCATEGORY_ICONS } from "../constants/subcategoryIcons.js";

export function getListingIcon({ category, subcategory }) {
  return SUBCATEGORY_ICONS.get(subcategory) ?? CATEGORIES[category].icon;
}
