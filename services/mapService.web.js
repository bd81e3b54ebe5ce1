// Loads mapbox-gl when a map is first shown in a browser.

import { appSettings } from "./appSettings.js";

export const mapService = {
  isAvailable: Boolean(appSettings.mapboxToken),

  /** Returns `{ gl, options }`: the GL library and its Map constructor options. */
  async loadEngine() {
    return (await import("./mapboxEngine.js")).mapboxEngine;
  },
};
