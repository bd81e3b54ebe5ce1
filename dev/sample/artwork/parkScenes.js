// Scenes of gardens and parks.

import * as colors from "./colors.js";
import {
  drawGround,
  drawMountains,
  drawPalm,
  drawSea,
  drawShrub,
  drawSky,
  drawTree,
} from "./scenery.js";
import * as svg from "./shapes.js";

function drawGarden(lighting) {
  return [
    drawSky(lighting, 250),
    drawMountains(lighting),
    drawGround(196, lighting.lawn),
    drawTree(84, 214, 1.3, colors.VIOLET),
    drawTree(340, 208, 0.95, colors.LEAF),
    drawPalm(296, 204, 0.95),
    svg.drawEllipse(204, 248, 118, 32, lighting.sand),
    svg.drawEllipse(204, 246, 104, 24, lighting.sea),
    svg.mirrorShapes(
      204,
      svg.strokePath(
        "M204 156q8-34 22 10M232 176q14 4 16 26M250 208q10 8 11 32",
        colors.CREAM,
        2.5,
      ),
    ),
    svg.fillPath("M198 156h12v70l10 18h-32l10-18z", lighting.wall),
    svg.fillPath(
      "M178 172h52q-4 14-26 14t-26-14zM160 204h88q-8 18-44 18t-44-18z",
      lighting.wall,
    ),
    [
      [140, 248],
      [236, 258],
      [278, 246],
    ].map(([x, y]) => [
      svg.drawEllipse(x, y, 13, 4, colors.LIME),
      svg.drawCircle(x + 2, y - 3, 3.5, colors.PINK),
    ]),
    drawShrub(44, 294, 1.4, colors.CORAL),
    drawShrub(358, 292, 1.3, colors.GOLD),
  ];
}

function drawMeadow(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting, -14),
    svg.fillPath("M0 192q110-30 220-8t180-8v124H0z", lighting.lawn),
    svg.fillPath(
      "M222 184q-50 18-8 42t-54 74h84q62-52 0-80q-38-18-12-35z",
      lighting.sand,
    ),
    drawTree(104, 190, 0.9, colors.PINE),
    drawTree(318, 190, 0.5, colors.PINE),
    [
      [4, 212, 164, 76],
      [282, 210, 116, 78],
    ].map((box) =>
      svg.scatterShapes(Math.round(box[2] / 6), box, (x, y, index) =>
        svg.transformShapes(
          { x: x + (index % 3) * 9 - 9, y, scale: (y - 170) / 90 },
          [
            svg.strokePath("M0 0v12", colors.PINE, 1.5),
            index % 5 === 0
              ? svg.drawEllipse(0, -5, 3.5, 10, colors.VIOLET)
              : svg.fillPath(
                  "M-7-7q7 3 14 0q0 9-7 9t-7-9z",
                  index % 2 === 0 ? colors.GOLD : colors.ORANGE,
                ),
          ],
        ),
      ),
    ),
  ];
}

function drawGiraffe(x, y, scale) {
  return svg.transformShapes({ x, y, scale }, [
    svg.strokePath(
      "M-34-60l-4 60M-20-60l2 60M10-64L8 0M22-68l6 68",
      colors.GOLD,
      7,
    ),
    svg.strokePath(
      "M-40-76q-10 10-9 30M41-184l-2-12M48-184v-12",
      colors.BROWN,
      3,
    ),
    svg.fillPath(
      "M-42-72q2-18 42-26l36-84q8-8 18-2l22 16q2 10-8 9l-16-3-22 82q0 28-30 26h-26q-18-2-16-18z",
      colors.GOLD,
    ),
    [
      [-28, -72],
      [-12, -80],
      [-10, -64],
      [6, -72],
      [8, -90],
      [20, -80],
      [20, -108],
      [27, -128],
      [35, -148],
    ].map(([spotX, spotY]) =>
      svg.drawRect(spotX - 4, spotY - 4, 9, 9, colors.CLAY, 3),
    ),
    svg.drawCircle(54, -175, 2, colors.INK),
    svg.fillPath("M38-178l-14-8q0 12 12 13z", colors.ORANGE),
  ]);
}

function drawZoo(lighting) {
  return [
    drawSky(lighting, 330),
    drawMountains(lighting, 10),
    drawSea(lighting, 176),
    svg.fillPath("M0 216q200-30 400 6v78H0z", lighting.lawn),
    drawPalm(48, 232, 1.2),
    drawGiraffe(168, 266, 1.15),
    drawGiraffe(272, 268, 0.62),
    drawShrub(366, 288, 1.2, colors.CORAL),
    drawShrub(60, 296, 1, colors.GOLD),
  ];
}

export const PARK_SCENES = {
  garden: drawGarden,
  meadow: drawMeadow,
  zoo: drawZoo,
};
