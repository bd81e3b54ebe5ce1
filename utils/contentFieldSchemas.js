// Zod schemas for the fields of listings and events that have a format of their own.

import { z } from "zod";

import { WEEKDAY_KEYS } from "../constants/content.js";
import { MAX_PHOTOS_PER_ENTRY } from "../constants/limits.js";
import { PHONE_NUMBER_PATTERN } from "./contactLinks.js";
import { allowBlank, createTextSchema } from "./fieldSchemas.js";
import { parseOsmRef } from "./osmRef.js";
import { getPhotoPath } from "./photoUrls.js";
import { parseTimeOfDay, parseWebsite } from "./typedValues.js";

export const MAX_SPANS_PER_DAY = 6;
const MAX_AMENITIES = 40;
const TIME_MESSAGE = "Enter each time like 9am or 17:30.";
const HOURS_MESSAGE = "Give the hours as opening and closing times by weekday.";
const OSM_REF_MESSAGE = "Enter an OpenStreetMap reference like node/123.";
const PHOTO_MESSAGE = "Add photos by uploading them.";

function removeBlanksAndDuplicates(values) {
  return [...new Set(values)].filter(Boolean);
}

const TIME_SCHEMA = z
  .string(TIME_MESSAGE)
  .transform(parseTimeOfDay)
  .pipe(z.string(TIME_MESSAGE));

const SPAN_SCHEMA = z.object(
  {
    open: TIME_SCHEMA.refine(
      (time) => time !== "24:00",
      "For a midnight opening, enter 12am on the day it opens.",
    ),
    close: TIME_SCHEMA,
  },
  HOURS_MESSAGE,
);

const DAY_SCHEMA = z
  .array(SPAN_SCHEMA, HOURS_MESSAGE)
  .max(
    MAX_SPANS_PER_DAY,
    `A day can have up to ${MAX_SPANS_PER_DAY} sets of hours.`,
  );

// Strict, because a misspelled weekday would otherwise be stored as a closed day.
export const HOURS_SCHEMA = z.strictObject(
  Object.fromEntries(
    WEEKDAY_KEYS.map((weekday) => [weekday, allowBlank(DAY_SCHEMA, [])]),
  ),
  HOURS_MESSAGE,
);

export const SUBCATEGORY_SCHEMA = z
  .string("Enter the subcategory.")
  .transform((text) => text.toLowerCase().replace(/\s+/g, " "))
  .pipe(createTextSchema("subcategory", 40));

export const PHONE_SCHEMA = createTextSchema("phone number", 40).regex(
  PHONE_NUMBER_PATTERN,
  "Enter a phone number like (805) 555-0142.",
);

export const WEBSITE_SCHEMA = createTextSchema("website", 500)
  .transform(parseWebsite)
  .pipe(z.string("Enter a web address like example.com."))
  // The added scheme counts toward the length.
  .pipe(createTextSchema("website", 500));

export const AMENITIES_SCHEMA = z
  .array(createTextSchema("amenity", 60), "Give the amenities as a list.")
  .max(MAX_AMENITIES, `List up to ${MAX_AMENITIES} amenities.`)
  .transform(removeBlanksAndDuplicates);

export const PHOTOS_SCHEMA = z
  .array(
    z.string(PHOTO_MESSAGE).refine(getPhotoPath, PHOTO_MESSAGE),
    PHOTO_MESSAGE,
  )
  .max(MAX_PHOTOS_PER_ENTRY, `Add up to ${MAX_PHOTOS_PER_ENTRY} photos.`)
  .transform(removeBlanksAndDuplicates);

export const OSM_REF_SCHEMA = z
  .string(OSM_REF_MESSAGE)
  .transform(parseOsmRef)
  .pipe(z.string(OSM_REF_MESSAGE));
