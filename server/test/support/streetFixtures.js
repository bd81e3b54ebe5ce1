// Synthetic street photos, and helpers that store and inspect street images.

import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import request from "supertest";

import { addGeotags } from "../../../dev/sample/street/geotagging.js";
import { getTurnDegrees } from "../../../utils/geo.js";
import { ingestStreetPhoto } from "../../services/street/photoPipeline.js";

const SIGN_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
};
const SIGN_SIZE_DEGREES = { width: 6, height: 32 };

/**
 * Returns a gray 2:1 sharp image. Each of `signs`, `{ bearing, color }`, is a patch on the horizon,
 * drawn for a camera whose center faces `heading`.
 */
export function drawSigns({ width = 1024, heading = 0, signs = [] } = {}) {
  const patches = signs.map(({ bearing, color }) => {
    const x = getTurnDegrees(heading, bearing) - SIGN_SIZE_DEGREES.width / 2;
    return `<rect x="${x}" y="${-SIGN_SIZE_DEGREES.height / 2}" width="${SIGN_SIZE_DEGREES.width}" height="${SIGN_SIZE_DEGREES.height}" fill="rgb(${SIGN_COLORS[color]})"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width / 2}" viewBox="-180 -90 360 180">${patches.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "gray" });
}

/** Returns a JPEG with unique bytes. `tags` are the options of `addGeotags`. */
export function createPhoto(tags, image = drawSigns({ width: 64 })) {
  const exifTags = { UserComment: randomUUID(), ...tags.exifTags };
  return addGeotags(image, { ...tags, exifTags })
    .jpeg()
    .toBuffer();
}

/** Returns a full panorama. A null `heading` is not recorded. */
export function createPanorama({ point, heading = 0, width = 64, signs }) {
  return createPhoto(
    {
      point,
      exifTags: { DateTimeOriginal: "2026:03:14 10:00:00" },
      panoramaTags: heading === null ? {} : { PoseHeadingDegrees: heading },
    },
    drawSigns({ width, heading: heading ?? 0, signs }),
  );
}

/** Runs `photo` through the pipeline, as published, and returns its row. */
export async function publishPhoto(backend, photo, credit = null) {
  const fields = { status: "published", credit, isUneditedImport: true };
  return (await ingestStreetPhoto(backend, photo, fields)).row;
}

/** Stores a row that has no files. `overrides` must hold `lat` and `lng`. */
export function insertImageRow(backend, overrides) {
  return backend.models.streetImages.insert({
    id: randomUUID(),
    contentHash: randomUUID(),
    status: "published",
    kind: "panorama",
    heading: 0,
    capturedAt: null,
    credit: null,
    geometry: {},
    isUneditedImport: false,
    ...overrides,
  });
}

export async function fetchImageSet({ app }, { lat, lng }) {
  const response = await request(app)
    .get("/street-images/nearest")
    .query({ lat, lng, radius: 100 })
    .expect(200);
  return response.body.imageSet;
}

export async function listMediaFiles({ settings }) {
  const entries = await readdir(settings.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export async function readPixel(source, x, y) {
  const region = {
    left: Math.floor(x),
    top: Math.floor(y),
    width: 1,
    height: 1,
  };
  return [
    ...(await sharp(source).extract(region).removeAlpha().raw().toBuffer()),
  ];
}

/** Returns the key in `SIGN_COLORS` that the pixel shows, or null. */
export async function readSignColor(source, x, y) {
  const pixel = await readPixel(source, x, y);
  const [color = null] =
    Object.entries(SIGN_COLORS).find(([, channels]) =>
      channels.every((value, index) => Math.abs(value - pixel[index]) < 60),
    ) ?? [];
  return color;
}
