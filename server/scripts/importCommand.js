// What the import commands share: path arguments, the database connection and failure output.

import path from "node:path";

import { pino } from "pino";

import { createPool, migrateDatabase } from "../config/database.js";
import { readStorageSettings } from "../config/settings.js";
import { isDatabaseUnavailable } from "../models/databaseErrors.js";
import { createModels } from "../models/index.js";

/** Resolves `argument` against the directory where npm was invoked, which npm itself leaves. */
export function resolvePathArgument(argument) {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** Migrates the database and returns `callback({ models, settings })`, then closes the pool. */
export async function runWithStorage(callback) {
  const settings = readStorageSettings();
  await migrateDatabase(settings.databaseUrl);
  const pool = createPool(settings.databaseUrl, pino({ level: "silent" }));
  try {
    return await callback({ models: createModels(pool), settings });
  } finally {
    await pool.end();
  }
}

function describeError(error) {
  // A refused connection can be an AggregateError with an empty message.
  const detail = error.message || error.code;
  return isDatabaseUnavailable(error)
    ? `The database at DATABASE_URL is unavailable (${detail}).`
    : detail;
}

/** Runs a Commander `program`. A failure prints its message, without a stack, and sets exit code 1. */
export async function runCommand(program) {
  try {
    await program.showHelpAfterError().parseAsync();
  } catch (error) {
    console.error(`Import failed. ${describeError(error)}`);
    process.exitCode = 1;
  }
}
