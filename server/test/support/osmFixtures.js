// Invented OpenStreetMap features, and an import of them that needs no file.

import { CITY_CENTER } from "../../../constants/city.js";
import { planImport } from "../../services/osm/importPlan.js";
import { applyImportPlan } from "../../services/osm/placeImport.js";

export function buildFeature(osmRef, tags, point = CITY_CENTER) {
  return { osmRef, tags, point };
}

/** Returns `features` as overpass-turbo exports them. */
export function buildGeoJson(features) {
  return {
    type: "FeatureCollection",
    features: features.map(({ osmRef, tags, point }) => ({
      type: "Feature",
      id: osmRef,
      properties: { "@id": osmRef, ...tags },
      geometry: { type: "Point", coordinates: [point.lng, point.lat] },
    })),
  };
}

export function importFeatures(backend, features, options = {}) {
  return applyImportPlan(backend, planImport(features), options);
}
