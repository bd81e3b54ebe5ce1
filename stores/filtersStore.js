// The filters and sort order of each category, shared by its list and its map.

import { CATEGORY_KEYS } from "../constants/categories.js";
import { DEFAULT_FILTERS, SORT_ORDERS } from "../utils/listingQuery.js";
import { createPersistedStore } from "./persistedStore.js";

function isValidFilters({ subcategories, priceLevels, sortOrder }) {
  return (
    Array.isArray(subcategories) &&
    Array.isArray(priceLevels) &&
    sortOrder in SORT_ORDERS
  );
}

export const useFiltersStore = createPersistedStore({
  name: "filters",
  initialState: Object.fromEntries(
    CATEGORY_KEYS.map((category) => [category, DEFAULT_FILTERS]),
  ),
  isValid: (state) =>
    CATEGORY_KEYS.every((category) => isValidFilters(state[category])),
});

export function updateFilters(category, changes) {
  return useFiltersStore.save((state) => ({
    [category]: { ...state[category], ...changes },
  }));
}

/** Clears the filters and keeps the sort order. */
export function clearFilters(category) {
  const { sortOrder, ...clearedFilters } = DEFAULT_FILTERS;
  return updateFilters(category, clearedFilters);
}
