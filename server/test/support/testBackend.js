// Builds the Express app on an empty store, with stand-ins for the outside services.

import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { pino } from "pino";

import { createMemoryModels } from "../../../dev/backend/memoryModels.js";
import { createLocalForecastFeed } from "../../../dev/standIns/localForecastFeed.js";
import { createLocalMailer } from "../../../dev/standIns/localMailer.js";
import { createLocalOpenMapData } from "../../../dev/standIns/localOpenMapData.js";
import { createApp } from "../../app.js";
import { createPool } from "../../config/database.js";
import { createModels } from "../../models/index.js";
import { createTestDatabase } from "./testDatabase.js";

export const STORAGE_TYPES = ["postgres", "memory"];
export const EDITOR_EMAIL = "editor@paseo.example";

/** Also creates the empty `mediaDirectory`. */
export async function createTestSettings(databaseUrl) {
  return {
    databaseUrl,
    publicUrl: "http://api.paseo.localhost",
    webOrigins: ["http://app.paseo.localhost"],
    tokenSecret: randomBytes(32).toString("hex"),
    mailFrom: "Paseo <guide@paseo.example>",
    editorEmails: [EDITOR_EMAIL],
    trustProxy: 0,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), "paseo-media-")),
  };
}

/** Returns the app's dependencies plus `{ app, pool, close }`. `overrides` replace dependencies. */
export async function createTestBackend({
  storageType = "postgres",
  isMigrated = true,
  settings = {},
  ...overrides
} = {}) {
  const logger = pino({ level: "error" });
  const database =
    storageType === "postgres"
      ? await createTestDatabase({ isMigrated })
      : null;
  const pool = database && createPool(database.url, logger);
  const defaultSettings = await createTestSettings(database?.url);

  const dependencies = {
    settings: { ...defaultSettings, ...settings },
    logger,
    models: pool ? createModels(pool) : createMemoryModels(),
    mailer: createLocalMailer(),
    forecastFeed: createLocalForecastFeed(),
    openMapData: createLocalOpenMapData(),
    ...overrides,
  };

  async function close() {
    await pool?.end();
    await database?.drop();
    await rm(defaultSettings.mediaDirectory, { recursive: true, force: true });
  }

  return { ...dependencies, app: createApp(dependencies), pool, close };
}
