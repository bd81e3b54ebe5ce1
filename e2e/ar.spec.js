// The AR view with a fake camera and emulated sensors.

import { WEEKDAY_KEYS } from "../constants/content.js";
import { expectAccessible } from "./support/accessibility.js";
import { addPlace, expectAnchorAt, openArView } from "./support/arView.js";
import { expect, test } from "./support/fixtures.js";

const ALWAYS_OPEN = Object.fromEntries(
  WEEKDAY_KEYS.map((day) => [day, [{ open: "00:00", close: "24:00" }]]),
);

test("anchors a label within 1° of its bearing in every pose", async ({
  page,
  guide,
}) => {
  const listings = {};
  for (const bearing of [0, 90, 180, 270]) {
    listings[bearing] = await addPlace(guide, { bearing, meters: 300 });
  }
  const setPose = await openArView(page);
  for (const [bearing, pose] of [
    [0, { heading: 352 }],
    [0, { heading: 8 }],
    [90, { heading: 80 }],
    [180, { heading: 193 }],
    [270, { heading: 270 }],
    [90, { heading: 100, pitch: -25 }],
    [180, { heading: 172, pitch: 20 }],
    [270, { heading: 260, roll: -30 }],
    [0, { heading: 355, pitch: 15, roll: 40 }],
  ]) {
    await setPose(pose);
    await expectAnchorAt(page, { listing: listings[bearing], bearing, pose });
  }
});

test("shows a listing at 990 m and not one at 1,012 m", async ({
  page,
  guide,
}) => {
  await addPlace(guide, { name: "Inside", bearing: 0, meters: 990 });
  await addPlace(guide, { name: "Outside", bearing: 0, meters: 1012 });
  await openArView(page);
  await expect(page.getByTestId("ar-label")).toHaveText([/Inside0.6 mi$/]);
});

test("stops the camera when a label opens its listing", async ({
  page,
  guide,
}) => {
  const listing = await addPlace(guide, { bearing: 0, meters: 100 });
  await openArView(page);
  const track = await page.waitForFunction(
    () => document.querySelector("video")?.srcObject?.getTracks()[0],
  );
  await page.getByTestId("ar-label").click();
  await expect(page.getByRole("heading", { name: listing.name })).toBeVisible();
  await expect
    .poll(() => track.evaluate(({ readyState }) => readyState))
    .toBe("ended");
});

test("lists the places in view that have no label", async ({ page, guide }) => {
  for (const number of [1, 2, 3, 4, 5, 6, 7]) {
    await addPlace(guide, {
      name: `Cafe ${number}`,
      bearing: 0,
      meters: 100 * number,
    });
  }
  await openArView(page);
  await expect(page.getByTestId("ar-label")).toHaveCount(5);
  await expectAccessible(page);
  await page.getByRole("button", { name: "+2 more" }).click();
  await expect(page.getByTestId("ar-list-row")).toHaveText([
    /Cafe 6/,
    /Cafe 7/,
  ]);
});

async function chooseOption(page, filterName, optionName) {
  await page.getByRole("button", { name: filterName }).click();
  await page.getByRole("radio", { name: optionName }).click();
}

for (const { filterName, mismatch, applyFilter } of [
  {
    filterName: "category",
    mismatch: { category: "shop" },
    applyFilter: (page) => chooseOption(page, "Category", "Dine"),
  },
  {
    filterName: "open now",
    mismatch: { hours: null },
    applyFilter: (page) =>
      page.getByRole("checkbox", { name: "Open now" }).click(),
  },
  {
    filterName: "range",
    mismatch: { meters: 600 },
    applyFilter: (page) => chooseOption(page, "Range", "Within 0.3 mi"),
  },
]) {
  test(`filters by ${filterName}`, async ({ page, guide }) => {
    const match = { bearing: 0, meters: 100, hours: ALWAYS_OPEN };
    await addPlace(guide, { ...match, name: "Match" });
    await addPlace(guide, { ...match, ...mismatch });
    await openArView(page);
    await expect(page.getByTestId("ar-label")).toHaveCount(2);
    await applyFilter(page);
    await expect(page.getByTestId("ar-label")).toHaveText([
      /Match0.06 mi · Open/,
    ]);
  });
}

test("reopens the list at the place that the visitor looked at", async ({
  page,
  guide,
}) => {
  for (let number = 1; number <= 16; number += 1) {
    await addPlace(guide, {
      name: `Cafe ${number}`,
      bearing: 0,
      meters: 50 * number,
    });
  }
  await openArView(page);
  await page.getByText("16 places ahead").waitFor();
  await page.getByRole("button", { name: "List what is ahead" }).click();
  const row = page.getByTestId("ar-list-row").filter({ hasText: "Cafe 9" });
  await row.click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(row).toBeInViewport();
});

test("corrects the compass by a sideways drag, until it is reset", async ({
  page,
  guide,
}) => {
  const listing = await addPlace(guide, { bearing: 0, meters: 100 });
  await openArView(page);
  await expectAnchorAt(page, { listing, bearing: 0, pose: { heading: 0 } });
  await page.mouse.move(100, 600);
  await page.mouse.down();
  await page.mouse.move(226, 600, { steps: 9 });
  await page.mouse.up();
  await expectAnchorAt(page, { listing, bearing: 0, pose: { heading: -10 } });
  await page.getByRole("button", { name: "Reset" }).click();
  await expectAnchorAt(page, { listing, bearing: 0, pose: { heading: 0 } });
});

test("says which way to turn when nothing is in view", async ({
  page,
  guide,
}) => {
  await addPlace(guide, { bearing: 290, meters: 100 });
  await openArView(page);
  await expect(page.getByText("Turn left to find places.")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "1 place to your left" }),
  ).toBeVisible();
});
