// Stores listing and event photos, and removes those that nothing uses.

import { randomBytes } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { DAY_MS } from "../../constants/time.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import { callInImageSubprocess } from "./imageSubprocess.js";
import { getMediaUrl } from "./mediaUrls.js";

const ENCODER_URL = new URL("photoEncoder.js", import.meta.url);
const UNUSED_RETENTION_MS = 7 * DAY_MS;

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
      const buffers = await callInImageSubprocess(
        ENCODER_URL,
        "encodePhoto",
        source,
      );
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
