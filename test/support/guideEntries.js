// Published entries in the shape that the API sends.

import { randomUUID } from "node:crypto";

import {
  buildDeal,
  buildEvent,
  buildListing,
} from "../../server/test/support/contentFixtures.js";
import { CONTENT_SCHEMAS } from "../../utils/contentSchemas.js";

function createEntry(kind, input) {
  const now = new Date().toISOString();
  return {
    ...CONTENT_SCHEMAS[kind].parse(input),
    id: input.id ?? randomUUID(),
    createdAt: input.createdAt ?? now,
    updatedAt: now,
  };
}

export const createListing = (overrides) =>
  createEntry("listings", buildListing(overrides));
export const createEvent = (overrides) =>
  createEntry("events", buildEvent(overrides));
export const createDeal = (overrides) =>
  createEntry("deals", buildDeal(overrides));
