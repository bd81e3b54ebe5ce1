// Holds database locks from outside the server, to pause a write at a chosen statement.

import { setTimeout as delay } from "node:timers/promises";

import pg from "pg";

export const LOCK_CLOCK_SQL = "SELECT FROM sync_clock FOR UPDATE";
const POLL_INTERVAL_MS = 10;

/** Runs `callback` while another connection holds the locks of `lockSql`. */
export async function runWithLock(databaseUrl, lockSql, callback) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`BEGIN; ${lockSql}`);
    return await callback();
  } finally {
    await client.end();
  }
}

export async function waitForBlockedQuery(pool) {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  while ((await pool.query(sql)).rowCount === 0) {
    await delay(POLL_INTERVAL_MS);
  }
}
