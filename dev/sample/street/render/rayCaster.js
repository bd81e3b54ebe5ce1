// Renders a scene as an equirectangular image, one column at a time, with a depth buffer.

import sharp from "sharp";

import { normalizeDegrees, RADIANS_PER_DEGREE } from "../../../../utils/geo.js";
import { CAMERA_HEIGHT_METERS, SCENE_BEARING_DEGREES } from "../sampleWalk.js";
import { drawSky, getGroundColor } from "./landscapeArt.js";
import { getTexelOffset, loadMipmap } from "./textures.js";

const SURFACE_PIXELS_PER_METER = 110;
const SHADOW_PIXELS_PER_METER = 30;
const SKY_PIXELS_PER_DEGREE = 24;
const MIPMAP_LEVEL_COUNT = 5;
const HAZE_COLOR = [226, 232, 232];
const HAZE_DISTANCE_METERS = 600;
const SHADOW_ABSORPTION = [0.2, 0.18, 0.12];

/** Returns the points `{ range, z, u, v }` where the column's vertical plane cuts the surface's edges. */
function intersectSurface({ origin, across, down }, camera, sine, cosine) {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ].map(([u, v]) => {
    const x = origin[0] + u * across[0] + v * down[0] - camera.x;
    const y = origin[1] + u * across[1] + v * down[1] - camera.y;
    const z = origin[2] + v * down[2] - CAMERA_HEIGHT_METERS;
    return {
      side: x * cosine - y * sine,
      range: x * sine + y * cosine,
      z,
      u,
      v,
    };
  });
  const points = [];
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % 4];
    if (start.side < 0 !== end.side < 0) {
      const fraction = start.side / (start.side - end.side);
      const mix = (key) => start[key] + fraction * (end[key] - start[key]);
      points.push({
        range: mix("range"),
        z: mix("z"),
        u: mix("u"),
        v: mix("v"),
      });
    }
  });
  return points;
}

function paintBackground(column, camera, sky, shadowMap) {
  const { pixels, slopes, bearing, sine, cosine } = column;
  slopes.forEach((slope, row) => {
    if (slope > 0) {
      const offset = getTexelOffset(
        sky,
        bearing / 360,
        (2 * row) / slopes.length,
      );
      for (let channel = 0; channel < 3; channel += 1) {
        pixels[row * 3 + channel] = sky.pixels[offset + channel];
      }
      return;
    }
    const range = -CAMERA_HEIGHT_METERS / slope;
    const x = camera.x + range * sine;
    const y = camera.y + range * cosine;
    const color = getGroundColor(x, y);
    const scale = SHADOW_PIXELS_PER_METER / shadowMap.width;
    const offset = getTexelOffset(shadowMap, 0.5 + x * scale, 0.5 + y * scale);
    const shadow = shadowMap.pixels[offset + 3] / 255;
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[row * 3 + channel] =
        color[channel] * (1 - shadow * SHADOW_ABSORPTION[channel]);
    }
  });
}

function paintSurface(column, camera, surface) {
  const { pixels, depths, slopes, sine, cosine } = column;
  const [start, end] = intersectSurface(surface, camera, sine, cosine);
  if (!start || start.range <= 0 || end.range <= 0) {
    return;
  }
  const radiansPerRow = Math.PI / slopes.length;
  const [firstRow, lastRow] = [start, end]
    .map(({ range, z }) => Math.round(Math.atan2(range, z) / radiansPerRow))
    .sort((first, second) => first - second);
  const texelsPerPixel = start.range * radiansPerRow * SURFACE_PIXELS_PER_METER;
  const level = Math.max(0, Math.round(Math.log2(texelsPerPixel)));
  const texture = surface.mipmap[Math.min(level, MIPMAP_LEVEL_COUNT - 1)];
  const haze = 1 - Math.exp(-start.range / HAZE_DISTANCE_METERS);

  for (let row = firstRow; row < lastRow; row += 1) {
    const fraction =
      (slopes[row] * start.range - start.z) /
      (end.z - start.z - slopes[row] * (end.range - start.range));
    const range = start.range + fraction * (end.range - start.range);
    const offset = getTexelOffset(
      texture,
      start.u + fraction * (end.u - start.u),
      start.v + fraction * (end.v - start.v),
    );
    if (range < depths[row] && texture.pixels[offset + 3] >= 128) {
      depths[row] = range;
      for (let channel = 0; channel < 3; channel += 1) {
        pixels[row * 3 + channel] =
          texture.pixels[offset + channel] * surface.brightness * (1 - haze) +
          HAZE_COLOR[channel] * haze;
      }
    }
  }
}

/** Returns a sharp image `width` pixels wide whose center faces `camera.heading`. */
export async function renderPanorama(scene, camera, width) {
  const height = width / 2;
  const [sky] = await loadMipmap(drawSky(), SKY_PIXELS_PER_DEGREE, 1);
  const [shadowMap] = await loadMipmap(
    scene.shadowMap,
    SHADOW_PIXELS_PER_METER,
    1,
  );
  const surfaces = [];
  for (const surface of scene.surfaces) {
    const mipmap = await loadMipmap(
      surface.artwork,
      SURFACE_PIXELS_PER_METER,
      MIPMAP_LEVEL_COUNT,
    );
    surfaces.push({ ...surface, mipmap });
  }
  const slopes = Float64Array.from({ length: height }, (_, row) =>
    Math.tan(Math.PI * (0.5 - (row + 0.5) / height)),
  );

  const depths = new Float32Array(height);
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width; index += 1) {
    const bearing = normalizeDegrees(
      camera.heading + 360 * ((index + 0.5) / width - 0.5),
    );
    const azimuth = (bearing - SCENE_BEARING_DEGREES) * RADIANS_PER_DEGREE;
    // Columns are stored as rows, last first; the rotation below makes the image upright.
    const offset = (width - 1 - index) * height * 3;
    const column = {
      pixels: pixels.subarray(offset, offset + height * 3),
      depths: depths.fill(Infinity),
      slopes,
      bearing,
      sine: Math.sin(azimuth),
      cosine: Math.cos(azimuth),
    };
    paintBackground(column, camera, sky, shadowMap);
    surfaces.forEach((surface) => paintSurface(column, camera, surface));
  }
  return sharp(pixels, {
    raw: { width: height, height: width, channels: 3 },
  }).rotate(90);
}
