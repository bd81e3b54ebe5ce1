// Reads an OpenStreetMap export from disk.

import { readFile, stat } from "node:fs/promises";

import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";

import {
  BYTES_PER_MB,
  MAX_IMPORT_FILE_BYTES,
} from "../../../constants/limits.js";
import { GEOJSON_SCHEMA, OVERPASS_SCHEMA } from "./osmDocument.js";
import { readGeoJsonFeatures, readOverpassFeatures } from "./osmFeatures.js";

function parseJson(bytes) {
  try {
    return JSON.parse(
      new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(
        bytes,
      ),
    );
  } catch (cause) {
    throw new Error(
      `The file is not complete JSON in UTF-8 (${cause.message}). Export it again as GeoJSON or Overpass JSON.`,
      { cause },
    );
  }
}

function validateDocument(schema, document) {
  const { data, error } = schema.safeParse(document);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(
      `The file is not a GeoJSON FeatureCollection or Overpass JSON (${path.join(".") || "top level"}: ${message}).`,
    );
  }
  return data;
}

/** Returns the features of the file at `filePath`. Throws if it is oversized, malformed or incomplete. */
export async function readExportFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_IMPORT_FILE_BYTES) {
    throw new Error(
      `The file is over the limit of ${MAX_IMPORT_FILE_BYTES / BYTES_PER_MB} MB. Export a smaller area.`,
    );
  }
  const document = parseJson(await readFile(filePath));
  if (!document?.elements) {
    return readGeoJsonFeatures(
      validateDocument(GEOJSON_SCHEMA, document).features,
    );
  }
  const { elements, remark } = validateDocument(OVERPASS_SCHEMA, document);
  if (remark) {
    throw new Error(`The export is incomplete. Overpass reported: ${remark}`);
  }
  return readOverpassFeatures(elements);
}
