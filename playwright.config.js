// Browser tests at phone size. "journeys" runs on the dev entry point, "release" on the release exports.

import { defineConfig } from "@playwright/test";

import { CITY_CENTER, CITY_TIME_ZONE } from "./constants/city.js";
import { APP_ORIGIN } from "./e2e/support/addresses.js";

export default defineConfig({
  outputDir: ".build/test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: CITY_TIME_ZONE,
    geolocation: {
      latitude: CITY_CENTER.lat,
      longitude: CITY_CENTER.lng,
      accuracy: 5,
    },
    permissions: ["geolocation"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "journeys", testDir: "e2e", testIgnore: "release/**" },
    { name: "release", testDir: "e2e/release", use: { buildEntry: "release" } },
  ],
});
