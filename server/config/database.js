// The PostgreSQL connection pool and the migration runner.

import { userInfo } from "node:os";
import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 5000;
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../migrations", import.meta.url),
);

// pg reads its default user from USER, which service managers may leave unset.
pg.defaults.user ??= userInfo().username;
// pg parses `date` as local midnight, which shifts the day in JSON.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function migrateDatabase(databaseUrl) {
  return runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: () => {},
  });
}

/** Without `queryTimeoutMs`, a statement may run for as long as it needs, as an import's may. */
export function createPool(
  databaseUrl,
  logger,
  { queryTimeoutMs, connectTimeoutMs = CONNECT_TIMEOUT_MS } = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectTimeoutMs,
    query_timeout: queryTimeoutMs,
  });
  pool.on("error", (error) =>
    logger.warn({ code: error.code }, "Idle database connection closed"),
  );
  // A checked-out client emits `error` when its socket closes; its next query rejects too.
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}
