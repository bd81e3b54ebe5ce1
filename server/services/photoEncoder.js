// Encodes a photo's full size and card size, upright and without metadata.

import sharp from "sharp";

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "../../constants/limits.js";
import { processImage } from "./imageProcessor.js";

const PHOTO_LIMITS = { maxBytes: MAX_PHOTO_BYTES, maxPixels: MAX_PHOTO_PIXELS };
const FULL_SIZE_PIXELS = 1920;
const CARD_SIZE_PIXELS = 800;
const RESIZE_OPTIONS = { fit: "inside", withoutEnlargement: true };
const WEBP_OPTIONS = { quality: 80, effort: 2 };

async function encodeSizes({ createPipeline }) {
  const { data, info } = await createPipeline()
    .flatten({ background: "white" })
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, RESIZE_OPTIONS)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return Promise.all(
    [FULL_SIZE_PIXELS, CARD_SIZE_PIXELS].map((size) =>
      sharp(data, { raw: { width, height, channels } })
        .resize(size, size, RESIZE_OPTIONS)
        .webp(WEBP_OPTIONS)
        .toBuffer(),
    ),
  );
}

/** Decodes `source`, a file path or a Buffer, once and returns `[fullSizeBuffer, cardSizeBuffer]`. */
export function encodePhoto(source) {
  return processImage(source, PHOTO_LIMITS, encodeSizes);
}
