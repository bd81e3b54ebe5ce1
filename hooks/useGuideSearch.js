// Search-as-you-type over listings and events. Open results refresh whenever the guide changes.

import { useEffect, useMemo } from "react";

import { fetchSearchResults } from "../services/searchApi.js";
import { syncGuide, useGuideStore } from "../stores/guideStore.js";
import { queryClient } from "../stores/queryClient.js";
import { rankSearchResults } from "../utils/searchRanking.js";
import { useEvents, useListings } from "./useGuide.js";
import { useOrigin } from "./useOrigin.js";
import { useTypeahead } from "./useTypeahead.js";

const QUERY_NAME = "search";

/** Whether a result was edited after the last sync of its list. */
function isAheadOfGuide(results) {
  const guide = useGuideStore.getState();
  return Object.entries(results).some(([kind, entries]) =>
    entries.some(({ updatedAt }) => updatedAt > guide[kind].syncedAt),
  );
}

async function fetchQueryAndResults(query, signal) {
  const results = await fetchSearchResults(query, signal);
  if (isAheadOfGuide(results)) {
    syncGuide({ isFullSync: false });
  }
  return { query, results };
}

export function useGuideSearch(text) {
  const listings = useListings();
  const events = useEvents();
  const origin = useOrigin();
  const { data, error, isFetching, isPlaceholderData, refetch } = useTypeahead(
    QUERY_NAME,
    text,
    fetchQueryAndResults,
  );

  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
  }, [listings, events]);

  const results = useMemo(
    () =>
      data &&
      rankSearchResults({ ...data, guide: { listings, events }, origin }),
    [data, listings, events, origin],
  );
  return { results, error, isFetching, isPlaceholderData, refetch };
}
