// Reads GeoJSON and Overpass JSON into features of one shape: `{ osmRef, tags, point }`.
// `osmRef` and `point` are null where the source has no valid value.

import { z } from "zod";

import {
  LATITUDE_SCHEMA,
  LONGITUDE_SCHEMA,
} from "../../../utils/fieldSchemas.js";
import { parseOsmRef } from "../../../utils/osmRef.js";

const OSM_TYPES_BY_INITIAL = { n: "node", w: "way", r: "relation" };
const COORDINATE_DECIMALS = 7;
const VERTICES_SCHEMA = z
  .array(z.object({ lat: LATITUDE_SCHEMA, lng: LONGITUDE_SCHEMA }))
  .min(1);

function getMidrange(values) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return Number(((minimum + maximum) / 2).toFixed(COORDINATE_DECIMALS));
}

/** Returns a line's middle vertex, which lies on it, or the center of any other shape's bounding box. */
function getRepresentativePoint(sourceVertices, isLine) {
  const { data: vertices } = VERTICES_SCHEMA.safeParse(sourceVertices);
  if (!vertices) {
    return null;
  }
  if (isLine) {
    return vertices[Math.floor(vertices.length / 2)];
  }
  return {
    lat: getMidrange(vertices.map((vertex) => vertex.lat)),
    lng: getMidrange(vertices.map((vertex) => vertex.lng)),
  };
}

/** Keeps non-empty values as text. GIS tools write null for absent tags and numbers for house numbers. */
function normalizeTags(properties) {
  return Object.fromEntries(
    Object.entries(properties ?? {})
      .filter(([, value]) => ["string", "number"].includes(typeof value))
      .map(([key, value]) => [
        key,
        String(value)
          .toWellFormed()
          .replace(/[\p{Cc}\s]+/gu, " ")
          .trim()
          .normalize(),
      ])
      .filter(([, value]) => value !== ""),
  );
}

/** Expands osmium's "n1", "w1" and "r1". Its area "a<id>" is way id / 2 if even, else relation (id - 1) / 2. */
function expandShortId(text) {
  const [, initial, id] = /^([nwra])(\d+)$/.exec(text) ?? [];
  if (initial === "a") {
    return `${id % 2 === 0 ? "way" : "relation"}/${Math.floor(id / 2)}`;
  }
  return initial ? `${OSM_TYPES_BY_INITIAL[initial]}/${id}` : text;
}

/** Reads the id as overpass-turbo, osmtogeojson, osmium or QuickOSM writes it. */
function getGeoJsonOsmRef(featureId, properties) {
  const candidates = [
    featureId,
    properties["@id"],
    properties.id,
    `${properties["@type"]}/${properties["@id"]}`,
    `${properties.osm_type}/${properties.osm_id}`,
  ];
  const osmRefs = candidates
    .filter((candidate) => typeof candidate === "string")
    .map(expandShortId)
    .map(parseOsmRef);
  return osmRefs.find(Boolean) ?? null;
}

function listGeoJsonVertices(coordinates) {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(listGeoJsonVertices)
    : [{ lat: coordinates[1], lng: coordinates[0] }];
}

export function readGeoJsonFeatures(features) {
  return features.map(({ id, properties, geometry }) => {
    const isLine = ["LineString", "MultiLineString"].includes(geometry?.type);
    const tags = normalizeTags({
      // Geofabrik's road extracts hold the `highway` tag in `fclass`.
      highway: isLine && properties?.oneway ? properties.fclass : null,
      ...(properties?.tags ?? properties),
    });
    return {
      osmRef: getGeoJsonOsmRef(id, properties ?? {}),
      tags,
      point: getRepresentativePoint(
        listGeoJsonVertices(geometry?.coordinates),
        isLine,
      ),
    };
  });
}

/** Returns `{ lat, lon }` positions from `out center`, `out geom`, `out bb` or recursed nodes. */
function listOverpassPositions(element, elementsByRef) {
  const { type, center, geometry, bounds, nodes, members } = element;
  if (type === "node") {
    return [element];
  }
  if (center || geometry) {
    return geometry?.filter(Boolean) ?? [center];
  }
  if (bounds) {
    return [
      { lat: bounds.minlat, lon: bounds.minlon },
      { lat: bounds.maxlat, lon: bounds.maxlon },
    ];
  }
  const childRefs =
    nodes?.map((id) => `node/${id}`) ??
    members?.map((member) => `${member.type}/${member.ref}`) ??
    [];
  return childRefs
    .map((childRef) => elementsByRef.get(childRef))
    .filter((child) => child && child.type !== "relation")
    .flatMap((child) => listOverpassPositions(child, elementsByRef));
}

export function readOverpassFeatures(elements) {
  const elementsByRef = new Map(
    elements.map((element) => [`${element.type}/${element.id}`, element]),
  );
  return elements.map((element) => {
    const tags = normalizeTags(element.tags);
    const vertices = listOverpassPositions(element, elementsByRef).map(
      ({ lat, lon }) => ({ lat, lng: lon }),
    );
    return {
      osmRef: parseOsmRef(`${element.type}/${element.id}`),
      tags,
      point: getRepresentativePoint(
        vertices,
        "highway" in tags && vertices.length > 2,
      ),
    };
  });
}
