// The guide cache and the sync loop.

import { HOUR_MS } from "../constants/time.js";
import { expect, test } from "./support/fixtures.js";
import { locateNames, locateText } from "./support/listings.js";

test("a first launch without a connection says so, then recovers by itself", async ({
  page,
  guide,
  backend,
}) => {
  await guide.addListing({ name: "Marea" });
  backend.setReachable(false);
  await page.goto("/");
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  backend.setReachable(true);
  await expect(locateNames(page)).toHaveText(["Marea"]);
});

test("a listing that was never opened is readable after an offline restart", async ({
  page,
  guide,
  backend,
}) => {
  const { id, name, description } = await guide.addListing();
  await page.goto("/");
  await expect(locateNames(page)).toHaveText([name]);

  backend.setReachable(false);
  await page.goto(`/listing/${id}`);
  await expect(locateText(page, description)).toBeVisible();
});

test("a restart downloads nothing when the guide is unchanged", async ({
  page,
  guide,
}) => {
  const { name } = await guide.addListing();
  await page.goto("/");
  await expect(locateNames(page)).toHaveText([name]);

  const pendingResponse = page.waitForResponse("**/listings");
  await page.reload();
  expect((await pendingResponse).status()).toBe(304);
});

test("one poll applies the net of several edits on a phone whose clock is an hour fast", async ({
  page,
  guide,
}) => {
  const republished = await guide.addListing({ name: "Republished" });
  await page.clock.install({ time: Date.now() + HOUR_MS });
  await page.goto("/category/dine");
  await expect(locateNames(page)).toHaveText(["Republished"]);

  const deleted = await guide.addListing({ name: "Deleted" });
  await guide.deleteEntry("listings", deleted.id);
  const { items } = await guide.changeStatus(
    "listings",
    [republished],
    "archived",
  );
  await guide.changeStatus("listings", items, "published");
  await guide.addListing({ name: "Sunrise" });

  await page.clock.fastForward("00:55");
  await expect(locateNames(page)).toHaveText(["Republished", "Sunrise"]);
});

test("two browser tabs keep each other's bookmarks", async ({
  page,
  context,
  guide,
}) => {
  await guide.addListing({ name: "First" });
  await guide.addListing({ name: "Second" });
  const otherPage = await context.newPage();
  await Promise.all([page.goto("/"), otherPage.goto("/")]);
  await expect(locateNames(otherPage)).toHaveCount(2);

  await page.getByRole("checkbox", { name: "Save First" }).click();
  await otherPage.getByRole("checkbox", { name: "Save Second" }).click();
  await page.reload();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
});
