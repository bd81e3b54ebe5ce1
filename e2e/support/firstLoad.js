// Measures what a browser downloads from the app's origin to show Home.

import { gzipSync } from "node:zlib";

import { APP_ORIGIN } from "./addresses.js";

export const MAX_FIRST_LOAD_BYTES = 700_000;

/** Returns the gzipped size of the page, scripts, styles, fonts and images. */
export async function measureFirstLoadBytes(page) {
  const pendingBodies = [];
  page.on("response", (response) => {
    if (response.url().startsWith(APP_ORIGIN)) {
      pendingBodies.push(response.body());
    }
  });
  await page.goto("/", { waitUntil: "networkidle" });
  await page.getByRole("tab", { name: "Home" }).waitFor();
  const bodies = await Promise.all(pendingBodies);
  return bodies.reduce((total, body) => total + gzipSync(body).length, 0);
}
