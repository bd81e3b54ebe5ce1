// `npm run dev`: starts the server and the app with stand-ins, and stops both together.

import { pino } from "pino";

import { formatBanner } from "./launcher/banner.js";
import { createDevApp } from "./launcher/devApp.js";
import { startExpo } from "./launcher/expo.js";
import { closePort, openPort, resolveNetwork } from "./launcher/network.js";
import { parseOptions, USAGE } from "./launcher/options.js";
import { StartupError } from "./launcher/startupError.js";
import { openMemoryStorage, openPostgresStorage } from "./launcher/storage.js";
import { loadSampleGuide } from "./sample/loadSampleGuide.js";
import { loadSampleStreet } from "./sample/street/loadSampleStreet.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

const logger = pino({ level: "warn" });

function printMessage({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

function openStorage({ isInMemory, hasSample }) {
  return isInMemory
    ? openMemoryStorage()
    : openPostgresStorage(hasSample ? "paseo_dev" : "paseo_dev_empty", logger);
}

async function loadSample({ models, mediaDirectory }) {
  console.log(
    "Updating the sample guide. The first start also renders its pictures.",
  );
  const dependencies = { models, settings: { mediaDirectory } };
  await Promise.all([
    loadSampleGuide(dependencies),
    loadSampleStreet(dependencies),
  ]);
}

async function runUntilStopped(options) {
  const network = resolveNetwork(options);
  const server = await openPort(network.bindAddress, network.port, "--port");
  // Expo would offer another port, which the server does not allow as an origin.
  await closePort(
    await openPort(network.bindAddress, network.appPort, "--app-port"),
  );

  const storage = await openStorage(options);
  server.on(
    "request",
    createDevApp({
      storage,
      network,
      logger,
      shouldFailWeather: options.shouldFailWeather,
      onMessage: printMessage,
    }),
  );
  if (options.hasSample) {
    await loadSample(storage);
  }

  const expo = startExpo(network);
  for (const eventName of [...STOP_SIGNALS, "exit"]) {
    process.on(eventName, expo.stop);
  }
  if (await expo.waitUntilReady()) {
    console.log(formatBanner(network, storage));
  }
  // A signal stops Expo, and any exit of Expo stops the server.
  process.exitCode = await expo.waitForExit();
  await closePort(server);
  await storage.close();
}

try {
  const options = parseOptions(process.argv.slice(2));
  if (options.shouldPrintUsage) {
    console.log(USAGE);
  } else {
    await runUntilStopped(options);
  }
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
