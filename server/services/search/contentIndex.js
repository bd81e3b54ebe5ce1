// A search index of the listings or events that visitors may see, updated one change at a time.

import { applyInBatches, coalesceRefreshes } from "./indexRefresh.js";
import { createSearchIndex } from "./searchIndex.js";
import { TYPE_SYNONYMS } from "./typeSynonyms.js";

const ENTRY_DESCRIBERS = {
  listings: (listing) => ({
    name: listing.name,
    keywords: [listing.subcategory, listing.category].flatMap((type) => [
      type,
      TYPE_SYNONYMS.get(type),
    ]),
    text: [
      listing.description,
      listing.address,
      // "Wi-Fi" is typed as "wifi".
      listing.amenities.join(" ").replaceAll("-", ""),
    ],
  }),
  events: (event) => ({
    name: event.title,
    keywords: [event.subcategory, "event"],
    text: [event.description, event.priceText],
  }),
};

/** Returns a search index with `refreshEntries()`, which applies the changes since its last call. */
export function createContentIndex(contentService, kind) {
  const index = createSearchIndex(ENTRY_DESCRIBERS[kind]);
  let updatedSince;

  const refreshEntries = coalesceRefreshes(async () => {
    const { items, removedIds, syncedAt } = await contentService.readChanges(
      kind,
      updatedSince,
    );
    await applyInBatches(removedIds, index.removeEntry);
    await applyInBatches(items, index.upsertEntry);
    updatedSince = syncedAt;
  });

  return { ...index, refreshEntries };
}
