// Playwright fixtures: each test gets the real Express app on its own empty PostgreSQL database.

import { test as baseTest, expect } from "@playwright/test";

import { createContentService } from "../../server/services/contentService.js";
import {
  buildDeal,
  buildEvent,
  buildListing,
} from "../../server/test/support/contentFixtures.js";
import { createTestBackend } from "../../server/test/support/testBackend.js";
import { collectConsoleProblems } from "./consoleProblems.js";
import { getBuildDirectory } from "./exportApp.js";
import {
  closeServer,
  getChromiumOptions,
  listenOnLoopback,
  serveWebBuild,
} from "./servers.js";

export const test = baseTest.extend({
  buildEntry: ["dev", { option: true, scope: "worker" }],
  /** A RegExp for console errors that the test provokes on purpose. */
  expectedConsolePattern: [null, { option: true }],

  servers: [
    async ({ buildEntry }, provide) => {
      const appServer = await serveWebBuild(
        getBuildDirectory(buildEntry, "web"),
      );
      const apiServer = await listenOnLoopback();
      await provide({ appServer, apiServer });
      [appServer, apiServer].forEach(closeServer);
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ servers }, provide) =>
      provide(
        getChromiumOptions({
          appPort: servers.appServer.address().port,
          apiPort: servers.apiServer.address().port,
        }),
      ),
    { scope: "worker" },
  ],

  /** The test backend, plus `setReachable(isReachable)` to make the API drop every connection. */
  backend: [
    async ({ servers: { apiServer } }, provide) => {
      const backend = await createTestBackend();
      let isApiReachable = true;
      apiServer.removeAllListeners("request");
      apiServer.on("request", (request, response) =>
        isApiReachable
          ? backend.app(request, response)
          : request.socket.destroy(),
      );
      await provide({
        ...backend,
        setReachable(isReachable) {
          isApiReachable = isReachable;
        },
      });
      isApiReachable = false;
      apiServer.closeAllConnections();
      await backend.close();
    },
    { auto: true },
  ],

  /** The content service, plus shortcuts that publish valid entries. */
  guide: async ({ backend }, provide) => {
    const contentService = createContentService(backend);
    const addEntry = async (kind, input) =>
      (await contentService.createEntry(kind, input)).entry;
    await provide({
      ...contentService,
      addListing: (overrides) => addEntry("listings", buildListing(overrides)),
      addEvent: (overrides) => addEntry("events", buildEvent(overrides)),
      addDeal: (overrides) => addEntry("deals", buildDeal(overrides)),
    });
  },

  consoleCheck: [
    async ({ context, expectedConsolePattern }, provide) => {
      const problems = collectConsoleProblems(context);
      await provide();
      const unexpectedProblems = problems.filter(
        (text) => !expectedConsolePattern?.test(text),
      );
      expect(unexpectedProblems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
