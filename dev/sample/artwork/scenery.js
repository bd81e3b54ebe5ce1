// Backgrounds and props that several scenes share. The canvas is 400 by 300 units.

import * as colors from "./colors.js";
import * as svg from "./shapes.js";

export function drawSky(lighting, sunX = 318) {
  const cloudX = sunX > 200 ? 44 : 270;
  return [
    svg.drawRect(0, 0, 400, 300, lighting.sky),
    svg.scatterShapes(lighting.starCount ?? 0, [0, 4, 400, 130], (x, y) =>
      svg.drawCircle(x, y, 1, colors.CREAM),
    ),
    svg.drawCircle(
      sunX,
      lighting.sunY,
      lighting.starCount ? 18 : 32,
      lighting.sun,
    ),
    svg.drawRect(cloudX, 56, 78, 14, lighting.cloud, 7),
    svg.drawRect(cloudX + 18, 45, 38, 20, lighting.cloud, 10),
  ];
}

export function drawMountains(lighting, y = 0) {
  return svg.transformShapes({ y }, [
    svg.fillPath(
      "M0 150l58-34 44 18 76-44 66 34 40-12 116 46V360H0z",
      lighting.mountain,
    ),
    svg.fillPath("M0 186l84-26 78 20 104-30 134 34V360H0z", lighting.hill),
  ]);
}

/** Fills the canvas from `y` to its bottom edge. */
export function drawGround(y, color) {
  return svg.drawRect(0, y, 400, 300 - y, color);
}

export function drawSea(lighting, y) {
  return [
    drawGround(y, lighting.sea),
    svg.scatterShapes(
      Math.round((300 - y) / 7),
      [-10, y + 8, 400, 288 - y],
      (waveX, waveY, index) =>
        svg.drawRect(
          waveX,
          waveY,
          16 + (index % 3) * 9,
          2.5,
          lighting.wave,
          1.25,
        ),
    ),
  ];
}

export function drawPalm(x, y, scale) {
  const frond = svg.fillPath("M0 0Q20-19 42 3Q21-7 0 3z", colors.PINE);
  return svg.transformShapes({ x, y, scale }, [
    svg.fillPath("M-4 0Q3-55-2-110h4Q9-55 4 0z", colors.PINE),
    svg.mirrorShapes(
      0,
      [-58, -22, 14, 48].map((degrees) =>
        svg.transformShapes({ y: -110, degrees }, frond),
      ),
    ),
  ]);
}

export function drawTree(x, y, scale, color) {
  return svg.transformShapes({ x, y, scale }, [
    svg.strokePath("M0 0V-60M0-28l-16-22M0-36l16-18", colors.BROWN, 6),
    svg.drawCircle(-26, -66, 24, color),
    svg.drawCircle(26, -68, 25, color),
    svg.drawCircle(0, -86, 31, color),
    svg.scatterShapes(12, [-34, -98, 68, 44], (dotX, dotY) =>
      svg.drawCircle(dotX, dotY, 2.4, "#FFFFFF40"),
    ),
  ]);
}

export function drawShrub(x, y, scale, blossomColor) {
  return svg.transformShapes({ x, y, scale }, [
    svg.fillPath(
      "M-30 0a16 16 0 0 1 10-25a21 21 0 0 1 40 0a16 16 0 0 1 10 25z",
      colors.PINE,
    ),
    svg.scatterShapes(10, [-22, -29, 44, 24], (dotX, dotY) =>
      svg.drawCircle(dotX, dotY, 3, blossomColor),
    ),
  ]);
}

export function drawPottedPlant(x, y, scale) {
  return svg.transformShapes({ x, y, scale }, [
    [-52, 52, -26, 26, 0].map((degrees, index) =>
      svg.transformShapes(
        { y: -22, degrees },
        svg.fillPath(
          "M0 0Q-11-22 0-46Q11-22 0 0z",
          index % 4 < 2 ? colors.PINE : colors.LEAF,
        ),
      ),
    ),
    svg.fillPath("M-15-24h30l-5 24h-20z", colors.CLAY),
  ]);
}

/** Draws a tiled hip roof whose eaves rest on a wall that starts at (`x`, `y`). */
function drawRoof(x, y, width) {
  return [
    svg.drawRect(x, y, width, 4, colors.SHADOW),
    svg.fillPath(`M${x - 7} ${y}l13-16h${width - 12}l13 16z`, colors.CLAY),
  ];
}

export function drawBuilding(x, y, width, height, lighting) {
  return [
    svg.drawRect(x, y, width, height, lighting.wall),
    drawRoof(x, y, width),
  ];
}

export function drawArcade({ x, y, count, pitch, height }, color) {
  return svg.repeatShapes(count, (index) =>
    svg.drawArch(x + index * pitch, y, pitch * 0.6, height, color),
  );
}

export function drawParasol(transform, color) {
  return svg.transformShapes(transform, [
    svg.strokePath("M0 0V-100", colors.BROWN, 3),
    svg.fillPath("M-56-68Q-42-98 0-98T56-68z", color),
    svg.fillPath("M-32-68Q-24-96 0-98Q24-96 32-68z", colors.CREAM),
    svg.fillPath("M-11-68Q-8-92 0-98Q8-92 11-68z", color),
  ]);
}

export function drawStringLights(y) {
  return [
    svg.strokePath(`M0 ${y}q200 64 400 0`, colors.BROWN, 1.2),
    svg.repeatShapes(12, (index) => {
      const fraction = (index + 0.5) / 12;
      const bulbY = y + 128 * fraction * (1 - fraction) + 4;
      return [
        svg.drawCircle(400 * fraction, bulbY, 8, `${colors.GOLD}40`),
        svg.drawCircle(400 * fraction, bulbY, 4, colors.GOLD),
      ];
    }),
  ];
}

/** Draws a still life's wall and tiled counter. Objects stand at y = 232. */
export function drawCounter(lighting) {
  return [
    svg.drawRect(0, 0, 400, 300, lighting.room),
    svg.drawArch(78, 28, 244, 210, lighting.halo),
    drawGround(240, lighting.accent),
    svg.drawRect(0, 232, 400, 12, colors.CREAM),
    svg.repeatShapes(10, (index) => [
      svg.fillPath(
        `M${index * 40 + 20} 255l17 17-17 17-17-17z`,
        `${colors.CREAM}D9`,
      ),
      svg.drawCircle(index * 40 + 20, 272, 5, colors.GOLD),
    ]),
  ];
}

export function drawCitrusSlice(x, y, color) {
  return [
    svg.drawCircle(x, y, 19, color),
    svg.drawCircle(x, y, 16, colors.CREAM),
    svg.drawCircle(x, y, 14, color),
    [0, 60, 120].map((degrees) =>
      svg.transformShapes(
        { x, y, degrees },
        svg.strokePath("M-14 0h28", colors.CREAM, 1.6),
      ),
    ),
  ];
}
