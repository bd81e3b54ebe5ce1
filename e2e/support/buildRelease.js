// Exports the release entry point for every platform, with source maps that list each bundle's modules.

import { exportApp } from "./exportApp.js";

for (const platform of ["web", "ios", "android"]) {
  console.log(
    `Built ${exportApp("release", platform, ["--source-maps", "--no-bytecode"])}`,
  );
}
