// Scenes of cafes and bars.

import * as colors from "./colors.js";
import {
  drawArcade,
  drawBuilding,
  drawCitrusSlice,
  drawCounter,
  drawGround,
  drawMountains,
  drawParasol,
  drawPottedPlant,
  drawShrub,
  drawSky,
  drawStringLights,
} from "./scenery.js";
import * as svg from "./shapes.js";

function drawCoffee(lighting) {
  return [
    drawCounter(lighting),
    drawPottedPlant(52, 232, 1.2),
    svg.strokePath("M252 146c48-8 44 52-8 50", colors.CREAM, 11),
    svg.fillPath("M132 128h128v30q0 62-64 62t-64-62z", colors.CREAM),
    svg.fillPath("M132 154h128q0 10-1 18H133q-1-8-1-18z", lighting.accent),
    svg.drawEllipse(196, 128, 64, 14, colors.CREAM),
    svg.drawEllipse(196, 128, 56, 10, colors.WOOD),
    svg.fillPath(
      "M196 135q-34-8-16-12q10-2 16 2q6-4 16-2q18 4-16 12z",
      colors.CREAM,
    ),
    svg.fillPath("M108 218h176q-10 14-40 14h-96q-30 0-40-14z", colors.NAVY),
    [170, 196, 222].map((x) =>
      svg.strokePath(`M${x} 100q-10-12 0-24t0-24`, colors.CREAM, 5),
    ),
    svg.fillPath("M296 232a38 36 0 0 1 76 0z", colors.TAN),
    svg.fillPath("M299 220a37 34 0 0 1 70 0z", colors.CORAL),
    svg.strokePath(
      "M334 198v22m-8-21q-10 8-11 21m27-21q10 8 11 21",
      colors.TAN,
      2.5,
    ),
  ];
}

function drawCocktails(lighting) {
  return [
    drawCounter(lighting),
    drawStringLights(14),
    svg.fillPath("M92 116h116q-4 52-58 52t-58-52z", colors.GLASS),
    svg.fillPath("M100 128h100q-10 34-50 34t-50-34z", colors.CORAL),
    svg.strokePath("M150 168v61m-26 1h52", colors.CREAM, 4),
    svg.strokePath("M158 146l-40-50", colors.BROWN, 2),
    svg.drawCircle(128, 108, 8, colors.WINE),
    drawCitrusSlice(298, 112, colors.LIME),
    svg.strokePath("M262 200l-12-112-18-10", colors.CREAM, 5),
    svg.drawRect(232, 110, 66, 122, colors.GLASS, 7),
    svg.drawRect(237, 130, 56, 94, colors.GOLD, 4),
    svg.drawRect(237, 190, 56, 34, colors.ORANGE, 4),
    [
      [252, 148, 14],
      [276, 164, -18],
      [256, 184, 30],
    ].map(([x, y, degrees]) =>
      svg.transformShapes(
        { x, y, degrees },
        svg.drawRect(-9, -9, 18, 18, colors.GLASS, 3),
      ),
    ),
  ];
}

function drawWine(lighting) {
  return [
    drawCounter(lighting),
    svg.fillPath(
      "M118 232V130q0-18 17-30V52h20v48q17 12 17 30v102z",
      colors.PINE,
    ),
    svg.drawRect(133, 48, 24, 30, colors.WINE, 3),
    svg.drawRect(118, 148, 54, 58, colors.CREAM),
    svg.drawCircle(154, 167, 8, colors.GOLD),
    svg.fillPath("M124 196l15-22 11 13 6-5 10 14z", colors.CLAY),
    svg.fillPath("M196 112h48q20 66-24 72q-44-6-24-72z", colors.GLASS),
    svg.fillPath("M195 144h50q2 32-25 35q-27-3-25-35z", colors.WINE),
    svg.strokePath("M220 184v45m-20 1h40", colors.CREAM, 4),
    svg.fillPath("M292 180q-4-26 26-26q4 26-26 26z", colors.LEAF),
    [4, 3, 2, 1].map((grapeCount, row) =>
      svg.repeatShapes(grapeCount, (index) =>
        svg.drawCircle(
          266 + row * 9 + index * 18,
          223 - row * 15,
          9.5,
          (index + row) % 2 === 0 ? colors.VIOLET : "#6F4093",
        ),
      ),
    ),
  ];
}

function drawTerrace(lighting) {
  return [
    drawSky(lighting, 330),
    drawMountains(lighting, -20),
    drawBuilding(-10, 138, 420, 100, lighting),
    drawArcade(
      { x: 16, y: 160, count: 5, pitch: 80, height: 78 },
      lighting.window,
    ),
    drawGround(238, lighting.sand),
    drawStringLights(24),
    drawShrub(36, 146, 1.3, colors.MAGENTA),
    drawShrub(376, 144, 1, colors.MAGENTA),
    svg.drawEllipse(200, 276, 104, 8, colors.SHADOW),
    drawParasol({ x: 200, y: 274, scale: 1.8 }, colors.TEAL),
    svg.drawRect(158, 222, 84, 7, colors.WOOD, 3),
    svg.strokePath("M182 275h36", colors.BROWN, 5),
    svg.mirrorShapes(200, [
      svg.strokePath("M116 204l6 40h32l4 31m-36-31l-6 31", colors.CLAY, 5),
      svg.drawRect(172, 208, 11, 14, colors.CORAL, 2),
      drawPottedPlant(64, 272, 1),
    ]),
  ];
}

export const DRINK_SCENES = {
  cocktails: drawCocktails,
  coffee: drawCoffee,
  terrace: drawTerrace,
  wine: drawWine,
};
