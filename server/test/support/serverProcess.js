// Starts the release entry point as a child process on a free loopback port.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:net";
import { createInterface } from "node:readline";

const PROJECT_URL = new URL("../../../", import.meta.url);
const { scripts } = JSON.parse(
  readFileSync(new URL("package.json", PROJECT_URL)),
);

/** Spawns the command of `npm start` without npm, so that signals reach the server itself. */
export function spawnServer(options) {
  const [, ...nodeArguments] = scripts.start.split(" ");
  return spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_URL,
    ...options,
  });
}

/** Sets every variable, so that none is read from a developer's `.env`. */
function buildEnvironment(settings, serviceHost) {
  return {
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    MEDIA_DIR: settings.mediaDirectory,
    PUBLIC_URL: settings.publicUrl,
    TOKEN_SECRET: settings.tokenSecret,
    MAIL_FROM: settings.mailFrom,
    EDITOR_EMAILS: settings.editorEmails.join(),
    WEB_ORIGINS: settings.webOrigins.join(),
    TRUST_PROXY: String(settings.trustProxy),
    SMTP_URL: `smtp://${serviceHost}`,
    FORECAST_URL: `http://${serviceHost}`,
    FORECAST_KEY: "",
    OVERPASS_URL: `http://${serviceHost}`,
    HOST: "127.0.0.1",
    PORT: "0",
  };
}

async function readPort(child) {
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
  throw new Error("The server process exited before it listened.");
}

/** `settings` are a test backend's; `overrides` are environment variables. Returns `{ url, pid, stop }`. */
export async function startServerProcess(settings, overrides) {
  // Mail, the forecast and Overpass fail unless `overrides` names a server for them.
  const failingService = createServer((socket) => socket.destroy());
  await once(failingService.listen(0, "127.0.0.1"), "listening");
  const serviceHost = `127.0.0.1:${failingService.address().port}`;

  const child = spawnServer({
    env: { ...buildEnvironment(settings, serviceHost), ...overrides },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit").finally(() => failingService.close());
  const port = await readPort(child);
  child.stdout.resume();

  /** Sends `signal` and returns the exit code. */
  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, pid: child.pid, stop };
}
