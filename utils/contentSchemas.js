// The rules for listings, events and deals. The editor's form and the server both apply them.

import { z } from "zod";

import { CATEGORY_KEYS } from "../constants/categories.js";
import { CONTENT_STATUSES, PRICE_LEVELS } from "../constants/content.js";
import {
  AMENITIES_SCHEMA,
  HOURS_SCHEMA,
  OSM_REF_SCHEMA,
  PHONE_SCHEMA,
  PHOTOS_SCHEMA,
  SUBCATEGORY_SCHEMA,
  WEBSITE_SCHEMA,
} from "./contentFieldSchemas.js";
import {
  allowBlank,
  allowNumericText,
  createIdSchema,
  createTextSchema,
  DATE_SCHEMA,
  INSTANT_SCHEMA,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
} from "./fieldSchemas.js";

export const STATUS_SCHEMA = z.enum(
  CONTENT_STATUSES,
  "Choose draft, published or archived.",
);

function createRequiredTextSchema(label, minLength, maxLength) {
  return createTextSchema(label, maxLength)
    .min(1, `Enter the ${label}.`)
    .min(minLength, `The ${label} needs at least ${minLength} characters.`);
}

const COORDINATE_PAIR_RULES = [
  {
    field: "lat",
    isViolated: ({ lat, lng }) => lat === null && lng !== null,
    message: "Enter the latitude too, or clear the longitude.",
  },
  {
    field: "lng",
    isViolated: ({ lat, lng }) => lng === null && lat !== null,
    message: "Enter the longitude too, or clear the latitude.",
  },
];

function requireToPublish(field, instruction) {
  return {
    field,
    isViolated: (entry) =>
      entry.status === "published" && entry[field] === null,
    message: `${instruction} before publishing.`,
  };
}

function requireOrder(startField, endField, message) {
  return {
    field: endField,
    isViolated: ({ [startField]: start, [endField]: end }) =>
      typeof start === "string" &&
      typeof end === "string" &&
      Date.parse(end) < Date.parse(start),
    message,
  };
}

/** `rules` span several fields. They run even when a field is invalid, so a form shows every error at once. */
function createEntrySchema(shape, rules) {
  return z.object({ ...shape, status: STATUS_SCHEMA.default("draft") }).check(
    ...rules.map(({ field, isViolated, message }) =>
      z.refine((entry) => !isViolated(entry), {
        path: [field],
        message,
        when: ({ issues }) => issues.every(({ path }) => path?.length > 0),
      }),
    ),
  );
}

const LISTING_SCHEMA = createEntrySchema(
  {
    name: createRequiredTextSchema("name", 2, 80),
    category: z.enum(CATEGORY_KEYS, "Choose a category."),
    subcategory: allowBlank(SUBCATEGORY_SCHEMA),
    description: allowBlank(createTextSchema("description", 2000)),
    lat: allowBlank(LATITUDE_SCHEMA),
    lng: allowBlank(LONGITUDE_SCHEMA),
    address: allowBlank(createTextSchema("address", 200)),
    phone: allowBlank(PHONE_SCHEMA),
    website: allowBlank(WEBSITE_SCHEMA),
    hours: allowBlank(HOURS_SCHEMA),
    hoursNote: allowBlank(createTextSchema("note on hours", 200)),
    priceLevel: allowBlank(
      allowNumericText(
        z.literal(PRICE_LEVELS, "Choose a price level from 1 to 4."),
      ),
    ),
    amenities: allowBlank(AMENITIES_SCHEMA, []),
    photos: allowBlank(PHOTOS_SCHEMA, []),
    osmRef: allowBlank(OSM_REF_SCHEMA),
  },
  [
    ...COORDINATE_PAIR_RULES,
    requireToPublish("subcategory", "Add a subcategory"),
  ],
);

const EVENT_SCHEMA = createEntrySchema(
  {
    title: createRequiredTextSchema("title", 2, 100),
    subcategory: allowBlank(SUBCATEGORY_SCHEMA),
    description: allowBlank(createTextSchema("description", 5000)),
    venueListingId: allowBlank(createIdSchema("Choose a venue from the list.")),
    lat: allowBlank(LATITUDE_SCHEMA),
    lng: allowBlank(LONGITUDE_SCHEMA),
    startsAt: allowBlank(INSTANT_SCHEMA),
    endsAt: allowBlank(INSTANT_SCHEMA),
    priceText: allowBlank(createTextSchema("price", 100)),
    photos: allowBlank(PHOTOS_SCHEMA, []),
  },
  [
    ...COORDINATE_PAIR_RULES,
    requireOrder("startsAt", "endsAt", "The end can't be before the start."),
    requireToPublish("subcategory", "Add a subcategory"),
    requireToPublish("description", "Add a description"),
    requireToPublish("lat", "Set the location"),
    requireToPublish("startsAt", "Choose when it starts"),
    requireToPublish("endsAt", "Choose when it ends"),
  ],
);

const DEAL_SCHEMA = createEntrySchema(
  {
    title: createRequiredTextSchema("title", 1, 60),
    listingId: createIdSchema("Choose the listing that offers this deal."),
    terms: allowBlank(createTextSchema("terms", 5000)),
    code: allowBlank(createRequiredTextSchema("code", 4, 20)),
    validFrom: allowBlank(DATE_SCHEMA),
    validTo: allowBlank(DATE_SCHEMA),
    maxPerDevice: allowBlank(
      allowNumericText(
        z.int("Enter a whole number from 1 to 1000.").min(1).max(1000),
      ),
      1,
    ),
  },
  [
    requireOrder(
      "validFrom",
      "validTo",
      "The last day can't be before the first day.",
    ),
    requireToPublish("terms", "Add the terms"),
    requireToPublish("code", "Add a code"),
    requireToPublish("validFrom", "Choose the first day"),
    requireToPublish("validTo", "Choose the last day"),
  ],
);

/** Each schema parses to the editable fields only; `id`, `createdAt` and `updatedAt` are dropped. */
export const CONTENT_SCHEMAS = {
  listings: LISTING_SCHEMA,
  events: EVENT_SCHEMA,
  deals: DEAL_SCHEMA,
};
