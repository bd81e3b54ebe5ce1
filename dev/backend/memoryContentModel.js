// The content model on Maps. A write works on copies of the tables and publishes them when it succeeds.

import pLimit from "p-limit";

import { CONTENT_KINDS } from "../../constants/content.js";
import { CONTENT_TABLES } from "../../server/models/contentTables.js";

const TRANSACTIONAL_TABLES = [...CONTENT_KINDS, "tombstones", "knownOsmRefs"];

function findRows(tables, kind, field, values) {
  const valueSet = new Set(values);
  return [...tables[kind].values()].filter((row) => valueSet.has(row[field]));
}

function getNextStamp(stamp) {
  return new Date(Math.max(Date.now(), Date.parse(stamp) + 1)).toISOString();
}

function createWriter(tables, stamp) {
  return {
    stamp,
    findRows: async (kind, field, values) =>
      findRows(tables, kind, field, values),
    saveRows: async (kind, rows) =>
      rows.forEach((row) => tables[kind].set(row.id, row)),
    deleteRows: async (kind, ids) =>
      ids.forEach((id) => tables[kind].delete(id)),
    saveTombstones: async (kind, ids) =>
      ids.forEach((id) =>
        tables.tombstones.set(`${kind}/${id}`, { kind, id, syncStamp: stamp }),
      ),
    async touchPhotos(paths) {
      const existingPaths = paths.filter((path) => tables.photos.has(path));
      existingPaths.forEach((path) => tables.photos.set(path, new Date()));
      return existingPaths;
    },
    findKnownOsmRefs: async () => new Map(tables.knownOsmRefs),
    recordOsmRefs: async (osmRefs) =>
      osmRefs
        .filter((osmRef) => !tables.knownOsmRefs.has(osmRef))
        .forEach((osmRef) => tables.knownOsmRefs.set(osmRef, stamp)),
  };
}

export function createMemoryContentModel(tables) {
  const limitWrites = pLimit(1);
  let stamp = new Date().toISOString();

  function getBoundaries(kind, row, since, now) {
    return CONTENT_TABLES[kind].boundaryFields
      .map((field) => row[field])
      .filter((instant) => instant && instant > since && instant <= now);
  }

  function getClock() {
    const now = new Date(Math.max(Date.now(), Date.parse(stamp))).toISOString();
    const boundaries = CONTENT_KINDS.flatMap((kind) =>
      [...tables[kind].values()].flatMap((row) =>
        getBoundaries(kind, row, stamp, now),
      ),
    );
    return { stamp, now, passedBoundary: boundaries.sort().at(-1) ?? null };
  }

  function selectSyncRows(kind, predicate) {
    const { listingField } = CONTENT_TABLES[kind];
    return [...tables[kind].values()].filter(predicate).map((row) => ({
      ...row,
      listingStatus: tables.listings.get(row[listingField])?.status ?? null,
    }));
  }

  return {
    readClock: async () => getClock(),

    async advanceClockIfIdle(expectedStamp) {
      if (stamp === expectedStamp && limitWrites.activeCount === 0) {
        stamp = getNextStamp(stamp);
      }
    },

    readPublishedRows: async (kind) => ({
      clock: getClock(),
      rows: selectSyncRows(kind, (row) => row.status === "published"),
    }),

    async readChangedRows(kind, since) {
      const clock = getClock();
      const hasChanged = (row) =>
        row.syncStamp > since ||
        getBoundaries(kind, row, since, clock.now).length > 0;
      return {
        clock,
        rows: selectSyncRows(
          kind,
          (row) => row.wasPublished && hasChanged(row),
        ),
        deletedIds: findRows(tables, "tombstones", "kind", [kind])
          .filter(hasChanged)
          .map(({ id }) => id),
      };
    },

    listRows: async (kind) =>
      [...tables[kind].values()].sort(
        (first, second) =>
          Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),

    findRows: async (kind, field, values) =>
      findRows(tables, kind, field, values),

    write: (callback) =>
      limitWrites(async () => {
        const copies = Object.fromEntries(
          TRANSACTIONAL_TABLES.map((name) => [name, new Map(tables[name])]),
        );
        const writer = createWriter(
          { ...tables, ...copies },
          getNextStamp(stamp),
        );
        const result = await callback(writer);
        for (const [name, copy] of Object.entries(copies)) {
          tables[name].clear();
          copy.forEach((row, key) => tables[name].set(key, row));
        }
        stamp = writer.stamp;
        return result;
      }),
  };
}
