// The active deals, ending soonest first.

import { useMemo } from "react";

import { sortByEndDate } from "../utils/deals.js";
import { useDeals } from "./useGuide.js";

export function useSortedDeals() {
  const deals = useDeals();
  return useMemo(() => sortByEndDate(deals), [deals]);
}
