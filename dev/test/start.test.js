// `npm run dev`, run as a real process.

import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { expect } from "chai";
import pg from "pg";

import { MINUTE_MS, SECOND_MS } from "../../constants/time.js";
import { createTestDatabase } from "../../server/test/support/testDatabase.js";
import { formatBanner } from "../launcher/banner.js";
import { prepareDatabase } from "../launcher/database.js";
import {
  closePort,
  LOOPBACK_ADDRESS,
  openPort,
  resolveNetwork,
} from "../launcher/network.js";

const START_SCRIPT_PATH = path.join(import.meta.dirname, "../start.js");

async function findFreePorts(portCount) {
  const servers = await Promise.all(
    Array.from({ length: portCount }, () => openPort(LOOPBACK_ADDRESS, 0)),
  );
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map(closePort));
  return ports;
}

/** Resolves when the launcher has printed its banner or has exited. */
async function runLauncher(args, environment = {}) {
  const child = spawn(process.execPath, [START_SCRIPT_PATH, ...args], {
    env: { ...process.env, ...environment },
  });
  const launcher = { child, output: "", exit: once(child, "close") };
  const banner = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        launcher.output += chunk;
        if (launcher.output.includes("Paseo is running")) {
          resolve();
        }
      });
    }
  });
  await Promise.race([banner, launcher.exit]);
  return launcher;
}

function isReachable(address, port) {
  return fetch(`http://${address}:${port}/status`, {
    signal: AbortSignal.timeout(SECOND_MS),
  }).then(
    () => true,
    () => false,
  );
}

describe("npm run dev", function () {
  this.timeout(2 * MINUTE_MS);
  let ports;
  let portArgs;
  let unusedPort;

  before(async () => {
    [unusedPort, ...ports] = await findFreePorts(3);
    portArgs = [`--port=${ports[0]}`, `--app-port=${ports[1]}`];
  });

  it("gives one line of advice without PostgreSQL", async () => {
    const { child, output } = await runLauncher(portArgs, {
      DATABASE_URL: `postgres://user:secret@127.0.0.1:${unusedPort}/guide`,
    });

    expect(child.exitCode).to.equal(1);
    expect(output).to.equal(
      `Cannot connect to PostgreSQL at 127.0.0.1:${unusedPort} (ECONNREFUSED): start it, set DATABASE_URL to its address, or run \`npm run dev -- --fake\`.\n`,
    );
  });

  for (const [index, optionName] of ["--port", "--app-port"].entries()) {
    it(`names ${optionName} when that port is in use`, async () => {
      const server = await openPort(LOOPBACK_ADDRESS, ports[index]);
      const { child, output } = await runLauncher(["--fake", ...portArgs]);
      await closePort(server);

      expect(child.exitCode).to.equal(1);
      expect(output).to.equal(
        `Port ${ports[index]} is in use: stop the program that holds it, or run \`npm run dev -- ${optionName} <number>\`.\n`,
      );
    });
  }

  describe("with --fake", () => {
    let launcher;

    before(async () => {
      launcher = await runLauncher(["--fake", ...portArgs], {
        DATABASE_URL: `postgres://127.0.0.1:${unusedPort}`,
      });
      expect(launcher.output).to.include("Paseo is running");
    });

    after(() => launcher.child.kill());

    it("serves an empty guide to the app's origin", async () => {
      const appOrigin = `http://localhost:${ports[1]}`;

      const response = await fetch(`http://127.0.0.1:${ports[0]}/listings`, {
        headers: { Origin: appOrigin },
      });

      expect(response.headers.get("Access-Control-Allow-Origin")).to.equal(
        appOrigin,
      );
      expect((await response.json()).items).to.deep.equal([]);
    });

    it("listens on 127.0.0.1 only", async () => {
      for (const port of ports) {
        expect(await isReachable("127.0.0.2", port)).to.equal(false);
      }
    });

    it("stops the server and Expo on SIGINT", async () => {
      launcher.child.kill("SIGINT");
      await launcher.exit;

      expect(launcher.child.exitCode).to.equal(0);
      for (const port of ports) {
        expect(await isReachable(LOOPBACK_ADDRESS, port)).to.equal(false);
      }
    });
  });

  it("creates and migrates a missing database", async () => {
    const database = await createTestDatabase({ isMigrated: false });
    await database.drop();

    const client = new pg.Client(await prepareDatabase(database.name));
    await client.connect();
    const { rows } = await client.query(
      "SELECT current_database() AS name FROM sync_clock",
    );
    await client.end();
    await database.drop();

    expect(rows).to.deep.equal([{ name: database.name }]);
  });

  it("prints the import commands without the database password", () => {
    const banner = formatBanner(resolveNetwork({ port: 4000, appPort: 8081 }), {
      databaseUrl: "postgres://ana:secret@localhost/paseo_dev",
      mediaDirectory: "/media",
    });

    expect(banner).to.include(
      'DATABASE_URL="postgres://ana:YOUR_PASSWORD@localhost/paseo_dev" MEDIA_DIR="/media" npm run import:places',
    );
  });
});
