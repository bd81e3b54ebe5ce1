// Builds small streets for the browser tests, and reads the viewer's pixels.

import { expect } from "@playwright/test";

import { CITY_CENTER } from "../../constants/city.js";
import {
  createPanorama,
  publishPhoto,
  readSignColor,
} from "../../server/test/support/streetFixtures.js";
import { getBearingDegrees, getDestinationPoint } from "../../utils/geo.js";

// Clears a marker's dot and the editor's line.
const PROBE_OFFSET = { x: 4, y: 12 };

export function getOffsetPoint(eastMeters, northMeters) {
  return getDestinationPoint(
    getDestinationPoint(CITY_CENTER, 90, eastMeters),
    0,
    northMeters,
  );
}

/** Publishes a panorama that shows each of `shops`, `{ lat, lng, color }`, as a sign at its true bearing. */
export async function publishPanorama(backend, { point, heading, shops }) {
  const signs = shops.map((shop) => ({
    bearing: getBearingDegrees(point, shop),
    color: shop.color,
  }));
  return publishPhoto(
    backend,
    await createPanorama({ point, heading, signs, width: 1024 }),
    "© Ana Peña",
  );
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function getPicture(page) {
  return page.getByRole("img", { name: "Street-level picture" });
}

/** Waits until the sign just below the center of `locator` has `expectedColor`; null means no sign. */
export function expectSignColor(
  page,
  expectedColor,
  locator = getPicture(page),
) {
  return expect
    .poll(async () => {
      const { x, y } = await getCenter(locator);
      return readSignColor(
        await page.screenshot(),
        x + PROBE_OFFSET.x,
        y + PROBE_OFFSET.y,
      );
    })
    .toBe(expectedColor);
}

export async function dragPicture(page, deltaX) {
  const { x, y } = await getCenter(getPicture(page));
  await page.mouse.move(x - deltaX / 2, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX / 2, y, { steps: 5 });
  await page.mouse.up();
}

export async function spreadFingers(page) {
  const { x, y } = await getCenter(getPicture(page));
  const session = await page.context().newCDPSession(page);
  for (const [type, offsets] of [
    ["touchStart", [-30, 30]],
    ["touchMove", [-45, 45]],
    ["touchMove", [-60, 60]],
    ["touchEnd", []],
  ]) {
    const touchPoints = offsets.map((offset) => ({ x: x + offset, y }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

export const MARKUP_NAME = "<img src=x onerror=console.error(1)>";
export const CAFE = {
  name: "Red Cafe",
  color: "red",
  ...getOffsetPoint(30, 0),
};
export const BOOKSHOP = {
  name: MARKUP_NAME,
  color: "blue",
  ...getOffsetPoint(30, 10),
};

export const getButton = (page, name) => page.getByRole("button", { name });

/** Each camera is `[eastMeters, northMeters, heading]`. */
export async function publishStreet(backend, cameras) {
  for (const [east, north, heading] of cameras) {
    await publishPanorama(backend, {
      point: getOffsetPoint(east, north),
      heading,
      shops: [CAFE, BOOKSHOP],
    });
  }
}

export async function openCafe(page, guide) {
  const { id } = await guide.addListing(CAFE);
  await page.goto(`/street/${id}`);
}
