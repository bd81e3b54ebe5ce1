// Decides what an import writes for each feature, and why it skips the others.

import { CONTENT_SCHEMAS } from "../../../utils/contentSchemas.js";
import { getFieldErrors } from "../../../utils/fieldErrors.js";
import { getDistanceMeters, isInsideCity } from "../../../utils/geo.js";
import { foldText } from "../../../utils/text.js";
import { buildGazetteerEntries } from "./gazetteerEntries.js";
import { mapListingFields } from "./listingFields.js";
import { classifyTags } from "./subcategories.js";

// A business is often mapped several times: as a node, and as each of its buildings.
const SAME_POSITION_RADIUS_METERS = 30;
const SAME_ADDRESS_RADIUS_METERS = 250;
const GENERIC_NAMES = [
  "gift shop",
  "information",
  "kiosk",
  "mural",
  "snack bar",
];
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

/** Mappers sometimes put a label such as "Picnic Area" in `name`. */
function hasGenericName({ tags }) {
  return [...GENERIC_NAMES, classifyTags(tags).subcategory].includes(
    foldText(tags.name),
  );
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
    reason: "Generic name",
    appliesTo: hasGenericName,
    describe: describeFeature,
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

function isSameBusiness(first, second) {
  const hasSameAddress =
    first.address !== null && first.address === second.address;
  return (
    getDistanceMeters(first, second) <=
    (hasSameAddress ? SAME_ADDRESS_RADIUS_METERS : SAME_POSITION_RADIUS_METERS)
  );
}

/** Returns a function that gives the earlier listing that its argument repeats, or else records it. */
function createDuplicateFinder() {
  const listingsByOsmRef = new Map();
  const listingsByName = new Map();
  return (listing) => {
    const nameKey = `${listing.subcategory}/${foldText(listing.name)}`;
    const sameNameListings = listingsByName.get(nameKey) ?? [];
    const original =
      listingsByOsmRef.get(listing.osmRef) ??
      sameNameListings.find((other) => isSameBusiness(other, listing));
    if (!original) {
      listingsByOsmRef.set(listing.osmRef, listing);
      listingsByName.set(nameKey, [...sameNameListings, listing]);
    }
    return original;
  };
}

function copyMissingFields(original, duplicate) {
  if (!original.hours) {
    original.hours = duplicate.hours;
    original.hoursNote = duplicate.hoursNote;
  }
  for (const field of ["description", "address", "phone", "website"]) {
    original[field] ??= duplicate[field];
  }
  original.amenities = [
    ...new Set([...original.amenities, ...duplicate.amenities]),
  ];
}

/** Returns `{ listings, gazetteerEntries, skips: [{ reason, detail }], warnings }`. */
export function planImport(features) {
  const listings = [];
  const skips = [];
  const warnings = [];
  const findOriginal = createDuplicateFinder();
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
      continue;
    }
    const original = findOriginal(result.listing);
    if (original) {
      copyMissingFields(original, result.listing);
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
