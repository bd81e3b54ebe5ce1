// Zod schemas for single values. Each accepts only what PostgreSQL can store unchanged.

import { z } from "zod";

const MIN_YEAR = 1970;
const MAX_YEAR = 2999;
const YEAR_MESSAGE = `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}.`;
// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)\s*$/;

function hasSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function isBlank(value) {
  return value == null || (typeof value === "string" && value.trim() === "");
}

/** Makes `schema` optional: a missing or blank value parses to `fallback`. */
export function allowBlank(schema, fallback = null) {
  return z.preprocess(
    (value) => (isBlank(value) ? fallback : value),
    schema.nullable(),
  );
}

/** Trimmed text of at most `maxLength` code points. `label` names the field in messages. */
export function createTextSchema(label, maxLength) {
  return z
    .string(`Enter the ${label}.`)
    .trim()
    .max(maxLength, `Shorten the ${label} to ${maxLength} characters or fewer.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      `A character in the ${label} can't be saved. Try typing it again.`,
    );
}

/** Makes a number `schema` accept decimal text too, as a text input yields it. */
export function allowNumericText(schema) {
  return z.preprocess(
    (value) =>
      typeof value === "string" && DECIMAL_PATTERN.test(value)
        ? Number(value)
        : value,
    schema,
  );
}

export function createIdSchema(message) {
  return z.guid(message).toLowerCase();
}

export const LATITUDE_SCHEMA = allowNumericText(
  z.number("Latitude must be a number from -90 to 90.").min(-90).max(90),
);

export const LONGITUDE_SCHEMA = allowNumericText(
  z.number("Longitude must be a number from -180 to 180.").min(-180).max(180),
);

/** A plain "YYYY-MM-DD" date. */
export const DATE_SCHEMA = z.iso
  .date("Enter a valid date.")
  .refine(hasSupportedYear, YEAR_MESSAGE);

/** An ISO instant with an offset. Parses to UTC with milliseconds, so results compare as strings. */
export const INSTANT_SCHEMA = z.iso
  .datetime({ offset: true, error: "Enter a valid date and time." })
  .transform((text) => new Date(text).toISOString())
  .refine(hasSupportedYear, YEAR_MESSAGE);
