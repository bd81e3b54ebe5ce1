// A category list's scroll position when its listings change.

import { buildListing } from "../server/test/support/contentFixtures.js";
import { expect, test } from "./support/fixtures.js";
import { getPointNorth, locateCard, locateText } from "./support/listings.js";

// Every third card is taller, so that rows cannot be counted at a fixed height.
const LONG_SUFFIX = " Kitchen and Wine Bar at the Old Harbor";

test.beforeEach(async ({ page, guide }) => {
  const inputs = Array.from({ length: 60 }, (_, index) =>
    buildListing({
      name: `Place ${index + 1}${index % 3 === 0 ? LONG_SUFFIX : ""}`,
      osmRef: `node/${index + 1}`,
      ...getPointNorth(index < 40 ? 100 + index : -100 - index),
    }),
  );
  await guide.importListings(inputs, { shouldPublish: true });
  await page.goto("/category/dine");
  await expect(locateText(page, "60 places")).toBeVisible();
});

async function refreshList(page, expectedCount) {
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(locateText(page, `${expectedCount} places`)).toBeVisible();
}

async function scrollToMiddle(page) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 3000);
  await expect(locateCard(page, "Place 24")).toBeInViewport();
}

async function readCardTop(page) {
  return (await locateCard(page, "Place 24").boundingBox()).y;
}

test("a listing added above the viewport leaves the visible cards still", async ({
  page,
  guide,
}) => {
  await scrollToMiddle(page);
  await guide.addListing({ name: "Nearest" });
  const cardTop = await readCardTop(page);
  await refreshList(page, 61);
  await expect.poll(() => readCardTop(page)).toBeCloseTo(cardTop, -1);
});

test("a listing removed above the viewport leaves the visible cards still", async ({
  page,
  guide,
}) => {
  const { id } = await guide.addListing({ name: "Nearest" });
  await refreshList(page, 61);
  await scrollToMiddle(page);
  await guide.deleteEntry("listings", id);
  const cardTop = await readCardTop(page);
  await refreshList(page, 60);
  await expect.poll(() => readCardTop(page)).toBeCloseTo(cardTop, -1);
});

test("a list at the top shows a new first card", async ({ page, guide }) => {
  await guide.addListing({ name: "Nearest" });
  await refreshList(page, 61);
  await expect(locateCard(page, "Nearest")).toBeInViewport({ ratio: 1 });
});

test("a chosen origin returns the list to the top", async ({ page }) => {
  await scrollToMiddle(page);
  await page.getByRole("button", { name: "Move to…" }).click();
  await page.getByRole("searchbox").fill("Place 60");
  await page.getByRole("button", { name: "Place 60" }).click();
  await expect(locateCard(page, "Place 60")).toBeInViewport({ ratio: 1 });
});
