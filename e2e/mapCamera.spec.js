// When the full-screen map's camera moves, and where to.

import sharp from "sharp";

import { CITY_CENTER } from "../constants/city.js";
import { palette, tones } from "../theme/palette.js";
import { getDestinationPoint } from "../utils/geo.js";
import { expect, test } from "./support/fixtures.js";
import { getPointNorth, locateCard } from "./support/listings.js";

const PIN_COLOR = tones.dine.color;
const COLOR_TOLERANCE = 6;
const MIN_MARKER_PIXELS = 100;

// With reduced motion the camera jumps, so a screenshot never catches it halfway.
test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Returns the center of the marker of `color` between the header and the card, or null. */
async function findMarker(page, color) {
  const clip = await page
    .getByTestId("map-gap")
    .filter({ visible: true })
    .boundingBox();
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const channels = [...Buffer.from(color.slice(1), "hex")];
  const columns = [];
  const rows = [];
  for (let index = 0; index < info.width * info.height; index += 1) {
    const isMatch = channels.every(
      (value, channel) =>
        Math.abs(value - data[index * info.channels + channel]) <
        COLOR_TOLERANCE,
    );
    if (isMatch) {
      columns.push(index % info.width);
      rows.push(Math.floor(index / info.width));
    }
  }
  if (rows.length < MIN_MARKER_PIXELS) {
    return null;
  }
  return {
    x: clip.x + (Math.min(...columns) + Math.max(...columns)) / 2,
    y: clip.y + (Math.min(...rows) + Math.max(...rows)) / 2,
  };
}

async function waitForMarker(page, color) {
  let marker;
  await expect(async () => {
    marker = await findMarker(page, color);
    expect(marker).not.toBeNull();
  }).toPass();
  return marker;
}

async function tapPin(page) {
  const pin = await waitForMarker(page, PIN_COLOR);
  await page.touchscreen.tap(pin.x, pin.y);
  await expect(locateCard(page, "Marea")).toBeVisible();
  return pin;
}

test("a route shows both of its ends", async ({ page, guide }) => {
  const { id } = await guide.addListing(
    getDestinationPoint(CITY_CENTER, 160, 4000),
  );
  await page.goto(`/listing/${id}`);
  await page.getByRole("button", { name: "Directions" }).click();
  await waitForMarker(page, PIN_COLOR);
  expect(await findMarker(page, palette.devicePosition)).not.toBeNull();
});

test("a long press keeps the zoom", async ({ page, guide }) => {
  await guide.addListing(getPointNorth(300));
  await page.goto("/map");
  await waitForMarker(page, palette.devicePosition);
  await page.getByRole("button", { name: "Zoom in" }).click();
  const origin = await waitForMarker(page, palette.devicePosition);
  const pin = await waitForMarker(page, PIN_COLOR);

  await page.mouse.move(origin.x - 100, origin.y);
  await page.mouse.down();
  await waitForMarker(page, palette.highlight);
  await page.mouse.up();
  const movedPin = await waitForMarker(page, PIN_COLOR);
  expect(movedPin.x).toBeCloseTo(pin.x + 100, -1);
  expect(movedPin.y).toBeCloseTo(pin.y, -1);
});

const CAMERA_ADJUSTMENTS = {
  "a drag": async (page) => {
    await page.mouse.move(100, 500);
    await page.mouse.down();
    await page.mouse.move(160, 560, { steps: 4 });
    await page.mouse.up();
  },
  "a zoom button": (page) =>
    page.getByRole("button", { name: "Zoom in" }).click(),
};

for (const [name, adjustCamera] of Object.entries(CAMERA_ADJUSTMENTS)) {
  test(`a late first position leaves the camera after ${name}`, async ({
    page,
    guide,
  }) => {
    await guide.addListing(getPointNorth(200));
    await page.addInitScript(() => {
      navigator.geolocation.watchPosition = (onPosition) => {
        window.emitPosition = onPosition;
        return 1;
      };
    });
    await page.goto("/map");
    await waitForMarker(page, PIN_COLOR);
    await adjustCamera(page);
    const pin = await waitForMarker(page, PIN_COLOR);

    await page.evaluate(
      ({ lat, lng }) =>
        window.emitPosition({
          coords: { latitude: lat, longitude: lng, accuracy: 5 },
          timestamp: Date.now(),
        }),
      getPointNorth(-300),
    );
    await waitForMarker(page, palette.devicePosition);
    expect((await findMarker(page, PIN_COLOR)).y).toBeCloseTo(pin.y, -1);
  });
}

test("a pin under the preview card pans into view", async ({ page, guide }) => {
  await guide.addListing({ name: "Marea", ...getPointNorth(-1200) });
  await page.goto("/map");
  const tappedPin = await tapPin(page);
  const pannedPin = await waitForMarker(page, PIN_COLOR);
  expect(pannedPin.y).toBeLessThan(tappedPin.y);
  expect(pannedPin.x).toBeCloseTo(tappedPin.x, -1);
});

test("a pin clear of the preview card does not move", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Marea", ...getPointNorth(400) });
  await page.goto("/map");
  const tappedPin = await tapPin(page);
  expect((await waitForMarker(page, PIN_COLOR)).y).toBeCloseTo(tappedPin.y, -1);
});

test("a filtered list's map shows its distant match and the origin", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "No Deal", ...getPointNorth(300) });
  const { id } = await guide.addListing(getPointNorth(4000));
  await guide.addDeal({ listingId: id });
  await page.goto("/category/dine");
  await page.getByRole("checkbox", { name: "Has deal" }).click();
  await page.getByRole("button", { name: "Map", exact: true }).click();
  await waitForMarker(page, PIN_COLOR);
  expect(await findMarker(page, palette.devicePosition)).not.toBeNull();
});

test("a category chip reveals a match that its summary would cover", async ({
  page,
  guide,
}) => {
  await guide.addListing(getPointNorth(1000));
  await page.goto("/map");
  const pin = await waitForMarker(page, PIN_COLOR);
  await page.getByRole("radio", { name: "Dine" }).click();
  await expect(page.getByRole("button", { name: "List" })).toBeVisible();
  expect((await waitForMarker(page, PIN_COLOR)).y).toBeGreaterThan(pin.y);
});
