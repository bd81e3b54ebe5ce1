// In-memory counterpart of the PostgreSQL street image model.

import { getDistanceMeters } from "../../utils/geo.js";

export function createMemoryStreetImageModel() {
  const rowById = new Map();
  const tombstones = new Set();

  const listRows = () => [...rowById.values()];
  const findByContentHash = (contentHash) =>
    listRows().find((row) => row.contentHash === contentHash) ?? null;

  function applyChanges(id, changes) {
    const row = rowById.get(id);
    const updatedAt = new Date(
      Math.max(Date.now(), row.updatedAt.getTime() + 1),
    );
    rowById.set(id, { ...row, ...changes, updatedAt });
    return rowById.get(id);
  }

  return {
    listAll: async () => listRows().reverse(),

    listPublishedNear: async (point, radiusMeters, limit) =>
      listRows()
        .filter((row) => row.status === "published")
        .map((row) => ({ row, meters: getDistanceMeters(point, row) }))
        .filter(({ meters }) => meters <= radiusMeters)
        .sort((first, second) => first.meters - second.meters)
        .slice(0, limit)
        .map(({ row }) => row),

    findById: async (id) => rowById.get(id) ?? null,
    findByIds: async (ids) => ids.map((id) => rowById.get(id)).filter(Boolean),
    findByContentHash: async (contentHash) => findByContentHash(contentHash),
    hasTombstone: async (contentHash) => tombstones.has(contentHash),

    async insert(row) {
      if (findByContentHash(row.contentHash)) {
        throw new Error(`Duplicate contentHash ${row.contentHash}.`);
      }
      const createdAt = new Date();
      rowById.set(row.id, { ...row, createdAt, updatedAt: createdAt });
      return rowById.get(row.id);
    },

    update: async (id, { updatedAt, ...changes }) =>
      rowById.get(id)?.updatedAt.getTime() === updatedAt.getTime()
        ? applyChanges(id, { ...changes, isUneditedImport: false })
        : null,

    async updateStatuses(entries, status) {
      const ids = entries
        .filter(({ id, updatedAt }) => {
          const row = rowById.get(id);
          return (
            row?.updatedAt.toISOString() === updatedAt || row?.status === status
          );
        })
        .map(({ id }) => id);
      return [...new Set(ids)].map((id) =>
        applyChanges(id, { status, isUneditedImport: false }),
      );
    },

    updateUneditedImport: async (id, changes) =>
      rowById.get(id)?.isUneditedImport ? applyChanges(id, changes) : null,

    async remove(id) {
      if (rowById.has(id)) {
        tombstones.add(rowById.get(id).contentHash);
        rowById.delete(id);
      }
    },
  };
}
