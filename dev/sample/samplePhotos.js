// Stores illustrations through the photo pipeline. An index in the media directory records each
// stored photo's illustration and checksum, so that only new or changed drawings are rendered.

import { createHash } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

import { getMediaUrl } from "../../server/services/mediaUrls.js";
import { createPhotoService } from "../../server/services/photoService.js";
import { getPhotoPath } from "../../utils/photoUrls.js";

const INDEX_FILE_NAME = ".sample-photos.json";

/** `usedUrls` are the photos of the stored entries. `drawIllustration(name)` returns an SVG document. */
export function openSamplePhotos(
  { models, settings },
  { usedUrls, drawIllustration },
) {
  const photoService = createPhotoService({ models, settings });
  const indexPath = path.join(settings.mediaDirectory, INDEX_FILE_NAME);
  const sourcesByPath = existsSync(indexPath)
    ? JSON.parse(readFileSync(indexPath, "utf8"))
    : {};

  function hasFile(photoPath) {
    return existsSync(path.join(settings.mediaDirectory, photoPath));
  }

  // Only photos in use are reused: the server deletes unused ones, and the database may be new.
  const pathsByChecksum = new Map(
    usedUrls
      .map(getPhotoPath)
      .filter((photoPath) => sourcesByPath[photoPath] && hasFile(photoPath))
      .map((photoPath) => [sourcesByPath[photoPath].checksum, photoPath]),
  );

  // Synchronous, because photos that finish together would share the temporary file.
  function recordPhoto(photoPath, source) {
    pathsByChecksum.set(source.checksum, photoPath);
    sourcesByPath[photoPath] = source;
    writeFileSync(`${indexPath}.tmp`, JSON.stringify(sourcesByPath));
    renameSync(`${indexPath}.tmp`, indexPath);
  }

  async function storeIllustration(illustrationName) {
    const svg = drawIllustration(illustrationName);
    const checksum = createHash("sha256").update(svg).digest("hex");
    if (!pathsByChecksum.has(checksum)) {
      const png = await sharp(Buffer.from(svg))
        .removeAlpha()
        .png({ compressionLevel: 1 })
        .toBuffer();
      const { url } = await photoService.storePhoto(png);
      recordPhoto(getPhotoPath(url), { illustrationName, checksum });
    }
    return getMediaUrl(settings, pathsByChecksum.get(checksum));
  }

  function storeIllustrations(illustrationNames) {
    return Promise.all(illustrationNames.map(storeIllustration));
  }

  /**
   * Returns `urls` with each illustration brought up to date; uploads, removals and order are kept.
   * If every file is missing, as in a new clone on an old database, returns `illustrationNames` stored again.
   */
  async function refreshPhotos(urls, illustrationNames) {
    if (urls.length > 0 && !urls.map(getPhotoPath).some(hasFile)) {
      return storeIllustrations(illustrationNames);
    }
    return Promise.all(
      urls.map((url) => {
        const source = sourcesByPath[getPhotoPath(url)];
        return source ? storeIllustration(source.illustrationName) : url;
      }),
    );
  }

  return { storeIllustrations, refreshPhotos };
}
