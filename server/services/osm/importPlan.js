// Decides what an import writes for each feature, and why it skips the others.

import { CONTENT_SCHEMAS } from "../../../utils/contentSchemas.js";
import { getFieldErrors } from "../../../utils/fieldErrors.js";
import { getDistanceMeters, isInsideCity } from "../../../utils/geo.js";
import { foldText } from "../../../utils/text.js";
import { buildGazetteerEntries } from "./gazetteerEntries.js";
import { mapListingFields } from "./listingFields.js";
import { classifyTags } from "./subcategories.js";

// A business is often mapped twice: as a node and as its building.
const SAME_PLACE_RADIUS_METERS = 30;
const FEATURE_TYPE_KEYS = [
  "attraction",
  "shop",
  "amenity",
  "tourism",
  "leisure",
  "craft",
  "office",
  "highway",
  "place",
  "route",
  "building",
];

function describeFeature({ osmRef, tags }) {
  return osmRef ? `${tags.name} (${osmRef})` : tags.name;
}

function describeFeatureType({ tags }) {
  const key = FEATURE_TYPE_KEYS.find((typeKey) => typeKey in tags);
  return key ? `${key}=${tags[key]}` : "other";
}

function isClosedToVisitors({ tags }) {
  return (
    ["private", "no"].includes(tags.access) ||
    ["closed", "off"].includes(tags.opening_hours) ||
    [tags.disused, tags.abandoned].includes("yes")
  );
}

// The first rule that applies gives the reason.
const SKIP_RULES = [
  {
    reason: "No name",
    appliesTo: ({ tags }) => !tags.name,
    describe: describeFeatureType,
  },
  {
    reason: "No valid longitude and latitude",
    appliesTo: ({ point }) => !point,
    describe: describeFeature,
  },
  {
    reason: "Outside the city",
    appliesTo: ({ point }) => !isInsideCity(point),
    describe: describeFeature,
  },
  {
    reason: "Not a place for visitors",
    appliesTo: ({ tags }) => !classifyTags(tags).category,
    describe: describeFeatureType,
  },
  {
    reason: "Private or closed",
    appliesTo: isClosedToVisitors,
    describe: describeFeature,
  },
  {
    reason: "No OpenStreetMap id",
    appliesTo: ({ osmRef }) => !osmRef,
    describe: describeFeature,
  },
];

/** Returns `{ listing, warnings }`. An invalid optional field is cleared; an invalid name gives a null `listing`. */
function buildValidListing(feature) {
  const { fields, warnings } = mapListingFields(feature);
  const { error } = CONTENT_SCHEMAS.listings.safeParse(fields);
  const invalidFields = error ? Object.keys(getFieldErrors(error)) : [];
  for (const field of invalidFields) {
    warnings.push(
      `Invalid ${field} left out: ${JSON.stringify(fields[field])}`,
    );
    fields[field] = null;
  }
  return { listing: fields.name ? fields : null, warnings };
}

/** Returns a function that records a listing and says whether it repeats one recorded before. */
function createDuplicateCheck() {
  const osmRefs = new Set();
  const listingsByName = new Map();
  return (listing) => {
    const nameKey = `${listing.subcategory}/${foldText(listing.name)}`;
    const sameNameListings = listingsByName.get(nameKey) ?? [];
    if (
      osmRefs.has(listing.osmRef) ||
      sameNameListings.some(
        (other) =>
          getDistanceMeters(other, listing) <= SAME_PLACE_RADIUS_METERS,
      )
    ) {
      return true;
    }
    osmRefs.add(listing.osmRef);
    listingsByName.set(nameKey, [...sameNameListings, listing]);
    return false;
  };
}

/** Returns `{ listings, gazetteerEntries, skips: [{ reason, detail }], warnings }`. */
export function planImport(features) {
  const listings = [];
  const skips = [];
  const warnings = [];
  const checkDuplicate = createDuplicateCheck();
  const { compare } = new Intl.Collator("en", { numeric: true });
  // Sorting makes every run keep the same one of two duplicates, whatever the file's order.
  const sortedFeatures = features.toSorted((first, second) =>
    compare(first.osmRef, second.osmRef),
  );

  for (const feature of sortedFeatures) {
    const rule = SKIP_RULES.find(({ appliesTo }) => appliesTo(feature));
    if (rule) {
      skips.push({ reason: rule.reason, detail: rule.describe(feature) });
      continue;
    }
    const detail = describeFeature(feature);
    const result = buildValidListing(feature);
    if (!result.listing) {
      skips.push({ reason: "Name too short or too long", detail });
    } else if (checkDuplicate(result.listing)) {
      skips.push({ reason: "Repeated in the file", detail });
    } else {
      listings.push(result.listing);
      warnings.push(
        ...result.warnings.map((warning) => `${detail}: ${warning}`),
      );
    }
  }

  const cityFeatures = sortedFeatures.filter(
    ({ point }) => point && isInsideCity(point),
  );
  return {
    listings,
    gazetteerEntries: buildGazetteerEntries(cityFeatures),
    skips,
    warnings,
  };
}
