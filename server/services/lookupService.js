// Search and place lookup. Each call first applies the database's changes to the indexes it reads.

import { MAX_RESULTS_PER_TYPE } from "../../constants/search.js";
import { createContentIndex } from "./search/contentIndex.js";
import { createGazetteerIndex } from "./search/gazetteerIndex.js";
import { lookUpPlaces } from "./search/placeLookup.js";

function findEntries(index, query, options) {
  return index
    .findHits(query, options)
    .slice(0, MAX_RESULTS_PER_TYPE)
    .map(({ entry }) => entry);
}

export function createLookupService({ contentService, gazetteerModel }) {
  const listingIndex = createContentIndex(contentService, "listings");
  const eventIndex = createContentIndex(contentService, "events");
  const gazetteerIndex = createGazetteerIndex(gazetteerModel);

  function findListingsAndEvents(query, options) {
    return {
      listings: findEntries(listingIndex, query, options),
      events: findEntries(eventIndex, query, options),
    };
  }

  return {
    /** Returns `{ listings, events }`, best first. Partial matches appear only when no full match does. */
    async searchGuide(query) {
      await Promise.all([
        listingIndex.refreshEntries(),
        eventIndex.refreshEntries(),
      ]);
      const results = findListingsAndEvents(query);
      return results.listings.length + results.events.length > 0
        ? results
        : findListingsAndEvents(query, { allowsPartialMatch: true });
    },

    async findPlaces(query) {
      await Promise.all([
        listingIndex.refreshEntries(),
        gazetteerIndex.refreshEntries(),
      ]);
      return lookUpPlaces({ listingIndex, gazetteerIndex }, query);
    },
  };
}
