// Still lifes of food.

import * as colors from "./colors.js";
import { drawCitrusSlice, drawCounter, drawGround } from "./scenery.js";
import * as svg from "./shapes.js";

function drawTablecloth(lighting) {
  return [
    drawGround(0, lighting.halo),
    svg.repeatShapes(7, (index) => [
      svg.drawRect(index * 60 + 5, 0, 30, 300, colors.GLASS),
      svg.drawRect(0, index * 60 + 15, 400, 30, colors.GLASS),
    ]),
    svg.drawCircle(204, 156, 116, colors.SHADOW),
  ];
}

function drawHerbLeaf(x, y, degrees) {
  return svg.transformShapes(
    { x, y, degrees },
    svg.fillPath("M-13 0Q0-13 13 0Q0 13-13 0z", colors.LEAF),
  );
}

function drawSeafood(lighting) {
  return [
    drawTablecloth(lighting),
    svg.drawCircle(200, 150, 116, lighting.accent),
    svg.drawCircle(200, 150, 106, colors.CREAM),
    svg.transformShapes({ x: 200, y: 148, degrees: -18 }, [
      svg.fillPath(
        "M50 0l42-30q-10 30 0 60zM-26-30q30-30 58 12zM-6 30q22 20 34-10z",
        colors.CLAY,
      ),
      svg.fillPath("M-92 0Q-30-72 64 0Q-30 72-92 0z", colors.CORAL),
      svg.strokePath(
        "M-50-24q14 24 0 48M-18-18l-6 36M4-18l-6 36M25-12l-5 24",
        colors.CREAM,
        3,
      ),
      svg.drawCircle(-67, -5, 4, colors.INK),
    ]),
    drawCitrusSlice(212, 216, colors.GOLD),
    drawCitrusSlice(246, 200, colors.GOLD),
    [
      [150, 94, -40],
      [172, 80, 10],
      [170, 222, 30],
    ].map((leaf) => drawHerbLeaf(...leaf)),
    svg.strokePath(
      "M56 232V120m-10-42v30q0 12 10 12t10-12V78m-10 0v40M344 232V80",
      colors.NAVY,
      5,
    ),
    svg.fillPath("M344 76q20 30 14 84h-14z", colors.NAVY),
  ];
}

function drawPizza(lighting) {
  return [
    drawTablecloth(lighting),
    svg.strokePath("M290 196l72 40", colors.WOOD, 30),
    svg.drawCircle(200, 150, 118, colors.WOOD),
    svg.drawCircle(200, 150, 106, colors.TAN),
    svg.drawCircle(200, 150, 91, "#CF4E2E"),
    svg.repeatShapes(6, (index) =>
      svg.transformShapes({ x: 200, y: 150, degrees: index * 60 + 12 }, [
        svg.drawEllipse(56, 30, 17, 14 + (index % 3), colors.CREAM),
        svg.drawCircle(24, 14, 8, colors.CREAM),
        drawHerbLeaf(42, 48, index * 50),
        svg.drawCircle(76, 12, 4, colors.INK),
        svg.strokePath("M0 0h105", colors.WOOD, 2),
      ]),
    ),
  ];
}

function drawTacos(lighting) {
  const fillingColors = [colors.LEAF, colors.CLAY, colors.LIME, colors.BROWN];
  return [
    drawCounter(lighting),
    [
      [144, 1.05],
      [246, 1.2],
    ].map(([x, scale]) =>
      svg.transformShapes({ x, y: 218, scale }, [
        svg.fillPath("M-66 0a62 74 0 0 1 124 0z", colors.ORANGE),
        svg.repeatShapes(13, (index) =>
          svg.transformShapes(
            { y: -8, degrees: index * 13 - 80 },
            svg.drawCircle(0, -54, 11, fillingColors[index % 4]),
          ),
        ),
        svg.fillPath("M-54 0a59 60 0 0 1 118 0z", colors.GOLD),
        svg.scatterShapes(10, [-30, -40, 70, 34], (dotX, dotY) =>
          svg.drawCircle(dotX, dotY, 1.8, colors.ORANGE),
        ),
      ]),
    ),
    svg.fillPath("M58 216h284q-8 16-34 16H92q-26 0-34-16z", colors.NAVY),
    drawCitrusSlice(84, 198, colors.LIME),
    svg.strokePath("M0 30h400", colors.BROWN, 1.2),
    svg.repeatShapes(8, (index) => [
      svg.fillPath(
        `M${index * 50 + 5} 30h40v36l-10-6-10 6-10-6-10 6z`,
        [colors.MAGENTA, colors.TEAL, colors.ORANGE, colors.LEAF][index % 4],
      ),
      svg.drawCircle(index * 50 + 25, 45, 6, colors.CREAM),
    ]),
  ];
}

function drawPancakes(lighting) {
  return [
    drawCounter(lighting),
    svg.fillPath("M88 218h224q-8 14-34 14H122q-26 0-34-14z", colors.NAVY),
    svg.repeatShapes(5, (index) => [
      svg.drawRect(
        120 + (index % 2) * 5,
        198 - index * 19,
        156,
        20,
        "#D08F45",
        10,
      ),
      svg.drawRect(
        122 + (index % 2) * 5,
        205 - index * 19,
        152,
        7,
        "#F6D596",
        3.5,
      ),
    ]),
    svg.fillPath(
      "M142 121h116v22a7 7 0 0 1-14 0v-4h-18v34a8 8 0 0 1-16 0v-32h-34v12a7 7 0 0 1-14 0v-16q-20 0-20-16z",
      colors.WOOD,
    ),
    svg.drawRect(182, 106, 36, 17, "#FFEFA8", 4),
    [
      [164, 115],
      [234, 115],
      [106, 211],
      [294, 211],
    ].map(([x, y], index) =>
      svg.drawCircle(x, y, 8, index % 3 === 0 ? colors.BLUE : colors.MAGENTA),
    ),
    svg.strokePath(
      "M184 90q-8-12 0-22t0-20M214 90q-8-12 0-22t0-20",
      colors.GLASS,
      5,
    ),
  ];
}

function drawBakery(lighting) {
  return [
    drawCounter(lighting),
    [
      [118, -12],
      [150, 6],
    ].map(([x, degrees]) =>
      svg.transformShapes({ x, y: 216, degrees }, [
        svg.drawRect(-15, -156, 30, 156, "#D08F45", 15),
        svg.repeatShapes(4, (index) =>
          svg.strokePath(`M-6 ${-124 + index * 24}l12-12`, "#F9E3B4", 4),
        ),
      ]),
    ),
    svg.fillPath("M82 170h106l-12 62H94z", colors.WOOD),
    svg.strokePath("M90 186h90m-87 15h84m-81 15h78", colors.TAN, 3),
    svg.fillPath(
      "M198 186h132v7h-58v28l18 11h-52l18-11v-28h-58z",
      colors.CREAM,
    ),
    svg.mirrorShapes(
      264,
      [
        [216, 175, 0.55, -56],
        [236, 163, 0.82, -26],
        [264, 157, 1, 0],
      ].map(([x, y, scale, degrees]) =>
        svg.transformShapes({ x, y, scale, degrees }, [
          svg.drawEllipse(0, 0, 21, 29, "#B9722F"),
          svg.drawEllipse(0, -1, 18, 27, "#E6A550"),
        ]),
      ),
    ),
  ];
}

function drawIceCream(lighting) {
  return [
    drawCounter(lighting),
    [
      [126, [colors.LIME]],
      [200, [colors.CREAM, colors.MAGENTA]],
      [274, [colors.GOLD]],
    ].map(([x, scoopColors]) =>
      svg.transformShapes({ x, y: 144 }, [
        svg.fillPath("M-26 0h52L0 86z", colors.TAN),
        svg.strokePath(
          "M-18 14l26 34M2 10l14 18M18 14L-8 48M-2 10l-14 18",
          colors.WOOD,
          1.5,
        ),
        scoopColors.map((color, index) => [
          svg.drawArch(-29, -46 - index * 42, 58, 44, color),
          [-22, -7, 8, 22].map((dripX) =>
            svg.drawCircle(dripX, -3 - index * 42, 10, color),
          ),
          svg.strokePath(`M-16 ${-26 - index * 42}q3-8 11-10`, colors.GLASS, 4),
        ]),
      ]),
    ),
    svg.drawCircle(200, 51, 8, colors.WINE),
    svg.strokePath("M92 230v-40h216v40", colors.NAVY, 6),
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
