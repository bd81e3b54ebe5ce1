// Scenes of the waterfront and the ocean.

import * as colors from "./colors.js";
import {
  drawGround,
  drawMountains,
  drawPalm,
  drawParasol,
  drawSea,
  drawSky,
  drawTree,
} from "./scenery.js";
import * as svg from "./shapes.js";

function drawGulls(x, y) {
  const gull = svg.strokePath("M-10 0q6-6 10 1q4-7 10-1", colors.NAVY, 1.8);
  return [
    svg.transformShapes({ x, y }, gull),
    svg.transformShapes({ x: x + 28, y: y + 14, scale: 0.7 }, gull),
  ];
}

function drawOpenWater(lighting, horizonY, sunX) {
  return [
    drawSky(lighting, sunX),
    svg.fillPath(
      `M150 ${horizonY}l46-13 30 5 44-15 52 14 30-4 48 13z`,
      lighting.mountain,
    ),
    drawSea(lighting, horizonY),
  ];
}

function drawSailboat(x, y, scale, color) {
  return svg.transformShapes({ x, y, scale }, [
    svg.drawEllipse(0, 12, 54, 4, colors.SHADOW),
    svg.strokePath("M0 0V-124", colors.BROWN, 2.5),
    svg.fillPath("M-4-118Q-22-60-54-14h50z", colors.CREAM),
    svg.fillPath("M4-108Q44-66 46-14H4z", color),
    svg.fillPath("M0-125l16 4-16 5z", colors.CLAY),
    svg.fillPath("M-56-6H58L40 12h-84z", colors.CREAM),
    svg.fillPath("M-49 5h96l-7 7h-84z", colors.NAVY),
  ]);
}

function drawWharf(lighting) {
  return [
    drawSky(lighting, 300),
    drawMountains(lighting, 14),
    drawSea(lighting, 196),
    [
      [140, 78, 48, lighting.wall],
      [228, 58, 34, colors.AQUA],
    ].map(([x, width, height, color]) => [
      svg.drawRect(x, 196 - height, width, height, color),
      svg.fillPath(
        `M${x - 7} ${197 - height}l${width / 2 + 7}-26 ${width / 2 + 7} 26z`,
        colors.CLAY,
      ),
      svg.repeatShapes(3, (index) =>
        svg.drawRect(
          x + (width / 7) * (1 + index * 2),
          206 - height,
          width / 7,
          16,
          lighting.window,
        ),
      ),
    ]),
    svg.strokePath("M179 124V96", colors.BROWN, 2),
    svg.fillPath("M180 96l20 6-20 6z", colors.GOLD),
    [40, 96, 316].map((x) => [
      svg.strokePath(`M${x} 196v-44`, colors.BROWN, 2.5),
      svg.drawCircle(x, 150, 5, colors.GOLD),
    ]),
    svg.repeatShapes(12, (index) => [
      svg.strokePath(`M${index * 29 + 6} 200v44`, colors.BROWN, 5),
      svg.strokePath(`M${index * 29 + 6} 196v-11`, colors.BROWN, 2),
      svg.drawRect(index * 29 - 2, 244, 16, 3, lighting.wave, 1.5),
    ]),
    svg.strokePath("M0 185h325M0 222h325", colors.BROWN, 2),
    svg.drawRect(0, 195, 334, 10, colors.WOOD),
    drawSailboat(362, 262, 0.36, colors.CORAL),
    drawGulls(206, 62),
  ];
}

function drawBeach(lighting) {
  return [
    drawOpenWater(lighting, 148, 262),
    svg.fillPath("M0 190q70-12 140 8t260 6v96H0z", colors.CREAM),
    svg.fillPath("M0 198q70-10 140 10t260 6v86H0z", lighting.sand),
    drawPalm(74, 240, 1.5),
    drawPalm(30, 228, 1.1),
    svg.fillPath("M168 246h96l20 26H178z", lighting.accent),
    svg.strokePath("M186 248l11 22m49-22l16 22", colors.CREAM, 4),
    drawParasol({ x: 226, y: 250, scale: 1.2, degrees: -10 }, colors.CORAL),
    svg.drawCircle(314, 254, 13, colors.CREAM),
    svg.fillPath("M314 254v-13a13 13 0 0 1 13 13z", colors.GOLD),
    svg.fillPath("M314 254v13a13 13 0 0 1-13-13z", colors.TEAL),
    drawGulls(320, 78),
  ];
}

function drawBluffs(lighting) {
  return [
    drawOpenWater(lighting, 164, 300),
    svg.fillPath("M0 214h204q50 14 20 36t66 50H0z", colors.CREAM),
    svg.fillPath("M0 214h196q44 14 14 36t58 50H0z", lighting.sand),
    svg.fillPath("M0 132h168l10 34 14 16 8 40H0z", colors.TAN),
    svg.fillPath("M0 132h92l16 48 18 22 12 60L0 282z", "#C48F5E"),
    svg.strokePath(
      "M10 180h60m-40 30h70M8 240h54m70-72h30m-18 28h34",
      colors.SHADOW,
      4,
    ),
    svg.fillPath("M0 116q100-6 166 10q10 6 2 12L0 146z", lighting.lawn),
    drawTree(70, 126, 0.75, colors.PINE),
    drawPalm(138, 130, 0.62),
    drawSailboat(304, 204, 0.36, colors.GOLD),
    drawGulls(200, 74),
  ];
}

function drawSailing(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting, 6),
    drawSea(lighting, 200),
    drawSailboat(74, 218, 0.55, colors.GOLD),
    drawSailboat(330, 214, 0.42, colors.AQUA),
    drawSailboat(200, 244, 1.45, colors.CORAL),
  ];
}

function drawWhale(lighting) {
  return [
    drawOpenWater(lighting, 168, 320),
    svg.fillPath(
      "M168 244q18-44 14-78Q112 160 100 90q26 20 58 18t42 22q10-24 42-22t58-18q-12 70-82 76q-2 40 20 78z",
      colors.NAVY,
    ),
    svg.mirrorShapes(200, [
      svg.fillPath("M118 116q24 10 44 8t26 26q-50-2-70-34z", "#FFFFFF30"),
      svg.strokePath("M124 156v12m16-2v20m18-12v10", colors.CREAM, 2.5),
      [
        [140, 246, 8],
        [160, 242, 13],
        [186, 244, 15],
      ].map(([x, y, radius]) =>
        svg.drawArch(
          x - radius,
          y - radius,
          radius * 2,
          254 - y + radius,
          colors.CREAM,
        ),
      ),
    ]),
    svg.drawRect(112, 250, 176, 6, colors.CREAM, 3),
    drawSailboat(58, 182, 0.3, colors.CORAL),
    drawGulls(176, 56),
  ];
}

function drawKayaker(x, y, scale, color) {
  return svg.transformShapes({ x, y, scale }, [
    svg.drawRect(-84, 10, 168, 4, colors.GLASS, 2),
    svg.drawArch(-14, -42, 28, 42, colors.CLAY),
    svg.drawCircle(0, -53, 11, colors.WOOD),
    svg.drawArch(-10, -69, 20, 12, colors.CREAM),
    svg.drawRect(-19, -59, 38, 4, colors.CREAM, 2),
    svg.fillPath("M-96-12Q0 2 96-12Q72 12 40 12h-80q-32 0-56-24z", color),
    svg.strokePath("M-44-54L56 12", colors.BROWN, 3),
    svg.strokePath("M-10-32l-10-5M8-32l14 20", colors.WOOD, 7),
    [
      [-50, -58],
      [60, 15],
    ].map(([bladeX, bladeY]) =>
      svg.transformShapes(
        { x: bladeX, y: bladeY, degrees: 33 },
        svg.drawEllipse(0, 0, 16, 7, colors.CREAM),
      ),
    ),
  ]);
}

function drawKayak(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting, -14),
    drawSea(lighting, 176),
    [30, 58, 84].map((x) => drawPalm(x, 176, 0.36)),
    svg.drawRect(0, 173, 400, 5, lighting.sand),
    drawKayaker(322, 200, 0.48, colors.CORAL),
    drawKayaker(186, 238, 1.3, colors.GOLD),
  ];
}

function drawSurfboards(lighting) {
  return [
    drawOpenWater(lighting, 168, 336),
    [
      [132, -8, colors.CORAL, colors.CREAM],
      [200, 0, colors.CREAM, lighting.accent],
      [268, 8, colors.GOLD, colors.NAVY],
    ].map(([x, degrees, color, stripeColor]) =>
      svg.transformShapes(
        { x, y: 256, degrees, scale: degrees === 0 ? 1.12 : 1 },
        [
          svg.fillPath("M-20 0Q-44-120 0-192Q44-120 20 0z", color),
          svg.strokePath("M0-184V0", stripeColor, 2),
          svg.fillPath("M-28-104l28-14 28 14v14l-28-14-28 14z", stripeColor),
        ],
      ),
    ),
    svg.fillPath("M0 226q90 22 200 16t200-18v76H0z", lighting.sand),
    drawPalm(34, 262, 1.4),
    svg.scatterShapes(22, [10, 256, 380, 38], (x, y) =>
      svg.drawCircle(x, y, 1.5, colors.SHADOW),
    ),
  ];
}

function drawBicycle(lighting) {
  return [
    drawOpenWater(lighting, 150, 280),
    drawGround(178, lighting.sand),
    svg.drawRect(0, 246, 400, 32, colors.SHADOW),
    drawPalm(36, 226, 1.4),
    drawPalm(368, 222, 1.25),
    [132, 270].map((x) =>
      svg.transformShapes({ x, y: 218 }, [
        svg.repeatShapes(6, (index) =>
          svg.transformShapes(
            { degrees: index * 30 },
            svg.strokePath("M-40 0h80", colors.CREAM, 1.2),
          ),
        ),
        svg.strokePath(
          "M-42 0a42 42 0 0 0 84 0a42 42 0 0 0-84 0",
          colors.INK,
          6,
        ),
      ]),
    ),
    svg.strokePath(
      "M132 218h62l-22-66zM194 218q40-20 56-64q-40-4-76 8M270 218l-26-86",
      lighting.accent,
      6,
    ),
    svg.strokePath(
      "M244 132q-2-14-26-10M172 152l-3-10M194 218l10 16h9",
      colors.INK,
      4,
    ),
    svg.drawRect(152, 134, 34, 9, colors.BROWN, 4.5),
    svg.drawCircle(194, 218, 9, colors.INK),
    [
      [260, colors.CORAL],
      [284, colors.MAGENTA],
      [272, colors.GOLD],
    ].map(([x, color], index) => svg.drawCircle(x, 126 - index * 3, 9, color)),
    svg.fillPath("M250 128h44l-6 28h-32z", colors.WOOD),
  ];
}

export const COAST_SCENES = {
  beach: drawBeach,
  bicycle: drawBicycle,
  bluffs: drawBluffs,
  kayak: drawKayak,
  sailing: drawSailing,
  surfboards: drawSurfboards,
  whale: drawWhale,
  wharf: drawWharf,
};
