// Handles place lookup, search and the editor's import from open map data.

import { z } from "zod";

import { MAX_QUERY_LENGTH } from "../../constants/limits.js";
import { parseOsmRef } from "../../utils/osmRef.js";
import { createContentService } from "../services/contentService.js";
import { createLookupService } from "../services/lookupService.js";
import { fetchListingFields } from "../services/osm/placeImport.js";
import { parseInput } from "../services/parseInput.js";

const OSM_REF_MESSAGE =
  "Paste a link to a place on openstreetmap.org, or enter a reference like node/123.";

const TEXT_QUERY_SCHEMA = z.object({
  q: z
    .string("Send one search text.")
    .max(
      MAX_QUERY_LENGTH,
      `Shorten the search to ${MAX_QUERY_LENGTH} characters or fewer.`,
    )
    .default(""),
});
const IMPORT_QUERY_SCHEMA = z.object({
  osmRef: z
    .string(OSM_REF_MESSAGE)
    .transform(parseOsmRef)
    .pipe(z.string(OSM_REF_MESSAGE)),
  listingId: z.string("Send one listingId.").optional(),
});

export function createLookupController(dependencies) {
  const lookupService = createLookupService({
    contentService: createContentService(dependencies),
    gazetteerModel: dependencies.models.gazetteer,
  });

  return {
    async findPlaces(request, response) {
      const { q } = parseInput(TEXT_QUERY_SCHEMA, request.query);
      response.json({ items: await lookupService.findPlaces(q) });
    },

    async searchGuide(request, response) {
      const { q } = parseInput(TEXT_QUERY_SCHEMA, request.query);
      response.json(await lookupService.searchGuide(q));
    },

    async importPlace(request, response) {
      const query = parseInput(IMPORT_QUERY_SCHEMA, request.query);
      response.json(await fetchListingFields(dependencies, query));
    },
  };
}
