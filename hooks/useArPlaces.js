// The places that match the AR filters around a position. The target ignores the filters.

import { useMemo, useState } from "react";

import { useClockStore } from "../stores/clockStore.js";
import { createPlaceLocator } from "../utils/ar/places.js";
import { hasCoordinates } from "../utils/geo.js";
import { DEFAULT_FILTERS, filterListings } from "../utils/listingQuery.js";
import { useListing, useListings } from "./useGuide.js";

/** A null `position` has no places. */
export function useArPlaces({ position, filters, targetId }) {
  const { category, isOpenNow, rangeMeters } = filters;
  const [locatePlaces] = useState(createPlaceLocator);
  const allListings = useListings();
  const target = useListing(targetId);
  const weekMinute = useClockStore((state) =>
    isOpenNow ? state.weekMinute : null,
  );

  const listings = useMemo(() => {
    const matches = filterListings(allListings, {
      category,
      filters: { ...DEFAULT_FILTERS, isOpenNow },
      weekMinute,
    });
    if (target && !matches.includes(target)) {
      matches.push(target);
    }
    return matches.filter(hasCoordinates);
  }, [allListings, category, isOpenNow, weekMinute, target]);

  return useMemo(
    () =>
      position
        ? locatePlaces({ listings, position, rangeMeters, targetId })
        : [],
    [locatePlaces, listings, position, rangeMeters, targetId],
  );
}
