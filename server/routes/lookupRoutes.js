// Routes for place lookup, search and the editor's import from open map data.

import { Router } from "express";

import { createLookupController } from "../controllers/lookupController.js";
import { requireEditor } from "../middleware/authentication.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";

// About ten requests make one typed search, and a hotel's guests share one address.
const QUERIES_PER_MINUTE = 6000;
const IMPORTS_PER_MINUTE = 120;

export function createLookupRouter(dependencies) {
  const controller = createLookupController(dependencies);
  return Router()
    .get(
      "/places",
      limitRequestsPerMinute(QUERIES_PER_MINUTE),
      controller.findPlaces,
    )
    .get(
      "/search",
      limitRequestsPerMinute(QUERIES_PER_MINUTE),
      controller.searchGuide,
    )
    .get(
      "/import",
      requireEditor(dependencies),
      limitRequestsPerMinute(IMPORTS_PER_MINUTE),
      controller.importPlace,
    );
}
