// The map and the origin.

import sharp from "sharp";

import { palette, tones } from "../theme/palette.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";
import {
  getPointNorth,
  locateCard,
  locateNames,
  locateText,
} from "./support/listings.js";

// Within a pin or cluster, but clear of its icon or count.
const PIN_EDGE_OFFSET = 11;

function locateBadge(page) {
  return page.getByTestId("origin-badge").filter({ visible: true });
}

async function getMapCenter(page) {
  const { x, y, width, height } = await page
    .locator("canvas")
    .filter({ visible: true })
    .boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Waits until the pixel `offsetX` to the right of the map's center has `expectedColor`. */
function expectMapColor(page, expectedColor, offsetX = 0) {
  async function readColorError() {
    const { x, y } = await getMapCenter(page);
    const screenshot = await page.screenshot({
      clip: { x: x + offsetX, y, width: 1, height: 1 },
    });
    const pixel = await sharp(screenshot).raw().toBuffer();
    return Math.max(
      ...[...Buffer.from(expectedColor.slice(1), "hex")].map((value, index) =>
        Math.abs(value - pixel[index]),
      ),
    );
  }
  return expect.poll(readColorError).toBeLessThan(12);
}

async function tapMapCenter(page, expectedColor) {
  await expectMapColor(page, expectedColor, PIN_EDGE_OFFSET);
  const { x, y } = await getMapCenter(page);
  await page.touchscreen.tap(x, y);
}

test("acceptance check 5: a virtual origin changes the badge and distances until it is cleared", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Marea", ...getPointNorth(200) });
  await guide.addListing({
    name: "Foothill Inn",
    category: "stay",
    ...getPointNorth(3000),
  });
  await page.goto("/map?category=dine");
  await expect(locateBadge(page)).toHaveText("You");
  await page.getByRole("button", { name: "List" }).click();
  await page.getByRole("button", { name: "Move to…" }).click();
  await page.getByRole("searchbox").fill("foothill inn");
  await page.getByRole("button", { name: "Foothill Inn" }).click();
  await expect(locateCard(page, "Marea")).toContainText("1.7 mi");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(locateBadge(page)).toHaveText("Virtual · Foothill Inn");
  // The map was hidden while the origin moved, and is centered there on return.
  await expectMapColor(page, palette.highlight);

  await page.getByRole("button", { name: "Return to my location" }).click();
  await expect(locateBadge(page)).toHaveText("You");
  await page.getByRole("button", { name: "List" }).click();
  await expect(locateCard(page, "Marea")).toContainText("0.1 mi");
});

test.describe("without location permission", () => {
  test.use({
    permissions: [],
    geolocation: { latitude: 34.44, longitude: -119.8 },
  });

  test("the offline message clears the header on a small phone", async ({
    page,
    context,
    guide,
  }) => {
    await guide.addListing();
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto("/map?category=dine");
    await expect(locateText(page, /^1 place$/)).toBeVisible();
    await context.setOffline(true);

    const titleBox = await locateText(page, "You're offline").boundingBox();
    const bannerBox = await locateText(page, "Location is off").boundingBox();
    expect(titleBox.y).toBeGreaterThan(bannerBox.y + bannerBox.height);
  });

  test("acceptance check 10: the map and distances use the city center, with a banner", async ({
    page,
    guide,
  }) => {
    await guide.addListing({ name: "Central" });
    await page.goto("/map");
    await expect(
      locateText(
        page,
        "Location is off, so distances are from the city center.",
      ),
    ).toBeVisible();
    await tapMapCenter(page, tones.dine.color);
    await expect(locateCard(page, "Central")).toContainText("0.00 mi");
    await expectAccessible(page);
  });
});

test("a position request that never answers shows the banner within 10 seconds", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Marea" });
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = () => 1;
  });
  await page.clock.install();
  await page.goto("/category/dine");
  await expect(locateNames(page)).toHaveText(["Marea"]);
  await page.clock.fastForward("00:10");
  await expect(locateText(page, "We can't find you")).toBeVisible({
    timeout: 3000,
  });
});

test("twelve listings on one coordinate open as a sheet", async ({
  page,
  guide,
}) => {
  for (let index = 1; index <= 12; index += 1) {
    await guide.addListing({ name: `Stall ${index}` });
  }
  await page.goto("/map");
  await tapMapCenter(page, palette.accent);
  await expect(
    page.getByRole("dialog").getByTestId("listing-name"),
  ).toHaveCount(12);
});

test("a long press moves the origin", async ({ page, context }) => {
  await page.goto("/map");
  await expectMapColor(page, palette.devicePosition);
  const session = await context.newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 80, y: 300 }],
  });
  await expect(locateBadge(page)).toHaveText("Virtual · Dropped pin");
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await expectMapColor(page, palette.highlight);
});

test("a category's map shares the filters of its list", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "No Deal" });
  await page.goto("/category/dine");
  await page.getByRole("checkbox", { name: "Has deal" }).click();
  await page.getByRole("button", { name: "Map", exact: true }).click();
  await expect(locateText(page, "0 of 1 place · has deal")).toBeVisible();
  await expectMapColor(page, palette.devicePosition);

  await page.getByRole("button", { name: "Clear" }).click();
  await expectMapColor(page, tones.dine.color, PIN_EDGE_OFFSET);
});

test("Directions estimates walking and driving times", async ({
  page,
  guide,
}) => {
  const { id } = await guide.addListing(getPointNorth(1000));
  await page.goto(`/listing/${id}`);
  await page.getByRole("button", { name: "Directions" }).click();
  await expect(
    page.getByRole("radio", { name: /^1\d min walk/ }),
  ).toBeChecked();
  await page.getByRole("radio", { name: /^\d min drive/ }).check();
  await expect(page.getByText("Straight-line estimate")).toBeVisible();
  await expectAccessible(page);
});

test("the map says when it is offline and returns with the connection", async ({
  page,
  context,
}) => {
  await page.goto("/map");
  await expectMapColor(page, palette.devicePosition);
  await context.setOffline(true);
  await expect(locateText(page, "You're offline")).toBeVisible();
  await context.setOffline(false);
  await expectMapColor(page, palette.devicePosition);
});

test("the browser's Back button returns from a category's map to its list", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Marea" });
  await page.goto("/category/dine");
  await page.getByRole("button", { name: "Map", exact: true }).click();
  await expect(locateBadge(page)).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Dine" })).toBeVisible();
});
