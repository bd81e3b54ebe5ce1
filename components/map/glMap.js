// Builds and drives a mapbox-gl compatible map in a browser.

import { Asset } from "expo-asset";

import {
  CAMERA_DURATION_MS,
  CLUSTER_OPTIONS,
  MAP_LAYERS,
  MAX_MAP_ZOOM,
} from "../../constants/mapLayers.js";
import { PIN_PIXEL_RATIO, pinImages } from "../../theme/pinImages.js";
import {
  createPinCollection,
  resolvePinTap,
  toLngLat,
} from "../../utils/mapFeatures.js";

// Extends a pin to a 44 pt target.
const HIT_SLOP = 8;

const PIN_SOURCE_OPTIONS = {
  cluster: true,
  clusterRadius: CLUSTER_OPTIONS.radius,
  clusterMaxZoom: CLUSTER_OPTIONS.maxZoom,
  maxzoom: CLUSTER_OPTIONS.sourceMaxZoom,
};

export function moveCamera(
  map,
  { center, zoom },
  duration = CAMERA_DURATION_MS,
) {
  // A map that was just hidden still has its fallback size, which would offset the move.
  map.resize();
  map.easeTo({ center: toLngLat(center), zoom, duration });
}

export function createGlMap({ engine, container, label, isInteractive }) {
  const map = new engine.gl.Map({
    ...engine.options,
    container,
    interactive: isInteractive,
    maxZoom: MAX_MAP_ZOOM,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    locale: { "Map.Title": label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

async function loadPinImage([name, assetModule]) {
  const image = new Image();
  image.src = Asset.fromModule(assetModule).uri;
  await image.decode();
  return { name, image };
}

/** Resolves to the pin images once they and the style have loaded. Rejects when either fails. */
export async function waitForMapAssets(map) {
  const styleLoad = new Promise((resolve, reject) => {
    map.once("style.load", resolve);
    map.once("error", ({ error }) => {
      // A listener replaces the library's own logging.
      console.error(error);
      reject(error);
    });
  });
  const [images] = await Promise.all([
    Promise.all(Object.entries(pinImages).map(loadPinImage)),
    styleLoad,
  ]);
  return images;
}

export function addGuideLayers(map, images) {
  images.forEach(({ name, image }) =>
    map.addImage(name, image, { pixelRatio: PIN_PIXEL_RATIO }),
  );
  for (const [source, layers] of Object.entries(MAP_LAYERS)) {
    map.addSource(source, {
      type: "geojson",
      data: createPinCollection([]),
      ...(source === "pins" && PIN_SOURCE_OPTIONS),
    });
    layers.forEach((layer) => map.addLayer({ ...layer, source }));
  }
}

/** GL libraries answer cluster queries through either a callback or a promise. */
function callClusterMethod(source, methodName, ...methodArguments) {
  return new Promise((resolve, reject) => {
    const result = source[methodName](...methodArguments, (error, value) =>
      error ? reject(error) : resolve(value),
    );
    result.then?.(resolve, reject);
  });
}

/** Returns the result of `resolvePinTap`, or null when no pin is under the click. */
export function resolveMapClick(map, { point, lngLat }) {
  const hitBox = [
    [point.x - HIT_SLOP, point.y - HIT_SLOP],
    [point.x + HIT_SLOP, point.y + HIT_SLOP],
  ];
  const features = map.queryRenderedFeatures(hitBox, {
    layers: MAP_LAYERS.pins.map(({ id }) => id),
  });
  if (features.length === 0) {
    return null;
  }
  const source = map.getSource("pins");
  return resolvePinTap({
    point: lngLat,
    features,
    clusters: {
      getExpansionZoom: ({ properties }) =>
        callClusterMethod(
          source,
          "getClusterExpansionZoom",
          properties.cluster_id,
        ),
      getLeaves: ({ properties }) =>
        callClusterMethod(
          source,
          "getClusterLeaves",
          properties.cluster_id,
          properties.point_count,
          0,
        ),
    },
  });
}
