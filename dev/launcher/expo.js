// Runs Expo's development server on the dev entry point, as a child process.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { LOOPBACK_ADDRESS } from "./network.js";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../..");
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const STATUS_POLL_INTERVAL_MS = 250;

export function startExpo({ isLan, hostname, appPort, apiUrl }) {
  const args = [
    "start",
    "dev",
    "--dev-client",
    isLan ? "--lan" : "--localhost",
    "--port",
    String(appPort),
  ];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Stops Expo from downloading React Native DevTools and from advertising itself over Bonjour.
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  const exit = once(child, "exit");

  /** Resolves to true once Expo responds, or to false if it exits first. */
  async function waitUntilReady() {
    while (child.exitCode === null && child.signalCode === null) {
      try {
        await fetch(`http://${LOOPBACK_ADDRESS}:${appPort}/status`, {
          method: "HEAD",
        });
        return true;
      } catch {
        await setTimeout(STATUS_POLL_INTERVAL_MS);
      }
    }
    return false;
  }

  /** Resolves to the exit code, which is 0 after a signal. */
  async function waitForExit() {
    const [exitCode] = await exit;
    return exitCode ?? 0;
  }

  return { waitUntilReady, waitForExit, stop: () => child.kill() };
}
