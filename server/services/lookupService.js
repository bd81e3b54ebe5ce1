// Search and place lookup. Each call first applies the database's changes to the indexes it reads.

import { createContentIndex } from "./search/contentIndex.js";
import { createGazetteerIndex } from "./search/gazetteerIndex.js";
import { searchEntries } from "./search/guideSearch.js";
import { lookUpPlaces } from "./search/placeLookup.js";

export function createLookupService({ contentService, gazetteerModel }) {
  const listingIndex = createContentIndex(contentService, "listings");
  const eventIndex = createContentIndex(contentService, "events");
  const gazetteerIndex = createGazetteerIndex(gazetteerModel);

  return {
    async searchGuide(query) {
      await Promise.all([
        listingIndex.refreshEntries(),
        eventIndex.refreshEntries(),
      ]);
      return searchEntries({ listingIndex, eventIndex }, query);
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
