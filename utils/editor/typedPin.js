// Converts a map pin to and from the text of the latitude and longitude inputs.

import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from "../fieldSchemas.js";

// About 10 cm.
const COORDINATE_DECIMALS = 6;
const COORDINATE_PAIR_PATTERN = /^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\s*$/;

function formatCoordinate(degrees) {
  return String(Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

export function formatPin({ lat, lng }) {
  return { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
}

/** Returns `{ lat, lng }` as numbers, or null unless both texts are valid. */
export function parsePin(texts) {
  const lat = LATITUDE_SCHEMA.safeParse(texts.lat);
  const lng = LONGITUDE_SCHEMA.safeParse(texts.lng);
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}

/** Splits a pasted "34.42, -119.69" into both texts. Returns null for any other edit, such as a keystroke. */
export function splitPastedPin(text, previousText) {
  const match = COORDINATE_PAIR_PATTERN.exec(text);
  const isKeystroke = text.slice(0, -1) === previousText;
  return match && !isKeystroke ? { lat: match[1], lng: match[2] } : null;
}

/** Whether a looked-up `place` may set the pin. A street's point is anywhere along it. */
export function isExactPlace({ isApproximate, kind }) {
  return !isApproximate && kind !== "street";
}
