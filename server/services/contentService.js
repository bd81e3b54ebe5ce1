// Creates, edits, deletes, imports and reads listings, events and deals.

import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { z } from "zod";

import { KIND_RULES, toEntry } from "./contentKinds.js";
import {
  checkListingReference,
  deleteWithDependents,
  findReferencedListings,
  findRowsById,
  parseFields,
  saveChanges,
} from "./contentLifecycle.js";
import { createContentSync } from "./contentSync.js";
import { ID_SCHEMA, UPDATE_SCHEMA } from "./editorRequestSchemas.js";
import { HttpError } from "./httpError.js";
import { mergeImportedListings } from "./listingImport.js";
import { parseInput } from "./parseInput.js";

const CREATE_SCHEMA = z.object({ id: ID_SCHEMA.nullish() });

function createNotFoundError(kind) {
  return new HttpError(404, `This ${KIND_RULES[kind].noun} no longer exists.`);
}

/** Rethrows an `error` that is not an HttpError. */
function toStatusFailure(id, error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  return { id, message: error.message, current: error.details.current };
}

/** `reader` is the content model or one of its writers. */
async function getExistingRow(reader, kind, id) {
  const [row] = ID_SCHEMA.safeParse(id).success
    ? await reader.findRows(kind, "id", [id.toLowerCase()])
    : [];
  if (!row) {
    throw createNotFoundError(kind);
  }
  return row;
}

export function createContentService({ models, settings }) {
  function createConflictError(kind, row) {
    return new HttpError(
      409,
      `This ${KIND_RULES[kind].noun} has changed since you opened it.`,
      { current: toEntry(kind, row, settings) },
    );
  }

  async function toEditorEntries(kind, rows) {
    const entries = rows.map((row) => toEntry(kind, row, settings));
    if (kind !== "deals") {
      return entries;
    }
    const countByDeal = await models.redemptions.countByDeal();
    return entries.map((deal) => ({
      ...deal,
      redemptionCount: countByDeal.get(deal.id) ?? 0,
    }));
  }

  async function saveEntry(writer, kind, change) {
    const listings = await findReferencedListings(writer, kind, [
      change.fields,
    ]);
    checkListingReference(kind, change, listings);
    const [row] = await saveChanges(writer, kind, [change]);
    return toEntry(kind, row, settings);
  }

  return {
    ...createContentSync({ models, settings }),

    /** Returns `{ entry, isCreated }`. Repeating an `input.id` with other content throws 409. */
    async createEntry(kind, input) {
      const fields = parseFields(kind, input);
      const id = parseInput(CREATE_SCHEMA, input).id ?? randomUUID();
      return models.content.write(async (writer) => {
        const [row] = await writer.findRows(kind, "id", [id]);
        if (!row) {
          const entry = await saveEntry(writer, kind, { id, fields });
          return { entry, isCreated: true };
        }
        if (!isDeepStrictEqual({ ...row, ...fields }, { ...row })) {
          throw createConflictError(kind, row);
        }
        return { entry: toEntry(kind, row, settings), isCreated: false };
      });
    },

    /** Replaces the entry and returns it. Throws 409 unless `input.updatedAt` is the stored one. */
    async updateEntry(kind, id, input) {
      const fields = parseFields(kind, input);
      const { updatedAt } = parseInput(UPDATE_SCHEMA, input);
      return models.content.write(async (writer) => {
        const previous = await getExistingRow(writer, kind, id);
        if (previous.updatedAt !== updatedAt) {
          throw createConflictError(kind, previous);
        }
        return saveEntry(writer, kind, { id: previous.id, fields, previous });
      });
    },

    deleteEntry: (kind, id) =>
      models.content.write(async (writer) => {
        const row = await getExistingRow(writer, kind, id);
        await deleteWithDependents(writer, kind, row);
      }),

    /**
     * Sets `status` on each of `entries`, which are `{ id, updatedAt }`, unless it is stale or invalid in that status.
     * Returns `{ items, failures: [{ id, message, current? }] }`.
     */
    changeStatus: (kind, entries, status) =>
      models.content.write(async (writer) => {
        const updatedAtById = new Map(
          entries.map(({ id, updatedAt }) => [id, updatedAt]),
        );
        const rowsById = await findRowsById(writer, kind, [
          ...updatedAtById.keys(),
        ]);
        const rows = [...rowsById.values()];
        const listings = await findReferencedListings(writer, kind, rows);

        function buildChange(id, updatedAt) {
          const previous = rowsById.get(id);
          if (!previous) {
            throw createNotFoundError(kind);
          }
          if (previous.updatedAt !== updatedAt) {
            throw createConflictError(kind, previous);
          }
          const entry = toEntry(kind, previous, settings);
          const change = {
            id,
            fields: parseFields(kind, { ...entry, status }),
            previous,
          };
          checkListingReference(kind, change, listings);
          return change;
        }

        const changes = [];
        const failures = [];
        for (const [id, updatedAt] of updatedAtById) {
          try {
            if (rowsById.get(id)?.status !== status) {
              changes.push(buildChange(id, updatedAt));
            }
          } catch (error) {
            failures.push(toStatusFailure(id, error));
          }
        }
        const items = [
          ...(await saveChanges(writer, kind, changes)),
          ...rows.filter((row) => row.status === status),
        ].map((row) => toEntry(kind, row, settings));
        return { items, failures };
      }),

    /** Imports all of `inputs` or none. `onTransaction(client)` runs in the same transaction. */
    async importListings(inputs, { shouldPublish, onTransaction } = {}) {
      const status = shouldPublish ? "published" : "draft";
      const importedFields = inputs.map((input) =>
        parseFields("listings", { ...input, status }),
      );
      if (importedFields.some(({ osmRef }) => !osmRef)) {
        throw new TypeError("Every item of inputs must have an osmRef.");
      }
      return models.content.write(async (writer) => {
        const counts = await mergeImportedListings(writer, importedFields);
        await onTransaction?.(writer.client);
        return counts;
      });
    },

    async getEntry(kind, id) {
      const row = await getExistingRow(models.content, kind, id);
      const [entry] = await toEditorEntries(kind, [row]);
      return entry;
    },

    /** Returns the entries in every status, last edited first. */
    async listAllEntries(kind) {
      return toEditorEntries(kind, await models.content.listRows(kind));
    },
  };
}
