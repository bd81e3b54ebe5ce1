// Schemas for the two JSON documents that carry OpenStreetMap data.

import { z } from "zod";

import { allowNumericText } from "../../../utils/fieldSchemas.js";

const OBJECT_SCHEMA = z.looseObject({});
const ID_SCHEMA = allowNumericText(z.number());

export const GEOJSON_SCHEMA = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: OBJECT_SCHEMA.nullish(),
      geometry: OBJECT_SCHEMA.nullish(),
    }),
  ),
});

export const OVERPASS_SCHEMA = z.object({
  elements: z.array(
    z.looseObject({
      type: z.string(),
      id: ID_SCHEMA,
      tags: OBJECT_SCHEMA.optional(),
      nodes: z.array(ID_SCHEMA).optional(),
      members: z
        .array(z.looseObject({ type: z.string(), ref: ID_SCHEMA }))
        .optional(),
      geometry: z.array(OBJECT_SCHEMA.nullable()).optional(),
    }),
  ),
  // Overpass reports a timeout or exhausted memory here, with status 200 and incomplete elements.
  remark: z.string().optional(),
});
