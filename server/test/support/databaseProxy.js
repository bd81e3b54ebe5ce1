// A TCP proxy in front of the test database, for cutting or stalling one client's connections.

import { once } from "node:events";
import { connect, createServer } from "node:net";

import pg from "pg";

/**
 * Returns `{ databaseUrl, setMode, close }`. In mode "forward" it relays; "refuse" cuts every
 * connection, open or new; "stall" keeps connections open and discards their data.
 */
export async function startDatabaseProxy(targetUrl) {
  const { host, port } = new pg.Client(targetUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let mode = "forward";

  function relayData(source, destination) {
    sockets.add(source);
    source.on(
      "data",
      (chunk) => mode === "forward" && destination.write(chunk),
    );
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    if (mode === "refuse") {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(target);
    relayData(clientSocket, databaseSocket);
    relayData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setMode(newMode) {
    mode = newMode;
    if (mode === "refuse") {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  async function close() {
    setMode("refuse");
    await once(server.close(), "close");
  }

  const url = new URL(targetUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", server.address().port);
  return { databaseUrl: url.href, setMode, close };
}
