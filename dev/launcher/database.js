// Creates and migrates a development database on the PostgreSQL server at DATABASE_URL.
// It never connects to the database that DATABASE_URL itself names, which may hold a real guide.

import pg from "pg";

import { SECOND_MS } from "../../constants/time.js";
import { migrateDatabase } from "../../server/config/database.js";
import { StartupError } from "./startupError.js";

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const MAINTENANCE_DATABASE_NAME = "postgres";
const EXAMPLE_URL = "postgres://user:password@localhost:5432";

function buildDatabaseUrl(serverUrl, databaseName) {
  if (!/^postgres(ql)?:\/\//.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new StartupError(
      `DATABASE_URL is not a valid PostgreSQL URL: write it as ${EXAMPLE_URL}.`,
    );
  }
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

function describeFailure(error, { host, port, user }, databaseName) {
  if (error instanceof pg.DatabaseError || error.message.startsWith("SASL")) {
    return `PostgreSQL at ${host}:${port} refused the user "${user}" (${error.message}): set DATABASE_URL to a user who may create ${databaseName}, as in ${EXAMPLE_URL}.`;
  }
  return `Cannot connect to PostgreSQL at ${host}:${port} (${error.code ?? error.message}): start it, set DATABASE_URL to its address, or run \`npm run dev -- --fake\`.`;
}

/** Returns the URL of `databaseName`, created if it is missing and fully migrated. */
export async function prepareDatabase(databaseName) {
  const serverUrl = process.env.DATABASE_URL || "postgres://localhost";
  const client = new pg.Client({
    connectionString: buildDatabaseUrl(serverUrl, MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rowCount } = await client.query(
      "SELECT FROM pg_database WHERE datname = $1",
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
      );
    }
  } catch (error) {
    throw new StartupError(describeFailure(error, client, databaseName));
  } finally {
    await client.end();
  }
  const databaseUrl = buildDatabaseUrl(serverUrl, databaseName);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
