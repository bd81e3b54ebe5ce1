// Validates the request bodies of /profile, /bookmarks and /redemptions.

import { z } from "zod";

import { BOOKMARK_TARGET_TYPES } from "../../utils/bookmarkChanges.js";
import {
  allowBlank,
  createIdSchema,
  createTextSchema,
  INSTANT_SCHEMA,
} from "../../utils/fieldSchemas.js";

const MAX_BOOKMARK_NAME_LENGTH = 200;
const MAX_DEVICE_ID_LENGTH = 100;

const BOOKMARK_TARGET_SCHEMA = z.object({
  targetType: z.enum(
    BOOKMARK_TARGET_TYPES,
    "Only a listing or an event can be saved.",
  ),
  targetId: createIdSchema("The targetId must be a UUID."),
});

const BOOKMARK_SCHEMA = BOOKMARK_TARGET_SCHEMA.extend({
  name: allowBlank(createTextSchema("name", MAX_BOOKMARK_NAME_LENGTH)),
  createdAt: allowBlank(INSTANT_SCHEMA),
});

export const BOOKMARK_CHANGES_SCHEMA = z.object({
  add: z.array(BOOKMARK_SCHEMA).default([]),
  remove: z.array(BOOKMARK_TARGET_SCHEMA).default([]),
});

export const PREFERENCES_SCHEMA = z
  .object({
    units: z.enum(["F", "C"], "Choose °F or °C."),
    notifyDeals: z.boolean("Choose on or off."),
    notifyEvents: z.boolean("Choose on or off."),
  })
  .partial();

export const REDEMPTION_SCHEMA = z.object({
  id: createIdSchema("The id must be a UUID."),
  dealId: createIdSchema("The dealId must be a UUID."),
  deviceId: createTextSchema("deviceId", MAX_DEVICE_ID_LENGTH).min(1),
  redeemedAt: INSTANT_SCHEMA,
});
