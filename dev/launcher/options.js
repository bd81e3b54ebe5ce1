// The command-line options of `npm run dev`.

import { parseArgs } from "node:util";

import { StartupError } from "./startupError.js";

const MAX_PORT = 65535;
const OPTIONS = {
  empty: { type: "boolean", default: false },
  fake: { type: "boolean", default: false },
  lan: { type: "boolean", default: false },
  "fail-weather": { type: "boolean", default: false },
  port: { type: "string", default: "4000" },
  "app-port": { type: "string", default: "8081" },
  help: { type: "boolean", default: false },
};

export const USAGE = `Usage: npm run dev -- [options]

  --empty              Use the database paseo_dev_empty, without the sample guide
  --fake               Use an empty in-memory backend, without PostgreSQL
  --lan                Accept connections from phones on this network
  --fail-weather       Make the forecast feed fail
  --port <number>      The server's port (default ${OPTIONS.port.default})
  --app-port <number>  The app's port (default ${OPTIONS["app-port"].default})`;

function readValues(args) {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw new StartupError(`${error.message}\n\n${USAGE}`);
  }
}

function parsePort(values, optionName) {
  const port = Number(values[optionName]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new StartupError(
      `--${optionName} must be an integer from 1 to ${MAX_PORT}, not "${values[optionName]}".`,
    );
  }
  return port;
}

export function parseOptions(args) {
  const values = readValues(args);
  const port = parsePort(values, "port");
  const appPort = parsePort(values, "app-port");
  if (port === appPort) {
    throw new StartupError(
      `--port and --app-port must differ, but both are ${port}.`,
    );
  }
  return {
    isInMemory: values.fake,
    hasSample: !values.fake && !values.empty,
    isLan: values.lan,
    shouldFailWeather: values["fail-weather"],
    shouldPrintUsage: values.help,
    port,
    appPort,
  };
}
