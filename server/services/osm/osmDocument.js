// Schemas for the two JSON documents that carry OpenStreetMap data.

import { z } from "zod";

const ANY_OBJECT = z.looseObject({});

export const GEOJSON_SCHEMA = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: ANY_OBJECT.nullish(),
      geometry: ANY_OBJECT.nullish(),
    }),
  ),
});

export const OVERPASS_SCHEMA = z.object({
  elements: z.array(
    z.looseObject({
      type: z.string(),
      id: z.number(),
      tags: ANY_OBJECT.optional(),
      nodes: z.array(z.number()).optional(),
      members: z
        .array(z.looseObject({ type: z.string(), ref: z.number() }))
        .optional(),
      geometry: z.array(ANY_OBJECT.nullable()).optional(),
    }),
  ),
  // Overpass reports a timeout or exhausted memory here, with status 200 and incomplete elements.
  remark: z.string().optional(),
});
