// What the release bundles contain, and which permissions the native projects declare.

import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import {
  EXPO_OFFLINE_ENVIRONMENT,
  getBuildDirectory,
} from "../support/exportApp.js";

const TOOLING_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|server)\/|\/maplibre-gl\//;

function listBundledSources(platform) {
  const directory = getBuildDirectory("release", platform);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(directory, fileName), "utf8"))
          .sources,
    );
}

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} bundle holds no dev, test or server code`, () => {
    const sources = listBundledSources(platform);
    expect(sources).toContain("/App.js");
    expect(
      sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    ).toEqual([]);
  });
}

test.describe("native settings", () => {
  let nativeProjects;

  test.beforeAll(() => {
    const output = execFileSync(
      "npx",
      ["expo", "config", "--type", "introspect", "--json"],
      {
        env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
      },
    );
    nativeProjects = JSON.parse(output)._internal.modResults;
  });

  test("iOS declares only the permissions in use, each in Paseo's words", () => {
    const paseoSentence = expect.stringMatching(/^Paseo .+\.$/);
    const descriptions = Object.entries(nativeProjects.ios.infoPlist).filter(
      ([key]) => key.endsWith("UsageDescription"),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCalendarsUsageDescription: paseoSentence,
      NSCalendarsWriteOnlyAccessUsageDescription: paseoSentence,
      NSCameraUsageDescription: paseoSentence,
      NSLocationWhenInUseUsageDescription: paseoSentence,
      NSMotionUsageDescription: paseoSentence,
      NSPhotoLibraryUsageDescription: paseoSentence,
      // expo-dev-launcher strips this key from release builds, but only while it holds its own text.
      NSLocalNetworkUsageDescription:
        expect.stringContaining("Expo Dev Launcher"),
    });
  });

  function listAndroidPermissions({ isRemoved }) {
    return nativeProjects.android.manifest.manifest["uses-permission"]
      .filter(
        ({ $: attributes }) =>
          (attributes["tools:node"] === "remove") === isRemoved,
      )
      .map(({ $: attributes }) =>
        attributes["android:name"].replace("android.permission.", ""),
      )
      .sort();
  }

  test("Android requests only the permissions in use", () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  test("Android removes the unused permissions that libraries declare", () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        "ACTIVITY_RECOGNITION",
        "READ_CALENDAR",
        "RECORD_AUDIO",
        "WRITE_CALENDAR",
      ]),
    );
  });
});
