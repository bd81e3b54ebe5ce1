// Builds the real Express app on stand-ins, with the test editor and the mail page.

import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import express from "express";

import { createApp } from "../../server/app.js";
import { createLocalForecastFeed } from "../standIns/localForecastFeed.js";
import { createLocalMailer } from "../standIns/localMailer.js";
import { createLocalOpenMapData } from "../standIns/localOpenMapData.js";
import { createMailPageRouter } from "./mailPage.js";

export const TEST_EDITOR_EMAIL = "editor@paseo.example";

/** Returns a random secret that is kept, so that sessions survive a restart. Dotfiles are not served. */
function loadTokenSecret(mediaDirectory) {
  const secretPath = path.join(mediaDirectory, ".token-secret");
  if (!existsSync(secretPath)) {
    writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(secretPath, "utf8");
}

export function createDevApp({
  storage,
  network,
  logger,
  shouldFailWeather,
  onMessage,
}) {
  const forecastFeed = createLocalForecastFeed();
  forecastFeed.setFailing(shouldFailWeather);
  const dependencies = {
    settings: {
      publicUrl: network.apiUrl,
      webOrigins: network.webOrigins,
      mediaDirectory: storage.mediaDirectory,
      tokenSecret: loadTokenSecret(storage.mediaDirectory),
      mailFrom: "Paseo <guide@paseo.example>",
      editorEmails: [TEST_EDITOR_EMAIL],
      trustProxy: 0,
    },
    logger,
    models: storage.models,
    mailer: createLocalMailer({ onMessage }),
    forecastFeed,
    openMapData: createLocalOpenMapData(),
  };
  return express().use(
    createMailPageRouter(dependencies),
    createApp(dependencies),
  );
}
