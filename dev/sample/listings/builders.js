// Expands the short sample definitions into listing inputs.

import { WEEKDAY_KEYS } from "../../../constants/content.js";
import { foldText } from "../../../utils/text.js";
import { getSampleId } from "../sampleIds.js";

export const CLOSED = "";

function parseSpans(spansText) {
  if (spansText === CLOSED) {
    return [];
  }
  return spansText.split(", ").map((spanText) => {
    const [open, close] = spanText.split("-");
    return { open, close };
  });
}

/** Spans are written as "11:00-14:00, 17:00-22:00". `spansByWeekday` overrides single days. */
export function buildHours(dailySpans, spansByWeekday = {}) {
  return Object.fromEntries(
    WEEKDAY_KEYS.map((weekday) => [
      weekday,
      parseSpans(spansByWeekday[weekday] ?? dailySpans),
    ]),
  );
}

export const ALWAYS_OPEN = buildHours("00:00-24:00");

/** `illustrations` are "scene/lighting" names, which the loader renders and stores as `photos`. */
export function buildListing({ serialNumber, coordinates, ...fields }) {
  const [lat, lng] = coordinates ?? [null, null];
  return {
    id: getSampleId("listings", serialNumber),
    description: null,
    lat,
    lng,
    address: null,
    phone: null,
    website: null,
    hours: null,
    hoursNote: null,
    priceLevel: null,
    amenities: [],
    illustrations: [],
    osmRef: null,
    status: "published",
    ...fields,
  };
}

/** Adds a phone number and a website from the ranges that are reserved for fiction. */
export function buildBusiness(definition) {
  const lineNumber = String(definition.serialNumber).padStart(2, "0");
  const hostLabel = foldText(definition.name).replace(/[^a-z0-9]/g, "");
  return buildListing({
    phone: `(805) 555-01${lineNumber}`,
    website: `https://${hostLabel}.example/`,
    ...definition,
  });
}
