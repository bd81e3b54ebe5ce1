// The search screen in a browser, against the real server.

import { expectAccessible } from "./support/accessibility.js";
import { openTab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

async function openSearch(page, text) {
  await page.goto("/search");
  await page.getByRole("searchbox").pressSequentially(text);
}

test("groups places and events for a mistyped word", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Maritime Museum" });
  await guide.addListing({ name: "Rosie’s Diner" });
  await guide.addEvent({ title: "Museum Night" });
  await openSearch(page, "muesum");

  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Places",
    "Events",
  ]);
  await expect(page.getByRole("main").getByTestId("listing-name")).toHaveText([
    "Maritime Museum",
  ]);
  await expect(page.getByRole("main").getByTestId("event-name")).toHaveText([
    "Museum Night",
  ]);
  await expectAccessible(page);
});

test("opens results and keeps the search on return", async ({
  page,
  guide,
}) => {
  const listing = await guide.addListing({ name: "Jazz Cellar" });
  const event = await guide.addEvent({ title: "Jazz Night" });
  await openSearch(page, "jazz");

  await page.getByRole("main").getByText("Jazz Cellar").click();
  await expect(page).toHaveURL(`/listing/${listing.id}`);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("main").getByText("Jazz Night").click();
  await expect(page).toHaveURL(`/event/${event.id}`);
});

test("opens a result that was published after the last poll", async ({
  page,
  guide,
}) => {
  await openSearch(page, "zan");
  await expect(page.getByText("No matches")).toBeVisible();
  await guide.addListing({ name: "Zanzibar Grill" });
  await page.getByRole("searchbox").fill("zanzibar");

  await page.getByRole("main").getByText("Zanzibar Grill").click();
  await expect(
    page.getByRole("heading", { name: "Zanzibar Grill" }),
  ).toBeVisible();
});

test("a saved result that was published after the last poll shows in Bookmarks", async ({
  page,
  guide,
}) => {
  await openSearch(page, "zan");
  await expect(page.getByText("No matches")).toBeVisible();
  await guide.addListing({ name: "Zanzibar Grill" });
  await page.getByRole("searchbox").fill("zanzibar");

  await page
    .getByRole("main")
    .getByLabel(/^Save Zanzibar/)
    .click();
  await page.getByRole("button", { name: "Back" }).click();
  await openTab(page, "Bookmarks");
  await expect(page.getByRole("main").getByTestId("listing-name")).toHaveText(
    "Zanzibar Grill",
  );
});

test("shows further places on request when events match too", async ({
  page,
  guide,
}) => {
  for (const number of [1, 2, 3, 4, 5]) {
    await guide.addListing({ name: `Taco Stand ${number}` });
  }
  await guide.addEvent({ title: "Taco Festival" });
  await openSearch(page, "taco");

  await page.getByRole("button", { name: "Show 2 more places" }).click();
  await expect(page.getByRole("main").getByTestId("listing-name")).toHaveCount(
    5,
  );
});

test("searches for a suggested subcategory", async ({ page, guide }) => {
  await guide.addListing({ name: "Salt & Sage", subcategory: "bakery" });
  await page.goto("/search");
  await page.getByRole("button", { name: "Bakery", exact: true }).click();
  await expect(page.getByRole("main").getByText("Salt & Sage")).toBeVisible();
});

test("says when nothing matches", async ({ page }) => {
  await openSearch(page, "zeppelin");
  await expect(page.getByText("No matches")).toBeVisible();
});

test("a slow reply to an older query never replaces a newer one", async ({
  page,
  guide,
}) => {
  await guide.addListing({ name: "Pelican Inn" });
  await guide.addListing({ name: "Heron Books" });
  const slowRoutes = [];
  await page.route("**/search?q=pelican", (route) => slowRoutes.push(route));
  await openSearch(page, "pelican");
  await expect.poll(() => slowRoutes.length).toBeGreaterThan(0);

  const names = page.getByRole("main").getByTestId("listing-name");
  await page.getByRole("searchbox").fill("heron");
  await expect(names).toHaveText(["Heron Books"]);
  for (const route of slowRoutes) {
    await route.continue();
    await route.request().response();
  }
  await expect(names).toHaveText(["Heron Books"]);
});

test("says You're offline, and searches on retry", async ({
  page,
  guide,
  backend,
}) => {
  await guide.addListing({ name: "Pelican Inn" });
  backend.setReachable(false);
  const failedSearch = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("q=pelican"),
  );
  await openSearch(page, "pelican");
  await failedSearch;
  await expect(
    page.getByRole("main").getByText("You're offline"),
  ).toBeVisible();

  backend.setReachable(true);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("main").getByText("Pelican Inn")).toBeVisible();
});

test("open results gain a new listing with the next poll", async ({
  page,
  guide,
}) => {
  await page.clock.install();
  await openSearch(page, "pelican");
  await expect(page.getByText("No matches")).toBeVisible();

  await guide.addListing({ name: "Pelican Inn" });
  await page.clock.fastForward("01:00");
  await expect(page.getByRole("main").getByText("Pelican Inn")).toBeVisible();
});

test("keeps the text after a reload", async ({ page }) => {
  await openSearch(page, "a&b");
  await expect(page).toHaveURL("/search?q=a%26b");
  await page.reload();
  await expect(page.getByRole("searchbox")).toHaveValue("a&b");
});
