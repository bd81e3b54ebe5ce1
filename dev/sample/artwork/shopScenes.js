// Scenes of shops and their goods.

import {
  BLUE,
  BROWN,
  CLAY,
  CORAL,
  CREAM,
  GLASS,
  GOLD,
  INK,
  LEAF,
  LIME,
  MAGENTA,
  NAVY,
  ORANGE,
  PINE,
  SHADOW,
  TAN,
  TEAL,
  VIOLET,
  WOOD,
} from "./colors.js";
import {
  drawArcade,
  drawBuilding,
  drawCounter,
  drawGround,
  drawMountains,
  drawPalm,
  drawPottedPlant,
  drawSky,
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

const PRODUCT_COLORS = [CLAY, GOLD, NAVY, CORAL, LEAF, CREAM, BLUE];

function getProductColor(index) {
  return PRODUCT_COLORS[index % PRODUCT_COLORS.length];
}

function drawAwning(x, y, stripeCount, color) {
  return [
    drawRect(x + 4, y + 20, stripeCount * 24 - 8, 28, SHADOW),
    repeatShapes(stripeCount, (index) =>
      fillPath(
        `M${x + index * 24} ${y}h24v28a12 12 0 0 1-24 0z`,
        index % 2 === 0 ? color : "#FBEBD0",
      ),
    ),
  ];
}

function drawStorefront(lighting) {
  return [
    drawSky(lighting, 350),
    drawMountains(lighting),
    drawBuilding(78, 70, 244, 188, lighting),
    drawArcade(
      { x: 128, y: 86, count: 4, pitch: 40, height: 32 },
      lighting.window,
    ),
    drawRect(102, 160, 124, 76, lighting.window),
    drawRect(246, 160, 52, 98, WOOD),
    drawRect(254, 168, 36, 50, lighting.window),
    repeatShapes(4, (index) =>
      drawRect(
        112 + index * 28,
        204 + (index % 2) * 10,
        20,
        32,
        getProductColor(index + 3),
        5,
      ),
    ),
    drawRect(98, 234, 132, 24, lighting.accent),
    repeatShapes(6, (index) =>
      fillPath(`M${109 + index * 22} 239l7 7-7 7-7-7z`, CREAM),
    ),
    drawAwning(92, 134, 9, lighting.accent),
    drawGround(258, lighting.sand),
    drawPalm(40, 270, 1.35),
    drawPottedPlant(330, 268, 1),
  ];
}

function drawBooks(lighting) {
  return [
    drawGround(0, lighting.room),
    drawArch(70, 16, 260, 290, lighting.halo),
    [
      [134, 108, 7],
      [250, 84, 11],
    ].map(([shelfY, left, bookCount], shelfIndex) => [
      repeatShapes(bookCount, (index) => {
        const height = 60 + ((index * 7 + shelfIndex * 3) % 5) * 6;
        const x = left + index * 21;
        return [
          drawRect(
            x,
            shelfY - height,
            19,
            height,
            getProductColor(index + shelfIndex * 2),
            2,
          ),
          drawRect(x + 4, shelfY - height + 10, 11, 4, TAN),
          drawRect(x + 4, shelfY - 14, 11, 2, TAN),
        ];
      }),
      drawRect(56, shelfY, 288, 10, WOOD, 3),
    ]),
    drawPottedPlant(286, 134, 0.9),
  ];
}

function drawPottery(lighting) {
  return [
    drawCounter(lighting),
    strokePath(
      "M180 104c-40-10-40 30-24 38M220 104c40-10 40 30 24 38",
      CLAY,
      7,
    ),
    fillPath("M176 232q-62-76 4-118V88l-8-12h56l-8 12v26q66 42 4 118z", CLAY),
    strokePath(
      "M156 168l11-12 11 12 11-12 11 12 11-12 11 12 11-12 11 12M158 184h84",
      CREAM,
      3.5,
    ),
    fillPath("M84 232q-22-44 10-66v-26h20v26q32 22 10 66z", CREAM),
    [88, 104, 120].map((x) => drawCircle(x, 200, 5, BLUE)),
    strokePath("M104 140q-2-30-14-52", PINE, 2),
    [
      [84, 92],
      [104, 102],
      [90, 116],
    ].map(([x, y]) => drawEllipse(x, y, 9, 5, LEAF)),
    fillPath("M254 190h88q-2 32-28 42h-32q-26-10-28-42z", NAVY),
    strokePath("M266 204h64", GOLD, 4),
  ];
}

function drawClothing(lighting) {
  const shirtPath =
    "M-12 0q12 10 24 0l22 10 12 30-16 6-5-12v62h-50V34l-5 12-16-6 12-30z";
  const dressPath = "M-16 0h7q9 16 18 0h7l2 46 24 92h-84l24-92z";
  return [
    drawGround(0, lighting.room),
    drawCircle(200, 156, 126, lighting.halo),
    drawGround(256, TAN),
    strokePath("M66 268V62h268v206M50 268h32m236 0h32", BROWN, 5),
    [
      [122, shirtPath, CREAM],
      [278, shirtPath, lighting.accent],
      [200, dressPath, CORAL],
    ].map(([x, pathData, color]) =>
      transformShapes({ x, y: 86 }, [
        strokePath("M0-26v16l-26 16h52L0-10", WOOD, 2.5),
        fillPath(pathData, color),
        repeatShapes(4, (index) => drawCircle(0, 22 + index * 18, 2, GOLD)),
      ]),
    ),
    drawRect(181, 128, 38, 7, CREAM),
    drawArch(100, 236, 44, 28, GOLD),
    drawRect(100, 254, 44, 7, CLAY),
    drawEllipse(122, 265, 42, 6, GOLD),
    drawPottedPlant(368, 274, 1.1),
  ];
}

function drawMarket(lighting) {
  return [
    drawSky(lighting, 360),
    drawMountains(lighting, 20),
    drawGround(244, lighting.sand),
    strokePath("M80 90v176M320 90v176", BROWN, 6),
    fillPath("M68 76l30-32h204l30 32z", lighting.accent),
    drawAwning(68, 76, 11, lighting.accent),
    [ORANGE, LIME, CLAY].map((color, crateIndex) =>
      transformShapes({ x: 90 + crateIndex * 75, y: 190 }, [
        [4, 3, 2].map((fruitCount, row) =>
          repeatShapes(fruitCount, (index) => [
            drawCircle(11 + row * 8 + index * 16, -5 - row * 13, 8.5, color),
            drawCircle(9 + row * 8 + index * 16, -8 - row * 13, 2, GLASS),
          ]),
        ),
        drawRect(0, 0, 70, 28, TAN, 2),
        drawRect(23, 7, 24, 14, CREAM, 2),
      ]),
    ),
    drawRect(72, 218, 256, 48, WOOD, 3),
    strokePath("M76 234h248M76 250h248", SHADOW, 2),
    drawPottedPlant(40, 272, 1),
  ];
}

function drawFlowers(lighting) {
  return [
    drawCounter(lighting),
    [
      [106, 0.8, VIOLET],
      [294, 0.8, MAGENTA],
      [200, 1.15, ORANGE],
    ].map(([x, scale, color]) =>
      transformShapes({ x, y: 232, scale }, [
        [
          [-36, -104],
          [36, -106],
          [-20, -138],
          [18, -142],
          [0, -102],
        ].map(([headX, headY]) => [
          strokePath(`M0-50Q0-80 ${headX} ${headY}`, PINE, 2.5),
          repeatShapes(6, (index) =>
            transformShapes(
              { x: headX, y: headY, degrees: index * 60 },
              drawCircle(0, -10, 7, color),
            ),
          ),
          drawCircle(headX, headY, 6, CREAM),
        ]),
        mirrorShapes(0, fillPath("M-4-58q-30 0-38-24q30-2 38 24z", LEAF)),
        fillPath("M-28-60h56l-7 60h-42z", NAVY),
        drawRect(-26, -46, 52, 5, CREAM),
      ]),
    ),
  ];
}

function drawRecords(lighting) {
  return [
    drawCounter(lighting),
    [76, 62, 61, 50, 49].map((radius, index) =>
      drawCircle(252, 154, radius, index % 2 === 0 ? INK : "#5A6266"),
    ),
    drawCircle(252, 154, 26, CORAL),
    drawCircle(252, 154, 4, CREAM),
    drawRect(76, 74, 158, 158, CREAM, 3),
    drawCircle(186, 122, 26, GOLD),
    fillPath("M84 224v-44q14-62 66-52q-28 14-14 42t90 14v40z", TEAL),
    fillPath("M84 224v-16q36-20 70-4t72-2v22z", NAVY),
  ];
}

export const SHOP_SCENES = {
  books: drawBooks,
  clothing: drawClothing,
  flowers: drawFlowers,
  market: drawMarket,
  pottery: drawPottery,
  records: drawRecords,
  storefront: drawStorefront,
};
