// Derives gazetteer entries from OpenStreetMap features: named places, streets and addresses.

import { getDistanceMeters } from "../../../utils/geo.js";
import { foldText } from "../../../utils/text.js";
import { getAddressId, getStreetId } from "../search/addressText.js";
import { formatAddress } from "./listingFields.js";
import { splitTagValues } from "./subcategories.js";

const STREET_HIGHWAY_PATTERN =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|pedestrian|road)(_link)?$/;
// Keeps an id within PostgreSQL's size limit for an index entry. No real name is near it.
const MAX_ID_LENGTH = 600;

function isStreet({ tags }) {
  return STREET_HIGHWAY_PATTERN.test(tags.highway ?? "");
}

function getPlaceKind(tags) {
  if (tags.natural === "beach") {
    return "beach";
  }
  if (["park", "garden", "nature_reserve"].includes(tags.leisure)) {
    return "park";
  }
  if (["neighbourhood", "quarter", "suburb"].includes(tags.place)) {
    return "neighborhood";
  }
  return tags.historic ? "landmark" : "place";
}

function buildPlaceEntry({ osmRef, tags, point }) {
  return {
    id: osmRef ?? `place/${foldText(tags.name)}/${point.lat},${point.lng}`,
    kind: getPlaceKind(tags),
    name: tags.name,
    address: formatAddress(tags),
    osmRef,
    ...point,
  };
}

/** A building may list several house numbers, on one street or each on its own. */
function buildAddressEntries({ tags, point }) {
  const streetNames = splitTagValues(tags["addr:street"]);
  if (streetNames.length === 0) {
    return [];
  }
  return splitTagValues(tags["addr:housenumber"]).map((houseNumber, index) => {
    const name = streetNames[index] ?? streetNames[0];
    return {
      id: getAddressId(name, houseNumber),
      kind: "address",
      name,
      houseNumber,
      ...point,
    };
  });
}

function buildStreetEntry({ tags, point }) {
  return {
    id: getStreetId(tags.name),
    kind: "street",
    name: tags.name,
    ...point,
  };
}

/** Returns the entry nearest to the mean position, so that a curved street's point stays on it. */
function findCentralEntry(entries) {
  const getMean = (key) =>
    entries.reduce((sum, entry) => sum + entry[key], 0) / entries.length;
  const centroid = { lat: getMean("lat"), lng: getMean("lng") };
  return entries.reduce((nearest, entry) =>
    getDistanceMeters(entry, centroid) < getDistanceMeters(nearest, centroid)
      ? entry
      : nearest,
  );
}

/** Returns one entry per id. Every feature in `features` must have a `point`. */
export function buildGazetteerEntries(features) {
  const entries = [
    ...features
      .filter(({ tags }) => tags.name)
      .map((feature) =>
        isStreet(feature)
          ? buildStreetEntry(feature)
          : buildPlaceEntry(feature),
      ),
    ...features.flatMap(buildAddressEntries),
  ].filter(({ id }) => id.length <= MAX_ID_LENGTH);
  const entriesById = new Map(entries.map(({ id }) => [id, []]));
  for (const entry of entries) {
    entriesById.get(entry.id).push(entry);
  }
  return [...entriesById.values()].map(findCentralEntry);
}
