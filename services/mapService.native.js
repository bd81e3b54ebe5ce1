// Prepares the Mapbox SDK on a phone.

import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";

import { MAP_STYLE_URL } from "../constants/mapLayers.js";
import { appSettings } from "./appSettings.js";

export const mapService = {
  isAvailable: Boolean(appSettings.mapboxToken),

  /** Must resolve before a map mounts: Android crashes when it builds a map view without a token. */
  async loadEngine() {
    await setAccessToken(appSettings.mapboxToken);
    setTelemetryEnabled(false);
    return { styleUrl: MAP_STYLE_URL };
  },
};
