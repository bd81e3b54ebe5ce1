// Turns one photo into a street image. The import command and the editor's upload both use it.

import { randomUUID, subtle } from "node:crypto";

import { hasCoordinates } from "../../../utils/geo.js";
import { roundHeading } from "../../../utils/streetCamera.js";
import { HttpError } from "../httpError.js";
import { processImage } from "../imageProcessor.js";
import { PHOTO_LIMITS, writePhotoFiles } from "./photoFiles.js";
import { getFlatLayout, getPanoramaLayout } from "./photoGeometry.js";
import { readPhotoMetadata } from "./photoMetadata.js";
import { createStreetMedia } from "./streetMedia.js";

function checkPosition(position) {
  if (position && (position.lat !== 0 || position.lng !== 0)) {
    return;
  }
  const message = position
    ? "This photo's position is 0, 0, which means the camera had no GPS fix."
    : "This photo has no position.";
  throw new HttpError(422, message, { fields: { lat: message } });
}

function buildRow(metadata, layout, fields) {
  checkPosition(metadata.position);
  const photoHeading =
    metadata.heading === null
      ? null
      : roundHeading(metadata.heading + layout.headingOffsetDegrees);
  return {
    ...fields,
    ...metadata.position,
    id: randomUUID(),
    kind: layout.kind,
    geometry: layout.geometry,
    heading: fields.heading ?? photoHeading,
    capturedAt: metadata.capturedAt,
  };
}

/**
 * `source` is a file path or a Buffer. `fields` is `{ status, credit, isUneditedImport, lat?, lng?, heading? }`.
 * Returns `{ outcome, row }`. The outcome is "created", "duplicate" or, for an import of a photo that an
 * editor deleted, "deleted" with no row. Throws an HttpError when the photo is at fault.
 */
export function ingestStreetPhoto(
  { models, settings },
  source,
  fields,
  encodeFiles = writePhotoFiles,
) {
  const { streetImages } = models;
  const media = createStreetMedia({ models, settings });
  const positionOverride = hasCoordinates(fields)
    ? { lat: fields.lat, lng: fields.lng }
    : null;

  return processImage(source, PHOTO_LIMITS, async (image) => {
    const digest = await subtle.digest("SHA-256", image.buffer);
    const contentHash = Buffer.from(digest).toString("hex");
    const metadata = await readPhotoMetadata(image.buffer, positionOverride);
    const layout = metadata.panorama
      ? getPanoramaLayout(image, metadata.panorama)
      : getFlatLayout(image, metadata.focalLengthMillimeters);
    const writeFiles = (directory) => encodeFiles(image, layout, directory);

    const existingRow = await streetImages.findByContentHash(contentHash);
    if (existingRow) {
      await media.restoreMissingFiles(existingRow, writeFiles);
      return { outcome: "duplicate", row: existingRow };
    }
    if (
      fields.isUneditedImport &&
      (await streetImages.hasTombstone(contentHash))
    ) {
      return { outcome: "deleted" };
    }

    const row = buildRow(metadata, layout, { ...fields, contentHash });
    try {
      return {
        outcome: "created",
        row: await media.insertImage(row, writeFiles),
      };
    } catch (error) {
      // Another process may have stored the same photo in the meantime.
      const concurrentRow = await streetImages.findByContentHash(contentHash);
      if (!concurrentRow) {
        throw error;
      }
      return { outcome: "duplicate", row: concurrentRow };
    }
  });
}
