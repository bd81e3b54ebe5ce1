// Scenes of historic buildings and venues.

import {
  BROWN,
  CLAY,
  CORAL,
  CREAM,
  GOLD,
  INK,
  LEAF,
  LIGHTINGS,
  MAGENTA,
  ORANGE,
  PINK,
  SHADOW,
  TAN,
  WINE,
  WOOD,
} from "./colors.js";
import {
  drawArcade,
  drawBuilding,
  drawGround,
  drawMountains,
  drawPalm,
  drawPottedPlant,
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
  strokePath,
  transformShapes,
} from "./shapes.js";

function drawMission(lighting) {
  const sandstone = "#EBCDA9";
  return [
    drawSky(lighting, 336),
    drawMountains(lighting),
    drawBuilding(-10, 192, 140, 50, lighting),
    drawArcade(
      { x: 4, y: 206, count: 5, pitch: 24, height: 36 },
      lighting.window,
    ),
    fillPath("M160 242V142l40-24 40 24v100z", sandstone),
    strokePath("M162 146l38-23 38 23z", CLAY, 3),
    strokePath("M200 118v-18m-6 6h12", BROWN, 2.5),
    mirrorShapes(200, [
      drawArch(126, 66, 32, 20, CORAL),
      strokePath("M142 66v-12m-4 4h8", BROWN, 2),
      drawRect(124, 84, 36, 32, lighting.wall),
      drawRect(119, 114, 46, 128, lighting.wall),
      [83, 113, 148].map((y, index) =>
        drawRect(121 - index * 2.5, y, 42 + index * 5, 4, sandstone),
      ),
      drawArch(136, 92, 12, 19, lighting.window),
      drawArch(135, 123, 14, 22, lighting.window),
      [170, 179].map((x) => drawRect(x, 152, 5, 90, lighting.wall)),
    ]),
    drawCircle(200, 170, 9, lighting.window),
    drawArch(188, 200, 24, 42, BROWN),
    drawGround(242, lighting.lawn),
    fillPath("M180 242h40l40 58H140z", lighting.sand),
    drawPalm(334, 246, 0.85),
    drawPalm(372, 246, 0.65),
    mirrorShapes(200, [
      drawShrub(96, 286, 1, CORAL),
      drawShrub(32, 280, 0.8, PINK),
    ]),
  ];
}

function drawCourthouse(lighting) {
  return [
    drawSky(lighting, 104),
    drawMountains(lighting, 10),
    drawBuilding(48, 168, 170, 80, lighting),
    drawBuilding(256, 184, 104, 64, lighting),
    drawBuilding(206, 62, 60, 186, lighting),
    drawRect(200, 168, 6, 80, SHADOW),
    drawArcade(
      { x: 213, y: 72, count: 3, pitch: 18, height: 22 },
      lighting.window,
    ),
    drawCircle(236, 124, 17, TAN),
    drawCircle(236, 124, 13.5, CREAM),
    strokePath("M236 115v9l7 4", BROWN, 2),
    drawArch(230, 166, 12, 24, lighting.window),
    drawArch(136, 182, 56, 66, TAN),
    drawArch(144, 190, 40, 58, lighting.window),
    drawArcade(
      { x: 60, y: 196, count: 3, pitch: 24, height: 32 },
      lighting.window,
    ),
    drawArcade(
      { x: 276, y: 208, count: 3, pitch: 27, height: 40 },
      lighting.window,
    ),
    drawGround(248, lighting.lawn),
    drawRect(0, 248, 400, 7, lighting.sand),
    drawPalm(36, 274, 1.25),
    drawPalm(338, 278, 1.35),
    drawPalm(376, 270, 1),
    drawShrub(236, 258, 0.9, MAGENTA),
    drawShrub(92, 260, 0.7, GOLD),
  ];
}

function drawAdobe(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting),
    drawBuilding(196, 180, 214, 62, lighting),
    drawBuilding(84, 112, 44, 130, lighting),
    drawArch(96, 126, 20, 30, lighting.window),
    fillPath("M99 150q3-3 3-9a4 4 0 0 1 8 0q0 6 3 9z", TAN),
    fillPath("M126 242V142l52-34 52 34v100z", lighting.wall),
    drawRect(230, 180, 6, 62, SHADOW),
    strokePath("M122 144l56-37 56 37", CLAY, 8),
    drawCircle(178, 152, 10, lighting.window),
    drawArch(157, 180, 42, 62, TAN),
    drawArch(163, 186, 30, 56, BROWN),
    repeatShapes(4, (index) => [
      drawRect(250 + index * 42, 200, 15, 20, lighting.window),
      drawRect(276 + index * 42, 180, 5, 62, WOOD),
    ]),
    drawGround(242, lighting.sand),
    drawTree(42, 256, 1.05, LEAF),
    [140, 216].map((x) => drawPottedPlant(x, 250, 0.6)),
    drawPottedPlant(322, 284, 1),
  ];
}

function drawFramedPicture(x, y, scale, lighting) {
  return transformShapes({ x, y, scale }, [
    drawRect(-8, -8, 136, 106, WOOD),
    drawRect(-4, -4, 128, 98, CREAM),
    drawRect(0, 0, 120, 90, lighting.sky),
    drawCircle(86, 30, 14, lighting.sun),
    fillPath("M0 58l34-26 30 20 18-8 38 18v28H0z", lighting.mountain),
    drawRect(0, 68, 120, 22, lighting.sea),
  ]);
}

function drawGallery(lighting) {
  return [
    drawGround(0, lighting.room),
    drawGround(228, TAN),
    drawRect(0, 222, 400, 7, CREAM),
    [70, 200, 330].map((x) => [
      fillPath(`M${x - 6} 26h12l52 170h-116z`, "#FFFFFF4D"),
      strokePath(`M${x} 0v16`, INK, 2),
      drawArch(x - 9, 14, 18, 14, INK),
    ]),
    drawFramedPicture(134, 72, 1.1, LIGHTINGS.noon),
    drawFramedPicture(296, 96, 0.58, LIGHTINGS.night),
    drawRect(50, 168, 44, 76, CREAM),
    drawRect(82, 168, 12, 76, SHADOW),
    fillPath("M62 168q-20-32 4-48v-12h-4v-4h20v4h-4v12q24 16 4 48z", CLAY),
    drawRect(54, 140, 36, 5, CREAM),
    strokePath("M156 246v22m88-22v22", BROWN, 6),
    drawRect(140, 232, 120, 16, lighting.accent, 6),
    drawPottedPlant(352, 250, 1),
  ];
}

function drawStage(lighting) {
  return [
    drawGround(0, lighting.room),
    drawGround(226, WOOD),
    fillPath("M184 0h32l62 238H122z", `${GOLD}40`),
    drawEllipse(200, 238, 78, 10, TAN),
    transformShapes({ x: 196, y: 206, degrees: 10 }, [
      drawCircle(0, 0, 31, ORANGE),
      drawCircle(0, -36, 23, ORANGE),
      drawRect(-4, -112, 8, 84, BROWN),
      drawRect(-7, -128, 14, 20, BROWN, 3),
      drawCircle(0, -22, 10, BROWN),
      drawRect(-11, 6, 22, 5, BROWN, 2),
      strokePath("M-2 8v-124M2 8v-124", CREAM, 0.6),
    ]),
    mirrorShapes(200, [
      fillPath("M0 0h128Q120 120 58 168q22 30 20 70H0z", CLAY),
      strokePath(
        "M92 20Q88 110 42 166q10 30 8 68M50 20Q52 110 22 166v68",
        WINE,
        3,
      ),
      strokePath("M0 172l58-4", GOLD, 6),
    ]),
    repeatShapes(7, (index) => [
      drawCircle(index * 66 + 2, 0, 43, GOLD),
      drawCircle(index * 66 + 2, -2, 42, WINE),
    ]),
    drawGround(256, INK),
    repeatShapes(8, (index) => drawArch(index * 50 + 4, 264, 42, 40, WINE)),
  ];
}

export const LANDMARK_SCENES = {
  adobe: drawAdobe,
  courthouse: drawCourthouse,
  gallery: drawGallery,
  mission: drawMission,
  stage: drawStage,
};
