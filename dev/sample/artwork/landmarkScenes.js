// Scenes of historic buildings and venues.

import * as colors from "./colors.js";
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
import * as svg from "./shapes.js";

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
    svg.fillPath("M160 242V142l40-24 40 24v100z", sandstone),
    svg.strokePath("M162 146l38-23 38 23z", colors.CLAY, 3),
    svg.strokePath("M200 118v-18m-6 6h12", colors.BROWN, 2.5),
    svg.mirrorShapes(200, [
      svg.drawArch(126, 66, 32, 20, colors.CORAL),
      svg.strokePath("M142 66v-12m-4 4h8", colors.BROWN, 2),
      svg.drawRect(124, 84, 36, 32, lighting.wall),
      svg.drawRect(119, 114, 46, 128, lighting.wall),
      [83, 113, 148].map((y, index) =>
        svg.drawRect(121 - index * 2.5, y, 42 + index * 5, 4, sandstone),
      ),
      svg.drawArch(136, 92, 12, 19, lighting.window),
      svg.drawArch(135, 123, 14, 22, lighting.window),
      [170, 179].map((x) => svg.drawRect(x, 152, 5, 90, lighting.wall)),
    ]),
    svg.drawCircle(200, 170, 9, lighting.window),
    svg.drawArch(188, 200, 24, 42, colors.BROWN),
    drawGround(242, lighting.lawn),
    svg.fillPath("M180 242h40l40 58H140z", lighting.sand),
    drawPalm(334, 246, 0.85),
    drawPalm(372, 246, 0.65),
    svg.mirrorShapes(200, [
      drawShrub(96, 286, 1, colors.CORAL),
      drawShrub(32, 280, 0.8, colors.PINK),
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
    svg.drawRect(200, 168, 6, 80, colors.SHADOW),
    drawArcade(
      { x: 213, y: 72, count: 3, pitch: 18, height: 22 },
      lighting.window,
    ),
    svg.drawCircle(236, 124, 17, colors.TAN),
    svg.drawCircle(236, 124, 13.5, colors.CREAM),
    svg.strokePath("M236 115v9l7 4", colors.BROWN, 2),
    svg.drawArch(230, 166, 12, 24, lighting.window),
    svg.drawArch(136, 182, 56, 66, colors.TAN),
    svg.drawArch(144, 190, 40, 58, lighting.window),
    drawArcade(
      { x: 60, y: 196, count: 3, pitch: 24, height: 32 },
      lighting.window,
    ),
    drawArcade(
      { x: 276, y: 208, count: 3, pitch: 27, height: 40 },
      lighting.window,
    ),
    drawGround(248, lighting.lawn),
    svg.drawRect(0, 248, 400, 7, lighting.sand),
    drawPalm(36, 274, 1.25),
    drawPalm(338, 278, 1.35),
    drawPalm(376, 270, 1),
    drawShrub(236, 258, 0.9, colors.MAGENTA),
    drawShrub(92, 260, 0.7, colors.GOLD),
  ];
}

function drawAdobe(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting),
    drawBuilding(196, 180, 214, 62, lighting),
    drawBuilding(84, 112, 44, 130, lighting),
    svg.drawArch(96, 126, 20, 30, lighting.window),
    svg.fillPath("M99 150q3-3 3-9a4 4 0 0 1 8 0q0 6 3 9z", colors.TAN),
    svg.fillPath("M126 242V142l52-34 52 34v100z", lighting.wall),
    svg.drawRect(230, 180, 6, 62, colors.SHADOW),
    svg.strokePath("M122 144l56-37 56 37", colors.CLAY, 8),
    svg.drawCircle(178, 152, 10, lighting.window),
    svg.drawArch(157, 180, 42, 62, colors.TAN),
    svg.drawArch(163, 186, 30, 56, colors.BROWN),
    svg.repeatShapes(4, (index) => [
      svg.drawRect(250 + index * 42, 200, 15, 20, lighting.window),
      svg.drawRect(276 + index * 42, 180, 5, 62, colors.WOOD),
    ]),
    drawGround(242, lighting.sand),
    drawTree(42, 256, 1.05, colors.LEAF),
    [140, 216].map((x) => drawPottedPlant(x, 250, 0.6)),
    drawPottedPlant(322, 284, 1),
  ];
}

function drawFramedPicture(x, y, scale, lighting) {
  return svg.transformShapes({ x, y, scale }, [
    svg.drawRect(-8, -8, 136, 106, colors.WOOD),
    svg.drawRect(-4, -4, 128, 98, colors.CREAM),
    svg.drawRect(0, 0, 120, 90, lighting.sky),
    svg.drawCircle(86, 30, 14, lighting.sun),
    svg.fillPath("M0 58l34-26 30 20 18-8 38 18v28H0z", lighting.mountain),
    svg.drawRect(0, 68, 120, 22, lighting.sea),
  ]);
}

function drawGallery(lighting) {
  return [
    drawGround(0, lighting.room),
    drawGround(228, colors.TAN),
    svg.drawRect(0, 222, 400, 7, colors.CREAM),
    [70, 200, 330].map((x) => [
      svg.fillPath(`M${x - 6} 26h12l52 170h-116z`, "#FFFFFF4D"),
      svg.strokePath(`M${x} 0v16`, colors.INK, 2),
      svg.drawArch(x - 9, 14, 18, 14, colors.INK),
    ]),
    drawFramedPicture(134, 72, 1.1, colors.LIGHTINGS.noon),
    drawFramedPicture(296, 96, 0.58, colors.LIGHTINGS.night),
    svg.drawRect(50, 168, 44, 76, colors.CREAM),
    svg.drawRect(82, 168, 12, 76, colors.SHADOW),
    svg.fillPath(
      "M62 168q-20-32 4-48v-12h-4v-4h20v4h-4v12q24 16 4 48z",
      colors.CLAY,
    ),
    svg.drawRect(54, 140, 36, 5, colors.CREAM),
    svg.strokePath("M156 246v22m88-22v22", colors.BROWN, 6),
    svg.drawRect(140, 232, 120, 16, lighting.accent, 6),
    drawPottedPlant(352, 250, 1),
  ];
}

function drawStage(lighting) {
  return [
    drawGround(0, lighting.room),
    drawGround(226, colors.WOOD),
    svg.fillPath("M184 0h32l62 238H122z", `${colors.GOLD}40`),
    svg.drawEllipse(200, 238, 78, 10, colors.TAN),
    svg.transformShapes({ x: 196, y: 206, degrees: 10 }, [
      svg.drawCircle(0, 0, 31, colors.ORANGE),
      svg.drawCircle(0, -36, 23, colors.ORANGE),
      svg.drawRect(-4, -112, 8, 84, colors.BROWN),
      svg.drawRect(-7, -128, 14, 20, colors.BROWN, 3),
      svg.drawCircle(0, -22, 10, colors.BROWN),
      svg.drawRect(-11, 6, 22, 5, colors.BROWN, 2),
      svg.strokePath("M-2 8v-124M2 8v-124", colors.CREAM, 0.6),
    ]),
    svg.mirrorShapes(200, [
      svg.fillPath("M0 0h128Q120 120 58 168q22 30 20 70H0z", colors.CLAY),
      svg.strokePath(
        "M92 20Q88 110 42 166q10 30 8 68M50 20Q52 110 22 166v68",
        colors.WINE,
        3,
      ),
      svg.strokePath("M0 172l58-4", colors.GOLD, 6),
    ]),
    svg.repeatShapes(7, (index) => [
      svg.drawCircle(index * 66 + 2, 0, 43, colors.GOLD),
      svg.drawCircle(index * 66 + 2, -2, 42, colors.WINE),
    ]),
    drawGround(256, colors.INK),
    svg.repeatShapes(8, (index) =>
      svg.drawArch(index * 50 + 4, 264, 42, 40, colors.WINE),
    ),
  ];
}

export const LANDMARK_SCENES = {
  adobe: drawAdobe,
  courthouse: drawCourthouse,
  gallery: drawGallery,
  mission: drawMission,
  stage: drawStage,
};
