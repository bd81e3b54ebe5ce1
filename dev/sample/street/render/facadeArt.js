// SVG artwork for walls and roofs. An artwork is `{ width, height, markup, label? }`, in meters, y down.

const STUCCO_COLORS = ["#FFFAF0", "#FBF0DC", "#FFFDF7", "#F8E6CE"];
const TRIM_COLORS = ["#3F7F86", "#8A5A3B", "#5F8560", "#B5673C", "#4C6A8C"];
const GLASS_COLOR = "#33545E";
const IRON_COLOR = "#3A332C";
const BAY_WIDTH_METERS = 3.3;
const UPPER_FLOOR_MIN_HEIGHT_METERS = 7;
export const SIGN = { width: 5.2, height: 0.95, centerHeight: 3.95 };

export function repeatMarkup(count, draw) {
  return Array.from({ length: Math.ceil(count) }, (_, index) =>
    draw(index),
  ).join("");
}

export function drawRectangle(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** Fills an ellipse with a sunflower spiral of leaves or blossoms. */
export function drawFoliage(x, y, radiusX, radiusY, colors, leafRadius) {
  const count = (2.2 * radiusX * radiusY) / leafRadius ** 2;
  return repeatMarkup(count, (index) => {
    const spread = Math.sqrt(1 - index / count);
    return `<circle cx="${x + radiusX * spread * Math.cos(index * 2.4)}" cy="${y + radiusY * spread * Math.sin(index * 2.4)}"
      r="${leafRadius * (0.8 + (index % 3) * 0.2)}" fill="${colors[(index * index + (index >> 2)) % colors.length]}"/>`;
  });
}

function drawArch(x, bottom, width, height, fill) {
  const radius = width / 2;
  return `<path d="M${x - radius} ${bottom}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${bottom}z" fill="${fill}"/>`;
}

function drawOpening(x, bottom, width, height, frameColor) {
  return `${drawArch(x, bottom, width + 0.4, height + 0.2, "#E9D9BE")}
    ${drawArch(x, bottom, width, height, frameColor)}
    ${drawArch(x, bottom - 0.1, width - 0.2, height - 0.2, GLASS_COLOR)}
    <path d="M${x - width / 2 + 0.1} ${bottom - 0.4}l${width - 0.2} ${-height * 0.36}v0.45l${0.2 - width} ${height * 0.3}z" fill="#FFFFFF1A"/>
    ${drawRectangle(x - 0.04, bottom - height + 0.05, 0.08, height - 0.05, frameColor)}
    ${drawRectangle(x - width / 2, bottom - height + width / 2, width, 0.09, frameColor)}`;
}

function drawLantern(x, y) {
  return `<path d="M${x - 0.17} ${y}l0.17 -0.2l0.17 0.2l-0.05 0.45h-0.24z" fill="${IRON_COLOR}"/>
    <path d="M${x - 0.11} ${y + 0.05}h0.22l-0.04 0.34h-0.14z" fill="#F9D27E"/>`;
}

function drawDoor(x, ground) {
  return `${drawOpening(x, ground, 1.9, 3, "#7A4A2B")}
    ${drawRectangle(x - 0.9, ground - 0.95, 1.8, 0.95, "#7A4A2B")}
    ${repeatMarkup(2, (side) => drawRectangle(x - 0.76 + side * 0.9, ground - 0.8, 0.62, 0.6, "#633A21", 0.03))}
    ${repeatMarkup(2, (side) => drawRectangle(x - 0.13 + side * 0.21, ground - 1.35, 0.05, 0.36, "#F4B544", 0.02))}
    ${drawLantern(x - 1.55, ground - 2.6)}${drawLantern(x + 1.55, ground - 2.6)}`;
}

function drawAwning(x, top, color) {
  return `${drawRectangle(x - 1.25, top + 0.8, 2.5, 0.45, "#00000024")}
    ${repeatMarkup(
      9,
      (index) =>
        `<path d="M${x - 1.17 + index * 0.26} ${top}h0.26L${x - 1.05 + index * 0.3} ${top + 0.75}v0.1a0.15 0.15 0 0 1 -0.3 0v-0.1z"
          fill="${index % 2 ? "#FFF6E3" : color}"/>`,
    )}`;
}

function drawShopWindow(x, ground, color, hasAwning) {
  return `${drawOpening(x, ground - 0.75, 2, 2.25, color)}
    ${hasAwning ? drawAwning(x, ground - 3.25, color) : ""}
    ${drawFoliage(x, ground - 0.88, 0.95, 0.16, ["#4F8050", "#38663F", "#E8674A", "#6B9A5B", "#F4B544"], 0.07)}
    ${drawRectangle(x - 1.05, ground - 0.8, 2.1, 0.26, "#B9623C", 0.04)}`;
}

function drawBalcony(x, floor, color) {
  return `${drawRectangle(x - 0.95, floor - 1.7, 1.9, 1.7, color)}
    ${repeatMarkup(10, (index) => drawRectangle(x - 0.9, floor - 1.6 + index * 0.16, 1.8, 0.03, "#00000030"))}
    ${drawRectangle(x - 0.52, floor - 1.7, 1.04, 1.7, "#F4EAD6")}
    ${repeatMarkup(2, (side) => drawRectangle(x - 0.46 + side * 0.49, floor - 1.63, 0.43, 1.63, GLASS_COLOR))}
    ${repeatMarkup(14, (index) => drawRectangle(x - 1.06 + index * 0.16, floor - 0.75, 0.035, 0.75, IRON_COLOR))}
    ${repeatMarkup(2, (rail) => drawRectangle(x - 1.1, floor - rail * 0.78, 2.2, 0.07, IRON_COLOR))}
    ${drawRectangle(x - 1, floor + 0.07, 2.1, 0.16, "#00000014")}`;
}

function drawSign(x, ground, color) {
  const left = x - SIGN.width / 2;
  const top = ground - SIGN.centerHeight - SIGN.height / 2;
  return `${drawRectangle(left + 0.05, top + 0.08, SIGN.width, SIGN.height, "#00000022", 0.16)}
    ${drawRectangle(left, top, SIGN.width, SIGN.height, "#E7BE6E", 0.16)}
    ${drawRectangle(left + 0.04, top + 0.04, SIGN.width - 0.08, SIGN.height - 0.08, color, 0.13)}`;
}

function drawBougainvillea(x, ground) {
  const colors = ["#D1407F", "#4F8050", "#E66BA0", "#B02C68", "#D1407F"];
  return `<path d="M${x} ${ground}q-0.2 -1.6 0.05 -3.8" stroke="#6B4E35" stroke-width="0.08" fill="none"/>
    ${drawFoliage(x, ground - 3.1, 0.28, 1, colors, 0.08)}
    ${drawFoliage(x + 0.2, ground - 4.15, 1.25, 0.5, colors, 0.09)}`;
}

export function drawPlainWall(width, height, variant) {
  return {
    width,
    height,
    markup: `${drawRectangle(0, 0, width, height, STUCCO_COLORS[variant % STUCCO_COLORS.length])}
      ${drawRectangle(0, 0, width, 0.6, "#5A3A2018")}`,
  };
}

/** `entrance` is `{ x, name, color }` for a storefront with a sign, or undefined. */
export function drawFacade(width, height, variant, entrance) {
  const color = TRIM_COLORS[variant % TRIM_COLORS.length];
  const doorX = entrance?.x ?? width / 2;
  const doorIndex = Math.floor((doorX - 1.5) / BAY_WIDTH_METERS);
  const bayCount =
    doorIndex + 1 + Math.floor((width - doorX - 1.5) / BAY_WIDTH_METERS);
  const bays = repeatMarkup(bayCount, (index) => {
    const x = doorX + (index - doorIndex) * BAY_WIDTH_METERS;
    return `${index === doorIndex ? drawDoor(x, height) : drawShopWindow(x, height, color, variant % 3 !== 1)}
      ${height >= UPPER_FLOOR_MIN_HEIGHT_METERS ? drawBalcony(x, height - 5.1, color) : ""}`;
  });
  const tileBand = repeatMarkup(
    width / 0.36,
    (index) =>
      `<path d="M${index * 0.36 + 0.04} ${height - 0.22}l0.14 -0.14l0.14 0.14l-0.14 0.14z" fill="${index % 2 ? "#F4B544" : "#FFF6E3"}"/>`,
  );
  return {
    width,
    height,
    markup: `${drawPlainWall(width, height, variant).markup}
      ${drawRectangle(0, height - 0.44, width, 0.44, color)}${tileBand}${bays}
      ${variant % 2 === 0 ? drawBougainvillea(doorX - 1.5 * BAY_WIDTH_METERS, height) : ""}
      ${entrance ? drawSign(doorX, height, entrance.color) : ""}`,
    label: entrance && {
      text: entrance.name,
      x: doorX,
      y: height - SIGN.centerHeight,
      width: SIGN.width - 1,
      height: SIGN.height - 0.42,
    },
  };
}

export function drawTowerWall(width, height) {
  const x = width / 2;
  return {
    width,
    height,
    markup: `${drawPlainWall(width, height, 0).markup}
      ${repeatMarkup(3, (index) => drawArch(x + (index - 1) * 1.2, 2.5, 0.8, 1.7, GLASS_COLOR))}
      ${drawRectangle(0, 2.6, width, 0.2, "#E9D9BE")}
      <circle cx="${x}" cy="4.3" r="1" fill="#FFF6E3" stroke="#C9A667" stroke-width="0.12"/>
      <circle cx="${x}" cy="4.3" r="0.764" fill="none" stroke="${IRON_COLOR}" stroke-width="0.18" stroke-dasharray="0.06 0.34"/>
      <path d="M${x - 0.4} 4.05L${x} 4.3l0.55 -0.36" fill="none" stroke="${IRON_COLOR}" stroke-width="0.08" stroke-linecap="round"/>`,
  };
}

/** One slope of a hip roof: a trapezoid whose top edge is `inset` shorter at each end. */
export function drawRoofSlope(width, height, inset) {
  return {
    width,
    height,
    markup: `<pattern id="tiles" width="0.9" height="0.5" patternUnits="userSpaceOnUse">
        ${drawRectangle(0, 0, 0.9, 0.5, "#9A3F24")}
        ${["#C4562F", "#CF6A3D", "#BA4D2B"].map((fill, index) => drawRectangle(index * 0.3 + 0.03, -0.1, 0.24, 0.56, fill, 0.1)).join("")}
      </pattern>
      <path d="M0 ${height - 0.15}L${inset} 0H${width - inset}L${width} ${height - 0.15}z" fill="url(#tiles)"/>
      ${repeatMarkup(width / 0.3, (index) => `<circle cx="${index * 0.3 + 0.15}" cy="${height - 0.15}" r="0.14" fill="#C4562F"/>`)}`,
  };
}
