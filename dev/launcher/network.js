// Chooses the addresses to listen on, and opens ports.

import { once } from "node:events";
import { createServer } from "node:http";
import { networkInterfaces } from "node:os";

import { StartupError } from "./startupError.js";

export const LOOPBACK_ADDRESS = "127.0.0.1";
export const LOOPBACK_HOSTNAMES = ["localhost", LOOPBACK_ADDRESS];

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) {
    throw new StartupError(
      "This computer has no network address: connect it to the phone's network, or run without --lan.",
    );
  }
  return lanInterface.address;
}

/** On a computer with several networks, Expo's REACT_NATIVE_PACKAGER_HOSTNAME chooses the address for `isLan`. */
export function resolveNetwork({ isLan, port, appPort }) {
  const hostname = isLan
    ? process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress()
    : "localhost";
  const appHostnames = new Set([...LOOPBACK_HOSTNAMES, hostname]);
  return {
    isLan,
    bindAddress: isLan ? "0.0.0.0" : LOOPBACK_ADDRESS,
    hostname,
    port,
    appPort,
    apiUrl: `http://${hostname}:${port}`,
    webOrigins: [...appHostnames].map((name) => `http://${name}:${appPort}`),
  };
}

/** Returns a listening HTTP server that has no request handler yet. `optionName` is the option that sets `port`. */
export async function openPort(bindAddress, port, optionName) {
  const server = createServer().listen(port, bindAddress);
  try {
    await once(server, "listening");
  } catch (error) {
    throw new StartupError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use: stop the program that holds it, or run \`npm run dev -- ${optionName} <number>\`.`
        : `Port ${port} cannot be opened (${error.code}): run \`npm run dev -- ${optionName} <number>\`.`,
    );
  }
  return server;
}

export async function closePort(server) {
  server.close().closeAllConnections();
  await once(server, "close");
}
