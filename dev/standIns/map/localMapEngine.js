// maplibre-gl with a local style, for a browser without a Mapbox token.

import "maplibre-gl/dist/maplibre-gl.css";

import gl from "maplibre-gl";

import { localMapStyle } from "./localMapStyle.js";

export const localMapEngine = {
  gl,
  options: { style: localMapStyle, attributionControl: false },
};
