// Reads the published guide from memory, without the events and deals that have ended.

import { useMemo } from "react";

import { useClockStore } from "../stores/clockStore.js";
import { useGuideStore } from "../stores/guideStore.js";
import { memoizeByIdentity } from "../utils/memoize.js";
import { hasEventEnded, isDealActive } from "../utils/visibility.js";

const indexById = memoizeByIdentity(
  (items) => new Map(items.map((item) => [item.id, item])),
);

export function useListings() {
  return useGuideStore((state) => state.listings.items);
}

export function useListingsById() {
  return indexById(useListings());
}

export function useListing(id) {
  return useGuideStore((state) => indexById(state.listings.items).get(id));
}

export function useEvents() {
  const events = useGuideStore((state) => state.events.items);
  const nowMs = useClockStore((state) => state.nowMs);
  return useMemo(
    () => events.filter((event) => !hasEventEnded(event, nowMs)),
    [events, nowMs],
  );
}

export function useDeals() {
  const deals = useGuideStore((state) => state.deals.items);
  const listingsById = useListingsById();
  const cityDate = useClockStore((state) => state.cityDate);
  return useMemo(
    () =>
      deals.filter(
        (deal) =>
          isDealActive(deal, cityDate) && listingsById.has(deal.listingId),
      ),
    [deals, listingsById, cityDate],
  );
}

/** Returns the ids of the listings that have an active deal. */
export function useDealListingIds() {
  const deals = useDeals();
  return useMemo(() => new Set(deals.map((deal) => deal.listingId)), [deals]);
}
