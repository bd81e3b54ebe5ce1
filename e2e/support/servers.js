// The loopback servers and the Chromium settings that point the test origins at them.

import { once } from "node:events";
import { createServer } from "node:http";

import express from "express";
import which from "which";

import { API_ORIGIN, APP_ORIGIN } from "./addresses.js";

export async function listenOnLoopback(requestListener) {
  const server = createServer(requestListener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return server;
}

export function closeServer(server) {
  server.close();
  server.closeAllConnections();
}

/** Serves a web build as a static host would, with the index.html fallback. */
export function serveWebBuild(directory) {
  const app = express()
    .use(express.static(directory))
    .use((_request, response) =>
      response.sendFile("index.html", { root: directory }),
    );
  return listenOnLoopback(app);
}

/** Every other host name fails to resolve, which keeps the browser off the network. */
export function getChromiumOptions({ appPort, apiPort }) {
  const resolverRules = [
    `MAP ${new URL(APP_ORIGIN).host} 127.0.0.1:${appPort}`,
    `MAP ${new URL(API_ORIGIN).host} 127.0.0.1:${apiPort}`,
    "MAP * ~NOTFOUND",
    "EXCLUDE 127.0.0.1",
  ];
  return {
    executablePath: which.sync(process.env.CHROMIUM_PATH || "chromium"),
    args: [
      `--host-resolver-rules=${resolverRules.join(",")}`,
      "--no-proxy-server",
      "--disable-quic",
      // Without a GPU, software compositing is faster than an emulated one. WebGL still works.
      "--disable-gpu-compositing",
      "--use-fake-device-for-media-stream",
    ],
  };
}
