// Where the sample panoramas are taken. Scene coordinates are meters from a junction:
// y runs northwest along the main street, x northeast along the cross street.

import {
  getBearingDegrees,
  getDestinationPoint,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
} from "../../../utils/geo.js";
import { SAMPLE_JUNCTION, SAMPLE_LISTINGS } from "../listings.js";
import { SHOPFRONT_LISTINGS } from "../listings/shopfronts.js";

const SCENE_BEARING_DEGREES = 312;
export const PANORAMA_WIDTH_PIXELS = 5120;
export const CAMERA_HEIGHT_METERS = 2.2;
export const SAMPLE_CREDIT = "Illustration by Paseo";

// One per storefront, so that a pixel identifies its sign.
const SIGN_COLORS = [
  "#0E4A5A",
  "#6F4093",
  "#25693F",
  "#2A569B",
  "#26232B",
  "#B83A6B",
  "#7D5200",
];

export function getGeographicPoint(junction, { x, y }) {
  return getDestinationPoint(
    junction,
    SCENE_BEARING_DEGREES + Math.atan2(x, y) / RADIANS_PER_DEGREE,
    Math.hypot(x, y),
  );
}

function buildStorefronts(junction, listings) {
  return listings.map((listing, index) => {
    const meters = getDistanceMeters(junction, listing);
    const azimuth =
      (getBearingDegrees(junction, listing) - SCENE_BEARING_DEGREES) *
      RADIANS_PER_DEGREE;
    return {
      listing,
      signColor: SIGN_COLORS[index],
      x: meters * Math.sin(azimuth),
      y: meters * Math.cos(azimuth),
    };
  });
}

const courthouse = SAMPLE_LISTINGS.find(
  ({ name }) => name === "County Courthouse",
);
const courthouseJunction = getGeographicPoint(courthouse, { x: -12, y: -24 });

// Headings differ, as they do when a camera is carried by hand.
export const SAMPLE_SITES = [
  {
    junction: SAMPLE_JUNCTION,
    storefronts: buildStorefronts(SAMPLE_JUNCTION, SHOPFRONT_LISTINGS),
    tower: { x: 19, y: 19 },
    cameras: [
      { name: "state-1", x: 0.4, y: -27, heading: 305 },
      { name: "state-2", x: -0.3, y: -14, heading: 318 },
      { name: "junction", x: 0, y: 0, heading: 350 },
      { name: "state-3", x: -1, y: 16, heading: 297 },
      { name: "state-4", x: 0.2, y: 29, heading: 140 },
      { name: "state-5", x: -0.4, y: 42, heading: 126 },
      { name: "de-la-guerra-1", x: -14, y: 0.3, heading: 228 },
      { name: "de-la-guerra-2", x: 14, y: -0.2, heading: 35 },
      { name: "de-la-guerra-3", x: 27, y: 0.4, heading: 51 },
      { name: "de-la-guerra-4", x: 39, y: 0, heading: 80 },
    ],
  },
  {
    junction: courthouseJunction,
    storefronts: buildStorefronts(courthouseJunction, [courthouse]),
    tower: { x: 17, y: 22 },
    cameras: [{ name: "courthouse", x: -5, y: 19, heading: 195 }],
  },
];
