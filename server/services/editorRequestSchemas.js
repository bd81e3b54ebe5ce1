// Request schemas that the editor routes of every kind share.

import { z } from "zod";

import { MAX_STATUS_CHANGE_ENTRIES } from "../../constants/limits.js";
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
  entries: z
    .array(
      UPDATE_SCHEMA.extend({ id: ID_SCHEMA }),
      "Give the entries as a list.",
    )
    .max(
      MAX_STATUS_CHANGE_ENTRIES,
      `Change up to ${formatCount(MAX_STATUS_CHANGE_ENTRIES, "entry", "entries")} at a time.`,
    ),
  status: STATUS_SCHEMA,
});
