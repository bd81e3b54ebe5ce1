// Redraws the icons in assets/ from Paseo's mark: the sun and the sea through an arch.
// Run `node dev/icons/renderAppIcons.js` after changing it.

import path from "node:path";

import sharp from "sharp";

import { palette } from "../../theme/palette.js";
import { CLAY, CREAM, LIGHTINGS } from "../sample/artwork/colors.js";
import { drawPalm } from "../sample/artwork/scenery.js";
import {
  drawArch,
  drawCircle,
  drawRect,
  fillPath,
  joinShapes,
  strokePath,
  transformShapes,
} from "../sample/artwork/shapes.js";

const ASSETS_DIRECTORY = path.join(import.meta.dirname, "../../assets");
const { sky, sun, mountain, sea } = LIGHTINGS.morning;

// Both marks are centered on the origin of a canvas of 100 by 100 units.
const COLOR_MARK = [
  drawArch(-29, -36, 58, 68, CREAM),
  drawArch(-24, -31, 48, 62, sky),
  drawCircle(7.5, -2, 11.5, sun),
  fillPath("M-24 9l15-8 15 8 7-3 11 5v8h-48z", mountain),
  drawRect(-24, 16, 48, 15, sea),
  strokePath("M0 21h15M4 25.5h7", CREAM, 1.6),
  drawPalm(-10, 31, 0.33),
  drawRect(-33, 30, 66, 6, CLAY, 2),
];
const MONOCHROME_MARK = [
  strokePath(
    "M-32 40V-8a32 32 0 0 1 64 0v48zM-32 22q8-7 16 0t16 0t16 0t16 0",
    "#FFFFFF",
    8,
  ),
  drawCircle(0, -7, 13, "#FFFFFF"),
];

const ICONS = [
  {
    fileName: "icon.png",
    sizePixels: 1024,
    isOpaque: true,
    shapes: COLOR_MARK,
  },
  // Android's launchers may mask everything outside the central 61%.
  {
    fileName: "adaptive-icon.png",
    sizePixels: 1024,
    shapes: transformShapes({ y: -1, scale: 0.62 }, COLOR_MARK),
  },
  {
    fileName: "splash-icon.png",
    sizePixels: 1024,
    shapes: [
      drawCircle(0, 0, 50, palette.accent),
      transformShapes({ y: -2, scale: 0.8 }, COLOR_MARK),
    ],
  },
  {
    fileName: "notification-icon.png",
    sizePixels: 96,
    shapes: MONOCHROME_MARK,
  },
  {
    fileName: "favicon.png",
    sizePixels: 96,
    shapes: [
      drawRect(-50, -50, 100, 100, palette.accent, 22),
      transformShapes({ scale: 1.12 }, COLOR_MARK),
    ],
  },
];

for (const { fileName, sizePixels, isOpaque = false, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-50 -50 100 100">${joinShapes(shapes)}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: palette.accent })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
