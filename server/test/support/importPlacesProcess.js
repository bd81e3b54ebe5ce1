// Runs `import:places` as a child process.

import { execFile } from "node:child_process";
import path from "node:path";

const SCRIPT_PATH = path.join(
  import.meta.dirname,
  "../../scripts/importPlaces.js",
);

/** Resolves to `{ exitCode, stdout, stderr }`. `environment` must set DATABASE_URL. */
export function runImportPlaces(commandArguments, environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [SCRIPT_PATH, ...commandArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
