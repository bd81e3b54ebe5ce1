// Listing and redeeming deals.

import { MINUTE_MS } from "../constants/time.js";
import { addDays, getCityDate, parseCityDateTime } from "../utils/cityTime.js";
import { expectAccessible } from "./support/accessibility.js";
import { locateButton, openTab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

function getDateFromToday(dayCount) {
  return addDays(getCityDate(Date.now()), dayCount);
}

function locateDealTitles(page) {
  return page.getByTestId("deal-title").filter({ visible: true });
}

async function redeemDeal(page) {
  await locateButton(page, "Redeem").click();
  await locateButton(page, "Redeem now").click();
}

let listingId;

test.beforeEach(async ({ guide }) => {
  listingId = (await guide.addListing()).id;
});

test("acceptance check 7: a redeemed deal reads Redeemed when reopened", async ({
  page,
  guide,
  backend,
}) => {
  const deal = await guide.addDeal({ listingId, maxPerDevice: 1 });
  await page.goto("/deals");
  await locateDealTitles(page).click();
  await redeemDeal(page);
  await expect(page.getByText(deal.code)).toBeVisible();
  await expectAccessible(page);

  await locateButton(page, "Close").click();
  await locateButton(page, "Back").click();
  await locateDealTitles(page).click();

  await expect(locateButton(page, "Redeemed")).toBeDisabled();
  await expect
    .poll(() => backend.models.redemptions.countByDeal())
    .toEqual(new Map([[deal.id, 1]]));
});

test("acceptance check 8: a deal that ended yesterday is on neither Home nor Deals", async ({
  page,
  guide,
}) => {
  await guide.addDeal({
    listingId,
    title: "Expired offer",
    validTo: getDateFromToday(-1),
  });
  await guide.addDeal({ listingId, title: "Current offer" });

  await page.goto("/");
  await expect(locateDealTitles(page)).toHaveText(["Current offer"]);
  await openTab(page, "Deals");
  await expect(page.getByTestId("deal-card")).toHaveText([/Current offer/]);
});

test("Home shows the ten deals that end soonest", async ({ page, guide }) => {
  const titles = Array.from(
    { length: 11 },
    (_, index) => `Offer ${11 - index}`,
  );
  for (const [index, title] of titles.entries()) {
    await guide.addDeal({
      listingId,
      title,
      validTo: getDateFromToday(index + 1),
    });
  }
  await page.goto("/");
  await expect(locateDealTitles(page)).toHaveText(titles.slice(0, 10));
});

test("the code's deadline survives a restart", async ({ page, guide }) => {
  const deal = await guide.addDeal({ listingId });
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await page.goto("/deals");
  await redeemDeal(page);
  await expect(page.getByRole("timer")).toHaveText("Expires in 5:00");

  await page.clock.setFixedTime(startMs + 3 * MINUTE_MS);
  await page.goto("/deals");
  await locateButton(page, "Show code").click();
  await expect(page.getByRole("timer")).toHaveText("Expires in 2:00");

  await page.clock.setFixedTime(startMs + 5 * MINUTE_MS);
  await expect(page.getByText(deal.code)).toBeHidden();
  await locateButton(page, "Close").click();
  await expect(locateButton(page, "Redeemed")).toBeVisible();
  await expect(locateButton(page, "Show code")).toBeHidden();
});

test("offline, a deal ends at city midnight while its code stays available", async ({
  page,
  guide,
  backend,
}) => {
  const deal = await guide.addDeal({ listingId });
  const midnightMs = parseCityDateTime(addDays(deal.validTo, 1)).toMillis();
  await page.clock.install({ time: midnightMs - 2 * MINUTE_MS });
  await page.goto("/deals");
  await redeemDeal(page);
  await locateButton(page, "Close").click();

  backend.setReachable(false);
  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(page.getByText("No deals right now")).toBeVisible();
  await locateButton(page, "Show code").click();
  await expect(page.getByText(deal.code)).toBeVisible();
});

test("the browser's Back button closes an open sheet", async ({
  page,
  guide,
}) => {
  await guide.addDeal({ listingId });
  await page.goto("/");
  await page.getByRole("tab", { name: "Deals" }).click();
  await locateButton(page, "Redeem").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
});
