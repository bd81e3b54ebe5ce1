// Scenes of shops and their goods.

import * as colors from "./colors.js";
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
import * as svg from "./shapes.js";

const PRODUCT_COLORS = [
  colors.CLAY,
  colors.GOLD,
  colors.NAVY,
  colors.CORAL,
  colors.LEAF,
  colors.CREAM,
  colors.BLUE,
];

function getProductColor(index) {
  return PRODUCT_COLORS[index % PRODUCT_COLORS.length];
}

function drawAwning(x, y, stripeCount, color) {
  return [
    svg.drawRect(x + 4, y + 20, stripeCount * 24 - 8, 28, colors.SHADOW),
    svg.repeatShapes(stripeCount, (index) =>
      svg.fillPath(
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
    svg.drawRect(102, 160, 124, 76, lighting.window),
    svg.drawRect(246, 160, 52, 98, colors.WOOD),
    svg.drawRect(254, 168, 36, 50, lighting.window),
    svg.repeatShapes(4, (index) =>
      svg.drawRect(
        112 + index * 28,
        204 + (index % 2) * 10,
        20,
        32,
        getProductColor(index + 3),
        5,
      ),
    ),
    svg.drawRect(98, 234, 132, 24, lighting.accent),
    svg.repeatShapes(6, (index) =>
      svg.fillPath(`M${109 + index * 22} 239l7 7-7 7-7-7z`, colors.CREAM),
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
    svg.drawArch(70, 16, 260, 290, lighting.halo),
    [
      [134, 108, 7],
      [250, 84, 11],
    ].map(([shelfY, left, bookCount], shelfIndex) => [
      svg.repeatShapes(bookCount, (index) => {
        const height = 60 + ((index * 7 + shelfIndex * 3) % 5) * 6;
        const x = left + index * 21;
        return [
          svg.drawRect(
            x,
            shelfY - height,
            19,
            height,
            getProductColor(index + shelfIndex * 2),
            2,
          ),
          svg.drawRect(x + 4, shelfY - height + 10, 11, 4, colors.TAN),
          svg.drawRect(x + 4, shelfY - 14, 11, 2, colors.TAN),
        ];
      }),
      svg.drawRect(56, shelfY, 288, 10, colors.WOOD, 3),
    ]),
    drawPottedPlant(286, 134, 0.9),
  ];
}

function drawPottery(lighting) {
  return [
    drawCounter(lighting),
    svg.strokePath(
      "M180 104c-40-10-40 30-24 38M220 104c40-10 40 30 24 38",
      colors.CLAY,
      7,
    ),
    svg.fillPath(
      "M176 232q-62-76 4-118V88l-8-12h56l-8 12v26q66 42 4 118z",
      colors.CLAY,
    ),
    svg.strokePath(
      "M156 168l11-12 11 12 11-12 11 12 11-12 11 12 11-12 11 12M158 184h84",
      colors.CREAM,
      3.5,
    ),
    svg.fillPath("M84 232q-22-44 10-66v-26h20v26q32 22 10 66z", colors.CREAM),
    [88, 104, 120].map((x) => svg.drawCircle(x, 200, 5, colors.BLUE)),
    svg.strokePath("M104 140q-2-30-14-52", colors.PINE, 2),
    [
      [84, 92],
      [104, 102],
      [90, 116],
    ].map(([x, y]) => svg.drawEllipse(x, y, 9, 5, colors.LEAF)),
    svg.fillPath("M254 190h88q-2 32-28 42h-32q-26-10-28-42z", colors.NAVY),
    svg.strokePath("M266 204h64", colors.GOLD, 4),
  ];
}

function drawClothing(lighting) {
  const shirtPath =
    "M-12 0q12 10 24 0l22 10 12 30-16 6-5-12v62h-50V34l-5 12-16-6 12-30z";
  const dressPath = "M-16 0h7q9 16 18 0h7l2 46 24 92h-84l24-92z";
  return [
    drawGround(0, lighting.room),
    svg.drawCircle(200, 156, 126, lighting.halo),
    drawGround(256, colors.TAN),
    svg.strokePath("M66 268V62h268v206M50 268h32m236 0h32", colors.BROWN, 5),
    [
      [122, shirtPath, colors.CREAM],
      [278, shirtPath, lighting.accent],
      [200, dressPath, colors.CORAL],
    ].map(([x, pathData, color]) =>
      svg.transformShapes({ x, y: 86 }, [
        svg.strokePath("M0-26v16l-26 16h52L0-10", colors.WOOD, 2.5),
        svg.fillPath(pathData, color),
        svg.repeatShapes(4, (index) =>
          svg.drawCircle(0, 22 + index * 18, 2, colors.GOLD),
        ),
      ]),
    ),
    svg.drawRect(181, 128, 38, 7, colors.CREAM),
    svg.drawArch(100, 236, 44, 28, colors.GOLD),
    svg.drawRect(100, 254, 44, 7, colors.CLAY),
    svg.drawEllipse(122, 265, 42, 6, colors.GOLD),
    drawPottedPlant(368, 274, 1.1),
  ];
}

function drawMarket(lighting) {
  return [
    drawSky(lighting, 360),
    drawMountains(lighting, 20),
    drawGround(244, lighting.sand),
    svg.strokePath("M80 90v176M320 90v176", colors.BROWN, 6),
    svg.fillPath("M68 76l30-32h204l30 32z", lighting.accent),
    drawAwning(68, 76, 11, lighting.accent),
    [colors.ORANGE, colors.LIME, colors.CLAY].map((color, crateIndex) =>
      svg.transformShapes({ x: 90 + crateIndex * 75, y: 190 }, [
        [4, 3, 2].map((fruitCount, row) =>
          svg.repeatShapes(fruitCount, (index) => [
            svg.drawCircle(
              11 + row * 8 + index * 16,
              -5 - row * 13,
              8.5,
              color,
            ),
            svg.drawCircle(
              9 + row * 8 + index * 16,
              -8 - row * 13,
              2,
              colors.GLASS,
            ),
          ]),
        ),
        svg.drawRect(0, 0, 70, 28, colors.TAN, 2),
        svg.drawRect(23, 7, 24, 14, colors.CREAM, 2),
      ]),
    ),
    svg.drawRect(72, 218, 256, 48, colors.WOOD, 3),
    svg.strokePath("M76 234h248M76 250h248", colors.SHADOW, 2),
    drawPottedPlant(40, 272, 1),
  ];
}

function drawFlowers(lighting) {
  return [
    drawCounter(lighting),
    [
      [106, 0.8, colors.VIOLET],
      [294, 0.8, colors.MAGENTA],
      [200, 1.15, colors.ORANGE],
    ].map(([x, scale, color]) =>
      svg.transformShapes({ x, y: 232, scale }, [
        [
          [-36, -104],
          [36, -106],
          [-20, -138],
          [18, -142],
          [0, -102],
        ].map(([headX, headY]) => [
          svg.strokePath(`M0-50Q0-80 ${headX} ${headY}`, colors.PINE, 2.5),
          svg.repeatShapes(6, (index) =>
            svg.transformShapes(
              { x: headX, y: headY, degrees: index * 60 },
              svg.drawCircle(0, -10, 7, color),
            ),
          ),
          svg.drawCircle(headX, headY, 6, colors.CREAM),
        ]),
        svg.mirrorShapes(
          0,
          svg.fillPath("M-4-58q-30 0-38-24q30-2 38 24z", colors.LEAF),
        ),
        svg.fillPath("M-28-60h56l-7 60h-42z", colors.NAVY),
        svg.drawRect(-26, -46, 52, 5, colors.CREAM),
      ]),
    ),
  ];
}

function drawRecords(lighting) {
  return [
    drawCounter(lighting),
    [76, 62, 61, 50, 49].map((radius, index) =>
      svg.drawCircle(
        252,
        154,
        radius,
        index % 2 === 0 ? colors.INK : "#5A6266",
      ),
    ),
    svg.drawCircle(252, 154, 26, colors.CORAL),
    svg.drawCircle(252, 154, 4, colors.CREAM),
    svg.drawRect(76, 74, 158, 158, colors.CREAM, 3),
    svg.drawCircle(186, 122, 26, colors.GOLD),
    svg.fillPath("M84 224v-44q14-62 66-52q-28 14-14 42t90 14v40z", colors.TEAL),
    svg.fillPath("M84 224v-16q36-20 70-4t72-2v22z", colors.NAVY),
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
