// Builds the 3D scene around one junction from textured rectangles.
// A surface is `{ origin, across, down, artwork, brightness }`: its top left corner and its two edge vectors.

import {
  drawFacade,
  drawPlainWall,
  drawRoofSlope,
  drawTowerWall,
  repeatMarkup,
} from "./facadeArt.js";
import {
  CURB_OFFSET_METERS,
  drawJacaranda,
  drawPalm,
  drawPlanter,
  drawStreetLamp,
} from "./landscapeArt.js";

// Distance of the building line from the junction, along each axis.
const BUILDING_LINE_METERS = { x: 12, y: 11 };
const BUILDING_DEPTH_METERS = 16;
// Lot boundaries along each street. The corner lot belongs to the main street.
const LOT_BOUNDARIES_METERS = {
  y: [11, 33, 54, 68, 82, 96, 124, 152, 180, 208],
  x: [28, 50, 64, 78, 92, 120, 148, 176],
};
const BUILDING_HEIGHTS_METERS = [5.4, 7.8, 5.8, 8.2, 5.4];
const TOWER = { width: 4.4, height: 15 };
const ROOF = { overhang: 0.5, inset: 2.7, rise: 2.5 };
const QUADRANTS = [
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
];
// Ground displacement of a shadow per meter of height.
const SHADOW_SLOPE = { x: 0.28, y: 0.14 };
const SHADOW_MAP_METERS = 160;

function listBuildings(tower) {
  const buildings = QUADRANTS.flatMap((signs, quadrantIndex) =>
    Object.entries(LOT_BOUNDARIES_METERS).flatMap(([axis, boundaries]) => {
      const crossAxis = axis === "x" ? "y" : "x";
      const line = BUILDING_LINE_METERS[crossAxis];
      const getRange = (rangeAxis, start, end) =>
        signs[rangeAxis] > 0 ? [start, end] : [-end, -start];
      return boundaries.slice(1).map((end, index) => {
        const variant = quadrantIndex * 3 + index + (axis === "x" ? 2 : 0);
        return {
          [axis]: getRange(axis, boundaries[index], end),
          [crossAxis]: getRange(crossAxis, line, line + BUILDING_DEPTH_METERS),
          height: BUILDING_HEIGHTS_METERS[variant % 5],
          variant,
        };
      });
    }),
  );
  const radius = TOWER.width / 2;
  return [
    ...buildings,
    {
      x: [tower.x - radius, tower.x + radius],
      y: [tower.y - radius, tower.y + radius],
      height: TOWER.height,
      isTower: true,
    },
  ];
}

function drawWall(building, { start, direction, normal, width }, storefronts) {
  const { height, variant, isTower } = building;
  if (isTower) {
    return drawTowerWall(width, height);
  }
  const junctionDistance = -(start[0] * normal[0] + start[1] * normal[1]);
  if (!Object.values(BUILDING_LINE_METERS).includes(junctionDistance)) {
    return drawPlainWall(width, height, variant);
  }
  const entrance = storefronts
    .map(({ x, y, listing, signColor }) => ({
      x: (x - start[0]) * direction[0] + (y - start[1]) * direction[1],
      depth: (x - start[0]) * normal[0] + (y - start[1]) * normal[1],
      name: listing.name,
      color: signColor,
    }))
    .find(({ x, depth }) => Math.abs(depth) < 1 && x > 0 && x < width);
  return drawFacade(width, height, variant, entrance);
}

function listBuildingSurfaces(building, storefronts) {
  const { x, y, height } = building;
  // Counterclockwise, so each wall runs left to right when seen from outside.
  const corners = [
    [x[0], y[0]],
    [x[1], y[0]],
    [x[1], y[1]],
    [x[0], y[1]],
  ];
  return corners.flatMap((start, index) => {
    const end = corners[(index + 1) % 4];
    const width = Math.hypot(end[0] - start[0], end[1] - start[1]);
    const direction = [0, 1].map((axis) => (end[axis] - start[axis]) / width);
    const normal = [direction[1], -direction[0]];
    const getVector = (along, outward, z, base = [0, 0]) => [
      base[0] + direction[0] * along + normal[0] * outward,
      base[1] + direction[1] * along + normal[1] * outward,
      z,
    ];
    const { overhang, inset, rise } = ROOF;
    const roofWidth = width + 2 * overhang;
    const brightness =
      0.96 - 0.14 * (normal[0] * SHADOW_SLOPE.x + normal[1] * SHADOW_SLOPE.y);
    const wall = { start, direction, normal, width };
    return [
      {
        origin: [...start, height],
        across: getVector(width, 0, 0),
        down: [0, 0, -height],
        artwork: drawWall(building, wall, storefronts),
        brightness,
      },
      {
        origin: getVector(
          -overhang,
          overhang - inset,
          height + rise - 0.3,
          start,
        ),
        across: getVector(roofWidth, 0, 0),
        down: getVector(0, inset, -rise),
        artwork: drawRoofSlope(roofWidth, Math.hypot(inset, rise), inset),
        brightness,
      },
    ];
  });
}

// Sprites are upright artworks that always face the camera.
function listSprites(storefronts) {
  const sprites = QUADRANTS.flatMap((signs, quadrantIndex) =>
    Array.from({ length: 26 }, (_, index) => {
      const along = 12.5 + index * 5.5;
      const across = CURB_OFFSET_METERS + 1.2;
      const artwork = [
        drawPalm(index + quadrantIndex),
        drawPlanter(),
        drawPalm(index + quadrantIndex + 1),
        drawStreetLamp(),
        drawJacaranda(),
        drawPlanter(),
      ][index % 6];
      return [
        { x: signs.x * across, y: signs.y * along, artwork },
        { x: signs.x * along, y: signs.y * across, artwork },
      ];
    }).flat(),
  );
  const hidesSign = (sprite) =>
    storefronts.some(
      ({ x, y }) => Math.hypot(x - sprite.x, y - sprite.y) < 5.8,
    );
  return sprites.filter((sprite) => !hidesSign(sprite));
}

/** A plan view, centered on the junction, whose opacity is the shadow on the ground. */
function drawShadowMap(buildings, sprites) {
  const buildingShadows = buildings.map(({ x, y, height }) =>
    repeatMarkup(
      height * 8,
      (step) =>
        `<rect x="${x[0] + (SHADOW_SLOPE.x * step) / 8}" y="${y[0] + (SHADOW_SLOPE.y * step) / 8}" width="${x[1] - x[0]}" height="${y[1] - y[0]}"/>`,
    ),
  );
  const spriteShadows = sprites.map(({ x, y, artwork }) => {
    const { height, shadowRadius } = artwork;
    const crownX = x + SHADOW_SLOPE.x * (height - 2 * shadowRadius);
    const crownY = y + SHADOW_SLOPE.y * (height - 2 * shadowRadius);
    return `<path d="M${x} ${y}L${crownX} ${crownY}" stroke="#000" stroke-width="0.25"/>
      <circle cx="${crownX}" cy="${crownY}" r="${shadowRadius}"/>`;
  });
  const center = SHADOW_MAP_METERS / 2;
  return {
    width: SHADOW_MAP_METERS,
    height: SHADOW_MAP_METERS,
    markup: `<filter id="blur"><feGaussianBlur stdDeviation="0.08"/></filter>
      <g filter="url(#blur)" transform="translate(${center} ${center})">${[...buildingShadows, ...spriteShadows].join("")}</g>`,
  };
}

function getSpriteSurface({ x, y, artwork }, camera) {
  const scale = artwork.width / Math.hypot(x - camera.x, y - camera.y);
  const across = [(y - camera.y) * scale, (camera.x - x) * scale, 0];
  return {
    origin: [x - across[0] / 2, y - across[1] / 2, artwork.height],
    across,
    down: [0, 0, -artwork.height],
    artwork,
    brightness: 1,
  };
}

export function buildStreetScene({ storefronts, tower }, camera) {
  const buildings = listBuildings(tower);
  const sprites = listSprites(storefronts);
  return {
    surfaces: [
      ...buildings.flatMap((building) =>
        listBuildingSurfaces(building, storefronts),
      ),
      ...sprites.map((sprite) => getSpriteSurface(sprite, camera)),
    ],
    shadowMap: drawShadowMap(buildings, sprites),
  };
}
