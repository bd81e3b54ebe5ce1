// Scenes of places to stay.

import {
  BROWN,
  CLAY,
  CORAL,
  CREAM,
  GLASS,
  GOLD,
  MAGENTA,
  PINK,
  SHADOW,
  TAN,
  VIOLET,
  WOOD,
} from "./colors.js";
import {
  drawArcade,
  drawBuilding,
  drawGround,
  drawMountains,
  drawPalm,
  drawParasol,
  drawShrub,
  drawSky,
  drawTree,
} from "./scenery.js";
import {
  drawArch,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  mirrorShapes,
  repeatShapes,
  scatterShapes,
  strokePath,
} from "./shapes.js";

function drawHotel(lighting) {
  return [
    drawSky(lighting, 330),
    drawMountains(lighting, 6),
    drawBuilding(70, 128, 260, 124, lighting),
    drawRect(156, 128, 88, 124, SHADOW),
    drawBuilding(162, 84, 76, 168, lighting),
    drawArcade(
      { x: 174, y: 98, count: 3, pitch: 20, height: 24 },
      lighting.window,
    ),
    mirrorShapes(200, [
      [142, 178].map((y) => [
        drawArcade(
          { x: 82, y, count: 3, pitch: 24, height: 24 },
          lighting.window,
        ),
        drawRect(78, y + 22, 72, 3, CLAY),
      ]),
      drawArcade(
        { x: 82, y: 218, count: 3, pitch: 24, height: 34 },
        lighting.window,
      ),
    ]),
    drawArch(188, 142, 24, 36, lighting.window),
    drawRect(180, 175, 40, 4, CLAY),
    drawRect(182, 212, 36, 40, lighting.window),
    fillPath("M172 218a28 24 0 0 1 56 0z", lighting.accent),
    drawGround(252, lighting.lawn),
    fillPath("M178 252h44l30 48H148z", lighting.sand),
    mirrorShapes(200, [
      drawPalm(46, 274, 1.45),
      drawShrub(124, 272, 0.75, MAGENTA),
    ]),
  ];
}

function drawCottage(lighting) {
  return [
    drawSky(lighting, 96),
    drawMountains(lighting, 10),
    drawGround(236, lighting.lawn),
    drawTree(322, 240, 1.45, VIOLET),
    drawRect(232, 92, 18, 44, lighting.wall),
    drawRect(229, 88, 24, 6, CLAY),
    drawRect(100, 158, 176, 84, lighting.wall),
    fillPath("M86 162l32-48h140l32 48z", CLAY),
    fillPath("M150 166v-24l38-36 38 36v24z", lighting.wall),
    strokePath("M144 146l44-42 44 42", BROWN, 5),
    drawCircle(188, 142, 9, lighting.window),
    drawArch(172, 182, 32, 60, lighting.accent),
    mirrorShapes(188, [
      drawRect(110, 180, 48, 32, lighting.accent),
      drawRect(119, 180, 30, 32, lighting.window),
      strokePath("M134 180v32m-15-16h30", lighting.wall, 2),
      drawShrub(116, 250, 0.8, PINK),
    ]),
    fillPath("M172 242h32l16 58h-64z", lighting.sand),
    mirrorShapes(188, [
      drawRect(-30, 270, 178, 4, CREAM),
      repeatShapes(13, (index) =>
        drawArch(142 - index * 14, 258, 8, 32, CREAM),
      ),
    ]),
  ];
}

function drawPool(lighting) {
  return [
    drawSky(lighting, 250),
    drawMountains(lighting, -14),
    drawBuilding(60, 136, 190, 54, lighting),
    drawArcade(
      { x: 72, y: 152, count: 6, pitch: 30, height: 38 },
      lighting.window,
    ),
    drawGround(190, lighting.sand),
    drawPalm(40, 206, 1.25),
    drawPalm(374, 204, 1.15),
    drawParasol({ x: 300, y: 206, scale: 0.85 }, CORAL),
    [244, 308].map((x) =>
      strokePath(`M${x} 186l12 14h32m-28 0v7m24-7v7`, lighting.accent, 4),
    ),
    fillPath("M44 214h312l70 86H-26z", CREAM),
    fillPath("M50 220h300l62 80H-12z", "#4DB6C6"),
    scatterShapes(12, [50, 230, 280, 62], (x, y) =>
      strokePath(`M${x} ${y}q6-4 12 0t12 0`, GLASS, 2),
    ),
    drawEllipse(180, 256, 38, 16, CORAL),
    drawEllipse(180, 253, 17, 6, "#4DB6C6"),
    strokePath("M148 256h10m44 0h10m-32 7v6", CREAM, 7),
  ];
}

function drawBedroom(lighting) {
  return [
    drawGround(0, lighting.halo),
    drawGround(244, TAN),
    drawArch(146, 26, 108, 112, CREAM),
    drawArch(153, 33, 94, 98, lighting.sky),
    drawCircle(218, 78, 14, lighting.sun),
    drawRect(153, 106, 94, 25, lighting.sea),
    drawPalm(180, 131, 0.5),
    drawEllipse(200, 272, 156, 16, SHADOW),
    drawRect(112, 146, 176, 70, WOOD, 16),
    mirrorShapes(200, [
      drawRect(128, 166, 66, 32, CREAM, 12),
      drawRect(104, 256, 10, 16, BROWN),
      drawRect(48, 202, 48, 48, WOOD, 3),
      drawCircle(72, 218, 3, GOLD),
      drawCircle(72, 190, 12, CLAY),
      drawRect(70, 168, 4, 12, BROWN),
      fillPath("M60 142h24l9 28H51z", CREAM),
    ]),
    fillPath("M116 194h168l18 34v30H98v-30z", "#F4EBDA"),
    fillPath("M105 214h190l7 14v32H98v-32z", lighting.accent),
    repeatShapes(8, (index) =>
      fillPath(`M${116 + index * 24} 232l8 8-8 8-8-8z`, CREAM),
    ),
    drawRect(178, 180, 44, 24, GOLD, 9),
  ];
}

export const LODGING_SCENES = {
  bedroom: drawBedroom,
  cottage: drawCottage,
  hotel: drawHotel,
  pool: drawPool,
};
