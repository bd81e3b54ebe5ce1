// Creates and drops throw-away databases on the PostgreSQL server at DATABASE_URL.

import { randomBytes } from "node:crypto";

import pg from "pg";

import { migrateDatabase } from "../../config/database.js";

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || "postgres://localhost");
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl("postgres"));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = `paseo_test_${randomBytes(8).toString("hex")}`;
  const url = getDatabaseUrl(name);
  await runAdminStatement(`CREATE DATABASE ${name}`);
  if (isMigrated) {
    await migrateDatabase(url);
  }
  return {
    name,
    url,
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
