// Applies a category's saved filters to the guide. Without a category it returns every listing.

import { useMemo } from "react";

import { useClockStore } from "../stores/clockStore.js";
import { useFiltersStore } from "../stores/filtersStore.js";
import {
  DEFAULT_FILTERS,
  filterListings,
  queryListings,
} from "../utils/listingQuery.js";
import { useDealListingIds, useListings } from "./useGuide.js";
import { useOrigin } from "./useOrigin.js";

export function useListingQuery(category) {
  const listings = useListings();
  const origin = useOrigin();
  const dealListingIds = useDealListingIds();
  const filters = useFiltersStore(
    (state) => state[category] ?? DEFAULT_FILTERS,
  );
  // Only "open now" depends on the clock.
  const weekMinute = useClockStore((state) =>
    filters.isOpenNow ? state.weekMinute : null,
  );

  const categoryListings = useMemo(
    () => filterListings(listings, { category }),
    [listings, category],
  );
  const matches = useMemo(
    () =>
      queryListings(listings, {
        category,
        filters,
        origin,
        weekMinute,
        dealListingIds,
      }),
    [listings, category, filters, origin, weekMinute, dealListingIds],
  );
  return { category, filters, categoryListings, matches };
}
