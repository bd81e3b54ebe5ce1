// Merges imported listings into the guide by their OpenStreetMap reference.

import { randomUUID } from "node:crypto";

import { CATEGORY_KEYS } from "../../constants/categories.js";
import { getDistanceMeters, hasCoordinates } from "../../utils/geo.js";
import { saveChanges } from "./contentLifecycle.js";
import { joinTerms } from "./search/searchTerms.js";

// An editor pins the entrance, and OpenStreetMap often the middle of the site.
const SAME_PLACE_RADIUS_METERS = 100;

/** Returns a test for whether one of the `rows` without an `osmRef` has the name and position of imported fields. */
function createManualListingMatcher(rows) {
  const rowsByName = new Map();
  for (const row of rows.filter((row) => !row.osmRef && hasCoordinates(row))) {
    const nameKey = joinTerms(row.name);
    rowsByName.set(nameKey, [...(rowsByName.get(nameKey) ?? []), row]);
  }
  return (fields) =>
    rowsByName
      .get(joinTerms(fields.name))
      ?.some(
        (row) => getDistanceMeters(row, fields) <= SAME_PLACE_RADIUS_METERS,
      );
}

/**
 * `importedFields` are parsed listings, each with an `osmRef` and the status to import it in.
 * Each distinct reference adds to one count: created, published (an unedited draft of an earlier
 * import), unchanged (already in the guide) or deleted (removed by an editor, and not restored).
 */
export async function mergeImportedListings(writer, importedFields) {
  const fieldsByOsmRef = new Map(
    importedFields.map((fields) => [fields.osmRef, fields]),
  );
  const osmRefs = [...fieldsByOsmRef.keys()];
  const importStamps = await writer.findKnownOsmRefs(osmRefs);
  const rows = await writer.findRows("listings", "category", CATEGORY_KEYS);
  const hasManualListing = createManualListingMatcher(rows);
  const listedOsmRefs = new Set(rows.map((row) => row.osmRef));
  const publishableDrafts = new Map(
    rows
      .filter((row) => row.status === "draft" && row.subcategory)
      .filter((row) => row.updatedAt === importStamps.get(row.osmRef))
      .map((row) => [row.osmRef, row]),
  );

  const changes = [];
  const counts = {
    createdCount: 0,
    publishedCount: 0,
    unchangedCount: 0,
    deletedCount: 0,
  };
  for (const [osmRef, fields] of fieldsByOsmRef) {
    const draft = publishableDrafts.get(osmRef);
    if (draft && fields.status === "published") {
      changes.push({
        id: draft.id,
        fields: { ...draft, status: "published" },
        previous: draft,
      });
      counts.publishedCount += 1;
    } else if (listedOsmRefs.has(osmRef) || hasManualListing(fields)) {
      counts.unchangedCount += 1;
    } else if (importStamps.has(osmRef)) {
      counts.deletedCount += 1;
    } else {
      changes.push({ id: randomUUID(), fields });
      counts.createdCount += 1;
    }
  }
  await saveChanges(writer, "listings", changes);
  await writer.recordOsmRefs(osmRefs);
  return counts;
}
