// Describes the content tables. A row has camelCase fields, and its instants are ISO strings.

import { CONTENT_SCHEMAS } from "../../utils/contentSchemas.js";

/** `listingField` references a listing. `boundaryFields` hold the instants at which visibility changes. */
function describeTable(kind, { listingField = null, boundaryFields = [] }) {
  const editableFields = Object.keys(CONTENT_SCHEMAS[kind].shape);
  const entryFields = ["id", ...editableFields, "createdAt", "updatedAt"];
  return {
    listingField,
    boundaryFields,
    entryFields,
    rowFields: [...entryFields, "syncStamp", "wasPublished", ...boundaryFields],
  };
}

export const CONTENT_TABLES = {
  listings: describeTable("listings", {}),
  events: describeTable("events", {
    listingField: "venueListingId",
    boundaryFields: ["visibleUntil"],
  }),
  deals: describeTable("deals", {
    listingField: "listingId",
    boundaryFields: ["visibleFrom", "visibleUntil"],
  }),
};
