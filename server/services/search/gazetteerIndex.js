// Indexes the bundled gazetteer, and adds imported places, streets and addresses as they arrive.

import { LANDMARKS } from "../../data/landmarks.js";
import { STREETS } from "../../data/streets.js";
import { getAddressId, getStreetId } from "./addressText.js";
import { applyInBatches, coalesceRefreshes } from "./indexRefresh.js";
import { createSearchIndex } from "./searchIndex.js";

/** Returns the approximate position of `houseNumber` on a bundled `path`, or null outside its range. */
function interpolateHouseNumber(path, houseNumber) {
  const vertices = path.filter((vertex) => vertex.houseNumber !== undefined);
  const endIndex = vertices.findIndex(
    (vertex, index) => index > 0 && houseNumber <= vertex.houseNumber,
  );
  if (endIndex < 0 || houseNumber < vertices[0].houseNumber) {
    return null;
  }
  const [start, end] = vertices.slice(endIndex - 1);
  const fraction =
    (houseNumber - start.houseNumber) / (end.houseNumber - start.houseNumber);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

function describeEntry({ name, aliases }) {
  return { name, aliases };
}

export function createGazetteerIndex(gazetteerModel) {
  const placeIndex = createSearchIndex(describeEntry);
  const streetIndex = createSearchIndex(describeEntry);
  // House numbers never match fuzzily, so addresses need no search index.
  const addressesById = new Map();
  const pathsByStreetId = new Map();
  let latestRevision = 0;

  for (const landmark of LANDMARKS) {
    placeIndex.upsertEntry({
      ...landmark,
      id: `landmark/${landmark.name}`,
      isApproximate: true,
    });
  }
  for (const { name, path } of STREETS) {
    addApproximateStreet({ name, ...path[Math.floor(path.length / 2)] });
    pathsByStreetId.set(getStreetId(name), path);
  }

  function addApproximateStreet({ name, lat, lng }) {
    const id = getStreetId(name);
    if (!streetIndex.getEntry(id)) {
      streetIndex.upsertEntry({
        id,
        kind: "street",
        name,
        lat,
        lng,
        isApproximate: true,
      });
    }
  }

  function addImportedEntry(row) {
    const entry = { ...row, isApproximate: row.kind === "neighborhood" };
    if (entry.kind === "address") {
      addressesById.set(entry.id, entry);
      addApproximateStreet(entry);
    } else {
      (entry.kind === "street" ? streetIndex : placeIndex).upsertEntry(entry);
    }
  }

  return {
    findPlaceHits: placeIndex.findHits,
    findStreetHits: streetIndex.findHits,

    /** Returns the imported address, else an approximate one, else null. */
    locateAddress(street, houseNumber) {
      const name = `${houseNumber} ${street.name}`;
      const importedAddress = addressesById.get(
        getAddressId(street.name, houseNumber),
      );
      if (importedAddress) {
        return { ...importedAddress, name };
      }
      const point = interpolateHouseNumber(
        pathsByStreetId.get(street.id) ?? [],
        Number.parseInt(houseNumber, 10),
      );
      return point && { ...point, kind: "address", name, isApproximate: true };
    },

    refreshEntries: coalesceRefreshes(async () => {
      const rows = await gazetteerModel.listEntriesAfter(latestRevision);
      await applyInBatches(rows, addImportedEntry);
      latestRevision = rows.at(-1)?.revision ?? latestRevision;
    }),
  };
}
