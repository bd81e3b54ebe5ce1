// The one write path for content: validation, sync stamps, references and cascades.
// A change is `{ id, fields, previous }`: parsed editable fields, and the stored row if there is one.

import { CONTENT_KINDS } from "../../constants/content.js";
import { CONTENT_SCHEMAS } from "../../utils/contentSchemas.js";
import { getDistanceMeters, hasCoordinates } from "../../utils/geo.js";
import { getPhotoPath } from "../../utils/photoUrls.js";
import { CONTENT_TABLES } from "../models/contentTables.js";
import { KIND_RULES } from "./contentKinds.js";
import { HttpError } from "./httpError.js";
import { parseInput } from "./parseInput.js";

const DEPENDENT_KINDS = CONTENT_KINDS.filter(
  (kind) => CONTENT_TABLES[kind].listingField,
);
// The form rounds the pin that it copies from a venue.
const SAME_PIN_TOLERANCE_METERS = 0.2;

function createFieldError(field, message) {
  return new HttpError(422, message, { fields: { [field]: message } });
}

function getIds(rows) {
  return rows.map(({ id }) => id);
}

export function isPublished(row) {
  return row?.status === "published";
}

/** Returns the editable fields of `input` in stored form. Throws 422 if one is invalid. */
export function parseFields(kind, input) {
  const fields = parseInput(CONTENT_SCHEMAS[kind], input);
  return fields.photos
    ? { ...fields, photos: fields.photos.map(getPhotoPath) }
    : fields;
}

export async function findRowsById(writer, kind, ids) {
  const rows = await writer.findRows(kind, "id", ids);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns a Map by id of the listings that `rows` reference. */
export async function findReferencedListings(writer, kind, rows) {
  const { listingField } = CONTENT_TABLES[kind];
  if (!listingField) {
    return new Map();
  }
  const listingIds = rows.map((row) => row[listingField]).filter(Boolean);
  return findRowsById(writer, "listings", listingIds);
}

/** Throws 422 if the change references a missing listing, or publishes a deal whose listing is hidden. */
export function checkListingReference(
  kind,
  { fields, previous },
  listingsById,
) {
  const { listingField } = CONTENT_TABLES[kind];
  const listingId = listingField && fields[listingField];
  if (!listingId) {
    return;
  }
  const listing = listingsById.get(listingId);
  if (!listing) {
    throw createFieldError(
      listingField,
      "That listing is no longer in the guide. Choose another.",
    );
  }
  const isNewlyPublished =
    isPublished(fields) &&
    !(isPublished(previous) && previous[listingField] === listingId);
  const { requiresListing, noun } = KIND_RULES[kind];
  if (requiresListing && isNewlyPublished && !isPublished(listing)) {
    throw createFieldError(
      listingField,
      `Publish ${listing.name} before publishing its ${noun}.`,
    );
  }
}

/** Restarts the retention period of each photo that a change adds or removes. Throws 422 if an added one is gone. */
async function touchChangedPhotos(writer, changes) {
  const addedPaths = [];
  const removedPaths = [];
  for (const { fields, previous } of changes) {
    const newPaths = fields?.photos ?? [];
    const oldPaths = previous?.photos ?? [];
    addedPaths.push(...newPaths.filter((path) => !oldPaths.includes(path)));
    removedPaths.push(...oldPaths.filter((path) => !newPaths.includes(path)));
  }
  const paths = [...addedPaths, ...removedPaths];
  if (paths.length === 0) {
    return;
  }
  const existingPaths = new Set(await writer.touchPhotos(paths));
  if (!addedPaths.every((path) => existingPaths.has(path))) {
    throw createFieldError(
      "photos",
      "A photo is no longer stored. Remove it and upload it again.",
    );
  }
}

function findDependentRows(writer, kind, listingIds) {
  return writer.findRows(kind, CONTENT_TABLES[kind].listingField, listingIds);
}

/** Puts `rows` in the next delta without moving their `updatedAt`. */
function restampRows(writer, kind, rows, overrides = {}) {
  return writer.saveRows(
    kind,
    rows.map((row) => ({ ...row, ...overrides, syncStamp: writer.stamp })),
  );
}

/** Showing or hiding a listing changes what visitors see of its deals and events. */
async function restampDependents(writer, listingChanges) {
  const toggledListings = listingChanges.filter(
    ({ fields, previous }) =>
      previous && isPublished(previous) !== isPublished(fields),
  );
  if (toggledListings.length === 0) {
    return;
  }
  for (const kind of DEPENDENT_KINDS) {
    const rows = await findDependentRows(writer, kind, getIds(toggledListings));
    await restampRows(writer, kind, rows);
  }
}

function isSamePin(first, second) {
  return (
    [first, second].every(hasCoordinates) &&
    getDistanceMeters(first, second) <= SAME_PIN_TOLERANCE_METERS
  );
}

/** An event pinned on its venue moves with it. That is an edit, so a form with the old pin gets a conflict. */
async function moveVenueEvents(writer, listingChanges) {
  const movedListings = listingChanges.filter(
    ({ fields, previous }) =>
      previous &&
      hasCoordinates(fields) &&
      (fields.lat !== previous.lat || fields.lng !== previous.lng),
  );
  for (const { id, fields, previous } of movedListings) {
    const events = await findDependentRows(writer, "events", [id]);
    await restampRows(
      writer,
      "events",
      events.filter((event) => isSamePin(event, previous)),
      { lat: fields.lat, lng: fields.lng, updatedAt: writer.stamp },
    );
  }
}

/** Stores `changes` under the writer's stamp and returns the new rows. */
export async function saveChanges(writer, kind, changes) {
  const rows = changes.map(({ id, fields, previous }) => ({
    id,
    ...fields,
    createdAt: previous?.createdAt ?? writer.stamp,
    updatedAt: writer.stamp,
    syncStamp: writer.stamp,
    wasPublished: isPublished(fields) || Boolean(previous?.wasPublished),
    ...(isPublished(fields) && KIND_RULES[kind].getBoundaries(fields)),
  }));
  await touchChangedPhotos(writer, changes);
  await writer.saveRows(kind, rows);
  if (kind === "listings") {
    await restampDependents(writer, changes);
    await moveVenueEvents(writer, changes);
  }
  return rows;
}

async function deleteRows(writer, kind, rows) {
  const changes = rows.map((previous) => ({ previous }));
  const oncePublishedRows = rows.filter((row) => row.wasPublished);
  await touchChangedPhotos(writer, changes);
  await writer.saveTombstones(kind, getIds(oncePublishedRows));
  await writer.deleteRows(kind, getIds(rows));
}

async function cascadeListingDeletion(writer, listing) {
  for (const kind of DEPENDENT_KINDS) {
    const rows = await findDependentRows(writer, kind, [listing.id]);
    if (KIND_RULES[kind].requiresListing) {
      await deleteRows(writer, kind, rows);
    } else {
      const { listingField } = CONTENT_TABLES[kind];
      await restampRows(writer, kind, rows, { [listingField]: null });
    }
  }
  if (listing.osmRef) {
    await writer.recordOsmRefs([listing.osmRef]);
  }
}

/** Deletes `row`. A listing's deals are deleted too, and its events are detached. */
export async function deleteWithDependents(writer, kind, row) {
  if (kind === "listings") {
    await cascadeListingDeletion(writer, row);
  }
  await deleteRows(writer, kind, [row]);
}
