// SVG primitives. Each returns markup; `shapes` is markup or a nested array of markup.

export function joinShapes(shapes) {
  return [shapes].flat(Infinity).join("");
}

export function drawRect(x, y, width, height, color, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, color) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawCircle(x, y, radius, color) {
  return drawEllipse(x, y, radius, radius, color);
}

export function fillPath(pathData, color) {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws a rectangle with a semicircular top. */
export function drawArch(x, y, width, height, color) {
  const radius = width / 2;
  return fillPath(
    `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`,
    color,
  );
}

/** Moves the origin of `shapes` to (`x`, `y`), then rotates and scales them around it. */
export function transformShapes(
  { x = 0, y = 0, scale = 1, degrees = 0 },
  shapes,
) {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${joinShapes(shapes)}</g>`;
}

/** Returns `shapes` and their reflection in the vertical line at `axisX`. */
export function mirrorShapes(axisX, shapes) {
  return [
    shapes,
    `<g transform="matrix(-1 0 0 1 ${2 * axisX} 0)">${joinShapes(shapes)}</g>`,
  ];
}

export function repeatShapes(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index));
}

/** Spreads `count` shapes evenly over a box, using the deterministic R2 low-discrepancy sequence. */
export function scatterShapes(count, [left, top, width, height], drawShape) {
  return repeatShapes(count, (index) =>
    drawShape(
      left + ((0.5 + index * 0.7549) % 1) * width,
      top + ((0.5 + index * 0.5698) % 1) * height,
      index,
    ),
  );
}
