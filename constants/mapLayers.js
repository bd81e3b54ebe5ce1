// The map's sources and layers in Mapbox style-spec form, shared by the phone and browser maps.

import { palette } from "../theme/palette.js";

export const MAP_STYLE_URL = "mapbox://styles/mapbox/streets-v12";
export const MAX_MAP_ZOOM = 19;
export const DISTRICT_ZOOM = 14;
export const STREET_ZOOM = 15;
export const MAX_ROUTE_ZOOM = 17;
export const CAMERA_DURATION_MS = 500;

// Clustering stays on at the deepest zoom, so pins on one coordinate always show their count.
export const CLUSTER_OPTIONS = {
  radius: 44,
  maxZoom: MAX_MAP_ZOOM,
  sourceMaxZoom: MAX_MAP_ZOOM + 1,
};

const IS_CLUSTER = ["has", "point_count"];

function hasRole(role) {
  return ["==", ["get", "role"], role];
}

function getPinLayout(scale) {
  return {
    "icon-image": ["concat", "pin-", ["get", "category"]],
    "icon-size": scale,
    "icon-allow-overlap": true,
  };
}

const ORIGIN_COLOR = [
  "match",
  ["get", "mode"],
  "device",
  palette.devicePosition,
  palette.highlight,
];

// Sources in drawing order: `route` (line and origin), clustered `pins`, then the `selection`.
export const MAP_LAYERS = {
  route: [
    {
      id: "route-line",
      type: "line",
      filter: hasRole("line"),
      layout: { "line-cap": "round" },
      paint: {
        "line-color": palette.accent,
        "line-width": 4,
        "line-dasharray": [0.6, 1.8],
      },
    },
    {
      id: "origin-halo",
      type: "circle",
      filter: hasRole("origin"),
      paint: {
        "circle-color": ORIGIN_COLOR,
        "circle-radius": 28,
        "circle-opacity": 0.3,
      },
    },
    {
      id: "origin-dot",
      type: "circle",
      filter: hasRole("origin"),
      paint: {
        "circle-color": ORIGIN_COLOR,
        "circle-radius": 8,
        "circle-stroke-width": 3,
        "circle-stroke-color": palette.card,
      },
    },
  ],
  pins: [
    {
      id: "cluster-disc",
      type: "circle",
      filter: IS_CLUSTER,
      paint: {
        "circle-color": palette.accent,
        "circle-radius": ["step", ["get", "point_count"], 15, 10, 18, 100, 21],
        "circle-stroke-width": 2,
        "circle-stroke-color": palette.card,
      },
    },
    {
      id: "cluster-count",
      type: "symbol",
      filter: IS_CLUSTER,
      layout: {
        "text-field": ["to-string", ["get", "point_count_abbreviated"]],
        "text-font": ["Open Sans Bold", "Arial Unicode MS Bold"],
        "text-size": 13,
        "text-allow-overlap": true,
      },
      paint: { "text-color": palette.onAccent },
    },
    {
      id: "pin",
      type: "symbol",
      filter: ["!", IS_CLUSTER],
      layout: getPinLayout(0.72),
    },
  ],
  selection: [{ id: "selected-pin", type: "symbol", layout: getPinLayout(1) }],
};
