// Opens untrusted images: checks their type and size, and runs one decoding job at a time.

import { once } from "node:events";
import { readFile, stat } from "node:fs/promises";
import { Worker } from "node:worker_threads";

import { fileTypeFromBuffer } from "file-type";
import pLimit from "p-limit";
import sharp from "sharp";

import { BYTES_PER_MB } from "../../constants/limits.js";
import { HttpError } from "./httpError.js";

const SHARP_EXTENSIONS = ["jpg", "png", "apng", "webp"];
const HEIC_WORKER_URL = new URL("heicWorker.js", import.meta.url);

// A decoded photo takes hundreds of megabytes and is never read twice.
const limitJobs = pLimit(1);
sharp.cache(false);

export function createFileTooLargeError(maxBytes) {
  return new HttpError(
    413,
    `This photo is too large. The limit is ${maxBytes / BYTES_PER_MB} MB.`,
  );
}

function throwDamagedImageError() {
  throw new HttpError(
    422,
    "This photo is damaged or incomplete. Try another copy of it.",
  );
}

async function readSource(source, maxBytes) {
  const isFilePath = typeof source === "string";
  const byteCount = isFilePath ? (await stat(source)).size : source.length;
  if (byteCount > maxBytes) {
    throw createFileTooLargeError(maxBytes);
  }
  return isFilePath ? readFile(source) : source;
}

// Prebuilt sharp reads a HEIC header but has no decoder for its pixels.
async function decodeHeicInWorker(buffer) {
  // The decoder prints its complaints; `stdout` keeps them out of the server's log.
  const worker = new Worker(HEIC_WORKER_URL, {
    workerData: buffer,
    stdout: true,
  });
  try {
    const [image] = await once(worker, "message");
    return image;
  } finally {
    await worker.terminate();
  }
}

async function openImage(buffer, maxPixels) {
  const extension = (await fileTypeFromBuffer(buffer))?.ext;
  if (extension !== "heic" && !SHARP_EXTENSIONS.includes(extension)) {
    throw new HttpError(415, "Choose a JPEG, PNG, WebP or HEIC photo.");
  }
  // The default, `failOn: "warning"`, refuses the slightly irregular JPEGs that some phones write.
  const options = {
    autoOrient: true,
    failOn: "error",
    limitInputPixels: false,
  };
  const metadata = await sharp(buffer, options)
    .metadata()
    .catch(throwDamagedImageError);
  if (metadata.width * metadata.height > maxPixels) {
    throw new HttpError(
      413,
      `This photo is too large. The limit is ${maxPixels / 1_000_000} megapixels.`,
    );
  }
  if (extension !== "heic") {
    return {
      ...metadata.autoOrient,
      createPipeline: () => sharp(buffer, options),
    };
  }
  const { width, height, data } = await decodeHeicInWorker(buffer).catch(
    throwDamagedImageError,
  );
  const raw = { width, height, channels: 4 };
  return {
    width,
    height,
    createPipeline: () => sharp(data, { ...options, raw }),
  };
}

/**
 * Opens `source`, a file path or a Buffer, and returns `await job({ buffer, width, height, createPipeline })`.
 * The size is the upright one, and `createPipeline()` returns a new, upright sharp instance.
 * Throws 413, 415 or 422 when the image is at fault.
 */
export function processImage(source, { maxBytes, maxPixels }, job) {
  return limitJobs(async () => {
    const buffer = await readSource(source, maxBytes);
    const image = await openImage(buffer, maxPixels);
    try {
      return await job({ buffer, ...image });
    } catch (error) {
      // sharp's errors have no code. Decoding alone tells a damaged image from a fault such as a full disk.
      if (!(error instanceof HttpError)) {
        await image
          .createPipeline()
          .resize(1, 1, { fit: "fill" })
          .toBuffer()
          .catch(throwDamagedImageError);
      }
      throw error;
    }
  });
}
