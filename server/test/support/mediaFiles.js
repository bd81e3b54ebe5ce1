// Test images, and a listing of what the media directory holds.

import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

/** Returns a sharp instance whose left half is red and whose right half is blue. */
export function createTestImage(width = 128, height = 64) {
  return sharp({
    create: { width: width / 2, height, channels: 3, background: "red" },
  }).extend({ right: width / 2, background: "blue" });
}

export async function uploadTestPhoto(editor) {
  const buffer = await createTestImage().jpeg().toBuffer();
  const { body } = await editor
    .post("/photos")
    .attach("photo", buffer, "photo.jpg")
    .expect(201);
  return body.url;
}

export async function listMediaFiles({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) =>
      path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)),
    )
    .sort();
}
