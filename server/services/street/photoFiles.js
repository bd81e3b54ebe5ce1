// Encodes the files that the viewer loads for one street image. sharp writes no metadata to them.

import { rm } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import {
  MAX_STREET_PHOTO_BYTES,
  MAX_STREET_PHOTO_PIXELS,
} from "../../../constants/limits.js";
import { palette } from "../../../theme/palette.js";
import { processImage } from "../imageProcessor.js";
import { callInImageSubprocess } from "../imageSubprocess.js";

export const PHOTO_LIMITS = {
  maxBytes: MAX_STREET_PHOTO_BYTES,
  maxPixels: MAX_STREET_PHOTO_PIXELS,
};

export const FILE_NAMES = {
  preview: "preview.jpg",
  thumbnail: "thumbnail.jpg",
  flat: "full.jpg",
  // Where the Deep Zoom layout puts a single level.
  tile: "tiles_files/0/{column}_{row}.jpeg",
};

const PREVIEW_PIXELS = 1024;
const THUMBNAIL_PIXELS = 320;
const JPEG_OPTIONS = { quality: 80 };
const FIT_INSIDE = { fit: "inside", withoutEnlargement: true };

/** Returns a pipeline for the whole output at `scale`. What a cropped panorama lacks is dark. */
function createScaledPipeline(image, { geometry, placement }, scale) {
  const scaleLength = (pixels) => Math.max(1, Math.round(pixels * scale));
  const width = scaleLength(placement.width);
  const height = scaleLength(placement.height);
  const horizontalMargin = scaleLength(geometry.width) - width;
  const verticalMargin = scaleLength(geometry.height) - height;
  const left = Math.floor(horizontalMargin / 2);
  const top = Math.min(verticalMargin, Math.round(placement.top * scale));
  return image
    .createPipeline()
    .flatten({ background: palette.text })
    .resize(width, height, { fit: "fill" })
    .extend({
      left,
      top,
      right: horizontalMargin - left,
      bottom: verticalMargin - top,
      background: palette.text,
    })
    .jpeg(JPEG_OPTIONS);
}

async function writeTiles(pipeline, { width, columnCount }, directory) {
  await pipeline
    .tile({ size: width / columnCount, layout: "dz", depth: "one" })
    .toFile(path.join(directory, "tiles.dz"));
  // libvips copies the source's EXIF, GPS position included, into vips-properties.xml.
  for (const fileName of ["tiles.dzi", "tiles_files/vips-properties.xml"]) {
    await rm(path.join(directory, fileName), { force: true });
  }
}

/** `image` comes from `processImage`, and `layout` from `photoGeometry.js`. */
export async function writePhotoFiles(image, layout, directory) {
  const { kind, geometry } = layout;
  const fullPipeline = createScaledPipeline(image, layout, 1);
  if (kind === "panorama") {
    await writeTiles(fullPipeline, geometry, directory);
  } else {
    await fullPipeline.toFile(path.join(directory, FILE_NAMES.flat));
  }

  const previewPath = path.join(directory, FILE_NAMES.preview);
  const previewScale = Math.min(
    1,
    PREVIEW_PIXELS / Math.max(geometry.width, geometry.height),
  );
  await createScaledPipeline(image, layout, previewScale).toFile(previewPath);
  await sharp(previewPath)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, FIT_INSIDE)
    .toFile(path.join(directory, FILE_NAMES.thumbnail));
}

export function openAndWritePhotoFiles(buffer, layout, directory) {
  return processImage(buffer, PHOTO_LIMITS, (image) =>
    writePhotoFiles(image, layout, directory),
  );
}

/** `writePhotoFiles` for the server, which must not keep the decoder's memory. */
export function writePhotoFilesInSubprocess({ buffer }, layout, directory) {
  return callInImageSubprocess(
    import.meta.url,
    openAndWritePhotoFiles.name,
    buffer,
    layout,
    directory,
  );
}
