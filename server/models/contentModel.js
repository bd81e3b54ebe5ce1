// Listings, events, deals and the sync clock in PostgreSQL.

import pLimit from "p-limit";

import {
  ADVANCE_CLOCK_SQL,
  buildSelectList,
  findRows,
  formatInstant,
  toColumnName,
} from "./contentSql.js";
import { CONTENT_TABLES } from "./contentTables.js";
import { createContentWriter } from "./contentWriter.js";
import { DatabaseBusyError } from "./databaseErrors.js";
import { runTransaction } from "./transaction.js";

const WRITE_QUEUE_TIMEOUT_MS = 10_000;
const BEGIN_SNAPSHOT_SQL = "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY";
// The timeout frees the clock if the process that holds it freezes or loses its network.
const BEGIN_WRITE_SQL =
  "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '60s'";

const PASSED_BOUNDARY_QUERIES = Object.entries(CONTENT_TABLES).flatMap(
  ([kind, { boundaryFields }]) =>
    boundaryFields
      .map(toColumnName)
      .map(
        (column) =>
          `(SELECT max(${column}) FROM ${kind} WHERE ${column} > stamp AND ${column} <= now())`,
      ),
);

// Named, so that each connection plans it once: every list request runs it.
const CLOCK_QUERY = {
  name: "read-sync-clock",
  text: `
    SELECT ${formatInstant("stamp")} AS stamp,
      ${formatInstant("greatest(stamp, now())")} AS now,
      ${formatInstant(`greatest(${PASSED_BOUNDARY_QUERIES.join(", ")})`)} AS "passedBoundary"
    FROM sync_clock`,
};

async function readClock(queryable) {
  const { rows } = await queryable.query(CLOCK_QUERY);
  return rows[0];
}

async function advanceClock(client) {
  const { rows } = await client.query(
    `${ADVANCE_CLOCK_SQL} RETURNING ${formatInstant("stamp")} AS stamp`,
  );
  return rows[0].stamp;
}

async function selectSyncRows(client, kind, condition, values) {
  const { entryFields, listingField } = CONTENT_TABLES[kind];
  const listingStatus = listingField
    ? `(SELECT status FROM listings WHERE id = ${toColumnName(listingField)})`
    : "NULL";
  const { rows } = await client.query(
    `SELECT ${buildSelectList(entryFields)}, ${listingStatus} AS "listingStatus"
     FROM ${kind} WHERE ${condition} ORDER BY id`,
    values,
  );
  return rows;
}

export function createContentModel(pool) {
  // Writes queue here, so at most one of the pool's connections waits for the clock's lock.
  const limitWrites = pLimit(1);

  function readSnapshot(callback) {
    return runTransaction(
      pool,
      async (client) => callback(client, await readClock(client)),
      BEGIN_SNAPSHOT_SQL,
    );
  }

  return {
    /**
     * Returns `{ stamp, now, passedBoundary }`. `now` is the later of database time and `stamp`.
     * `passedBoundary` is the latest visibility boundary in (`stamp`, `now`], or null.
     */
    readClock: () => readClock(pool),

    /** Advances the clock unless it has moved from `stamp` or a writer holds it. Never waits. */
    async advanceClockIfIdle(stamp) {
      await pool.query(
        `${ADVANCE_CLOCK_SQL}
         WHERE id IN (SELECT id FROM sync_clock WHERE stamp = $1 FOR UPDATE SKIP LOCKED)`,
        [stamp],
      );
    },

    /** Returns the clock and the published rows, each with `listingStatus`, from one snapshot. */
    readPublishedRows: (kind) =>
      readSnapshot(async (client, clock) => ({
        clock,
        rows: await selectSyncRows(client, kind, "status = 'published'"),
      })),

    /** Like `readPublishedRows`, for once-published rows that were stamped or crossed a boundary after `since`. */
    readChangedRows: (kind, since) =>
      readSnapshot(async (client, clock) => {
        const conditions = ["syncStamp", ...CONTENT_TABLES[kind].boundaryFields]
          .map(toColumnName)
          .map((column) => `(${column} > $1 AND ${column} <= $2)`);
        const rows = await selectSyncRows(
          client,
          kind,
          `was_published AND (${conditions.join(" OR ")})`,
          [since, clock.now],
        );
        const { rows: tombstones } = await client.query(
          "SELECT id FROM tombstones WHERE kind = $1 AND sync_stamp > $2",
          [kind, since],
        );
        return { clock, rows, deletedIds: tombstones.map(({ id }) => id) };
      }),

    /** Returns the entry fields of every row, last edited first. */
    async listRows(kind) {
      const { rows } = await pool.query(
        `SELECT ${buildSelectList(CONTENT_TABLES[kind].entryFields)}
         FROM ${kind} ORDER BY updated_at DESC, id`,
      );
      return rows;
    },

    findRows: (kind, field, values) => findRows(pool, kind, field, values),

    /** Advances the clock and runs `callback(writer)` in the transaction that holds its lock. */
    write(callback) {
      const queuedAtMs = performance.now();
      return limitWrites(() => {
        if (performance.now() - queuedAtMs > WRITE_QUEUE_TIMEOUT_MS) {
          throw new DatabaseBusyError(
            `The write was queued for over ${WRITE_QUEUE_TIMEOUT_MS} ms.`,
          );
        }
        return runTransaction(
          pool,
          async (client) =>
            callback(createContentWriter(client, await advanceClock(client))),
          BEGIN_WRITE_SQL,
        );
      });
    },
  };
}
