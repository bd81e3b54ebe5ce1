// A map style that draws Santa Barbara from bundled GeoJSON, with no tile or glyph server.

import { STREETS } from "../../../server/data/streets.js";
import { palette } from "../../../theme/palette.js";
import { fonts } from "../../../theme/tokens.js";
import { toLngLat } from "../../../utils/mapFeatures.js";
import { AREA_LABELS, FREEWAY, OCEAN, PIERS, SHORELINE } from "./geography.js";

const COLORS = { water: "#BCDCE4", sand: "#F8E3B4", freeway: "#F3D9A0" };

function createSource(type, shapes) {
  const features = shapes.map(({ coordinates, ...properties }) => ({
    type: "Feature",
    properties,
    geometry: { type, coordinates },
  }));
  return { type: "geojson", data: { type: "FeatureCollection", features } };
}

function createLineLayer(source, color, widthAtZoom15) {
  const width = [
    "interpolate",
    ["exponential", 1.6],
    ["zoom"],
    10,
    widthAtZoom15 / 8,
    15,
    widthAtZoom15,
    19,
    widthAtZoom15 * 8,
  ];
  return {
    id: source,
    type: "line",
    source,
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": color, "line-width": width },
  };
}

const LABEL_PAINT = {
  "text-color": palette.muted,
  "text-halo-color": palette.page,
  "text-halo-width": 1.2,
};

export const localMapStyle = {
  version: 8,
  sources: {
    ocean: createSource("Polygon", [{ coordinates: [OCEAN] }]),
    beach: createSource("LineString", [{ coordinates: SHORELINE }]),
    piers: createSource("MultiLineString", [{ coordinates: PIERS }]),
    freeway: createSource("LineString", [{ coordinates: FREEWAY }]),
    streets: createSource(
      "LineString",
      STREETS.map(({ name, isMajor, path }) => ({
        name,
        isMajor,
        coordinates: path.map(toLngLat),
      })),
    ),
    areas: createSource(
      "Point",
      AREA_LABELS.map(([name, ...coordinates]) => ({ name, coordinates })),
    ),
  },
  layers: [
    {
      id: "land",
      type: "background",
      paint: { "background-color": palette.bar },
    },
    createLineLayer("beach", COLORS.sand, 44),
    {
      id: "ocean",
      type: "fill",
      source: "ocean",
      paint: { "fill-color": COLORS.water },
    },
    createLineLayer("piers", palette.page, 7),
    createLineLayer("streets", palette.card, 7),
    createLineLayer("freeway", COLORS.freeway, 13),
    {
      id: "street-names",
      type: "symbol",
      source: "streets",
      minzoom: 12,
      filter: ["any", ["get", "isMajor"], [">=", ["zoom"], 14]],
      layout: {
        "symbol-placement": "line",
        "symbol-sort-key": ["case", ["get", "isMajor"], 0, 1],
        "text-field": ["get", "name"],
        "text-font": [fonts.regular],
        "text-size": 11,
      },
      paint: LABEL_PAINT,
    },
    {
      id: "area-names",
      type: "symbol",
      source: "areas",
      maxzoom: 15,
      layout: {
        "text-field": ["upcase", ["get", "name"]],
        "text-font": [fonts.regular],
        "text-size": 11,
        "text-letter-spacing": 0.12,
      },
      paint: LABEL_PAINT,
    },
  ],
};
