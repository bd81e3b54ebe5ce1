// Brings OpenStreetMap data into the guide: a whole export, or one element for the editor's form.

import { createContentService } from "../contentService.js";
import { HttpError } from "../httpError.js";
import { mapListingFields } from "./listingFields.js";
import { readOverpassFeatures } from "./osmFeatures.js";

/** Writes a plan from `planImport` in one transaction and returns the listing counts. */
export function applyImportPlan(dependencies, plan, { shouldPublish }) {
  return createContentService(dependencies).importListings(plan.listings, {
    shouldPublish,
    onTransaction: (client) =>
      dependencies.models.gazetteer.upsertEntries(
        plan.gazetteerEntries,
        client,
      ),
  });
}

/** Returns the listing fields of `osmRef` with `warnings`. `listingId` names the listing being edited, if any. */
export async function fetchListingFields(
  { models, openMapData },
  { osmRef, listingId },
) {
  const element = await openMapData.fetchElement(osmRef);
  if (!element) {
    throw new HttpError(
      404,
      "OpenStreetMap has no such place. Check the link or the number.",
    );
  }
  const [feature] = readOverpassFeatures([element]);
  const { fields, warnings } = mapListingFields(feature);
  if (!fields.name) {
    warnings.push("OpenStreetMap has no name for this place.");
  }
  const sameRefListings = await models.content.findRows("listings", "osmRef", [
    osmRef,
  ]);
  const duplicate = sameRefListings.find(({ id }) => id !== listingId);
  if (duplicate) {
    warnings.push(`This place is already in the guide as “${duplicate.name}”.`);
  }
  return { ...fields, warnings };
}
