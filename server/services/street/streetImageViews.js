// Converts street image rows to their API shapes.

import { getMediaUrl } from "../mediaUrls.js";
import { FILE_NAMES } from "./photoFiles.js";
import { getStreetMediaPath } from "./streetMedia.js";

function getFileUrl(settings, id, fileName) {
  return getMediaUrl(settings, `${getStreetMediaPath(id)}/${fileName}`);
}

export function toPublicImage(row, settings) {
  const { id, kind, lat, lng, heading, credit, geometry } = row;
  return {
    id,
    kind,
    lat,
    lng,
    heading,
    capturedAt: row.capturedAt?.toISOString() ?? null,
    credit,
    geometry,
    previewUrl: getFileUrl(settings, id, FILE_NAMES.preview),
    ...(kind === "panorama"
      ? { tileUrlTemplate: getFileUrl(settings, id, FILE_NAMES.tile) }
      : { fullUrl: getFileUrl(settings, id, FILE_NAMES.flat) }),
  };
}

export function toEditorImage(row, settings) {
  return {
    ...toPublicImage(row, settings),
    thumbnailUrl: getFileUrl(settings, row.id, FILE_NAMES.thumbnail),
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
