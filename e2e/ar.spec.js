// The AR view with a fake camera and emulated sensors.

import { CITY_CENTER } from "../constants/city.js";
import { WEEKDAY_KEYS } from "../constants/content.js";
import { getDestinationPoint } from "../utils/geo.js";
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

test("filters by category, open now and range", async ({ page, guide }) => {
  const match = { bearing: 0, meters: 100, hours: ALWAYS_OPEN };
  await addPlace(guide, { ...match, name: "Match" });
  await addPlace(guide, { ...match, category: "shop" });
  await addPlace(guide, { ...match, hours: null });
  await addPlace(guide, { ...match, meters: 600 });
  await openArView(page);
  await expect(page.getByTestId("ar-label")).toHaveCount(4);
  await page.getByRole("button", { name: "Category" }).click();
  await page.getByRole("radio", { name: "Dine" }).click();
  await page.getByRole("checkbox", { name: "Open now" }).click();
  await page.getByRole("button", { name: "Range" }).click();
  await page.getByRole("radio", { name: "Within 0.3 mi" }).click();
  await expect(page.getByTestId("ar-label")).toHaveText([
    /Match0.06 mi · Open/,
  ]);
});

test("guides the visitor to the listing that it was opened from", async ({
  page,
  context,
  guide,
}) => {
  function walkEast(meters) {
    const { lat, lng } = getDestinationPoint(CITY_CENTER, 90, meters);
    return context.setGeolocation({
      latitude: lat,
      longitude: lng,
      accuracy: 20,
    });
  }
  const { id } = await addPlace(guide, {
    name: "Azul",
    bearing: 90,
    meters: 1600,
  });
  const setPose = await openArView(page, `/ar?listingId=${id}`);
  const guidance = page.getByTestId("ar-guidance");
  await expect(guidance).toContainText("Turn right for Azul1.0 mi away");
  await setPose({ heading: 90 });
  await expect(
    page.getByRole("button", { name: "Your destination" }),
  ).toBeVisible();
  await walkEast(1300);
  await expect(guidance).toContainText("Azul is ahead0.2 mi · facing E");
  await walkEast(1585);
  await expect(guidance).toContainText("Azul is right here");
  await expect(page.getByTestId("ar-label")).toHaveCount(0);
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
