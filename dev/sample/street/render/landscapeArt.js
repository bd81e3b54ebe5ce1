// SVG artwork for plants, street furniture and the distant landscape, and the pavement's colors.

import { drawFoliage, drawRectangle, repeatMarkup } from "./facadeArt.js";

export const CURB_OFFSET_METERS = 6;
const CROSSWALK_WIDTH_METERS = 3.2;
const GROUND_COLORS = {
  road: [176, 167, 154],
  gutter: [160, 151, 139],
  curb: [233, 223, 205],
  paint: [247, 241, 228],
  centerLine: [240, 196, 106],
  mortar: [226, 199, 170],
  pavers: [
    [212, 158, 122],
    [205, 148, 113],
    [218, 168, 132],
  ],
};

function drawFrond(x, y, angle, length, fill) {
  const getPoint = (progress) => [
    x + Math.cos(angle) * length * progress,
    y - Math.sin(angle) * length * progress + 1.25 * progress ** 2,
  ];
  return repeatMarkup(16, (index) => {
    const [startX, startY] = getPoint(index / 16);
    const [endX, endY] = getPoint((index + 1.5) / 16);
    const spread = 1.9 * Math.sin((Math.PI * (index + 2)) / 19);
    const [deltaX, deltaY] = [endX - startX, endY - startY];
    return `<path fill="${fill}" d="M${startX} ${startY}L${endX + deltaX * 0.6 - deltaY * spread} ${endY + deltaY * 0.6 + deltaX * spread}
      L${endX} ${endY}L${endX + deltaX * 0.6 + deltaY * spread} ${endY + deltaY * 0.6 - deltaX * spread}z"/>`;
  });
}

export function drawPalm(variant) {
  const height = 11.5 + (variant % 3) * 1.4;
  const crownX = 3.5 + ((variant % 2) - 0.5) * 0.8;
  const trunk = `d="M3.5 ${height}Q3.5 ${height / 2} ${crownX} 2.6" fill="none" stroke-width="0.32"`;
  return {
    width: 7,
    height,
    shadowRadius: 2,
    markup: `<path ${trunk} stroke="#9C7C5B"/><path ${trunk} stroke="#82644A" stroke-dasharray="0.07 0.25"/>
      ${repeatMarkup(8, (index) => drawFrond(crownX, 2.6, -0.5 + index * 0.59, 2.4, "#24523C"))}
      ${repeatMarkup(7, (index) => drawFrond(crownX, 2.6, 0.1 + index * 0.49, 2.7, index % 2 ? "#4C8A55" : "#38734A"))}`,
  };
}

export function drawJacaranda() {
  const colors = ["#9C86CF", "#B29DDD", "#8872BE", "#A992D8", "#7C9A6B"];
  return {
    width: 6,
    height: 6.6,
    shadowRadius: 2.3,
    markup: `<path d="M3 6.6V4.2L1.8 2.6M3 4.4L4.2 2.6M3 4.2V2" fill="none" stroke="#6B4E35" stroke-width="0.22"/>
      ${drawFoliage(1.7, 2.5, 1.45, 0.9, colors, 0.13)}${drawFoliage(4.3, 2.4, 1.45, 0.95, colors, 0.13)}
      ${drawFoliage(3, 1.45, 1.8, 1.2, colors, 0.13)}`,
  };
}

export function drawStreetLamp() {
  return {
    width: 1.4,
    height: 4.4,
    shadowRadius: 0.3,
    markup: `<path d="M0.42 0.3L0.7 0L0.98 0.3L0.86 0.9H0.75V3.7L0.85 4.4H0.55L0.65 3.7V0.9H0.54z" fill="#2F4A43"/>
      <path d="M0.5 0.35H0.9L0.81 0.82H0.59z" fill="#FBE3A6"/>
      ${drawRectangle(0.78, 1.2, 0.52, 1.05, "#F4B544")}<circle cx="1.04" cy="1.6" r="0.16" fill="#FFF6E3"/>
      ${drawRectangle(0.78, 1.95, 0.52, 0.3, "#2C7A8C")}`,
  };
}

export function drawPlanter() {
  return {
    width: 1.4,
    height: 1.6,
    shadowRadius: 0.55,
    markup: `${drawFoliage(0.7, 0.58, 0.55, 0.48, ["#4F8050", "#38663F", "#6B9A5B", "#4F8050", "#F29B38"], 0.06)}
      <path d="M0.3 1H1.1L0.97 1.6H0.43z" fill="#B9623C"/>${drawRectangle(0.24, 0.95, 0.92, 0.14, "#CC774D", 0.04)}`,
  };
}

// The range stands north of the city and falls to the sea in the south.
function drawRidge(peakDegrees, phase, fill) {
  const points = repeatMarkup(721, (index) => {
    const angle = (index * Math.PI) / 360;
    const envelope = Math.max(0, (Math.cos(angle - 0.1) + 0.55) / 1.55) ** 0.6;
    const relief = [5, 11, 23, 47].reduce(
      (sum, frequency) =>
        sum - (1.1 * Math.abs(Math.sin(frequency * angle + phase))) / frequency,
      1.2,
    );
    return `L${index / 2} ${90 - peakDegrees * envelope * relief}`;
  });
  return `<path d="M0 90${points}V90z" fill="${fill}"/>`;
}

/** The sky dome. Its units are degrees: x is the true bearing and y the angle from the zenith. */
export function drawSky() {
  const clouds = repeatMarkup(9, (index) => {
    const [x, y] = [6 + index * 39, 52 + ((index * 7) % 19)];
    return `<g opacity="0.85">${drawRectangle(x, y, 15, 2, "#FFF", 1)}
      <ellipse cx="${x + 5}" cy="${y}" rx="3" ry="1.8" fill="#FFF"/><ellipse cx="${x + 9}" cy="${y - 0.4}" rx="3.4" ry="2.3" fill="#FFF"/></g>`;
  });
  return {
    width: 360,
    height: 90,
    markup: `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5FA8DA"/><stop offset="0.6" stop-color="#94C9E8"/>
        <stop offset="1" stop-color="#EAF0E6"/></linearGradient>
      ${drawRectangle(0, 0, 360, 90, "url(#sky)")}${clouds}
      <ellipse cx="200" cy="22" rx="16" ry="6" fill="#FFF3CF55"/><ellipse cx="200" cy="22" rx="9.3" ry="3.5" fill="#FFEDB5"/>
      ${drawRectangle(0, 89.2, 360, 0.8, "#3E8CA3")}
      ${drawRidge(15, 0, "#A5A9C4")}${drawRidge(10.5, 1.3, "#8E9BB0")}${drawRidge(5, 2.1, "#8FA98C")}`,
  };
}

/** Returns the RGB color of the pavement at a scene position. */
export function getGroundColor(x, y) {
  const across = Math.min(Math.abs(x), Math.abs(y));
  const along = Math.max(Math.abs(x), Math.abs(y)) - CURB_OFFSET_METERS - 1;
  if (across > CURB_OFFSET_METERS + 0.3) {
    const [column, row] = [Math.abs(x) / 0.6, Math.abs(y) / 0.6];
    const paverIndex = ((Math.floor(column) * 7) ^ (Math.floor(row) * 13)) % 3;
    return column % 1 < 0.05 || row % 1 < 0.05
      ? GROUND_COLORS.mortar
      : GROUND_COLORS.pavers[paverIndex];
  }
  if (across > CURB_OFFSET_METERS - 0.35) {
    return across > CURB_OFFSET_METERS
      ? GROUND_COLORS.curb
      : GROUND_COLORS.gutter;
  }
  if (along < CROSSWALK_WIDTH_METERS) {
    return along > 0 && (across + 0.25) % 1 < 0.5
      ? GROUND_COLORS.paint
      : GROUND_COLORS.road;
  }
  if (across < 0.06 && along % 5 < 2.5) {
    return GROUND_COLORS.centerLine;
  }
  return Math.abs(across - 4) < 0.05 ? GROUND_COLORS.paint : GROUND_COLORS.road;
}
