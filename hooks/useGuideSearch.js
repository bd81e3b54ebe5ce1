// Search-as-you-type over listings and events. Open results refresh whenever the guide changes.

import { useEffect } from "react";

import { fetchSearchResults } from "../services/searchApi.js";
import { queryClient } from "../stores/queryClient.js";
import { useEvents, useListings } from "./useGuide.js";
import { useTypeahead } from "./useTypeahead.js";

const QUERY_NAME = "search";

export function useGuideSearch(text) {
  const listings = useListings();
  const events = useEvents();

  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
  }, [listings, events]);

  return useTypeahead(QUERY_NAME, text, fetchSearchResults);
}
