// Ranks listings and events for one search query.

import { MAX_RESULTS_PER_TYPE } from "../../../constants/search.js";
import {
  removeOptionalWords,
  removeProximityPhrase,
} from "../../../utils/searchQuery.js";
import { mergeEntries } from "../../../utils/searchRanking.js";
import { MAX_EXACT_TERM_COST, MIN_FUZZY_TERM_COST } from "./termMatching.js";

/** Returns `{ listings, events }`. A query that matches a name or type exactly has no typo, so it gets no fuzzy matches. */
function findEntries({ listingIndex, eventIndex }, query, options) {
  const listingHits = listingIndex.findHits(query, options);
  const eventHits = eventIndex.findHits(query, options);
  const hasExactHit = [...listingHits, ...eventHits].some(
    ({ maxTermCost }) => maxTermCost <= MAX_EXACT_TERM_COST,
  );
  const selectEntries = (hits) =>
    hits
      .filter(
        ({ maxTermCost }) => !hasExactHit || maxTermCost < MIN_FUZZY_TERM_COST,
      )
      .slice(0, MAX_RESULTS_PER_TYPE)
      .map(({ entry }) => entry);
  return {
    listings: selectEntries(listingHits),
    events: selectEntries(eventHits),
  };
}

/** The entries that match the whole query come first, then those that match without its optional words. */
function findFullMatches(indexes, query) {
  const results = findEntries(indexes, query);
  const requiredWords = removeOptionalWords(query);
  if (requiredWords === query) {
    return results;
  }
  const otherResults = findEntries(indexes, requiredWords);
  return {
    listings: mergeEntries(results.listings, otherResults.listings),
    events: mergeEntries(results.events, otherResults.events),
  };
}

/**
 * `indexes` is `{ listingIndex, eventIndex }`. Returns `{ listings, events }`, best first.
 * Partial matches appear only when no full match does.
 */
export function searchEntries(indexes, text) {
  const query = removeProximityPhrase(text);
  const results = findFullMatches(indexes, query);
  return results.listings.length + results.events.length > 0
    ? results
    : findEntries(indexes, removeOptionalWords(query), {
        allowsPartialMatch: true,
      });
}
