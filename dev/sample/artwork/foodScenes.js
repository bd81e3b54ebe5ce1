// Still lifes of food.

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
  SHADOW,
  TAN,
  TEAL,
  WINE,
  WOOD,
} from "./colors.js";
import { drawCitrusSlice, drawCounter, drawGround } from "./scenery.js";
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

function drawTablecloth(lighting) {
  return [
    drawGround(0, lighting.halo),
    repeatShapes(7, (index) => [
      drawRect(index * 60 + 5, 0, 30, 300, GLASS),
      drawRect(0, index * 60 + 15, 400, 30, GLASS),
    ]),
    drawCircle(204, 156, 116, SHADOW),
  ];
}

function drawHerbLeaf(x, y, degrees) {
  return transformShapes(
    { x, y, degrees },
    fillPath("M-13 0Q0-13 13 0Q0 13-13 0z", LEAF),
  );
}

function drawSeafood(lighting) {
  return [
    drawTablecloth(lighting),
    drawCircle(200, 150, 116, lighting.accent),
    drawCircle(200, 150, 106, CREAM),
    transformShapes({ x: 200, y: 148, degrees: -18 }, [
      fillPath(
        "M50 0l42-30q-10 30 0 60zM-26-30q30-30 58 12zM-6 30q22 20 34-10z",
        CLAY,
      ),
      fillPath("M-92 0Q-30-72 64 0Q-30 72-92 0z", CORAL),
      strokePath(
        "M-50-24q14 24 0 48M-18-18l-6 36M4-18l-6 36M25-12l-5 24",
        CREAM,
        3,
      ),
      drawCircle(-67, -5, 4, INK),
    ]),
    drawCitrusSlice(212, 216, GOLD),
    drawCitrusSlice(246, 200, GOLD),
    [
      [150, 94, -40],
      [172, 80, 10],
      [170, 222, 30],
    ].map((leaf) => drawHerbLeaf(...leaf)),
    strokePath(
      "M56 232V120m-10-42v30q0 12 10 12t10-12V78m-10 0v40M344 232V80",
      NAVY,
      5,
    ),
    fillPath("M344 76q20 30 14 84h-14z", NAVY),
  ];
}

function drawPizza(lighting) {
  return [
    drawTablecloth(lighting),
    strokePath("M290 196l72 40", WOOD, 30),
    drawCircle(200, 150, 118, WOOD),
    drawCircle(200, 150, 106, TAN),
    drawCircle(200, 150, 91, "#CF4E2E"),
    repeatShapes(6, (index) =>
      transformShapes({ x: 200, y: 150, degrees: index * 60 + 12 }, [
        drawEllipse(56, 30, 17, 14 + (index % 3), CREAM),
        drawCircle(24, 14, 8, CREAM),
        drawHerbLeaf(42, 48, index * 50),
        drawCircle(76, 12, 4, INK),
        strokePath("M0 0h105", WOOD, 2),
      ]),
    ),
  ];
}

function drawTacos(lighting) {
  const fillingColors = [LEAF, CLAY, LIME, BROWN];
  return [
    drawCounter(lighting),
    [
      [144, 1.05],
      [246, 1.2],
    ].map(([x, scale]) =>
      transformShapes({ x, y: 218, scale }, [
        fillPath("M-66 0a62 74 0 0 1 124 0z", ORANGE),
        repeatShapes(13, (index) =>
          transformShapes(
            { y: -8, degrees: index * 13 - 80 },
            drawCircle(0, -54, 11, fillingColors[index % 4]),
          ),
        ),
        fillPath("M-54 0a59 60 0 0 1 118 0z", GOLD),
        scatterShapes(10, [-30, -40, 70, 34], (dotX, dotY) =>
          drawCircle(dotX, dotY, 1.8, ORANGE),
        ),
      ]),
    ),
    fillPath("M58 216h284q-8 16-34 16H92q-26 0-34-16z", NAVY),
    drawCitrusSlice(84, 198, LIME),
    strokePath("M0 30h400", BROWN, 1.2),
    repeatShapes(8, (index) => [
      fillPath(
        `M${index * 50 + 5} 30h40v36l-10-6-10 6-10-6-10 6z`,
        [MAGENTA, TEAL, ORANGE, LEAF][index % 4],
      ),
      drawCircle(index * 50 + 25, 45, 6, CREAM),
    ]),
  ];
}

function drawPancakes(lighting) {
  return [
    drawCounter(lighting),
    fillPath("M88 218h224q-8 14-34 14H122q-26 0-34-14z", NAVY),
    repeatShapes(5, (index) => [
      drawRect(120 + (index % 2) * 5, 198 - index * 19, 156, 20, "#D08F45", 10),
      drawRect(122 + (index % 2) * 5, 205 - index * 19, 152, 7, "#F6D596", 3.5),
    ]),
    fillPath(
      "M142 121h116v22a7 7 0 0 1-14 0v-4h-18v34a8 8 0 0 1-16 0v-32h-34v12a7 7 0 0 1-14 0v-16q-20 0-20-16z",
      WOOD,
    ),
    drawRect(182, 106, 36, 17, "#FFEFA8", 4),
    [
      [164, 115],
      [234, 115],
      [106, 211],
      [294, 211],
    ].map(([x, y], index) =>
      drawCircle(x, y, 8, index % 3 === 0 ? BLUE : MAGENTA),
    ),
    strokePath("M184 90q-8-12 0-22t0-20M214 90q-8-12 0-22t0-20", GLASS, 5),
  ];
}

function drawBakery(lighting) {
  return [
    drawCounter(lighting),
    [
      [118, -12],
      [150, 6],
    ].map(([x, degrees]) =>
      transformShapes({ x, y: 216, degrees }, [
        drawRect(-15, -156, 30, 156, "#D08F45", 15),
        repeatShapes(4, (index) =>
          strokePath(`M-6 ${-124 + index * 24}l12-12`, "#F9E3B4", 4),
        ),
      ]),
    ),
    fillPath("M82 170h106l-12 62H94z", WOOD),
    strokePath("M90 186h90m-87 15h84m-81 15h78", TAN, 3),
    fillPath("M198 186h132v7h-58v28l18 11h-52l18-11v-28h-58z", CREAM),
    mirrorShapes(
      264,
      [
        [216, 175, 0.55, -56],
        [236, 163, 0.82, -26],
        [264, 157, 1, 0],
      ].map(([x, y, scale, degrees]) =>
        transformShapes({ x, y, scale, degrees }, [
          drawEllipse(0, 0, 21, 29, "#B9722F"),
          drawEllipse(0, -1, 18, 27, "#E6A550"),
        ]),
      ),
    ),
  ];
}

function drawIceCream(lighting) {
  return [
    drawCounter(lighting),
    [
      [126, [LIME]],
      [200, [CREAM, MAGENTA]],
      [274, [GOLD]],
    ].map(([x, scoopColors]) =>
      transformShapes({ x, y: 144 }, [
        fillPath("M-26 0h52L0 86z", TAN),
        strokePath(
          "M-18 14l26 34M2 10l14 18M18 14L-8 48M-2 10l-14 18",
          WOOD,
          1.5,
        ),
        scoopColors.map((color, index) => [
          drawArch(-29, -46 - index * 42, 58, 44, color),
          [-22, -7, 8, 22].map((dripX) =>
            drawCircle(dripX, -3 - index * 42, 10, color),
          ),
          strokePath(`M-16 ${-26 - index * 42}q3-8 11-10`, GLASS, 4),
        ]),
      ]),
    ),
    drawCircle(200, 51, 8, WINE),
    strokePath("M92 230v-40h216v40", NAVY, 6),
  ];
}

export const FOOD_SCENES = {
  bakery: drawBakery,
  iceCream: drawIceCream,
  pancakes: drawPancakes,
  pizza: drawPizza,
  seafood: drawSeafood,
  tacos: drawTacos,
};
