// Runs `expo export` with the test settings and no network access.

import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";

import { API_ORIGIN, APP_ORIGIN } from "./addresses.js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DOTENV: "1",
};

export function getBuildDirectory(entry, platform) {
  return path.join(ROOT_DIRECTORY, ".build", entry, platform);
}

/** `entry` is "dev" or "release". */
export function exportApp(entry, platform, extraArguments = []) {
  const outputDirectory = getBuildDirectory(entry, platform);
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--platform",
      platform,
      `--max-workers=${availableParallelism()}`,
      ...extraArguments,
      "--output-dir",
      outputDirectory,
      entry === "dev" ? "dev" : ".",
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: API_ORIGIN,
        EXPO_PUBLIC_WEB_URL: APP_ORIGIN,
        EXPO_PUBLIC_MAPBOX_TOKEN: "",
      },
    },
  );
  return outputDirectory;
}
