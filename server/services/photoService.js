// Stores listing and event photos, upright and without metadata, and removes those that nothing uses.

import { randomBytes } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "../../constants/limits.js";
import { DAY_MS } from "../../constants/time.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import { processImage } from "./imageProcessor.js";
import { getMediaUrl } from "./mediaUrls.js";

const PHOTO_LIMITS = { maxBytes: MAX_PHOTO_BYTES, maxPixels: MAX_PHOTO_PIXELS };
const FULL_SIZE_PIXELS = 1920;
const CARD_SIZE_PIXELS = 800;
const RESIZE_OPTIONS = { fit: "inside", withoutEnlargement: true };
const WEBP_OPTIONS = { quality: 80, effort: 2 };
const UNUSED_RETENTION_MS = 7 * DAY_MS;

/** Decodes the image once and returns `[fullSizeBuffer, cardSizeBuffer]`. */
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

export function createPhotoService({ models, settings }) {
  function getFilePaths(photoPath) {
    return [photoPath, getCardPhotoUrl(photoPath)].map((mediaPath) =>
      path.join(settings.mediaDirectory, mediaPath),
    );
  }

  async function removeFiles(photoPath) {
    for (const filePath of getFilePaths(photoPath)) {
      await rm(filePath, { force: true });
    }
  }

  async function writeFiles(photoPath, [fullSizeBuffer, cardSizeBuffer]) {
    const [fullSizePath, cardSizePath] = getFilePaths(photoPath);
    await mkdir(path.dirname(fullSizePath), { recursive: true });
    try {
      await writeFile(fullSizePath, fullSizeBuffer, { flush: true });
      await writeFile(cardSizePath, cardSizeBuffer, { flush: true });
    } catch (error) {
      await removeFiles(photoPath);
      throw error;
    }
  }

  return {
    /** `source` is a file path or a Buffer. Returns `{ url }` of the full size. */
    async storePhoto(source) {
      const buffers = await processImage(source, PHOTO_LIMITS, encodeSizes);
      const photoPath = `photos/${randomBytes(16).toString("hex")}.webp`;
      // The row comes first, so files left by a crash are removed like any other unused photo.
      await models.photos.insertPhoto(photoPath);
      await writeFiles(photoPath, buffers);
      return { url: getMediaUrl(settings, photoPath) };
    },

    /** Removes the photos that no entry has used in the seven days before `nowMs`, and returns their count. */
    async removeUnusedPhotos(nowMs) {
      const cutoff = new Date(nowMs - UNUSED_RETENTION_MS);
      const photoPaths = await models.photos.deleteUnusedPhotos(cutoff);
      for (const photoPath of photoPaths) {
        await removeFiles(photoPath);
      }
      return photoPaths.length;
    },
  };
}
