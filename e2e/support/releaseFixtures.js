// Playwright fixtures with no stand-in: the release web build and the release server on an empty database,
// with local servers that speak SMTP, Open-Meteo and Overpass.

import { rm } from "node:fs/promises";

import { test as baseTest } from "@playwright/test";

import { startForecastServer } from "../../server/test/support/forecastServer.js";
import { startOverpassServer } from "../../server/test/support/overpassServer.js";
import { startServerProcess } from "../../server/test/support/serverProcess.js";
import { startSmtpServer } from "../../server/test/support/smtpServer.js";
import { createTestSettings } from "../../server/test/support/testBackend.js";
import { createTestDatabase } from "../../server/test/support/testDatabase.js";
import { getBuildDirectory } from "./exportApp.js";
import { closeServer, getChromiumOptions, serveWebBuild } from "./servers.js";

export const test = baseTest.extend({
  mailer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const smtpServer = await startSmtpServer();
      await provide(smtpServer);
      await smtpServer.close();
    },
    { scope: "worker" },
  ],

  launchOptions: [
    async ({ mailer }, provide) => {
      const forecastServer = await startForecastServer();
      const overpassServer = await startOverpassServer();
      const database = await createTestDatabase({ isMigrated: false });
      const settings = await createTestSettings(database.url);
      const apiServer = await startServerProcess(settings, {
        SMTP_URL: mailer.url,
        FORECAST_URL: forecastServer.url,
        OVERPASS_URL: overpassServer.url,
      });
      const appServer = await serveWebBuild(
        getBuildDirectory("release", "web"),
      );

      await provide(
        getChromiumOptions({
          appPort: appServer.address().port,
          apiPort: new URL(apiServer.url).port,
        }),
      );

      closeServer(appServer);
      await apiServer.stop();
      await Promise.all([
        forecastServer.close(),
        overpassServer.close(),
        database.drop(),
        rm(settings.mediaDirectory, { recursive: true }),
      ]);
    },
    { scope: "worker" },
  ],
});
