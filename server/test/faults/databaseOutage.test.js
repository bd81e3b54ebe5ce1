// The server while its database is unreachable or hanging, and afterward.

import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { expect } from "chai";

import { createPool } from "../../config/database.js";
import { startHttpServer } from "../../httpServer.js";
import { createModels } from "../../models/index.js";
import { createEditorClient, startSyncClient } from "../support/apiClients.js";
import { setUpApi } from "../support/apiHooks.js";
import { buildListing } from "../support/contentFixtures.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { createTestImage, listMediaFiles } from "../support/mediaFiles.js";
import { countResponses, sendInParallel } from "../support/parallelRequests.js";

const TIMEOUT_MS = 1000;
const DATABASE_PATHS = [
  "/health",
  "/listings",
  "/events?updatedSince=2027-01-01T00:00:00Z",
  "/editor/deals",
  "/search?q=cafe",
  "/places?q=state",
  "/street-images/nearest?lat=34.42&lng=-119.69",
  "/profile",
];

describe("a database outage", () => {
  const api = setUpApi();

  describe("seen through a proxy", () => {
    let proxy, pool, server, editor;

    beforeEach(async () => {
      proxy = await startDatabaseProxy(api.settings.databaseUrl);
      pool = createPool(proxy.databaseUrl, api.logger, {
        queryTimeoutMs: TIMEOUT_MS,
        connectTimeoutMs: TIMEOUT_MS,
      });
      server = await startHttpServer({ ...api, models: createModels(pool) });
      editor = createEditorClient(
        `http://127.0.0.1:${server.port}`,
        api.editorToken,
      );
    });

    afterEach(async () => {
      await server.close();
      await pool.end();
      await proxy.close();
    });

    async function countStatuses() {
      return countResponses(
        await Promise.all(DATABASE_PATHS.map((path) => editor.get(path))),
      );
    }

    for (const mode of ["refuse", "stall"]) {
      it(`answers 503 while connections ${mode}, and recovers without a restart`, async () => {
        await countStatuses();
        proxy.setMode(mode);
        expect(await countStatuses()).to.have.keys("503");
        await editor.post("/listings").send(buildListing()).expect(503);

        proxy.setMode("forward");
        expect(await countStatuses()).to.have.keys("200");
        await editor.createEntry("listings");
      });
    }

    it("leaves no file from a failed upload", async () => {
      proxy.setMode("refuse");
      const buffer = await createTestImage().jpeg().toBuffer();
      await editor
        .post("/photos")
        .attach("photo", buffer, "photo.jpg")
        .expect(503);
      expect(await listMediaFiles(api.settings)).to.deep.equal([]);
    });

    it("stores each retried save once when connections are cut under load", async () => {
      const sync = await startSyncClient(api.visitor, "listings");
      const savedIds = [];
      const statuses = new Set();
      let isCutting = true;

      async function saveWithRetries() {
        const input = buildListing({ id: randomUUID() });
        let response;
        do {
          response = await editor.post("/listings").send(input);
          statuses.add(response.status);
        } while (response.status === 503);
        savedIds.push(input.id);
      }

      const writers = sendInParallel(6, async () => {
        while (isCutting) {
          await saveWithRetries();
          statuses.add((await editor.get("/listings")).status);
        }
      });
      for (let cutCount = 0; cutCount < 8; cutCount += 1) {
        await delay(120);
        proxy.setMode("refuse");
        await delay(10);
        proxy.setMode("forward");
      }
      isCutting = false;
      await writers;

      expect(statuses).to.include(503);
      expect([200, 201, 503]).to.include.members([...statuses]);
      expect(
        (await sync.pollChanges()).items.map(({ id }) => id),
      ).to.have.members(savedIds);
    });
  });
});
