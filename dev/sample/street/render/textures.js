// Rasterizes SVG artworks into RGBA mipmaps.

import { createRequire } from "node:module";

import escapeHtml from "escape-html";
import sharp from "sharp";

const SIGN_FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
);
const mipmapByMarkup = new Map();

async function rasterizeLabel(label, pixelsPerUnit) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="#FFF6E3" allow_breaks="false">${escapeHtml(label.text)}</span>`,
      font: "Fraunces SemiBold",
      fontfile: SIGN_FONT_PATH,
      width: Math.round(label.width * pixelsPerUnit),
      height: Math.round(label.height * pixelsPerUnit),
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(label.x * pixelsPerUnit - info.width / 2),
    top: Math.round(label.y * pixelsPerUnit - info.height / 2),
  };
}

async function readPixels(image) {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function rasterizeMipmap(artwork, pixelsPerUnit, levelCount) {
  const width = Math.round(artwork.width * pixelsPerUnit);
  const height = Math.round(artwork.height * pixelsPerUnit);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" preserveAspectRatio="none"
    viewBox="0 0 ${artwork.width} ${artwork.height}">${artwork.markup}</svg>`;
  const overlays = artwork.label
    ? [await rasterizeLabel(artwork.label, pixelsPerUnit)]
    : [];
  const base = await readPixels(sharp(Buffer.from(svg)).composite(overlays));
  const levels = [base];
  while (levels.length < levelCount) {
    const image = sharp(base.pixels, { raw: { width, height, channels: 4 } });
    levels.push(await readPixels(image.resize(width >> levels.length)));
  }
  return levels;
}

/** Returns `levelCount` textures `{ pixels, width, height }`, each half the size of the one before. */
export function loadMipmap(artwork, pixelsPerUnit, levelCount) {
  if (!mipmapByMarkup.has(artwork.markup)) {
    mipmapByMarkup.set(
      artwork.markup,
      rasterizeMipmap(artwork, pixelsPerUnit, levelCount),
    );
  }
  return mipmapByMarkup.get(artwork.markup);
}

/** Returns the byte offset of the texel at `u`, `v`, both clamped to [0, 1]. */
export function getTexelOffset({ width, height }, u, v) {
  const column = Math.max(0, Math.min(width - 1, Math.floor(u * width)));
  const row = Math.max(0, Math.min(height - 1, Math.floor(v * height)));
  return (row * width + column) * 4;
}
