// The release server: reads its settings, migrates the database and serves with the real outside services.

import { once } from "node:events";

import { pino } from "pino";

import { createPool, migrateDatabase } from "./config/database.js";
import { readServerSettings, SettingsError } from "./config/settings.js";
import { startHttpServer } from "./httpServer.js";
import { isDatabaseUnavailable } from "./models/databaseErrors.js";
import { createModels } from "./models/index.js";
import { createForecastFeed } from "./services/forecastFeed.js";
import { createOverpassClient } from "./services/overpassClient.js";
import { createSmtpMailer } from "./services/smtpMailer.js";

const QUERY_TIMEOUT_MS = 8000;

async function runServer() {
  const settings = readServerSettings();
  const logger = pino();
  await migrateDatabase(settings.databaseUrl);
  const pool = createPool(settings.databaseUrl, logger, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const server = await startHttpServer({
    settings,
    logger,
    models: createModels(pool),
    mailer: createSmtpMailer(settings),
    forecastFeed: createForecastFeed(settings),
    openMapData: createOverpassClient(settings),
  });
  const stopSignal = Promise.race([
    once(process, "SIGINT"),
    once(process, "SIGTERM"),
  ]);
  logger.info({ port: server.port }, "Listening");

  const [signal] = await stopSignal;
  logger.info({ signal }, "Shutting down");
  await server.close();
  await pool.end();
}

function describeStartupError(error) {
  if (error instanceof SettingsError) {
    return error.message;
  }
  if (error.syscall === "listen") {
    return `Could not listen (${error.message}). Check PORT and HOST.`;
  }
  if (isDatabaseUnavailable(error)) {
    return `Could not connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`;
  }
  return error.stack;
}

try {
  await runServer();
} catch (error) {
  console.error(describeStartupError(error));
  process.exitCode = 1;
}
