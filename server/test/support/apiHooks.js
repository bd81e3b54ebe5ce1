// Mocha hooks that serve a test backend on a loopback port.

import { agent } from "supertest";

import { startHttpServer } from "../../httpServer.js";
import { createEditorClient } from "./apiClients.js";
import { createSessionToken } from "./sessions.js";
import { createTestBackend, EDITOR_EMAIL } from "./testBackend.js";

/**
 * Call inside `describe`; its tests share one backend. Before they run, the returned object receives
 * the backend's properties, `url`, `editorToken`, and the clients `visitor` and `editor`.
 */
export function setUpApi(storageType = "postgres") {
  const api = {};
  let server;

  before(async () => {
    const backend = await createTestBackend({
      storageType,
      settings: { host: "127.0.0.1", port: 0, trustProxy: 1 },
    });
    server = await startHttpServer(backend);
    const url = `http://127.0.0.1:${server.port}`;
    const editorToken = await createSessionToken(backend, EDITOR_EMAIL);
    Object.assign(api, backend, {
      url,
      editorToken,
      visitor: agent(url),
      editor: createEditorClient(url, editorToken),
    });
  });

  after(async () => {
    await server.close();
    await api.close();
  });

  return api;
}
