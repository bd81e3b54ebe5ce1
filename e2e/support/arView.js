// Opens the AR view on emulated sensors, and reads its labels.

import { expect } from "@playwright/test";

import { CITY_CENTER } from "../../constants/city.js";
import {
  getAngleError,
  unprojectPoint,
} from "../../test/support/cameraOracle.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { emulateOrientation } from "./orientationSensor.js";

/** Publishes a listing `meters` from the city center along `bearing`. */
export function addPlace(guide, { bearing, meters, ...overrides }) {
  return guide.addListing({
    ...getDestinationPoint(CITY_CENTER, bearing, meters),
    ...overrides,
  });
}

/** Opens `path` with the camera allowed and facing north. Returns `setPose`. */
export async function openArView(page, path = "/ar") {
  await page.context().grantPermissions(["camera"]);
  const setPose = await emulateOrientation(page);
  await setPose({ heading: 0 });
  await page.goto(path);
  return setPose;
}

/** Waits until a camera at `pose` would see `bearing`, on the horizon, at the listing's anchor. */
export async function expectAnchorAt(page, { listing, bearing, pose }) {
  async function measureErrorDegrees() {
    const box = await page.getByTestId(`ar-anchor-${listing.id}`).boundingBox();
    if (!box) {
      return Infinity;
    }
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const ray = unprojectPoint(center, pose, page.viewportSize());
    return Math.hypot(getAngleError(ray.bearing, bearing), ray.elevation);
  }
  await expect
    .poll(measureErrorDegrees, {
      message: `anchor error at ${JSON.stringify(pose)}`,
      intervals: [50],
    })
    .toBeLessThan(1);
}
