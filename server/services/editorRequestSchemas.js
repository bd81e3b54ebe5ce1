// Request schemas that the editor routes of every kind share.

import { z } from "zod";

import { MAX_STATUS_CHANGE_IDS } from "../../constants/limits.js";
import { STATUS_SCHEMA } from "../../utils/contentSchemas.js";
import { createIdSchema, INSTANT_SCHEMA } from "../../utils/fieldSchemas.js";
import { formatCount } from "../../utils/text.js";

export const ID_SCHEMA = createIdSchema("The id must be a UUID.");

export const UPDATE_SCHEMA = z.object({
  updatedAt: z
    .string("Send the updatedAt value that the entry was loaded with.")
    .pipe(INSTANT_SCHEMA),
});

export const STATUS_CHANGE_SCHEMA = z.object({
  ids: z
    .array(createIdSchema("Each id must be a UUID."), "Give the ids as a list.")
    .max(
      MAX_STATUS_CHANGE_IDS,
      `Change up to ${formatCount(MAX_STATUS_CHANGE_IDS, "entry", "entries")} at a time.`,
    ),
  status: STATUS_SCHEMA,
});
