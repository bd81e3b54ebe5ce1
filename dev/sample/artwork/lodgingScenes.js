// Scenes of places to stay.

import * as colors from "./colors.js";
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
import * as svg from "./shapes.js";

function drawHotel(lighting) {
  return [
    drawSky(lighting, 330),
    drawMountains(lighting, 6),
    drawBuilding(70, 128, 260, 124, lighting),
    svg.drawRect(156, 128, 88, 124, colors.SHADOW),
    drawBuilding(162, 84, 76, 168, lighting),
    drawArcade(
      { x: 174, y: 98, count: 3, pitch: 20, height: 24 },
      lighting.window,
    ),
    svg.mirrorShapes(200, [
      [142, 178].map((y) => [
        drawArcade(
          { x: 82, y, count: 3, pitch: 24, height: 24 },
          lighting.window,
        ),
        svg.drawRect(78, y + 22, 72, 3, colors.CLAY),
      ]),
      drawArcade(
        { x: 82, y: 218, count: 3, pitch: 24, height: 34 },
        lighting.window,
      ),
    ]),
    svg.drawArch(188, 142, 24, 36, lighting.window),
    svg.drawRect(180, 175, 40, 4, colors.CLAY),
    svg.drawRect(182, 212, 36, 40, lighting.window),
    svg.fillPath("M172 218a28 24 0 0 1 56 0z", lighting.accent),
    drawGround(252, lighting.lawn),
    svg.fillPath("M178 252h44l30 48H148z", lighting.sand),
    svg.mirrorShapes(200, [
      drawPalm(46, 274, 1.45),
      drawShrub(124, 272, 0.75, colors.MAGENTA),
    ]),
  ];
}

function drawCottage(lighting) {
  return [
    drawSky(lighting, 96),
    drawMountains(lighting, 10),
    drawGround(236, lighting.lawn),
    drawTree(322, 240, 1.45, colors.VIOLET),
    svg.drawRect(232, 92, 18, 44, lighting.wall),
    svg.drawRect(229, 88, 24, 6, colors.CLAY),
    svg.drawRect(100, 158, 176, 84, lighting.wall),
    svg.fillPath("M86 162l32-48h140l32 48z", colors.CLAY),
    svg.fillPath("M150 166v-24l38-36 38 36v24z", lighting.wall),
    svg.strokePath("M144 146l44-42 44 42", colors.BROWN, 5),
    svg.drawCircle(188, 142, 9, lighting.window),
    svg.drawArch(172, 182, 32, 60, lighting.accent),
    svg.mirrorShapes(188, [
      svg.drawRect(110, 180, 48, 32, lighting.accent),
      svg.drawRect(119, 180, 30, 32, lighting.window),
      svg.strokePath("M134 180v32m-15-16h30", lighting.wall, 2),
      drawShrub(116, 250, 0.8, colors.PINK),
    ]),
    svg.fillPath("M172 242h32l16 58h-64z", lighting.sand),
    svg.mirrorShapes(188, [
      svg.drawRect(-30, 270, 178, 4, colors.CREAM),
      svg.repeatShapes(13, (index) =>
        svg.drawArch(142 - index * 14, 258, 8, 32, colors.CREAM),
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
    drawParasol({ x: 300, y: 206, scale: 0.85 }, colors.CORAL),
    [244, 308].map((x) =>
      svg.strokePath(`M${x} 186l12 14h32m-28 0v7m24-7v7`, lighting.accent, 4),
    ),
    svg.fillPath("M44 214h312l70 86H-26z", colors.CREAM),
    svg.fillPath("M50 220h300l62 80H-12z", "#4DB6C6"),
    svg.scatterShapes(12, [50, 230, 280, 62], (x, y) =>
      svg.strokePath(`M${x} ${y}q6-4 12 0t12 0`, colors.GLASS, 2),
    ),
    svg.drawEllipse(180, 256, 38, 16, colors.CORAL),
    svg.drawEllipse(180, 253, 17, 6, "#4DB6C6"),
    svg.strokePath("M148 256h10m44 0h10m-32 7v6", colors.CREAM, 7),
  ];
}

function drawBedroom(lighting) {
  return [
    drawGround(0, lighting.halo),
    drawGround(244, colors.TAN),
    svg.drawArch(146, 26, 108, 112, colors.CREAM),
    svg.drawArch(153, 33, 94, 98, lighting.sky),
    svg.drawCircle(218, 78, 14, lighting.sun),
    svg.drawRect(153, 106, 94, 25, lighting.sea),
    drawPalm(180, 131, 0.5),
    svg.drawEllipse(200, 272, 156, 16, colors.SHADOW),
    svg.drawRect(112, 146, 176, 70, colors.WOOD, 16),
    svg.mirrorShapes(200, [
      svg.drawRect(128, 166, 66, 32, colors.CREAM, 12),
      svg.drawRect(104, 256, 10, 16, colors.BROWN),
      svg.drawRect(48, 202, 48, 48, colors.WOOD, 3),
      svg.drawCircle(72, 218, 3, colors.GOLD),
      svg.drawCircle(72, 190, 12, colors.CLAY),
      svg.drawRect(70, 168, 4, 12, colors.BROWN),
      svg.fillPath("M60 142h24l9 28H51z", colors.CREAM),
    ]),
    svg.fillPath("M116 194h168l18 34v30H98v-30z", "#F4EBDA"),
    svg.fillPath("M105 214h190l7 14v32H98v-32z", lighting.accent),
    svg.repeatShapes(8, (index) =>
      svg.fillPath(`M${116 + index * 24} 232l8 8-8 8-8-8z`, colors.CREAM),
    ),
    svg.drawRect(178, 180, 44, 24, colors.GOLD, 9),
  ];
}

export const LODGING_SCENES = {
  bedroom: drawBedroom,
  cottage: drawCottage,
  hotel: drawHotel,
  pool: drawPool,
};
