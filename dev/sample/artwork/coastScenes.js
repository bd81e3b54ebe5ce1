// Scenes of the waterfront and the ocean.

import {
  AQUA,
  BROWN,
  CLAY,
  CORAL,
  CREAM,
  GLASS,
  GOLD,
  INK,
  MAGENTA,
  NAVY,
  PINE,
  SHADOW,
  TAN,
  TEAL,
  WOOD,
} from "./colors.js";
import {
  drawGround,
  drawMountains,
  drawPalm,
  drawParasol,
  drawSea,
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
  transformShapes,
} from "./shapes.js";

function drawGulls(x, y) {
  const gull = strokePath("M-10 0q6-6 10 1q4-7 10-1", NAVY, 1.8);
  return [
    transformShapes({ x, y }, gull),
    transformShapes({ x: x + 28, y: y + 14, scale: 0.7 }, gull),
  ];
}

function drawOpenWater(lighting, horizonY, sunX) {
  return [
    drawSky(lighting, sunX),
    fillPath(
      `M150 ${horizonY}l46-13 30 5 44-15 52 14 30-4 48 13z`,
      lighting.mountain,
    ),
    drawSea(lighting, horizonY),
  ];
}

function drawSailboat(x, y, scale, color) {
  return transformShapes({ x, y, scale }, [
    drawEllipse(0, 12, 54, 4, SHADOW),
    strokePath("M0 0V-124", BROWN, 2.5),
    fillPath("M-4-118Q-22-60-54-14h50z", CREAM),
    fillPath("M4-108Q44-66 46-14H4z", color),
    fillPath("M0-125l16 4-16 5z", CLAY),
    fillPath("M-56-6H58L40 12h-84z", CREAM),
    fillPath("M-49 5h96l-7 7h-84z", NAVY),
  ]);
}

function drawWharf(lighting) {
  return [
    drawSky(lighting, 300),
    drawMountains(lighting, 14),
    drawSea(lighting, 196),
    [
      [140, 78, 48, lighting.wall],
      [228, 58, 34, AQUA],
    ].map(([x, width, height, color]) => [
      drawRect(x, 196 - height, width, height, color),
      fillPath(
        `M${x - 7} ${197 - height}l${width / 2 + 7}-26 ${width / 2 + 7} 26z`,
        CLAY,
      ),
      repeatShapes(3, (index) =>
        drawRect(
          x + (width / 7) * (1 + index * 2),
          206 - height,
          width / 7,
          16,
          lighting.window,
        ),
      ),
    ]),
    strokePath("M179 124V96", BROWN, 2),
    fillPath("M180 96l20 6-20 6z", GOLD),
    [40, 96, 316].map((x) => [
      strokePath(`M${x} 196v-44`, BROWN, 2.5),
      drawCircle(x, 150, 5, GOLD),
    ]),
    repeatShapes(12, (index) => [
      strokePath(`M${index * 29 + 6} 200v44`, BROWN, 5),
      strokePath(`M${index * 29 + 6} 196v-11`, BROWN, 2),
      drawRect(index * 29 - 2, 244, 16, 3, lighting.wave, 1.5),
    ]),
    strokePath("M0 185h325M0 222h325", BROWN, 2),
    drawRect(0, 195, 334, 10, WOOD),
    drawSailboat(362, 262, 0.36, CORAL),
    drawGulls(206, 62),
  ];
}

function drawBeach(lighting) {
  return [
    drawOpenWater(lighting, 148, 262),
    fillPath("M0 190q70-12 140 8t260 6v96H0z", CREAM),
    fillPath("M0 198q70-10 140 10t260 6v86H0z", lighting.sand),
    drawPalm(74, 240, 1.5),
    drawPalm(30, 228, 1.1),
    fillPath("M168 246h96l20 26H178z", lighting.accent),
    strokePath("M186 248l11 22m49-22l16 22", CREAM, 4),
    drawParasol({ x: 226, y: 250, scale: 1.2, degrees: -10 }, CORAL),
    drawCircle(314, 254, 13, CREAM),
    fillPath("M314 254v-13a13 13 0 0 1 13 13z", GOLD),
    fillPath("M314 254v13a13 13 0 0 1-13-13z", TEAL),
    drawGulls(320, 78),
  ];
}

function drawBluffs(lighting) {
  return [
    drawOpenWater(lighting, 164, 300),
    fillPath("M0 214h204q50 14 20 36t66 50H0z", CREAM),
    fillPath("M0 214h196q44 14 14 36t58 50H0z", lighting.sand),
    fillPath("M0 132h168l10 34 14 16 8 40H0z", TAN),
    fillPath("M0 132h92l16 48 18 22 12 60L0 282z", "#C48F5E"),
    strokePath("M10 180h60m-40 30h70M8 240h54m70-72h30m-18 28h34", SHADOW, 4),
    fillPath("M0 116q100-6 166 10q10 6 2 12L0 146z", lighting.lawn),
    drawTree(70, 126, 0.75, PINE),
    drawPalm(138, 130, 0.62),
    drawSailboat(304, 204, 0.36, GOLD),
    drawGulls(200, 74),
  ];
}

function drawSailing(lighting) {
  return [
    drawSky(lighting),
    drawMountains(lighting, 6),
    drawSea(lighting, 200),
    drawSailboat(74, 218, 0.55, GOLD),
    drawSailboat(330, 214, 0.42, AQUA),
    drawSailboat(200, 244, 1.45, CORAL),
  ];
}

function drawWhale(lighting) {
  return [
    drawOpenWater(lighting, 168, 320),
    fillPath(
      "M168 244q18-44 14-78Q112 160 100 90q26 20 58 18t42 22q10-24 42-22t58-18q-12 70-82 76q-2 40 20 78z",
      NAVY,
    ),
    mirrorShapes(200, [
      fillPath("M118 116q24 10 44 8t26 26q-50-2-70-34z", "#FFFFFF30"),
      strokePath("M124 156v12m16-2v20m18-12v10", CREAM, 2.5),
      [
        [140, 246, 8],
        [160, 242, 13],
        [186, 244, 15],
      ].map(([x, y, radius]) =>
        drawArch(x - radius, y - radius, radius * 2, 254 - y + radius, CREAM),
      ),
    ]),
    drawRect(112, 250, 176, 6, CREAM, 3),
    drawSailboat(58, 182, 0.3, CORAL),
    drawGulls(176, 56),
  ];
}

function drawKayaker(x, y, scale, color) {
  return transformShapes({ x, y, scale }, [
    drawRect(-84, 10, 168, 4, GLASS, 2),
    drawArch(-14, -42, 28, 42, CLAY),
    drawCircle(0, -53, 11, WOOD),
    drawArch(-10, -69, 20, 12, CREAM),
    drawRect(-19, -59, 38, 4, CREAM, 2),
    fillPath("M-96-12Q0 2 96-12Q72 12 40 12h-80q-32 0-56-24z", color),
    strokePath("M-44-54L56 12", BROWN, 3),
    strokePath("M-10-32l-10-5M8-32l14 20", WOOD, 7),
    [
      [-50, -58],
      [60, 15],
    ].map(([bladeX, bladeY]) =>
      transformShapes(
        { x: bladeX, y: bladeY, degrees: 33 },
        drawEllipse(0, 0, 16, 7, CREAM),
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
    drawRect(0, 173, 400, 5, lighting.sand),
    drawKayaker(322, 200, 0.48, CORAL),
    drawKayaker(186, 238, 1.3, GOLD),
  ];
}

function drawSurfboards(lighting) {
  return [
    drawOpenWater(lighting, 168, 336),
    [
      [132, -8, CORAL, CREAM],
      [200, 0, CREAM, lighting.accent],
      [268, 8, GOLD, NAVY],
    ].map(([x, degrees, color, stripeColor]) =>
      transformShapes({ x, y: 256, degrees, scale: degrees === 0 ? 1.12 : 1 }, [
        fillPath("M-20 0Q-44-120 0-192Q44-120 20 0z", color),
        strokePath("M0-184V0", stripeColor, 2),
        fillPath("M-28-104l28-14 28 14v14l-28-14-28 14z", stripeColor),
      ]),
    ),
    fillPath("M0 226q90 22 200 16t200-18v76H0z", lighting.sand),
    drawPalm(34, 262, 1.4),
    scatterShapes(22, [10, 256, 380, 38], (x, y) =>
      drawCircle(x, y, 1.5, SHADOW),
    ),
  ];
}

function drawBicycle(lighting) {
  return [
    drawOpenWater(lighting, 150, 280),
    drawGround(178, lighting.sand),
    drawRect(0, 246, 400, 32, SHADOW),
    drawPalm(36, 226, 1.4),
    drawPalm(368, 222, 1.25),
    [132, 270].map((x) =>
      transformShapes({ x, y: 218 }, [
        repeatShapes(6, (index) =>
          transformShapes(
            { degrees: index * 30 },
            strokePath("M-40 0h80", CREAM, 1.2),
          ),
        ),
        strokePath("M-42 0a42 42 0 0 0 84 0a42 42 0 0 0-84 0", INK, 6),
      ]),
    ),
    strokePath(
      "M132 218h62l-22-66zM194 218q40-20 56-64q-40-4-76 8M270 218l-26-86",
      lighting.accent,
      6,
    ),
    strokePath("M244 132q-2-14-26-10M172 152l-3-10M194 218l10 16h9", INK, 4),
    drawRect(152, 134, 34, 9, BROWN, 4.5),
    drawCircle(194, 218, 9, INK),
    [
      [260, CORAL],
      [284, MAGENTA],
      [272, GOLD],
    ].map(([x, color], index) => drawCircle(x, 126 - index * 3, 9, color)),
    fillPath("M250 128h44l-6 28h-32z", WOOD),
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
