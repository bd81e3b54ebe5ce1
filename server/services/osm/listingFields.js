// Maps an OpenStreetMap feature's tags to listing fields, for `GET /import` and `import:places`.

import { capitalizeFirst } from "../../../utils/text.js";
import { parseOpeningHours } from "./openingHours.js";
import { classifyTags, splitTagValues } from "./subcategories.js";

// [amenity, tag key, tag values]
const AMENITY_TAGS = [
  ["Wi-Fi", "internet_access", ["wlan", "wifi"]],
  [
    "Outdoor seating",
    "outdoor_seating",
    ["yes", "only", "patio", "sidewalk", "terrace"],
  ],
  ["Wheelchair accessible", "wheelchair", ["yes", "designated"]],
  ["Takeout", "takeaway", ["yes", "only"]],
  ["Delivery", "delivery", ["yes", "only"]],
  ["Drive-through", "drive_through", ["yes"]],
  ["Reservations", "reservation", ["yes", "recommended", "required"]],
  ["Vegetarian options", "diet:vegetarian", ["yes", "only"]],
  ["Vegan options", "diet:vegan", ["yes", "only"]],
  ["Gluten-free options", "diet:gluten_free", ["yes", "only"]],
  ["Live music", "live_music", ["yes"]],
  ["Dog friendly", "dog", ["yes", "leashed", "unleashed"]],
  ["Pool", "swimming_pool", ["yes", "indoor", "outdoor"]],
  ["Air conditioning", "air_conditioning", ["yes"]],
  ["Restrooms", "toilets", ["yes"]],
  ["Free admission", "fee", ["no"]],
];

function getAmenities(tags) {
  return AMENITY_TAGS.filter(([, key, values]) =>
    values.includes(tags[key]),
  ).map(([amenity]) => amenity);
}

function getDescription(tags) {
  const cuisines = splitTagValues(tags.cuisine).map((cuisine) =>
    capitalizeFirst(cuisine.replaceAll("_", " ")),
  );
  const cuisineLine = cuisines.length > 0 && `Cuisine: ${cuisines.join(", ")}`;
  return [tags.description, cuisineLine].filter(Boolean).join("\n\n") || null;
}

function getContactValue(tags, key, separatorPattern) {
  const value = tags[key] ?? tags[`contact:${key}`];
  return value?.split(separatorPattern)[0].trim() || null;
}

/** Returns "12 State Street #B", or null without a street. */
export function formatAddress(tags) {
  const [streetName] = splitTagValues(tags["addr:street"]);
  if (!streetName) {
    return null;
  }
  const [houseNumber] = splitTagValues(tags["addr:housenumber"]);
  const unit = tags["addr:unit"]?.replace(/^(#|suite |ste |unit )?/i, "#");
  return [houseNumber, streetName, unit].filter(Boolean).join(" ");
}

/** Returns `{ fields, warnings }`. A field that the tags do not give is null. */
export function mapListingFields({ osmRef, tags, point }) {
  const parsedHours = tags.opening_hours
    ? parseOpeningHours(tags.opening_hours)
    : null;
  const warnings =
    tags.opening_hours && !parsedHours
      ? [
          `Hours were left out: “${tags.opening_hours}” does not give clear times for a regular week.`,
        ]
      : [];
  const fields = {
    osmRef,
    name: tags.name ?? null,
    ...classifyTags(tags),
    description: getDescription(tags),
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    address: formatAddress(tags),
    phone: getContactValue(tags, "phone", /[;,]/),
    // A URL may contain a semicolon of its own.
    website: getContactValue(tags, "website", /;(?=\s|https?:|www\.)/),
    hours: parsedHours?.hours ?? null,
    hoursNote: parsedHours?.hoursNote ?? null,
    amenities: getAmenities(tags),
  };
  return { fields, warnings };
}
