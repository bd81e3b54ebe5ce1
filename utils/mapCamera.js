// Web Mercator geometry for a north-up map. A camera is `{ center, zoom }`.
// An area is `{ left, right, top, bottom }`, in pixels from the center of the map.

import { RADIANS_PER_DEGREE } from "./geo.js";
import { clamp } from "./numbers.js";

const TILE_SIZE = 512;
const MAX_LATITUDE = 85;
// Keeps the zoom usable when panels cover nearly all of a short screen.
const MIN_FIT_SIZE = 44;

function getPixelsPerRadian(zoom) {
  return (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
}

function projectPoint({ lat, lng }, zoom) {
  const scale = getPixelsPerRadian(zoom);
  const latRadians =
    clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: scale * lng * RADIANS_PER_DEGREE,
    y: -scale * Math.asinh(Math.tan(latRadians)),
  };
}

function unprojectPixel({ x, y }, zoom) {
  const scale = getPixelsPerRadian(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / scale)) / RADIANS_PER_DEGREE,
    lng: x / scale / RADIANS_PER_DEGREE,
  };
}

/** Returns the `{ x, y }` of `point` in pixels from the center of the map. */
export function getPixelOffset({ center, zoom }, point) {
  const pixel = projectPoint(point, zoom);
  const centerPixel = projectPoint(center, zoom);
  return { x: pixel.x - centerPixel.x, y: pixel.y - centerPixel.y };
}

export function isPointInAreas(camera, point, areas) {
  const { x, y } = getPixelOffset(camera, point);
  return areas.some(
    ({ left, right, top, bottom }) =>
      x >= left && x <= right && y >= top && y <= bottom,
  );
}

/** Returns `camera` after the shortest pan that brings `point` into `area`. */
export function getPannedCamera(camera, point, area) {
  const { zoom } = camera;
  const offset = getPixelOffset(camera, point);
  const pixel = projectPoint(point, zoom);
  const centerPixel = {
    x: pixel.x - clamp(offset.x, area.left, area.right),
    y: pixel.y - clamp(offset.y, area.top, area.bottom),
  };
  return { center: unprojectPixel(centerPixel, zoom), zoom };
}

/** Returns the closest camera, up to `maxZoom`, that shows the points `from` and `to` in `area`. */
export function getFittedCamera({ from, to, area, maxZoom }) {
  const { left, right, top, bottom } = area;
  const span = getPixelOffset({ center: from, zoom: 0 }, to);
  const scale = Math.min(
    Math.max(right - left, MIN_FIT_SIZE) / Math.abs(span.x),
    Math.max(bottom - top, MIN_FIT_SIZE) / Math.abs(span.y),
  );
  const zoom = clamp(Math.log2(scale), 0, maxZoom);
  const fromPixel = projectPoint(from, zoom);
  const toPixel = projectPoint(to, zoom);
  const centerPixel = {
    x: (fromPixel.x + toPixel.x) / 2 - (left + right) / 2,
    y: (fromPixel.y + toPixel.y) / 2 - (top + bottom) / 2,
  };
  return { center: unprojectPixel(centerPixel, zoom), zoom };
}
