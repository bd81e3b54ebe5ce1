// Builds the dev entry point for the browser tests.

import { exportApp } from "./exportApp.js";

console.log(`Built ${exportApp("dev", "web")}`);
