// The editable fields of a street image. The editor's form and the server both apply these rules.

import { z } from "zod";

import { STATUS_SCHEMA } from "./contentSchemas.js";
import {
  allowBlank,
  allowNumericText,
  createTextSchema,
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
} from "./fieldSchemas.js";

const HEADING_SCHEMA = allowNumericText(
  z
    .number("The direction must be a number from 0 to 360.")
    .min(0)
    .max(360)
    .transform((degrees) => degrees % 360),
);

function removeDegreeSign(value) {
  return typeof value === "string" ? value.replace(/°\s*$/, "") : value;
}

function requireCoordinate(schema) {
  return allowBlank(schema).refine(
    (degrees) => degrees !== null,
    "Place the pin on the map.",
  );
}

export const STREET_IMAGE_SCHEMA = z.object({
  lat: requireCoordinate(LATITUDE_SCHEMA),
  lng: requireCoordinate(LONGITUDE_SCHEMA),
  heading: allowBlank(z.preprocess(removeDegreeSign, HEADING_SCHEMA)),
  credit: allowBlank(createTextSchema("credit", 120)),
  status: STATUS_SCHEMA,
});

/** Values that come with a new photo and override its metadata. */
export const STREET_UPLOAD_SCHEMA = STREET_IMAGE_SCHEMA.omit({ status: true })
  .extend({
    lat: allowBlank(LATITUDE_SCHEMA),
    lng: allowBlank(LONGITUDE_SCHEMA),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ["lat"],
    message: "Enter both the latitude and the longitude, or neither.",
  });
