// Converts guide data to the GeoJSON that the map draws, and interprets taps on it.

import { MAX_MAP_ZOOM } from "../constants/mapLayers.js";
import { getDistanceMeters, hasCoordinates } from "./geo.js";

export function toLngLat({ lat, lng }) {
  return [lng, lat];
}

export function fromLngLat([lng, lat]) {
  return { lat, lng };
}

function createPointFeature(point, properties) {
  return {
    type: "Feature",
    properties,
    geometry: { type: "Point", coordinates: toLngLat(point) },
  };
}

/** Each pin is `{ id, category, lat, lng }`. Pins without coordinates are left out. */
export function createPinCollection(pins) {
  return {
    type: "FeatureCollection",
    features: pins.filter(hasCoordinates).map((pin) =>
      createPointFeature(pin, {
        id: pin.id,
        category: pin.category ?? "accent",
      }),
    ),
  };
}

export function createRouteCollection(origin, routePoints) {
  const features = [];
  if (origin) {
    features.push(
      createPointFeature(origin, { role: "origin", mode: origin.mode }),
    );
  }
  if (routePoints) {
    features.push({
      type: "Feature",
      properties: { role: "line" },
      geometry: { type: "LineString", coordinates: routePoints.map(toLngLat) },
    });
  }
  return { type: "FeatureCollection", features };
}

/**
 * Decides what a tap at `point` on `features` does. Returns `{ camera }` to zoom into a cluster
 * that can be separated, otherwise `{ ids }` of the pin or of every pin in the cluster.
 * `clusters` provides the platform's `getExpansionZoom(feature)` and `getLeaves(feature)`.
 */
export async function resolvePinTap({ point, features, clusters }) {
  const getTapDistance = (feature) =>
    getDistanceMeters(point, fromLngLat(feature.geometry.coordinates));
  const [feature] = [...features].sort(
    (first, second) => getTapDistance(first) - getTapDistance(second),
  );
  if (!feature.properties.point_count) {
    return { ids: [feature.properties.id] };
  }
  const zoom = await clusters.getExpansionZoom(feature);
  if (zoom <= MAX_MAP_ZOOM) {
    return {
      camera: { center: fromLngLat(feature.geometry.coordinates), zoom },
    };
  }
  const leaves = await clusters.getLeaves(feature);
  return { ids: leaves.map((leaf) => leaf.properties.id) };
}
