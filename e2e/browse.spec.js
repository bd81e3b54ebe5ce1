// Sorting and filtering a category, and a listing's page.

import sharp from "sharp";

import { WEEKDAY_KEYS } from "../constants/content.js";
import { createPhotoService } from "../server/services/photoService.js";
import { buildListing } from "../server/test/support/contentFixtures.js";
import { expectAccessible } from "./support/accessibility.js";
import { APP_ORIGIN } from "./support/addresses.js";
import { expect, test } from "./support/fixtures.js";
import {
  getPointNorth,
  locateCard,
  locateNames,
  locateText,
  readNamesInOrder,
} from "./support/listings.js";

const MILE_METERS = 1609.344;
const NINE_TO_FIVE = Object.fromEntries(
  WEEKDAY_KEYS.map((weekday) => [weekday, [{ open: "09:00", close: "17:00" }]]),
);

async function storePhoto(backend, background) {
  const buffer = await sharp({
    create: { width: 64, height: 48, channels: 3, background },
  })
    .jpeg()
    .toBuffer();
  return (await createPhotoService(backend).storePhoto(buffer)).url;
}

function addNumberedListings(guide, count) {
  const inputs = Array.from({ length: count }, (_, index) =>
    buildListing({
      name: `Place ${index + 1}`,
      osmRef: `node/${index + 1}`,
      ...getPointNorth(100 + index),
    }),
  );
  return guide.importListings(inputs, { shouldPublish: true });
}

async function scrollList(page, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test("acceptance check 3: sorting by distance orders 0.5, 1 and 2 miles", async ({
  page,
  guide,
}) => {
  await guide.addListing({
    name: "Alpha",
    ...getPointNorth(0.5 * MILE_METERS),
  });
  await guide.addListing({ name: "Bravo", ...getPointNorth(2 * MILE_METERS) });
  await guide.addListing({ name: "Charlie", ...getPointNorth(MILE_METERS) });
  await page.goto("/category/dine");
  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Name A–Z" }).click();
  await expect
    .poll(() => readNamesInOrder(page))
    .toEqual(["Alpha", "Bravo", "Charlie"]);

  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Distance" }).click();
  await expect
    .poll(() => readNamesInOrder(page))
    .toEqual(["Alpha", "Charlie", "Bravo"]);
  await expect(locateCard(page, "Alpha")).toContainText("0.5 mi");
});

test("acceptance check 4: a price filter hides other levels and survives a restart", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Cheap", priceLevel: 1 });
  await guide.addListing({ name: "Middling", priceLevel: 2 });
  await guide.addListing({ name: "Unpriced", priceLevel: null });
  await page.goto("/category/dine");
  await page.getByRole("button", { name: "Price", exact: true }).click();
  await page.getByRole("checkbox", { name: "Moderate" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Show 1 place" }).click();

  await page.reload();
  await expect(locateNames(page)).toHaveText(["Middling"]);
  await expectAccessible(page);
});

test("recycled cards inherit neither a heart nor a failed photo", async ({
  page,
  guide,
  backend,
}) => {
  const [brokenUrl, workingUrl] = [
    await storePhoto(backend, "red"),
    await storePhoto(backend, "blue"),
  ];
  await page.route(`${brokenUrl.replace(/\.\w+$/, "")}*`, (route) =>
    route.abort(),
  );
  await guide.addListing({ name: "First", photos: [brokenUrl] });
  await addNumberedListings(guide, 198);
  await guide.addListing({
    name: "Last",
    photos: [workingUrl],
    ...getPointNorth(900),
  });
  await page.goto("/category/dine");
  await page.getByRole("checkbox", { name: "Save First" }).click();
  await expect(locateCard(page, "First").locator("img")).toHaveCount(0);

  await expect(async () => {
    await scrollList(page, 50_000);
    await expect(locateCard(page, "Last").locator("img")).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
});

test("a refresh keeps the scroll position and a new sort returns to the top", async ({
  page,
  guide,
}) => {
  await addNumberedListings(guide, 40);
  await page.goto("/category/dine");
  await expect(locateText(page, "40 places")).toBeVisible();
  await scrollList(page, 1300);
  await expect(locateCard(page, "Place 13")).toBeInViewport();

  await guide.addListing({ name: "Zebra", ...getPointNorth(2000) });
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(locateText(page, "41 places")).toBeVisible();
  await expect(locateCard(page, "Place 13")).toBeInViewport();

  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Newest" }).click();
  await expect(locateCard(page, "Zebra")).toBeInViewport();
});

test("Back from a listing returns to the same scroll position", async ({
  page,
  guide,
}) => {
  await addNumberedListings(guide, 40);
  await page.goto("/category/dine");
  await expect(locateText(page, "40 places")).toBeVisible();
  await scrollList(page, 3000);
  await locateText(page, "Place 26").click();
  await expect(page.getByRole("heading", { name: "Place 26" })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(locateCard(page, "Place 26")).toBeInViewport();
});

test("Space toggles a filter", async ({ page }) => {
  await page.goto("/category/dine");
  await page.getByRole("checkbox", { name: "Open now" }).press("Space");
  await expect(page.getByRole("checkbox", { name: "Open now" })).toBeChecked();
});

test.describe("on a phone in London", () => {
  test.use({ timezoneId: "Europe/London" });

  test("a listing's hours follow the city's clock", async ({ page, guide }) => {
    const { id } = await guide.addListing({
      hours: NINE_TO_FIVE,
      lat: null,
      lng: null,
    });
    await page.clock.install({ time: "2027-01-14T00:30Z" });
    await page.goto(`/listing/${id}`);
    await page.getByRole("button", { name: "Santa Barbara time" }).click();
    await expect(page.getByTestId("hours-today")).toContainText("Wednesday");
    await expect(locateText(page, "Closes soon · 5 PM")).toBeVisible();

    await page.clock.fastForward("31:00");
    await expect(locateText(page, "Closed · opens Thu 9 AM")).toBeVisible();
  });
});

test("the gallery steps through a listing's photos", async ({
  page,
  guide,
  backend,
}) => {
  const { id } = await guide.addListing({
    photos: [
      await storePhoto(backend, "red"),
      await storePhoto(backend, "blue"),
    ],
  });
  await page.goto(`/listing/${id}`);
  await page.getByRole("button", { name: "Next photo" }).click();
  await expect(page.getByText("2 / 2")).toBeVisible();
  await expect(page.getByAltText("photo 2")).toBeInViewport();
  await expectAccessible(page);
});

test("a listing without coordinates offers no location actions", async ({
  page,
  guide,
}) => {
  const { id, name } = await guide.addListing({ lat: null, lng: null });
  await page.goto(`/listing/${id}`);
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^(Directions|Street View|AR)$/ }),
  ).toHaveCount(0);
});

test("Share copies the name, address and link in a browser without a share sheet", async ({
  page,
  context,
  guide,
}) => {
  const { id, name, address } = await guide.addListing({
    lat: null,
    lng: null,
  });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(`/listing/${id}`);
  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${name}\n${address}, Santa Barbara, CA\n${APP_ORIGIN}/listing/${id}`,
  );
});

test("a link to a draft says that it is not available", async ({
  page,
  guide,
}) => {
  const { id } = await guide.addListing({ status: "draft" });
  await page.goto(`/listing/${id}`);
  await expect(page.getByText("No longer available")).toBeVisible();
});
