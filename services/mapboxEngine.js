// mapbox-gl and its options, in a module of their own so that they load on demand.

import "mapbox-gl/dist/mapbox-gl.css";

import gl from "mapbox-gl";

import { MAP_STYLE_URL } from "../constants/mapLayers.js";
import { appSettings } from "./appSettings.js";

export const mapboxEngine = {
  gl,
  options: {
    accessToken: appSettings.mapboxToken,
    style: MAP_STYLE_URL,
    projection: "mercator",
    performanceMetricsCollection: false,
  },
};
